import type { CellScope, DraftBlock } from "../blocks/draft-block.ts";
import { isLargerFont } from "../lines/text-line.ts";
import { describeHeadings, findParentHeadings, type OpenHeading } from "./heading-stack.ts";
import { linkRunningText, type OpenLevel } from "./lead-ins.ts";
import { findResumedColumns } from "./resumed-columns.ts";
import { findResumedItems } from "./resumed-lists.ts";

const FRONT_MATTER_PAGE_COUNT = 3;
const MIN_BOOKLET_PAGE_COUNT = 8;

/** What is open after a block. */
interface ReadingState {
  block: DraftBlock;
  headings: OpenHeading[];
  listLevels: OpenLevel[];
}

/** Links each block to its headings, its lead-in and the block whose sentence it completes. */
export function linkBlocks(blocksByPage: DraftBlock[][], bodyFontHeight: number): void {
  const blocks = blocksByPage.flat();
  const headings = describeHeadings(blocks, bodyFontHeight);
  const frontMatterTitles =
    blocksByPage.length >= MIN_BOOKLET_PAGE_COUNT ? findFrontMatterTitles(headings) : new Set();
  const predecessors = new Map([...findResumedItems(blocks), ...findResumedColumns(blocksByPage)]);
  const stateByBlock = new Map<DraftBlock | undefined, ReadingState>();
  const stateByScope = new Map<CellScope | null, ReadingState>();
  let headingIndex = 0;

  for (const block of blocks) {
    const { scope } = block;
    const previous = stateByBlock.get(predecessors.get(block)) ?? stateByScope.get(scope);
    let parents = (previous?.headings ?? []).filter(
      (open) => open.block.pageIndex === block.pageIndex || !frontMatterTitles.has(open),
    );
    const heading = block.kind === "heading" ? headings[headingIndex++] : undefined;
    if (heading && !isIntroducedBy(block, previous?.block))
      parents = findParentHeadings(parents, heading, headings[headingIndex]);

    const tableHeadings = scope ? (stateByScope.get(null)?.headings ?? []) : [];
    block.headings = [
      ...getBlocks(tableHeadings),
      ...(scope?.headings ?? []),
      ...getBlocks(parents),
    ];
    const state = {
      block,
      headings: heading ? [...parents, heading] : parents,
      listLevels: linkRunningText(block, previous?.block, previous?.listLevels ?? []),
    };
    stateByBlock.set(block, state);
    stateByScope.set(scope, state);
  }
}

/** True for the first of the titled exclusions below a heading such as "We won't pay for:". */
function isIntroducedBy(heading: DraftBlock, previous: DraftBlock | undefined): boolean {
  return (
    previous?.kind === "heading" &&
    previous.text.endsWith(":") &&
    !heading.text.endsWith(":") &&
    !isLargerFont(heading.fontHeight, previous.fontHeight)
  );
}

/** The display type of a booklet's first pages would otherwise stay open to the last page. */
function findFrontMatterTitles(headings: OpenHeading[]): Set<OpenHeading> {
  const chapterFontHeight = headings
    .filter(({ block }) => block.pageIndex >= FRONT_MATTER_PAGE_COUNT)
    .map(({ block }) => block.fontHeight)
    .sort((first, second) => second - first)
    // The largest heading of the rest may be on the back cover.
    .at(1);
  return new Set(
    headings.filter(
      ({ block }) =>
        block.pageIndex < FRONT_MATTER_PAGE_COUNT &&
        isLargerFont(block.fontHeight, chapterFontHeight ?? Infinity),
    ),
  );
}

function getBlocks(stack: OpenHeading[]): DraftBlock[] {
  return stack.map((heading) => heading.block);
}
