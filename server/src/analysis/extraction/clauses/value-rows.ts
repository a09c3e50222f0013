import type { TableCell } from "../../layout/layout.types.ts";
import { namesExcess } from "../../lexicon/amount-cues.ts";
import type { Product } from "../../lexicon/categories/categories.types.ts";
import { matchCategories, namesOnlyCategories } from "../../lexicon/categories/match-categories.ts";
import { BENEFIT_NAME } from "../../lexicon/heading-cues.ts";
import { BENEFIT_COLUMN, NON_COVER_LABEL } from "../../lexicon/table-cues.ts";
import type { Span } from "../../quote.types.ts";
import { readProseAmounts } from "./amount-meanings.ts";
import type { Clause, RoleEvidence, Statement } from "./clauses.types.ts";
import { shiftAmounts } from "./prose-statements.ts";
import {
  type CellReading,
  getHeaderContext,
  getHeaderText,
  hasBareFigure,
  readCell,
  type RowContext,
  toClauseCell,
} from "./table-cells.ts";

/** Columns of row headers beside which "Yes", "No" or "Covered" is not about cover. */
const NON_COVER_COLUMN = /\b(?:names?|drivers?|questions?)\b/i;

const PREVIOUS_COLUMN = /\b(?:last year|previous|prior|expiring|old)\b/i;
const CURRENT_COLUMN = /^current\b/i;
const RENEWAL_COLUMN = /^(?:new|renewal|next year)\b/i;
const YEAR = /\b20\d\d\b/;

/** A row header with its values: "Baggage | ✓ £1,500 | ✗". */
interface ValueRow {
  span: Span;
  label: string;
  headerCell: TableCell;
  valueCells: TableCell[];
}

function getRowRole(
  { label, headerCell }: ValueRow,
  readings: CellReading[],
  inherited: RoleEvidence,
): RoleEvidence {
  const statuses = new Set(readings.map(({ status }) => status));
  const meanings = new Set(
    readings.flatMap(({ amounts }) => amounts).map(({ meaning }) => meaning),
  );
  const roleSource = "table";
  if (namesExcess(label) && !meanings.has("limit")) return { role: "excess", roleSource };
  if (NON_COVER_LABEL.test(label) && !meanings.has("excess")) return { role: "other", roleSource };
  if (label.endsWith("?") || NON_COVER_COLUMN.test(getHeaderText(headerCell))) {
    return { role: meanings.has("limit") ? "limit" : "other", roleSource };
  }
  // In a table of exclusions, a tick shows where the exclusion applies.
  const isTickedExclusion =
    inherited.role === "exclusion" && readings.every(({ cell }) => cell.span.text === "");
  if (isTickedExclusion) return { role: "exclusion", roleSource: "heading" };
  if (statuses.has("included") || statuses.has("optional")) {
    return { role: meanings.has("limit") ? "limit" : "cover", roleSource };
  }
  if (statuses.has("not_included")) {
    // A figure beside "Not available" is the limit of a cover level whose header is missing.
    const differsByLevel = readings.some(({ cell }) => hasBareFigure(cell));
    return { role: differsByLevel ? "other" : "exclusion", roleSource };
  }
  if (meanings.has("excess")) return { role: "excess", roleSource };
  return { role: inherited.role, roleSource: inherited.roleSource };
}

/** A renewal notice sets last year's figures beside this year's. */
function findSupersededCells(cells: TableCell[]): TableCell[] {
  const getYear = (cell: TableCell): number => Number(YEAR.exec(getHeaderText(cell))?.[0]);
  const hasRenewalColumn = cells.some((cell) => RENEWAL_COLUMN.test(getHeaderText(cell)));
  return cells.filter(
    (cell) =>
      PREVIOUS_COLUMN.test(getHeaderText(cell)) ||
      (hasRenewalColumn && CURRENT_COLUMN.test(getHeaderText(cell))) ||
      cells.some((other) => getYear(other) > getYear(cell)),
  );
}

/** One column with a level's name is no choice of levels. */
function removeLoneTier(readings: CellReading[]): CellReading[] {
  const tierCount = new Set(readings.flatMap(({ tiers }) => tiers)).size;
  return tierCount > 1
    ? readings
    : readings.map((reading) => ({
        ...reading,
        tiers: [],
        amounts: reading.amounts.map((amount) => ({ ...amount, tiers: [] })),
      }));
}

function readRowTiers(readings: CellReading[]): Pick<Clause, "tiers" | "excludedTiers"> {
  const getTiers = (statuses: CellReading["status"][]): string[] => [
    ...new Set(readings.flatMap(({ status, tiers }) => (statuses.includes(status) ? tiers : []))),
  ];
  const excludedTiers = getTiers(["not_included"]);
  const optionalTiers = getTiers(["optional"]);
  const includedTiers = getTiers(["included", null]);
  if (includedTiers.length === 0) {
    const differsByTier = optionalTiers.length > 0 && excludedTiers.length > 0;
    return differsByTier
      ? { tiers: optionalTiers, excludedTiers }
      : { tiers: [], excludedTiers: [] };
  }
  return {
    tiers: excludedTiers.length + optionalTiers.length > 0 ? includedTiers : [],
    excludedTiers,
  };
}

export function readValueRow(row: ValueRow, inherited: RoleEvidence, product: Product): Statement {
  const { span, label, headerCell, valueCells } = row;
  const context: RowContext = {
    label,
    headingRole: inherited.role,
    isBenefit:
      inherited.role === "cover" ||
      inherited.role === "limit" ||
      BENEFIT_COLUMN.test(getHeaderText(headerCell)) ||
      BENEFIT_NAME.test(label) ||
      namesOnlyCategories(label, product),
    mentionsCover: matchCategories(label, product).length > 0,
    supersededCells: findSupersededCells(valueCells),
  };
  const readings = removeLoneTier(valueCells.map((cell) => readCell(cell, context)));
  const hasTiers = readings.some(({ tiers }) => tiers.length > 0);
  const isUniform =
    new Set(
      readings.flatMap(({ tiers, cell }) =>
        tiers.length > 0 ? `${cell.mark}${cell.span.text}` : [],
      ),
    ).size === 1;
  const amounts = [
    ...shiftAmounts(readProseAmounts(headerCell.span.text, "other"), headerCell.span, span),
    ...readings.flatMap((reading) => shiftAmounts(reading.amounts, reading.cell.span, span)),
  ];
  const statuses = readings.map(({ status }) => status);
  return {
    ...getRowRole(row, readings, inherited),
    ...readRowTiers(readings),
    quote: { ...span, context: getHeaderContext([headerCell, ...valueCells]) },
    form: "table_row",
    label,
    cells: [headerCell, ...valueCells].map(toClauseCell),
    amounts: amounts
      .filter(({ endOffset }) => endOffset <= span.text.length)
      .map((amount) => (isUniform ? { ...amount, tiers: [] } : amount)),
    isOptional: statuses.includes("optional") && (!hasTiers || !statuses.includes("included")),
  };
}
