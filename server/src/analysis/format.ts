import { format, parseISO } from "date-fns";
import type { IsoDate } from "./policy.types.ts";

/** Building a formatter costs far more than using one. */
const moneyFormatters = new Map<string, Intl.NumberFormat>();

/**
 * Formats `amount` as "£1,500" or "£44.35". Without a `currency` it returns the bare number.
 * A whole amount has decimals too when `counterpart`, the amount shown beside it, has.
 */
export function formatMoney(amount: number, currency: string | null, counterpart = amount): string {
  const decimalCount = Number.isInteger(amount) && Number.isInteger(counterpart) ? 0 : 2;
  const key = `${currency}/${decimalCount}`;
  let formatter = moneyFormatters.get(key);
  if (!formatter) {
    formatter = new Intl.NumberFormat(currency === "INR" ? "en-IN" : "en-GB", {
      ...(currency && { style: "currency", currency, currencyDisplay: "narrowSymbol" }),
      minimumFractionDigits: decimalCount,
      maximumFractionDigits: decimalCount,
    });
    moneyFormatters.set(key, formatter);
  }
  return formatter.format(amount);
}

/** Formats `isoDate` as "2 June 2025", which reads the same in every market. */
export function formatDate(isoDate: IsoDate): string {
  return format(parseISO(isoDate), "d MMMM yyyy");
}
