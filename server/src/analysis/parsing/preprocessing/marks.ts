import type { Box } from "../../quote.types.ts";
import { getHorizontalOverlap, isOnSameLine } from "../../layout/geometry.ts";
import type { Raster } from "../image/raster.ts";
import type { Shape } from "../parsing.types.ts";
import { formatColor, type InkColorSampler, type Rgb } from "./color-sampler.ts";
import { visitPixels } from "../image/pixels.ts";

const MIN_MARK_HEIGHT_PX = 14;
const MAX_MARK_SIZE_PX = 60;
const MAX_MARK_ASPECT_RATIO = 1.6;
const MAX_WORD_GAP_SHARE = 1.2;
const MAX_SPACE_SHARE = 0.6;
const MIN_SATURATION = 0.25;
const MIN_CHROMA_LEVELS = 22;

/**
 * Erases green, red and amber ticks, crosses and warning signs in place, since Tesseract reads them
 * as letters. A glyph beside text of such a colour is a letter, and stays.
 */
export function extractMarks(page: Raster, patches: Box[], getInkColor: InkColorSampler): Shape[] {
  const coloredPatches = patches
    .filter(({ height }) => height >= MIN_MARK_HEIGHT_PX && height <= 2 * MAX_MARK_SIZE_PX)
    .filter((patch) => isSignalColor(getInkColor(patch)));
  const marks = coloredPatches
    .filter(hasMarkSize)
    .filter((patch) => !patches.some((other) => followsWord(patch, other)))
    .filter((patch) => !coloredPatches.some((other) => other !== patch && isAdjacent(patch, other)))
    .map(({ x, y, width, height }): Shape => {
      const box = { x, y, width, height };
      return { ...box, kind: "mark", color: formatColor(getInkColor(box)) };
    });

  for (const mark of marks) visitPixels(mark, page.width, (index) => (page.data[index] = 255));
  return marks;
}

function hasMarkSize({ width, height }: Box): boolean {
  return Math.max(width, height) <= MAX_MARK_SIZE_PX && width <= height * MAX_MARK_ASPECT_RATIO;
}

/** Blue is left out: it is the usual colour of figures and numbered headings. */
function isSignalColor([red, green, blue]: Rgb): boolean {
  const peak = Math.max(red, green);
  const chroma = peak - Math.min(red, green, blue);
  return peak > blue && chroma >= Math.max(MIN_CHROMA_LEVELS, peak * MIN_SATURATION);
}

/** A mark opens a line or a cell. Inside a line, subpixel rendering can colour a short word. */
function followsWord(patch: Box, other: Box): boolean {
  return (
    other.x < patch.x &&
    other.width > patch.height &&
    isOnSameLine(patch, other) &&
    -getHorizontalOverlap(patch, other) < patch.height * MAX_SPACE_SHARE
  );
}

function isAdjacent(first: Box, second: Box): boolean {
  return (
    isOnSameLine(first, second) &&
    -getHorizontalOverlap(first, second) < first.height * MAX_WORD_GAP_SHARE
  );
}
