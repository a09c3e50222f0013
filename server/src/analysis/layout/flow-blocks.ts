import type { BodyStyle } from "./body-style.ts";
import { createDraftBlock, type DraftBlock } from "./draft-block.ts";
import { getBoundingBox } from "./geometry.ts";
import { findGenericRole, isSectionTitle } from "./heading-text.ts";
import { groupIntoParagraphs } from "./paragraphs.ts";
import { isLargerFont, type TextLine } from "./text-line.ts";
import {
  containsMoney,
  countWords,
  isUppercase,
  isValueText,
  startsInLowercase,
} from "./text-patterns.ts";

const MAX_HEADING_WORD_COUNT = 18;
/** Applies to a heading that is no larger or bolder than the body text. */
const MAX_PLAIN_HEADING_WORD_COUNT = 9;
const WORD = /\p{L}{3}/u;
const STATEMENT_END = /(?:[.,;]|[;,] (?:and|or))["”’)]?$/;
const LABELLED_NUMBER = /: .*\d/;
const CONTACT_DETAIL = /www\.|@|\d{3}[ -]\d{3}/;

/** Turns the lines of one column into headings, paragraphs and list items. */
export function buildFlowBlocks(
  lines: TextLine[],
  pageIndex: number,
  body: BodyStyle,
): DraftBlock[] {
  const column = getBoundingBox(lines);
  const blocks = groupIntoParagraphs(lines).map((paragraph) =>
    createDraftBlock(
      paragraph[0]?.marker ? "list_item" : "paragraph",
      paragraph,
      pageIndex,
      column,
    ),
  );
  for (const block of blocks) {
    if (block.text === "") block.kind = "boilerplate";
    else if (isHeading(block, body)) block.kind = "heading";
  }
  return blocks;
}

/** A heading is in no clause, so text that states a figure or a sentence must not become one. */
export function canBeHeading(text: string): boolean {
  return (
    countWords(text) <= MAX_HEADING_WORD_COUNT &&
    WORD.test(text) &&
    !STATEMENT_END.test(text) &&
    !containsMoney(text) &&
    !CONTACT_DETAIL.test(text) &&
    (!LABELLED_NUMBER.test(text) || isSectionTitle(text))
  );
}

function isHeading({ text, lines, marker, fontHeight }: DraftBlock, body: BodyStyle): boolean {
  if (!canBeHeading(text)) return false;
  const isLarger = isLargerFont(fontHeight, body.fontHeight);
  const isBold = lines.every((line) => line.isBold);
  // The icon beside a heading reads as a marker.
  if (marker && marker.kind !== "number") {
    return text.endsWith("?") || (isLarger && isBold) || (isBold && findGenericRole(text) !== null);
  }
  if (startsInLowercase(text)) return false;
  if (isLarger || isBold) return true;
  if (countWords(text) > MAX_PLAIN_HEADING_WORD_COUNT || isValueText(text)) return false;
  const words = lines.flatMap((line) => line.words);
  const isSetApart =
    words.every((word) => word.color !== body.color) ||
    words.every((word) => word.fontName !== body.fontName) ||
    isUppercase(text);
  if (isSetApart) return !isLargerFont(body.fontHeight, fontHeight);
  return !marker && !text.endsWith(":") && (isSectionTitle(text) || findGenericRole(text) !== null);
}
