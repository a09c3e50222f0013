import type { Box } from "../../quote.types.ts";
import type { Raster } from "../image/raster.ts";
import { clampValue, getQuantile, sumBy } from "../statistics.ts";
import { visitPixels } from "../image/pixels.ts";

export type Rgb = [red: number, green: number, blue: number];

/** Returns the mean colour of the ink in a box of the cleaned page, as it would look in white light. */
export type InkColorSampler = (box: Box) => Rgb;

const PAPER_SAMPLE_STRIDE = 499;
const PAPER_QUANTILE = 0.9;
/** The edge of a stroke is mixed with the colour of the paper. */
const MAX_STROKE_CORE_LEVEL = 110;

/** `photo` is the RGB page at any scale, and `page` is the same page after cleaning. */
export function createInkColorSampler(photo: Raster, page: Raster): InkColorSampler {
  const paper = mapChannels((channel) => {
    const sampleCount = Math.ceil((photo.width * photo.height) / PAPER_SAMPLE_STRIDE);
    const samples = Array.from(
      { length: sampleCount },
      (_, index) => photo.data[index * PAPER_SAMPLE_STRIDE * 3 + channel] ?? 0,
    );
    return Math.max(1, getQuantile(samples, PAPER_QUANTILE));
  });

  return (box) => {
    const offsets: number[] = [];
    visitPixels(box, page.width, (index) => {
      if ((page.data[index] ?? 255) > MAX_STROKE_CORE_LEVEL) return;
      const x = Math.floor(((index % page.width) * photo.width) / page.width);
      const y = Math.floor((Math.floor(index / page.width) * photo.height) / page.height);
      offsets.push((y * photo.width + x) * 3);
    });
    return mapChannels((channel) => {
      const mean =
        sumBy(offsets, (offset) => photo.data[offset + channel] ?? 0) / (offsets.length || 1);
      return clampValue(Math.round((255 * mean) / paper[channel]), 0, 255);
    });
  };
}

export function formatColor(color: Rgb): string {
  return `#${Buffer.from(color).toString("hex")}`;
}

function mapChannels(getValue: (channel: 0 | 1 | 2) => number): Rgb {
  return [getValue(0), getValue(1), getValue(2)];
}
