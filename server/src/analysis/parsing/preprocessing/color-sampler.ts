import type { Box } from "../../quote.types.ts";
import { clampValue, sumBy } from "../../statistics.ts";
import type { Raster } from "../image/raster.ts";
import { createProjection } from "../image/projection.ts";
import type { Quad } from "../parsing.types.ts";
import { getChannelQuantiles, visitPixels } from "../image/pixels.ts";

export type Rgb = [red: number, green: number, blue: number];

/** Returns the mean colour of the ink in a box of the cleaned page, as it would look in white light. */
export type InkColorSampler = (box: Box) => Rgb;

const PAPER_QUANTILE = 0.9;
/** The edge of a stroke is mixed with the colour of the paper. */
const MAX_STROKE_CORE_LEVEL = 110;

/** `page` is the cleaned part of the RGB `photo` that lies inside `corners`. */
export function createInkColorSampler(photo: Raster, corners: Quad, page: Raster): InkColorSampler {
  const projectPoint = createProjection(corners);
  const getPhotoOffset = (pageIndex: number): number => {
    const { x, y } = projectPoint({
      x: ((pageIndex % page.width) + 0.5) / page.width,
      y: (Math.floor(pageIndex / page.width) + 0.5) / page.height,
    });
    return (Math.floor(y * photo.height) * photo.width + Math.floor(x * photo.width)) * 3;
  };

  const paper = getChannelQuantiles(photo, PAPER_QUANTILE);
  return (box) => {
    const offsets: number[] = [];
    visitPixels(box, page.width, (index) => {
      if ((page.data[index] ?? 255) <= MAX_STROKE_CORE_LEVEL) offsets.push(getPhotoOffset(index));
    });
    return mapChannels((channel) => {
      const mean =
        sumBy(offsets, (offset) => photo.data[offset + channel] ?? 0) / (offsets.length || 1);
      return clampValue(Math.round((255 * mean) / (paper[channel] || 1)), 0, 255);
    });
  };
}

export function formatColor(color: Rgb): string {
  return `#${Buffer.from(color).toString("hex")}`;
}

function mapChannels(getValue: (channel: 0 | 1 | 2) => number): Rgb {
  return [getValue(0), getValue(1), getValue(2)];
}
