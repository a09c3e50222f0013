import type { Amount } from "../amount.types.ts";
import { findAmounts } from "../amounts.ts";
import { findNeighbor } from "./fragments.ts";
import { type LabelledValue, labelValues } from "./labelled-values.ts";
import type { SourcePage } from "./source-pages.ts";

/** A figure that fills its cell or follows a colon. A short or year-like integer is a count or a year. */
const BARE_FIGURE_PATTERN =
  /(?<=^|: )(?!20(?!00)\d\d$)(?:\d{1,3}(?:,\d\d\d?){1,3}(?:\.\d\d)?|\d{1,7}\.\d\d|[1-9]\d{2,4}|0|None)(?=(?: ?\/-)?$)/;

/** A deductible without a currency sign, as in "500 Deductible Collision" or "DED 500". */
const BARE_DEDUCTIBLE_PATTERN =
  /(?<![\d,.])[1-9][\d,]{0,3}[05]0(?= ded)|(?<=^ded )[1-9][\d,]{0,3}[05]0$/i;

/** The words before a superseded figure, as in "has increased from £100 to £250". */
export const CHANGE_PATTERN =
  /\b(?:(?:in|de)creas|reduc|chang|ris|rose|go|went|mov|fall)\w*(?: up| down)?(?: by \S+)?(?:(?: on| from)? [\w ,]{0,20}\d{4})? from $/i;

const OLD_COLUMN_PATTERN = /^(?:your )?(?:current|existing|expiring|before|from)\b/i;
const NEW_COLUMN_PATTERN = /^(?:your )?(?:new|renewal|next|proposed|revised|after|to)\b/i;
const TERM_YEAR_PATTERN =
  /^(?:(?:premium|price) (?:for |in )?)?(20\d\d)(?: ?[/-] ?\d{2,4})?(?: (?:premium|price|renewal))?:?$/i;

export type Money = Amount & { value: number };

/**
 * Returns the money on `page` without superseded figures. `includesBareFigures` adds figures
 * without a currency sign, which schedules print under a header that names the currency.
 */
export function findLabelledMoney(
  page: SourcePage,
  { includesBareFigures }: { includesBareFigures: boolean },
): LabelledValue<Money>[] {
  const amounts = findAmounts(page.span.text).filter(
    (amount): amount is Money => amount.kind === "money" && amount.value !== null,
  );
  const bareFigures = includesBareFigures ? findBareFigures(page, amounts) : [];
  const figures = labelValues(
    page,
    [...amounts, ...bareFigures].sort((left, right) => left.startOffset - right.startOffset),
  );
  const latestYear = figures.reduce(
    (latest, figure) => Math.max(latest, findTermYear(figure) ?? 0),
    0,
  );
  return figures.filter(
    (figure) => (findTermYear(figure) ?? latestYear) === latestYear && !isOldValue(figure),
  );
}

/** "Current" is the old column only beside a "New" one: beside "Previous" it is the new column. */
function isOldValue({ prefix, column, page }: LabelledValue<Money>): boolean {
  if (prefix.toLowerCase().endsWith("from ")) return true;
  if (!column.label || !OLD_COLUMN_PATTERN.test(column.label.span.text)) return false;
  return NEW_COLUMN_PATTERN.test(
    findNeighbor(page.getFragments(), column.label, "right")?.span.text ?? "",
  );
}

/** Returns the year of a row or column that is labelled like "2025/26" or "2025 premium". */
function findTermYear({ row, column, sentence }: LabelledValue<Money>): number | null {
  // A sentence under a table of past years is no cell of that table.
  if (sentence.text.endsWith(".")) return null;
  const match =
    TERM_YEAR_PATTERN.exec(column.label?.span.text ?? "") ??
    TERM_YEAR_PATTERN.exec(row.label?.span.text ?? "");
  return match && Number(match[1]);
}

function findBareFigures(page: SourcePage, amounts: Money[]): Money[] {
  return page.getFragments().flatMap(({ span, block }): Money[] => {
    const match = BARE_FIGURE_PATTERN.exec(span.text) ?? BARE_DEDUCTIBLE_PATTERN.exec(span.text);
    if (!match || block.kind === "boilerplate") return [];
    const [text] = match;
    const startOffset = span.startOffset + match.index;
    if (
      amounts.some((amount) => amount.startOffset <= startOffset && startOffset < amount.endOffset)
    )
      return [];
    const value = text === "None" ? 0 : Number(text.replaceAll(",", ""));
    return [
      {
        kind: "money",
        value,
        currency: null,
        text,
        startOffset,
        endOffset: startOffset + text.length,
      },
    ];
  });
}

/** Returns "Your excess has" for the £250 of "Your excess has changed from £100 to £250". */
export function findChangeSubject({ prefix, leadIn }: LabelledValue<Money>): string | null {
  return prefix.trim() === "to" && CHANGE_PATTERN.test(leadIn)
    ? leadIn.replace(CHANGE_PATTERN, "")
    : null;
}
