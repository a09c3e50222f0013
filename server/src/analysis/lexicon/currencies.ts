/** ISO 4217 codes that are read as a currency when printed beside a number. */
const CURRENCY_CODES = [
  "AED",
  "AUD",
  "CAD",
  "CHF",
  "CNY",
  "DKK",
  "EUR",
  "GBP",
  "HKD",
  "INR",
  "JPY",
  "KES",
  "MYR",
  "NGN",
  "NOK",
  "NZD",
  "PHP",
  "SEK",
  "SGD",
  "THB",
  "USD",
  "ZAR",
];

/** What a currency is written as, and its ISO 4217 code. Null means that several currencies share the spelling. */
type CurrencySpellings = ReadonlyMap<string, string | null>;

const DOLLAR_PREFIXES = {
  AUD: ["A", "AU", "AUD"],
  CAD: ["C", "CA", "CAD", "CDN"],
  HKD: ["HK", "HKD"],
  NZD: ["NZ", "NZD"],
  SGD: ["S", "SG", "SGD"],
  USD: ["US", "USD"],
};

/** "Plan A $500" is not in Australian dollars, so a one-letter prefix must touch the sign. */
function listDollarSpellings(prefix: string): string[] {
  return [
    `${prefix}$`,
    `$${prefix}`,
    ...(prefix.length > 1 && prefix !== "CA" ? [`${prefix} $`] : []),
  ];
}

export const CURRENCY_PREFIXES: CurrencySpellings = new Map<string, string | null>([
  ...CURRENCY_CODES.map((code) => [code, code] as const),
  ...Object.entries(DOLLAR_PREFIXES).flatMap(([code, prefixes]) =>
    prefixes.flatMap(listDollarSpellings).map((spelling) => [spelling, code] as const),
  ),
  ["$", null],
  ["£", "GBP"],
  ["€", "EUR"],
  ["₹", "INR"],
  ["Rs", "INR"],
  ["Rs.", "INR"],
  ["RM", "MYR"],
  ["R", "ZAR"],
  ["₦", "NGN"],
  ["₱", "PHP"],
  ["KSh", "KES"],
]);

/** A bare "pounds" is left out because it is also a weight. */
export const CURRENCY_SUFFIXES: CurrencySpellings = new Map<string, string | null>([
  ...CURRENCY_CODES.map((code) => [code, code] as const),
  ["€", "EUR"],
  ["euro", "EUR"],
  ["euros", "EUR"],
  ["Euro", "EUR"],
  ["Euros", "EUR"],
  ["pounds sterling", "GBP"],
  ["dollars", null],
  ["rupees", "INR"],
  ["rand", "ZAR"],
]);
