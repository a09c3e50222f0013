import type { CoverageCategory } from "../../lexicon/categories/categories.types.ts";
import { createPhraseMatcher } from "../../lexicon/phrase-matcher.ts";
import { type Token, tokenizeText } from "../../lexicon/tokens.ts";
import type { PolicyVersion } from "../comparison.types.ts";
import { getItemCategories } from "../item-categories.ts";
import { findComparableDocumentIds } from "./document-scope.ts";
import { buildProvisions, type Provision } from "./provisions.ts";
import { isContentWord, joinStems } from "./wording.ts";

/** A run of this many tokens that occurs in both versions counts as moved text. */
const SHINGLE_TOKEN_COUNT = 4;

/** One version's provisions, with its whole text for checking whether wording only moved. */
export interface VersionIndex extends PolicyVersion {
  provisions: Provision[];
  /** The stems of all clauses in reading order and then of all headings, each between spaces. */
  text: string;
  shingles: Set<string>;
  coveredCategoryIds: Set<string>;
  comparableDocumentIds: Set<string>;
}

export function indexVersion(version: PolicyVersion, otherVersion: PolicyVersion): VersionIndex {
  const provisions = buildProvisions(version);
  const headings = new Set(version.clauses.flatMap((clause) => clause.headingPath));
  const tokens = [
    ...provisions.flatMap((provision) => provision.tokens),
    ...[...headings].flatMap(tokenizeText),
  ];
  const coveredCategories = provisions
    .filter(({ status }) => status === "covered")
    .flatMap(({ items }) => items.flatMap(getItemCategories));
  return {
    ...version,
    provisions,
    text: ` ${joinStems(tokens)} `,
    shingles: new Set(listShingles(tokens)),
    coveredCategoryIds: new Set(coveredCategories.map(({ id }) => id)),
    comparableDocumentIds: findComparableDocumentIds(version, otherVersion),
  };
}

/** True when the other version has the kind of document that `provision` of `version` is in. */
export function isComparable(version: VersionIndex, provision: Provision): boolean {
  return version.comparableDocumentIds.has(provision.clause.quote.documentId);
}

/** True when an item of `version` covers `category`, or a clause that gives cover names it. */
export function mayCover(version: VersionIndex, category: CoverageCategory): boolean {
  if (version.coveredCategoryIds.has(category.id)) return true;
  // A single word such as "loss" is too common to be evidence.
  const phrases = category.phrases.filter((phrase) => phrase.includes(" "));
  const matcher = createPhraseMatcher([{ phrases, value: category }]);
  return version.provisions.some(
    ({ clause, tokens }) =>
      clause.role === "cover" && !clause.isOptional && matcher.findMatches(tokens).length > 0,
  );
}

/** True when `version` has the words of `provision` in one run, even across clause boundaries. */
export function containsWording(version: VersionIndex, provision: Provision): boolean {
  return version.text.includes(` ${provision.wording} `);
}

export function countStem(version: VersionIndex, stem: string): number {
  return version.text.split(` ${stem} `).length - 1;
}

/** Returns the content words of `provision` that `version` has nowhere among the same neighbours. */
export function findMissingWords(version: VersionIndex, provision: Provision): Token[] {
  const { tokens } = provision;
  if (tokens.length < SHINGLE_TOKEN_COUNT) {
    return containsShortWording(version, provision) ? [] : tokens.filter(isContentWord);
  }
  const isFound = tokens.map(() => false);
  listShingles(tokens).forEach((shingle, index) => {
    if (version.shingles.has(shingle)) isFound.fill(true, index, index + SHINGLE_TOKEN_COUNT);
  });
  return tokens.filter((token, index) => !isFound[index] && isContentWord(token));
}

/** A word such as "theft" occurs all over a policy, so only a clause of the same role counts. */
function containsShortWording(version: VersionIndex, { wording, clause }: Provision): boolean {
  return version.provisions.some(
    (other) => other.clause.role === clause.role && ` ${other.wording} `.includes(` ${wording} `),
  );
}

function listShingles(tokens: Token[]): string[] {
  return tokens
    .slice(SHINGLE_TOKEN_COUNT - 1)
    .map((_, index) => joinStems(tokens.slice(index, index + SHINGLE_TOKEN_COUNT)));
}
