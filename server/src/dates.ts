import type { IsoDate } from "./analysis/policy.types.ts";

export function formatUtcDate(instant: Date): IsoDate {
  return instant.toISOString().slice(0, "YYYY-MM-DD".length);
}

export function formatUtcMonth(instant: Date): string {
  return instant.toISOString().slice(0, "YYYY-MM".length);
}
