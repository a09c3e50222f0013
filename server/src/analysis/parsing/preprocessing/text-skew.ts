import { sumBy } from "../../statistics.ts";
import { FULL_FRAME, getBoundingQuad, mapQuad, type Size } from "../geometry.ts";
import type { Point, Quad } from "../parsing.types.ts";

const DEGREE = Math.PI / 180;
const SKEW_SEARCH = { limit: 44 * DEGREE, step: 0.5 * DEGREE };
const COARSE_TILT_SEARCH = { limit: 5 * DEGREE, step: 0.5 * DEGREE };
const COARSE_CONVERGENCE_SEARCH = { limit: 14 * DEGREE, step: 1.5 * DEGREE };
const FINE_SEARCH = { limit: DEGREE, step: 0.05 * DEGREE };
/** Below this, resampling would blur a straight scan for no gain. */
const MIN_CORRECTED_RADIANS = 0.15 * DEGREE;
const MIN_POINT_COUNT = 1500;
const SAMPLE_COUNT = 12_000;
/** Convergence is extrapolated to the whole page only from text that is spread this far. */
const MIN_TEXT_SPREAD_SHARE = 0.08;

/**
 * Returns the corners, as fractions of `size`, of a frame in which the text lines are level. The top
 * and bottom have their own slope, because lines converge in a photo taken from one side.
 */
export function findLevelFrame(inkPoints: Point[], size: Size): Quad {
  if (inkPoints.length < MIN_POINT_COUNT) return FULL_FRAME;
  const stride = Math.ceil(inkPoints.length / SAMPLE_COUNT);
  const points = inkPoints.filter((_, index) => index % stride === 0);
  const measureSharpness = createSharpnessMeasure(points, size);
  const skew = findBestAngle(SKEW_SEARCH, (angle) => measureSharpness(Math.tan(angle), 0));

  const frame = getBoundingQuad(
    FULL_FRAME.map(({ x, y }) => rotatePoint({ x: x * size.width, y: y * size.height }, -skew)),
  );
  const centerX = (frame[0].x + frame[1].x) / 2;
  const getSlope = fitLineSlopes(
    points.map((point) => rotatePoint(point, -skew)),
    centerX,
    size,
  );
  if (frame.every(({ y }) => Math.abs(skew + getSlope(y)) < MIN_CORRECTED_RADIANS))
    return FULL_FRAME;

  return mapQuad(frame, ({ x, y }) => {
    const corner = rotatePoint({ x, y: y + (x - centerX) * getSlope(y) }, skew);
    return { x: corner.x / size.width, y: corner.y / size.height };
  });
}

/** Returns the slope of nearly level text lines as a linear function of their y at `centerX`. */
function fitLineSlopes(points: Point[], centerX: number, size: Size): (y: number) => number {
  const centerY = sumBy(points, ({ y }) => y) / points.length;
  const offsets = points.map(({ x, y }) => ({ x: x - centerX, y: y - centerY }));
  const isSpread =
    sumBy(offsets, ({ y }) => Math.abs(y)) / points.length >= size.height * MIN_TEXT_SPREAD_SHARE;

  const getScore = createSharpnessMeasure(offsets, size);
  if (!isSpread) {
    const slope = findBestAngle(FINE_SEARCH, (angle) => getScore(angle, 0));
    return () => slope;
  }

  const findTilt = (convergence: number): number =>
    findBestAngle(COARSE_TILT_SEARCH, (angle) => getScore(angle, convergence));
  let convergence = findBestAngle(COARSE_CONVERGENCE_SEARCH, (angle) =>
    getScore(findTilt(angle), angle),
  );
  let tilt = findTilt(convergence);
  tilt += findBestAngle(FINE_SEARCH, (angle) => getScore(tilt + angle, convergence));
  convergence += findBestAngle(FINE_SEARCH, (angle) => getScore(tilt, convergence + angle));
  return (y) => tilt + (convergence * (y - centerY)) / size.height;
}

/** Returns the angle from `-limit` to `limit` with the highest score, and the smallest on a tie. */
function findBestAngle(
  { limit, step }: typeof SKEW_SEARCH,
  getScore: (angle: number) => number,
): number {
  let best = { angle: 0, score: getScore(0) };
  for (let magnitude = step; magnitude <= limit; magnitude += step) {
    for (const angle of [magnitude, -magnitude]) {
      const score = getScore(angle);
      if (score > best.score) best = { angle, score };
    }
  }
  return best.angle;
}

/**
 * The result scores how distinctly the points fall into lines whose slope is `slope` at y = 0 and
 * grows by `convergence` over the page's height. A search calls it hundreds of times.
 */
function createSharpnessMeasure(
  points: Point[],
  size: Size,
): (slope: number, convergence: number) => number {
  const xValues = new Float64Array(points.map(({ x }) => x));
  const yValues = new Float64Array(points.map(({ y }) => y));
  const radius = size.width + size.height;
  const rowCounts = new Int32Array(2 * radius);
  return (slope, convergence) => {
    const gradient = convergence / size.height;
    rowCounts.fill(0);
    for (let index = 0; index < xValues.length; index++) {
      const x = xValues[index] ?? 0;
      const row = (((yValues[index] ?? 0) - x * slope) / (1 + x * gradient) + radius + 0.5) | 0;
      rowCounts[row] = (rowCounts[row] ?? 0) + 1;
    }
    let sharpness = 0;
    for (let row = 2; row < rowCounts.length; row++) {
      const difference = (rowCounts[row] ?? 0) - (rowCounts[row - 2] ?? 0);
      sharpness += difference * difference;
    }
    return sharpness;
  };
}

function rotatePoint({ x, y }: Point, angle: number): Point {
  return {
    x: x * Math.cos(angle) - y * Math.sin(angle),
    y: x * Math.sin(angle) + y * Math.cos(angle),
  };
}
