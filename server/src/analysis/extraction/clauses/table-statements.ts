import type { Block, TableCell, TableRowBlock } from "../../layout/layout.types.ts";
import { sliceSpan } from "../../layout/spans.ts";
import type { Product } from "../../lexicon/categories/categories.types.ts";
import { matchCategories } from "../../lexicon/categories/match-categories.ts";
import { findHeadingRole } from "../../lexicon/heading-cues.ts";
import { findSentenceRole } from "../../lexicon/role-cues.ts";
import { isNounPhrase } from "../../lexicon/sentence-shape.ts";
import { BENEFIT_COLUMN, findCellStatus } from "../../lexicon/table-cues.ts";
import { MAX_QUOTE_LENGTH, type Span } from "../../quote.types.ts";
import type { Statement } from "./clauses.types.ts";
import {
  cleanLabel,
  findRowLabel,
  findRunInLabel,
  MAX_LABEL_LENGTH,
  readSubject,
} from "./labels.ts";
import { readProseStatements } from "./prose-statements.ts";
import { toContextSpan } from "./quote-context.ts";
import type { InheritedRole } from "./resolve-role.ts";
import { findCellAmounts, getHeaderContext, getHeaderText, hasBareFigure } from "./table-cells.ts";
import { readValueRow } from "./value-rows.ts";

const MAX_VALUE_CELL_LENGTH = 60;
const MAX_INLINE_ROW_LENGTH = 100;
const MAX_ROLE_HEADER_LENGTH = 70;
/** A long cell is still a value when a figure or a status starts within this many characters. */
const MAX_LEADING_VALUE_OFFSET = 30;

const LABELLED_VALUE = /^[A-Z][^:]{2,40}: \S/;
const INLINE_ROW =
  /^([A-Z][^\d:.]{2,60}?)((?::| [–-])? )(?=(?:[A-Z]{0,3}[$£€₹]|Rs?\.?|RM|[A-Z]{3}) ?\d[^.]*(?:\.\d\d)?$|(?:Not )?(?:[Ii]ncluded|[Cc]overed|[Ss]elected)$)/;
const FORM_NUMBER = /^[A-Z]{1,4}[ -]?\d[\d /()-]*[A-Z]{0,2}$/;
/** A column of "Exceptions and other information" holds more than exclusions. */
const NOTES_COLUMN = /\b(?:information|notes?|comments|remarks)\b/i;
const SITUATION = /^if you/i;
const BARE_VALUE = /^(?:unlimited|nil)$/i;
const LETTERS = /^(?![IVX]+\.?$).*[A-Za-z]{2}/;
/** A note beside a row's values qualifies them, whatever heading the table is under. */
const NOTE_ROLE: InheritedRole = { role: "condition", roleSource: "table", isBinding: false };

function findColumnRole(cell: TableCell): InheritedRole | null {
  const header = getHeaderText(cell);
  if (!header || NOTES_COLUMN.test(header)) return null;
  const role =
    header.length > MAX_ROLE_HEADER_LENGTH ? findSentenceRole(header) : findHeadingRole(header);
  const isStated = role === "exclusion" || (role === "cover" && !BENEFIT_COLUMN.test(header));
  return role && isStated ? { role, roleSource: "table", isBinding: true } : null;
}

function isValueCell(cell: TableCell): boolean {
  const { text } = cell.span;
  if (text.length > MAX_LEADING_VALUE_OFFSET && findSentenceRole(text) === "exclusion")
    return false;
  if (cell.mark || findCellStatus(text.slice(0, MAX_LEADING_VALUE_OFFSET))) return true;
  if (findColumnRole(cell)?.role === "exclusion") return false;
  const [amount] = findCellAmounts(cell);
  return (
    amount !== undefined &&
    (text.length <= MAX_VALUE_CELL_LENGTH || amount.startOffset <= MAX_LEADING_VALUE_OFFSET)
  );
}

/** Splits "Keys | £500 | Glass | £250", which sets two rows side by side. */
function splitSideBySideRows(cells: TableCell[]): TableCell[][] {
  const alternates =
    cells.length === 4 &&
    cells.every((cell, index) => isValueCell(cell) === (index % 2 === 1) && cell.span.text !== "");
  return alternates && cells[2]?.columnHeaders.length === 0
    ? [cells.slice(0, 2), cells.slice(2)]
    : [cells];
}

function getCellsSpan({ span }: TableRowBlock, cells: TableCell[]): Span {
  const startOffset = Math.min(...cells.map((cell) => cell.span.startOffset)) - span.startOffset;
  return sliceSpan(
    span,
    startOffset,
    Math.max(...cells.map((cell) => cell.span.endOffset)) - span.startOffset,
  );
}

function readNoteCell(cell: TableCell, opening: Statement): Statement[] {
  const subject = readSubject(opening.label ?? opening.quote.text);
  const context = [...getHeaderContext([cell]), toContextSpan(opening.quote, "table_header")];
  return readProseStatements(cell.span, findColumnRole(cell) ?? NOTE_ROLE, {
    form: "paragraph",
    label: null,
  }).map((statement) => ({ ...statement, quote: { ...statement.quote, context }, subject }));
}

