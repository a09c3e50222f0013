import type { Box } from "../quote.types.ts";
import { roundCoordinate } from "./geometry.ts";

/** Ligatures and full-width forms. Normalising all text would also turn a superscript into a digit. */
const COMPATIBILITY_FORM_PATTERN = /[\uFB00-\uFB06\uFF01-\uFF5E\uFFE0-\uFFE6]/g;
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
    .replace(COMPATIBILITY_FORM_PATTERN, (character) => character.normalize("NFKC"))
    .replace(FINAL_SOFT_HYPHEN_PATTERN, "-")
    .replace(SINGLE_QUOTE_PATTERN, "'")
    .replace(DOUBLE_QUOTE_PATTERN, '"')
    .replace(DASH_PATTERN, "-")
    .replace(NON_PRINTING_PATTERN, "")
    .normalize("NFC");
}

/** Appends each fragment that `continuesWord` accepts to the word before it. */
export function joinFragments<Fragment extends Box & { text: string }>(
  fragments: Fragment[],
  continuesWord: (word: Fragment, fragment: Fragment) => boolean,
): Fragment[] {
  const words: Fragment[] = [];
  for (const fragment of fragments) {
    const previous = words.at(-1);
    if (previous && continuesWord(previous, fragment)) {
      words[words.length - 1] = {
        ...previous,
        text: previous.text + fragment.text,
        width: roundCoordinate(fragment.x + fragment.width - previous.x),
      };
    } else {
      words.push(fragment);
    }
  }
  return words;
}
