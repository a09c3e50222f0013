import type { Size } from "./geometry.ts";
import type { Shape } from "./parsing.types.ts";

const MAX_RULE_THICKNESS_PT = 3;
const MIN_RULE_LENGTH_PT = 8;
const MIN_MARK_SIZE_PT = 1.5;
const MAX_MARK_SIZE_PT = 20;
const MIN_PANEL_THICKNESS_PT = 8;

/** Classifies a drawing by its size in points. Returns null for one that says nothing about layout. */
export function getShapeKind({ width, height }: Size): Shape["kind"] | null {
  const length = Math.max(width, height);
  const thickness = Math.min(width, height);
  if (thickness <= MAX_RULE_THICKNESS_PT && length >= MIN_RULE_LENGTH_PT) return "rule";
  if (length <= MAX_MARK_SIZE_PT) return thickness >= MIN_MARK_SIZE_PT ? "mark" : null;
  return thickness >= MIN_PANEL_THICKNESS_PT ? "panel" : null;
}
