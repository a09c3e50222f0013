import { getMedian } from "../../statistics.ts";
import { FULL_FRAME, getBoundingQuad, mapQuad } from "../geometry.ts";
import { createInverseProjection, createProjection } from "../image/projection.ts";
import type { Raster } from "../image/raster.ts";
import type { Point, Quad } from "../parsing.types.ts";
import { getSides, offsetQuad, sampleSides } from "./quad-sampling.ts";
import {
  BORDER_OFFSET_SHARE,
  detectEdges,
  findLargestQuad,
  findSmoothRegion,
  isTextured,
} from "./sheet-edges.ts";
import { findWordBlobs } from "./word-blobs.ts";

const MAX_DESK_TO_PAPER_RATIO = 0.7;
const MAX_ALIGNED_OFFSET_SHARE = 0.005;
/** Keeps the desk out of the crop, since edge detection widens the outline. */
const CROP_INSET_SHARE = 0.004;
const TEXT_MARGIN_SHARE = 0.04;

/**
 * Finds the corners of the sheet in a grey preview. The largest rectangle in view may instead be a
 * panel on a sheet that fills the frame: it then gives the perspective, and all text is kept.
 */
export function findPageOutline(preview: Raster): Quad {
  const edges = detectEdges(preview);
  const quad = findLargestQuad(edges);
  if (!quad) return findSmoothRegion(edges) ?? FULL_FRAME;

  const crop = offsetQuad(quad, -CROP_INSET_SHARE);
  if (isOnDesk(quad, preview, edges)) return crop;
  if (isAxisAligned(quad)) return FULL_FRAME;
  const outerPoints = findOuterTextPoints(quad, preview);
  if (outerPoints.length === 0) return crop;
  const textBounds = getBoundingQuad([...FULL_FRAME, ...outerPoints], TEXT_MARGIN_SHARE);
  return findSmoothRegion(edges) ?? mapQuad(textBounds, createProjection(quad));
}

function isOnDesk(quad: Quad, preview: Raster, edges: Raster): boolean {
  const outerBorder = offsetQuad(quad, BORDER_OFFSET_SHARE);
  const outerLevel = getMedian(sampleSides(outerBorder, preview).flat());
  const innerLevel = getMedian(sampleSides(offsetQuad(quad, -BORDER_OFFSET_SHARE), preview).flat());
  return outerLevel < innerLevel * MAX_DESK_TO_PAPER_RATIO || isTextured(outerBorder, edges);
}

/** Returns the corners of the words outside `quad`, as fractions of `quad`. */
function findOuterTextPoints(quad: Quad, preview: Raster): Point[] {
  return findWordBlobs(preview)
    .flatMap(({ x, y, width, height }) => [
      { x, y },
      { x: x + width, y: y + height },
    ])
    .map(({ x, y }) => ({ x: x / preview.width, y: y / preview.height }))
    .map(createInverseProjection(quad))
    .filter(({ x, y }) => x < 0 || x > 1 || y < 0 || y > 1);
}

function isAxisAligned(quad: Quad): boolean {
  return getSides(quad).every(
    ([from, to]) =>
      Math.min(Math.abs(to.x - from.x), Math.abs(to.y - from.y)) < MAX_ALIGNED_OFFSET_SHARE,
  );
}
