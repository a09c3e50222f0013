import type { Shape, Word } from "../parsing/parsing.types.ts";
import type { Box } from "../quote.types.ts";
import { findMarkByColor } from "./colors.ts";
import { getHorizontalOverlap, getRight, getVerticalOverlap, isOnSameLine } from "./geometry.ts";
import { findNumberStyle, findSymbolKind, type SymbolKind } from "./marker-glyphs.ts";
import { areSeparated, type Separators } from "./separators.ts";
import { createTextLine, type Marker, type TextLine } from "./text-line.ts";
import { isValueText } from "./text-patterns.ts";

const SYMBOL_TEXTS: Record<SymbolKind, string> = {
  bullet: "•",
  tick: "✓",
  cross: "✗",
  warning: "!",
};
/** Letters that serve as markers only before a tab or a capital. */
const LETTER_SYMBOLS = new Map<string, SymbolKind>([
  ["o", "bullet"],
  ["x", "cross"],
  ["X", "cross"],
]);
const CAPITALIZED_WORD = /^\p{Lu}\p{Ll}/u;
const BARE_NUMBER = /^(?:\d{1,2}|[a-zA-Z])$/;
const MAX_NUMBER_GAP_EM = 5;
const MAX_SYMBOL_GAP_EM = 3;
/** A drawn mark narrower than this is a bullet, whatever its colour. */
const MIN_DRAWN_TICK_WIDTH_PT = 4.5;
const MIN_TICK_ASPECT_RATIO = 1.2;
const MAX_TICK_ASPECT_RATIO = 1.7;
/** A taller drawing is an icon beside a note. */
const MAX_BULLET_HEIGHT_EM = 1.4;
const MAX_CELL_MARK_HEIGHT_PT = 17;
const MAX_MARK_SIZE_DIFFERENCE_PT = 0.5;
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
    const marker = firstWord && readMarker(firstWord, otherWords[0]);
    if (!marker || !markedLines.has(line)) continue;
    markedLines.delete(line);
    const target = otherWords.length === 0 && findMarkedLine(marker, markedLines, separators);
    if (target) attach(marker, target);
    else if (otherWords.length > 0 || isTickOrCross(marker)) {
      markedLines.add(createTextLine(otherWords, marker));
    } else markedLines.add(line);
  }
  const loneMarkers: Marker[] = [];
  for (const marker of readDrawnMarkers(shapes, lines)) {
    const target = findMarkedLine(marker, markedLines, separators);
    if (!target) loneMarkers.push(marker);
    else if (isTickOrCross(marker) || marker.height <= MAX_BULLET_HEIGHT_EM * target.fontHeight)
      attach(marker, target);
  }
  const cellMarkers = loneMarkers
    .filter((marker) => isCellMark(marker, loneMarkers, lines))
    .map(readTickByShape)
    .filter(isTickOrCross);
  return [...markedLines, ...cellMarkers.map((marker) => createTextLine([], marker))];
}

export function isTickOrCross(marker: Marker): marker is Marker & { kind: "tick" | "cross" } {
  return marker.kind === "tick" || marker.kind === "cross";
}

function readMarker(word: Word, nextWord: Word | undefined): Marker | null {
  const isAlone = nextWord === undefined;
  const canBeLetterSymbol = isAlone || CAPITALIZED_WORD.test(nextWord.text);
  const kind = findSymbolKind(word) ?? (canBeLetterSymbol ? LETTER_SYMBOLS.get(word.text) : null);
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
  // A dash stays as printed, since it may turn out to be punctuation.
  const text = style === "-" ? style : SYMBOL_TEXTS[kind];
  return { x, y, width, height, kind, text, style };
}

function readDrawnMarkers(shapes: Shape[], lines: TextLine[]): Marker[] {
  const marks = shapes.filter((shape) => shape.kind === "mark");
  if (marks.length > MAX_MARK_COUNT) return [];
  const markers: Marker[] = [];
  // An icon is several paths, and its largest one has the colour that carries the meaning.
  for (const mark of marks.sort((first, second) => second.width - first.width)) {
    const isCovered = (box: Box): boolean =>
      getVerticalOverlap(mark, box) > 0 && getHorizontalOverlap(mark, box) > mark.width / 2;
    if (markers.some(isCovered) || lines.some(isCovered)) continue;
    const kind = mark.width >= MIN_DRAWN_TICK_WIDTH_PT ? findMarkByColor(mark.color) : null;
    markers.push(createSymbolMarker(kind ?? "bullet", mark));
  }
  return markers;
}

/** The marks of a table repeat in one size to the right of their labels. Logos and icons don't. */
function isCellMark(marker: Marker, markers: Marker[], lines: TextLine[]): boolean {
  const isRepeated = markers.some(
    (other) =>
      other !== marker && Math.abs(other.height - marker.height) <= MAX_MARK_SIZE_DIFFERENCE_PT,
  );
  const isLabel = (line: TextLine): boolean =>
    line.x < marker.x && getVerticalOverlap(marker, line) > -line.height;
  return isRepeated && marker.height <= MAX_CELL_MARK_HEIGHT_PT && lines.some(isLabel);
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

/** In a table, a mark that is wider than tall is a tick in any colour. Dots and crosses are square. */
function readTickByShape(marker: Marker): Marker {
  const aspectRatio = marker.width / marker.height;
  const isTick =
    marker.kind === "bullet" &&
    marker.width >= MIN_DRAWN_TICK_WIDTH_PT &&
    aspectRatio >= MIN_TICK_ASPECT_RATIO &&
    aspectRatio <= MAX_TICK_ASPECT_RATIO;
  return isTick ? createSymbolMarker("tick", marker) : marker;
}
