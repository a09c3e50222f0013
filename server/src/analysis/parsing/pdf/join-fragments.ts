import { roundCoordinate } from "../geometry.ts";
import type { Word } from "../parsing.types.ts";
import { isSymbolFont } from "./fonts.ts";

/** The narrowest real word space, in condensed or tightly justified text, is about 0.12 em. */
const MAX_LETTER_GAP_EM = 0.07;
const MAX_KERNING_OVERLAP_EM = 0.25;
const MAX_BASELINE_SHIFT_EM = 0.1;

/** Joins the parts of a word that PDFium split at a font change or at a space without width. */
export function joinFragments(fragments: Word[]): Word[] {
  const words: Word[] = [];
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

function continuesWord(word: Word, fragment: Word): boolean {
  const gapEm = (fragment.x - word.x - word.width) / word.fontHeight;
  return (
    gapEm < MAX_LETTER_GAP_EM &&
    gapEm > -MAX_KERNING_OVERLAP_EM &&
    fragment.fontHeight === word.fontHeight &&
    Math.abs(fragment.y - word.y) < MAX_BASELINE_SHIFT_EM * word.fontHeight &&
    !isSymbolFont(word.fontName) &&
    !isSymbolFont(fragment.fontName)
  );
}
