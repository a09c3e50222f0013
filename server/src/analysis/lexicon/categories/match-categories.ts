import { LRUCache } from "lru-cache";
import { FORMULAIC_WORDS } from "../formulaic-words.ts";
import { COVERAGE_CATEGORIES } from "./categories.ts";
import type { CoverageCategory, Product } from "./categories.types.ts";
import { createPhraseMatcher, type PhraseMatch, type PhraseMatcher } from "../phrase-matcher.ts";
import { type Token, tokenizeText } from "../tokens.ts";

const MAX_LIST_LENGTH = 60;
const WORD_BONUS = 4;
const MAX_RATED_WORD_COUNT = 3;
const MAX_CACHED_TEXT_COUNT = 200;

const LIST_SEPARATOR = /^(?:, |,? (?:and|or) )$/;
const INSURED_THING =
  /^(?:home|car|vehicle|pet|phone|gadget|cycle|bike|trip|journey|treatment|services?|protection|people|others)$/;
const INFLECTED_ENDING = /(?:ies|es|[sey])$/;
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

/** One stem is too little evidence: "willful" and "will", or "invasion" and "invasive", share one. */
function findMatches(tokens: Token[], product: Product): PhraseMatch<CoverageCategory>[] {
  return getMatcher(product)
    .findLongestMatches(tokens)
    .filter(
      ({ value, startIndex, endIndex }) =>
        endIndex - startIndex > 1 ||
        value.phrases.some((phrase) =>
          tokens[startIndex]?.word.startsWith(phrase.replace(INFLECTED_ENDING, "")),
        ),
    );
}

interface MatchedText {
  tokens: readonly Token[];
  matches: readonly PhraseMatch<CoverageCategory>[];
}

/** Each title is matched several times, and each heading once per item under it. */
const matchedTextCache = new LRUCache<string, MatchedText & { product: Product }>({
  max: MAX_CACHED_TEXT_COUNT,
});

function matchText(text: string, product: Product): MatchedText {
  const cached = matchedTextCache.get(text);
  if (cached?.product === product) return cached;
  const tokens = tokenizeText(text);
  const matchedText = { product, tokens, matches: findMatches(tokens, product) };
  matchedTextCache.set(text, matchedText);
  return matchedText;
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
  const { matches } = matchText(text, product);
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

/** Returns true for "Storm or flood", and false for "Storm damage to fences", which is narrower. */
export function namesOnlyCategories(name: string, product: Product): boolean {
  const { tokens, matches } = matchText(name, product);
  return (
    matches.length > 0 &&
    tokens.every(
      ({ word }, index) =>
        FORMULAIC_WORDS.has(word) ||
        INSURED_THING.test(word) ||
        matches.some(({ startIndex, endIndex }) => index >= startIndex && index < endIndex),
    )
  );
}

/**
 * Returns the category that `name` denotes as a whole. "Baggage cover" names the category
 * `baggage`, while "Baggage in a tent" and "Storm or flood" name none.
 */
export function findNamedCategory(
  name: string,
  product: Product,
  headingPath: string[] = [],
): CoverageCategory | null {
  if (!namesOnlyCategories(name, product)) return null;
  const { matches } = matchText(name, product);
  const [category] = matchCategories(name, product, headingPath);
  const isOnlyCategory = matches.every(({ startIndex }) =>
    matches.some((match) => match.startIndex === startIndex && match.value === category),
  );
  return category && isOnlyCategory ? category : null;
}

/** Returns a key that is equal for two names of one benefit: "Luggage" and "Baggage cover". */
export function getBenefitKey(name: string, product: Product, headingPath: string[] = []): string {
  const stems = tokenizeText(name).flatMap(({ word, stem }) =>
    FORMULAIC_WORDS.has(word) ? [] : stem,
  );
  return findNamedCategory(name, product, headingPath)?.id ?? stems.join(" ");
}

interface MainBenefit {
  category: CoverageCategory;
  /** The list that the benefit is part of, as printed: "fire, theft or vandalism". */
  listText: string | null;
}

/** An important category outranks a minor one, and a long phrase a single word. */
function rateMatch({ value, startIndex, endIndex }: PhraseMatch<CoverageCategory>): number {
  return value.weight + WORD_BONUS * Math.min(endIndex - startIndex, MAX_RATED_WORD_COUNT);
}

/** Returns the benefit that `text` is mainly about. */
export function findMainBenefit(
  text: string,
  product: Product,
  headingPath: string[],
): MainBenefit | null {
  const { tokens, matches: allMatches } = matchText(text, product);
  const categories = matchCategories(text, product, headingPath);
  const matches = allMatches.filter(
    ({ value }) => !value.isCircumstance && categories.includes(value),
  );
  const [main] = matches.toSorted((left, right) => rateMatch(right) - rateMatch(left));
  if (!main) return null;
  const areListed = (left: typeof main, right: typeof main): boolean =>
    LIST_SEPARATOR.test(
      text.slice(tokens[left.endIndex - 1]?.endOffset, tokens[right.startIndex]?.startOffset),
    );
  const first = matches.reduceRight(
    (current, match) => (areListed(match, current) ? match : current),
    main,
  );
  const last = matches.reduce(
    (current, match) => (areListed(current, match) ? match : current),
    main,
  );
  const listText = text.slice(
    tokens[first.startIndex]?.startOffset,
    tokens[last.endIndex - 1]?.endOffset,
  );
  const isList = first.value.title !== last.value.title && listText.length <= MAX_LIST_LENGTH;
  return { category: main.value, listText: isList ? listText : null };
}
