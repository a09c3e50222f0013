import { clampValue } from "../../statistics.ts";
import { FULL_FRAME, getBoundingQuad, mapQuad } from "../geometry.ts";
import { createProjection } from "../image/projection.ts";
import type { Raster } from "../image/raster.ts";
import type { Point, Quad } from "../parsing.types.ts";

const SAMPLE_COUNT_PER_SIDE = 40;

/** Moves the sides of `quad` outwards by a share of its size, in its own perspective. */
export function offsetQuad(quad: Quad, offsetShare: number): Quad {
  return mapQuad(getBoundingQuad(FULL_FRAME, offsetShare), createProjection(quad));
}

export function getMaskedShare(maskValues: number[]): number {
  return maskValues.filter(Boolean).length / maskValues.length;
}

/** Returns evenly spaced pixel values along each side of `quad`. */
export function sampleSides(quad: Quad, { data, width, height }: Raster): number[][] {
  return getSides(quad).map(([from, to]) =>
    Array.from({ length: SAMPLE_COUNT_PER_SIDE }, (_, index) => {
      const share = index / SAMPLE_COUNT_PER_SIDE;
      const x = clampValue(Math.floor((from.x + (to.x - from.x) * share) * width), 0, width - 1);
      const y = clampValue(Math.floor((from.y + (to.y - from.y) * share) * height), 0, height - 1);
      return data[y * width + x] ?? 0;
    }),
  );
}

export function getSides([topLeft, topRight, bottomRight, bottomLeft]: Quad): [Point, Point][] {
  return [
    [topLeft, topRight],
    [topRight, bottomRight],
    [bottomRight, bottomLeft],
    [bottomLeft, topLeft],
  ];
}
