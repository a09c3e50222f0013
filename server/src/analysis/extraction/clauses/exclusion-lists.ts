import { groupBy } from "../../group-by.ts";
import { EXCLUSION_ENTRY } from "../../lexicon/role-cues.ts";
import type { Clause } from "./clauses.types.ts";

const MIN_TYPICAL_ENTRY_COUNT = 2;
const MIN_TYPICAL_ENTRY_SHARE = 0.4;

function isUnsettledEntry({ form, role, roleSource, parentIndex }: Clause): boolean {
  return (
    form === "list_item" &&
    parentIndex === null &&
    roleSource === "heading" &&
    (role === "cover" || role === "other")
  );
}

/**
 * A list that reads like exclusions is one, whatever heading the layout has put it under. This
 * guards against the worst fault, an exclusion shown as cover, when a heading is missed.
 */
export function resolveExclusionLists(clauses: Clause[]): Clause[] {
  const lists = groupBy(
    clauses.filter(isUnsettledEntry),
    ({ quote, headingPath }) => `${quote.documentId} ${quote.page} ${headingPath.join()}`,
  );
  const exclusions = new Set(
    [...lists.values()].flatMap((entries) => {
      const typicalCount = entries.filter(({ quote }) => EXCLUSION_ENTRY.test(quote.text)).length;
      return typicalCount >= MIN_TYPICAL_ENTRY_COUNT &&
        typicalCount >= entries.length * MIN_TYPICAL_ENTRY_SHARE
        ? entries
        : [];
    }),
  );
  return clauses.map((clause) => {
    const parent = clauses[clause.parentIndex ?? -1];
    if (parent && exclusions.has(parent) && clause.role === parent.role) exclusions.add(clause);
    return exclusions.has(clause) ? { ...clause, role: "exclusion" } : clause;
  });
}
