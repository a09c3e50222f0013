import { sumBy } from "../../statistics.ts";
import {
  getBottom,
  getBoundingBox,
  getCenterY,
  getRight,
  getVerticalOverlap,
  type Interval,
} from "../geometry.ts";
import { findGenericRole } from "../heading-text.ts";
import {
  areSeparated,
  type Separator,
  type Separators,
  sliceSeparators,
} from "../lines/separators.ts";
import { isValueLine, type Strip, type TextLine } from "../lines/text-line.ts";
import { startsInLowercase, startsWithLabel } from "../text-patterns.ts";

const MIN_GUTTER_WIDTH_PT = 3;
/** A gap this wide separates cells even on a single line. */
const MIN_CELL_GAP_EM = 1.6;
/** Justified text stretches its spaces up to this width. */
const MAX_JUSTIFIED_GAP_EM = 4;
/** A narrower gap counts once this many lines start at its right edge. */
const MIN_ALIGNED_LINE_COUNT = 4;
const NEARBY_STRIP_COUNT = 4;
const ALIGNMENT_TOLERANCE_PT = 2;
const EQUAL_GAP_TOLERANCE_PT = 1;
/** Of two similar gaps, the one above a heading is the cut. */
const HEADING_GAP_BONUS_PT = 6;

/** A vertical band of white space through the strips from `startIndex` up to `endIndex`, exclusive. */
interface Gutter extends Interval {
  startIndex: number;
  endIndex: number;
}

/** White space in a strip. A side is null at the edge of the strip. */
interface Gap extends Interval {
  left: TextLine | null;
  right: TextLine | null;
}

/** Returns the tallest gutter that has text on both sides, or null when the strips are one column. */
export function findTallestGutter(strips: Strip[], separators: Separators): Gutter | null {
  const gapsByStrip = strips.map(findGaps);
  const visitedGaps = new Set<Gap>();
  let tallest: Gutter | null = null;
  let tallestHeight = 0;
  for (const [stripIndex, gaps] of gapsByStrip.entries()) {
    for (const seed of gaps) {
      if (!seed.left || !seed.right || visitedGaps.has(seed)) continue;
      const { gutter, tracedGaps } = traceGutter(seed, stripIndex, gapsByStrip);
      for (const gap of tracedGaps) visitedGaps.add(gap);
      if (!isSupported(gutter, tracedGaps, strips, separators)) continue;
      const trimmed = trimGutter(gutter, strips, separators);
      const height = sumBy(
        strips.slice(trimmed.startIndex, trimmed.endIndex),
        (strip) => strip.height,
      );
      if (height > tallestHeight) [tallest, tallestHeight] = [trimmed, height];
    }
  }
  return tallest;
}

export function crossesGutter(separator: Separator, gutter: Interval): boolean {
  return separator.start < gutter.start && separator.end > gutter.end;
}

function findGaps(strip: Strip): Gap[] {
  const gaps: Gap[] = [];
  let left: TextLine | null = null;
  let start = -Infinity;
  for (const line of strip.lines.toSorted((first, second) => first.x - second.x)) {
    if (line.x - start >= MIN_GUTTER_WIDTH_PT) gaps.push({ start, end: line.x, left, right: line });
    if (getRight(line) > start) [left, start] = [line, getRight(line)];
  }
  gaps.push({ start, end: Infinity, left, right: null });
  return gaps;
}

/** Follows `seed` down and up for as long as some of it stays white. */
function traceGutter(
  seed: Gap,
  seedIndex: number,
  gapsByStrip: Gap[][],
): { gutter: Gutter; tracedGaps: Gap[] } {
  let { start, end } = seed;
  const tracedGaps = [seed];
  const narrowToStrip = (stripIndex: number): boolean => {
    const getSharedWidth = (gap: Gap): number =>
      Math.min(gap.end, end) - Math.max(gap.start, start);
    let widest: Gap | null = null;
    for (const gap of gapsByStrip[stripIndex] ?? []) {
      if (getSharedWidth(gap) >= (widest ? getSharedWidth(widest) : MIN_GUTTER_WIDTH_PT))
        widest = gap;
    }
    if (!widest) return false;
    [start, end] = [Math.max(start, widest.start), Math.min(end, widest.end)];
    tracedGaps.push(widest);
    return true;
  };
  const findGap = (stripIndex: number): Gap | undefined =>
    gapsByStrip[stripIndex]?.find((gap) => gap.start < end && gap.end > start);
  const startsPair = (stripIndex: number): boolean =>
    startsPairedColumns(findGap(stripIndex), findGap(stripIndex - 1));
  let endIndex = seedIndex + 1;
  while (!startsPair(endIndex) && narrowToStrip(endIndex)) endIndex++;
  let startIndex = seedIndex;
  while (!startsPair(startIndex) && narrowToStrip(startIndex - 1)) startIndex--;
  return { gutter: { start, end, startIndex, endIndex }, tracedGaps };
}

