import type { TableCell, TableRowBlock } from "../../layout/layout.types.ts";
import { sliceSpan } from "../../layout/spans.ts";
import { EXCESS_BENEFIT, EXCESS_WORD } from "../../lexicon/amount-cues.ts";
import { findHeadingRole } from "../../lexicon/heading-cues.ts";
import { findSentenceRole } from "../../lexicon/role-cues.ts";
import { findCellStatus, NON_COVER_LABEL } from "../../lexicon/table-cues.ts";
import { type ContextSpan, MAX_QUOTE_LENGTH } from "../../quote.types.ts";
import { findAmounts } from "../amounts.ts";
import { readProseAmounts } from "./amount-meanings.ts";
import type { RoleEvidence, Statement } from "./clauses.types.ts";
import { cleanLabel, findRunInLabel, readSubject } from "./labels.ts";
import { readProseStatements, shiftAmounts } from "./prose-statements.ts";
import type { InheritedRole } from "./resolve-role.ts";
import { type CellReading, getHeaderText, readCell } from "./table-cells.ts";

const MAX_VALUE_CELL_LENGTH = 60;
const MAX_ROLE_HEADER_LENGTH = 60;
/** A long cell is still a value when a figure starts within this many characters. */
const MAX_LEADING_FIGURE_OFFSET = 25;

/** Row headers under which "Yes", "No" or "Covered" is not about cover. */
const NON_COVER_COLUMN = /\b(?:names?|drivers?|questions?)\b/i;

function getColumnRole(cell: TableCell): "cover" | "exclusion" | null {
  const header = getHeaderText(cell);
  const role = header.length <= MAX_ROLE_HEADER_LENGTH ? findHeadingRole(header) : null;
  return role === "cover" || role === "exclusion" ? role : null;
}

function isProseCell({ span: { text }, mark }: TableCell): boolean {
  if (text === "" || mark || findCellStatus(text.slice(0, MAX_LEADING_FIGURE_OFFSET))) return false;
  if (findSentenceRole(text) === "exclusion") return true;
  const figureOffset = findAmounts(text)[0]?.startOffset ?? Infinity;
  return text.length > MAX_VALUE_CELL_LENGTH && figureOffset > MAX_LEADING_FIGURE_OFFSET;
}

function getHeaderContext(cells: TableCell[]): ContextSpan[] {
  const headers = new Map(
    cells.flatMap(({ columnHeaders }) => columnHeaders).map((span) => [span.startOffset, span]),
  );
  return [...headers.values()].map((span) => ({ ...span, role: "table_header" }));
}

function getRowRole(
  rowHeader: TableCell,
  readings: CellReading[],
  inherited: InheritedRole,
): RoleEvidence {
  const label = rowHeader.span.text;
  const statuses = new Set(readings.map(({ status }) => status));
  const meanings = new Set(
    readings.flatMap(({ amounts }) => amounts).map(({ meaning }) => meaning),
  );
  const isExcessRow = EXCESS_WORD.test(label) && !EXCESS_BENEFIT.test(label);
  const roleSource = "table";
  if (isExcessRow && !meanings.has("limit")) return { role: "excess", roleSource };
  if (NON_COVER_LABEL.test(label) && !meanings.has("excess")) return { role: "other", roleSource };
  if (label.endsWith("?") || NON_COVER_COLUMN.test(getHeaderText(rowHeader))) {
    return { role: meanings.has("limit") ? "limit" : "other", roleSource };
  }
  if (statuses.has("included") || statuses.has("optional")) {
    return { role: meanings.has("limit") ? "limit" : "cover", roleSource };
  }
  if (meanings.has("excess")) return { role: "excess", roleSource };
  if (statuses.has("not_included")) return { role: "exclusion", roleSource };
  return { role: inherited.role, roleSource: inherited.roleSource };
}

