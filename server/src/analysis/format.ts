import { format, parseISO } from "date-fns";
import type { IsoDate } from "./policy.types.ts";

/** Formats `amount` as "£1,500" or "£44.35". Without a `currency` it returns the bare number. */
export function formatMoney(amount: number, currency: string | null): string {
  const decimalCount = Number.isInteger(amount) ? 0 : 2;
  return amount.toLocaleString(currency === "INR" ? "en-IN" : "en-GB", {
    ...(currency && { style: "currency", currency, currencyDisplay: "narrowSymbol" }),
    minimumFractionDigits: decimalCount,
    maximumFractionDigits: decimalCount,
  });
}

/** Formats `isoDate` as "2 June 2025", which reads the same in every market. */
export function formatDate(isoDate: IsoDate): string {
  return format(parseISO(isoDate), "d MMMM yyyy");
}
