import { FULL_FRAME, getBoundingQuad, mapQuad, rotateQuad } from "../geometry.ts";
import type { Raster } from "../image/raster.ts";
import type { Point, Quad } from "../parsing.types.ts";
import {
  applyMorphology,
  createMat,
  cv,
  shrinkMat,
  toMat,
  toRaster,
  trackAllocation,
  withMatScope,
  type Mat,
} from "./opencv.ts";
import { getMaskedShare, offsetQuad, sampleSides } from "./quad-sampling.ts";

const SHRINK_FACTOR = 2;
// Kernels are pixels of the shrunk preview.
const TEXT_REMOVAL_KERNEL_PX = 5;
const EDGE_SUPPORT_KERNEL_PX = 7;
const TEXTURE_KERNEL_PX = 9;
const MIN_TEXTURE_SIZE_PX = 31;
const CANNY_THRESHOLDS = [8, 24] as const;
const MIN_AREA_SHARE = 0.15;
const CORNER_TOLERANCE_SHARE = 0.02;
const MIN_EDGE_SUPPORT_SHARE = 0.6;
const MIN_TEXTURE_EDGE_SHARE = 0.4;
/** How far inside and outside an outline its two sides are sampled. */
export const BORDER_OFFSET_SHARE = 0.015;

/** Returns a mask of the edges that remain in a grey preview once its text is removed. */
export function detectEdges(preview: Raster): Raster {
  return withMatScope(() => {
    const small = shrinkMat(toMat(preview), SHRINK_FACTOR);
    const blank = applyMorphology(small, cv.MORPH_CLOSE, TEXT_REMOVAL_KERNEL_PX);
    cv.GaussianBlur(blank, blank, new cv.Size(3, 3), 0);
    const edges = createMat();
    cv.Canny(blank, edges, ...CANNY_THRESHOLDS);
    return toRaster(applyMorphology(edges, cv.MORPH_DILATE, 3));
  });
}

/** Returns the largest quadrilateral that has edges along its sides and a smooth margin inside. */
export function findLargestQuad(edges: Raster): Quad | undefined {
  return withMatScope(() => {
    const edgeMat = toMat(edges);
    const support = toRaster(applyMorphology(edgeMat, cv.MORPH_DILATE, EDGE_SUPPORT_KERNEL_PX));
    const followsEdges = (quad: Quad): boolean =>
      sampleSides(quad, support).every((side) => getMaskedShare(side) >= MIN_EDGE_SUPPORT_SHARE);
    return findLargeHulls(edgeMat)
      .map((hull) => toQuad(simplifyHull(hull), edges))
      .find(
        (quad) =>
          quad && followsEdges(quad) && !isTextured(offsetQuad(quad, -BORDER_OFFSET_SHARE), edges),
      );
  });
}

/** Returns the bounds of a sheet that is partly out of view, when it lies on wood grain or fabric. */
export function findSmoothRegion(edges: Raster): Quad | undefined {
  if (!isTextured(getBoundingQuad(FULL_FRAME, -BORDER_OFFSET_SHARE), edges)) return undefined;
  return withMatScope(() => {
    const smoothMask = applyMorphology(
      applyMorphology(toMat(edges), cv.MORPH_CLOSE, TEXTURE_KERNEL_PX),
      cv.MORPH_OPEN,
      MIN_TEXTURE_SIZE_PX,
    );
    cv.bitwise_not(smoothMask, smoothMask);
    const [hull] = findLargeHulls(applyMorphology(smoothMask, cv.MORPH_OPEN, MIN_TEXTURE_SIZE_PX));
    return hull && toQuad(cv.RotatedRect.points(cv.minAreaRect(hull)), edges);
  });
}

/** Tells whether the sides of `quad` run through an area that is dense with edges. */
export function isTextured(quad: Quad, edges: Raster): boolean {
  return getMaskedShare(sampleSides(quad, edges).flat()) >= MIN_TEXTURE_EDGE_SHARE;
}

/** Returns the convex hulls of the mask's contours, largest first. */
function findLargeHulls(mask: Mat): Mat[] {
  const contours = trackAllocation(new cv.MatVector());
  cv.findContours(mask, contours, createMat(), cv.RETR_LIST, cv.CHAIN_APPROX_SIMPLE);
  const hulls = Array.from({ length: contours.size() }, (_, index) => {
    const hull = createMat();
    cv.convexHull(trackAllocation(contours.get(index)), hull);
    return hull;
  });
  return hulls
    .filter((hull) => cv.contourArea(hull) >= mask.cols * mask.rows * MIN_AREA_SHARE)
    .sort((first, second) => cv.contourArea(second) - cv.contourArea(first));
}

function simplifyHull(hull: Mat): Point[] {
  const polygon = createMat();
  cv.approxPolyDP(hull, polygon, cv.arcLength(hull, true) * CORNER_TOLERANCE_SHARE, true);
  return Array.from({ length: polygon.rows }, (_, index) => {
    const [x = 0, y = 0] = polygon.data32S.subarray(index * 2);
    return { x, y };
  });
}

/** Converts four clockwise pixel positions to fractions of `mask`, starting at the top left. */
function toQuad(vertices: Point[], mask: Raster): Quad | undefined {
  const [first, second, third, fourth, ...others] = vertices;
  if (!first || !second || !third || !fourth || others.length > 0) return undefined;
  const quad = mapQuad([first, second, third, fourth], ({ x, y }) => ({
    x: (x + 0.5) / mask.width,
    y: (y + 0.5) / mask.height,
  }));
  const distances = quad.map(({ x, y }) => x + y);
  return rotateQuad(quad, distances.indexOf(Math.min(...distances)));
}
