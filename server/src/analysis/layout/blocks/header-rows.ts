import { isAccentColor } from "../colors.ts";
import { getHorizontalOverlap } from "../geometry.ts";
import { isLargerFont, isValueLine } from "../lines/text-line.ts";
import { containsMoney, countWords, isUppercase } from "../text-patterns.ts";
import type { DraftCell } from "./draft-block.ts";

const MAX_MEAN_HEADER_WORD_COUNT = 12;
const DIGIT = /\d/;
const STATEMENT = /: |\p{Ll}{5}\.$/u;
const COLUMN_NAME =
  /^(?:sections?|benefits?|cover(?:ages?)?|covered|not covered|description|items?|events?|limits?|sums? insured|excess(?:es)?|deductibles?|premiums?|amounts?|cost|(?:this|last|previous|next) year)\W*$/i;

/** Decides whether `cells` name the columns of `nextCells`, the row below them. */
export function isHeaderRow(
  cells: DraftCell[],
  nextCells: DraftCell[],
  isFirstRow: boolean,
): boolean {
  const [firstCell, nextFirstCell] = [cells[0], nextCells[0]];
  if (!firstCell || !nextFirstCell) return false;
  if (firstCell.text.endsWith(":") || !cells.every(canBeHeaderCell)) return false;
  const wordCount = cells.reduce((count, cell) => count + countWords(cell.text), 0);
  if (wordCount > MAX_MEAN_HEADER_WORD_COUNT * cells.length) return false;
  if (cells.every((cell) => COLUMN_NAME.test(cell.text))) return true;

  const columns = cells.slice(1).flatMap((header) => {
    const cell = nextCells.find((candidate) => getHorizontalOverlap(header.box, candidate.box) > 0);
    return cell ? { header, cell } : [];
  });
  if (columns.length === 0) return false;
  const isAboveValues = columns.some(({ cell }) => cell.lines.some(isValueLine));
  if (
    cells.length === nextCells.length &&
    nextCells.every((cell) => containsMoney(cell.lines[0]?.text ?? ""))
  )
    return true;
  if (!isFirstRow) {
    const hasBolderLabel = isBoldCell(firstCell) && !isBoldCell(nextFirstCell);
    const isSetApart = cells.every(isBoldCell)
      ? cells.length > 2 || hasBolderLabel
      : cells.length > 2 && hasBolderLabel;
    return isAboveValues && isSetApart;
  }
  const hasCornerCell = getHorizontalOverlap(firstCell.box, nextFirstCell.box) > 0;
  const isAboveHeaders = nextCells.length > cells.length && nextCells.every(canBeHeaderCell);
  if (isAboveHeaders && (cells.length > 2 || !hasCornerCell)) return true;
  const hasOneStyle =
    new Set(cells.map((cell) => isUppercase(cell.text) || isBoldCell(cell))).size === 1;
  const isSetApart = columns.every(({ header, cell }) => isEmphasized(header, cell));
  if (isSetApart && (cells.length > 2 || hasOneStyle)) return true;

  if (cells.every(isBoldCell)) return isAboveValues || cells.length > 2;
  // Two plain cells are more often a label and its value.
  return isAboveValues && (cells.length > 2 || !hasCornerCell);
}

function canBeHeaderCell({ text, lines }: DraftCell): boolean {
  if (COLUMN_NAME.test(text)) return true;
  const [firstLine, secondLine] = lines;
  const isLabelAboveValue =
    firstLine &&
    secondLine &&
    (isLargerFont(secondLine.fontHeight, firstLine.fontHeight) ||
      (secondLine.isBold && !firstLine.isBold));
  if (isLabelAboveValue) return false;
  const hasSymbol = firstLine?.marker && firstLine.marker.kind !== "number";
  return !hasSymbol && !containsMoney(text) && !lines.every(isValueLine) && !STATEMENT.test(text);
}

function isBoldCell(cell: DraftCell): boolean {
  return cell.lines.every((line) => line.isBold);
}

function isEmphasized(header: DraftCell, cell: DraftCell): boolean {
  const [headerLine, cellLine] = [header.lines[0], cell.lines[0]];
  if (!headerLine || !cellLine) return false;
  return (
    (headerLine.isBold && !isBoldCell(cell)) ||
    (headerLine.color !== cellLine.color && isAccentColor(headerLine.color)) ||
    (isUppercase(header.text) && !DIGIT.test(header.text) && !isUppercase(cell.text))
  );
}
