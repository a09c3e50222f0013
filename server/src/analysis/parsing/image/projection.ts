import type { Point, Quad } from "../parsing.types.ts";

/** Maps (u, v) in the unit square to ((a u + b v + c) / w, (d u + e v + f) / w), w = g u + h v + 1. */
type Homography = Record<"a" | "b" | "c" | "d" | "e" | "f" | "g" | "h", number>;

/** Converts points from fractions of the page inside `corners` to fractions of the source. */
export function createProjection(corners: Quad): (point: Point) => Point {
  const { a, b, c, d, e, f, g, h } = getHomography(corners);
  return ({ x, y }) => {
    const w = g * x + h * y + 1;
    return { x: (a * x + b * y + c) / w, y: (d * x + e * y + f) / w };
  };
}

export function createInverseProjection(corners: Quad): (point: Point) => Point {
  const { a, b, c, d, e, f, g, h } = getHomography(corners);
  return ({ x, y }) => {
    const determinant = (a - g * x) * (e - h * y) - (b - h * x) * (d - g * y);
    return {
      x: ((x - c) * (e - h * y) - (b - h * x) * (y - f)) / determinant,
      y: ((a - g * x) * (y - f) - (x - c) * (d - g * y)) / determinant,
    };
  };
}

export function getHomography([p0, p1, p2, p3]: Quad): Homography {
  const sumX = p0.x - p1.x + p2.x - p3.x;
  const sumY = p0.y - p1.y + p2.y - p3.y;
  const determinant = (p1.x - p2.x) * (p3.y - p2.y) - (p3.x - p2.x) * (p1.y - p2.y);
  const g = (sumX * (p3.y - p2.y) - (p3.x - p2.x) * sumY) / determinant;
  const h = ((p1.x - p2.x) * sumY - sumX * (p1.y - p2.y)) / determinant;
  return {
    a: p1.x - p0.x + g * p1.x,
    b: p3.x - p0.x + h * p3.x,
    c: p0.x,
    d: p1.y - p0.y + g * p1.y,
    e: p3.y - p0.y + h * p3.y,
    f: p0.y,
    g,
    h,
  };
}
