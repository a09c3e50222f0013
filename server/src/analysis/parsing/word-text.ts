const LIGATURE_PATTERN = /[\uFB00-\uFB06]/g;
const FINAL_SOFT_HYPHEN_PATTERN = /\u00AD$/;
const NON_PRINTING_PATTERN = /[\p{Cc}\p{Cf}\p{Cs}\s]/gu;
const NON_ASCII_PATTERN = /[^!-~]/;

/** Expands ligatures and removes whitespace and control characters. */
export function normalizeWordText(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) return text;
  return text
    .replace(LIGATURE_PATTERN, (ligature) => ligature.normalize("NFKC"))
    .replace(FINAL_SOFT_HYPHEN_PATTERN, "-")
    .replace(NON_PRINTING_PATTERN, "")
    .normalize("NFC");
}
