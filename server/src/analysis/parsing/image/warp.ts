import type { Size } from "../geometry.ts";
import type { Point, Quad } from "../parsing.types.ts";
import type { PageSource } from "./page-source.ts";
import { getChannelQuantiles } from "./pixels.ts";
import { getHomography } from "./projection.ts";
import type { Raster } from "./raster.ts";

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

/**
 * Resamples bilinearly, with `background` levels outside the source. sharp has no perspective
 * transform, and OpenCV would add its load time and memory to every process that renders pages.
 */
export function warpRaster(
  source: Raster,
  corners: Quad,
  { width, height }: Size,
  background = getChannelQuantiles(source, 0.5),
): Raster {
  const { a, b, c, d, e, f, g, h } = getHomography(corners);
  const { data: input, channels, width: sourceWidth, height: sourceHeight } = source;
  const data = new Uint8Array(width * height * channels);
  let outputIndex = 0;
  for (let row = 0; row < height; row++) {
    const v = (row + 0.5) / height;
    for (let column = 0; column < width; column++) {
      const u = (column + 0.5) / width;
      const inverseW = 1 / (g * u + h * v + 1);
      const xShare = (a * u + b * v + c) * inverseW;
      const yShare = (d * u + e * v + f) * inverseW;
      if (xShare < 0 || xShare > 1 || yShare < 0 || yShare > 1) {
        for (const level of background) data[outputIndex++] = level;
        continue;
      }
      const x = toFixedPoint(xShare, sourceWidth);
      const y = toFixedPoint(yShare, sourceHeight);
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
