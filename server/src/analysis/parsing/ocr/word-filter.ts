import { sumBy } from "../statistics.ts";
import { hasAlphanumeric } from "./line-segments.ts";
import type { RecognizedWord } from "./tesseract.ts";

const MIN_GROUP_CONFIDENCE = 35;
const MAX_FRAGMENT_LENGTH = 3;
const MIN_FRAGMENT_CONFIDENCE = 60;

/** What Tesseract reads for a bullet, tick or cross, which its English model does not have. */
const MISREAD_BULLET_PATTERN = /^(?:[«»*®©°¢¥+=~>.·•■eoxX]|[vV]{1,2}[/'"]?)$/;
const RULE_REMNANT_PATTERN = /^[|_~]*$/;

/** Returns the words of one column or cell of a line without the noise from icons, rules and pictures. */
export function filterWords(group: RecognizedWord[]): RecognizedWord[] {
  const words = group.filter(({ text }) => !RULE_REMNANT_PATTERN.test(text));
  const [first, ...rest] = words;
  if (!first || isNoise(words)) return [];
  return rest.length > 0 && MISREAD_BULLET_PATTERN.test(first.text)
    ? [{ ...first, text: "•" }, ...rest]
    : words;
}

/** Returns the mean confidence per character, or 0 without words. */
export function getMeanConfidence(words: RecognizedWord[]): number {
  return (
    sumBy(words, ({ text, confidence }) => text.length * confidence) / (countCharacters(words) || 1)
  );
}

function isNoise(words: RecognizedWord[]): boolean {
  const isFragment = countCharacters(words) <= MAX_FRAGMENT_LENGTH;
  return (
    !words.some(hasAlphanumeric) ||
    getMeanConfidence(words) < (isFragment ? MIN_FRAGMENT_CONFIDENCE : MIN_GROUP_CONFIDENCE)
  );
}

function countCharacters(words: RecognizedWord[]): number {
  return sumBy(words, ({ text }) => text.length);
}
