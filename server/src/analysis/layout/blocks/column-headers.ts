import type { Box } from "../../quote.types.ts";
import { getBoundingBox, getCenterX, getHorizontalOverlap, getRight } from "../geometry.ts";
import type { DraftBlock, DraftCell } from "./draft-block.ts";

const ALIGNMENT_TOLERANCE_PT = 5;
const MAX_CENTER_OFFSET_COLUMNS = 0.2;

/** Returns the headers in force below a second header row, which refines some of `upperHeaders`. */
export function stackHeaders(upperHeaders: DraftCell[], lowerHeaders: DraftCell[]): DraftCell[] {
  const isUnitRow = new Set(lowerHeaders.map((lower) => lower.text)).size === 1;
  const isNoteRow = lowerHeaders.some(
    (lower) => findColumnHeaders(lower, upperHeaders, true).length > 1,
  );
  if (isUnitRow || isNoteRow) return upperHeaders;
  linkGroupHeaders(upperHeaders, lowerHeaders);
  const remainingHeaders = upperHeaders.filter((upper) =>
    lowerHeaders.every((lower) => getHorizontalOverlap(upper.box, lower.box) <= 0),
  );
  return [...remainingHeaders, ...lowerHeaders].sort((first, second) => first.box.x - second.box.x);
}

/** A header that repeats, such as "Family" under each plan, needs the header of its group. */
function linkGroupHeaders(upperHeaders: DraftCell[], lowerHeaders: DraftCell[]): void {
  for (const lower of lowerHeaders) {
    if (!lowerHeaders.some((other) => other !== lower && other.text === lower.text)) continue;
    const getDistance = (upper: DraftCell): number =>
      Math.abs(getCenterX(upper.box) - getCenterX(lower.box));
    lower.columnHeaders = upperHeaders
      .toSorted((first, second) => getDistance(first) - getDistance(second))
      .slice(0, 1);
  }
}

/** Links each cell to the headers above it. Returns false when `row` is of another table. */
export function assignColumnHeaders(row: DraftBlock, headers: DraftCell[]): boolean {
  const headersByCell = row.cells.map((cell, index) =>
    index === 0 ? findLabelHeaders(cell, headers) : findColumnHeaders(cell, headers, false),
  );
  const [labelHeaders = [], ...valueHeaders] = headersByCell;
  const hasOwnHeader = valueHeaders.flat().some((header) => !labelHeaders.includes(header));
  if (!hasOwnHeader || (labelHeaders.length > 1 && row.cells.length === 2)) return false;
  const usedHeaders = new Set(headersByCell.flat());
  row.cells.forEach((cell, index) => {
    const spanned = headersByCell[index] ?? [];
    // A table of ticks leaves no cell empty, so there a gap is always part of a merged cell.
    const isMerged =
      spanned.length > 1 ||
      (spanned.length === 1 && cell.text !== "" && cell.lines[0]?.marker?.kind === "tick");
    const ownHeaders = isMerged ? widenMergedCell(cell, spanned, headers, usedHeaders) : spanned;
    cell.columnHeaders = [
      ...new Set(ownHeaders.flatMap((header) => [...header.columnHeaders, header])),
    ];
  });
  return true;
}

/** Returns the widest run of otherwise empty columns on which the text of `cell` is centred. */
function widenMergedCell(
  cell: DraftCell,
  spanned: DraftCell[],
  headers: DraftCell[],
  usedHeaders: Set<DraftCell>,
): DraftCell[] {
  const textCenterX = getCenterX(getBoundingBox(cell.lines));
  let widest = spanned;
  for (const [startIndex, first] of headers.entries()) {
    for (let endIndex = startIndex + widest.length; endIndex < headers.length; endIndex++) {
      const run = headers.slice(startIndex, endIndex + 1);
      if (run.some((header) => usedHeaders.has(header) && !spanned.includes(header))) break;
      const [firstX, lastX] = [getCenterX(first.box), getCenterX((headers[endIndex] ?? first).box)];
      const offsetInColumns =
        Math.abs((firstX + lastX) / 2 - textCenterX) / ((lastX - firstX) / (run.length - 1));
      if (offsetInColumns <= MAX_CENTER_OFFSET_COLUMNS) widest = run;
    }
  }
  return widest;
}

/** A row's number is read as the marker of its label, which then spans the "No." column too. */
function findLabelHeaders(cell: DraftCell, headers: DraftCell[]): DraftCell[] {
  const spannedHeaders = findColumnHeaders(cell, headers, true);
  const spansNumberColumn = cell.lines[0]?.marker?.kind === "number" && spannedHeaders.length === 2;
  return spansNumberColumn ? spannedHeaders.slice(1) : spannedHeaders;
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

/** A short row whose values line up with nothing above them starts another table. */
export function continuesTable(
  row: DraftBlock,
  headers: DraftCell[],
  earlierCells: DraftCell[],
): boolean {
  if (earlierCells.length === 0 || row.cells.length >= earlierCells.length) return true;
  return row.cells.slice(1).some((cell) => {
    const box = getBoundingBox(cell.lines);
    const spannedHeaders = findColumnHeaders(cell, headers, true);
    const isMergedCell =
      spannedHeaders.length > 1 &&
      Math.abs(getCenterX(box) - getCenterX(cell.box)) <= ALIGNMENT_TOLERANCE_PT;
    return (
      isMergedCell ||
      [...headers, ...earlierCells].some((other) => areAligned(box, getBoundingBox(other.lines)))
    );
  });
}

function areAligned(first: Box, second: Box): boolean {
  const offsets = [
    first.x - second.x,
    getCenterX(first) - getCenterX(second),
    getRight(first) - getRight(second),
  ];
  return offsets.some((offset) => Math.abs(offset) <= ALIGNMENT_TOLERANCE_PT);
}
