import { addDays, differenceInCalendarDays, formatISO, parseISO } from "date-fns";

/** Returns the day of `date` in the device's time zone, as `YYYY-MM-DD`. */
export function formatIsoDate(date: Date): string {
  return formatISO(date, { representation: "date" });
}

export function countDaysBetween(fromIsoDate: string, toIsoDate: string): number {
  return differenceInCalendarDays(parseISO(toIsoDate), parseISO(fromIsoDate));
}

export function shiftIsoDate(isoDate: string, dayCount: number): string {
  return formatIsoDate(addDays(parseISO(isoDate), dayCount));
}