/** Below a title, "What is covered" beside "What is not covered" starts new columns. */
function startsPairedColumns(gap: Gap | undefined, gapAbove: Gap | undefined): boolean {
  if (!gap?.left || !gap.right || gapAbove?.right) return false;
  return (
    findGenericRole(gap.right.text) === "exclusion" && findGenericRole(gap.left.text) === "cover"
  );
}

/** Rejects the wide spaces of justified text. */
function isSupported(
  gutter: Gutter,
  gaps: Gap[],
  strips: Strip[],
  separators: Separators,
): boolean {
  const isJustified = isJustifiedText(gutter, strips);
  const hasCellGap = gaps.some(({ left, right, start, end }) => {
    if (!left || !right) return false;
    if (areSeparated(left, right, separators)) return true;
    if (startsWithLabel(left.text) && startsWithLabel(right.text)) return true;
    const minGapEm = startsInLowercase(right.text) ? MAX_JUSTIFIED_GAP_EM : MIN_CELL_GAP_EM;
    const fontHeight = Math.min(left.fontHeight, right.fontHeight);
    return !isJustified && end - start >= minGapEm * fontHeight;
  });
  if (hasCellGap) return true;
  const alignedLines = strips
    .slice(gutter.startIndex, gutter.endIndex)
    .flatMap((strip) => strip.lines)
    .filter((line) => Math.abs(line.x - gutter.end) <= ALIGNMENT_TOLERANCE_PT);
  return alignedLines.length >= MIN_ALIGNED_LINE_COUNT;
}

/**
 * True for the lines of a justified paragraph. All spaces of such a line are equally wide, so it
 * falls apart into single words, and it ends flush with the text around it.
 */
function isJustifiedText({ startIndex, endIndex }: Gutter, strips: Strip[]): boolean {
  const brokenStrips = strips.slice(startIndex, endIndex).filter((strip) => strip.lines.length > 1);
  const nearbyStrips = strips.slice(
    Math.max(startIndex - NEARBY_STRIP_COUNT, 0),
    endIndex + NEARBY_STRIP_COUNT,
  );
  const isFlush = (strip: Strip): boolean =>
    nearbyStrips.some(
      (other) =>
        other.lines.length === 1 &&
        Math.abs(getRight(other) - getRight(strip)) <= ALIGNMENT_TOLERANCE_PT,
    );
  const isWord = (line: TextLine): boolean =>
    !isValueLine(line) && (line.words.length === 1 || brokenStrips.length === 1);
  return brokenStrips.every((strip) => strip.lines.every(isWord) && isFlush(strip));
}

/** Gives back the short lines at either end that belong to the full-width text beyond them. */
function trimGutter(gutter: Gutter, strips: Strip[], separators: Separators): Gutter {
  const { firstIndex, lastIndex } = findTwoSidedRange(gutter, strips, separators);

  /** Walks outwards to the first rule across the gutter, or else picks the widest gap. */
  const findCutIndex = (innerIndex: number, outerIndex: number, step: number): number => {
    let cutIndex = innerIndex;
    let widestGap = -Infinity;
    for (let index = innerIndex; index !== outerIndex + step; index += step) {
      const [upper, lower] = [strips[index - 1], strips[index]];
      if (!upper || !lower) return index;
      const rules = sliceSeparators(separators.horizontal, getCenterY(upper), getCenterY(lower));
      if (rules.some((rule) => crossesGutter(rule, gutter))) return index;
      const startsHeading =
        lower.lines.every((line) => line.isBold) && !upper.lines.every((line) => line.isBold);
      const gap = lower.y - getBottom(upper) + (startsHeading ? HEADING_GAP_BONUS_PT : 0);
      if (gap > widestGap - EQUAL_GAP_TOLERANCE_PT) cutIndex = index;
      widestGap = Math.max(widestGap, gap);
    }
    return cutIndex;
  };
  return {
    start: gutter.start,
    end: gutter.end,
    startIndex: findCutIndex(firstIndex, gutter.startIndex, -1),
    endIndex: findCutIndex(lastIndex + 1, gutter.endIndex, 1),
  };
}

/** Returns the indexes of the first and last strips with text on both sides of `gutter`. */
function findTwoSidedRange(
  gutter: Gutter,
  strips: Strip[],
  separators: Separators,
): { firstIndex: number; lastIndex: number } {
  const gutterStrips = strips.slice(gutter.startIndex, gutter.endIndex);
  const area = getBoundingBox(gutterStrips);
  const isRuled = sliceSeparators(separators.horizontal, area.y, getBottom(area)).some((rule) =>
    crossesGutter(rule, gutter),
  );
  // In a table, a cell that is centred beside one of two lines is a strip of its own between them.
  const hasBothSides = (strip: Strip, index: number): boolean => {
    const neighbors = isRuled ? gutterStrips.slice(Math.max(index - 1, 0), index + 2) : [strip];
    const box = getBoundingBox(neighbors.filter((other) => getVerticalOverlap(other, strip) > 0));
    return box.x < gutter.start && getRight(box) > gutter.end;
  };
  const firstIndex = gutter.startIndex + gutterStrips.findIndex(hasBothSides);
  const lastIndex = gutter.startIndex + gutterStrips.findLastIndex(hasBothSides);
  return { firstIndex, lastIndex };
}
