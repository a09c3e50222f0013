import type { TableCell } from "../../layout/layout.types.ts";
import { EXCESS_WORD, LIMIT_WORD, namesExcess, PRICE_WORD } from "../../lexicon/amount-cues.ts";
import {
  type CellStatus,
  DESCRIPTIVE_HEADER,
  findCellStatus,
  INSURER_SHARE_COLUMN,
  NON_COVER_LABEL,
  TIER_WORD,
} from "../../lexicon/table-cues.ts";
import type { ContextSpan } from "../../quote.types.ts";
import type { Amount } from "../amount.types.ts";
import { findAmounts } from "../amounts.ts";
import { findAmountMeaning } from "./amount-meanings.ts";
import type { AmountMeaning, ClauseAmount, ClauseCell, ClauseRole } from "./clauses.types.ts";
import { cleanLabel } from "./labels.ts";
import { toContextSpan } from "./quote-context.ts";

const MAX_TIER_NAME_LENGTH = 40;

/** A figure whose currency stands in the column's header. */
const BARE_FIGURE = /^\d{1,3}(?:,\d{3})+(?![\d.%]| (?:miles|km))|^\d{2,3}0(?=$| per\b)/;
/** An extra's price, as in "Legal cover £30.00". */
const SMALL_PRICE = /^\D*\d{1,3}\.\d\d$/;
const BARE_ANSWER = /^(?:yes|no|on|off|x|standard)\b/i;
const BARE_PERCENTAGE = /^[1-9]\d{1,2}%/;
const CURRENCY_HEADER = /^[A-Z]{0,2}[$£€/]+$/;
const ROUND_FIGURE = /^[1-9][\d,]{0,8}0(?:$| per\b)/;
const REFERENCE_COLUMN = /\b(?:page|section|clause)\b/i;
const TOTAL_LABEL = /^total$/i;
const PLAN_NAME = /^\w+(?: \w+)? plan$/i;
const BLANK_VALUE = /^(?:[–—-]+|n\/a|not applicable)$/i;
const TIER_NAME_SUFFIX = /\s+(?:maximum|limits?|sums? insured|up to|\(|\S{0,2}[$£€]).*$/i;

/** What a cell's row and the headings above it say. */
export interface RowContext {
  label: string;
  headingRole: ClauseRole | null;
  /** True when the label or its surroundings show that the row is about cover. */
  isBenefit: boolean;
  /** True when the label at least mentions a benefit or a peril. */
  mentionsCover: boolean;
  /** The cells that hold last year's values. */
  supersededCells: TableCell[];
}

export interface CellReading {
  cell: TableCell;
  status: CellStatus | null;
  tiers: string[];
  /** Ranges are relative to the cell. */
  amounts: ClauseAmount[];
}

export function getHeaderText(cell: TableCell): string {
  return cell.columnHeaders.map(({ text }) => text).join(" ");
}

export function getHeaderContext(cells: TableCell[]): ContextSpan[] {
  const headers = new Map(
    cells.flatMap(({ columnHeaders }) => columnHeaders).map((span) => [span.startOffset, span]),
  );
  return [...headers.values()].map((span) => toContextSpan(span, "table_header"));
}

export function toClauseCell(cell: TableCell): ClauseCell {
  return { text: cell.span.text, header: cleanLabel(getHeaderText(cell)) };
}

function readTierNames(cell: TableCell): string[] {
  return cell.columnHeaders
    .map(({ text }) => cleanLabel(text).replace(TIER_NAME_SUFFIX, ""))
    .filter(
      (name) =>
        name.length <= MAX_TIER_NAME_LENGTH &&
        (TIER_WORD.test(name) || PLAN_NAME.test(name)) &&
        !DESCRIPTIVE_HEADER.test(name),
    );
}

/** Returns true for a round figure without a currency that is not a page or section number. */
export function hasBareFigure(cell: TableCell): boolean {
  return ROUND_FIGURE.test(cell.span.text) && !REFERENCE_COLUMN.test(getHeaderText(cell));
}

export function findCellAmounts(cell: TableCell): Amount[] {
  const amounts = findAmounts(cell.span.text);
  const figure = BARE_FIGURE.exec(cell.span.text)?.[0];
  if (amounts.length > 0 || !figure) return amounts;
  const isMoneyColumn =
    LIMIT_WORD.test(getHeaderText(cell)) ||
    EXCESS_WORD.test(getHeaderText(cell)) ||
    readTierNames(cell).length > 0;
  if (!isMoneyColumn && !figure.includes(",")) return [];
  const value = Number(figure.replaceAll(",", ""));
  return [
    {
      kind: "money",
      value,
      currency: null,
      text: figure,
      startOffset: 0,
      endOffset: figure.length,
    },
  ];
}

function getCellAmountMeaning(amount: Amount, cell: TableCell, row: RowContext): AmountMeaning {
  const header = getHeaderText(cell);
  const isLimitColumn = LIMIT_WORD.test(header) || CURRENCY_HEADER.test(header);
  const isExcessColumn = EXCESS_WORD.test(header) && !isLimitColumn;
  const isPriceColumn = PRICE_WORD.test(header) && !isLimitColumn && !isExcessColumn;
  const statedMeaning = findAmountMeaning(cell.span.text, amount);
  if (isPriceColumn || statedMeaning === "other" || row.supersededCells.includes(cell))
    return "other";
  if (namesExcess(row.label) || isExcessColumn) return "excess";
  const isUnderExcessHeading = row.headingRole === "excess" && !isLimitColumn;
  if (NON_COVER_LABEL.test(row.label) && !(isUnderExcessHeading && TOTAL_LABEL.test(row.label)))
    return "other";
  if (statedMeaning) return statedMeaning;
  if (isLimitColumn || LIMIT_WORD.test(row.label)) return "limit";
  if (isUnderExcessHeading) return "excess";
  const isBenefitCell =
    row.isBenefit || row.mentionsCover || cell.mark === "tick" || readTierNames(cell).length > 0;
  return isBenefitCell && !SMALL_PRICE.test(amount.text) ? "limit" : "other";
}

export function readCell(cell: TableCell, row: RowContext): CellReading {
  const tiers = readTierNames(cell);
  const clauseCell = toClauseCell(cell);
  const amounts = findCellAmounts(cell).map((amount) => ({
    ...amount,
    meaning: getCellAmountMeaning(amount, cell, row),
    tiers,
    cell: clauseCell,
  }));
  return {
    cell,
    tiers,
    amounts,
    status:
      tiers.length > 0 && BLANK_VALUE.test(cell.span.text)
        ? "not_included"
        : getCellStatus(cell, amounts, row.isBenefit || tiers.length > 0),
  };
}

function getCellStatus(
  cell: TableCell,
  amounts: ClauseAmount[],
  isBenefit: boolean,
): CellStatus | null {
  if (cell.mark === "cross") return "not_included";
  // "Smoker: No" and "Paperless: Yes" are answers, not cover.
  if (!isBenefit && BARE_ANSWER.test(cell.span.text)) return null;
  const statedStatus = findCellStatus(cell.span.text);
  if (statedStatus) return statedStatus;
  if (BARE_PERCENTAGE.test(cell.span.text) && INSURER_SHARE_COLUMN.test(getHeaderText(cell)))
    return "included";
  const limits = amounts.filter(({ meaning }) => meaning === "limit");
  // Outside a column of limits, "Nil" is as likely an excess as a limit.
  if (limits.length > 0 && limits.every(({ value }) => value === 0))
    return LIMIT_WORD.test(getHeaderText(cell)) || readTierNames(cell).length > 0
      ? "not_included"
      : null;
  return cell.mark === "tick" || limits.length > 0 ? "included" : null;
}
