const LIGATURE_PATTERN = /[\uFB00-\uFB06]/g;
const FINAL_SOFT_HYPHEN_PATTERN = /\u00AD$/;
const SINGLE_QUOTE_PATTERN = /[‘’]/g;
const DOUBLE_QUOTE_PATTERN = /[“”]/g;
const DASH_PATTERN = /[\u2010-\u2015]/g;
const NON_PRINTING_PATTERN = /[\p{Cc}\p{Cf}\p{Cs}\s]/gu;
const NON_ASCII_PATTERN = /[^!-~]/;

/** Expands ligatures, converts quotes and dashes to ASCII, and removes whitespace and control characters. */
export function normalizeWordText(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) return text;
  return text
    .replace(LIGATURE_PATTERN, (ligature) => ligature.normalize("NFKC"))
    .replace(FINAL_SOFT_HYPHEN_PATTERN, "-")
    .replace(SINGLE_QUOTE_PATTERN, "'")
    .replace(DOUBLE_QUOTE_PATTERN, '"')
    .replace(DASH_PATTERN, "-")
    .replace(NON_PRINTING_PATTERN, "")
    .normalize("NFC");
}
