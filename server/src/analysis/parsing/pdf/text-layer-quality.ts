import type { ParsedPage as PdfPage } from "@llamaindex/liteparse";
import type { Word } from "../parsing.types.ts";

/** `incomplete`: images or glyph outlines on the page may hold text that the text layer lacks. */
export type TextLayerQuality = "complete" | "incomplete" | "garbled";

/** A scanner's stamp, a fax header or a browser's print header has fewer words than this. */
const MIN_COMPLETE_WORD_COUNT = 40;
const MIN_SCAN_IMAGE_COVERAGE = 0.2;
const MIN_GLYPH_OUTLINE_COUNT = 10;
const MIN_ASSESSED_WORD_COUNT = 8;
const MIN_ASSESSED_WORD_LENGTH = 3;
const MIN_WELL_FORMED_SHARE = 0.6;

const LETTER_OR_UNMAPPED_PATTERN = /[\p{L}\p{Co}\uFFFD]/u;
const NON_LATIN_LETTER_PATTERN = /(?!\p{Script=Latin})\p{L}/u;
const VOWEL_PATTERN = /[aeiouy]/i;
const CONSONANT_RUN_PATTERN = /[b-df-hj-np-tv-xz]{5}|q[a-tv-z]/i;
const UNEXPECTED_SYMBOL_PATTERN = /[\p{Co}\uFFFD\\^`{|}~]|\p{L}[!#$%*+<=>?[\]]\p{L}/u;

export function assessTextLayer(
  words: Pick<Word, "text">[],
  { complexity, vectorGraphics }: Pick<PdfPage, "complexity" | "vectorGraphics">,
): TextLayerQuality {
  if (complexity?.isGarbled || isGarbled(words)) return "garbled";
  if (words.length >= MIN_COMPLETE_WORD_COUNT) return "complete";

  const imageCoverage = complexity?.fullPageImage ? 1 : (complexity?.imageCoverage ?? 0);
  const outlines = vectorGraphics?.shapes.filter(({ fill, hasCurve }) => fill && hasCurve) ?? [];
  return imageCoverage >= MIN_SCAN_IMAGE_COVERAGE || outlines.length >= MIN_GLYPH_OUTLINE_COUNT
    ? "incomplete"
    : "complete";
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
