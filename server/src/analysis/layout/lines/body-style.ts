import { findDominantKey, sumBy } from "../../statistics.ts";
import type { TextLine } from "./text-line.ts";

/** A page with fewer words, such as a cover, shows no body text of its own. */
const MIN_PAGE_WORD_COUNT = 80;
const MIN_TITLE_SIZE_RATIO = 1.4;

/** The style of ordinary text, which headings stand out from. */
export type BodyStyle = Pick<TextLine, "fontHeight" | "fontName" | "color">;

export function measureBodyStyle(lines: TextLine[]): BodyStyle {
  return {
    fontHeight: findMostFrequent(lines, (line) => Math.round(line.fontHeight * 2) / 2) ?? 0,
    fontName: findMostFrequent(lines, (line) => line.fontName) ?? "",
    color: findMostFrequent(lines, (line) => line.color) ?? null,
  };
}

/** A page of small print doesn't turn text of the document's usual size into headings. */
export function measurePageBodyStyle(lines: TextLine[], documentStyle: BodyStyle): BodyStyle {
  const wordCount = sumBy(lines, (line) => line.words.length);
  if (wordCount < MIN_PAGE_WORD_COUNT) return documentStyle;
  const pageStyle = measureBodyStyle(lines);
  return { ...pageStyle, fontHeight: Math.max(pageStyle.fontHeight, documentStyle.fontHeight) };
}

export function isTitleLine(line: TextLine, body: BodyStyle): boolean {
  return line.fontHeight >= MIN_TITLE_SIZE_RATIO * body.fontHeight;
}

function findMostFrequent<Value>(
  lines: TextLine[],
  getValue: (line: TextLine) => Value,
): Value | undefined {
  return findDominantKey(lines, getValue, (line) => line.words.length);
}
