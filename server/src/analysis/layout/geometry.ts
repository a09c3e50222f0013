import type { Box } from "../quote.types.ts";

/** A range on the x axis, in points. */
export interface Interval {
  start: number;
  end: number;
}

export function getRight(box: Box): number {
  return box.x + box.width;
}

export function getBottom(box: Box): number {
  return box.y + box.height;
}

export function getCenterX(box: Box): number {
  return box.x + box.width / 2;
}

export function getCenterY(box: Box): number {
  return box.y + box.height / 2;
}

/** Negative when the boxes are apart. */
export function getHorizontalOverlap(first: Box, second: Box): number {
  return Math.min(getRight(first), getRight(second)) - Math.max(first.x, second.x);
}

/** Negative when the boxes are apart. */
export function getVerticalOverlap(first: Box, second: Box): number {
  return Math.min(getBottom(first), getBottom(second)) - Math.max(first.y, second.y);
}

/** True when the boxes share more than half of the height of the smaller one. */
export function isOnSameLine(first: Box, second: Box): boolean {
  return getVerticalOverlap(first, second) > Math.min(first.height, second.height) / 2;
}

/** Returns an empty box at the origin when `boxes` is empty. */
export function getBoundingBox(boxes: readonly Box[]): Box {
  if (boxes.length === 0) return { x: 0, y: 0, width: 0, height: 0 };
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (const box of boxes) {
    left = Math.min(left, box.x);
    top = Math.min(top, box.y);
    right = Math.max(right, getRight(box));
    bottom = Math.max(bottom, getBottom(box));
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}
