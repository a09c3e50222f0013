import type { DraftBlock } from "../blocks/draft-block.ts";
import { getBottom, getHorizontalOverlap, getRight } from "../geometry.ts";
import { findGenericRole } from "../heading-text.ts";
import type { ListMarker } from "../layout.types.ts";
import { continuesSentence } from "./lead-ins.ts";

const MAX_PAIR_OFFSET_PT = 30;
const POLARITY_MARKERS = new Set<ListMarker | undefined>(["tick", "cross", "warning"]);

/**
 * Finds the columns that go on from an earlier column instead of the one read just before them, as
 * when "What is insured?" and "What is not insured?" run side by side over two pages. Maps the
 * first block of each to the block that it follows.
 */
export function findResumedColumns(blocksByPage: DraftBlock[][]): Map<DraftBlock, DraftBlock> {
  const predecessors = new Map<DraftBlock, DraftBlock>();
  /** The blocks of the previous page, when it ended in side-by-side panels. */
  let panelBlocks: DraftBlock[] = [];
  for (const pageBlocks of blocksByPage) {
    const blocks = pageBlocks.filter((block) => !block.scope);
    const topColumns: DraftBlock[][] = resumesPanels(blocks, panelBlocks)
      ? findTopColumns(blocks)
      : [];
    for (const column of topColumns) {
      const predecessor = findPredecessor(column, panelBlocks);
      if (column[0] && predecessor) predecessors.set(column[0], predecessor);
    }
    const rightPanel: DraftBlock | undefined = findRightPanelHeading(blocks) ?? topColumns[1]?.[0];
    panelBlocks = rightPanel && isOnSameSide(rightPanel, blocks.at(-1)) ? blocks : [];
  }
  return predecessors;
}

/** False when a sentence or the numbering shows that the text runs on as in a newspaper. */
function resumesPanels([firstBlock]: DraftBlock[], panelBlocks: DraftBlock[]): boolean {
  const lastRightBlock = panelBlocks.at(-1);
  if (!firstBlock || !lastRightBlock) return false;
  const lastOwnBlock = panelBlocks.findLast((block) => isOnSameSide(firstBlock, block));
  return !runsOn(lastRightBlock, firstBlock) || runsOn(lastOwnBlock ?? lastRightBlock, firstBlock);
}

function runsOn(previous: DraftBlock, block: DraftBlock): boolean {
  const getNumber = ({ marker }: DraftBlock): number => Number.parseInt(marker?.text ?? "", 10);
  return continuesSentence(previous, block) || getNumber(previous) + 1 === getNumber(block);
}

function isOnSameSide(block: DraftBlock, other: DraftBlock | undefined): boolean {
  return other !== undefined && getHorizontalOverlap(block.column, other.column) > 0;
}

/** Returns an exclusion heading that tops its column, level with a cover heading on its left. */
function findRightPanelHeading(blocks: DraftBlock[]): DraftBlock | undefined {
  const headings = blocks.filter((block) => block.kind === "heading");
  const coverHeadings = headings.filter((heading) => findGenericRole(heading.text) === "cover");
  return headings.findLast(
    ({ text, box, column }) =>
      box.y - column.y <= MAX_PAIR_OFFSET_PT &&
      coverHeadings.every((cover) => getRight(cover.box) < box.x) &&
      coverHeadings.some((cover) => Math.abs(cover.box.y - box.y) <= MAX_PAIR_OFFSET_PT) &&
      findGenericRole(text) === "exclusion",
  );
}

/** Returns the blocks of the page's first column and of the one beside it, if any. */
function findTopColumns(blocks: DraftBlock[]): DraftBlock[][] {
  const left = blocks[0]?.column;
  if (!left) return [];
  const right = blocks.find(
    ({ column }) => column.x > getRight(left) && column.y < getBottom(left),
  )?.column;
  return (right ? [left, right] : [left]).map((column) =>
    blocks.filter((block) => block.column === column),
  );
}

/** Ticks and crosses tell where a list comes from. Without them, a column stays on its side. */
function findPredecessor(column: DraftBlock[], panelBlocks: DraftBlock[]): DraftBlock | undefined {
  const headingIndex = column.findIndex(
    (block) => block.kind === "heading" && findGenericRole(block.text),
  );
  const openingBlocks = headingIndex === -1 ? column : column.slice(0, headingIndex);
  const markerKind = openingBlocks
    .map((block) => block.marker?.kind)
    .find((kind) => POLARITY_MARKERS.has(kind));
  return (
    (markerKind && panelBlocks.findLast((block) => block.marker?.kind === markerKind)) ??
    panelBlocks.findLast((block) => isOnSameSide(block, openingBlocks[0]))
  );
}
