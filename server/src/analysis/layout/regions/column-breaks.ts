import type { Box } from "../../quote.types.ts";
import { getBottom, getBoundingBox, getRight } from "../geometry.ts";
import { coversWidth, type Separators, sliceSeparators } from "../lines/separators.ts";
import { groupByBaseline, type TextLine } from "../lines/text-line.ts";
import { crossesGutter } from "./gutters.ts";
import { formDistantRows, formRows, isDoubleLabelTable } from "./row-evidence.ts";

const MIN_MATCHING_RULE_COUNT = 3;
const MIN_MATCHING_RULE_RATIO = 0.75;

/** Returns the index of the first column that is read after those before it, or -1 for a table. */
export function findColumnBreakIndex(columns: TextLine[][], separators: Separators): number {
  if (isDoubleLabelTable(columns)) return 2;
  return columns.findIndex((column, index) => {
    const [first = [], previous] = [columns[0], columns[index - 1]];
    if (!previous || !isColumnBreak(previous, column, separators)) return false;
    // A column that is empty in most rows must not cut the later ones off from their labels.
    if (index > 1 && formDistantRows(...findFacingLines(first, column))) return false;
    return !columns.slice(index).some((later) => haveMatchingRules(first, later, separators));
  });
}

/**
 * Decides how to read two adjacent columns. True: one after the other, as newspaper columns or the
 * pages of a spread. False: row by row, as a table.
 */
export function isColumnBreak(
  left: TextLine[],
  right: TextLine[],
  separators: Separators,
): boolean {
  return !hasSharedRule(left, right, separators) && !formRows(...findFacingLines(left, right));
}

/** Returns the lines of each side that are nearest to the gutter, from the top. */
function findFacingLines(left: TextLine[], right: TextLine[]): [TextLine[], TextLine[]] {
  return [
    groupByBaseline(left).flatMap((group) => group.slice(-1)),
    groupByBaseline(right).flatMap((group) => group.slice(0, 1)),
  ];
}

function hasSharedRule(left: TextLine[], right: TextLine[], separators: Separators): boolean {
  const [leftBox, rightBox] = [getBoundingBox(left), getBoundingBox(right)];
  const box = getBoundingBox([leftBox, rightBox]);
  const gutter = { start: getRight(leftBox), end: rightBox.x };
  return sliceSeparators(separators.horizontal, box.y, getBottom(box)).some((rule) =>
    crossesGutter(rule, gutter),
  );
}

/** True when rules at the same heights divide two columns, which makes them part of one table. */
function haveMatchingRules(left: TextLine[], right: TextLine[], separators: Separators): boolean {
  const [leftBox, rightBox] = [getBoundingBox(left), getBoundingBox(right)];
  const rules = sliceSeparators(separators.horizontal, leftBox.y, getBottom(leftBox));
  const findPositions = (box: Box): number[] =>
    rules.filter((rule) => coversWidth(rule, box)).map((rule) => rule.position);
  const rightPositions = findPositions(rightBox);
  const leftPositions = findPositions(leftBox);
  const matchCount = leftPositions.filter((position) => rightPositions.includes(position)).length;
  return (
    matchCount >= Math.max(MIN_MATCHING_RULE_COUNT, MIN_MATCHING_RULE_RATIO * leftPositions.length)
  );
}
