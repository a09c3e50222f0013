import { FULL_FRAME, getBoundingQuad, mapQuad, type Size } from "../geometry.ts";
import type { Point, Quad } from "../parsing.types.ts";
import { clampValue, getMedian } from "../statistics.ts";

const DEGREE = Math.PI / 180;
const MAX_SKEW_RADIANS = 44 * DEGREE;
const COARSE_STEP_RADIANS = 0.5 * DEGREE;
const FINE_STEP_RADIANS = 0.05 * DEGREE;
const MAX_CONVERGENCE_RADIANS = 4 * DEGREE;
/** Below this, resampling would blur a straight scan for no gain. */
const MIN_CORRECTED_RADIANS = 0.12 * DEGREE;
const MIN_POINT_COUNT = 1500;
const COARSE_SAMPLE_COUNT = 8000;
const FINE_SAMPLE_COUNT = 20_000;
/** The slopes of two halves of the text are extrapolated only from this far apart. */
const MIN_HALF_DISTANCE_SHARE = 0.2;

/**
 * Returns the corners, as fractions of `size`, of a frame in which the text lines are level. The top
 * and bottom have their own slope, because lines converge in a photo taken from one side.
 */
export function findLevelFrame(inkPoints: Point[], size: Size): Quad {
  if (inkPoints.length < MIN_POINT_COUNT) return FULL_FRAME;
  const points = samplePoints(inkPoints, FINE_SAMPLE_COUNT);
  const skew = findLineAngle(
    samplePoints(inkPoints, COARSE_SAMPLE_COUNT),
    MAX_SKEW_RADIANS,
    COARSE_STEP_RADIANS,
  );

  const frame = getBoundingQuad(
    FULL_FRAME.map(({ x, y }) => rotatePoint({ x: x * size.width, y: y * size.height }, -skew)),
  );
  const getSlope = fitLineSlopes(
    points.map((point) => rotatePoint(point, -skew)),
    size.height,
  );
  if (frame.every(({ y }) => Math.abs(skew + getSlope(y)) < MIN_CORRECTED_RADIANS))
    return FULL_FRAME;

  const centerX = (frame[0].x + frame[1].x) / 2;
  return mapQuad(frame, ({ x, y }) => {
    const corner = rotatePoint({ x, y: y + (x - centerX) * getSlope(y) }, skew);
    return { x: corner.x / size.width, y: corner.y / size.height };
  });
}

function samplePoints(points: Point[], maxCount: number): Point[] {
  const stride = Math.ceil(points.length / maxCount);
  return points.filter((_, index) => index % stride === 0);
}

/** Returns the slope of nearly level text lines as a linear function of their y coordinate. */
function fitLineSlopes(points: Point[], pageHeight: number): (y: number) => number {
  const measureLines = (part: Point[]): { y: number; slope: number } => ({
    y: getMedian(part.map(({ y }) => y)),
    slope: findLineAngle(part, MAX_CONVERGENCE_RADIANS, FINE_STEP_RADIANS),
  });
  const middleY = getMedian(points.map(({ y }) => y));
  const upper = measureLines(points.filter(({ y }) => y <= middleY));
  const lower = measureLines(points.filter(({ y }) => y >= middleY));
  if (lower.y - upper.y < pageHeight * MIN_HALF_DISTANCE_SHARE) {
    const { slope } = measureLines(points);
    return () => slope;
  }

  const gradient = (lower.slope - upper.slope) / (lower.y - upper.y);
  return (y) =>
    clampValue(
      upper.slope + (y - upper.y) * gradient,
      -MAX_CONVERGENCE_RADIANS,
      MAX_CONVERGENCE_RADIANS,
    );
}

/** Returns the angle along which the points fall into the most distinct lines. */
function findLineAngle(points: Point[], maxAngle: number, step: number): number {
  const radius = points.reduce(
    (maximum, { x, y }) => Math.max(maximum, Math.abs(x) + Math.abs(y)),
    0,
  );
  let best = { angle: 0, sharpness: measureSharpness(points, 0, radius) };
  for (let magnitude = step; magnitude <= maxAngle; magnitude += step) {
    for (const angle of [magnitude, -magnitude]) {
      const sharpness = measureSharpness(points, angle, radius);
      if (sharpness > best.sharpness) best = { angle, sharpness };
    }
  }
  return best.angle;
}

/** Sums the squared differences between nearby rows of the points' projection along `angle`. */
function measureSharpness(points: Point[], angle: number, radius: number): number {
  const slope = Math.tan(angle);
  const rowCounts = new Int32Array(2 * Math.ceil(radius) + 2);
  for (const { x, y } of points) {
    const row = (y - x * slope + radius + 0.5) | 0;
    rowCounts[row] = (rowCounts[row] ?? 0) + 1;
  }
  let sharpness = 0;
  for (let row = 2; row < rowCounts.length; row++) {
    sharpness += ((rowCounts[row] ?? 0) - (rowCounts[row - 2] ?? 0)) ** 2;
  }
  return sharpness;
}

function rotatePoint({ x, y }: Point, angle: number): Point {
  return {
    x: x * Math.cos(angle) - y * Math.sin(angle),
    y: x * Math.sin(angle) + y * Math.cos(angle),
  };
}
