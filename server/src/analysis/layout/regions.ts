import { isColumnBreak } from "./column-breaks.ts";
import { findTallestGutter } from "./gutters.ts";
import type { Separators } from "./separators.ts";
import { splitIntoRows } from "./table-rows.ts";
import {
  groupByBaseline,
  groupIntoColumns,
  groupIntoStrips,
  type Strip,
  type TextLine,
} from "./text-line.ts";
import { startsInLowercase } from "./text-patterns.ts";

/** Bounds the work on a page of scattered words. Real pages nest about ten deep. */
const MAX_DEPTH = 40;

/** Text in one column, or one table row with its cells from left to right. */
export type Region = { kind: "flow"; lines: TextLine[] } | { kind: "row"; cells: TextLine[][] };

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
  const breakIndex = columns.findIndex((column, index) => {
    const previous = columns[index - 1];
    return previous && isColumnBreak(previous, column, separators);
  });
  if (breakIndex === -1) return findTableRegions(lines, separators, depth);
  return [columns.slice(0, breakIndex), columns.slice(breakIndex)].flatMap((side) =>
    findRegions(side.flat(), separators, depth),
  );
}

/** Consecutive rows of one cell are running text between the table's real rows. */
function findTableRegions(lines: TextLine[], separators: Separators, depth: number): Region[] {
  const regions: Region[] = [];
  for (const row of splitIntoRows(lines, separators)) {
    const cells = groupIntoColumns(row);
    const previous = regions.at(-1);
    if (cells.length > 1) regions.push(...splitGroupTitles(cells));
    else if (previous?.kind === "flow" && isOneColumn([...previous.lines, ...row])) {
      previous.lines.push(...row);
    } else regions.push({ kind: "flow", lines: row });
  }
  return regions.flatMap((region) =>
    region.kind === "flow" ? findRegions(region.lines, separators, depth) : region,
  );
}

function isOneColumn(lines: TextLine[]): boolean {
  return groupIntoColumns(lines).length === 1;
}

/** A title such as "Maximum amount" above several column headers would merge them into one cell. */
function splitGroupTitles(cells: TextLine[][]): Region[] {
  const titles: Region[] = [];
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
    titles.push({ kind: "flow", lines: title });
    return columns;
  });
  return [...titles, { kind: "row", cells: splitCells }];
}
