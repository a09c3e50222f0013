import {
  getBottom,
  getCenterX,
  getCenterY,
  getHorizontalOverlap,
  getRight,
  isOnSameLine,
} from "../layout/geometry.ts";
import type { Box } from "../quote.types.ts";
import type { Point, Quad } from "./parsing.types.ts";

export interface Size {
  width: number;
  height: number;
}

/** The share of a word's box that lies above its baseline. */
const ASCENT_SHARE = 0.8;

export const FULL_FRAME: Quad = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

export function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}

export function scaleBox(box: Box, scale: number): Box {
  return {
    x: roundCoordinate(box.x * scale),
    y: roundCoordinate(box.y * scale),
    width: roundCoordinate(box.width * scale),
    height: roundCoordinate(box.height * scale),
  };
}

export function getWordTop(baseline: number, fontHeight: number): number {
  return baseline - ASCENT_SHARE * fontHeight;
}

export function containsCenter(outer: Box, inner: Box): boolean {
  const x = getCenterX(inner);
  const y = getCenterY(inner);
  return x >= outer.x && x <= getRight(outer) && y >= outer.y && y <= getBottom(outer);
}

/** Relabels the corners of a page whose content appears turned clockwise by `quarterTurns`. */
export function rotateQuad(quad: Quad, quarterTurns: number): Quad {
  if (quarterTurns === 0) return quad;
  return rotateQuad([quad[1], quad[2], quad[3], quad[0]], quarterTurns - 1);
}

export function mapQuad(quad: Quad, mapCorner: (corner: Point, index: number) => Point): Quad {
  return [
    mapCorner(quad[0], 0),
    mapCorner(quad[1], 1),
    mapCorner(quad[2], 2),
    mapCorner(quad[3], 3),
  ];
}

/** Returns the axis-aligned bounds of `points`, moved outwards by `margin`. */
export function getBoundingQuad(points: Point[], margin = 0): Quad {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  return mapQuad(FULL_FRAME, (corner) => ({
    x: corner.x === 0 ? Math.min(...xValues) - margin : Math.max(...xValues) + margin,
    y: corner.y === 0 ? Math.min(...yValues) - margin : Math.max(...yValues) + margin,
  }));
}

export function overlapsOnLine(first: Box, second: Box): boolean {
  return isOnSameLine(first, second) && getHorizontalOverlap(first, second) > 0;
}

export function padBox({ x, y, width, height }: Box, margin: number): Box {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}
