import type { Shape, Word } from "../parsing/parsing.types.ts";
import type { Box } from "../quote.types.ts";
import { getHorizontalOverlap, getRight, getVerticalOverlap, isOnSameLine } from "./geometry.ts";
import {
  findKindByColor,
  findNumberStyle,
  findSymbolKind,
  type SymbolKind,
} from "./marker-glyphs.ts";
import { areSeparated, type Separators } from "./separators.ts";
import { createTextLine, type Marker, type TextLine } from "./text-line.ts";
import { isValueText } from "./text-patterns.ts";

const SYMBOL_TEXTS: Record<SymbolKind, string> = {
  bullet: "•",
  tick: "✓",
  cross: "✗",
  warning: "!",
};
/** Letters that serve as markers only when a tab separates them from the text. */
const LETTER_SYMBOLS = new Map<string, SymbolKind>([
  ["o", "bullet"],
  ["x", "cross"],
  ["X", "cross"],
]);
const BARE_NUMBER = /^(?:\d{1,2}|[a-zA-Z])$/;
const MAX_NUMBER_GAP_EM = 4;
const MAX_SYMBOL_GAP_EM = 3;
/** A drawn mark narrower than this is a bullet, whatever its colour. */
const MIN_DRAWN_TICK_WIDTH_PT = 4.5;
/** More marks than this are an illustration or outlined text. */
const MAX_MARK_COUNT = 300;

/** Gives each line the bullet, number, tick or cross that is printed or drawn before it. */
export function attachMarkers(
  lines: TextLine[],
  shapes: Shape[],
  separators: Separators,
): TextLine[] {
  const markedLines = new Set(lines);
  const attach = (marker: Marker, target: TextLine): void => {
    markedLines.delete(target);
    markedLines.add(createTextLine(target.words, marker));
  };
  for (const line of lines) {
    const [firstWord, ...otherWords] = line.words;
    const marker = firstWord && readMarker(firstWord, otherWords.length === 0);
    if (!marker || !markedLines.has(line)) continue;
    markedLines.delete(line);
    const target = otherWords.length === 0 && findMarkedLine(marker, markedLines, separators);
    if (target) attach(marker, target);
    else if (otherWords.length > 0 || isTickOrCross(marker)) {
      markedLines.add(createTextLine(otherWords, marker));
    } else markedLines.add(line);
  }
  for (const marker of readDrawnMarkers(shapes)) {
    if (overlapsLine(marker, markedLines)) continue;
    const target = findMarkedLine(marker, markedLines, separators);
    if (target) attach(marker, target);
    else if (isTickOrCross(marker)) markedLines.add(createTextLine([], marker));
  }
  return [...markedLines];
}

export function isTickOrCross(marker: Marker): marker is Marker & { kind: "tick" | "cross" } {
  return marker.kind === "tick" || marker.kind === "cross";
}

function readMarker(word: Word, isAlone: boolean): Marker | null {
  const kind = findSymbolKind(word) ?? (isAlone ? LETTER_SYMBOLS.get(word.text) : null);
  if (kind) return createSymbolMarker(kind, word);
  const style = findNumberStyle(
    isAlone && BARE_NUMBER.test(word.text) ? `${word.text}.` : word.text,
  );
  const { x, y, width, height, text } = word;
  return style ? { x, y, width, height, kind: "number", text, style } : null;
}

function createSymbolMarker(kind: SymbolKind, source: Box & { text?: string }): Marker {
  const { x, y, width, height } = source;
  const style = kind === "bullet" ? (source.text ?? kind) : kind;
  return { x, y, width, height, kind, text: SYMBOL_TEXTS[kind], style };
}

function readDrawnMarkers(shapes: Shape[]): Marker[] {
  const marks = shapes.filter((shape) => shape.kind === "mark");
  if (marks.length > MAX_MARK_COUNT) return [];
  // An icon is several paths, and its largest one has the colour that carries the meaning.
  return marks
    .sort((first, second) => second.width - first.width)
    .map((mark) => {
      const kind = mark.width >= MIN_DRAWN_TICK_WIDTH_PT ? findKindByColor(mark.color) : null;
      return createSymbolMarker(kind ?? "bullet", mark);
    });
}

function overlapsLine(marker: Marker, lines: Set<TextLine>): boolean {
  for (const line of lines) {
    if (isOnSameLine(marker, line) && getHorizontalOverlap(marker, line) > marker.width / 2)
      return true;
  }
  return false;
}

/** Returns the line that `marker` introduces, or null when the marker is a table cell of its own. */
function findMarkedLine(
  marker: Marker,
  lines: Set<TextLine>,
  separators: Separators,
): TextLine | null {
  let nearest: TextLine | null = null;
  let nearestDistance = Infinity;
  for (const line of lines) {
    if (line.x <= marker.x || !isOnSameLine(marker, line)) continue;
    const distance = line.x - getVerticalOverlap(marker, line);
    if (distance < nearestDistance) [nearest, nearestDistance] = [line, distance];
  }
  if (!nearest || nearest.marker || nearest.text.length < 2) return null;
  const gapEm = (nearest.x - getRight(marker)) / nearest.fontHeight;
  const isAttached =
    marker.kind === "number"
      ? gapEm <= MAX_NUMBER_GAP_EM && !(BARE_NUMBER.test(marker.text) && isValueText(nearest.text))
      : gapEm <= MAX_SYMBOL_GAP_EM && !areSeparated(marker, nearest, separators);
  return isAttached ? nearest : null;
}
