import type { Box } from "../../quote.types.ts";
import { sumBy } from "../../statistics.ts";
import { getRight, type Interval } from "../geometry.ts";
import { findGenericRole } from "../heading-text.ts";
import { assignColumnHeaders, continuesTable, stackHeaders } from "./column-headers.ts";
import type { CellScope, DraftBlock, DraftCell } from "./draft-block.ts";

/** The columns of one table shift by up to this much between left and right pages. */
const COLUMN_TOLERANCE_PT = 30;
/** More running text than this between two rows ends their table. */
const MAX_TABLE_NOTE_LINE_COUNT = 4;

/** A column whose cells hold running text. */
interface ProseColumn extends Interval {
  /** Set in a paired table, such as "We cover" beside "We don't cover". */
  heading: DraftBlock | null;
  /** The scope of the column's latest cell, whose text may run on to the next page. */
  scope: CellScope;
}

/** What the table being read hands on to its later rows, also those on the next page. */
export interface OpenTable {
  headers: DraftCell[];
  /** The cells of the latest row below `headers` that fills the most columns. */
  fullestRow: DraftCell[];
  proseColumns: ProseColumn[];
}

export function createOpenTable(): OpenTable {
  return { headers: [], fullestRow: [], proseColumns: [] };
}

export function isPairedTable(table: OpenTable): boolean {
  return table.proseColumns.some((column) => column.heading);
}

export function closeTable(table: OpenTable): void {
  Object.assign(table, createOpenTable());
}

/** A table outlasts a short note or a section title between its rows, but not a new column header. */
export function interruptTable(table: OpenTable, blocks: DraftBlock[]): void {
  const valueColumnX = (table.fullestRow[1] ?? table.headers[1])?.box.x ?? Infinity;
  const hasNewHeader = blocks.some(
    (block) => block.kind === "heading" && block.box.x >= valueColumnX,
  );
  const leftBlocks = blocks.filter((block) => block.box.x < valueColumnX);
  const lineCount = sumBy(leftBlocks, (block) => block.lines.length);
  if (hasNewHeader || lineCount > MAX_TABLE_NOTE_LINE_COUNT) closeTable(table);
  else if (!isPairedTable(table)) table.proseColumns = [];
}

export function addHeaderRow(table: OpenTable, row: DraftBlock, followsHeader: boolean): void {
  table.headers = followsHeader ? stackHeaders(table.headers, row.cells) : row.cells;
  table.fullestRow = [];
}

export function addBodyRow(table: OpenTable, row: DraftBlock): void {
  if (
    !continuesTable(row, table.headers, table.fullestRow) ||
    !assignColumnHeaders(row, table.headers)
  ) {
    table.headers = [];
  } else if (row.cells.length >= table.fullestRow.length) {
    table.fullestRow = row.cells;
  }
}

/** Below a repeated header, the cells of `openColumns` go on. */
export function createPairedColumns(
  headings: DraftBlock[],
  nextCells: DraftCell[],
  openColumns: ProseColumn[],
): ProseColumn[] {
  // A centred heading starts to the right of its column, which the row below shows.
  const starts = headings.map(({ column }, index) =>
    nextCells.length === headings.length
      ? Math.min(column.x, nextCells[index]?.box.x ?? Infinity)
      : column.x,
  );
  return headings.flatMap((heading, index) => {
    if (!findGenericRole(heading.text)) return [];
    const openColumn = openColumns.find((column) => column.heading?.text === heading.text);
    return {
      start: index === 0 ? -Infinity : (starts[index] ?? -Infinity),
      end: starts[index + 1] ?? Infinity,
      heading,
      scope: openColumn?.scope ?? { headings: [heading], rowHeader: null },
    };
  });
}

/** True when a later cell of `row` starts where a column of the open table does. */
export function fitsProseColumns(table: OpenTable, row: DraftBlock): boolean {
  return row.cells
    .slice(1)
    .some((cell) => table.proseColumns.some((column) => startsAtColumn(cell.box, column)));
}

function startsAtColumn(box: Box, column: ProseColumn): boolean {
  return Math.abs(box.x - column.start) <= COLUMN_TOLERANCE_PT;
}

export function findContainingColumn(table: OpenTable, box: Box): ProseColumn | undefined {
  return table.proseColumns.findLast(
    (column) =>
      (startsAtColumn(box, column) || (column.heading !== null && box.x > column.start)) &&
      getRight(box) <= column.end + COLUMN_TOLERANCE_PT,
  );
}