/** The cell that names a row can follow a number, a vehicle or a situation ("If you need a test"). */
function findHeaderCell(cells: TableCell[], product: Product): TableCell | undefined {
  const [first, ...others] = cells.filter(
    ({ span }) => LETTERS.test(cleanLabel(span.text)) && !FORM_NUMBER.test(span.text),
  );
  const nameCells = others.filter((cell) => !isValueCell(cell));
  if (!first || nameCells.length === 0) return first;
  if (SITUATION.test(first.span.text) && nameCells[0] === others[0]) return nameCells[0];
  if (matchCategories(first.span.text, product).length > 0) return first;
  return [first, ...nameCells].find((cell) => BENEFIT_COLUMN.test(getHeaderText(cell))) ?? first;
}

/** Reads a row of running text, such as a term and its meaning, as one paragraph. */
function readDescriptionRow(
  span: Span,
  label: string,
  cells: TableCell[],
  inherited: InheritedRole,
): Statement[] {
  const columnRole = cells.map(findColumnRole).findLast((role) => role !== null);
  const opening = {
    form: "paragraph" as const,
    label: label.length <= MAX_LABEL_LENGTH ? label : null,
  };
  return readProseStatements(span, columnRole ?? inherited, opening).map((statement) => ({
    ...statement,
    quote: { ...statement.quote, context: getHeaderContext(cells) },
  }));
}

/** A long cell of a value row can hold an exclusion, which the row's own role must not hide. */
function readInnerExclusions(row: Statement, cells: TableCell[]): Statement[] {
  if (row.role === "exclusion") return [];
  return cells
    .filter(({ span }) => span.text.length > MAX_VALUE_CELL_LENGTH)
    .flatMap((cell) => readNoteCell(cell, row))
    .filter(({ role }) => role === "exclusion");
}

function readRow(
  block: TableRowBlock,
  rowCells: TableCell[],
  inherited: InheritedRole,
  product: Product,
): Statement[] {
  const headerCell = findHeaderCell(rowCells, product);
  if (!headerCell || BARE_VALUE.test(headerCell.span.text)) return [];
  const label = findRowLabel(headerCell.span, block.boldPrefix);
  const cells = rowCells.slice(rowCells.indexOf(headerCell) + 1);
  const lastValueIndex = cells.some(isValueCell)
    ? cells.findLastIndex((cell) => isValueCell(cell) || hasBareFigure(cell))
    : -1;
  const valueCells = cells.slice(0, lastValueIndex + 1);
  const exclusionIndex = cells.findIndex((cell) => findColumnRole(cell)?.role === "exclusion");
  const noteIndex = valueCells.length || (exclusionIndex < 0 ? cells.length : exclusionIndex);
  const ownCells = [headerCell, ...cells.slice(0, noteIndex)];
  const span = getCellsSpan(block, ownCells);
  const readNotes = (opening: Statement | undefined): Statement[] =>
    cells
      .slice(noteIndex)
      .flatMap((cell) =>
        opening && LETTERS.test(cell.span.text) ? readNoteCell(cell, opening) : [],
      );
  if (valueCells.length === 0) {
    const statements = readDescriptionRow(span, label, ownCells, inherited);
    return [...statements, ...readNotes(statements[0])];
  }
  const quoteSpan = sliceSpan(span, 0, MAX_QUOTE_LENGTH);
  const row = readValueRow({ span: quoteSpan, label, headerCell, valueCells }, inherited, product);
  return [row, ...readInnerExclusions(row, ownCells), ...readNotes(row)];
}

/** A bold row that says "Not covered" in several columns is data, although it looks like a header. */
export function isDataRow({ isHeaderRow, cells }: TableRowBlock): boolean {
  return (
    !isHeaderRow ||
    cells.filter(({ span }) => findCellStatus(span.text) === "not_included").length > 1
  );
}

/** Reads "Personal property $20,000" as the row that it is, although no gap sets its cells apart. */
export function findInlineRow(block: Block, product: Product): TableRowBlock | null {
  const { span, box } = block;
  const [, label = "", separator = ""] =
    span.text.length <= MAX_INLINE_ROW_LENGTH ? (INLINE_ROW.exec(span.text) ?? []) : [];
  if (label === "" || !isNounPhrase(label) || matchCategories(label, product).length === 0)
    return null;
  const cells = [
    sliceSpan(span, 0, label.length),
    sliceSpan(span, label.length + separator.length, span.text.length),
  ];
  return {
    ...block,
    kind: "table_row",
    isHeaderRow: false,
    cells: cells.map((cell) => ({ span: cell, box, mark: null, columnHeaders: [] })),
  };
}

/** A row gives one statement for its header and values, and more for each note beside them. */
export function readTableStatements(
  block: TableRowBlock,
  inherited: InheritedRole,
  product: Product,
): Statement[] {
  // A grid of "Label: value" cells has no row header.
  if (
    block.cells.filter(({ span }) => LABELLED_VALUE.test(span.text)).length >
    block.cells.length / 2
  ) {
    return block.cells.flatMap(({ span }) =>
      span.text === ""
        ? []
        : readProseStatements(span, inherited, {
            form: "paragraph",
            label: findRunInLabel({ span, boldPrefix: null }),
          }),
    );
  }
  return splitSideBySideRows(block.cells).flatMap((cells) =>
    readRow(block, cells, inherited, product),
  );
}
