import type { Size } from "../geometry.ts";

/** Bound the memory of a decoded page, whatever size the file declares. */
const MAX_RASTER_PIXEL_COUNT = 13_000_000;
const MAX_RASTER_SIDE_PX = 16_000;

/** 8-bit pixels, row by row: grey or interleaved RGB. */
export interface Raster extends Size {
  data: Uint8Array;
  channels: 1 | 3;
}

/** Returns `size` times `scale` in whole pixels, reduced to the raster limits. */
export function getRasterSize(size: Size, scale: number): Size {
  const limitedScale = limitScale(size, scale);
  return {
    width: Math.max(1, Math.round(size.width * limitedScale)),
    height: Math.max(1, Math.round(size.height * limitedScale)),
  };
}

export function getScaleForArea({ width, height }: Size, area: number): number {
  return Math.sqrt(area / (width * height));
}

export function limitScale(size: Size, scale: number): number {
  return Math.min(
    scale,
    getScaleForArea(size, MAX_RASTER_PIXEL_COUNT),
    MAX_RASTER_SIDE_PX / Math.max(size.width, size.height),
  );
}
