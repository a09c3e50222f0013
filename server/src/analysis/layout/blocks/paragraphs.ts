import type { Word } from "../../parsing/parsing.types.ts";
import type { Box } from "../../quote.types.ts";
import { getBoundingBox, getRight } from "../geometry.ts";
import { findGenericRole } from "../heading-text.ts";
import {
  createTextLine,
  getLineGapEm,
  getTextX,
  groupByBaseline,
  hasRoomForNextWord,
  isSameFontSize,
  type TextLine,
} from "../lines/text-line.ts";
import {
  endsMidPhrase,
  endsSentence,
  isUppercase,
  startsInLowercase,
  startsWithLabel,
} from "../text-patterns.ts";

const DEFAULT_LINE_GAP_EM = 0.35;
const MAX_LINE_GAP_EM = 1.3;
/** White space beyond the usual line gap that separates paragraphs. */
const PARAGRAPH_SPACING_EM = 0.28;
/** After the end of a sentence, less is enough. */
const SENTENCE_SPACING_EM = 0.14;
/** Where all wrapped lines are evenly spaced, still less is. */
const REGULAR_SPACING_EM = 0.09;
const REGULAR_GAP_TOLERANCE_EM = 0.03;
const MIN_REGULAR_GAP_COUNT = 4;
/** An unfinished sentence bridges this much, such as a line in another language. */
const MAX_SENTENCE_GAP_EM = 2;
const MIN_INDENT_EM = 0.6;
const MAX_WORD_SPACE_EM = 0.45;
/** Typesetters end a line up to this much early to even out the right margin. */
const RAGGED_MARGIN_EM = 3;
const NEARBY_LINE_COUNT = 4;
const MIN_WRAP_WIDTH_RATIO = 0.6;
const MAX_TITLE_REST_WORD_COUNT = 2;
const MIN_ENTRY_COUNT = 6;
const MAX_ENTRY_WORD_COUNT = 3;

interface LineSpacing {
  lineGapEm: number;
  /** No wrapped line has a wider gap above it. Infinity when the gaps are few or uneven, as after OCR. */
  maxWrapGapEm: number;
}

interface ColumnMetrics extends LineSpacing {
  right: number;
}

/** Groups the lines of one column into paragraphs, list items and headings, from the top. */
export function groupIntoParagraphs(fragments: TextLine[]): TextLine[][] {
  const lines = joinFragments(fragments);
  const box = getBoundingBox(lines);
  const spacing = measureLineSpacing(lines);
  const isList = isUnmarkedList(lines);
  const paragraphs: TextLine[][] = [];
  for (const [index, line] of lines.entries()) {
    const column = { right: isList ? Infinity : findRightEdge(lines, index, box), ...spacing };
    const paragraph = paragraphs.at(-1);
    const previous = paragraph?.at(-1);
    if (!paragraph || !previous) paragraphs.push([line]);
    else if (isWrappedReference(previous, line, column)) paragraph.push(removeMarker(line));
    else if (line.marker || startsParagraph(paragraph, previous, line, column))
      paragraphs.push([line]);
    else paragraph.push(line);
  }
  return paragraphs;
}

/** Returns one line per baseline, from the top. */
export function joinFragments(fragments: TextLine[]): TextLine[] {
  return groupByBaseline(fragments).flatMap(([first, ...others]) => {
    if (!first) return [];
    if (others.length === 0) return first;
    return createTextLine([...first.words, ...others.flatMap(getPrintedWords)], first.marker);
  });
}

/** Returns the words of `line` with its marker as the first word. */
function getPrintedWords(line: TextLine): Word[] {
  const { marker, words, fontHeight, fontName, color, isBold } = line;
  if (!marker) return words;
  const { x, y, width, height, text } = marker;
  return [{ text, x, y, width, height, fontHeight, isBold, fontName, color }, ...words];
}

function removeMarker(line: TextLine): TextLine {
  return createTextLine(getPrintedWords(line));
}

/** Measures the gaps above the lines that plainly continue a sentence. */
function measureLineSpacing(lines: TextLine[]): LineSpacing {
  const gaps = lines
    .flatMap((line, index) => {
      const previous = lines[index - 1];
      return previous && !line.marker && startsInLowercase(line.text)
        ? getLineGapEm(previous, line)
        : [];
    })
    .sort((first, second) => first - second);
  const medianGapEm = gaps[Math.floor((gaps.length - 1) / 2)] ?? DEFAULT_LINE_GAP_EM;
  const isRegular =
    gaps.length >= MIN_REGULAR_GAP_COUNT &&
    gaps.every((gapEm) => Math.abs(gapEm - medianGapEm) <= REGULAR_GAP_TOLERANCE_EM);
  return {
    lineGapEm: Math.min(medianGapEm, MAX_LINE_GAP_EM),
    maxWrapGapEm: isRegular ? medianGapEm + REGULAR_SPACING_EM : Infinity,
  };
}

