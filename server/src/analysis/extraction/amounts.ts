import { CURRENCY_PREFIXES, CURRENCY_SUFFIXES } from "../lexicon/currencies.ts";
import { buildAlternation } from "../regular-expressions.ts";
import type { Amount } from "./amount.types.ts";

const MAX_PREFIX_LENGTH = 8;
const MAX_AMOUNT_LENGTH = 64;

const MULTIPLIERS = new Map([
  ["k", 1e3],
  ["thousand", 1e3],
  ["lac", 1e5],
  ["lacs", 1e5],
  ["lakh", 1e5],
  ["lakhs", 1e5],
  ["m", 1e6],
  ["mil", 1e6],
  ["million", 1e6],
  ["crore", 1e7],
  ["crores", 1e7],
  ["bn", 1e9],
  ["billion", 1e9],
]);

/** In other currencies "£100 250" is more often two table cells than one number. */
const SPACE_GROUPED_CURRENCIES = new Set(["ZAR", "EUR", "CHF", "SEK", "NOK", "DKK"]);

const SUFFIX_SOURCE = buildAlternation(CURRENCY_SUFFIXES.keys());

const AMOUNT_START_PATTERN = /\d+(?:[.,]\d+)*|\b(?:nil|unlimited)\b/gi;
const CURRENCY_PREFIX_PATTERN = new RegExp(
  `(?:(?<![A-Za-z\\d])|(?=[$£€₹]))(${buildAlternation(CURRENCY_PREFIXES.keys())})\\s?$`,
);
/** A currency before another number is that number's prefix, unless the number has its own suffix. */
const CURRENCY_SUFFIX_PATTERN = new RegExp(
  `^\\s?(${SUFFIX_SOURCE})(?![A-Za-z\\d$])(?!\\s\\$?\\d(?![\\d., ]{0,12}\\1(?!\\s?\\d)|[\\d.,]{0,12} ?€))`,
);
/** Refuses a malformed group, as when a footnote mark touches the figure in "$5,000,0006". */
const NUMBER_PATTERN =
  /^(?:\d{1,3}(?:,\d{2}){1,3},\d{3}(?:\.\d{1,2})?|\d{1,3}(?:[,'’]\d{3}|, 000){1,4}(?:\.\d{1,2})?|\d{1,3}(?:\.\d{3}){1,4}(?:,\d{1,2})?|\d{1,13}(?:\.\d{1,4}|,\d{1,3})?)(?!\d|,\d{3})/;
const SPACE_GROUPED_NUMBER_PATTERN =
  /^\d{1,3}(?:\s\d{3}){1,4}(?:[.,]\d{1,2})?(?![\d%]|[.,]\d| (?:days|hours|km|miles)\b)/;
const ROUND_THOUSANDS_PATTERN = /\s000(?:[.,]\d{1,2})?$|[\u00a0\u2009\u202f]/;
const MULTIPLIER_PATTERN = new RegExp(
  `^ ?(${buildAlternation(MULTIPLIERS.keys())})\\b(?!['’&²])`,
  "i",
);
const INDIAN_MULTIPLIER_PATTERN = /^(?:la|cr)/i;
const PERCENT_PATTERN = /^\s?(?:%|per ?cent\b)/i;
/** "R3C 4T3" and "RM1 2AB" are postcodes, and "R12-345" is a reference. */
const IDENTIFIER_TAIL_PATTERN = /^(?:[A-Z]|[-/]\d| \d[A-Z]{2}\b)/;
const FRACTION_PATTERN = /[.,](\d+)$/;
const NON_DIGIT_PATTERN = /\D/g;

interface CurrencyMark {
  currency: string | null;
  length: number;
}

/** Finds the money figures, percentages, "Nil" and "Unlimited" in `text`, in order. */
export function findAmounts(text: string): Amount[] {
  const amounts: Amount[] = [];
  let previousEndOffset = 0;
  for (const match of text.matchAll(AMOUNT_START_PATTERN)) {
    if (match.index < previousEndOffset) continue;
    const amount = readWordAmount(match) ?? readNumericAmount(text, match.index, previousEndOffset);
    if (!amount) continue;
    amounts.push(amount);
    previousEndOffset = amount.endOffset;
  }
  return amounts;
}

function readWordAmount({ 0: word, index }: RegExpExecArray): Amount | null {
  const base = { currency: null, text: word, startOffset: index, endOffset: index + word.length };
  switch (word.toLowerCase()) {
    case "nil":
      return { ...base, kind: "money", value: 0 };
    case "unlimited":
      return { ...base, kind: "unlimited", value: null };
    default:
      return null;
  }
}

/** Reads the amount whose digits start at `offset`. Its prefix can't start before `minOffset`. */
function readNumericAmount(text: string, offset: number, minOffset: number): Amount | null {
  const prefix = readPrefix(text.slice(Math.max(minOffset, offset - MAX_PREFIX_LENGTH), offset));
  const tail = text.slice(offset, offset + MAX_AMOUNT_LENGTH);
  const figure =
    readPercentage(tail) ??
    readSpaceGroupedMoney(tail, prefix) ??
    readMoney(tail, NUMBER_PATTERN, prefix);
  if (!figure) return null;
  const { length, ...amount } = figure;
  const startOffset = amount.kind === "money" ? offset - (prefix?.length ?? 0) : offset;
  const endOffset = offset + length;
  return { ...amount, text: text.slice(startOffset, endOffset), startOffset, endOffset };
}

/** An amount's meaning, with its length from the first digit. */
type Figure = Pick<Amount, "kind" | "value" | "currency"> & { length: number };

function readPercentage(tail: string): Figure | null {
  const digits = NUMBER_PATTERN.exec(tail)?.[0];
  const sign = digits && PERCENT_PATTERN.exec(tail.slice(digits.length))?.[0];
  if (!digits || !sign) return null;
  const value = parseNumber(digits, { hasDecimalPoint: true });
  return { kind: "percentage", value, currency: null, length: digits.length + sign.length };
}

function readSpaceGroupedMoney(tail: string, prefix: CurrencyMark | null): Figure | null {
  const figure = readMoney(tail, SPACE_GROUPED_NUMBER_PATTERN, prefix);
  if (!figure) return null;
  const isUsualSpelling = SPACE_GROUPED_CURRENCIES.has(figure.currency ?? "");
  return isUsualSpelling || ROUND_THOUSANDS_PATTERN.test(tail.slice(0, figure.length))
    ? figure
    : null;
}

function readMoney(
  tail: string,
  numberPattern: RegExp,
  prefix: CurrencyMark | null,
): Figure | null {
  const digits = numberPattern.exec(tail)?.[0];
  if (!digits) return null;
  const [multiplierText = "", multiplierWord = ""] =
    MULTIPLIER_PATTERN.exec(tail.slice(digits.length)) ?? [];
  const rest = tail.slice(digits.length + multiplierText.length);
  const suffix = prefix?.currency ? null : readSuffix(rest);
  const impliedCurrency = INDIAN_MULTIPLIER_PATTERN.test(multiplierWord) ? "INR" : null;
  if (!prefix && !suffix && !impliedCurrency) return null;

  const hasLetterPrefix = prefix?.currency === "ZAR" || prefix?.currency === "MYR";
  if (hasLetterPrefix && IDENTIFIER_TAIL_PATTERN.test(rest)) return null;

  const multiplier = MULTIPLIERS.get(multiplierWord.toLowerCase()) ?? 1;
  const value = parseNumber(digits, { hasDecimalPoint: multiplier > 1 }) * multiplier;
  return {
    kind: "money",
    value: roundMoney(value),
    currency: prefix?.currency ?? suffix?.currency ?? impliedCurrency,
    length: digits.length + multiplierText.length + (suffix?.length ?? 0),
  };
}

function readPrefix(textBefore: string): CurrencyMark | null {
  const [mark, spelling = ""] = CURRENCY_PREFIX_PATTERN.exec(textBefore) ?? [];
  return mark ? { currency: CURRENCY_PREFIXES.get(spelling) ?? null, length: mark.length } : null;
}

function readSuffix(textAfter: string): CurrencyMark | null {
  const [mark, spelling = ""] = CURRENCY_SUFFIX_PATTERN.exec(textAfter) ?? [];
  return mark ? { currency: CURRENCY_SUFFIXES.get(spelling) ?? null, length: mark.length } : null;
}

/**
 * Three digits after the last separator are a thousands group ("1.250"), since money has two
 * decimals. `hasDecimalPoint` makes them a fraction after a point, as in "$1.250 million".
 */
function parseNumber(digits: string, { hasDecimalPoint }: { hasDecimalPoint: boolean }): number {
  const [fractionText = "", fractionDigits = ""] = FRACTION_PATTERN.exec(digits) ?? [];
  const isFraction =
    fractionDigits.length !== 3 || (hasDecimalPoint && fractionText.startsWith("."));
  const decimalCount = isFraction ? fractionDigits.length : 0;
  return Number(digits.replace(NON_DIGIT_PATTERN, "")) / 10 ** decimalCount;
}

/** Rounds to two decimals, which removes the floating-point error of a sum or product. */
export function roundMoney(value: number): number {
  return Math.round(value * 100) / 100;
}
