import type { Shape } from "../../parsing/parsing.types.ts";
import type { Box } from "../../quote.types.ts";
import { findMarkByColor } from "../colors.ts";
import { getHorizontalOverlap, getVerticalOverlap } from "../geometry.ts";
import { createSymbolMarker, isTickOrCross, type Marker } from "./marker.ts";
import type { TextLine } from "./text-line.ts";

/** A drawn mark narrower than this is a bullet, whatever its colour. */
const MIN_DRAWN_TICK_WIDTH_PT = 4.5;
const MIN_TICK_ASPECT_RATIO = 1.2;
const MAX_TICK_ASPECT_RATIO = 1.7;
const MAX_CELL_MARK_HEIGHT_PT = 17;
const MAX_MARK_SIZE_DIFFERENCE_PT = 0.5;
/** More marks than this are an illustration or outlined text. */
const MAX_MARK_COUNT = 300;

/** Returns the marks among `shapes` that stand clear of `lines`. */
export function readDrawnMarkers(shapes: Shape[], lines: TextLine[]): Marker[] {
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

/** Returns the ticks and crosses of a table among `loneMarkers`, which introduce no line. */
export function findCellMarks(loneMarkers: Marker[], lines: TextLine[]): Marker[] {
  return loneMarkers
    .filter((marker) => isCellMark(marker, loneMarkers, lines))
    .map(readTickByShape)
    .filter(isTickOrCross);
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
