import type { ParsedPage as PdfPage } from "@llamaindex/liteparse";
import type { Box } from "../../quote.types.ts";
import { containsCenter } from "../geometry.ts";
import type { Word } from "../parsing.types.ts";

/**
 * `partial` and `sparse`: images or glyph outlines may hold more text, beside a body of real text or
 * instead of one. `garbled`: the fonts map their glyphs to the wrong characters.
 */
export type TextLayerQuality = "complete" | "partial" | "sparse" | "garbled";

/** A scanner's stamp, a fax header or a browser's print header has fewer words than this. */
const MIN_COMPLETE_WORD_COUNT = 40;
const MIN_SCAN_IMAGE_COVERAGE = 0.2;
const MIN_GLYPH_OUTLINE_COUNT = 10;
const MAX_LOGO_OUTLINE_COUNT = 60;
const MIN_INSET_IMAGE_COVERAGE = 0.4;
const OUTLINED_LINE_HEIGHT_RANGE_PT = { minimum: 5, maximum: 16 };
const MIN_OUTLINED_LINE_WIDTH_PT = 50;
const MIN_OUTLINED_LINE_COUNT = 3;
const MIN_ASSESSED_WORD_COUNT = 8;
const MIN_ASSESSED_WORD_LENGTH = 3;
const MIN_WELL_FORMED_SHARE = 0.6;

const LETTER_OR_UNMAPPED_PATTERN = /[\p{L}\p{Co}\uFFFD]/u;
const NON_LATIN_LETTER_PATTERN = /(?!\p{Script=Latin})\p{L}/u;
const VOWEL_PATTERN = /[aeiouy]/i;
const CONSONANT_RUN_PATTERN = /[b-df-hj-np-tv-xz]{5}|q[a-tv-z]/i;
const UNEXPECTED_SYMBOL_PATTERN = /[\p{Co}\uFFFD\\^`{|}~]|\p{L}[!#$%*+<=>?[\]]\p{L}/u;

export function assessTextLayer(
  words: Word[],
  { complexity, vectorGraphics }: Pick<PdfPage, "complexity" | "vectorGraphics">,
): TextLayerQuality {
  if (complexity?.isGarbled || isGarbled(words)) return "garbled";

  const imageCoverage = complexity?.imageCoverage ?? 0;
  const outlines = (vectorGraphics?.shapes ?? []).filter(({ fill, hasCurve }) => fill && hasCurve);
  const hasOutlinedLines =
    outlines.filter(({ bbox }) => isOutlinedLine(bbox, words)).length >= MIN_OUTLINED_LINE_COUNT;
  if (words.length < MIN_COMPLETE_WORD_COUNT) {
    const hasImage = complexity?.fullPageImage || imageCoverage >= MIN_SCAN_IMAGE_COVERAGE;
    const isLogoBesideText =
      words.length >= MIN_ASSESSED_WORD_COUNT &&
      outlines.length <= MAX_LOGO_OUTLINE_COUNT &&
      !hasOutlinedLines;
    const hasOutlinedText = outlines.length >= MIN_GLYPH_OUTLINE_COUNT && !isLogoBesideText;
    return hasImage || hasOutlinedText ? "sparse" : "complete";
  }
  return imageCoverage >= MIN_INSET_IMAGE_COVERAGE || hasOutlinedLines ? "partial" : "complete";
}

/** A rounded label has the same size, but has words on it. */
function isOutlinedLine(box: Box, words: Word[]): boolean {
  return (
    box.width >= MIN_OUTLINED_LINE_WIDTH_PT &&
    box.height >= OUTLINED_LINE_HEIGHT_RANGE_PT.minimum &&
    box.height <= OUTLINED_LINE_HEIGHT_RANGE_PT.maximum &&
    !words.some((word) => containsCenter(box, word))
  );
}

/** Tests the form of words and not their language, so a French or Chinese page is not garbled. */
function isGarbled(words: Pick<Word, "text">[]): boolean {
  const assessedWords = words.filter(
    ({ text }) => text.length >= MIN_ASSESSED_WORD_LENGTH && LETTER_OR_UNMAPPED_PATTERN.test(text),
  );
  if (assessedWords.length < MIN_ASSESSED_WORD_COUNT) return false;
  return assessedWords.filter(isWellFormed).length < assessedWords.length * MIN_WELL_FORMED_SHARE;
}

function isWellFormed({ text }: Pick<Word, "text">): boolean {
  if (UNEXPECTED_SYMBOL_PATTERN.test(text) || CONSONANT_RUN_PATTERN.test(text)) return false;
  return VOWEL_PATTERN.test(text) || NON_LATIN_LETTER_PATTERN.test(text);
}
