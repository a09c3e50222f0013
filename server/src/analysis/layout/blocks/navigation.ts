import { getBottom } from "../geometry.ts";
import { findGenericRole } from "../heading-text.ts";
import { isLargerFont, isValueLine } from "../lines/text-line.ts";
import { containsMoney, countWords } from "../text-patterns.ts";
import type { DraftBlock } from "./draft-block.ts";

const MIN_CONTENTS_ENTRY_COUNT = 5;
const MIN_ASCENDING_RATIO = 0.8;
/** Below a title such as "Contents", entries may be in alphabetical order. */
const MIN_TITLED_ASCENDING_RATIO = 0.5;
/** The numbers of a list rise by one. Page numbers repeat and jump. */
const MIN_IRREGULAR_STEP_COUNT = 3;
/** A spread holds two printed pages. */
const MAX_PRINTED_PAGES_PER_PAGE = 2;
const MIN_TAB_GAP_EM = 1.5;
const MAX_ENTRY_LENGTH = 140;
const MAX_NOTE_WORD_COUNT = 10;
const CONTENTS_TITLE = /^(?:(?:table of )?contents|index)$/i;
const BARE_PAGE_NUMBER = /^\d+$/;
const TRAILING_PAGE_NUMBER = /\S (\d{1,3})(?: ?[-–] ?\d{1,3})?$/u;
const CONTINUATION_NOTE =
  /\b(?:continued|continues|cont['’]?d|cont\.)(?: overleaf| (?:on|from) (?:the )?(?:back|(?:next|previous|following) page))?\W*$/i;

/** Marks the contents entries and "continued" notes among one page's blocks as boilerplate. */
export function markNavigationBlocks(blocks: DraftBlock[], pageCount: number): void {
  const navigationBlocks = [
    ...findContentsEntries(blocks, pageCount, findTrailingPageNumber),
    ...findContentsEntries(
      blocks,
      pageCount,
      (block) => BARE_PAGE_NUMBER.exec(block.marker?.text ?? "")?.[0],
    ),
    ...blocks.filter(isContinuationNote),
  ];
  for (const block of navigationBlocks) block.kind = "boilerplate";
}

/** Returns the blocks that carry page numbers, when those ascend as in a table of contents. */
function findContentsEntries(
  blocks: DraftBlock[],
  pageCount: number,
  findPageNumber: (block: DraftBlock) => string | undefined,
): DraftBlock[] {
  const entries = blocks.flatMap((block) => {
    if (block.text.length > MAX_ENTRY_LENGTH || containsMoney(block.text)) return [];
    const pageNumber = Number(findPageNumber(block));
    return pageNumber <= MAX_PRINTED_PAGES_PER_PAGE * pageCount ? { block, pageNumber } : [];
  });
  const steps = entries.map(
    (entry, index) => entry.pageNumber - (entries[index - 1]?.pageNumber ?? 0),
  );
  const hasContentsTitle = blocks.some((block) => CONTENTS_TITLE.test(block.text));
  const minAscendingRatio = hasContentsTitle ? MIN_TITLED_ASCENDING_RATIO : MIN_ASCENDING_RATIO;
  const isContentsPage =
    new Set(entries.map((entry) => entry.pageNumber)).size >= MIN_CONTENTS_ENTRY_COUNT &&
    steps.filter((step) => step >= 0).length >= minAscendingRatio * entries.length &&
    steps.filter((step) => step === 0 || step > 1).length >= MIN_IRREGULAR_STEP_COUNT;
  return isContentsPage ? entries.map((entry) => entry.block) : [];
}

/** "Baggage (continued)" would close the open "What is not covered", so it must not be a heading. */
function isContinuationNote({ kind, text }: DraftBlock): boolean {
  return (
    (kind === "heading" || kind === "paragraph") &&
    countWords(text) <= MAX_NOTE_WORD_COUNT &&
    CONTINUATION_NOTE.test(text) &&
    !text.endsWith(":") &&
    findGenericRole(text) === null
  );
}

/** A row with other values is part of a table of benefits, even when it ends in a page number. */
function findTrailingPageNumber({ text, cells }: DraftBlock): string | undefined {
  const hasOtherValues = cells.slice(1, -1).some((cell) => cell.lines.some(isValueLine));
  return hasOtherValues ? undefined : TRAILING_PAGE_NUMBER.exec(text)?.[1];
}

/** Marks as boilerplate the small headings at the top of a page that repeat a chapter's title. */
export function markChapterTabs(blocksByPage: DraftBlock[][]): void {
  const fontHeightByTitle = new Map<string, number>();
  for (const { kind, text, fontHeight } of blocksByPage.flat()) {
    if (kind !== "heading") continue;
    const title = text.toLowerCase();
    fontHeightByTitle.set(title, Math.max(fontHeightByTitle.get(title) ?? 0, fontHeight));
  }
  for (const blocks of blocksByPage) {
    const [top, next] = blocks
      .filter((block) => block.kind !== "boilerplate")
      .sort((first, second) => first.box.y - second.box.y);
    if (
      top?.kind !== "heading" ||
      !next ||
      next.box.y - getBottom(top.box) < MIN_TAB_GAP_EM * top.fontHeight
    )
      continue;
    if (isLargerFont(fontHeightByTitle.get(top.text.toLowerCase()) ?? 0, top.fontHeight))
      top.kind = "boilerplate";
  }
}
