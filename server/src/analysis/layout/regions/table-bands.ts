import { groupBy } from "../../group-by.ts";
import type { Box } from "../../quote.types.ts";
import { sumBy } from "../../statistics.ts";
import { getBottom, getBoundingBox, getCenterX, getCenterY, getRight } from "../geometry.ts";
import { isTitleLine, measureBodyStyle } from "../lines/body-style.ts";
import {
  coversCoordinate,
  coversWidth,
  type Separator,
  type Separators,
  sliceSeparators,
} from "../lines/separators.ts";
import {
  groupByBaseline,
  groupIntoColumns,
  groupIntoStrips,
  isValueLine,
  type TextLine,
} from "../lines/text-line.ts";
import { startsInLowercase } from "../text-patterns.ts";

const MAX_CELL_PADDING_PT = 16;
const MIN_INTERRUPTED_RULE_RATIO = 0.6;
const MIN_RULED_BAND_COUNT = 3;
const MIN_GROUPED_ROW_COUNT = 3;

/** The lines between two rules of a table. */
export interface Band {
  lines: TextLine[];
  /** False when the rules enclose a group of rows, or the band lies outside them. */
  isRow: boolean;
}

/** A cell that spans several rows, which their rules stop short of, goes to the first of them. */
export function splitIntoBands(lines: TextLine[], separators: Separators): Band[] {
  const rules = findRowRules(groupIntoColumns(lines).map(getBoundingBox), separators);
  const linesByTop = new Map<number, TextLine[]>([[-Infinity, []]]);
  for (const rule of rules) linesByTop.set(rule.position, []);
  for (const line of lines) {
    const columnRules = rules.filter((rule) => coversCoordinate(rule, getCenterX(line)));
    const ruleAbove = (columnRules.length > 0 ? columnRules : rules).findLast(
      (rule) => rule.position < getCenterY(line),
    );
    linesByTop.get(ruleAbove?.position ?? -Infinity)?.push(line);
  }
  const bands = [...linesByTop].filter(([, bandLines]) => bandLines.length > 0);
  return bands.map(([top, bandLines]) => {
    const isEnclosed = top !== -Infinity && top !== rules.at(-1)?.position;
    const isRuledTable = bands.length >= MIN_RULED_BAND_COUNT;
    return { lines: bandLines, isRow: isEnclosed && !holdsSeveralRows(bandLines, isRuledTable) };
  });
}

/** Cuts above each large title, since the tables on either side of it have their own columns. */
export function splitAtTitles(lines: TextLine[]): TextLine[][] {
  const body = measureBodyStyle(lines);
  const parts: TextLine[][] = [];
  for (const strip of groupIntoStrips(lines)) {
    const part = parts.at(-1);
    if (part && !strip.lines.every((line) => isTitleLine(line, body) && !isValueLine(line)))
      part.push(...strip.lines);
    else parts.push(strip.lines);
  }
  return parts;
}

function findRowRules(columns: Box[], separators: Separators): Separator[] {
  const table = getBoundingBox(columns);
  const rules = sliceSeparators(
    separators.horizontal,
    table.y - MAX_CELL_PADDING_PT,
    getBottom(table) + MAX_CELL_PADDING_PT,
  );
  return [...groupBy(rules, (rule) => rule.position).values()]
    .filter((pieces) => isRowRule(pieces, columns, table))
    .flat();
}

/**
 * A row rule runs under several columns, whole or interrupted by merged cells. Other rules
 * underline words, or are what a scan leaves of a faint line and run under no whole column.
 */
function isRowRule(pieces: Separator[], columns: Box[], table: Box): boolean {
  const coveredCount = columns.filter((column) =>
    pieces.some((piece) => coversWidth(piece, column)),
  ).length;
  if (coveredCount !== 1) return coveredCount > 1;
  const getOverlap = ({ start, end }: Separator, box: Box): number =>
    Math.max(Math.min(end, getRight(box)) - Math.max(start, box.x), 0);
  const ruledWidth = sumBy(pieces, (piece) => getOverlap(piece, table));
  return (
    pieces.some((piece) => columns.filter((column) => getOverlap(piece, column) > 0).length > 1) ||
    (pieces.length > 1 && ruledWidth >= MIN_INTERRUPTED_RULE_RATIO * table.width)
  );
}

/** Where most rows have rules, only a column of values shows that a band holds several. */
function holdsSeveralRows(lines: TextLine[], isRuledTable: boolean): boolean {
  const rowStarts = groupByBaseline(lines).filter(([label, ...others]) => {
    if (!label || isValueLine(label) || startsInLowercase(label.text)) return false;
    if (isRuledTable) return others.some(isValueLine);
    return others.some((line) => !startsInLowercase(line.text) || (label.isBold && !line.isBold));
  });
  return rowStarts.length >= MIN_GROUPED_ROW_COUNT;
}
