import { getBoundingBox, getCenterX } from "../geometry.ts";
import type { BodyStyle } from "../lines/body-style.ts";
import type { Separators } from "../lines/separators.ts";
import { isLargerFont, type TextLine } from "../lines/text-line.ts";
import { findRegions } from "../regions/regions.ts";
import { startsInLowercase } from "../text-patterns.ts";
import {
  type CellScope,
  createDraftBlock,
  type DraftBlock,
  type DraftCell,
} from "./draft-block.ts";
import { buildFlowBlocks } from "./flow-blocks.ts";
import { isHeaderRow } from "./header-rows.ts";
import {
  addBodyRow,
  addHeaderRow,
  closeTable,
  createOpenTable,
  createPairedColumns,
  findContainingColumn,
  fitsProseColumns,
  interruptTable,
  isPairedTable,
  type OpenTable,
} from "./open-table.ts";
import {
  findOverlongCell,
  getTitleLines,
  isPairedHeaderRow,
  isProseRow,
  isRowLabel,
} from "./prose-rows.ts";
import { buildCells, createRowBlock } from "./row-blocks.ts";

interface PageContext {
  pageIndex: number;
  separators: Separators;
  body: BodyStyle;
}

/** Returns the blocks of `lines` in reading order, and updates `table`. */
export function buildRegionBlocks(
  lines: TextLine[],
  page: PageContext,
  table: OpenTable,
): DraftBlock[] {
  const regions = findRegions(lines, page.separators);
  const cellsByRegion = regions.map((region) =>
    region.kind === "row" ? buildCells(region.cells, page.separators) : null,
  );
  const blocks: DraftBlock[] = [];
  for (const [index, region] of regions.entries()) {
    if (region.kind === "flow") {
      blocks.push(...readFlow(region.lines, page, table));
    } else {
      const row = createRowBlock(cellsByRegion[index] ?? [], page.pageIndex);
      // A section title may stand between the header row and the first values.
      const nextCells = cellsByRegion[index + 1] ?? cellsByRegion[index + 2] ?? [];
      blocks.push(...readRow(row, blocks.at(-1), nextCells, page, table));
    }
  }
  return blocks;
}

/** Text within a column of an open prose table is a cell of that column, up to any title. */
function readFlow(lines: TextLine[], page: PageContext, table: OpenTable): DraftBlock[] {
  const blocks = buildFlowBlocks(lines, page.pageIndex, page.body);
  const titleIndex = blocks.findIndex(
    (block) => block.kind === "heading" && isLargerFont(block.fontHeight, page.body.fontHeight),
  );
  const column = findContainingColumn(table, getBoundingBox(lines));
  if (column) assignScope(titleIndex === -1 ? blocks : blocks.slice(0, titleIndex), column.scope);

  if (titleIndex !== -1) closeTable(table);
  else if (!column) interruptTable(table, blocks);
  return blocks;
}

function readRow(
  row: DraftBlock,
  previous: DraftBlock | undefined,
  nextCells: DraftCell[],
  page: PageContext,
  table: OpenTable,
): DraftBlock[] {
  if (isPairedHeaderRow(row, nextCells))
    return openPairedTable(row, !previous, nextCells, page, table);
  if (isPairedTable(table) && !fitsProseColumns(table, row)) closeTable(table);
  if (isPairedTable(table) || isProseRow(row, page.body)) return expandProseRow(row, page, table);

  table.proseColumns = [];
  const noteCell = findOverlongCell(row);
  if (noteCell) {
    const shortRow = createRowBlock(
      row.cells.filter((cell) => cell !== noteCell),
      page.pageIndex,
    );
    addBodyRow(table, shortRow);
    const notes = readCell(noteCell, page);
    assignScope(notes, { headings: [], rowHeader: shortRow });
    return [shortRow, ...notes];
  }
  const followsHeader = previous?.isHeaderRow ?? false;
  row.isHeaderRow = isHeaderRow(
    row.cells,
    nextCells,
    followsHeader || previous?.kind !== "table_row",
  );
  if (row.isHeaderRow) addHeaderRow(table, row, followsHeader);
  else addBodyRow(table, row);
  return [row];
}

function openPairedTable(
  row: DraftBlock,
  isAtPageTop: boolean,
  nextCells: DraftCell[],
  page: PageContext,
  table: OpenTable,
): DraftBlock[] {
  const headings = row.cells.map((cell) => createCellHeading(getTitleLines(cell), cell, page));
  table.headers = [];
  table.proseColumns = createPairedColumns(
    headings,
    nextCells,
    isAtPageTop ? table.proseColumns : [],
  );
  const notes = row.cells.flatMap((cell) =>
    readFlow(cell.lines.slice(getTitleLines(cell).length), page, table),
  );
  return [...headings, ...notes];
}

/** Reads each cell as running text under its row's label and its column's paired heading. */
function expandProseRow(row: DraftBlock, page: PageContext, table: OpenTable): DraftBlock[] {
  const isPaired = isPairedTable(table);
  const continuesRow = startsInLowercase(row.text) && !row.marker;
  if (!isPaired) table.proseColumns = [];
  const blocks: DraftBlock[] = [];
  for (const [index, cell] of row.cells.entries()) {
    const centerX = getCenterX(cell.box);
    const column = table.proseColumns.find(({ start, end }) => start <= centerX && centerX < end);
    if (index === 0 && !column && isRowLabel(cell, page.body)) {
      blocks.push(createCellHeading(cell.lines, cell, page));
      continue;
    }
    const rowHeader = blocks[0]?.scope ? blocks[0] : null;
    const headings = [rowHeader, column?.heading].flatMap((block) =>
      block?.kind === "heading" ? block : [],
    );
    const cellBlocks = readCell(cell, page);
    blocks.push(...cellBlocks);
    // Two cells without a heading are only a frame around the page's columns.
    if (headings.length === 0 && row.cells.length === 2) continue;

    const scope = column && continuesRow ? column.scope : { headings, rowHeader };
    assignScope(cellBlocks, scope);
    if (column) column.scope = scope;
    else if (index > 0 && !isPaired) {
      const end = row.cells[index + 1]?.box.x ?? Infinity;
      table.proseColumns.push({ start: cell.box.x, end, heading: null, scope });
    }
  }
  return blocks;
}

function readCell(cell: DraftCell, page: PageContext): DraftBlock[] {
  return buildRegionBlocks(cell.fragments, page, createOpenTable());
}

/** The heading governs only the cells that name it, not the text after the table. */
function createCellHeading(lines: TextLine[], cell: DraftCell, page: PageContext): DraftBlock {
  const heading = createDraftBlock("heading", lines, page.pageIndex, cell.box);
  heading.scope = { headings: [], rowHeader: null };
  return heading;
}

function assignScope(blocks: DraftBlock[], scope: CellScope): void {
  const innerScopes = new Set(blocks.flatMap((block) => block.scope ?? []));
  for (const innerScope of innerScopes) innerScope.headings.unshift(...scope.headings);
  for (const block of blocks) block.scope ??= scope;
}
