import type { Box } from "../quote.types.ts";
import type { BodyStyle } from "./body-style.ts";
import {
  type CellScope,
  createDraftBlock,
  type DraftBlock,
  type DraftCell,
} from "./draft-block.ts";
import { buildFlowBlocks } from "./flow-blocks.ts";
import { getBoundingBox, getHorizontalOverlap } from "./geometry.ts";
import { findGenericRole } from "./heading-text.ts";
import { isPairedHeaderRow, isProseRow, isRowLabel } from "./prose-rows.ts";
import { findRegions, type Region } from "./regions.ts";
import { buildRowBlock } from "./row-blocks.ts";
import type { Separators } from "./separators.ts";
import { assignColumnHeaders, isHeaderRow, stackHeaders } from "./table-headers.ts";
import type { TextLine } from "./text-line.ts";

/** More running text than this between two rows ends their table. */
const MAX_TABLE_NOTE_LINE_COUNT = 4;
const COLUMN_TOLERANCE_PT = 25;

export interface PageContext {
  pageIndex: number;
  separators: Separators;
  body: BodyStyle;
}

/** What the table being read hands on to its later rows, also those on the next page. */
export interface OpenTable {
  headers: DraftCell[];
  /** The headings of paired columns, such as "We cover" beside "We don't cover". */
  pairedHeadings: DraftBlock[];
  /** The cells of the last prose row after its first, whose text may run on. */
  proseCells: { box: Box; scope: CellScope }[];
}

export function createOpenTable(): OpenTable {
  return { headers: [], pairedHeadings: [], proseCells: [] };
}

/** Returns the blocks of `lines` in reading order, and updates `table`. */
export function buildRegionBlocks(
  lines: TextLine[],
  page: PageContext,
  table: OpenTable,
): DraftBlock[] {
  const regions = findRegions(lines, page.separators);
  const rows = new Map<Region, DraftBlock>();
  for (const region of regions) {
    if (region.kind === "row")
      rows.set(region, buildRowBlock(region.cells, page.pageIndex, page.separators));
  }
  const getRow = (index: number): DraftBlock | undefined => {
    const region = regions[index];
    return region && rows.get(region);
  };
  return regions.flatMap((region, index) => {
    const row = getRow(index);
    if (row)
      return readRow(row, getRow(index - 1), getRow(index + 1) ?? getRow(index + 2), page, table);
    return region.kind === "flow" ? readFlow(region.lines, page, table) : [];
  });
}

function readFlow(lines: TextLine[], page: PageContext, table: OpenTable): DraftBlock[] {
  const blocks = buildFlowBlocks(lines, page.pageIndex, page.body);
  const box = getBoundingBox(lines);
  const continuedCell = table.proseCells.findLast(
    (cell) => box.x >= cell.box.x - COLUMN_TOLERANCE_PT,
  );
  if (continuedCell && getHorizontalOverlap(continuedCell.box, box) > 0) {
    return assignScope(blocks, continuedCell.scope);
  }
  table.proseCells = [];
  if (lines.length > MAX_TABLE_NOTE_LINE_COUNT) Object.assign(table, createOpenTable());
  return blocks;
}

function readRow(
  row: DraftBlock,
  previousRow: DraftBlock | undefined,
  nextRow: DraftBlock | undefined,
  page: PageContext,
  table: OpenTable,
): DraftBlock[] {
  if (isPairedHeaderRow(row)) {
    const headings = row.cells.map((cell) => createScopedHeading(cell, page));
    table.headers = [];
    table.pairedHeadings = headings.filter((heading) => findGenericRole(heading.text));
    return headings;
  }
  if (table.pairedHeadings.length > 0 || isProseRow(row)) return expandProseRow(row, page, table);
  table.proseCells = [];
  const followsHeader = previousRow?.isHeaderRow === true;
  row.isHeaderRow = isHeaderRow(row.cells, nextRow?.cells ?? [], !previousRow);
  if (row.isHeaderRow) table.headers = stackHeaders(followsHeader ? table.headers : [], row.cells);
  else if (!assignColumnHeaders(row, table.headers)) table.headers = [];
  return [row];
}

/** Reads each cell as running text under its row's label and its column's paired heading. */
function expandProseRow(row: DraftBlock, page: PageContext, table: OpenTable): DraftBlock[] {
  const blocks: DraftBlock[] = [];
  table.proseCells = [];
  for (const [index, cell] of row.cells.entries()) {
    const box = getBoundingBox(cell.lines);
    const columnHeadings = table.pairedHeadings
      .filter((heading) => getHorizontalOverlap(heading.column, cell.box) > 0)
      .slice(0, 1);
    if (index === 0 && columnHeadings.length === 0 && isRowLabel(cell)) {
      blocks.push(createScopedHeading(cell, page));
      continue;
    }
    const rowHeader = blocks[0]?.scope ? blocks[0] : null;
    const rowHeadings = rowHeader?.kind === "heading" ? [rowHeader] : [];
    const scope = { headings: [...rowHeadings, ...columnHeadings], rowHeader };
    const cellBlocks = buildRegionBlocks(cell.fragments, page, createOpenTable());
    blocks.push(...cellBlocks);
    // Without any heading the table is only a frame around the page's columns.
    if (scope.headings.length === 0) continue;
    assignScope(cellBlocks, scope);
    if (index > 0) table.proseCells.push({ box, scope });
  }
  return blocks;
}

/** The heading governs only the cells that name it, not the text after the table. */
function createScopedHeading(cell: DraftCell, page: PageContext): DraftBlock {
  const heading = createDraftBlock("heading", cell.lines, page.pageIndex, cell.box);
  heading.scope = { headings: [], rowHeader: null };
  return heading;
}

function assignScope(blocks: DraftBlock[], scope: CellScope): DraftBlock[] {
  const innerScopes = new Set(blocks.flatMap((block) => block.scope ?? []));
  for (const innerScope of innerScopes) innerScope.headings.unshift(...scope.headings);
  for (const block of blocks) block.scope ??= scope;
  return blocks;
}
