import type { Box } from "../../quote.types.ts";
import { getBoundingBox, getCenterY, getRight } from "../geometry.ts";
import type { Marker } from "../lines/marker.ts";
import { coversCoordinate, type Separators, sliceSeparators } from "../lines/separators.ts";
import { createTextLine, isValueLine, joinLineTexts, type TextLine } from "../lines/text-line.ts";
import { createDraftBlock, type DraftBlock, type DraftCell } from "./draft-block.ts";
import { joinFragments } from "./paragraphs.ts";

const SECTION_NUMBER = /^\*?(?:[A-Z]?\d{1,2}(?:\.\d{1,2})*|[IVX]{1,4}|[A-Z])[.*]?$/;

export function buildCells(columns: TextLine[][], separators: Separators): DraftCell[] {
  const cellFragments = joinReferenceCell(columns);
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

/** A section number in a column of its own becomes the marker of the label beside it. */
function joinReferenceCell(columns: TextLine[][]): TextLine[][] {
  const [references = [], labels = [], ...values] = columns;
  const [reference] = references;
  const [labelLine, ...otherLabelLines] = joinFragments(labels);
  if (!reference || !labelLine || references.length > 1 || values.length === 0) return columns;
  if (
    !SECTION_NUMBER.test(reference.text) ||
    reference.marker ||
    labelLine.marker ||
    isValueLine(labelLine)
  )
    return columns;
  const { x, y, width, height, text } = reference;
  const marker: Marker = { x, y, width, height, text, kind: "number", style: "reference" };
  return [[createTextLine(labelLine.words, marker), ...otherLabelLines], ...values];
}
