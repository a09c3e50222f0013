import { groupBy } from "../../group-by.ts";
import { getPageKey } from "../../page-key.ts";
import type { Provision } from "./provisions.ts";
import { findMissingWords, isComparable, type VersionIndex } from "./version-index.ts";
import { isContentWord } from "./wording.ts";

/** A new edition that drops a section keeps more of its pages than this. */
const MAX_PARTIAL_UPLOAD_PAGE_RATIO = 0.7;
const MIN_MISSING_PAGE_WORD_RATIO = 0.5;

/**
 * Returns the provisions of `version` that are on pages that `otherVersion` was uploaded without,
 * as when only its first page was photographed.
 */
export function findMissingPageProvisions(
  version: VersionIndex,
  otherVersion: VersionIndex,
): Set<Provision> {
  const pages = groupByPage(version);
  const otherPageCount = groupByPage(otherVersion).length;
  const isPartialUpload =
    otherPageCount > 0 && otherPageCount <= MAX_PARTIAL_UPLOAD_PAGE_RATIO * pages.length;
  return new Set(
    isPartialUpload ? pages.filter((page) => isMissingPage(page, otherVersion)).flat() : [],
  );
}

function groupByPage(version: VersionIndex): Provision[][] {
  const provisions = version.provisions.filter((provision) => isComparable(version, provision));
  return [...groupBy(provisions, ({ clause }) => getPageKey(clause.quote)).values()];
}

function isMissingPage(provisions: Provision[], otherVersion: VersionIndex): boolean {
  const words = provisions.flatMap(({ tokens }) => tokens.filter(isContentWord));
  const missingWords = provisions.flatMap((provision) => findMissingWords(otherVersion, provision));
  return missingWords.length > MIN_MISSING_PAGE_WORD_RATIO * words.length;
}
