import type { Product } from "../../lexicon/categories/categories.types.ts";
import { findNamedCategory } from "../../lexicon/categories/match-categories.ts";
import type { Clause } from "./clauses.types.ts";

/** The weight of a category that is the reason for its policy, such as contents. */
const MAIN_BENEFIT_WEIGHT = 10;

const WHOLE_BENEFIT =
  /\bthis (?:is an? )?(?:optional )?(?:section|cover|benefit|option|extension|extra)\b|^\(?only\b/i;
/** Captures "Golf Equipment" in "Golf Equipment Cover (optional)". */
const OPTIONAL_NAME = /^(\w+(?: \w+){1,3}) Cover \(optional/;

function getSectionKey({ sectionIndex, subject }: Clause): string {
  return `${sectionIndex} ${subject}`;
}

function findOptionalNames(clauses: Clause[]): string[] {
  const texts = clauses
    .filter(({ isOptional }) => isOptional)
    .flatMap(({ headingPath, quote }) => [...headingPath, quote.text]);
  return [...new Set(texts.flatMap((text) => OPTIONAL_NAME.exec(text)?.[1] ?? []))];
}

function makesSectionOptional(clause: Clause, optionalNames: string[]): boolean {
  const { isOptional, role, subject, quote } = clause;
  if (subject === null) return false;
  if (isOptional) return WHOLE_BENEFIT.test(quote.text);
  return role === "cover" && optionalNames.some((name) => quote.text.startsWith(`${name} Cover `));
}

function isMainBenefit({ subject }: Clause, product: Product): boolean {
  return findNamedCategory(subject ?? "", product)?.weight === MAIN_BENEFIT_WEIGHT;
}

/**
 * Makes a whole benefit optional when one of its sentences says so, or when its name is marked
 * "(optional)" elsewhere. The owner of a policy is taken to have bought its main benefit.
 */
export function markOptionalSections(clauses: Clause[], product: Product): Clause[] {
  const names = findOptionalNames(clauses);
  const sectionKeys = new Set(
    clauses
      .filter((clause) => makesSectionOptional(clause, names) && !isMainBenefit(clause, product))
      .map(getSectionKey),
  );
  return clauses.map((clause) => {
    const isOptional =
      sectionKeys.has(getSectionKey(clause)) ||
      names.some((name) => clause.headingPath.at(-1)?.includes(name));
    return isOptional ? { ...clause, isOptional } : clause;
  });
}
