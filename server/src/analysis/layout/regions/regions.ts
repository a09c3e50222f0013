import type { Separators } from "../lines/separators.ts";
import {
  groupByBaseline,
  groupIntoColumns,
  groupIntoStrips,
  type Strip,
  type TextLine,
} from "../lines/text-line.ts";
import { startsInLowercase } from "../text-patterns.ts";
import { findColumnBreakIndex, isColumnBreak } from "./column-breaks.ts";
import { findTallestGutter } from "./gutters.ts";
import { isProse } from "./row-evidence.ts";
import { splitAtTitles, splitIntoBands } from "./table-bands.ts";
import { splitIntoRows } from "./table-rows.ts";

/** Bounds the work on a page of scattered words. Real pages nest about ten deep. */
const MAX_DEPTH = 40;

/** Text in one column, or one table row with its cells from left to right. */
type Region = { kind: "flow"; lines: TextLine[] } | { kind: "row"; cells: TextLine[][] };

/**
 * Cuts lines into regions in reading order. The tallest gutter divides them into the part above
 * it, the columns or table along it and the part below it, and each part is cut again.
 */
export function findRegions(lines: TextLine[], separators: Separators, depth = 0): Region[] {
  if (lines.length === 0) return [];
  const strips = groupIntoStrips(lines);
  const gutter = depth < MAX_DEPTH ? findTallestGutter(strips, separators) : null;
  if (!gutter) return [{ kind: "flow", lines }];
  const { startIndex, endIndex } = gutter;
  return [
    ...findRegions(getLines(strips.slice(0, startIndex)), separators, depth + 1),
    ...findColumnRegions(getLines(strips.slice(startIndex, endIndex)), separators, depth + 1),
    ...findRegions(getLines(strips.slice(endIndex)), separators, depth + 1),
  ];
}

function getLines(strips: Strip[]): TextLine[] {
  return strips.flatMap((strip) => strip.lines);
}

function findColumnRegions(lines: TextLine[], separators: Separators, depth: number): Region[] {
  const columns = groupIntoColumns(lines);
  const breakIndex = findColumnBreakIndex(columns, separators);
  if (breakIndex === -1) return findTableRegions(lines, separators, depth);
  return [columns.slice(0, breakIndex), columns.slice(breakIndex)].flatMap((side) =>
    findRegions(side.flat(), separators, depth),
  );
}

function findTableRegions(lines: TextLine[], separators: Separators, depth: number): Region[] {
  const bands = splitIntoBands(lines, separators);
  return bands.flatMap((band) => {
    const parts = band.isRow ? [] : splitAtTitles(band.lines);
    if (parts.length > 1 || (!band.isRow && bands.length > 1)) {
      return parts.flatMap((part) => findRegions(part, separators, depth));
    }
    const rows =
      band.isRow && isOneRow(band.lines, separators) ? [band.lines] : splitIntoRows(band);
    return joinSingleCellRows(rows).flatMap((cells) =>
      cells.length > 1 ? splitGroupTitles(cells) : findRegions(cells.flat(), separators, depth),
    );
  });
}

/** Cells of running text stay whole, even where their paragraphs happen to start level. */
function isOneRow(lines: TextLine[], separators: Separators): boolean {
  const columns = groupIntoColumns(lines);
  const [left, right] = columns;
  if (!left || !right || columns.filter(isProse).length > 1) return true;
  return columns.length === 2 && isColumnBreak(left, right, separators);
}

/** Returns the cells of each row. Consecutive rows of one cell are running text, and become one. */
function joinSingleCellRows(rows: TextLine[][]): TextLine[][][] {
  const cellsByRow: TextLine[][][] = [];
  for (const row of rows) {
    const cells = groupIntoColumns(row);
    const previousCells = cellsByRow.at(-1);
    const joinedCells =
      cells.length === 1 && previousCells?.length === 1
        ? groupIntoColumns([...previousCells.flat(), ...row])
        : [];
    if (joinedCells.length === 1) cellsByRow.splice(-1, 1, joinedCells);
    else cellsByRow.push(cells);
  }
  return cellsByRow;
}

/** A title such as "Maximum amount" above several column headers would merge them into one cell. */
function splitGroupTitles(cells: TextLine[][]): Region[] {
  const titles: TextLine[][] = [];
  const splitCells = cells.flatMap((cell) => {
    const [title = [], ...lowerLines] = groupByBaseline(cell);
    const columns = groupIntoColumns(lowerLines.flat());
    const isGroup =
      title.length === 1 &&
      columns.length > 1 &&
      columns.every((column) =>
        column.some((line) => line.isBold && !startsInLowercase(line.text)),
      );
    if (!isGroup) return [cell];
    titles.push(title);
    return columns;
  });
  const row: Region = { kind: "row", cells: splitCells };
  if (titles.length === 0) return [row];
  return [
    titles.length > 1 ? { kind: "row", cells: titles } : { kind: "flow", lines: titles.flat() },
    row,
  ];
}
