import { mapQuad, rotateQuad } from "../geometry.ts";
import { getRasterSize, type Raster } from "../image/raster.ts";
import { measureQuad, projectPoint, warpRaster } from "../image/warp.ts";
import type { Quad } from "../parsing.types.ts";
import { sumBy } from "../statistics.ts";
import { findPageOutline } from "./page-outline.ts";
import { findLevelFrame } from "./text-skew.ts";
import { findWordBlobs, type WordBlob } from "./word-blobs.ts";

/** Text in capitals has no ascenders, so a page counts as upright unless the offset is clear. */
const MIN_INVERTED_INK_OFFSET_SHARE = 0.004;

/** Returns the corners of the upright, level page as fractions of a grey preview. */
export function findCorners(preview: Raster): Quad {
  let view = createView(preview, findPageOutline(preview));
  if (isSideways(view.blobs)) view = createView(preview, rotateQuad(view.corners, 1));

  const levelFrame = findLevelFrame(
    view.blobs.flatMap(({ inkPoints }) => inkPoints),
    view.raster,
  );
  const corners = mapQuad(levelFrame, (corner) => projectPoint(corner, view.corners));
  return isUpsideDown(createView(preview, corners).blobs) ? rotateQuad(corners, 2) : corners;
}

function createView(
  preview: Raster,
  corners: Quad,
): { corners: Quad; raster: Raster; blobs: WordBlob[] } {
  const raster = warpRaster(preview, corners, getRasterSize(measureQuad(corners, preview), 1));
  return { corners, raster, blobs: findWordBlobs(raster) };
}

function isSideways(blobs: WordBlob[]): boolean {
  return sumBy(blobs, ({ width, height }) => height - width) > 0;
}

/** Latin text has more ascenders than descenders, so an upright word's ink lies low in its box. */
function isUpsideDown(blobs: WordBlob[]): boolean {
  const upwardOffset = sumBy(blobs, ({ y, height, inkPoints }) => {
    const inkCenter = sumBy(inkPoints, (point) => point.y + 0.5) / inkPoints.length;
    return (y + height / 2 - inkCenter) / height;
  });
  return upwardOffset > blobs.length * MIN_INVERTED_INK_OFFSET_SHARE;
}
