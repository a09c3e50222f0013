import type { Product } from "../../lexicon/categories/categories.types.ts";
import { matchCategories } from "../../lexicon/categories/match-categories.ts";
import { countContentWords } from "../../lexicon/formulaic-words.ts";
import { BENEFIT_NAME } from "../../lexicon/heading-cues.ts";
import { CROSS_REFERENCE } from "../../lexicon/item-wording.ts";
import { isNounPhrase } from "../../lexicon/sentence-shape.ts";
import type { Clause, ClauseRole } from "./clauses.types.ts";
import { isSectionHeading } from "./labels.ts";
import { deniesCover, getListRole } from "./resolve-role.ts";

const MIN_GRANT_WORD_COUNT = 2;
const TERM_ROLES: ClauseRole[] = ["cover", "exclusion", "limit", "excess"];

const CEILING =
  /[a-z],? \(?(?:up to|limited to|(?:subject )?to (?:a|the) (?:value|total|maximum|limit) of) /;
const STATEMENT_ENDING = /[.:]$/;
const CONDITIONAL_OPENING = /^(?:if|when|where|in the event)\b/i;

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

function hasMoneyLimit({ amounts }: Clause): boolean {
  return amounts.some(({ meaning, kind }) => meaning === "limit" && kind === "money");
}

/** Under "Fire cover", "Damage to your car by fire" states cover without a promise. */
function opensBenefit(clause: Clause, clauses: Clause[], product: Product): boolean {
  const { index, subject, headingPath, headingRole, form } = clause;
  if (
    subject === null ||
    headingRole !== null ||
    form === "table_row" ||
    clause.parentIndex !== null ||
    clauses[index - 1]?.subject === subject
  )
    return false;
  const isBenefitHeading =
    (BENEFIT_NAME.test(subject) || headingPath.some(isSectionHeading)) &&
    (hasMoneyLimit(clause) ||
      matchCategories(subject, product).some(({ isCircumstance }) => !isCircumstance));
  return isBenefitHeading || precedesTerms(clause, clauses);
}

/** "Damage by hail", followed by its limit or by "But not…", names the cover that they narrow. */
function precedesTerms(clause: Clause, clauses: Clause[]): boolean {
  const next = clauses[findListEnd(clause, clauses)];
  return (
    next?.subject === clause.subject &&
    TERM_ROLES.includes(next.role) &&
    countContentWords(clause.quote.text) >= MIN_GRANT_WORD_COUNT &&
    STATEMENT_ENDING.test(clause.quote.text) &&
    isNounPhrase(clause.quote.text)
  );
}

/** "Hotel bills, up to £500" states cover by stating its ceiling. */
function statesCeiling(clause: Clause): boolean {
  const { form, headingRole, quote } = clause;
  return (
    form !== "table_row" &&
    headingRole === null &&
    hasMoneyLimit(clause) &&
    CEILING.test(quote.text)
  );
}

function impliesCover(clause: Clause, clauses: Clause[], product: Product): boolean {
  if (leadsToPromise(clause, clauses)) return true;
  const { text } = clause.quote;
  return (
    (statesCeiling(clause) || opensBenefit(clause, clauses, product)) &&
    !CROSS_REFERENCE.test(text) &&
    !deniesCover(text)
  );
}

/** Gives the role `cover` to the clauses that state cover by their position, and to their lists. */
export function resolveImpliedCover(clauses: Clause[], product: Product): Clause[] {
  const listRoles = new Map<number | null, ClauseRole>();
  return clauses.map((clause) => {
    if (clause.role !== "other") return clause;
    const role =
      listRoles.get(clause.parentIndex) ??
      (impliesCover(clause, clauses, product) ? "cover" : null);
    if (!role) return clause;
    listRoles.set(clause.index, getListRole(role, clause.quote.text));
    return { ...clause, role };
  });
}
