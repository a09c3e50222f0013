import type { Raster } from "../image/raster.ts";
import { applyMorphology, cv, resizeMat, shrinkMat, toMat, withMatScope } from "./opencv.ts";

const SHRINK_FACTOR = 3;
// Kernels are pixels of the shrunk page. The first is wider than any stroke of a heading.
const PAPER_KERNEL_PX = 7;
const INK_KERNEL_PX = 15;
/** Limits the gain, so that noise and print from the back of the sheet stay faint. */
const MIN_CONTRAST_SHARE = 0.3;
const MIN_CONTRAST_LEVELS = 24;
const PAPER_NOISE_SHARE = 0.04;
const SENSOR_NOISE_LEVELS = 3;

/** Returns black text on white, without shadows and tints, by stretching contrast locally. */
export function flattenBackground(page: Raster): Raster {
  return withMatScope(() => {
    const small = shrinkMat(toMat(page), SHRINK_FACTOR);
    const smallPaper = applyMorphology(small, cv.MORPH_CLOSE, PAPER_KERNEL_PX);
    cv.subtract(smallPaper, small, small);
    const contrastMat = resizeMat(applyMorphology(small, cv.MORPH_DILATE, INK_KERNEL_PX), page);
    const paperLevels = resizeMat(smallPaper, page).data;
    const contrasts = contrastMat.data;

    const levels = new Uint8ClampedArray(page.data);
    for (let index = 0; index < levels.length; index++) {
      const paper = (paperLevels[index] ?? 0) + 1;
      const noise = paper * PAPER_NOISE_SHARE + SENSOR_NOISE_LEVELS;
      const contrast = Math.max(
        (contrasts[index] ?? 0) - noise,
        paper * MIN_CONTRAST_SHARE,
        MIN_CONTRAST_LEVELS,
      );
      levels[index] = 255 - (255 * (paper - noise - (levels[index] ?? 0))) / contrast;
    }
    return { ...page, data: new Uint8Array(levels.buffer) };
  });
}
