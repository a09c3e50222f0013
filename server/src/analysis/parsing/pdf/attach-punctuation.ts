import { roundCoordinate } from "../geometry.ts";
import type { Word } from "../parsing.types.ts";

/** The narrowest real word space, in condensed or tightly justified text, is about 0.12 em. */
const MAX_LETTER_GAP_EM = 0.07;
const MAX_KERNING_OVERLAP_EM = 0.25;
const MAX_BASELINE_SHIFT_EM = 0.2;

const CLOSING_PUNCTUATION_PATTERN = /^[.,;:!?)\]"']+$/;
const OPENING_PUNCTUATION_PATTERN = /^[(["'£$€]$/;

/** Rejoins punctuation that liteparse split from its word at a font change or a space without width. */
export function attachPunctuation(fragments: Word[]): Word[] {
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
    Math.abs(fragment.y - word.y) < MAX_BASELINE_SHIFT_EM * word.fontHeight &&
    (CLOSING_PUNCTUATION_PATTERN.test(fragment.text) || OPENING_PUNCTUATION_PATTERN.test(word.text))
  );
}
