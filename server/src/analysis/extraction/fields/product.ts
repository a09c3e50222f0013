import { createPhraseMatcher, type PhraseMatcher } from "../../lexicon/phrase-matcher.ts";
import {
  GENERIC_PRODUCT,
  type Product,
  PRODUCT_NOUNS,
  PRODUCTS,
  TITLE_NOUNS,
} from "../../lexicon/products.ts";
import { type Token, tokenizeText } from "../../lexicon/tokens.ts";
import type { PolicyType, PremiumPeriod } from "../../policy.types.ts";
import { sumBy } from "../../statistics.ts";
import { findTitles } from "./document-kinds.ts";
import { findLabelledTexts } from "./labelled-text.ts";
import { countValues, filterHighest } from "./ranking.ts";
import type { SourceDocument } from "./source-document.types.ts";

const CUE_SCORES = { title: 14, firstName: 5, name: 2, vocabulary: 1 };
const MIN_PRODUCT_SCORE = 2;

const PRODUCT_LABEL_PATTERN =
  /^(?:product(?: name)?|(?:policy|insurance) type|type of (?:policy|insurance))(?= ?:|$)/i;
const CONTENTS_ONLY_PATTERN =
  /\bcontents only\b|\bbuildings?(?: cover| insurance| sum insured)?:? (?:not (?:insured|included|covered|selected|taken)|no cover)\b/i;
const BUILDINGS_PATTERN =
  /\b(?:buildings?|dwelling|rebuild|house|home sum insured|home (?:and|&) contents)\b/i;
const CONTENTS_PATTERN = /\bcontents\b/i;

const nameMatcher = createNameMatcher(PRODUCT_NOUNS);
const titleMatcher = createNameMatcher([...PRODUCT_NOUNS, ...TITLE_NOUNS]);
const vocabularyMatcher = createPhraseMatcher(
  PRODUCTS.flatMap((product) =>
    product.bodyCues.map((cue) => ({ phrases: [cue], value: { product } })),
  ),
);
/** "Life Insurance Company" names the insurer, whatever it sells. */
const COMPANY_WORDS = new Set(["company", "co", "limited", "ltd", "plc", "corporation", "pty"]);

/** `correctedType` limits the choice to the products of that type. */
export function detectProduct(
  documents: SourceDocument[],
  correctedType: PolicyType | null,
): Product {
  const scores = documents.flatMap(scoreCues);
  const getScore = (product: Product): number =>
    sumBy(scores, (cue) => (cue.product === product ? cue.score : 0));
  const [best] = filterHighest(PRODUCTS, getScore);
  const product = best && getScore(best) >= MIN_PRODUCT_SCORE ? best : GENERIC_PRODUCT;
  const type =
    correctedType ??
    (product.type === "home" && isContentsOnly(documents) ? "contents" : product.type);
  return type === product.type
    ? product
    : (PRODUCTS.find((candidate) => candidate.type === type) ?? product);
}

export function suggestName(product: Product, termPeriod: PremiumPeriod | null): string {
  return product.type === "travel" && termPeriod === "year" ? "Annual travel" : product.name;
}

function scoreCues({ pages, sampleTokens }: SourceDocument): { product: Product; score: number }[] {
  const firstPages = pages.slice(0, 1);
  const titles = [
    ...firstPages.flatMap(findTitles).map((title) => title.text),
    ...findLabelledTexts(firstPages, PRODUCT_LABEL_PATTERN, (text) => `${text} insurance`).map(
      ({ value }) => value,
    ),
  ];
  const titleProducts = new Set(
    // Without its "&", "Home & Contents" would read as "home contents".
    titles.flatMap((title) =>
      findProductNames(titleMatcher, tokenizeText(title.replaceAll("&", " and "))),
    ),
  );
  const namedProducts = findProductNames(nameMatcher, sampleTokens);
  const vocabulary = countValues(
    vocabularyMatcher.findLongestMatches(sampleTokens).map((match) => match.value),
  );
  return [
    ...[...titleProducts].map((product) => ({ product, score: CUE_SCORES.title })),
    ...namedProducts.slice(0, 1).map((product) => ({ product, score: CUE_SCORES.firstName })),
    ...countValues(namedProducts).map(({ value, count }) => ({
      product: value,
      score: CUE_SCORES.name * dampCount(count),
    })),
    ...vocabulary.map(({ value, count }) => ({
      product: value.product,
      score: CUE_SCORES.vocabulary * dampCount(count),
    })),
  ];
}

function createNameMatcher(nouns: string[]): PhraseMatcher<Product> {
  return createPhraseMatcher(
    PRODUCTS.map((product) => ({
      phrases: [
        ...product.titleCues.flatMap((cue) => nouns.map((noun) => `${cue} ${noun}`)),
        ...(product.documentTitles ?? []),
      ],
      value: product,
    })),
  );
}

function findProductNames(matcher: PhraseMatcher<Product>, tokens: Token[]): Product[] {
  return matcher
    .findLongestMatches(tokens)
    .filter((match) => !COMPANY_WORDS.has(tokens[match.endIndex]?.word ?? ""))
    .map((match) => match.value);
}

/** Repeats count for less than variety, so that one long section doesn't outweigh the title. */
function dampCount(count: number): number {
  return 1 + Math.log10(count);
}

/** A home insurance schedule can insure the contents and leave out the buildings. */
function isContentsOnly(documents: SourceDocument[]): boolean {
  const text = documents
    .flatMap((document) => document.personalPages.map((page) => page.span.text))
    .join("\n");
  return (
    CONTENTS_ONLY_PATTERN.test(text) ||
    (CONTENTS_PATTERN.test(text) && !BUILDINGS_PATTERN.test(text))
  );
}
