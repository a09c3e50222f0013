import { countContentWords } from "../../lexicon/formulaic-words.ts";
import { CAUSATION, PROMISE_OPENING } from "../../lexicon/promise-wording.ts";
import { restoreProperNouns } from "../../lexicon/proper-nouns.ts";
import { applyRewrites } from "../../lexicon/rewrites.ts";
import { TITLE_REWRITES } from "../../lexicon/title-wording.ts";

const MAX_LIST_ENDING_LENGTH = 24;
const MAX_FORMULAIC_OPENING_LENGTH = 200;

const HARM_WORD =
  /\b(?:accidental|accidents|bodily|injury|illness|death|legal|nature|kind|whatsoever|way|anyway|incidents?|whole|part|would)\b/gi;
const CAPITALIZED_WORD = /\b[A-Z][a-z]+\b|\bA(?= [A-Z])/g;
const CONDITIONAL_OPENING = /^if\b/i;
const BRAND_OPENING = /^[a-z][A-Z]/;
const LIST_ENDING = /(?:[\s,;:.]|\b(?:and\/or|and|or)\b)+$/;

export function capitalize(text: string): string {
  return BRAND_OPENING.test(text) ? text : text.charAt(0).toUpperCase() + text.slice(1);
}

/** Turns "Loss Of Use" and "LOSS OF USE" into "Loss of use", and keeps acronyms such as "MRI". */
export function toSentenceCase(text: string): string {
  const isUpperCase = text.length > 4 && text === text.toUpperCase();
  const lowerCased = isUpperCase
    ? text.toLowerCase()
    : text.replace(CAPITALIZED_WORD, (word) => word.toLowerCase());
  return capitalize(restoreProperNouns(lowerCased));
}

export function trimListEnding(text: string): string {
  // An end-anchored pattern is tried at every offset, so it gets only the end of the text.
  const ending = LIST_ENDING.exec(text.slice(-MAX_LIST_ENDING_LENGTH))?.[0] ?? "";
  return text.slice(0, text.length - ending.length);
}

export function removePromise(text: string): string {
  return text.replace(PROMISE_OPENING, "");
}

/** Returns true for "Any accident, injury, loss or damage", which fits every exclusion. */
export function isFormulaic(text: string): boolean {
  return countContentWords(text.replace(HARM_WORD, "")) === 0;
}

/** Drops "Any loss or damage caused by" when no word before the cause says anything. */
export function removeCausation(text: string): string {
  if (CONDITIONAL_OPENING.test(text)) return text;
  const causation = [...text.slice(0, MAX_FORMULAIC_OPENING_LENGTH).matchAll(CAUSATION)].findLast(
    ({ index }) => isFormulaic(text.slice(0, index)),
  );
  return causation ? text.slice(causation.index + causation[0].length) : text;
}

/** Reduces "We will not pay for any loss caused by frost" to "frost". */
export function removeFormulaicWording(text: string): string {
  return applyRewrites(removeCausation(removePromise(text)), TITLE_REWRITES);
}
