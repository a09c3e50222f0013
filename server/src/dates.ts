import { millisecondsInDay } from "date-fns/constants";
import type { IsoDate } from "./analysis/policy.types.ts";

export function formatUtcDate(instant: Date): IsoDate {
  return instant.toISOString().slice(0, "YYYY-MM-DD".length);
}

export function formatUtcMonth(instant: Date): string {
  return instant.toISOString().slice(0, "YYYY-MM".length);
}

export function addDaysToDate(date: IsoDate, dayCount: number): IsoDate {
  return formatUtcDate(new Date(Date.parse(date) + dayCount * millisecondsInDay));
}
