import { type Token, tokenizeText } from "../../lexicon/tokens.ts";
import type { PolicyVersion } from "../comparison.types.ts";
import { getItemCategories } from "../item-categories.ts";
import { findComparableDocumentIds } from "./document-scope.ts";
import { buildProvisions, type Provision } from "./provisions.ts";
import { isContentWord, joinStems, toWording } from "./wording.ts";

/** A run of this many tokens that occurs in both versions counts as moved text. */
const SHINGLE_TOKEN_COUNT = 4;

/** One version's provisions, with its whole text for checking whether wording only moved. */
export interface VersionIndex extends PolicyVersion {
  provisions: Provision[];
  headingTokens: Token[];
  /** The stems of all clauses in reading order and then of all headings, each between spaces. */
  text: string;
  shingles: Set<string>;
  coveredCategoryIds: Set<string>;
  comparableDocumentIds: Set<string>;
}

export function indexVersion(version: PolicyVersion, otherVersion: PolicyVersion): VersionIndex {
  const provisions = buildProvisions(version);
  const headings = new Set(version.clauses.flatMap((clause) => clause.headingPath));
  const headingTokens = [...headings].flatMap(tokenizeText);
  const tokens = [...provisions.flatMap((provision) => provision.tokens), ...headingTokens];
  return {
    ...version,
    provisions,
    headingTokens,
    text: ` ${joinStems(tokens)} `,
    shingles: new Set(listShingles(tokens)),
    coveredCategoryIds: findCoveredCategoryIds(provisions),
    comparableDocumentIds: findComparableDocumentIds(version, otherVersion),
  };
}

/** The selected tier's "Not covered" outranks wording that describes the cover for every tier. */
function findCoveredCategoryIds(provisions: Provision[]): Set<string> {
  const coveredItems = provisions.flatMap(({ status, items }) =>
    status === "covered" ? items : [],
  );
  const ids = new Set(coveredItems.flatMap(getItemCategories).map(({ id }) => id));
  for (const { status, item, category } of provisions) {
    const isTierRow = item !== undefined && item.tiers.length > 0 && !item.isPartial;
    if (category && status === "excluded" && isTierRow) ids.delete(category.id);
  }
  return ids;
}

/** True when the other version has the kind of document that `provision` of `version` is in. */
export function isComparable(version: VersionIndex, provision: Provision): boolean {
  return version.comparableDocumentIds.has(provision.clause.quote.documentId);
}

/** True when `version` has the stems of `wording` in one run, even across clause boundaries. */
export function containsWording(version: VersionIndex, wording: string): boolean {
  return version.text.includes(` ${wording} `);
}

/** True when `otherVersion` has the words of `provision` after the same words as `version` has. */
export function isInSamePosition(
  provision: Provision,
  version: VersionIndex,
  otherVersion: VersionIndex,
): boolean {
  const predecessor = version.provisions[version.provisions.indexOf(provision) - 1];
  const precedingTokens = predecessor?.tokens.slice(-SHINGLE_TOKEN_COUNT) ?? [];
  return containsWording(otherVersion, joinStems([...precedingTokens, ...provision.tokens]));
}

/** True when `otherVersion` lacks a word of `provision` or one of its headings. */
export function hasNewText(provision: Provision, otherVersion: VersionIndex): boolean {
  return (
    findMissingWords(otherVersion, provision).length > 0 ||
    provision.clause.headingPath.some(
      (heading) => !containsWording(otherVersion, toWording(heading)),
    )
  );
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

/** A word such as "theft" occurs all over a policy, so only headings and the same role count. */
function containsShortWording(version: VersionIndex, { wording, clause }: Provision): boolean {
  const peers = version.provisions.filter((other) => other.clause.role === clause.role);
  return [joinStems(version.headingTokens), ...peers.map((peer) => peer.wording)].some((text) =>
    ` ${text} `.includes(` ${wording} `),
  );
}

function listShingles(tokens: Token[]): string[] {
  return tokens
    .slice(SHINGLE_TOKEN_COUNT - 1)
    .map((_, index) => joinStems(tokens.slice(index, index + SHINGLE_TOKEN_COUNT)));
}
