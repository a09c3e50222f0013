import {
  getBottom,
  getBoundingBox,
  getHorizontalOverlap,
  getRight,
  getVerticalOverlap,
  isOnSameLine,
} from "../../layout/geometry.ts";
import type { Block, WordPosition } from "../../layout/layout.types.ts";
import { sliceSpan } from "../../layout/spans.ts";
import type { Box, Span, TextRange } from "../../quote.types.ts";

const MAX_WORD_GAP_LINES = 1.6;
const MAX_LINE_GAP_LINES = 0.9;
const MAX_LINE_HEIGHT_RATIO = 1.3;
const MIN_ROW_OVERLAP_LINES = 0.4;

/** A line that ends in a colon or a figure is a whole entry of a form. */
const ENTRY_END_PATTERN = /(?::|\d\)?|\d ?[ap]\.?m\.?)$/i;
const ENTRY_START_PATTERN = /^[A-Z\d£$€₹]/;
const DATE_CONTINUATION_PATTERN =
  /^(?:(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*,? )?(?:19|20)\d\d\b(?![/-])/i;
const LABEL_START_PATTERN = /^[A-Z][^:.\d]{0,40}: /;
const PRICE_UNIT_PATTERN = /^(?:\/ ?|per |a |every )(?:mo|year|yr|annum|week|fortnight|quarter)/i;
const WRAPPED_NUMBER_PATTERN = / [(+0][\d )]{1,12}\n\d{3}/;
const FIGURE_START_PATTERN = /^[£$€₹]/;
const SENTENCE_WORD_END_PATTERN =
  /(?:^| )(?:is|be|of|to|was|or|and|an?|the|pay|paid|at|for|by|from|than|including)$|,$/;

/** Text that reads as one unit on the page: a paragraph, a cell, a label or a value. */
export interface Fragment {
  span: Span;
  box: Box;
  lineHeight: number;
  block: Block;
  /** Filled by `findNeighbor`. */
  neighbors: Partial<Record<Direction, Fragment | null>>;
}

type Direction = "left" | "right" | "above" | "below";

interface Line extends TextRange {
  box: Box;
  block: Block;
  /** True for the first line of a block or cell. */
  isFirst: boolean;
}

/**
 * Splits a page's blocks at cells, wide gaps and the line breaks between form entries. Schedules
 * place labels freely, so a value is paired with its label by position and not by reading order.
 */
export function buildFragments(pageSpan: Span, words: WordPosition[], blocks: Block[]): Fragment[] {
  const lines = blocks.flatMap((block) => {
    const ranges = block.kind === "table_row" ? block.cells.map((cell) => cell.span) : [block.span];
    return ranges.flatMap((range) => splitLines(words, range, block));
  });
  const fragments: Fragment[] = [];
  let previousText = "";
  for (const line of lines) {
    const { box, block, startOffset, endOffset } = line;
    const span = sliceSpan(pageSpan, startOffset, endOffset);
    const fragment = fragments.at(-1);
    if (fragment && isNextLine(fragment, line, span.text) && !isNewEntry(previousText, span.text)) {
      fragment.span = sliceSpan(pageSpan, fragment.span.startOffset, endOffset);
      fragment.box = getBoundingBox([fragment.box, box]);
    } else {
      fragments.push({ span, box, lineHeight: box.height, block, neighbors: {} });
    }
    previousText = span.text;
  }
  return fragments;
}

function splitLines(words: WordPosition[], range: TextRange, block: Block): Line[] {
  const lines: Line[] = [];
  for (let index = findWordIndex(words, range.startOffset); index < words.length; index += 1) {
    const word = words[index];
    if (!word || word[0] >= range.endOffset) break;
    const [startOffset, endOffset, x, y, width, height] = word;
    const box = { x, y, width, height };
    const line = lines.at(-1);
    if (line && isNextWord(line.box, box)) {
      line.endOffset = endOffset;
      line.box.width = getRight(box) - line.box.x;
    } else {
      lines.push({ startOffset, endOffset, box, block, isFirst: !line });
    }
  }
  return lines;
}

/** Returns the index of the first word that ends after `offset`, by binary search. */
function findWordIndex(words: WordPosition[], offset: number): number {
  let low = 0;
  let high = words.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((words[middle]?.[1] ?? 0) <= offset) low = middle + 1;
    else high = middle;
  }
  return low;
}

