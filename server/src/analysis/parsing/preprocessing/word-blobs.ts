import type { Raster } from "../image/raster.ts";
import type { Point } from "../parsing.types.ts";
import { applyMorphology, createMat, cv, findComponents, toMat, withMatScope } from "./opencv.ts";
import type { Box } from "../../quote.types.ts";
import { visitPixels } from "../image/pixels.ts";

// Lengths are pixels of a preview.
const MAX_STROKE_WIDTH_PX = 7;
const LETTER_GAP_PX = 3;
const MIN_THICKNESS_PX = 4;
const MAX_THICKNESS_PX = 45;
const MIN_LENGTH_PX = 8;
const MAX_LENGTH_PX = 250;
const MIN_FILL_SHARE = 0.3;
const MAX_INK_TO_PAPER_RATIO = 0.8;

/** A patch of ink with the size and density of a word, in any orientation. */
export interface WordBlob extends Box {
  inkPoints: Point[];
}

export function findWordBlobs(preview: Raster): WordBlob[] {
  return withMatScope(() => {
    const grey = toMat(preview);
    const inkLevels = applyMorphology(grey, cv.MORPH_CLOSE, MAX_STROKE_WIDTH_PX);
    inkLevels.convertTo(inkLevels, cv.CV_8U, MAX_INK_TO_PAPER_RATIO);
    const inkMask = createMat();
    cv.compare(grey, inkLevels, inkMask, cv.CMP_LT);

    const components = findComponents(applyMorphology(inkMask, cv.MORPH_CLOSE, LETTER_GAP_PX));
    const ink = inkMask.data;
    return components
      .filter(
        (box) => hasWordSize(box) && box.pixelCount >= box.width * box.height * MIN_FILL_SHARE,
      )
      .map((box) => {
        const inkPoints: Point[] = [];
        visitPixels(box, preview.width, (index) => {
          if (ink[index])
            inkPoints.push({ x: index % preview.width, y: Math.floor(index / preview.width) });
        });
        return { ...box, inkPoints };
      });
  });
}

function hasWordSize({ width, height }: Box): boolean {
  const thickness = Math.min(width, height);
  const length = Math.max(width, height);
  return (
    thickness >= MIN_THICKNESS_PX &&
    thickness <= MAX_THICKNESS_PX &&
    length >= MIN_LENGTH_PX &&
    length <= MAX_LENGTH_PX
  );
}
