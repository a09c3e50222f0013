import type { Box } from "../../quote.types.ts";
import {
  getBottom,
  getBoundingBox,
  getCenterX,
  getHorizontalOverlap,
  getRight,
} from "../geometry.ts";
import {
  getLineGapEm,
  groupIntoColumns,
  groupIntoStrips,
  hasRoomForNextWord,
  isSameFontSize,
  isValueLine,
  MAX_WRAP_GAP_EM,
  type Strip,
  type TextLine,
} from "../lines/text-line.ts";
import {
  containsMoney,
  endsMidPhrase,
  startsInLowercase,
  startsWithLabel,
  startsWithLimit,
} from "../text-patterns.ts";
import type { Band } from "./table-bands.ts";

/** A line that starts in lowercase continues its cell over a wider gap. */
const MAX_PHRASE_GAP_EM = 1.1;
/** A gap this tall separates rows even inside a ruled box. */
const MIN_BOXED_ROW_GAP_EM = 1.6;

/** The top line of a cell in a strip, and the line above it in the row so far. */
interface CellLine {
  line: TextLine;
  above: TextLine | undefined;
  columnRight: number;
  isInFirstColumn: boolean;
}

/** Splits a band where its cells start anew. Inside the rules of a row that takes more evidence. */
export function splitIntoRows({ lines, isRow }: Band): TextLine[][] {
  const columns = groupIntoColumns(lines).map(getBoundingBox);
  const rows: TextLine[][] = [];
  for (const strip of groupIntoStrips(lines)) {
    const row = rows.at(-1);
    if (row && !startsRow(strip, row, columns, isRow)) row.push(...strip.lines);
    else rows.push([...strip.lines]);
  }
  return rows;
}

function startsRow(strip: Strip, row: TextLine[], columns: Box[], isRuled: boolean): boolean {
  const cells = findCellLines(strip, row, columns);
  const [label] = cells;
  if (!label) return false;
  if (isNextEntry(label, cells.slice(1)) && !isRuled) return true;
  if (cells.some(continuesPhrase)) return false;
  if (followsBoldHeader(strip, row) || followsTitle(label.line, row)) return true;

  const gapEm = (strip.y - getBottom(getBoundingBox(row))) / label.line.fontHeight;
  const hasGap = gapEm > MAX_WRAP_GAP_EM;
  const hasLabel = label.isInFirstColumn || (cells.length > 1 && !isValueLine(label.line));
  if (hasLabel && cells.length > 1 && gapEm >= MIN_BOXED_ROW_GAP_EM) return true;

  const refilledCells = cells.filter((cell) => cell.above);
  if (refilledCells.length < 2) return !isRuled && hasLabel && (hasGap || followsLineBreak(label));
  if (refilledCells.slice(1).some(isNextValue)) {
    const isFullRow = cells.length >= groupIntoColumns(row).length || !label.isInFirstColumn;
    return (hasLabel || !isRuled) && (isFullRow || followsLineBreak(label));
  }
  if (label.above?.text.endsWith(":") && label.line.text.endsWith(":")) return true;
  if (isRuled || !hasLabel) return false;
  const isWrappedHeader = cells.every(({ line, above }) => line.isBold && above?.isBold !== false);
  return (
    hasGap ||
    (!isWrappedHeader && !cells.some(followsOpenPhrase) && refilledCells.some(followsLineBreak))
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

/**
 * True for an entry that can't be the rest of the one above, even with a cell in lowercase: it has
 * its own colon, or a limit such as "up to $40" beside an amount that stands under another.
 */
function isNextEntry(label: CellLine, values: CellLine[]): boolean {
  if (!label.isInFirstColumn || values.length === 0 || followsOpenPhrase(label)) return false;
  if (label.line.text.endsWith(":") && label.above?.text.endsWith(":"))
    return !values.some(continuesPhrase);
  if (continuesPhrase(label)) return false;
  if (values.some((cell) => cell.line.text.startsWith(":") && isNextValue(cell))) return true;
  const lowercaseValues = values.filter(continuesPhrase);
  return (
    lowercaseValues.length > 0 &&
    lowercaseValues.every(({ line }) => startsWithLimit(line.text)) &&
    values.some((cell) => !continuesPhrase(cell) && isNextValue(cell))
  );
}

/** Bold labels that end in a colon keep the values below them. */
function followsBoldHeader(strip: Strip, row: TextLine[]): boolean {
  return (
    row.every((line) => line.isBold && !line.text.endsWith(":") && !isValueLine(line)) &&
    strip.lines.every((line) => !line.isBold) &&
    groupIntoColumns(row).length > 1
  );
}

/** A larger bold line is a table's title, also when no rule divides it from the first row. */
function followsTitle(line: TextLine, row: TextLine[]): boolean {
  return row.every(
    ({ isBold, fontHeight }) =>
      isBold && fontHeight > line.fontHeight && !isSameFontSize(fontHeight, line.fontHeight),
  );
}

function continuesPhrase({ line, above }: CellLine): boolean {
  if (!above || line.marker || getLineGapEm(above, line) > MAX_PHRASE_GAP_EM) return false;
  const isNextAnswer = line.words.length === 1 && isValueLine(line) && isValueLine(above);
  if (isNextAnswer || above.text.endsWith(".")) return false;
  return startsInLowercase(line.text) || line.text.startsWith("(");
}

function followsOpenPhrase({ line, above }: CellLine): boolean {
  return above !== undefined && !line.marker && endsMidPhrase(above.text);
}

function isNextValue({ line, above }: CellLine): boolean {
  const startsWithValue = (candidate: TextLine): boolean =>
    isValueLine(candidate) ||
    containsMoney(candidate.words[0]?.text ?? "") ||
    candidate.text.startsWith(":");
  return (
    above !== undefined &&
    startsWithValue(above) &&
    startsWithValue(line) &&
    !endsMidPhrase(above.text)
  );
}

/** True when the cell's line can't be the wrapped rest of the line above it. */
function followsLineBreak(cell: CellLine): boolean {
  const { line, above, columnRight } = cell;
  if (!above) return false;
  if (line.marker || startsWithLabel(above.text) || getLineGapEm(above, line) > MAX_WRAP_GAP_EM)
    return true;
  if (above.text.endsWith(".") && startsInLowercase(line.text)) return true;
  const changesStyle =
    above.isBold !== line.isBold ||
    above.color !== line.color ||
    !isSameFontSize(above.fontHeight, line.fontHeight);
  return !followsOpenPhrase(cell) && (changesStyle || hasRoomForNextWord(above, line, columnRight));
}
