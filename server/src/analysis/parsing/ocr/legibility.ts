import type { Box } from "../../quote.types.ts";
import { sumBy } from "../../statistics.ts";
import type { RecognizedWord } from "./tesseract.ts";

const MIN_WORD_CONFIDENCE = 70;
/** Narrower patches are single characters, but as often specks in a picture. */
const MIN_WORD_ASPECT_RATIO = 1.5;
const MIN_READ_SHARE = 0.6;
/** About three lines of text. Logos and pictures leave less word-like ink than this. */
const MAX_DECORATION_WIDTH_PX = 4000;

/** `sparse`: little was read, but there is little to read, as on a blank page or a cover. */
export type Legibility = "legible" | "sparse" | "illegible";

/** Compares the words that were read with confidence with the ink that is shaped like words. */
export function assessLegibility(words: RecognizedWord[], textPatches: Box[]): Legibility {
  const textWidth = sumBy(textPatches, ({ width, height }) =>
    width >= height * MIN_WORD_ASPECT_RATIO ? width : 0,
  );
  const readWidth = sumBy(words.filter(isConfident), ({ width }) => width);
  if (readWidth > textWidth * MIN_READ_SHARE) return "legible";
  return textWidth - readWidth <= MAX_DECORATION_WIDTH_PX ? "sparse" : "illegible";
}

/** Returns the mean confidence per character, or 0 without characters. */
export function getMeanConfidence(words: RecognizedWord[]): number {
  const characterCount = sumBy(words, ({ text }) => text.length);
  return sumBy(words, ({ text, confidence }) => text.length * confidence) / (characterCount || 1);
}

export function isConfident({ confidence }: Pick<RecognizedWord, "confidence">): boolean {
  return confidence >= MIN_WORD_CONFIDENCE;
}
