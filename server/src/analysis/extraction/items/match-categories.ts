import { COVERAGE_CATEGORIES } from "../../lexicon/categories/categories.ts";
import type { CoverageCategory, Product } from "../../lexicon/categories/categories.types.ts";
import { createPhraseMatcher, type PhraseMatcher } from "../../lexicon/phrase-matcher.ts";
import { tokenizeText } from "../../lexicon/tokens.ts";

const BUILDINGS_WORD = /\b(?:buildings?|dwelling)\b/i;
const CONTENTS_WORD = /\b(?:contents|personal property|belongings|possessions)\b/i;

const matchers = new Map<Product, PhraseMatcher<CoverageCategory>>();

function getMatcher(product: Product): PhraseMatcher<CoverageCategory> {
  const matcher =
    matchers.get(product) ??
    createPhraseMatcher(
      COVERAGE_CATEGORIES.filter(({ products }) => products.includes(product)).map((category) => ({
        phrases: category.phrases,
        value: category,
      })),
    );
  matchers.set(product, matcher);
  return matcher;
}

/** A home policy lists the same perils twice, and the headings say which list this is. */
function findIrrelevantPrefix(product: Product, headingPath: string[]): string | null {
  if (product !== "home") return null;
  const heading = headingPath.findLast(
    (text) => BUILDINGS_WORD.test(text) !== CONTENTS_WORD.test(text),
  );
  if (!heading) return null;
  return BUILDINGS_WORD.test(heading) ? "contents_" : "buildings_";
}

/** Returns the categories that `text` names, in order of appearance. */
export function matchCategories(
  text: string,
  product: Product,
  headingPath: string[] = [],
): CoverageCategory[] {
  const matches = getMatcher(product).findLongestMatches(tokenizeText(text));
  const irrelevantPrefix = findIrrelevantPrefix(product, headingPath);
  const relevantMatches = matches.filter(
    (match) =>
      !irrelevantPrefix ||
      !match.value.id.startsWith(irrelevantPrefix) ||
      !matches.some((other) => other !== match && other.startIndex === match.startIndex),
  );
  relevantMatches.sort(
    (left, right) => left.startIndex - right.startIndex || right.value.weight - left.value.weight,
  );
  return [...new Set(relevantMatches.map(({ value }) => value))];
}
