import type { Box } from "../../quote.types.ts";
import { sumBy } from "../statistics.ts";
import type { RecognizedWord } from "./tesseract.ts";

const MIN_WORD_CONFIDENCE = 70;
const MIN_TEXT_PATCH_HEIGHT_PX = 12;
/** Less ink than about two words is dust, punch holes or a page number. */
const MAX_BLANK_INK_WIDTH_PX = 300;

/** Returns the share, from 0 to 1, of the page's ink that was read with confidence. A blank page has 1. */
export function measureLegibility(words: RecognizedWord[], inkPatches: Box[]): number {
  const inkWidth = sumBy(inkPatches, ({ width, height }) =>
    height >= MIN_TEXT_PATCH_HEIGHT_PX ? width : 0,
  );
  if (inkWidth <= MAX_BLANK_INK_WIDTH_PX) return 1;
  const readWidth = sumBy(words, ({ width, confidence }) =>
    confidence >= MIN_WORD_CONFIDENCE ? width : 0,
  );
  return Math.min(1, readWidth / inkWidth);
}
