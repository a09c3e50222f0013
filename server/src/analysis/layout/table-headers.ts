import { isAccentColor } from "./colors.ts";
import type { DraftBlock, DraftCell } from "./draft-block.ts";
import { getBoundingBox, getCenterX, getHorizontalOverlap, getRight } from "./geometry.ts";
import { isValueLine } from "./text-line.ts";
import { containsMoney, countWords, isUppercase } from "./text-patterns.ts";

const MAX_MEAN_HEADER_WORD_COUNT = 12;
const DIGIT = /\d/;
const STATEMENT = /: |\p{Ll}{5}\.$/u;
const COLUMN_NAME =
  /^(?:sections?|benefits?|cover(?:ages?)?|covered|not covered|description|items?|events?|limits?|sums? insured|excess(?:es)?|deductibles?|premiums?|amounts?|cost|(?:this|last|previous|next) year)\W*$/i;

/** Decides whether `cells` name the columns of `nextCells`, the row below them. */
export function isHeaderRow(
  cells: DraftCell[],
  nextCells: DraftCell[],
  isFirstRow: boolean,
): boolean {
  const [firstCell, nextFirstCell] = [cells[0], nextCells[0]];
  if (!firstCell || !nextFirstCell) return false;
  if (firstCell.text.endsWith(":") || !cells.every(canBeHeaderCell)) return false;
  const wordCount = cells.reduce((count, cell) => count + countWords(cell.text), 0);
  if (wordCount > MAX_MEAN_HEADER_WORD_COUNT * cells.length) return false;
  if (cells.every((cell) => COLUMN_NAME.test(cell.text))) return true;

  const columns = cells.slice(1).flatMap((header) => {
    const cell = nextCells.find((candidate) => getHorizontalOverlap(header.box, candidate.box) > 0);
    return cell ? { header, cell } : [];
  });
  if (columns.length === 0) return false;
  const isAboveValues = columns.some(({ cell }) => cell.lines.some(isValueLine));
  if (!isFirstRow) {
    const hasBolderLabel = isBoldCell(firstCell) && !isBoldCell(nextFirstCell);
    return cells.length > 2 && isAboveValues && (hasBolderLabel || cells.every(isBoldCell));
  }
  const hasOneStyle =
    new Set(cells.map((cell) => isUppercase(cell.text) || isBoldCell(cell))).size === 1;
  const isSetApart = columns.every(({ header, cell }) => isEmphasized(header, cell));
  if (isSetApart && (cells.length > 2 || hasOneStyle)) return true;
  const hasCornerCell = getHorizontalOverlap(firstCell.box, nextFirstCell.box) > 0;
  if (cells.every(isBoldCell)) return isAboveValues || cells.length > 2;
  // Two plain cells are more often a label and its value.
  return isAboveValues && (cells.length > 2 || !hasCornerCell);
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
  const headersByCell = row.cells.map((cell, index) =>
    findColumnHeaders(cell, headers, index === 0),
  );
  const [labelHeaders = [], ...valueHeaders] = headersByCell;
  const hasOwnHeader = valueHeaders.flat().some((header) => !labelHeaders.includes(header));
  if (!hasOwnHeader || (labelHeaders.length > 1 && row.cells.length === 2)) return false;
  const usedHeaders = new Set(headersByCell.flat());
  row.cells.forEach((cell, index) => {
    cell.columnHeaders = widenMergedCell(headersByCell[index] ?? [], headers, usedHeaders);
  });
  return true;
}

/** The centred text of a merged cell also stands for the empty columns on both sides of it. */
function widenMergedCell(
  spanned: DraftCell[],
  headers: DraftCell[],
  usedHeaders: Set<DraftCell>,
): DraftCell[] {
  if (spanned.length < 2) return spanned;
  const isFree = (header: DraftCell | undefined): boolean =>
    header !== undefined && !usedHeaders.has(header);
  let startIndex = headers.findIndex((header) => header === spanned[0]);
  let endIndex = startIndex + spanned.length;
  while (isFree(headers[startIndex - 1]) && isFree(headers[endIndex])) {
    startIndex--;
    endIndex++;
  }
  return headers.slice(startIndex, endIndex);
}

function findColumnHeaders(cell: DraftCell, headers: DraftCell[], isLabel: boolean): DraftCell[] {
  const spannedHeaders = headers.filter((header) => {
    const centerX = getCenterX(getBoundingBox(header.lines));
    return cell.box.x <= centerX && centerX <= getRight(cell.box);
  });
  if (spannedHeaders.length > 0) return spannedHeaders;
  const getOverlap = (header: DraftCell): number => getHorizontalOverlap(header.box, cell.box);
  // A right-aligned value may stand a little beside its left-aligned header.
  return headers
    .filter((header) => getOverlap(header) > (isLabel ? 0 : -header.box.width))
    .sort((first, second) => getOverlap(second) - getOverlap(first))
    .slice(0, 1);
}

function canBeHeaderCell({ text, lines }: DraftCell): boolean {
  if (COLUMN_NAME.test(text)) return true;
  const hasSymbol = lines[0]?.marker && lines[0].marker.kind !== "number";
  return !hasSymbol && !containsMoney(text) && !lines.every(isValueLine) && !STATEMENT.test(text);
}

function isBoldCell(cell: DraftCell): boolean {
  return cell.lines.every((line) => line.isBold);
}

function isEmphasized(header: DraftCell, cell: DraftCell): boolean {
  const [headerLine, cellLine] = [header.lines[0], cell.lines[0]];
  if (!headerLine || !cellLine) return false;
  return (
    (headerLine.isBold && !isBoldCell(cell)) ||
    (headerLine.color !== cellLine.color && isAccentColor(headerLine.color)) ||
    (isUppercase(header.text) && !DIGIT.test(header.text) && !isUppercase(cell.text))
  );
}
