import type { Box } from "../quote.types.ts";
import { isColumnBreak, isProse } from "./column-breaks.ts";
import {
  getBottom,
  getBoundingBox,
  getCenterX,
  getCenterY,
  getHorizontalOverlap,
  getRight,
} from "./geometry.ts";
import {
  coversCoordinate,
  type Separator,
  type Separators,
  sliceSeparators,
} from "./separators.ts";
import {
  getLineGapEm,
  groupByBaseline,
  groupIntoColumns,
  groupIntoStrips,
  hasRoomForNextWord,
  isSameFontSize,
  isValueLine,
  type Strip,
  type TextLine,
} from "./text-line.ts";
import { containsMoney, endsMidPhrase, startsInLowercase } from "./text-patterns.ts";

const MIN_ROW_RULE_WIDTH_RATIO = 0.85;
/** A gap this tall separates rows even inside a ruled box. */
const MIN_BOXED_ROW_GAP_EM = 1.6;
const MIN_RULED_BAND_COUNT = 3;
const MIN_GROUPED_ROW_COUNT = 3;
const MAX_WRAP_GAP_EM = 0.6;

/** The top line of a cell in a strip, and the line above it in the row so far. */
interface CellLine {
  line: TextLine;
  above: TextLine | undefined;
  columnRight: number;
  isInFirstColumn: boolean;
}

/** Splits the lines of a table into rows: first at its rules, then where all cells start anew. */
export function splitIntoRows(lines: TextLine[], separators: Separators): TextLine[][] {
  const columns = groupIntoColumns(lines).map(getBoundingBox);
  const bands = splitAtRules(lines, findRowRules(columns, separators));
  const hasRules = bands.length >= MIN_RULED_BAND_COUNT;
  return bands.flatMap((band) => {
    const bandColumns = groupIntoColumns(band);
    const [left, right] = bandColumns;
    if (!left || !right) return [band];
    if (bandColumns.length === 2 && isColumnBreak(left, right, separators)) return [band];
    // Some tables rule off groups of rows only.
    const isRuled = hasRules && countLabelledValues(band) < MIN_GROUPED_ROW_COUNT;
    if (isRuled && bandColumns.filter(isProse).length > 1) return [band];
    const rows: TextLine[][] = [];
    for (const strip of groupIntoStrips(band)) {
      const row = rows.at(-1);
      if (row && !startsRow(strip, row, columns, isRuled)) row.push(...strip.lines);
      else rows.push([...strip.lines]);
    }
    return rows;
  });
}

function countLabelledValues(lines: TextLine[]): number {
  return groupByBaseline(lines).filter(
    ([label, ...values]) =>
      label && !isValueLine(label) && !startsInLowercase(label.text) && values.some(isValueLine),
  ).length;
}

/** A row rule runs under several columns or, in pieces, under nearly all. Others underline words. */
function findRowRules(columns: Box[], separators: Separators): Separator[] {
  const table = getBoundingBox(columns);
  const getOverlap = ({ start, end }: Separator, box: Box): number =>
    Math.max(Math.min(end, getRight(box)) - Math.max(start, box.x), 0);
  const rules = sliceSeparators(separators.horizontal, table.y, getBottom(table));
  const widthByPosition = new Map<number, number>();
  for (const rule of rules) {
    widthByPosition.set(
      rule.position,
      (widthByPosition.get(rule.position) ?? 0) + getOverlap(rule, table),
    );
  }
  const spanningRules = rules.filter(
    (rule) =>
      columns.filter((column) => getOverlap(rule, column) > 0).length > 1 ||
      (widthByPosition.get(rule.position) ?? 0) >= MIN_ROW_RULE_WIDTH_RATIO * table.width,
  );
  const positions = new Set(spanningRules.map((rule) => rule.position));
  return rules.filter((rule) => positions.has(rule.position));
}

