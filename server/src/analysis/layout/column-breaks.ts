import {
  getBottom,
  getBoundingBox,
  getRight,
  getVerticalOverlap,
  isOnSameLine,
} from "./geometry.ts";
import { crossesGutter } from "./gutters.ts";
import { type Separators, sliceSeparators } from "./separators.ts";
import { getLineGapEm, groupByBaseline, isValueLine, type TextLine } from "./text-line.ts";
import { startsInLowercase } from "./text-patterns.ts";

const MAX_SINGLE_ROW_LINE_COUNT = 2;
const MIN_VALUE_RATIO = 0.4;
const MIN_LABEL_RATIO = 0.5;
const MIN_ALIGNED_RATIO = 0.75;
const MAX_LABEL_WORD_COUNT = 10;
const MIN_PARAGRAPH_GAP_EM = 0.6;
/** A gap this tall means that one cell waits for its neighbour to end. */
const MIN_CELL_PADDING_EM = 2;
const MIN_PADDED_ROW_COUNT = 2;
const MIN_PROSE_WORD_COUNT = 4;
const MIN_WRAPPED_LINE_COUNT = 4;
const MIN_WRAPPED_RATIO = 0.2;

/**
 * Decides how to read two adjacent columns. True: one after the other, as newspaper columns or the
 * pages of a spread. False: row by row, as a table.
 */
export function isColumnBreak(
  left: TextLine[],
  right: TextLine[],
  separators: Separators,
): boolean {
  if (hasSharedRule(left, right, separators)) return false;
  const leftLines = groupByBaseline(left).flatMap((group) => group.slice(-1));
  const rightLines = groupByBaseline(right).flatMap((group) => group.slice(0, 1));
  if ([leftLines, rightLines].every((lines) => lines[0]?.marker?.kind === "bullet")) return true;
  if (Math.max(leftLines.length, rightLines.length) <= MAX_SINGLE_ROW_LINE_COUNT) return false;
  if (hasAlignedParagraphs(leftLines, rightLines) || hasValuesBesideLabels(leftLines, rightLines))
    return false;
  return isProse(leftLines) || !hasMarkedLabels(leftLines, rightLines);
}

function hasSharedRule(left: TextLine[], right: TextLine[], separators: Separators): boolean {
  const [leftBox, rightBox] = [getBoundingBox(left), getBoundingBox(right)];
  const box = getBoundingBox([leftBox, rightBox]);
  const gutter = { start: getRight(leftBox), end: rightBox.x };
  return sliceSeparators(separators.horizontal, box.y, getBottom(box)).some((rule) =>
    crossesGutter(rule, gutter),
  );
}

function hasValuesBesideLabels(leftLines: TextLine[], rightLines: TextLine[]): boolean {
  const values = rightLines.filter(
    (line) => isValueLine(line) && leftLines.some((label) => getVerticalOverlap(label, line) > 0),
  );
  return values.length >= MIN_VALUE_RATIO * rightLines.length;
}

/** Labels end in a colon, or are bold beside plain text. */
function hasMarkedLabels(leftLines: TextLine[], rightLines: TextLine[]): boolean {
  const labels = leftLines.filter((label) => {
    const hasColon = label.text.endsWith(":");
    if (!hasColon && !label.isBold) return false;
    return rightLines.some((line) => isOnSameLine(label, line) && (hasColon || !line.isBold));
  });
  return labels.length >= MIN_LABEL_RATIO * leftLines.length;
}

/** In a table without rules, each label or padded cell starts level with a sentence beside it. */
function hasAlignedParagraphs(leftLines: TextLine[], rightLines: TextLine[]): boolean {
  const areAligned = (starts: TextLine[]): boolean => {
    const alignedStarts = starts.filter((start) =>
      rightLines.some(
        (line) => isOnSameLine(start, line) && (line.marker ?? !startsInLowercase(line.text)),
      ),
    );
    return alignedStarts.length >= MIN_ALIGNED_RATIO * starts.length;
  };
  const labelStarts = findLinesAfterGap(leftLines, MIN_PARAGRAPH_GAP_EM);
  const wordCount = leftLines.reduce((count, line) => count + line.words.length, 0);
  const areLabels =
    wordCount <= MAX_LABEL_WORD_COUNT * labelStarts.length &&
    leftLines.every((line) => !line.marker || line.marker.kind === "number");
  if (areLabels) return areAligned(labelStarts);
  const paddedStarts = findLinesAfterGap(leftLines, MIN_CELL_PADDING_EM);
  return paddedStarts.length > MIN_PADDED_ROW_COUNT && areAligned(paddedStarts.slice(1));
}

function findLinesAfterGap(lines: TextLine[], minGapEm: number): TextLine[] {
  return lines.filter((line, index) => {
    const previous = lines[index - 1];
    return !previous || getLineGapEm(previous, line) >= minGapEm;
  });
}

/** True for many lines of which a good share continue a sentence. */
export function isProse(lines: TextLine[]): boolean {
  const wrappedLines = lines.filter(
    (line) => line.words.length >= MIN_PROSE_WORD_COUNT && startsInLowercase(line.text),
  );
  return wrappedLines.length >= Math.max(MIN_WRAPPED_LINE_COUNT, MIN_WRAPPED_RATIO * lines.length);
}
