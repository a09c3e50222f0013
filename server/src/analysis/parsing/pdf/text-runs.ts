import type { ParsedPage as PdfPage, TextItem } from "@llamaindex/liteparse";
import type { Box } from "../../quote.types.ts";
import { getWordTop, roundCoordinate } from "../geometry.ts";
import type { Word } from "../parsing.types.ts";
import { normalizeWordText } from "../word-text.ts";
import { getOpacity, toHexColor } from "./colors.ts";
import { getFontName } from "./fonts.ts";

/** PDFium reports the slant of a synthetic italic as a rotation of up to 20 degrees. */
const MAX_SLANT_DEGREES = 21;
const MIN_TEXT_OPACITY = 0.3;
const MIN_FONT_HEIGHT_PT = 2;
const DEFAULT_DESCENT_SHARE = 0.2;
/** A reported font height is wrong when the line box is outside these multiples of it. */
const MIN_LINE_BOX_EM = 0.4;
const MAX_LINE_BOX_EM = 2.5;
const TYPICAL_LINE_BOX_EM = 1.15;

export interface RunWord {
  word: Word;
  /** From the ascent to the descent of the font that the word is really set in. */
  lineBox: Box;
}

/** Words that liteparse read as one piece of a line. All have the style of the first glyph. */
export type TextRun = [RunWord, ...RunWord[]];

/** Returns the upright, visible text of the page. */
export function readTextRuns(page: PdfPage): TextRun[] {
  return page.textItems
    .filter(({ rotation = 0 }) => Math.min(rotation, 360 - rotation) <= MAX_SLANT_DEGREES)
    .filter((item) => getOpacity(item.fillColor) >= MIN_TEXT_OPACITY)
    .map(readRunWords)
    .filter((run): run is TextRun => run.length > 0);
}

function readRunWords(item: TextItem): RunWord[] {
  const run: RunWord[] = [];
  const wordBoxes = item.words?.length ? item.words : [item];
  const fontHeight = getFontHeight(item, (wordBoxes[0] ?? item).height);
  if (fontHeight < MIN_FONT_HEIGHT_PT) return run;

  const fontName = getFontName(item);
  const color = toHexColor(item.fillColor);
  const ascentShare = 1 - getDescentShare(item);
  for (const box of wordBoxes) {
    const text = normalizeWordText(box.text);
    if (text === "") continue;
    const word = {
      text,
      x: roundCoordinate(box.x),
      y: roundCoordinate(getWordTop(box.y + box.height * ascentShare, fontHeight)),
      width: roundCoordinate(box.width),
      height: fontHeight,
      fontHeight,
      isBold: false,
      fontName,
      color,
    };
    run.push({ word, lineBox: box });
  }
  return run;
}

/** Type 3 fonts have their own glyph space, so their reported size can be off by any factor. */
function getFontHeight({ fontHeight = 0 }: TextItem, lineBoxHeight: number): number {
  const isPlausible =
    lineBoxHeight >= fontHeight * MIN_LINE_BOX_EM && lineBoxHeight <= fontHeight * MAX_LINE_BOX_EM;
  return roundCoordinate(isPlausible ? fontHeight : lineBoxHeight / TYPICAL_LINE_BOX_EM);
}

function getDescentShare({ fontAscent = 0, fontDescent = 0 }: TextItem): number {
  const descent = Math.abs(fontDescent);
  return fontAscent > 0 ? descent / (fontAscent + descent) : DEFAULT_DESCENT_SHARE;
}
