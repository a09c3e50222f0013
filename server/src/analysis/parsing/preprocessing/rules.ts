import type { Box } from "../../quote.types.ts";
import type { Raster } from "../image/raster.ts";
import { findComponents, toMat, withMatScope } from "./opencv.ts";
import { MAX_INK_LEVEL, visitPixels } from "../image/pixels.ts";

const MAX_RULE_LEVEL = 190;
/** Longer than any stroke of body text or a heading. */
const MIN_RUN_LENGTH_PX = 80;
const TOUCH_DISTANCE_PX = 2;
const MAX_TOUCHING_SHARE = 0.25;
const MAX_MEAN_THICKNESS_PX = 9;

/** Erases table rules and underlines in place, since Tesseract reads them as text. Returns their axes. */
export function extractRules(page: Raster): Box[] {
  const rowMask = maskRuns(page, true);
  const columnMask = maskRuns(page, false);
  return [...eraseRules(page, rowMask, true), ...eraseRules(page, columnMask, false)];
}

/** Masks the long, unbroken runs of ink in one direction. */
function maskRuns(page: Raster, isHorizontal: boolean): Raster {
  const { data: levels } = page;
  const stride = isHorizontal ? 1 : page.width;
  const data = new Uint8Array(levels.length);
  const isInk = (index: number): boolean => (levels[index] ?? 255) <= MAX_RULE_LEVEL;
  for (let start = 0; start < levels.length; start++) {
    if (!isInk(start) || (start >= stride && isInk(start - stride))) continue;
    let end = start;
    while (end < levels.length && isInk(end)) end += stride;
    if (end - start < MIN_RUN_LENGTH_PX * stride) continue;
    for (let index = start; index < end; index += stride) data[index] = 255;
  }
  return { ...page, data };
}

function eraseRules(page: Raster, mask: Raster, isHorizontal: boolean): Box[] {
  const crossStride = isHorizontal ? page.width : 1;
  const rules = withMatScope(() => findComponents(toMat(mask))).filter((component) => {
    const length = isHorizontal ? component.width : component.height;
    return (
      component.pixelCount <= length * MAX_MEAN_THICKNESS_PX &&
      countTouchingInk(page, mask, component, crossStride) <= length * MAX_TOUCHING_SHARE
    );
  });

  for (const rule of rules) {
    visitPixels(rule, page.width, (index) => {
      if (!mask.data[index]) return;
      page.data[index - crossStride] = page.data[index] = page.data[index + crossStride] = 255;
    });
  }
  return rules.map(({ x, y, width, height }) =>
    isHorizontal
      ? { x, y: y + height / 2, width, height: 0 }
      : { x: x + width / 2, y, width: 0, height },
  );
}

/** Blurred letters merge into runs too, but their stems continue on one side of the run. */
function countTouchingInk(page: Raster, mask: Raster, box: Box, crossStride: number): number {
  const offset = TOUCH_DISTANCE_PX * crossStride;
  const isOtherInk = (index: number): boolean =>
    !mask.data[index] && (page.data[index] ?? 255) <= MAX_INK_LEVEL;
  let count = 0;
  visitPixels(box, page.width, (index) => {
    if (!mask.data[index]) return;
    if (!mask.data[index - crossStride] && isOtherInk(index - offset)) count += 1;
    if (!mask.data[index + crossStride] && isOtherInk(index + offset)) count += 1;
  });
  return count;
}
