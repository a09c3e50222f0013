import { MAX_INK_LEVEL } from "../image/pixels.ts";
import type { Raster } from "../image/raster.ts";
import {
  applyMorphology,
  cv,
  findComponents,
  toMat,
  withMatScope,
  type Component,
} from "./opencv.ts";

/** Joins the letters of a word, and the dot of an "i" or "!" to its stem. */
const JOIN_KERNEL_PX = 5;
const MIN_TEXT_HEIGHT_PX = 12;
const MAX_TEXT_HEIGHT_PX = 90;
const MIN_TEXT_ASPECT_RATIO = 0.4;
const MIN_TEXT_FILL_SHARE = 0.55;

/** Returns the connected patches of ink on a flattened page, with a margin of two pixels. */
export function findInkPatches(page: Raster): Component[] {
  return withMatScope(() => {
    const mask = toMat(page);
    cv.threshold(mask, mask, MAX_INK_LEVEL, 255, cv.THRESH_BINARY_INV);
    return findComponents(applyMorphology(mask, cv.MORPH_DILATE, JOIN_KERNEL_PX));
  });
}

/** The patches that a picture leaves are irregular, and fill less of their boxes than words do. */
export function isTextLike({ width, height, pixelCount }: Component): boolean {
  return (
    height >= MIN_TEXT_HEIGHT_PX &&
    height <= MAX_TEXT_HEIGHT_PX &&
    width >= height * MIN_TEXT_ASPECT_RATIO &&
    pixelCount >= width * height * MIN_TEXT_FILL_SHARE
  );
}
