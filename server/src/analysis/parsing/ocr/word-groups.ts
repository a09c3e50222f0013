import { getBoundingBox, getHorizontalOverlap, getVerticalOverlap } from "../../layout/geometry.ts";
import type { Box } from "../../quote.types.ts";
import { getMedian, sumBy } from "../../statistics.ts";
import { overlapsOnLine, padBox } from "../geometry.ts";
import type { Raster } from "../image/raster.ts";
import { trimToInk } from "./ink-box.ts";
import { getMeanConfidence, isConfident } from "./legibility.ts";
import { recognizeLines, type RecognizedWord } from "./tesseract.ts";

/** A gap of this many median word heights separates columns or cells. */
const MIN_GROUP_GAP_RATIO = 1.5;
const MAX_SPACE_RATIO = 0.6;
const MAX_UNCOVERED_RATIO = 0.6;
const MAX_RETRY_COUNT_PER_PAGE = 30;
/** Most of the ink that Tesseract skips is not text, so a reading of it must be nearly certain. */
const MIN_SKIPPED_CONFIDENCE = 90;
const INK_MARGIN_PX = 1;
const BLANK_MARGIN_PX = 10;
/** Tesseract is never confident of a lone bullet or dash, so a second reading gains nothing. */
const BULLET_OR_DASH_PATTERN = /^[-+*«»•]$/;

/** The adjacent words of one line within one column or cell. */
export type WordGroup = RecognizedWord[];

/**
 * Splits lines into groups, and reads the doubtful and skipped ones again on their own. Tesseract
 * misreads a line that it has joined across columns, skips lone cells, and can put a column
 * boundary through a word.
 */
export async function readWordGroups(
  lines: RecognizedWord[][],
  page: Raster,
  textPatches: Box[],
): Promise<WordGroup[]> {
  const groups = lines.flatMap((line) => splitLine(line.map((word) => trimToInk(word, page))));
  const words = groups.flat();
  const skippedGroups = textPatches
    .filter((patch) => !isCovered(patch, words))
    .map((patch) => [{ ...patch, text: "", confidence: 0 }]);

  let retryCount = 0;
  const results: WordGroup[] = [];
  for (const parts of collectTouchingGroups([...groups, ...skippedGroups])) {
    const group = parts.flat();
    const isDoubtful = parts.length > 1 || group.some(isDoubtfulWord);
    const needsRetry = isDoubtful && retryCount < MAX_RETRY_COUNT_PER_PAGE;
    if (needsRetry) retryCount += 1;
    const result = needsRetry ? await retryGroup(group, page, textPatches) : group;
    results.push(result.filter(({ text }) => text !== ""));
  }
  return results;
}

function isDoubtfulWord(word: RecognizedWord): boolean {
  return !isConfident(word) && !BULLET_OR_DASH_PATTERN.test(word.text);
}

function isCovered(patch: Box, words: RecognizedWord[]): boolean {
  const coveredWidth = sumBy(words, (word) =>
    overlapsOnLine(word, patch) ? getHorizontalOverlap(word, patch) : 0,
  );
  return patch.width - coveredWidth < Math.min(patch.width, patch.height) * MAX_UNCOVERED_RATIO;
}

/** Collects, from left to right, the groups that are no more than a space apart. */
function collectTouchingGroups(groups: WordGroup[]): WordGroup[][] {
  const collections: { box: Box; parts: WordGroup[] }[] = [];
  const entries = groups.map((group) => ({ group, box: getBoundingBox(group) }));
  for (const { group, box } of entries.sort((first, second) => first.box.x - second.box.x)) {
    const collection = collections.find((candidate) => areTouching(candidate.box, box));
    if (collection) {
      collection.box = getBoundingBox([collection.box, box]);
      collection.parts.push(group);
    } else {
      collections.push({ box, parts: [group] });
    }
  }
  return collections.map(({ parts }) => parts);
}

function areTouching(first: Box, second: Box): boolean {
  const height = Math.max(first.height, second.height);
  return (
    getVerticalOverlap(first, second) > height / 2 &&
    -getHorizontalOverlap(first, second) < height * MAX_SPACE_RATIO
  );
}

function splitLine(line: RecognizedWord[]): WordGroup[] {
  const minGap = getMedian(line.map(({ height }) => height)) * MIN_GROUP_GAP_RATIO;
  const groups: WordGroup[] = [];
  let previousRight = -Infinity;
  for (const word of line) {
    if (word.x - previousRight > minGap) groups.push([]);
    groups.at(-1)?.push(word);
    previousRight = word.x + word.width;
  }
  return groups;
}

async function retryGroup(group: WordGroup, page: Raster, textPatches: Box[]): Promise<WordGroup> {
  const patches = textPatches.filter((patch) =>
    group.some((word) => areTouching(word, patch) && overlapsOnLine(word, patch)),
  );
  const inkBox = padBox(getBoundingBox([...group, ...patches]), INK_MARGIN_PX);
  const frame = padBox(inkBox, BLANK_MARGIN_PX);
  const lines = await recognizeLines(isolateBox(page, inkBox, frame), "line");
  const words = lines
    .flat()
    .map((word) => trimToInk({ ...word, x: word.x + frame.x, y: word.y + frame.y }, page));
  const confidence = getMeanConfidence(words);
  const wasSkipped = group.every(({ text }) => text === "");
  if (wasSkipped) {
    const isWord = words.some(({ text }) => text.length > 1);
    return isWord && confidence >= MIN_SKIPPED_CONFIDENCE ? words : group;
  }
  const isBetter = words.every(isConfident) || confidence > getMeanConfidence(group);
  return isConfident({ confidence }) && isBetter ? words : group;
}

/** Returns the part of the page inside `frame`, blank except for `box`. */
function isolateBox(page: Raster, box: Box, frame: Box): Raster {
  const data = new Uint8Array(frame.width * frame.height).fill(255);
  const left = Math.max(0, box.x);
  const right = Math.min(page.width, box.x + box.width);
  for (let y = Math.max(0, box.y); y < box.y + box.height; y++) {
    const row = page.data.subarray(y * page.width + left, y * page.width + right);
    data.set(row, (y - frame.y) * frame.width + left - frame.x);
  }
  return { data, width: frame.width, height: frame.height, channels: 1 };
}