/** True when a sentence wraps just before a number or dash, as in "see section / 4.2 below". */
function isWrappedReference(previous: TextLine, line: TextLine, column: ColumnMetrics): boolean {
  const { marker } = line;
  if (!marker || !(marker.kind === "number" || marker.text === "-")) return false;
  return (
    previous.marker?.style !== marker.style &&
    (getTextX(line) - getRight(marker) <= MAX_WORD_SPACE_EM * line.fontHeight ||
      endsMidPhrase(previous.text)) &&
    Math.abs(line.x - getTextX(previous)) < MIN_INDENT_EM * line.fontHeight &&
    getLineGapEm(previous, line) <= column.lineGapEm + PARAGRAPH_SPACING_EM &&
    previous.isBold === line.isBold &&
    !endsSentence(previous.text) &&
    !hasRoomForNextWord(previous, line, column.right)
  );
}

function startsParagraph(
  paragraph: TextLine[],
  previous: TextLine,
  line: TextLine,
  column: ColumnMetrics,
): boolean {
  if (previous.words.length === 0) return true;
  const gapEm = getLineGapEm(previous, line);
  const isFinished = endsSentence(previous.text);
  const isLowercase = startsInLowercase(line.text);
  const isMidSentence =
    previous.words.length > MAX_ENTRY_WORD_COUNT && (isLowercase || !isFinished);
  const raggedWidth =
    isMidSentence && paragraph.length > 1 ? RAGGED_MARGIN_EM * line.fontHeight : 0;
  const hasRoom = hasRoomForNextWord(previous, line, column.right - raggedWidth);
  if (gapEm > column.lineGapEm + PARAGRAPH_SPACING_EM) {
    const canBridgeGap = gapEm >= column.lineGapEm + 1 || endsMidPhrase(previous.text);
    return !canBridgeGap || gapEm > MAX_SENTENCE_GAP_EM || hasRoom || isFinished || !isLowercase;
  }
  if (isFinished && gapEm > column.lineGapEm + SENTENCE_SPACING_EM) return true;
  if (leavesListItem(paragraph, previous, line) && (isFinished || hasRoom)) return true;
  if (isLowercase) return isFinished && hasRoom;
  if (!isSameFontSize(previous.fontHeight, line.fontHeight)) return true;
  if (endsMidPhrase(previous.text)) return false;
  if (gapEm > column.maxWrapGapEm && !paragraph[0]?.marker && !isUppercase(line.text)) return true;
  if (line.isBold && line.words.length > MAX_TITLE_REST_WORD_COUNT && findGenericRole(line.text))
    return true;
  if (changesEmphasis(paragraph, previous, line)) return true;
  if (startsWithLabel(line.text) && startsWithLabel(paragraph[0]?.text ?? "")) return true;
  // A title is often broken by hand, well short of the column's edge.
  const isTitle =
    previous.isBold && line.isBold && line.words.length <= MAX_TITLE_REST_WORD_COUNT && !isFinished;
  return hasRoom && !(isTitle && findGenericRole(line.text) === null);
}

/** True when `line` returns to the margin after the hanging text of a list item. */
function leavesListItem(paragraph: TextLine[], previous: TextLine, line: TextLine): boolean {
  return (
    Boolean(paragraph[0]?.marker) && getTextX(previous) - line.x > MIN_INDENT_EM * line.fontHeight
  );
}

/** True at the start or end of a bold or coloured heading that no white space sets off. */
function changesEmphasis(paragraph: TextLine[], previous: TextLine, line: TextLine): boolean {
  if (previous.isBold === line.isBold && previous.color === line.color) return false;
  if (endsSentence(previous.text) && line.isBold) return true;
  const hasOneColor = (candidate: TextLine): boolean =>
    candidate.words.every((word) => word.color === candidate.color);
  if (previous.color !== line.color && hasOneColor(previous) && hasOneColor(line)) return true;
  return !line.isBold && paragraph.every((candidate) => candidate.isBold);
}

/** Text in a box or beside a picture wraps before the edge of its column. */
function findRightEdge(lines: TextLine[], lineIndex: number, column: Box): number {
  const fontHeight = lines[lineIndex - 1]?.fontHeight;
  const nearbyLines = lines
    .slice(Math.max(lineIndex - NEARBY_LINE_COUNT, 0), lineIndex + NEARBY_LINE_COUNT)
    .filter((line) => line.fontHeight === fontHeight);
  const box = getBoundingBox(nearbyLines);
  return getRight(
    nearbyLines.length > 2 && box.width >= MIN_WRAP_WIDTH_RATIO * column.width ? box : column,
  );
}

/** True for a column of short capitalised entries, such as the names of sports. */
function isUnmarkedList(lines: TextLine[]): boolean {
  const entries = lines.filter(
    (line) =>
      !line.marker &&
      !line.isBold &&
      line.words.length <= MAX_ENTRY_WORD_COUNT &&
      !startsInLowercase(line.text),
  );
  return entries.length >= Math.max(MIN_ENTRY_COUNT, lines.length / 2);
}
