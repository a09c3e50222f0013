import { FULL_FRAME, getBoundingQuad, mapQuad } from "../geometry.ts";
import type { Raster } from "../image/raster.ts";
import { createInverseProjection, createProjection } from "../image/projection.ts";
import type { Point, Quad } from "../parsing.types.ts";
import { clampValue, getMedian } from "../statistics.ts";
import {
  applyMorphology,
  createMat,
  cv,
  shrinkMat,
  toMat,
  trackAllocation,
  withMatScope,
  type Mat,
} from "./opencv.ts";
import { findWordBlobs } from "./word-blobs.ts";

const EDGE_SHRINK_FACTOR = 2;
const TEXT_REMOVAL_KERNEL_PX = 5;
const CANNY_THRESHOLDS = [8, 24] as const;
const MIN_AREA_SHARE = 0.15;
const CORNER_TOLERANCE_SHARE = 0.02;
const SAMPLE_COUNT_PER_SIDE = 40;
const MIN_EDGE_SUPPORT_SHARE = 0.6;
const EDGE_SUPPORT_KERNEL_PX = 7;
const BORDER_OFFSET_SHARE = 0.015;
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
  const quad = withMatScope(() => findLargestQuad(preview));
  if (!quad) return FULL_FRAME;
  const crop = projectFrame(FULL_FRAME, -CROP_INSET_SHARE, quad);
  if (isOnDarkDesk(quad, preview)) return crop;

  const outerPoints = findWordBlobs(preview)
    .flatMap(({ x, y, width, height }) => [
      { x, y },
      { x: x + width, y: y + height },
    ])
    .map(({ x, y }) => ({ x: x / preview.width, y: y / preview.height }))
    .map(createInverseProjection(quad))
    .filter(({ x, y }) => x < 0 || x > 1 || y < 0 || y > 1);
  if (outerPoints.length === 0) return crop;
  if (isAxisAligned(quad)) return FULL_FRAME;
  return projectFrame([...FULL_FRAME, ...outerPoints], TEXT_MARGIN_SHARE, quad);
}

/** Returns the bounds of `points`, which are fractions of `quad`, as fractions of the preview. */
function projectFrame(points: Point[], margin: number, quad: Quad): Quad {
  return mapQuad(getBoundingQuad(points, margin), createProjection(quad));
}

function findLargestQuad(preview: Raster): Quad | undefined {
  const edges = detectEdges(preview);
  const contours = trackAllocation(new cv.MatVector());
  cv.findContours(edges, contours, createMat(), cv.RETR_LIST, cv.CHAIN_APPROX_SIMPLE);
  const hulls = Array.from({ length: contours.size() }, (_, index) => {
    const hull = createMat();
    cv.convexHull(trackAllocation(contours.get(index)), hull);
    return hull;
  });

  const { data, cols, rows } = applyMorphology(edges, cv.MORPH_DILATE, EDGE_SUPPORT_KERNEL_PX);
  const support: Raster = { data: data.slice(), width: cols, height: rows, channels: 1 };
  return hulls
    .filter((hull) => cv.contourArea(hull) >= cols * rows * MIN_AREA_SHARE)
    .sort((first, second) => cv.contourArea(second) - cv.contourArea(first))
    .map((hull) => fitQuad(hull, support))
    .find((quad) => quad && followsEdges(quad, support));
}

function detectEdges(preview: Raster): Mat {
  const small = shrinkMat(toMat(preview), EDGE_SHRINK_FACTOR);
  const blank = applyMorphology(small, cv.MORPH_CLOSE, TEXT_REMOVAL_KERNEL_PX);
  cv.GaussianBlur(blank, blank, new cv.Size(3, 3), 0);
  const edges = createMat();
  cv.Canny(blank, edges, ...CANNY_THRESHOLDS);
  return applyMorphology(edges, cv.MORPH_DILATE, 3);
}

function fitQuad(hull: Mat, { width, height }: Raster): Quad | undefined {
  const polygon = createMat();
  cv.approxPolyDP(hull, polygon, cv.arcLength(hull, true) * CORNER_TOLERANCE_SHARE, true);
  if (polygon.rows !== 4) return undefined;

  const getVertex = (index: number): Point => {
    const [x = 0, y = 0] = polygon.data32S.subarray((index % 4) * 2);
    return { x: (x + 0.5) / width, y: (y + 0.5) / height };
  };
  // A hull runs clockwise on screen, from an arbitrary vertex.
  const distances = [0, 1, 2, 3].map(getVertex).map(({ x, y }) => x + y);
  const topLeftIndex = distances.indexOf(Math.min(...distances));
  return mapQuad(FULL_FRAME, (_, index) => getVertex(topLeftIndex + index));
}

/** The hull of unrelated edges can have four corners too, but its sides cross blank areas. */
function followsEdges(quad: Quad, edges: Raster): boolean {
  return sampleSides(quad, edges).every(
    (values) => values.filter(Boolean).length >= values.length * MIN_EDGE_SUPPORT_SHARE,
  );
}

function isOnDarkDesk(quad: Quad, preview: Raster): boolean {
  const getBorderLevel = (offset: number): number =>
    getMedian(sampleSides(projectFrame(FULL_FRAME, offset, quad), preview).flat());
  return (
    getBorderLevel(BORDER_OFFSET_SHARE) <
    getBorderLevel(-BORDER_OFFSET_SHARE) * MAX_DESK_TO_PAPER_RATIO
  );
}

function isAxisAligned(quad: Quad): boolean {
  return getSides(quad).every(
    ([from, to]) =>
      Math.min(Math.abs(to.x - from.x), Math.abs(to.y - from.y)) < MAX_ALIGNED_OFFSET_SHARE,
  );
}

/** Returns evenly spaced pixel values along each side of `quad`. */
function sampleSides(quad: Quad, { data, width, height }: Raster): number[][] {
  return getSides(quad).map(([from, to]) =>
    Array.from({ length: SAMPLE_COUNT_PER_SIDE }, (_, index) => {
      const share = index / SAMPLE_COUNT_PER_SIDE;
      const x = clampValue(Math.floor((from.x + (to.x - from.x) * share) * width), 0, width - 1);
      const y = clampValue(Math.floor((from.y + (to.y - from.y) * share) * height), 0, height - 1);
      return data[y * width + x] ?? 0;
    }),
  );
}

function getSides([topLeft, topRight, bottomRight, bottomLeft]: Quad): [Point, Point][] {
  return [
    [topLeft, topRight],
    [topRight, bottomRight],
    [bottomRight, bottomLeft],
    [bottomLeft, topLeft],
  ];
}
