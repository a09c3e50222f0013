import type { CoverageItem } from "../extraction/items/items.types.ts";
import { COVERAGE_CATEGORIES, findCategory } from "../lexicon/categories/categories.ts";
import type { CoverageCategory } from "../lexicon/categories/categories.types.ts";
import { createPhraseMatcher, type PhraseMatch } from "../lexicon/phrase-matcher.ts";
import { type Token, tokenizeText } from "../lexicon/tokens.ts";
import type { Span } from "../quote.types.ts";

/** A longer quote is a sentence, and not a row of a schedule or table of benefits. */
const MAX_ROW_CHARACTER_COUNT = 80;
const CATEGORY_MATCHER = createPhraseMatcher(
  COVERAGE_CATEGORIES.map((category) => ({ phrases: category.phrases, value: category })),
);

/**
 * Returns the categories of `item`, main category first. One with another subject is a chance
 * match, as "personal belongings" is in "your visitors' personal belongings".
 */
export function getItemCategories(item: CoverageItem): CoverageCategory[] {
  const categories = [item.category, ...item.otherCategories].flatMap(
    (id) => findCategory(id) ?? [],
  );
  return categories.filter(({ subject }) => subject === categories[0]?.subject);
}

/** Returns the phrases of `category` that occur in `tokens`, whatever the policy's product. */
export function findMentions(
  category: CoverageCategory,
  tokens: Token[],
): PhraseMatch<CoverageCategory>[] {
  return CATEGORY_MATCHER.findMatches(tokens).filter(({ value }) => value === category);
}

export function namesCategory({ text }: Span, category: CoverageCategory): boolean {
  return findMentions(category, tokenizeText(text)).length > 0;
}

/** True when `quote` names `category` and is as short as a row of a table. */
export function isCategoryRow(quote: Span, category: CoverageCategory): boolean {
  return quote.text.length <= MAX_ROW_CHARACTER_COUNT && namesCategory(quote, category);
}
