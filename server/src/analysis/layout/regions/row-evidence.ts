import { sumBy } from "../../statistics.ts";
import { isAccentColor } from "../colors.ts";
import { getCenterY, getVerticalOverlap, isOnSameLine } from "../geometry.ts";
import {
  getLineGapEm,
  isSameFontSize,
  isValueLine,
  MAX_WRAP_GAP_EM,
  type TextLine,
} from "../lines/text-line.ts";
import { sliceSorted } from "../slice-sorted.ts";
import { endsSentence, startsInLowercase } from "../text-patterns.ts";

const MAX_SINGLE_ROW_LINE_COUNT = 2;
const MIN_LIST_ITEM_COUNT = 2;
const MIN_LIST_ITEM_RATIO = 0.25;
const MIN_VALUE_RATIO = 0.4;
/** Where neither side is running text, headers and names may outnumber the values. */
const MIN_SPARSE_VALUE_RATIO = 0.15;
const MIN_LABEL_RATIO = 0.5;
const MIN_ALIGNED_RATIO = 0.75;
const MAX_SENTENCE_RATIO = 0.34;
const MAX_LABEL_WORD_COUNT = 10;
/** A gap this tall means that one cell waits for its neighbour to end. */
const MIN_CELL_PADDING_EM = 2;
const MAX_PADDED_LINE_RATIO = 0.75;
const MIN_PADDED_ROW_COUNT = 2;
const LABEL_OFFSET_TOLERANCE_EM = 0.6;
const CELL_OFFSET_TOLERANCE_EM = 0.2;
const NEARBY_DISTANCE_EM = 2;
const MIN_PROSE_WORD_COUNT = 4;
const MIN_WRAPPED_LINE_COUNT = 4;
const MIN_WRAPPED_RATIO = 0.2;

/** True when the lines on the two sides of a gutter, each from the top, belong together row by row. */
export function formRows(leftLines: TextLine[], rightLines: TextLine[]): boolean {
  if (isList(leftLines) && isList(rightLines)) return false;
  return (
    isSingleRow(leftLines, rightLines) ||
    hasAlignedParagraphs(leftLines, rightLines) ||
    hasValuesBesideLabels(leftLines, rightLines) ||
    (!isProse(leftLines) && hasMarkedLabels(leftLines, rightLines))
  );
}

/** As `formRows`, for `lines` with other columns between them and `labels`, which takes more evidence. */
export function formDistantRows(labels: TextLine[], lines: TextLine[]): boolean {
  if (hasValuesBesideLabels(labels, lines)) return true;
  const [firstLabel, firstLine] = [labels[0], lines[0]];
  if (!firstLabel || !firstLine || !isOnSameLine(firstLabel, firstLine)) return false;
  return (
    findLinesAfterGap(labels, MAX_WRAP_GAP_EM).length > 1 && hasAlignedParagraphs(labels, lines)
  );
}

/** True for many lines of which a good share continue a sentence. */
export function isProse(lines: TextLine[]): boolean {
  const wrappedLines = lines.filter(
    (line) => line.words.length >= MIN_PROSE_WORD_COUNT && startsInLowercase(line.text),
  );
  return wrappedLines.length >= Math.max(MIN_WRAPPED_LINE_COUNT, MIN_WRAPPED_RATIO * lines.length);
}

/** True for four columns that are two lists of labels and values, set side by side. */
export function isDoubleLabelTable(columns: TextLine[][]): boolean {
  if (columns.length !== 4) return false;
  return [0, 2].every((index) => {
    const [labels = [], values = []] = columns.slice(index);
    if (labels.filter((label) => label.text.endsWith(":")).length > MIN_LABEL_RATIO * labels.length)
      return true;
    const hasOwnLabels = new Set(labels.map((label) => label.text)).size === labels.length;
    return (
      labels.length > MAX_SINGLE_ROW_LINE_COUNT &&
      hasOwnLabels &&
      !labels.some(isValueLine) &&
      values.every(isValueLine)
    );
  });
}

/** The ticks in a table stand alone or before a value, and those of a list before words. */
function isList(lines: TextLine[]): boolean {
  const items = lines.filter(
    (line) => line.marker && line.marker.kind !== "number" && !isValueLine(line),
  );
  return (
    lines[0]?.marker?.kind === "bullet" ||
    items.length >= Math.max(MIN_LIST_ITEM_COUNT, MIN_LIST_ITEM_RATIO * lines.length)
  );
}

