import type { Market } from "../../lexicon/markets.ts";
import type { IsoDate } from "../../policy.types.ts";
import type { DateOrder, PrintedDate } from "../dates.ts";
import { findLocaleMarket } from "./market.ts";
import { findTermPeriod } from "./terms.ts";

const FORMAT_HINT_PATTERNS = { dayFirst: /\bdd[./-]mm[./-]yy/i, monthFirst: /\bmm[./-]dd[./-]yy/i };

export interface DateOrderDecision {
  order: DateOrder;
  /** True when neither the document nor its market settles the order. */
  isAssumed: boolean;
}

interface DateOrderEvidence {
  dates: PrintedDate[];
  text: string;
  market: Market | null;
  locale: string | null;
}

/** Decides once for a whole document whether "03/06/2025" is in June or in March. */
export function decideDateOrder({
  dates,
  text,
  market,
  locale,
}: DateOrderEvidence): DateOrderDecision {
  const order =
    chooseOrder((candidate) => dates.filter((date) => date[candidate]).length) ??
    chooseOrder((candidate) => Number(FORMAT_HINT_PATTERNS[candidate].test(text))) ??
    chooseOrder((candidate) => countWholeTerms(dates, candidate)) ??
    chooseOrder((candidate) => countSpelledRepeats(dates, candidate)) ??
    getMarketOrder(market);
  if (order) return { order, isAssumed: false };
  return { order: getMarketOrder(findLocaleMarket(locale)) ?? "dayFirst", isAssumed: true };
}

/** Returns null for a date that doesn't exist in the document's order. */
export function resolveDate(
  date: PrintedDate,
  { order, isAssumed }: DateOrderDecision,
): { value: IsoDate; needsCheck: boolean } | null {
  const value = date[order];
  return value ? { value, needsCheck: isAssumed && date.dayFirst !== date.monthFirst } : null;
}

function chooseOrder(getScore: (order: DateOrder) => number): DateOrder | null {
  const margin = getScore("dayFirst") - getScore("monthFirst");
  if (margin === 0) return null;
  return margin > 0 ? "dayFirst" : "monthFirst";
}

/** Counts the neighbouring dates that are a year apart when read in `order`. */
function countWholeTerms(dates: PrintedDate[], order: DateOrder): number {
  return dates.filter((date, index) => {
    const startDate = date[order];
    const endDate = dates[index + 1]?.[order];
    return startDate && endDate && findTermPeriod(startDate, endDate) === "year";
  }).length;
}

/** Counts the dates that the document also spells unambiguously when read in `order`. */
function countSpelledRepeats(dates: PrintedDate[], order: DateOrder): number {
  const spelledDates = new Set(
    dates.filter((date) => date.dayFirst === date.monthFirst).map((date) => date.dayFirst),
  );
  return dates.filter((date) => spelledDates.has(date[order])).length;
}

function getMarketOrder(market: Market | null): DateOrder | null {
  if (!market || market.isDayFirst === null) return null;
  return market.isDayFirst ? "dayFirst" : "monthFirst";
}
