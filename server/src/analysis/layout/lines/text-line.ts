import type { Word } from "../../parsing/parsing.types.ts";
import type { Box } from "../../quote.types.ts";
import { getBottom, getBoundingBox, getCenterY, getRight, isOnSameLine } from "../geometry.ts";
import { isValueText } from "../text-patterns.ts";
import type { Marker } from "./marker.ts";

/** The widest white space between the wrapped lines of ordinary text. */
export const MAX_WRAP_GAP_EM = 0.6;
const MAX_SAME_SIZE_RATIO = 1.1;
const WORD_SPACE_EM = 0.6;
/** Tightly set lines touch or overlap by up to this share of their height. */
const MAX_LINE_OVERLAP_RATIO = 0.25;
const ALPHANUMERIC = /[\p{L}\d]/u;

/** Adjacent words on one baseline. The box includes the marker and is one font height high. */
export interface TextLine extends Box {
  marker: Marker | null;
  /** Without the marker. Empty when the marker stands alone. */
  words: Word[];
  text: string;
  /** The font height, name and colour are those of the longest word. */
  fontHeight: number;
  fontName: string;
  color: string | null;
  /** True when every word is bold. */
  isBold: boolean;
}

/** Lines that no horizontal cut can separate. */
export interface Strip extends Box {
  lines: TextLine[];
}

/** `words` are in left-to-right order, and may be empty only when there is a `marker`. */
export function createTextLine(words: Word[], marker: Marker | null = null): TextLine {
  let longestWord = words[0];
  for (const word of words) {
    if (word.text.length > (longestWord?.text.length ?? 0)) longestWord = word;
  }
  const box = getBoundingBox(marker ? [marker, ...words] : words);
  const fontHeight = longestWord?.fontHeight ?? box.height;
  return {
    x: box.x,
    y: getCenterY(longestWord ?? box) - fontHeight / 2,
    width: box.width,
    height: fontHeight,
    marker,
    words,
    text: words.map((word) => word.text).join(" "),
    fontHeight,
    fontName: longestWord?.fontName ?? "",
    color: longestWord?.color ?? null,
    isBold:
      longestWord?.isBold === true &&
      words.every((word) => word.isBold || !ALPHANUMERIC.test(word.text)),
  };
}

export function joinLineTexts(lines: TextLine[]): string {
  return lines
    .map((line) => line.text)
    .join(" ")
    .trim();
}

/** Returns the x where the words start, after any marker. */
export function getTextX(line: TextLine): number {
  return line.words[0]?.x ?? line.x;
}

/** Returns the white space between two lines, in font heights. */
export function getLineGapEm(upper: TextLine, lower: TextLine): number {
  return (lower.y - getBottom(upper)) / Math.min(upper.fontHeight, lower.fontHeight);
}

export function isLargerFont(fontHeight: number, otherFontHeight: number): boolean {
  return fontHeight > otherFontHeight * MAX_SAME_SIZE_RATIO;
}

export function isSameFontSize(first: number, second: number): boolean {
  return !isLargerFont(first, second) && !isLargerFont(second, first);
}

/** True when the first word of `next` would have fitted on `line`, so the break was deliberate. */
export function hasRoomForNextWord(line: TextLine, next: TextLine, columnRight: number): boolean {
  const requiredWidth = (next.words[0]?.width ?? 0) + WORD_SPACE_EM * line.fontHeight;
  return getRight(line) + requiredWidth < columnRight;
}

/** True for an amount, a short answer or a mark that stands alone. */
export function isValueLine(line: TextLine): boolean {
  return line.words.length === 0 || isValueText(line.text);
}

/** Groups lines by baseline, from the top. Each group runs from left to right. */
export function groupByBaseline(lines: TextLine[]): TextLine[][] {
  const groups: TextLine[][] = [];
  for (const line of lines.toSorted((first, second) => getCenterY(first) - getCenterY(second))) {
    const group = groups.at(-1);
    if (group?.[0] && isOnSameLine(group[0], line)) group.push(line);
    else groups.push([line]);
  }
  return groups.map((group) => group.sort((first, second) => first.x - second.x));
}

/** Cuts lines into strips, from the top. */
export function groupIntoStrips(lines: TextLine[]): Strip[] {
  const groups: TextLine[][] = [];
  let bottom = -Infinity;
  for (const line of lines.toSorted((first, second) => first.y - second.y)) {
    if (line.y + line.height * MAX_LINE_OVERLAP_RATIO >= bottom) groups.push([]);
    groups.at(-1)?.push(line);
    bottom = Math.max(bottom, getBottom(line));
  }
  return groups.map((group) => {
    const { x, y, width, height } = getBoundingBox(group);
    return { x, y, width, height, lines: group };
  });
}

/** Cuts lines at every vertical band of white space, from the left. */
export function groupIntoColumns(lines: TextLine[]): TextLine[][] {
  const columns: TextLine[][] = [];
  let right = -Infinity;
  for (const line of lines.toSorted((first, second) => first.x - second.x)) {
    if (line.x > right) columns.push([]);
    columns.at(-1)?.push(line);
    right = Math.max(right, getRight(line));
  }
  return columns;
}
