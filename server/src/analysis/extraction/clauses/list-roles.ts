import { groupBy } from "../../group-by.ts";
import {
  BENEFIT_ENTRY,
  EXCLUSION_ENTRY,
  NEGATION,
  USUALLY_EXCLUDED,
} from "../../lexicon/entry-cues.ts";
import { ILLUSTRATION_HEADING, NON_COVER_HEADING } from "../../lexicon/heading-cues.ts";
import { isNounPhrase } from "../../lexicon/sentence-shape.ts";
import type { Clause, ClauseRole } from "./clauses.types.ts";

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

/** True when no heading over `clause` states a role or shows that its text is not about cover. */
export function isUnderNeutralHeadings({ headingRole, headingPath }: Clause): boolean {
  return (
    headingRole === null &&
    !NON_COVER_HEADING.test(headingPath.at(-1) ?? "") &&
    !headingPath.some((heading) => ILLUSTRATION_HEADING.test(heading))
  );
}

export function readsAsExclusion(text: string): boolean {
  return EXCLUSION_ENTRY.test(text) || USUALLY_EXCLUDED.test(text);
}

function isTypicalOf(texts: string[], isTypical: (text: string) => boolean): boolean {
  return (
    texts.filter(isTypical).length >=
    Math.max(MIN_TYPICAL_ENTRY_COUNT, texts.length * MIN_TYPICAL_ENTRY_SHARE)
  );
}

function inferListRole(entries: Clause[]): ClauseRole | null {
  const texts = entries.map(({ quote }) => quote.text);
  if (isTypicalOf(texts, (text) => EXCLUSION_ENTRY.test(text))) return "exclusion";
  if (!entries.every(isUnderNeutralHeadings)) return null;
  if (isTypicalOf(texts, readsAsExclusion)) return "exclusion";
  const heading = entries[0]?.headingPath.at(-1) ?? "";
  const isBenefitList =
    isTypicalOf(texts, (text) => BENEFIT_ENTRY.test(text) && isNounPhrase(text)) &&
    ![heading, ...texts].some((text) => readsAsExclusion(text) || NEGATION.test(text));
  return isBenefitList ? "cover" : null;
}

/**
 * Gives a list the role that its entries show. A list that reads like exclusions is one even under
 * a cover heading, since a heading that the layout misses must not turn exclusions into cover.
 */
export function resolveListRoles(clauses: Clause[]): Clause[] {
  const lists = groupBy(
    clauses.filter(isUnsettledEntry),
    ({ quote, headingPath }) => `${quote.documentId} ${quote.page} ${headingPath.join()}`,
  );
  const roles = new Map<number | null, ClauseRole>();
  for (const entries of lists.values()) {
    const role = inferListRole(entries);
    if (role) for (const { index } of entries) roles.set(index, role);
  }
  return clauses.map((clause) => {
    const followsParent = clause.role === clauses[clause.parentIndex ?? -1]?.role;
    const role = roles.get(followsParent ? clause.parentIndex : clause.index);
    if (!role) return clause;
    roles.set(clause.index, role);
    return { ...clause, role };
  });
}
