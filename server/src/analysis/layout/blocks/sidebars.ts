import { getRight, getVerticalOverlap } from "../geometry.ts";
import type { DraftBlock } from "./draft-block.ts";

const MAX_SIDEBAR_WIDTH_RATIO = 0.45;
const MIN_SIDEBAR_HEIGHT_RATIO = 2;

/** Gives a narrow last column its own scope, so that its headings don't govern the next page. */
export function isolateSidebar(pageBlocks: DraftBlock[]): void {
  const lastColumn = pageBlocks.findLast((block) => block.kind === "heading")?.column;
  if (!lastColumn || lastColumn.height < MIN_SIDEBAR_HEIGHT_RATIO * lastColumn.width) return;
  const isSidebar = pageBlocks.some(
    ({ column }) =>
      getRight(column) < lastColumn.x &&
      getVerticalOverlap(column, lastColumn) > 0 &&
      lastColumn.width <= MAX_SIDEBAR_WIDTH_RATIO * column.width,
  );
  if (!isSidebar) return;
  const scope = { headings: [], rowHeader: null };
  for (const block of pageBlocks) {
    if (block.column === lastColumn) block.scope ??= scope;
  }
}
