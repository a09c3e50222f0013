import type { Product } from "../../lexicon/categories/categories.types.ts";
import { findNamedCategory } from "../../lexicon/categories/match-categories.ts";
import type { Clause } from "./clauses.types.ts";

/** The weight of a category that is the reason for its policy, such as contents. */
const MAIN_BENEFIT_WEIGHT = 10;

const WHOLE_BENEFIT =
  /\bthis (?:is an? )?(?:optional )?(?:section|cover|benefit|option|extension|extra)\b|^\(?only\b/i;

function getBenefitKey({ sectionIndex, subject }: Clause): string {
  return `${sectionIndex} ${subject}`;
}

function makesBenefitOptional({ isOptional, subject, quote }: Clause, product: Product): boolean {
  return (
    isOptional &&
    subject !== null &&
    WHOLE_BENEFIT.test(quote.text) &&
    findNamedCategory(subject, product)?.weight !== MAIN_BENEFIT_WEIGHT
  );
}

/** "This section applies only if shown in your schedule" makes a whole minor benefit optional. */
export function markOptionalSections(clauses: Clause[], product: Product): Clause[] {
  const optionalKeys = new Set(
    clauses.filter((clause) => makesBenefitOptional(clause, product)).map(getBenefitKey),
  );
  return clauses.map((clause) =>
    optionalKeys.has(getBenefitKey(clause)) ? { ...clause, isOptional: true } : clause,
  );
}
