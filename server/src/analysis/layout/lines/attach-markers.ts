import type { Shape } from "../../parsing/parsing.types.ts";
import { getBottom, getRight, getVerticalOverlap, isOnSameLine } from "../geometry.ts";
import { sliceSorted } from "../slice-sorted.ts";
import { isValueText } from "../text-patterns.ts";
import { findCellMarks, readDrawnMarkers } from "./drawn-markers.ts";
import { isTickOrCross, type Marker } from "./marker.ts";
import { isBareNumber, readPrintedMarker } from "./printed-markers.ts";
import { areSeparated, type Separators } from "./separators.ts";
import { createTextLine, type TextLine } from "./text-line.ts";

const MAX_TAB_GAP_EM = 5;
/** Applies to symbols that also serve as table cells. */
const MAX_SYMBOL_GAP_EM = 3;
const MAX_LINE_HEIGHT_PT = 30;
/** A taller drawing is an icon beside a note. */
const MAX_BULLET_HEIGHT_EM = 1.4;

/** Gives each line the bullet, number, tick or cross that is printed or drawn before it. */
export function attachMarkers(
  lines: TextLine[],
  shapes: Shape[],
  separators: Separators,
): TextLine[] {
  const linesFromTop = lines.toSorted((first, second) => first.y - second.y);
  const markedLines = new Map(lines.map((line) => [line, detachLeadingMarker(line)]));
  const attachMarker = (marker: Marker): boolean => {
    const target = findNextLine(marker, linesFromTop);
    if (
      !target ||
      markedLines.get(target) !== target ||
      !introducesLine(marker, target, separators)
    )
      return false;
    markedLines.set(target, createTextLine(target.words, marker));
    return true;
  };

  for (const line of lines) {
    const [word] = line.words;
    const marker = word && line.words.length === 1 ? readPrintedMarker(word, undefined) : null;
    if (!marker || markedLines.get(line) !== line) continue;
    if (attachMarker(marker)) markedLines.delete(line);
    else if (isTickOrCross(marker)) markedLines.set(line, createTextLine([], marker));
  }
  const loneMarkers: Marker[] = [];
  for (const marker of readDrawnMarkers(shapes, lines)) {
    if (!attachMarker(marker)) loneMarkers.push(marker);
  }
  const cellMarks = findCellMarks(loneMarkers, lines).map((marker) => createTextLine([], marker));
  return [...markedLines.values(), ...cellMarks];
}

function detachLeadingMarker(line: TextLine): TextLine {
  const [firstWord, secondWord] = line.words;
  const marker = firstWord && secondWord && readPrintedMarker(firstWord, secondWord);
  return marker ? createTextLine(line.words.slice(1), marker) : line;
}

/** Returns the nearest line to the right of `marker`. */
function findNextLine(marker: Marker, linesFromTop: TextLine[]): TextLine | undefined {
  const getDistance = (line: TextLine): number => line.x - getVerticalOverlap(marker, line);
  return sliceSorted(
    linesFromTop,
    (line) => line.y,
    marker.y - MAX_LINE_HEIGHT_PT,
    getBottom(marker),
  )
    .filter((line) => line.x > marker.x && isOnSameLine(marker, line))
    .sort((first, second) => getDistance(first) - getDistance(second))[0];
}

/** False when the marker is a table cell of its own. */
function introducesLine(marker: Marker, line: TextLine, separators: Separators): boolean {
  if (line.text.length < 2) return false;
  const gapEm = (line.x - getRight(marker)) / line.fontHeight;
  if (marker.kind === "number") {
    return gapEm <= MAX_TAB_GAP_EM && !(isBareNumber(marker.text) && isValueText(line.text));
  }
  if (marker.style === "•") return gapEm <= MAX_TAB_GAP_EM;
  const isIcon =
    marker.style === "bullet" && marker.height > MAX_BULLET_HEIGHT_EM * line.fontHeight;
  return gapEm <= MAX_SYMBOL_GAP_EM && !isIcon && !areSeparated(marker, line, separators);
}
