import type { DraftBlock } from "../blocks/draft-block.ts";

const MAX_PAGE_DISTANCE = 1;

/**
 * Finds the numbered items that return to their list after a passage with its own headings, such
 * as benefit 4 after the "What is not covered" of benefit 3. Maps each to the item before it.
 */
export function findResumedItems(blocks: DraftBlock[]): Map<DraftBlock, DraftBlock> {
  const predecessors = new Map<DraftBlock, DraftBlock>();
  const lastItemByNumber = new Map<number, { block: DraftBlock; index: number }>();
  let headingIndex = -1;
  for (const [index, block] of blocks.entries()) {
    if (block.marker?.style === "1." && !block.scope && block.kind !== "table_row") {
      const number = Number.parseInt(block.marker.text, 10);
      const item = lastItemByNumber.get(number - 1);
      // After a heading or a lead-in, the numbering only runs on into a new list.
      const followsOtherList = blocks[index - 1]?.kind === "list_item";
      const isNearby = item && block.pageIndex - item.block.pageIndex <= MAX_PAGE_DISTANCE;
      if (
        isNearby &&
        item.index < headingIndex &&
        followsOtherList &&
        isSameWeight(item.block, block)
      ) {
        predecessors.set(block, item.block);
      }
      lastItemByNumber.delete(number - 1);
      lastItemByNumber.set(number, { block, index });
    }
    if (block.kind === "heading") headingIndex = index;
  }
  return predecessors;
}

function isSameWeight(first: DraftBlock, second: DraftBlock): boolean {
  return first.lines[0]?.words[0]?.isBold === second.lines[0]?.words[0]?.isBold;
}