function isNextWord(line: Box, word: Box): boolean {
  const maxGap = MAX_WORD_GAP_LINES * Math.max(line.height, word.height);
  return word.x > line.x && word.x - getRight(line) <= maxGap && isOnSameLine(line, word);
}

/** A new block or size starts a new fragment, except for the small "per month" under a large price. */
function isNextLine({ box, lineHeight, span }: Fragment, line: Line, lineText: string): boolean {
  const maxHeight = Math.max(lineHeight, line.box.height);
  const isBelow =
    Math.abs(line.box.y - getBottom(box)) <= MAX_LINE_GAP_LINES * maxHeight &&
    getHorizontalOverlap(box, line.box) > 0;
  if (!isBelow) return false;
  const isSameSize = maxHeight <= MAX_LINE_HEIGHT_RATIO * Math.min(lineHeight, line.box.height);
  return (
    (isSameSize && !line.isFirst) ||
    (PRICE_UNIT_PATTERN.test(lineText) && FIGURE_START_PATTERN.test(span.text))
  );
}

function isNewEntry(previousLine: string, line: string): boolean {
  if (line.startsWith(":")) return true;
  if (!ENTRY_START_PATTERN.test(line) || DATE_CONTINUATION_PATTERN.test(line)) return false;
  if (WRAPPED_NUMBER_PATTERN.test(`${previousLine}\n${line}`)) return false;
  if (ENTRY_END_PATTERN.test(previousLine)) return true;
  const startsEntry = LABEL_START_PATTERN.test(line) || FIGURE_START_PATTERN.test(line);
  return startsEntry && !SENTENCE_WORD_END_PATTERN.test(previousLine);
}

/** Returns the nearest of `fragments` in the same row or column as `origin`. */
export function findNeighbor(
  fragments: Fragment[],
  origin: Fragment,
  direction: Direction,
): Fragment | null {
  let nearest = origin.neighbors[direction];
  if (nearest !== undefined) return nearest;
  nearest = null;
  let minDistance = Infinity;
  for (const fragment of fragments) {
    const distance = fragment === origin ? Infinity : getDistance(origin, fragment, direction);
    if (distance >= minDistance) continue;
    nearest = fragment;
    minDistance = distance;
  }
  origin.neighbors[direction] = nearest;
  return nearest;
}

/** Returns the fragments to the left of `origin`, nearest first. */
export function listLeftNeighbors(fragments: Fragment[], origin: Fragment): Fragment[] {
  const neighbor = findNeighbor(fragments, origin, "left");
  return neighbor ? [neighbor, ...listLeftNeighbors(fragments, neighbor)] : [];
}

/** Returns the gap in points, or Infinity when `target` is not in `direction` from `origin`. */
export function getDistance(origin: Fragment, target: Fragment, direction: Direction): number {
  const isForward = direction === "right" || direction === "below";
  const first = isForward ? origin.box : target.box;
  const second = isForward ? target.box : origin.box;
  const tolerance = MIN_ROW_OVERLAP_LINES * Math.min(origin.lineHeight, target.lineHeight);
  if (direction === "above" || direction === "below") {
    const gap = second.y - getBottom(first);
    return second.y > first.y && gap > -tolerance && getHorizontalOverlap(first, second) > 0
      ? gap
      : Infinity;
  }
  const gap = second.x - getRight(first);
  return second.x > first.x && gap > -tolerance && getVerticalOverlap(first, second) > tolerance
    ? gap
    : Infinity;
}
