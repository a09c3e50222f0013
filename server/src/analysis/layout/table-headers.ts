import type { DraftBlock, DraftCell } from "./draft-block.ts";
import { getBoundingBox, getCenterX, getHorizontalOverlap, getRight } from "./geometry.ts";
import { isLargerFont, isValueLine } from "./text-line.ts";
import { containsMoney, countWords, isUppercase } from "./text-patterns.ts";

const MAX_MEAN_HEADER_WORD_COUNT = 12;
const COLUMN_NAME =
  /^(?:sections?|benefits?|cover(?:ages?)?|covered|not covered|description|items?|events?|limits?|sums? insured|excess(?:es)?|deductibles?|premiums?|amounts?|cost|(?:this|last|previous|next) year)\W*$/i;

/** Decides whether `cells` name the columns of `nextCells`, the row below them. */
export function isHeaderRow(
  cells: DraftCell[],
  nextCells: DraftCell[],
  isFirstRow: boolean,
): boolean {
  if (nextCells.length === 0 || !cells.every(canBeHeaderCell)) return false;
  const wordCount = cells.reduce((count, cell) => count + countWords(cell.text), 0);
  if (wordCount > MAX_MEAN_HEADER_WORD_COUNT * cells.length) return false;
  if (cells.every((cell) => COLUMN_NAME.test(cell.text))) return true;

  const columns = cells.slice(1).flatMap((header) => {
    const cell = nextCells.find((candidate) => getHorizontalOverlap(header.box, candidate.box) > 0);
    return cell ? { header, cell } : [];
  });
  if (columns.length === 0) return false;
  if (columns.every(({ header, cell }) => isEmphasized(header, cell, isFirstRow))) return true;
  if (!isFirstRow) return false;
  if (cells.every(isBoldCell)) return true;
  const hasCornerCell = getHorizontalOverlap(getFirstBox(cells), getFirstBox(nextCells)) > 0;
  const isAboveValues = columns.some(({ cell }) => cell.lines.some(isValueLine));
  // Two plain cells are more often a label and its value.
  return isAboveValues && (cells.length > 2 || !hasCornerCell) && !cells[0]?.text.endsWith(":");
}

/** Returns the headers in force below a second header row, which refines some of `upperHeaders`. */
export function stackHeaders(upperHeaders: DraftCell[], lowerHeaders: DraftCell[]): DraftCell[] {
  const remainingHeaders = upperHeaders.filter((upper) =>
    lowerHeaders.every((lower) => getHorizontalOverlap(upper.box, lower.box) <= 0),
  );
  return [...remainingHeaders, ...lowerHeaders].sort((first, second) => first.box.x - second.box.x);
}

/** Links each cell to the headers above it. Returns false when `row` is of another table. */
export function assignColumnHeaders(row: DraftBlock, headers: DraftCell[]): boolean {
  const headersByCell = row.cells.map((cell) => findColumnHeaders(cell, headers));
  const matchedHeaders = headersByCell.slice(1).flat();
  const [firstHeaders = []] = headersByCell;
  if (
    matchedHeaders.length === 0 ||
    matchedHeaders.every((header) => firstHeaders.includes(header))
  ) {
    return false;
  }
  row.cells.forEach((cell, index) => {
    cell.columnHeaders = headersByCell[index] ?? [];
  });
  return true;
}

function findColumnHeaders(cell: DraftCell, headers: DraftCell[]): DraftCell[] {
  const spannedHeaders = headers.filter((header) => {
    const centerX = getCenterX(getBoundingBox(header.lines));
    return cell.box.x <= centerX && centerX <= getRight(cell.box);
  });
  if (spannedHeaders.length > 0) return spannedHeaders;
  const getOverlap = (header: DraftCell): number => getHorizontalOverlap(header.box, cell.box);
  return headers
    .filter((header) => getOverlap(header) > -header.box.width / 2)
    .sort((first, second) => getOverlap(second) - getOverlap(first))
    .slice(0, 1);
}

function getFirstBox(cells: DraftCell[]): DraftCell["box"] {
  return getBoundingBox(cells[0]?.lines ?? []);
}

function canBeHeaderCell({ text, lines }: DraftCell): boolean {
  if (COLUMN_NAME.test(text)) return true;
  return !containsMoney(text) && !lines.every(isValueLine) && !text.includes(": ");
}

function isBoldCell(cell: DraftCell): boolean {
  return cell.lines.every((line) => line.isBold);
}

function isEmphasized(header: DraftCell, cell: DraftCell, isFirstRow: boolean): boolean {
  const [headerLine, cellLine] = [header.lines[0], cell.lines[0]];
  if (!headerLine || !cellLine) return false;
  if (headerLine.isBold && !isBoldCell(cell)) return true;
  return (
    isFirstRow &&
    (headerLine.color !== cellLine.color ||
      isLargerFont(headerLine.fontHeight, cellLine.fontHeight) ||
      (isUppercase(header.text) && !/\d/.test(header.text) && !isUppercase(cell.text)))
  );
}
