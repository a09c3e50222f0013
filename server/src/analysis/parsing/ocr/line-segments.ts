import { getMedian, sumBy } from "../../statistics.ts";
import type { RecognizedWord } from "./tesseract.ts";

const ASCENDER_HEIGHT_EM = 0.73;
const X_HEIGHT_EM = 0.54;
const DESCENDER_DEPTH_EM = 0.2;
const COMMA_DEPTH_EM = 0.13;
const FONT_HEIGHT_TOLERANCE_SHARE = 0.13;

const ASCENDER_PATTERN = /[^acegmnopqrsuvwxyz.,:;-]/;
const DESCENDER_PATTERN = /[gjpqy()[\]@]/;
const SHALLOW_DESCENDER_PATTERN = /[,;$Q]/;
const ALPHANUMERIC_PATTERN = /[\p{L}\d]/u;

/** Adjacent words of one line within one column or cell. Lengths are pixels. */
export interface LineSegment {
  words: RecognizedWord[];
  fontHeight: number;
  baseline: number;
}

/** Infers font heights and baselines from ink boxes. Text of one size gets one value on the whole page. */
export function measureSegments(groups: RecognizedWord[][]): LineSegment[] {
  let pending = groups.map(measureSegment);
  const segments = [...pending];
  while (pending.length > 0) {
    const fontHeight = findCommonFontHeight(pending);
    const isSameSize = (segment: LineSegment): boolean =>
      isNear(segment.fontHeight, fontHeight, FONT_HEIGHT_TOLERANCE_SHARE);
    const matches = pending.filter(isSameSize);
    pending = pending.filter((segment) => !isSameSize(segment));
    for (const segment of matches) segment.fontHeight = fontHeight;
  }
  return segments;
}

export function hasAlphanumeric({ text }: Pick<RecognizedWord, "text">): boolean {
  return ALPHANUMERIC_PATTERN.test(text);
}

function measureSegment(words: RecognizedWord[]): LineSegment {
  const samples = words.some(hasAlphanumeric) ? words.filter(hasAlphanumeric) : words;
  const fontHeight = getMedian(
    samples.map(({ text, height }) => height / (getAscentEm(text) + getDescentEm(text))),
  );
  const baseline = getMedian(
    samples.map(({ text, y, height }) => y + height - getDescentEm(text) * fontHeight),
  );
  return { words, fontHeight, baseline };
}

function getAscentEm(text: string): number {
  return ASCENDER_PATTERN.test(text) ? ASCENDER_HEIGHT_EM : X_HEIGHT_EM;
}

function getDescentEm(text: string): number {
  if (DESCENDER_PATTERN.test(text)) return DESCENDER_DEPTH_EM;
  return SHALLOW_DESCENDER_PATTERN.test(text) ? COMMA_DEPTH_EM : 0;
}

/** Returns the font height that the most words are close to. */
function findCommonFontHeight(segments: LineSegment[]): number {
  let best = { fontHeight: 0, wordCount: -1 };
  for (const fontHeight of new Set(segments.map((segment) => segment.fontHeight))) {
    const wordCount = sumBy(segments, (segment) =>
      isNear(segment.fontHeight, fontHeight, FONT_HEIGHT_TOLERANCE_SHARE / 2)
        ? segment.words.length
        : 0,
    );
    if (wordCount > best.wordCount) best = { fontHeight, wordCount };
  }
  return best.fontHeight;
}

function isNear(value: number, reference: number, toleranceShare: number): boolean {
  return Math.abs(value - reference) <= reference * toleranceShare;
}
