import type { ParsedPage as PdfPage, VectorLine, VectorShape } from "@llamaindex/liteparse";
import { scaleBox } from "../geometry.ts";
import type { Shape } from "../parsing.types.ts";
import { getShapeKind } from "../shape-kind.ts";
import { getOpacity, toHexColor } from "./colors.ts";

/** More shapes of one kind than this are an illustration or a pattern, and would slow layout down. */
const MAX_SHAPE_COUNT_PER_KIND = 2000;

/** Returns the page's rules, panels and marks. */
export function readVectorShapes(page: PdfPage): Shape[] {
  const { shapes: paths = [], lines = [] } = page.vectorGraphics ?? {};
  const shapes = [...paths.flatMap(convertPath), ...lines.flatMap(convertLine)];
  const counts = { rule: 0, panel: 0, mark: 0 };
  for (const { kind } of shapes) counts[kind] += 1;
  return shapes
    .filter(({ kind }) => counts[kind] <= MAX_SHAPE_COUNT_PER_KIND)
    .map((shape) => ({ ...shape, ...scaleBox(shape, 1) }));
}

/** The straight segments of an unfilled path arrive as lines, so only a mark is taken from it. */
function convertPath({ bbox, fill, fillColor, strokeColor }: VectorShape): Shape[] {
  const kind = getShapeKind(bbox);
  const color = fill ? fillColor : strokeColor;
  if (kind === null || getOpacity(color) === 0 || (!fill && kind !== "mark")) return [];
  return [{ ...bbox, kind, color: toHexColor(color) }];
}

function convertLine({ x1, y1, x2, y2, stroke, strokeColor }: VectorLine): Shape[] {
  if (!stroke || getOpacity(strokeColor) === 0) return [];
  const size = { width: Math.abs(x2 - x1), height: Math.abs(y2 - y1) };
  if (getShapeKind(size) !== "rule") return [];
  const color = toHexColor(strokeColor);
  return [{ x: Math.min(x1, x2), y: Math.min(y1, y2), ...size, kind: "rule", color }];
}
