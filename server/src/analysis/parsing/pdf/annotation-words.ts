import type { ParsedPage as PdfPage } from "@llamaindex/liteparse";
import type { Box } from "../../quote.types.ts";
import { containsCenter, scaleBox } from "../geometry.ts";
import type { Word } from "../parsing.types.ts";
import { normalizeWordText } from "../word-text.ts";

const TEXT_FIELD_TYPES = new Set(["text", "combobox", "listbox"]);
const FONT_HEIGHTS_PT = [10, 9, 8, 7, 6, 5, 4];
const CHARACTER_WIDTH_EM = 0.48;
const SPACE_WIDTH_EM = 0.28;
const LINE_HEIGHT_EM = 1.15;
const LINE_BREAK_PATTERN = /\r\n?|\n/;

/**
 * Returns the text of filled form fields and typed-on text boxes that is missing from `pageWords`.
 * PDFium gives their text and outline only, so the word boxes inside the outline are estimates.
 */
export function readAnnotationWords(page: PdfPage, pageWords: Word[]): Word[] {
  const fields = (page.formFields ?? [])
    .filter(({ type }) => TEXT_FIELD_TYPES.has(type))
    .map(({ value, rect }) => ({ text: value, rect }));
  const textBoxes = (page.annotations ?? [])
    .filter(({ subtype }) => subtype === "freetext")
    .map(({ contents, rect }) => ({ text: contents, rect }));

  return [...fields, ...textBoxes].flatMap(({ text, rect }) => {
    if (!text || !rect) return [];
    return pageWords.some((word) => containsCenter(rect, word)) ? [] : fitText(text, rect);
  });
}

function fitText(text: string, outline: Box): Word[] {
  let words: Word[] = [];
  for (const fontHeight of FONT_HEIGHTS_PT) {
    words = wrapText(text, outline, fontHeight);
    if (words.every((word) => containsCenter(outline, word))) break;
  }
  return words;
}

function wrapText(text: string, outline: Box, fontHeight: number): Word[] {
  const lineHeight = fontHeight * LINE_HEIGHT_EM;
  const isSingleLine = outline.height < 2 * lineHeight;
  const words: Word[] = [];
  let y = outline.y + (isSingleLine ? (outline.height - fontHeight) / 2 : 0);
  for (const line of text.split(LINE_BREAK_PATTERN)) {
    let x = outline.x;
    for (const wordText of line.split(" ").map(normalizeWordText).filter(Boolean)) {
      const width = wordText.length * CHARACTER_WIDTH_EM * fontHeight;
      if (x > outline.x && x + width > outline.x + outline.width) {
        x = outline.x;
        y += lineHeight;
      }
      const box = scaleBox({ x, y, width, height: fontHeight }, 1);
      words.push({ text: wordText, ...box, fontHeight, isBold: false, fontName: "", color: null });
      x += width + SPACE_WIDTH_EM * fontHeight;
    }
    y += lineHeight;
  }
  return words;
}
