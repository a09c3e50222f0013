import type { Amount } from "../amount.types.ts";
import { findAmounts } from "../amounts.ts";
import type { ExtractedValue } from "./fields.types.ts";
import { findLocaleMarket } from "./market.ts";
import { countValues } from "./ranking.ts";
import type { SourceDocument } from "./source-document.types.ts";

const DEFAULT_DOLLAR_CURRENCY = "USD";

/** Returns the ISO 4217 code of `amount`, "$" for a bare dollar sign, or null without a sign. */
function getPrintedCurrency(amount: Amount): string | null {
  return amount.currency ?? (amount.text.includes("$") ? "$" : null);
}

export function findMainCurrency(texts: string[]): string | null {
  const currencies = texts
    .flatMap(findAmounts)
    .flatMap((amount) => getPrintedCurrency(amount) ?? []);
  return countValues(currencies)[0]?.value ?? null;
}

/** The currency of `premium` outranks that of the limits, which a travel policy can print in another. */
export function extractCurrency(
  documents: SourceDocument[],
  premium: Amount | null,
  locale: string | null,
): ExtractedValue<string> | null {
  const printedCurrency =
    (premium && getPrintedCurrency(premium)) ??
    documents.find((document) => document.mainCurrency)?.mainCurrency;
  // A summary without figures can be for a product that its insurer sells abroad.
  const markets = documents
    .filter((document) => printedCurrency ?? document.kinds[0] !== "summary")
    .flatMap((document) => document.market ?? []);
  const currency =
    printedCurrency === "$"
      ? markets.find((market) => market.usesDollarSign)?.currency
      : (printedCurrency ?? markets[0]?.currency);
  if (currency) return { value: currency, quotes: [], needsCheck: false };
  if (!printedCurrency) return null;

  const localeMarket = findLocaleMarket(locale);
  const value = localeMarket?.usesDollarSign ? localeMarket.currency : DEFAULT_DOLLAR_CURRENCY;
  return { value, quotes: [], needsCheck: true };
}
