import { addMonths, differenceInCalendarDays, parseISO } from "date-fns";
import type { IsoDate } from "../../policy.types.ts";

export const MONTHS_PER_PERIOD = { month: 1, half_year: 6, year: 12 } as const;
type RecurringPeriod = keyof typeof MONTHS_PER_PERIOD;

/** Wording that shows that a renewal is for a year. */
export const YEARLY_TERM_PATTERN =
  /\b(?:(?:last|this|next|coming|another) year|year ahead|next (?:12|twelve) months|(?:annual|yearly) (?:premium|price|cost))\b/i;

export function countDays(startDate: IsoDate, endDate: IsoDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Returns the period that runs from `startDate` to `endDate`, whether that is its last day or the day after. */
export function findTermPeriod(startDate: IsoDate, endDate: IsoDate): RecurringPeriod | null {
  const period = (["year", "half_year", "month"] as const).find((candidate) => {
    const anniversary = addMonths(parseISO(startDate), MONTHS_PER_PERIOD[candidate]);
    return Math.abs(differenceInCalendarDays(anniversary, parseISO(endDate))) <= 1;
  });
  return period ?? null;
}