/** True when the right side is too short to be a column, and has a label beside it. */
function isSingleRow(leftLines: TextLine[], rightLines: TextLine[]): boolean {
  if (rightLines.length > MAX_SINGLE_ROW_LINE_COUNT) return false;
  const hasLabel = (line: TextLine): boolean =>
    leftLines.some(
      (label) =>
        isOnSameLine(label, line) &&
        isSameFontSize(label.fontHeight, line.fontHeight) &&
        !startsInLowercase(label.text),
    );
  return (
    leftLines.length <= MAX_SINGLE_ROW_LINE_COUNT ||
    (!isProse(leftLines) && rightLines.every(hasLabel))
  );
}

function hasValuesBesideLabels(leftLines: TextLine[], rightLines: TextLine[]): boolean {
  const values = rightLines.filter(
    (line) =>
      isValueLine(line) &&
      findNearbyLines(leftLines, line).some((label) => getVerticalOverlap(label, line) > 0),
  );
  const isLevel = rightLines.every((line) =>
    findNearbyLines(leftLines, line).some((label) => isOnSameLine(label, line)),
  );
  const isSparse = (values.length > 1 || isLevel) && !isProse(leftLines) && !isProse(rightLines);
  return values.length >= (isSparse ? MIN_SPARSE_VALUE_RATIO : MIN_VALUE_RATIO) * rightLines.length;
}

/** Labels end in a colon, or are bold or coloured beside plain text. */
function hasMarkedLabels(leftLines: TextLine[], rightLines: TextLine[]): boolean {
  const isEmphasized = (line: TextLine): boolean => line.isBold || isAccentColor(line.color);
  const labels = leftLines.filter((label) => {
    const hasColon = label.text.endsWith(":");
    if (!hasColon && !isEmphasized(label)) return false;
    return findNearbyLines(rightLines, label).some(
      (line) => isOnSameLine(label, line) && (hasColon || !isEmphasized(line)),
    );
  });
  return labels.length >= MIN_LABEL_RATIO * leftLines.length;
}

/** In a table without rules, each label or padded cell starts level with a paragraph beside it. */
function hasAlignedParagraphs(leftLines: TextLine[], rightLines: TextLine[]): boolean {
  const rightStarts = rightLines.filter((line, index) => {
    const previous = rightLines[index - 1];
    return (
      !previous || endsSentence(previous.text) || getLineGapEm(previous, line) >= MAX_WRAP_GAP_EM
    );
  });
  const areAligned = (starts: TextLine[], toleranceEm: number): boolean => {
    const alignedStarts = starts.filter((start) =>
      findNearbyLines(rightStarts, start).some(
        (line) => Math.abs(getCenterY(line) - getCenterY(start)) <= toleranceEm * line.fontHeight,
      ),
    );
    return alignedStarts.length >= MIN_ALIGNED_RATIO * starts.length;
  };
  const labelStarts = findLinesAfterGap(leftLines, MAX_WRAP_GAP_EM);
  const wordCount = sumBy(leftLines, (line) => line.words.length);
  const areLabels =
    wordCount <= MAX_LABEL_WORD_COUNT * labelStarts.length &&
    leftLines.filter((line) => line.text.endsWith(".")).length <=
      MAX_SENTENCE_RATIO * labelStarts.length &&
    leftLines.every((line) => !line.marker || line.marker.kind === "number");
  if (areLabels) return areAligned(labelStarts, LABEL_OFFSET_TOLERANCE_EM);
  if (leftLines.length > MAX_PADDED_LINE_RATIO * rightLines.length) return false;
  const paddedStarts = findLinesAfterGap(leftLines, MIN_CELL_PADDING_EM).slice(1);
  return (
    paddedStarts.length >= MIN_PADDED_ROW_COUNT &&
    areAligned(paddedStarts, CELL_OFFSET_TOLERANCE_EM)
  );
}

function findLinesAfterGap(lines: TextLine[], minGapEm: number): TextLine[] {
  return lines.filter((line, index) => {
    const previous = lines[index - 1];
    return !previous || getLineGapEm(previous, line) >= minGapEm;
  });
}

function findNearbyLines(linesFromTop: TextLine[], line: TextLine): TextLine[] {
  const distance = NEARBY_DISTANCE_EM * line.fontHeight;
  return sliceSorted(
    linesFromTop,
    getCenterY,
    getCenterY(line) - distance,
    getCenterY(line) + distance,
  );
}
