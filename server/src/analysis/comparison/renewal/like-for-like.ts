import { groupBy } from "../../group-by.ts";
import { findMentions, isCategoryRow } from "../item-categories.ts";
import type { ProvisionPair } from "./align-provisions.ts";
import type { DetectedChange } from "./detected-change.ts";
import { describeFigureChange } from "./figure-changes.ts";
import type { Figure } from "./figures.ts";
import { findPairedChanges } from "./paired-changes.ts";
import type { Provision } from "./provisions.ts";
import type { VersionIndex } from "./version-index.ts";
import { joinStems } from "./wording.ts";

/** Says nothing about what a row's figure is for. The last alternative is a section number such as "B1". */
const NEUTRAL_ROW_WORD =
  /^(?:cover(?:ed|age)?|included|insured|not|yes|no|none|limit|up|maximum|total|sum|excess|expenses|costs|per|each|claim|trip|journey|section|[a-z]\d\d?)$/;

/**
 * Compares two versions that were written independently. Missing words prove nothing there, so
 * only a benefit that has exactly one row in each version is compared.
 */
export function findLikeForLikeChanges(
  previous: VersionIndex,
  current: VersionIndex,
): DetectedChange[] {
  const currentRows = indexSoleRows(current);
  return [...indexSoleRows(previous)].flatMap(([key, previousRow]) => {
    const currentRow = currentRows.get(key);
    if (!currentRow) return [];
    const pair = { previous: previousRow, current: currentRow };
    if (previousRow.status === currentRow.status) return compareMainFigures(pair);
    return findPairedChanges(pair, { previous, current }).filter(({ type }) => type === "cover");
  });
}

/** Returns the rows whose key no other row of the version has. */
function indexSoleRows({ provisions }: VersionIndex): Map<string, Provision> {
  const rowsByKey = groupBy(provisions.filter(isBenefitRow), getRowKey);
  return new Map(
    [...rowsByKey].flatMap(([key, [row, ...otherRows]]) =>
      row && otherRows.length === 0 ? [[key, row]] : [],
    ),
  );
}

/** The words beside a category's name, such as "per day" or "single item", make another benefit. */
function getRowKey(row: Provision): string {
  const { category, tokens, contentStems } = row;
  const mentions = category ? findMentions(category, tokens) : [];
  const qualifiers = tokens.filter(
    ({ word, stem }, index) =>
      contentStems.has(stem) &&
      !NEUTRAL_ROW_WORD.test(word) &&
      mentions.every(({ startIndex, endIndex }) => index < startIndex || index >= endIndex),
  );
  return `${category?.id}|${getMainMeaning(row)}|${joinStems(qualifiers)}`;
}

function isBenefitRow({ item, category, clause, isSummaryField }: Provision): boolean {
  if (!item || !category || item.isPartial || item.isOptional || isSummaryField) return false;
  const statesValue = clause.form === "table_row" || clause.amounts.length > 0;
  return statesValue && isCategoryRow(clause.quote, category);
}

function compareMainFigures(pair: ProvisionPair): DetectedChange[] {
  const previous = findMainFigure(pair.previous);
  const current = findMainFigure(pair.current);
  if (!previous || !current || previous.currency !== current.currency) return [];
  return previous.value === current.value
    ? []
    : [describeFigureChange(pair, { previous, current })];
}

/** Several amounts, such as one a day and one in all, have no certain counterparts. */
function findMainFigure(row: Provision): Figure | undefined {
  const figures = row.figures.filter(
    ({ unit, meaning }) => unit === "money" && meaning === getMainMeaning(row),
  );
  return figures.length === 1 ? figures.find(({ tierLabel }) => tierLabel === "") : undefined;
}

function getMainMeaning({ item }: Provision): Figure["meaning"] {
  return item?.kind === "excess" ? "excess" : "limit";
}
