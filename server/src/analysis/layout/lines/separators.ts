import type { Shape } from "../../parsing/parsing.types.ts";
import type { Box } from "../../quote.types.ts";
import {
  getBottom,
  getCenterX,
  getCenterY,
  getHorizontalOverlap,
  getRight,
  getVerticalOverlap,
  type Interval,
} from "../geometry.ts";
import { sliceSorted } from "../slice-sorted.ts";

const MAX_POSITION_DIFFERENCE_PT = 1.5;
/** Tables often leave a hairline of white between the fills or rules of adjacent cells. */
const MAX_JOINT_GAP_PT = 4;
const MIN_LENGTH_PT = 7;
const MIN_COVERED_WIDTH_RATIO = 0.9;
const PAPER_COLOR = "#ffffff";
/** The fill behind a panel is drawn shortly before it. */
const MAX_BACKGROUND_DISTANCE = 100;

/** A drawn edge. `position` is the y of a horizontal one and the x of a vertical one. */
export interface Separator extends Interval {
  position: number;
}

/** Each list is sorted by position. */
export interface Separators {
  horizontal: Separator[];
  vertical: Separator[];
}

/** Collects rules and panel edges, and joins the pieces that form one line. */
export function findSeparators(shapes: Shape[]): Separators {
  const horizontal: Separator[] = [];
  const vertical: Separator[] = [];
  for (const shape of removeInvisiblePanels(shapes)) {
    const addHorizontal = (position: number): number =>
      horizontal.push({ position, start: shape.x, end: getRight(shape) });
    const addVertical = (position: number): number =>
      vertical.push({ position, start: shape.y, end: getBottom(shape) });
    if (shape.kind === "panel") {
      [shape.y, getBottom(shape)].forEach(addHorizontal);
      [shape.x, getRight(shape)].forEach(addVertical);
    } else if (shape.kind === "rule") {
      if (shape.width > shape.height) addHorizontal(getCenterY(shape));
      else addVertical(getCenterX(shape));
    }
  }
  return { horizontal: joinCollinear(horizontal), vertical: joinCollinear(vertical) };
}

/** Returns the separators whose position is from `minPosition` to `maxPosition`. */
export function sliceSeparators(
  separators: Separator[],
  minPosition: number,
  maxPosition: number,
): Separator[] {
  return sliceSorted(separators, (separator) => separator.position, minPosition, maxPosition);
}

export function coversCoordinate(separator: Separator, coordinate: number): boolean {
  return separator.start <= coordinate && coordinate <= separator.end;
}

/** True when a horizontal separator runs along nearly the whole width of `box`. */
export function coversWidth({ start, end }: Separator, box: Box): boolean {
  return (
    Math.min(end, getRight(box)) - Math.max(start, box.x) >= MIN_COVERED_WIDTH_RATIO * box.width
  );
}

/** True when a vertical separator runs between two boxes of one line. */
export function areSeparated(left: Box, right: Box, separators: Separators): boolean {
  return sliceSeparators(separators.vertical, getRight(left), right.x).some((separator) =>
    coversCoordinate(separator, getCenterY(right)),
  );
}

function joinCollinear(pieces: Separator[]): Separator[] {
  let position = -Infinity;
  const alignedPieces = pieces
    .toSorted((first, second) => first.position - second.position)
    .map((piece) => {
      if (piece.position - position > MAX_POSITION_DIFFERENCE_PT) position = piece.position;
      return { position, start: piece.start, end: piece.end };
    })
    .sort((first, second) => first.position - second.position || first.start - second.start);
  const separators: Separator[] = [];
  for (const piece of alignedPieces) {
    const previous = separators.at(-1);
    if (previous?.position === piece.position && piece.start - previous.end <= MAX_JOINT_GAP_PT) {
      previous.end = Math.max(previous.end, piece.end);
    } else {
      separators.push(piece);
    }
  }
  return separators.filter(({ start, end }) => end - start >= MIN_LENGTH_PT);
}

/** Word processors shade each line of a shaded cell again, which draws no visible edge. */
function removeInvisiblePanels(shapes: Shape[]): Shape[] {
  const visibleShapes = shapes.filter((shape) => shape.kind !== "panel");
  const visiblePanels: Shape[] = [];
  for (const panel of shapes.filter((shape) => shape.kind === "panel")) {
    const background = visiblePanels
      .slice(-MAX_BACKGROUND_DISTANCE)
      .findLast((other) => containsBox(other, panel));
    const backgroundColor = background ? background.color : PAPER_COLOR;
    if (panel.color === null || panel.color !== backgroundColor) visiblePanels.push(panel);
  }
  return [...visibleShapes, ...visiblePanels];
}

function containsBox(outer: Box, inner: Box): boolean {
  return (
    getHorizontalOverlap(outer, inner) >= inner.width - MAX_POSITION_DIFFERENCE_PT &&
    getVerticalOverlap(outer, inner) >= inner.height - MAX_POSITION_DIFFERENCE_PT
  );
}
