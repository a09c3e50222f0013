/** A currency sign or code before or after the number: "£", "US$", "R", "EUR". */
const CURRENCY_AFFIX_PATTERN = /^(?:[A-Z]{0,2}[£$€¥₹]|[A-Z]{3}|R)|(?:[£$€¥₹]|[A-Z]{3})$/g;
/** A number whose last separator is followed by one or two digits, which makes it the decimal mark. */
const DECIMAL_PART_PATTERN = /^(.*?)(?:[.,](\d{0,2}))?$/;
/** Plain digits, or groups of them as in "1,200", "1.200", "150 000" and "1,50,000". */
const WHOLE_PART_PATTERN = /^(?:\d*|[1-9]\d{0,2}(?:[.,\s']\d{2,3})*[.,\s']\d{3})$/;
const NON_DIGIT_PATTERN = /\D/g;

const CURRENCIES_BY_SIGN: Partial<Record<string, string>> = {
  "£": "GBP",
  "€": "EUR",
  "¥": "JPY",
  "₹": "INR",
  R: "ZAR",
};

/** Reads a sum of money as a person types it, in any locale. Returns null when `text` is not one. */
export function parseAmount(text: string): number | null {
  const numberText = text.trim().replace(CURRENCY_AFFIX_PATTERN, "").trim();
  const [, wholePart = "", fraction = ""] = DECIMAL_PART_PATTERN.exec(numberText) ?? [];
  if (wholePart + fraction === "" || !WHOLE_PART_PATTERN.test(wholePart)) return null;
  return Number(`${wholePart.replace(NON_DIGIT_PATTERN, "")}.${fraction}`);
}

/** Whether `text` has a sign or code that can't stand for `currency`, such as "€75" for "GBP". */
export function namesOtherCurrency(text: string, currency: string): boolean {
  const affix = text.trim().match(CURRENCY_AFFIX_PATTERN)?.[0];
  if (!affix) return false;
  // The ISO 4217 code of a dollar ends in D.
  return affix.endsWith("$")
    ? !currency.endsWith("D")
    : (CURRENCIES_BY_SIGN[affix] ?? affix) !== currency;
}
