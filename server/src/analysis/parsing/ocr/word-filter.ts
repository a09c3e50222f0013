import { sumBy } from "../../statistics.ts";
import { joinFragments } from "../word-text.ts";
import { getMeanConfidence } from "./legibility.ts";
import { hasAlphanumeric } from "./line-segments.ts";
import type { RecognizedWord } from "./tesseract.ts";

const MIN_INK_HEIGHT_PX = 6;
const MIN_GROUP_CONFIDENCE = 35;
const MAX_FRAGMENT_LENGTH = 3;
const MIN_FRAGMENT_CONFIDENCE = 60;
const MIN_FIGURE_CONFIDENCE = 45;
/** Relative to the height of the ink. A real space is about half that height. */
const MAX_DIGIT_GAP_RATIO = 0.36;

/** What Tesseract reads for a bullet, tick or cross, which its English model does not have. */
const MISREAD_BULLET_PATTERN = /^(?:[«»*®©°¢¥+=~>.·•■eoxX]|[vV]{1,2}[/'"]?)$/;
const FIGURE_PATTERN = /\d\d/;
const SPLIT_DECIMAL_PATTERN = /\d [.,]\d/;
const SPLIT_AMOUNT_PATTERN = /\d[.,] \d|[£$€]\d{1,3} \d/;
const RULE_REMNANT_PATTERN = /^[|_~]*$/;

/** Returns the words of one column or cell of a line without the noise from icons, rules and pictures. */
export function filterWords(group: RecognizedWord[]): RecognizedWord[] {
  const words = joinFragments(group, continuesFigure).filter(
    (word) => !RULE_REMNANT_PATTERN.test(word.text) && !isDoubtfulFigure(word),
  );
  const [first, ...rest] = words;
  if (!first || isNoise(words)) return [];
  return rest.length > 0 && MISREAD_BULLET_PATTERN.test(first.text)
    ? [{ ...first, text: "•" }, ...rest]
    : words;
}

/** Tesseract can read a space inside an amount, which would turn $15,000 into $15. */
function continuesFigure(word: RecognizedWord, fragment: RecognizedWord): boolean {
  const text = `${word.text} ${fragment.text}`;
  const gap = fragment.x - word.x - word.width;
  const isNarrowGap = gap < Math.min(word.height, fragment.height) * MAX_DIGIT_GAP_RATIO;
  return SPLIT_DECIMAL_PATTERN.test(text) || (isNarrowGap && SPLIT_AMOUNT_PATTERN.test(text));
}

function isDoubtfulFigure({ text, confidence }: RecognizedWord): boolean {
  return confidence < MIN_FIGURE_CONFIDENCE && FIGURE_PATTERN.test(text);
}

function isNoise(words: RecognizedWord[]): boolean {
  const isFragment = sumBy(words, ({ text }) => text.length) <= MAX_FRAGMENT_LENGTH;
  return (
    !words.some((word) => hasAlphanumeric(word) && word.height >= MIN_INK_HEIGHT_PX) ||
    getMeanConfidence(words) < (isFragment ? MIN_FRAGMENT_CONFIDENCE : MIN_GROUP_CONFIDENCE)
  );
}
