import { isColumnBreak } from "./column-breaks.ts";
import {
  getBottom,
  getBoundingBox,
  getCenterX,
  getCenterY,
  getHorizontalOverlap,
  getRight,
} from "./geometry.ts";
import { coversCoordinate, type Separators, sliceSeparators } from "./separators.ts";
import {
  getLineGapEm,
  groupIntoColumns,
  groupIntoStrips,
  hasRoomForNextWord,
  isSameFontSize,
  isValueLine,
  type Strip,
  type TextLine,
} from "./text-line.ts";
import { endsMidPhrase, startsInLowercase } from "./text-patterns.ts";

/** Shorter rules underline words. */
const MIN_ROW_RULE_WIDTH_RATIO = 0.5;
const MIN_RULED_BAND_COUNT = 3;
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
  const columnRights = groupIntoColumns(lines).map((column) => getRight(getBoundingBox(column)));
  const bands = splitAtRules(lines, separators);
  const isRuled = bands.length >= MIN_RULED_BAND_COUNT;
  return bands.flatMap((band) => {
    const [left, right, ...otherColumns] = groupIntoColumns(band);
    if (!left || !right) return [band];
    if (otherColumns.length === 0 && isColumnBreak(left, right, separators)) return [band];
    const rows: TextLine[][] = [];
    for (const strip of groupIntoStrips(band)) {
      const row = rows.at(-1);
      if (row && !startsRow(strip, row, columnRights, isRuled)) row.push(...strip.lines);
      else rows.push([...strip.lines]);
    }
    return rows;
  });
}

/** A cell that spans several rows, which their rules stop short of, goes to the first of them. */
function splitAtRules(lines: TextLine[], separators: Separators): TextLine[][] {
  const box = getBoundingBox(lines);
  const rules = sliceSeparators(separators.horizontal, box.y, getBottom(box)).filter(
    ({ start, end }) =>
      Math.min(end, getRight(box)) - Math.max(start, box.x) >= MIN_ROW_RULE_WIDTH_RATIO * box.width,
  );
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

function startsRow(
  strip: Strip,
  row: TextLine[],
  columnRights: number[],
  isRuled: boolean,
): boolean {
  const cells = findCellLines(strip, row, columnRights);
  const [firstCell] = cells;
  if (!firstCell || cells.some(continuesPhrase)) return false;
  const hasGap =
    strip.y - getBottom(getBoundingBox(row)) > MAX_WRAP_GAP_EM * firstCell.line.fontHeight;
  const refilledCells = cells.filter((cell) => cell.above);
  if (refilledCells.length >= 2) {
    if (refilledCells.slice(1).some(isNextValue)) return firstCell.isInFirstColumn || !isRuled;
    if (firstCell.above?.text.endsWith(":") && firstCell.line.text.endsWith(":")) return true;
    if (isRuled) return false;
    if (hasGap) return firstCell.isInFirstColumn;
    const isWrappedHeader = cells.every(
      ({ line, above }) => line.isBold && above?.isBold !== false,
    );
    return firstCell.isInFirstColumn && !isWrappedHeader && refilledCells.some(followsLineBreak);
  }
  if (isRuled || !firstCell.isInFirstColumn) return false;
  return hasGap || followsLineBreak(firstCell);
}

function findCellLines(strip: Strip, row: TextLine[], columnRights: number[]): CellLine[] {
  return groupIntoColumns(strip.lines).map((cell) => {
    const line = cell.reduce((top, candidate) => (candidate.y < top.y ? candidate : top));
    const columnIndex = columnRights.findIndex((right) => right >= getRight(line));
    return {
      line,
      above: row.findLast((candidate) => getHorizontalOverlap(candidate, line) > 0),
      columnRight: columnRights[columnIndex] ?? getRight(line),
      isInFirstColumn: columnIndex === 0,
    };
  });
}

function continuesPhrase({ line, above }: CellLine): boolean {
  if (!above || line.marker || getLineGapEm(above, line) > MAX_WRAP_GAP_EM) return false;
  return startsInLowercase(line.text) || endsMidPhrase(above.text);
}

function isNextValue({ line, above }: CellLine): boolean {
  return above !== undefined && isValueLine(above) && isValueLine(line);
}

/** True when `line` can't be the wrapped rest of the line above it. */
function followsLineBreak({ line, above, columnRight }: CellLine): boolean {
  if (!above || line.text.startsWith("(")) return false;
  return (
    getLineGapEm(above, line) > MAX_WRAP_GAP_EM ||
    above.isBold !== line.isBold ||
    !isSameFontSize(above.fontHeight, line.fontHeight) ||
    hasRoomForNextWord(above, line, columnRight)
  );
}
