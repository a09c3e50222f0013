import type { Box } from "../quote.types.ts";
import { createDraftBlock, type DraftBlock, type DraftCell } from "./draft-block.ts";
import { getBoundingBox, getCenterY, getRight } from "./geometry.ts";
import { joinFragments } from "./paragraphs.ts";
import { coversCoordinate, type Separators, sliceSeparators } from "./separators.ts";
import { joinLineTexts, type TextLine } from "./text-line.ts";

export function buildCells(cellFragments: TextLine[][], separators: Separators): DraftCell[] {
  const boxes = cellFragments.map(getBoundingBox);
  return cellFragments.map((fragments, index) => {
    const lines = joinFragments(fragments);
    const box = extendToBorders(
      getBoundingBox(lines),
      boxes[index - 1],
      boxes[index + 1],
      separators,
    );
    return { fragments, lines, text: joinLineTexts(lines), box, columnHeaders: [] };
  });
}

export function createRowBlock(cells: DraftCell[], pageIndex: number): DraftBlock {
  const lines = cells.flatMap((cell) => cell.lines);
  const row = createDraftBlock("table_row", lines, pageIndex);
  row.cells = cells;
  return row;
}

/** The borders show which columns a merged cell spans. */
function extendToBorders(
  box: Box,
  previous: Box | undefined,
  next: Box | undefined,
  separators: Separators,
): Box {
  const findBorders = (minX: number, maxX: number): number[] =>
    sliceSeparators(separators.vertical, minX, maxX)
      .filter((separator) => coversCoordinate(separator, getCenterY(box)))
      .map((separator) => separator.position);
  const left = findBorders(previous ? getRight(previous) : -Infinity, box.x).at(-1);
  const right = findBorders(getRight(box), next?.x ?? Infinity).at(0);
  if (left === undefined || right === undefined) return box;
  return { x: left, y: box.y, width: right - left, height: box.height };
}
