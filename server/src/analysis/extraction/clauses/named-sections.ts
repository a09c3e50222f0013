import { groupBy } from "../../group-by.ts";
import type { Product } from "../../lexicon/categories/categories.types.ts";
import { matchCategories } from "../../lexicon/categories/match-categories.ts";
import {
  BENEFIT_ENTRY,
  NEGATION,
  PAYABLE_OPENING,
  PAYMENT_PREDICATE,
} from "../../lexicon/entry-cues.ts";
import { BENEFIT_NAME } from "../../lexicon/heading-cues.ts";
import { CROSS_REFERENCE } from "../../lexicon/item-wording.ts";
import { isNounPhrase } from "../../lexicon/sentence-shape.ts";
import type { Clause, ClauseRole } from "./clauses.types.ts";
import { isUnderNeutralHeadings, readsAsExclusion } from "./list-roles.ts";

const MIN_EXCLUSION_COUNT = 2;
const MIN_EXCLUSION_SHARE = 0.5;

/** The first paragraph under a heading or run-in label that states no role. */
interface NamedSection {
  name: string;
  opening: Clause;
  /** Equal for the sections under one parent heading. */
  parentKey: string;
}

function findNamedSections(clauses: Clause[]): NamedSection[] {
  return clauses.flatMap((opening) => {
    const { index, form, label, subject, headingPath, headingRole, quote } = opening;
    if (form !== "paragraph" || headingRole !== null) return [];
    const name = label ?? (clauses[index - 1]?.headingPath === headingPath ? null : subject);
    const parentPath = label === null ? headingPath.slice(0, -1) : headingPath;
    return name ? { name, opening, parentKey: `${quote.documentId} ${parentPath.join()}` } : [];
  });
}

function isExclusionSection({ name, opening }: NamedSection): boolean {
  return [name, opening.quote.text].some(readsAsExclusion);
}

function isUnsettled({ opening }: NamedSection): boolean {
  const { text } = opening.quote;
  return (
    opening.role === "other" &&
    text.endsWith(".") &&
    !CROSS_REFERENCE.test(text) &&
    isUnderNeutralHeadings(opening)
  );
}

function describesPayment(text: string): boolean {
  return isNounPhrase(text)
    ? PAYABLE_OPENING.test(text) || BENEFIT_ENTRY.test(text)
    : PAYMENT_PREDICATE.test(text) && !NEGATION.test(text);
}

function describesBenefit({ name, opening }: NamedSection, product: Product): boolean {
  if (!describesPayment(opening.quote.text)) return false;
  const categories = matchCategories(name, product);
  return (
    (categories.length > 0 || BENEFIT_NAME.test(name)) &&
    !categories.some(({ isCircumstance }) => isCircumstance) &&
    !opening.headingPath.some((heading) => NEGATION.test(heading))
  );
}

function inferRoles(siblings: NamedSection[], product: Product): [Clause, ClauseRole][] {
  const sections = siblings.filter(isUnsettled);
  const phrases = sections.filter(({ opening }) => isNounPhrase(opening.quote.text));
  const exclusionCount = phrases.filter(isExclusionSection).length;
  // "Flood" beside "War" may be an exclusion too, so one such sibling rules cover out.
  if (exclusionCount === 0) {
    return sections
      .filter((section) => describesBenefit(section, product))
      .map(({ opening }) => [opening, "cover"]);
  }
  const areExclusions =
    exclusionCount >= Math.max(MIN_EXCLUSION_COUNT, siblings.length * MIN_EXCLUSION_SHARE);
  return areExclusions ? phrases.map(({ opening }) => [opening, "exclusion"]) : [];
}

/** Gives a role to a paragraph without a cue under the name of a benefit, or among the names of exclusions. */
export function resolveNamedSections(clauses: Clause[], product: Product): Clause[] {
  const groups = groupBy(findNamedSections(clauses), ({ parentKey }) => parentKey);
  const roles = new Map([...groups.values()].flatMap((siblings) => inferRoles(siblings, product)));
  return clauses.map((clause) => {
    const role = roles.get(clause);
    return role ? { ...clause, role } : clause;
  });
}
