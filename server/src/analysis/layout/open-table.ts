import type { Box } from "../quote.types.ts";
import type { CellScope, DraftBlock, DraftCell } from "./draft-block.ts";
import { getRight, type Interval } from "./geometry.ts";
import { findGenericRole } from "./heading-text.ts";

/** The columns of one table shift by up to this much between left and right pages. */
const COLUMN_TOLERANCE_PT = 20;

/** A column whose cells hold running text. */
export interface ProseColumn extends Interval {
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

/**
 * Each column reaches from the left border of its heading's cell to that of the next. Below a
 * repeated header, the cells of `openColumns` go on.
 */
export function createPairedColumns(
  headings: DraftBlock[],
  openColumns: ProseColumn[],
): ProseColumn[] {
  return headings
    .map((heading, index) => ({
      start: index === 0 ? -Infinity : heading.column.x,
      end: headings[index + 1]?.column.x ?? Infinity,
      heading,
      scope: openColumns.find(
        (column) =>
          column.heading?.text === heading.text && column.heading.pageIndex < heading.pageIndex,
      )?.scope ?? { headings: [heading], rowHeader: null },
    }))
    .filter(({ heading }) => findGenericRole(heading.text));
}

export function findContainingColumn(table: OpenTable, box: Box): ProseColumn | undefined {
  return table.proseColumns.findLast(
    ({ start, end }) =>
      box.x >= start - COLUMN_TOLERANCE_PT && getRight(box) <= end + COLUMN_TOLERANCE_PT,
  );
}
