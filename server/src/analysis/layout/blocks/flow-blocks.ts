import { findHeadingRole } from "../../lexicon/heading-cues.ts";
import { getBoundingBox, getRight } from "../geometry.ts";
import { findGenericRole, isSectionTitle } from "../heading-text.ts";
import type { BodyStyle } from "../lines/body-style.ts";
import { isLargerFont, type TextLine } from "../lines/text-line.ts";
import {
  containsMoney,
  countWords,
  isUppercase,
  isValueText,
  startsInLowercase,
} from "../text-patterns.ts";
import { createDraftBlock, type DraftBlock } from "./draft-block.ts";
import { groupIntoParagraphs } from "./paragraphs.ts";

const MAX_HEADING_WORD_COUNT = 18;
/** Applies to a heading that is no larger or bolder than the body text. */
const MAX_PLAIN_HEADING_WORD_COUNT = 9;
const MAX_TERM_WORD_COUNT = 4;
const MAX_LABEL_WORD_COUNT = 7;
const MAX_CONSECUTIVE_HEADING_COUNT = 3;
const FIRST_NUMBER = /^\W?[1aA]\W?$/;
const ALPHANUMERIC = /[\p{L}\d]/u;
const MAX_HEADING_LENGTH = 200;
const TRAILING_PARENTHESIS = / \([^()]*\)$/;
const STATEMENT = /^(?:we|you)\b|\D: /i;
const WORD = /\p{L}{3}/u;
const STATEMENT_END = /(?:[.,;]|[;,] (?:and|or))["”’)]?$/;
const LABELLED_VALUE = /\D: /;
const LABELLED_NUMBER = /: .*\d/;
const CONTACT_OR_DATE = /www\.|@|\d{3}[ -]?\d{2}|\d[/-]\d\d?[/-]\d|\d,? (?:[A-Za-z]+ )?\d{4}\b/;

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
  for (const run of groupHeadingCandidates(blocks, body)) {
    if (run.length > MAX_CONSECUTIVE_HEADING_COUNT) continue;
    for (const block of run) block.kind = "heading";
  }
  for (const block of blocks) {
    if (!ALPHANUMERIC.test(block.text)) block.kind = "boilerplate";
  }
  return joinSectionLabels(blocks);
}

/** Joins "Section 2" with the title below it. */
function joinSectionLabels(blocks: DraftBlock[]): DraftBlock[] {
  const joinedBlocks: DraftBlock[] = [];
  for (const block of blocks) {
    const label = joinedBlocks.at(-1);
    const isLabel =
      label?.kind === "heading" && countWords(label.text) === 2 && isSectionTitle(label.text);
    if (isLabel && block.kind === "heading" && !block.marker && !findGenericRole(block.text)) {
      const heading = createDraftBlock(
        "heading",
        [...label.lines, ...block.lines],
        block.pageIndex,
        block.column,
      );
      heading.fontHeight = Math.max(label.fontHeight, block.fontHeight);
      joinedBlocks.splice(-1, 1, heading);
    } else {
      joinedBlocks.push(block);
    }
  }
  return joinedBlocks;
}

/** Groups adjacent candidates of one style. A long run of them is a list in large or bold type. */
function groupHeadingCandidates(blocks: DraftBlock[], body: BodyStyle): DraftBlock[][] {
  const runs: DraftBlock[][] = [];
  let runStyle: string | null = null;
  for (const [index, block] of blocks.entries()) {
    const style =
      isHeading(block, body) && !precedesSibling(block, blocks[index + 1])
        ? getStyleKey(block)
        : null;
    if (style !== null && style !== runStyle) runs.push([]);
    if (style !== null) runs.at(-1)?.push(block);
    runStyle = style;
  }
  return runs;
}

function getStyleKey({ fontHeight, lines: [line], marker, text }: DraftBlock): string {
  return [
    fontHeight,
    line?.isBold,
    line?.color,
    marker?.style,
    isUppercase(text),
    findGenericRole(text),
  ].join();
}

/** A heading is in no clause, so text that states a figure or a sentence must not become one. */
export function canBeHeading(text: string): boolean {
  if (text.length > MAX_HEADING_LENGTH || containsMoney(text)) return false;
  const title = text.replace(TRAILING_PARENTHESIS, "");
  const wordCount = countWords(title);
  if (wordCount > MAX_HEADING_WORD_COUNT || !WORD.test(title)) return false;
  if (STATEMENT_END.test(title) || CONTACT_OR_DATE.test(title)) return false;
  if (isSectionTitle(title)) return true;
  const isStatement =
    wordCount > MAX_LABEL_WORD_COUNT && STATEMENT.test(title) && !findGenericRole(title);
  return !isStatement && !LABELLED_NUMBER.test(title);
}

function isHeading({ text, lines, marker, fontHeight }: DraftBlock, body: BodyStyle): boolean {
  if (!canBeHeading(text)) return false;
  const isLarger = isLargerFont(fontHeight, body.fontHeight);
  const isBold = lines.every((line) => line.isBold);
  // The icon beside a heading reads as a marker.
  if (marker && marker.kind !== "number") {
    return text.endsWith("?") || (isLarger && isBold) || (isBold && findGenericRole(text) !== null);
  }
  if (startsInLowercase(text))
    return isLarger && !marker && countWords(text) <= MAX_TERM_WORD_COUNT;
  if (isLarger) return true;
  if (LABELLED_VALUE.test(text) && !isSectionTitle(text) && findHeadingRole(text) === null)
    return false;
  if (isBold || (isSectionTitle(text) && lines[0]?.words[0]?.isBold)) return true;
  if (countWords(text) > MAX_PLAIN_HEADING_WORD_COUNT || isValueText(text)) return false;
  const words = lines.flatMap((line) => line.words);
  const isSetApart =
    words.every((word) => word.color !== body.color) ||
    words.every((word) => word.fontName !== body.fontName) ||
    isUppercase(text);
  if (isSetApart && !isLargerFont(body.fontHeight, fontHeight)) return true;
  return !marker && !text.endsWith(":") && (isSectionTitle(text) || findGenericRole(text) !== null);
}

/** A numbered heading has text of its own before the next number. */
function precedesSibling({ marker }: DraftBlock, next: DraftBlock | undefined): boolean {
  return (
    marker?.kind === "number" &&
    next?.marker?.style === marker.style &&
    next.marker.x < getRight(marker) &&
    !FIRST_NUMBER.test(next.marker.text)
  );
}
