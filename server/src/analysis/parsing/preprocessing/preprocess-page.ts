import type { Box } from "../../quote.types.ts";
import { openPage, toSharp, type PageReference } from "../image/page-source.ts";
import { convertToGrey } from "../image/pixels.ts";
import { getRasterSize, getScaleForArea, type Raster } from "../image/raster.ts";
import { measureQuad, warpRaster } from "../image/warp.ts";
import type { Quad, Shape } from "../parsing.types.ts";
import { invertBanners } from "./banners.ts";
import { createInkColorSampler } from "./color-sampler.ts";
import { findCorners } from "./find-corners.ts";
import { flattenBackground } from "./flatten-background.ts";
import { findInkPatches, isTextLike } from "./ink-patches.ts";
import { extractMarks } from "./marks.ts";
import { extractRules } from "./rules.ts";

/** A4 at about 220 dpi. The pixel thresholds of the cleaning steps assume this size. */
const PAGE_PIXEL_COUNT = 4_600_000;
const PREVIEW_PIXEL_COUNT = 1_400_000;
const MAX_UPSCALE_FACTOR = 2.5;

/** An upright page that is ready for OCR. Boxes are in pixels of `raster`. */
export interface CleanPage {
  page: number;
  corners: Quad;
  /** Black text on white, without the shapes. */
  raster: Raster;
  shapes: Shape[];
  /** Ink that is shaped like words, whether or not it is legible. */
  textPatches: Box[];
}

/** Straightens a photo, a scan or a PDF page, and separates its text from its graphics. */
export async function preprocessPage(reference: PageReference): Promise<CleanPage> {
  const rgbPhoto = await decodePhoto(reference);
  const greyPhoto = convertToGrey(rgbPhoto);
  const corners = findCorners(await createPreview(greyPhoto));

  const sourceSize = measureQuad(corners, greyPhoto);
  const scale = Math.min(getScaleForArea(sourceSize, PAGE_PIXEL_COUNT), MAX_UPSCALE_FACTOR);
  const grey = warpRaster(greyPhoto, corners, getRasterSize(sourceSize, scale));
  return { page: reference.page, corners, ...separateGraphics(grey, rgbPhoto, corners) };
}

async function decodePhoto(reference: PageReference): Promise<Raster> {
  const source = await openPage(reference);
  const isPdf = reference.mimeType === "application/pdf";
  return source.decodeRaster(isPdf ? getScaleForArea(source, PAGE_PIXEL_COUNT) : 1);
}

async function createPreview(grey: Raster): Promise<Raster> {
  const size = getRasterSize(grey, Math.min(1, getScaleForArea(grey, PREVIEW_PIXEL_COUNT)));
  const data = await toSharp(grey)
    .resize({ ...size, fit: "fill" })
    .toColourspace("b-w")
    .raw()
    .toBuffer();
  return { ...size, data, channels: 1 };
}

function separateGraphics(
  grey: Raster,
  rgbPhoto: Raster,
  corners: Quad,
): Omit<CleanPage, "page" | "corners"> {
  const panels = invertBanners(grey).map((box): Shape => ({ ...box, kind: "panel", color: null }));
  const raster = flattenBackground(grey);
  const rules = extractRules(raster).map((box): Shape => ({ ...box, kind: "rule", color: null }));
  const inkPatches = findInkPatches(raster);
  const marks = extractMarks(raster, inkPatches, createInkColorSampler(rgbPhoto, corners, raster));
  return {
    raster,
    shapes: [...panels, ...rules, ...marks],
    textPatches: inkPatches.filter(isTextLike),
  };
}