/** A cell that spans several rows, which their rules stop short of, goes to the first of them. */
function splitAtRules(lines: TextLine[], rules: Separator[]): TextLine[][] {
  const bands = Array.from({ length: rules.length + 1 }, (): TextLine[] => []);
  for (const line of lines) {
    const isInRuledColumn = rules.some((rule) => coversCoordinate(rule, getCenterX(line)));
    const ruleIndex = rules.findLastIndex(
      (rule) =>
        rule.position < getCenterY(line) &&
        (!isInRuledColumn || coversCoordinate(rule, getCenterX(line))),
    );
    bands[ruleIndex + 1]?.push(line);
  }
  return bands.filter((band) => band.length > 0);
}

function startsRow(strip: Strip, row: TextLine[], columns: Box[], isRuled: boolean): boolean {
  const cells = findCellLines(strip, row, columns);
  const [firstCell] = cells;
  if (!firstCell || cells.some(continuesPhrase)) return false;
  if (followsBoldHeader(strip, row)) return true;
  const gapEm = (strip.y - getBottom(getBoundingBox(row))) / firstCell.line.fontHeight;
  const refilledCells = cells.filter((cell) => cell.above);
  const hasLabel = firstCell.isInFirstColumn || (cells.length > 1 && !isValueLine(firstCell.line));
  if (hasLabel && cells.length > 1 && gapEm >= MIN_BOXED_ROW_GAP_EM) return true;

  if (refilledCells.length < 2) {
    if (cells.length > 1 && changesStyle(firstCell) && !row.some(isValueLine)) return true;
    return !isRuled && hasLabel && (gapEm > MAX_WRAP_GAP_EM || followsLineBreak(firstCell));
  }
  if (refilledCells.slice(1).some(isNextValue)) return hasLabel || !isRuled;
  if (firstCell.above?.text.endsWith(":") && firstCell.line.text.endsWith(":")) return true;
  if (isRuled || !hasLabel) return false;
  const isWrappedHeader = cells.every(({ line, above }) => line.isBold && above?.isBold !== false);
  return gapEm > MAX_WRAP_GAP_EM || (!isWrappedHeader && refilledCells.some(followsLineBreak));
}

/** Bold labels that end in a colon keep the values below them. */
function followsBoldHeader(strip: Strip, row: TextLine[]): boolean {
  return (
    row.every((line) => line.isBold && !line.text.endsWith(":") && !isValueLine(line)) &&
    strip.lines.every((line) => !line.isBold) &&
    groupIntoColumns(row).length > 1
  );
}

function changesStyle({ line, above }: CellLine): boolean {
  return (
    above !== undefined &&
    (above.isBold !== line.isBold ||
      above.color !== line.color ||
      !isSameFontSize(above.fontHeight, line.fontHeight))
  );
}

function findCellLines(strip: Strip, row: TextLine[], columns: Box[]): CellLine[] {
  return groupIntoColumns(strip.lines).map((cell) => {
    const line = cell.reduce((top, candidate) => (candidate.y < top.y ? candidate : top));
    const columnIndex = columns.findIndex((column) => getRight(column) >= getCenterX(line));
    return {
      line,
      above: row.findLast((candidate) => getHorizontalOverlap(candidate, line) > 0),
      columnRight: getRight(columns[columnIndex] ?? line),
      isInFirstColumn: columnIndex === 0,
    };
  });
}

function continuesPhrase({ line, above }: CellLine): boolean {
  if (!above || line.marker || getLineGapEm(above, line) > MAX_WRAP_GAP_EM) return false;
  return startsInLowercase(line.text) || line.text.startsWith("(") || endsMidPhrase(above.text);
}

function isNextValue({ line, above }: CellLine): boolean {
  const startsWithValue = (candidate: TextLine): boolean =>
    isValueLine(candidate) || containsMoney(candidate.words[0]?.text ?? "");
  return above !== undefined && startsWithValue(above) && startsWithValue(line);
}

/** True when the cell's line can't be the wrapped rest of the line above it. */
function followsLineBreak(cell: CellLine): boolean {
  const { line, above, columnRight } = cell;
  if (!above) return false;
  return (
    line.marker !== null ||
    getLineGapEm(above, line) > MAX_WRAP_GAP_EM ||
    changesStyle(cell) ||
    hasRoomForNextWord(above, line, columnRight)
  );
}
