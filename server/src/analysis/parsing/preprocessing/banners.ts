import type { Box } from "../../quote.types.ts";
import { clampValue, getMedian, getQuantile, sumBy } from "../../statistics.ts";
import type { Raster } from "../image/raster.ts";
import {
  applyMorphology,
  createMat,
  cv,
  findComponents,
  resizeMat,
  shrinkMat,
  toMat,
  withMatScope,
  type Component,
  type Mat,
} from "./opencv.ts";
import { visitPixels } from "../image/pixels.ts";

// Lengths are pixels of the page at half size.
const PAPER_SHRINK_FACTOR = 4;
const PAPER_KERNEL_PX = 41;
const MAX_FILL_TO_PAPER_RATIO = 0.7;
const MAX_GLYPH_HEIGHT_PX = 60;
const MAX_SOLID_GLYPH_PIXEL_COUNT = 250;
const MAX_GLYPH_FILL_SHARE = 0.65;
const MIN_FILL_THICKNESS_PX = 13;
const MAX_ICON_SIZE_PX = 70;
const MAX_ICON_ASPECT_RATIO = 1.4;
const MIN_ICON_SIZE_PX = 22;
const MIN_ICON_FILL_SHARE = 0.85;
const MIN_BANNER_WIDTH_PX = 40;
const SAMPLE_STRIDE = 7;
const MIN_TEXT_CONTRAST_LEVELS = 30;

/**
 * Rewrites light text on dark fills as dark text on paper, and erases square icons, in place.
 * Returns the boxes of the fills.
 */
export function invertBanners(page: Raster): Box[] {
  return withMatScope(() => {
    const half = shrinkMat(toMat(page), 2);
    const labelMat = createMat();
    const fills = findComponents(maskFills(half), labelMat);
    const labels = labelMat.data32S;
    const { data: halfLevels, cols: halfWidth } = half;

    return fills.flatMap((fill) => {
      const levels: number[] = [];
      visitPixels(fill, halfWidth, (index) => {
        if (index % SAMPLE_STRIDE === 0 && labels[index] === fill.label)
          levels.push(halfLevels[index] ?? 0);
      });
      const mapLevel = createLevelMap(fill, levels);
      if (!mapLevel) return [];

      const box = doubleBox(fill, page);
      visitPixels(box, page.width, (index) => {
        const halfIndex = ((index / page.width) >> 1) * halfWidth + ((index % page.width) >> 1);
        if (labels[halfIndex] === fill.label) page.data[index] = mapLevel(page.data[index] ?? 0);
      });
      return [box];
    });
  });
}

/** Masks solid dark areas together with the light glyphs inside them. */
function maskFills(grey: Mat): Mat {
  const paper = applyMorphology(
    shrinkMat(grey, PAPER_SHRINK_FACTOR),
    cv.MORPH_CLOSE,
    PAPER_KERNEL_PX,
  );
  paper.convertTo(paper, cv.CV_8U, MAX_FILL_TO_PAPER_RATIO);
  const mask = createMat();
  cv.compare(grey, resizeMat(paper, grey.size()), mask, cv.CMP_GT);

  const labelMat = createMat();
  const glyphs = findComponents(mask, labelMat).filter(isLightGlyph);
  cv.bitwise_not(mask, mask);
  const labels = labelMat.data32S;
  const { data: maskValues, cols: width } = mask;
  for (const glyph of glyphs) {
    visitPixels(glyph, width, (index) => {
      if (labels[index] === glyph.label) maskValues[index] = 255;
    });
  }
  return applyMorphology(mask, cv.MORPH_OPEN, MIN_FILL_THICKNESS_PX);
}

/** A ruled table's cells are enclosed light areas too, but they fill their boxes. */
function isLightGlyph({ width, height, pixelCount }: Component): boolean {
  return (
    height <= MAX_GLYPH_HEIGHT_PX &&
    pixelCount <= Math.max(MAX_SOLID_GLYPH_PIXEL_COUNT, width * height * MAX_GLYPH_FILL_SHARE)
  );
}

/** Returns null for a fill without light text, which needs no change. */
function createLevelMap(fill: Component, levels: number[]): ((level: number) => number) | null {
  const fillLevel = getMedian(levels);
  if (isIcon(fill)) return () => fillLevel;

  const textLevel = getQuantile(levels, 0.99);
  const meanLevel = sumBy(levels, (level) => level) / levels.length;
  const hasLightText = meanLevel > fillLevel && textLevel > fillLevel + MIN_TEXT_CONTRAST_LEVELS;
  if (!hasLightText || fill.width < MIN_BANNER_WIDTH_PX) return null;
  return (level) =>
    clampValue((textLevel * (textLevel - level)) / (textLevel - fillLevel), 0, textLevel);
}

/** A large bold "o" has the size of an icon, but leaves the corners of its box empty. */
function isIcon({ width, height, pixelCount }: Component): boolean {
  const length = Math.max(width, height);
  const thickness = Math.min(width, height);
  return (
    pixelCount >= width * height * MIN_ICON_FILL_SHARE &&
    thickness >= MIN_ICON_SIZE_PX &&
    length <= Math.min(MAX_ICON_SIZE_PX, thickness * MAX_ICON_ASPECT_RATIO)
  );
}

function doubleBox({ x, y, width, height }: Box, page: Raster): Box {
  return {
    x: x * 2,
    y: y * 2,
    width: Math.min(width * 2, page.width - x * 2),
    height: Math.min(height * 2, page.height - y * 2),
  };
}
