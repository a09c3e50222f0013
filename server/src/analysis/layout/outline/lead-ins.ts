import { type DraftBlock, isRunningText } from "../blocks/draft-block.ts";
import { endsMidPhrase, endsSentence, startsInLowercase } from "../text-patterns.ts";

const MIN_INDENT_EM = 0.5;
const LIST_INTRODUCTION = /[:–—-]$/;
const FORWARD_REFERENCE = /\b(?:following|follows|below)\b/;

/** A list item or paragraph that later items may be nested in. */
export interface OpenLevel {
  block: DraftBlock;
  /** The block's x, moved into the column that is being read. */
  x: number;
}

/**
 * Links a list item to its lead-in, and the rest of a broken sentence to `previous`. Returns the
 * levels that are open after `block`.
 */
export function linkRunningText(
  block: DraftBlock,
  previous: DraftBlock | undefined,
  openLevels: OpenLevel[],
): OpenLevel[] {
  if (!isRunningText(block)) return [];
  let levels = openLevels;
  if (previous && previous.column !== block.column) {
    if (continuesSentence(previous, block)) block.continues = previous;
    const shift = measureColumnShift(levels, previous, block);
    levels = levels.map((level) => ({ block: level.block, x: level.x + shift }));
    if (block.continues) return levels;
  }
  const parents = levels.slice(
    0,
    levels.findLastIndex((level) => isParent(level, block, levels)) + 1,
  );
  if (block.marker) block.leadIn = parents.at(-1)?.block ?? null;
  return block.marker || introducesList(block) ? [...parents, { block, x: block.box.x }] : parents;
}

export function continuesSentence(previous: DraftBlock, block: DraftBlock): boolean {
  if (block.kind !== "paragraph" || !isRunningText(previous) || endsSentence(previous.text))
    return false;
  return startsInLowercase(block.text) || endsMidPhrase(previous.text);
}

/** Returns how far the open levels move to line up with the column of `block`. */
function measureColumnShift(levels: OpenLevel[], previous: DraftBlock, block: DraftBlock): number {
  const sibling = levels.findLast((level) => isSibling(level.block, block));
  if (sibling) return block.box.x - sibling.x;
  if (block.continues) return block.box.x - (previous.lines.at(-1)?.words[0]?.x ?? previous.box.x);
  return block.column.x - previous.column.x;
}

function isParent(level: OpenLevel, block: DraftBlock, levels: OpenLevel[]): boolean {
  const indentEm = (block.box.x - level.x) / block.fontHeight;
  if (!level.block.marker) return block.marker !== null && indentEm > -MIN_INDENT_EM * 2;
  // Equal symbols nest only after a lead-in, since lists are often indented unevenly.
  const canNestSibling = block.marker?.kind !== "number" && !level.block.text.endsWith(".");
  if (isSibling(level.block, block) && !canNestSibling) return false;
  if (Math.abs(indentEm) >= MIN_INDENT_EM) return indentEm > 0;
  // Some lists nest without an indent, and only their markers differ.
  const outerLevels = levels.slice(0, levels.indexOf(level) + 1);
  return (
    block.marker !== null &&
    LIST_INTRODUCTION.test(level.block.text) &&
    !outerLevels.some((outer) => isSibling(outer.block, block))
  );
}

function isSibling({ marker: first }: DraftBlock, { marker: second }: DraftBlock): boolean {
  if (!first || !second) return false;
  return first.style === second.style;
}

function introducesList({ text }: DraftBlock): boolean {
  return !text.endsWith(".") || FORWARD_REFERENCE.test(text);
}
