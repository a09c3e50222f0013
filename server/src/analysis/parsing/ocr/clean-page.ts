import type { Box } from "../../quote.types.ts";
import { getRasterSize, getScaleForArea, type Raster } from "../image/raster.ts";
import { measureQuad, warpRaster } from "../image/warp.ts";
import type { Quad, Shape } from "../parsing.types.ts";
import { invertBanners } from "./banners.ts";
import { createInkColorSampler } from "./color-sampler.ts";
import { flattenBackground } from "./flatten-background.ts";
import { extractMarks, findInkPatches } from "./marks.ts";
import { extractRules } from "./rules.ts";

/** A4 at about 220 dpi. The pixel thresholds of the cleaning steps assume this size. */
export const PAGE_PIXEL_COUNT = 4_600_000;
const MAX_UPSCALE_FACTOR = 2.5;
const COLOR_SCALE = 1 / 2;

export interface Photo {
  rgb: Raster;
  grey: Raster;
}

/** Boxes are in pixels of `raster`. */
export interface CleanPage {
  /** Black text on white, without the shapes. */
  raster: Raster;
  shapes: Shape[];
  inkPatches: Box[];
}

/** Straightens the page inside `corners` and separates its text from its graphics. */
export function cleanPage(photo: Photo, corners: Quad): CleanPage {
  const sourceSize = measureQuad(corners, photo.grey);
  const scale = Math.min(getScaleForArea(sourceSize, PAGE_PIXEL_COUNT), MAX_UPSCALE_FACTOR);
  const grey = warpRaster(photo.grey, corners, getRasterSize(sourceSize, scale));
  const rgb = warpRaster(photo.rgb, corners, getRasterSize(grey, COLOR_SCALE));

  const panels = invertBanners(grey).map((box): Shape => ({ ...box, kind: "panel", color: null }));
  const raster = flattenBackground(grey);
  const rules = extractRules(raster).map((box): Shape => ({ ...box, kind: "rule", color: null }));
  const inkPatches = findInkPatches(raster);
  const marks = extractMarks(raster, inkPatches, createInkColorSampler(rgb, raster));
  return { raster, shapes: [...panels, ...rules, ...marks], inkPatches };
}
