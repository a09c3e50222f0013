import { clampValue } from "../../statistics.ts";
import type { Word } from "../parsing.types.ts";

/** Advance widths in em, indexed by character code. */
export type GlyphWidths = Float64Array;

const ASCII_CODE_COUNT = 128;
const DEFAULT_WIDTH_EM = 0.5;
const MAX_SAMPLE_COUNT = 600;
const FIT_ROUND_COUNT = 30;
const INITIAL_STEP_EM = 0.05;
const STEP_DECAY = 0.85;

/**
 * Estimates a font's glyph widths from the widths of whole words. Each word moves its glyphs' widths
 * by a limited step, so the few words of another font among `words` do not distort the result.
 */
export function fitGlyphWidths(words: Word[], initialWidths?: GlyphWidths): GlyphWidths {
  const widths =
    initialWidths?.slice() ?? new Float64Array(ASCII_CODE_COUNT).fill(DEFAULT_WIDTH_EM);
  const samples = [...new Map(words.map((word) => [word.text, word])).values()].slice(
    0,
    MAX_SAMPLE_COUNT,
  );
  for (let round = 0; round < FIT_ROUND_COUNT; round++) {
    const maxStep = INITIAL_STEP_EM * STEP_DECAY ** round;
    for (const word of samples) {
      const error = getWidthError(word, widths) / word.text.length;
      const step = clampValue(error, -maxStep, maxStep);
      for (let index = 0; index < word.text.length; index++) {
        const code = getGlyphIndex(word.text, index);
        widths[code] = (widths[code] ?? 0) + step;
      }
    }
  }
  return widths;
}

/** Returns by how many em the word is wider than `widths` predicts. */
export function getWidthError({ text, width, fontHeight }: Word, widths: GlyphWidths): number {
  let error = width / fontHeight;
  for (let index = 0; index < text.length; index++)
    error -= widths[getGlyphIndex(text, index)] ?? 0;
  return error;
}

/** All characters outside ASCII share one width. */
function getGlyphIndex(text: string, index: number): number {
  return Math.min(text.charCodeAt(index), ASCII_CODE_COUNT - 1);
}
