import { groupBy } from "../../group-by.ts";
import type { Product } from "../../lexicon/categories/categories.types.ts";
import { matchCategories } from "../../lexicon/categories/match-categories.ts";
import { BENEFIT_NAME } from "../../lexicon/heading-cues.ts";
import { CROSS_REFERENCE } from "../../lexicon/item-wording.ts";
import { EXCLUSION_ENTRY } from "../../lexicon/role-cues.ts";
import type { Clause } from "./clauses.types.ts";
import { isSectionHeading } from "./labels.ts";

const MIN_TYPICAL_ENTRY_COUNT = 2;
const MIN_TYPICAL_ENTRY_SHARE = 0.4;

const CONDITIONAL_OPENING = /^(?:if|when|where|in the event)\b/i;
const WHOLE_BENEFIT =
  /\bthis (?:is an? )?(?:optional )?(?:section|cover|benefit|option|extension|extra)\b|^\(?only\b/i;

/** Returns the index after the last clause that depends on `clause`. */
function findListEnd({ index }: Clause, clauses: Clause[]): number {
  let endIndex = index + 1;
  while ((clauses[endIndex]?.parentIndex ?? -1) >= index) endIndex += 1;
  return endIndex;
}

/** In "If your car is: • stolen • burnt / we will pay…", the promise follows the list. */
function leadsToPromise(clause: Clause, clauses: Clause[]): boolean {
  const endIndex = findListEnd(clause, clauses);
  const conclusion = clauses[endIndex];
  return (
    endIndex > clause.index + 1 &&
    CONDITIONAL_OPENING.test(clause.quote.text) &&
    conclusion?.role === "cover" &&
    conclusion.sectionIndex === clause.sectionIndex &&
    !CONDITIONAL_OPENING.test(conclusion.quote.text)
  );
}

/** Under "Fire cover", "Damage to your car by fire" states cover without a promise. */
function opensBenefit(clause: Clause, clauses: Clause[], product: Product): boolean {
  const { index, subject, headingPath, headingRole, form } = clause;
  if (
    subject === null ||
    headingRole !== null ||
    form === "table_row" ||
    clauses[index - 1]?.subject === subject
  )
    return false;
  if (CROSS_REFERENCE.test(clause.quote.text)) return false;
  const isBenefitHeading = BENEFIT_NAME.test(subject) || headingPath.some(isSectionHeading);
  return (
    isBenefitHeading &&
    matchCategories(subject, product).some(({ isCircumstance }) => !isCircumstance)
  );
}

/** Gives the role `cover` to the clauses that state cover by their position, and to their lists. */
export function resolveImpliedCover(clauses: Clause[], product: Product): Clause[] {
  let coverEndIndex = 0;
  return clauses.map((clause) => {
    if (clause.role !== "other") return clause;
    if (leadsToPromise(clause, clauses) || opensBenefit(clause, clauses, product)) {
      coverEndIndex = Math.max(coverEndIndex, findListEnd(clause, clauses));
    }
    return clause.index < coverEndIndex ? { ...clause, role: "cover" } : clause;
  });
}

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

/** "This section applies only if shown in your schedule" makes its whole benefit optional. */
export function markOptionalSections(clauses: Clause[]): Clause[] {
  const getBenefit = ({ sectionIndex, subject }: Clause): string => `${sectionIndex} ${subject}`;
  const optionalBenefits = new Set(
    clauses
      .filter(
        ({ isOptional, subject, quote }) => isOptional && subject && WHOLE_BENEFIT.test(quote.text),
      )
      .map(getBenefit),
  );
  return clauses.map((clause) =>
    optionalBenefits.has(getBenefit(clause)) ? { ...clause, isOptional: true } : clause,
  );
}
