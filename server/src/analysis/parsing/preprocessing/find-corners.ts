import { sumBy } from "../../statistics.ts";
import { mapQuad, rotateQuad } from "../geometry.ts";
import { createInverseProjection, createProjection } from "../image/projection.ts";
import { getRasterSize, type Raster } from "../image/raster.ts";
import { measureQuad, warpRaster } from "../image/warp.ts";
import type { Quad } from "../parsing.types.ts";
import { findPageOutline } from "./page-outline.ts";
import { findLevelFrame } from "./text-skew.ts";
import { findWordBlobs, type WordBlob } from "./word-blobs.ts";

/** Text in capitals has no ascenders, so a page counts as upright unless the offset is clear. */
const MIN_INVERTED_INK_OFFSET_SHARE = 0.004;

/** The part of the preview inside `corners`. */
interface View {
  corners: Quad;
  raster: Raster;
  blobs: WordBlob[];
}

/** Returns the corners of the upright, level page as fractions of a grey preview. */
export function findCorners(preview: Raster): Quad {
  const outline = findPageOutline(preview);
  const firstView = createView(preview, outline);
  const view = isSideways(firstView.blobs)
    ? createView(preview, rotateQuad(outline, 1))
    : firstView;

  const levelFrame = findLevelFrame(
    view.blobs.flatMap(({ inkPoints }) => inkPoints),
    view.raster,
  );
  const corners = mapQuad(levelFrame, createProjection(view.corners));
  return isUpsideDown(view, levelFrame) ? rotateQuad(corners, 2) : corners;
}

function createView(preview: Raster, corners: Quad): View {
  const raster = warpRaster(preview, corners, getRasterSize(measureQuad(corners, preview), 1));
  return { corners, raster, blobs: findWordBlobs(raster) };
}

function isSideways(blobs: WordBlob[]): boolean {
  return sumBy(blobs, ({ width, height }) => height - width) > 0;
}

/** Latin text has more ascenders than descenders, so an upright word's ink lies low in its box. */
function isUpsideDown({ blobs, raster }: View, levelFrame: Quad): boolean {
  const levelPoint = createInverseProjection(levelFrame);
  const upwardOffset = sumBy(blobs, ({ inkPoints }) => {
    const rows = inkPoints.map(
      ({ x, y }) => levelPoint({ x: x / raster.width, y: y / raster.height }).y,
    );
    const top = Math.min(...rows);
    const inkCenter = sumBy(rows, (row) => row) / rows.length;
    return 0.5 - (inkCenter - top) / (Math.max(...rows) - top);
  });
  return upwardOffset > blobs.length * MIN_INVERTED_INK_OFFSET_SHARE;
}
