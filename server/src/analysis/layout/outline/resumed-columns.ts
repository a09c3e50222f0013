import type { DraftBlock } from "../blocks/draft-block.ts";
import { getBottom, getHorizontalOverlap, getRight } from "../geometry.ts";
import { findGenericRole } from "../heading-text.ts";
import type { ListMarker } from "../layout.types.ts";

const MAX_PAIR_OFFSET_PT = 30;
const POLARITY_MARKERS = new Set<ListMarker | undefined>(["tick", "cross", "warning"]);

/**
 * Finds the columns that go on from an earlier column instead of the one read just before them, as
 * when "What is insured?" and "What is not insured?" run side by side over two pages. Maps the
 * first block of each to the block that it follows.
 */
export function findResumedColumns(blocksByPage: DraftBlock[][]): Map<DraftBlock, DraftBlock> {
  const predecessors = new Map<DraftBlock, DraftBlock>();
  let previousBlocks: DraftBlock[] = [];
  let arePanelsOpen = false;
  for (const pageBlocks of blocksByPage) {
    const blocks = pageBlocks.filter((block) => !block.scope);
    const topColumns: DraftBlock[][] = arePanelsOpen ? findTopColumns(blocks) : [];
    for (const column of topColumns) {
      const predecessor = findPredecessor(column, previousBlocks);
      if (column[0] && predecessor) predecessors.set(column[0], predecessor);
    }
    const rightPanel: DraftBlock | undefined = findRightPanelHeading(blocks) ?? topColumns[1]?.[0];
    const lastBlock = blocks.at(-1);
    arePanelsOpen = Boolean(
      rightPanel && lastBlock && lastBlock.column.x > rightPanel.column.x - MAX_PAIR_OFFSET_PT,
    );
    previousBlocks = blocks;
  }
  return predecessors;
}

/** Returns an exclusion heading that stands level with a cover heading on its left. */
function findRightPanelHeading(blocks: DraftBlock[]): DraftBlock | undefined {
  const headings = blocks.filter((block) => block.kind === "heading");
  const coverHeadings = headings.filter((heading) => findGenericRole(heading.text) === "cover");
  return headings.findLast(
    ({ text, box }) =>
      coverHeadings.some(
        (left) => getRight(left.box) < box.x && Math.abs(left.box.y - box.y) <= MAX_PAIR_OFFSET_PT,
      ) && findGenericRole(text) === "exclusion",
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
function findPredecessor(
  column: DraftBlock[],
  previousBlocks: DraftBlock[],
): DraftBlock | undefined {
  const headingIndex = column.findIndex(
    (block) => block.kind === "heading" && findGenericRole(block.text),
  );
  const openingBlocks = headingIndex === -1 ? column : column.slice(0, headingIndex);
  const [firstBlock] = openingBlocks;
  if (!firstBlock) return undefined;
  const markerKind = openingBlocks
    .map((block) => block.marker?.kind)
    .find((kind) => POLARITY_MARKERS.has(kind));
  return (
    (markerKind && previousBlocks.findLast((block) => block.marker?.kind === markerKind)) ??
    previousBlocks.findLast((block) => getHorizontalOverlap(block.column, firstBlock.column) > 0)
  );
}
