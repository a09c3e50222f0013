import type { Box } from "../../quote.types.ts";
import { getQuantile } from "../../statistics.ts";
import type { Raster } from "./raster.ts";

/** On a cleaned page, a pixel at or below this grey level is ink. */
export const MAX_INK_LEVEL = 150;
/** A prime, so that the samples do not fall into a few columns. */
const SAMPLE_STRIDE_PX = 4999;

/** Weights the darkest channel by half, so that pale coloured text keeps its contrast with paper. */
export function convertToGrey({ data: rgb, width, height }: Raster): Raster {
  const data = new Uint8Array(width * height);
  for (let index = 0; index < data.length; index++) {
    const red = rgb[index * 3] ?? 0;
    const green = rgb[index * 3 + 1] ?? 0;
    const blue = rgb[index * 3 + 2] ?? 0;
    data[index] = (red + 2 * green + blue + 4 * Math.min(red, green, blue)) >> 3;
  }
  return { data, width, height, channels: 1 };
}

/** Estimates a quantile of each channel's levels from a sample of the pixels. */
export function getChannelQuantiles({ data, channels }: Raster, quantile: number): number[] {
  const stride = SAMPLE_STRIDE_PX * channels;
  return Array.from({ length: channels }, (_, channel) => {
    const levels = Array.from(
      { length: Math.ceil(data.length / stride) },
      (_, index) => data[index * stride + channel] ?? 0,
    );
    return getQuantile(levels, quantile);
  });
}

/** Visits the index of each pixel in `box`, which must lie inside an image `imageWidth` pixels wide. */
export function visitPixels(
  box: Box,
  imageWidth: number,
  visitPixel: (index: number) => void,
): void {
  for (let y = box.y; y < box.y + box.height; y++) {
    const rowStart = y * imageWidth + box.x;
    for (let index = rowStart; index < rowStart + box.width; index++) visitPixel(index);
  }
}
