import { findSentenceRole } from "../../lexicon/role-cues.ts";
import { sumBy } from "../../statistics.ts";
import { isAccentColor } from "../colors.ts";
import { getHorizontalOverlap } from "../geometry.ts";
import { isLargerFont, isValueLine } from "../lines/text-line.ts";
import { containsMoney, countWords, isUppercase } from "../text-patterns.ts";
import type { DraftCell } from "./draft-block.ts";

const MAX_MEAN_HEADER_WORD_COUNT = 12;
const DIGIT = /\d/;
const STATEMENT = /: |\p{Ll}{5}\.$/u;
const COLUMN_NAME =
  /^(?:(?:s[lr]?\.? ?)?no\.|sections?|benefits?|cover(?:ages?)?|covered|not covered|description|items?|events?|limits?|sums? insured|excess(?:es)?|deductibles?|premiums?|amounts?|cost|(?:this|last|previous|next) year)(?: \(\S{1,4}\))?\W*$/i;

/**
 * Decides whether `cells` name the columns of `nextCells`, the row below them. `isFirstRow` is
 * false in the middle of a table, where only a bold row starts a new set of columns.
 */
export function isHeaderRow(
  cells: DraftCell[],
  nextCells: DraftCell[],
  isFirstRow: boolean,
): boolean {
  const [firstCell, nextFirstCell] = [cells[0], nextCells[0]];
  if (!firstCell || !nextFirstCell) return false;
  if (isFirstRow && contrastsCoverWithExclusions(cells)) return true;
  if (!canBeHeaderRow(cells)) return false;
  if (cells.every((cell) => COLUMN_NAME.test(cell.text))) return true;
  const isAboveAmounts = nextCells.every((cell) => containsMoney(cell.lines[0]?.text ?? ""));
  if (isAboveAmounts && cells.length === nextCells.length) return true;

  const columns = pairWithCellsBelow(cells.slice(1), nextCells);
  const isAboveValues = columns.some(({ cell }) => cell.lines.some(isValueLine));
  const isBoldRow = cells.every(isBoldCell);
  // Two cells are more often a label and its value, unless they leave the label column empty.
  const isWide = cells.length > 2 || getHorizontalOverlap(firstCell.box, nextFirstCell.box) <= 0;
  if (!isFirstRow) {
    if (cells.some((cell) => cell.lines.some(isValueLine))) return false;
    const hasBolderLabel = isBoldCell(firstCell) && !isBoldCell(nextFirstCell);
    return (
      isAboveValues &&
      (cells.length > 2 ? isBoldRow || hasBolderLabel : isBoldRow && hasBolderLabel)
    );
  }
  const isSetApart =
    columns.length > 0 && columns.every(({ header, cell }) => isEmphasized(header, cell));
  if (!isWide) {
    const hasOneStyle =
      new Set(cells.map((cell) => isUppercase(cell.text) || isBoldCell(cell))).size === 1;
    return (isSetApart && hasOneStyle) || (isBoldRow && isAboveValues);
  }
  const isAboveHeaders = nextCells.length > cells.length && canBeHeaderRow(nextCells);
  return isSetApart || isAboveValues || isAboveHeaders || (isBoldRow && cells.length > 2);
}

/** "We cover damage caused by | We do not cover damage that is" is a header row at any length. */
function contrastsCoverWithExclusions(cells: DraftCell[]): boolean {
  if (!cells.every(isBoldCell)) return false;
  const roles = cells.map(({ text }) => findSentenceRole(text));
  return roles.includes("cover") && roles.includes("exclusion");
}

function pairWithCellsBelow(
  headers: DraftCell[],
  nextCells: DraftCell[],
): { header: DraftCell; cell: DraftCell }[] {
  return headers.flatMap((header) => {
    const cell = nextCells.find((candidate) => getHorizontalOverlap(header.box, candidate.box) > 0);
    return cell ? { header, cell } : [];
  });
}

function canBeHeaderRow(cells: DraftCell[]): boolean {
  const wordCount = sumBy(cells, (cell) => countWords(cell.text));
  return (
    wordCount <= MAX_MEAN_HEADER_WORD_COUNT * cells.length &&
    !cells[0]?.text.endsWith(":") &&
    cells.every(canBeHeaderCell)
  );
}

function canBeHeaderCell({ text, lines }: DraftCell): boolean {
  if (COLUMN_NAME.test(text) && lines.every((line) => line.isBold)) return true;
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
