import { getLocales } from "expo-localization";

/** The currencies of the markets that write policies in English. */
export const COMMON_CURRENCIES = [
  "GBP",
  "EUR",
  "USD",
  "AED",
  "AUD",
  "CAD",
  "CHF",
  "HKD",
  "INR",
  "MYR",
  "NZD",
  "SGD",
  "ZAR",
];

export function getDeviceCurrency(): string | null {
  return getLocales()[0].currencyCode;
}

/** ISO 4217 codes to choose from, starting with `selectedCurrency` and the device's. */
export function listCurrencyOptions(selectedCurrency: string | null): string[] {
  return [...new Set([selectedCurrency, getDeviceCurrency(), ...COMMON_CURRENCIES])].filter(
    (code) => code !== null,
  );
}
