import type { TextItem } from "@llamaindex/liteparse";

const SUBSET_PREFIX_PATTERN = /^[A-Z]{6}\+/;
const BOLD_NAME_PATTERN = /bold|black|heavy|demi|bld|fett|kraftig|[-,](?:bd|blk|hv|sb)/i;
const MEDIUM_NAME_PATTERN = /medium|[-,]md/i;
const SYMBOL_NAME_PATTERN = /dings|dingbat|symbol|awesome|icons/i;

export function getFontName(item: Pick<TextItem, "fontName">): string {
  return item.fontName?.replace(SUBSET_PREFIX_PATTERN, "") ?? "";
}

/**
 * A medium weight counts as bold where the body text is lighter. `fontWeight` is not used, because
 * PDFium derives it from a stem width that many producers set arbitrarily.
 */
export function isBoldFont(fontName: string, bodyFontName: string): boolean {
  if (BOLD_NAME_PATTERN.test(fontName)) return true;
  return MEDIUM_NAME_PATTERN.test(fontName) && !MEDIUM_NAME_PATTERN.test(bodyFontName);
}

export function isSymbolFont(fontName: string): boolean {
  return SYMBOL_NAME_PATTERN.test(fontName);
}
