import type { Word } from "../parsing.types.ts";
import { joinFragments } from "../word-text.ts";

/** The narrowest real word space, in condensed or tightly justified text, is about 0.12 em. */
const MAX_LETTER_GAP_EM = 0.07;
/** Punctuation that stands alone belongs to the word before it even across a narrow space. */
const MAX_PUNCTUATION_GAP_EM = 0.2;
/** A single letter joins only when it touches, since "a" and "I" are words too. */
const MAX_TOUCHING_GAP_EM = 0.02;
const MAX_KERNING_OVERLAP_EM = 0.25;
const MAX_BASELINE_SHIFT_EM = 0.2;

const CLOSING_PUNCTUATION_PATTERN = /^[.,;:!?)\]"']{1,2}$/;
const LETTER_PATTERN = /^[a-z\d]$/i;
const DOTTED_SUFFIX_PATTERN = /^\.[^.]/;
const OPENING_PUNCTUATION_PATTERN = /^[(["'£$€]$/;

/** Rejoins words that liteparse split into letters or at punctuation, as in "$2" and ".48". */
export function rejoinWords(fragments: Word[]): Word[] {
  return joinFragments(fragments, continuesWord);
}

function continuesWord(word: Word, fragment: Word): boolean {
  const gapEm = (fragment.x - word.x - word.width) / word.fontHeight;
  const isSameLine = Math.abs(fragment.y - word.y) < MAX_BASELINE_SHIFT_EM * word.fontHeight;
  if (!isSameLine || gapEm < -MAX_KERNING_OVERLAP_EM || gapEm > MAX_PUNCTUATION_GAP_EM)
    return false;
  if (CLOSING_PUNCTUATION_PATTERN.test(fragment.text)) return true;
  const isLetter =
    LETTER_PATTERN.test(fragment.text) &&
    fragment.fontName === word.fontName &&
    fragment.fontHeight === word.fontHeight;
  if (isLetter && gapEm < MAX_TOUCHING_GAP_EM) return true;
  return (
    gapEm < MAX_LETTER_GAP_EM &&
    (DOTTED_SUFFIX_PATTERN.test(fragment.text) || OPENING_PUNCTUATION_PATTERN.test(word.text))
  );
}