/** Reads a row header with its values: "Baggage | ✓ £1,500 | ✗". */
function readValueRow(
  block: TableRowBlock,
  rowHeader: TableCell,
  valueCells: TableCell[],
  inherited: InheritedRole,
): Statement {
  const readings = valueCells.map((cell) =>
    readCell(cell, { label: rowHeader.span.text, headingRole: inherited.role }),
  );
  const endOffset = Math.max(
    ...[rowHeader, ...valueCells].map(({ span }) => (span.text ? span.endOffset : 0)),
  );
  const span = sliceSpan(
    block.span,
    0,
    Math.min(endOffset - block.span.startOffset, MAX_QUOTE_LENGTH),
  );
  const tierReadings = readings.filter(({ tiers }) => tiers.length > 0);
  const tierCount = new Set(tierReadings.flatMap(({ tiers }) => tiers)).size;
  const getTiers = (isIncluded: boolean): string[] =>
    tierReadings
      .filter(({ status }) => (status !== "not_included") === isIncluded)
      .flatMap(({ tiers }) => tiers);
  const differsByTier = getTiers(true).length > 0 && getTiers(false).length > 0;
  const amounts = [
    ...shiftAmounts(readProseAmounts(rowHeader.span.text, "other"), rowHeader.span, span),
    ...readings.flatMap((reading) => shiftAmounts(reading.amounts, reading.cell.span, span)),
  ];
  const statuses = readings.map(({ status }) => status);
  return {
    ...getRowRole(rowHeader, readings, inherited),
    quote: { ...span, context: getHeaderContext(valueCells) },
    form: "table_row",
    label:
      findRunInLabel({
        span: rowHeader.span,
        boldPrefix:
          block.boldPrefix && block.boldPrefix.endOffset < rowHeader.span.endOffset
            ? block.boldPrefix
            : null,
      }) ?? cleanLabel(rowHeader.span.text),
    amounts: amounts
      .filter((amount) => amount.endOffset <= span.text.length)
      .map((amount) => (amount.tiers.length < tierCount ? amount : { ...amount, tiers: [] })),
    tiers: differsByTier ? getTiers(true) : [],
    excludedTiers: differsByTier ? getTiers(false) : [],
    isOptional: statuses.includes("optional") && (tierCount < 2 || !statuses.includes("included")),
  };
}

function readProseCell(
  cell: TableCell,
  inherited: InheritedRole,
  label: string | null,
): Statement[] {
  const columnRole = getColumnRole(cell);
  const cellRole: InheritedRole = columnRole
    ? { role: columnRole, roleSource: "table", isBinding: true }
    : inherited;
  return readProseStatements(cell.span, cellRole, { form: "paragraph", label }).map(
    (statement) => ({
      ...statement,
      quote: { ...statement.quote, context: getHeaderContext([cell]) },
    }),
  );
}

/** A row gives one statement for its header and values, and more for each cell of running text. */
export function readTableStatements(block: TableRowBlock, inherited: InheritedRole): Statement[] {
  const headerIndex = Math.max(
    0,
    block.cells.findIndex(({ span }) => /[a-z]{2}/i.test(cleanLabel(span.text))),
  );
  const [rowHeader, ...cells] = block.cells.slice(headerIndex);
  if (!rowHeader) return [];
  const proseIndex = cells.findIndex(
    (cell) => isProseCell(cell) || (getColumnRole(cell) === "exclusion" && cell.span.text !== ""),
  );
  const valueCells = proseIndex < 0 ? cells : cells.slice(0, proseIndex);
  const hasValues = valueCells.some(({ span, mark }) => span.text !== "" || mark);
  const headerStatements = hasValues
    ? [readValueRow(block, rowHeader, valueCells, inherited)]
    : readProseCell(rowHeader, inherited, findRunInLabel({ ...block, span: rowHeader.span }));
  const subject = readSubject(headerStatements[0]?.label ?? rowHeader.span.text);
  const rowContext: ContextSpan = {
    ...sliceSpan(rowHeader.span, 0, MAX_QUOTE_LENGTH),
    role: "table_header",
  };
  const proseStatements = cells
    .slice(valueCells.length)
    .filter(({ span }) => span.text !== "")
    .flatMap((cell) =>
      readProseCell(
        cell,
        hasValues ? { role: "condition", roleSource: "table", isBinding: false } : inherited,
        null,
      ),
    )
    .map((statement) => ({
      ...statement,
      quote: { ...statement.quote, context: [...statement.quote.context, rowContext] },
      ...(subject && { subject }),
    }));
  return [...headerStatements, ...proseStatements];
}
