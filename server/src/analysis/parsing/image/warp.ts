import type { Size } from "../geometry.ts";
import type { Point, Quad } from "../parsing.types.ts";
import type { PageSource } from "./page-source.ts";
import type { Raster } from "./raster.ts";

/** Maps (u, v) in the unit square to ((a u + b v + c) / w, (d u + e v + f) / w), w = g u + h v + 1. */
type Homography = Record<"a" | "b" | "c" | "d" | "e" | "f" | "g" | "h", number>;

/** Returns the page inside `corners` as an upright RGB raster of `size` pixels. */
export async function decodeCorrectedPage(
  source: PageSource,
  corners: Quad,
  size: Size,
): Promise<Raster> {
  const scale = size.width / measureQuad(corners, source).width;
  return warpRaster(await source.decodeRaster(scale), corners, size);
}

/** Returns the mean lengths of the opposite sides of `corners`, in the units of `frame`. */
export function measureQuad([topLeft, topRight, bottomRight, bottomLeft]: Quad, frame: Size): Size {
  const getDistance = (from: Point, to: Point): number =>
    Math.hypot((to.x - from.x) * frame.width, (to.y - from.y) * frame.height);
  return {
    width: (getDistance(topLeft, topRight) + getDistance(bottomLeft, bottomRight)) / 2,
    height: (getDistance(topLeft, bottomLeft) + getDistance(topRight, bottomRight)) / 2,
  };
}

/** Converts a point from fractions of the page inside `corners` to fractions of the source. */
export function projectPoint({ x, y }: Point, corners: Quad): Point {
  const { a, b, c, d, e, f, g, h } = getHomography(corners);
  const w = g * x + h * y + 1;
  return { x: (a * x + b * y + c) / w, y: (d * x + e * y + f) / w };
}

/** The inverse of `projectPoint`. */
export function unprojectPoint({ x, y }: Point, corners: Quad): Point {
  const { a, b, c, d, e, f, g, h } = getHomography(corners);
  const determinant = (a - g * x) * (e - h * y) - (b - h * x) * (d - g * y);
  return {
    x: ((x - c) * (e - h * y) - (b - h * x) * (y - f)) / determinant,
    y: ((a - g * x) * (y - f) - (x - c) * (d - g * y)) / determinant,
  };
}

/**
 * Resamples bilinearly, repeating the edge pixels outside the source. sharp has no perspective
 * transform, and OpenCV would add its load time and memory to every process that renders pages.
 */
export function warpRaster(source: Raster, corners: Quad, { width, height }: Size): Raster {
  const { a, b, c, d, e, f, g, h } = getHomography(corners);
  const { data: input, channels, width: sourceWidth, height: sourceHeight } = source;
  const data = new Uint8Array(width * height * channels);
  let outputIndex = 0;
  for (let row = 0; row < height; row++) {
    const v = (row + 0.5) / height;
    for (let column = 0; column < width; column++) {
      const u = (column + 0.5) / width;
      const w = g * u + h * v + 1;
      const x = toFixedPoint((a * u + b * v + c) / w, sourceWidth);
      const y = toFixedPoint((d * u + e * v + f) / w, sourceHeight);
      const rightWeight = x & 255;
      const lowerWeight = y & 255;
      const right = rightWeight === 0 ? 0 : channels;
      const down = lowerWeight === 0 ? 0 : sourceWidth * channels;
      const firstIndex = ((y >> 8) * sourceWidth + (x >> 8)) * channels;
      for (let index = firstIndex; index < firstIndex + channels; index++) {
        const upper = mixValues(input[index], input[index + right], rightWeight);
        const lower = mixValues(input[index + down], input[index + down + right], rightWeight);
        data[outputIndex++] = mixValues(upper, lower, lowerWeight) >> 16;
      }
    }
  }
  return { data, width, height, channels };
}

/** Converts a fraction of `length` pixels to a pixel index with 8 fractional bits. */
function toFixedPoint(fraction: number, length: number): number {
  const position = (fraction * length * 256 - 127.5) | 0;
  return Math.max(0, Math.min(position, (length - 1) << 8));
}

/** Interpolates with a weight out of 256. The result has 8 more fractional bits than the values. */
function mixValues(first = 0, second = 0, secondWeight: number): number {
  return (first << 8) + (second - first) * secondWeight;
}

function getHomography([p0, p1, p2, p3]: Quad): Homography {
  const sumX = p0.x - p1.x + p2.x - p3.x;
  const sumY = p0.y - p1.y + p2.y - p3.y;
  const determinant = (p1.x - p2.x) * (p3.y - p2.y) - (p3.x - p2.x) * (p1.y - p2.y);
  const g = (sumX * (p3.y - p2.y) - (p3.x - p2.x) * sumY) / determinant;
  const h = ((p1.x - p2.x) * sumY - sumX * (p1.y - p2.y)) / determinant;
  return {
    a: p1.x - p0.x + g * p1.x,
    b: p3.x - p0.x + h * p3.x,
    c: p0.x,
    d: p1.y - p0.y + g * p1.y,
    e: p3.y - p0.y + h * p3.y,
    f: p0.y,
    g,
    h,
  };
}
