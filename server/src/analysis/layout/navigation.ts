import type { DraftBlock } from "./draft-block.ts";
import { findGenericRole } from "./heading-text.ts";
import { containsMoney, countWords } from "./text-patterns.ts";

const MIN_CONTENTS_ENTRY_COUNT = 5;
const MIN_ASCENDING_RATIO = 0.8;
/** The numbers of a list rise by one. Page numbers repeat and jump. */
const MIN_IRREGULAR_STEP_COUNT = 3;
const MAX_ENTRY_LENGTH = 140;
const MAX_NOTE_WORD_COUNT = 10;
const BARE_PAGE_NUMBER = /^\d+$/;
const TRAILING_PAGE_NUMBER = /\S (\d{1,3})(?: ?[-–] ?\d{1,3})?$/u;
const CONTINUATION_NOTE =
  /\b(?:continued|continues|cont['’]?d|cont\.)(?: overleaf| (?:on|from) (?:the )?(?:back|(?:next|previous|following) page))?\W*$/i;

/** Marks the contents entries and "continued" notes among one page's blocks as boilerplate. */
export function markNavigationBlocks(blocks: DraftBlock[]): void {
  const navigationBlocks = [
    ...findContentsEntries(blocks, (block) => TRAILING_PAGE_NUMBER.exec(block.text)?.[1]),
    ...findContentsEntries(blocks, (block) => BARE_PAGE_NUMBER.exec(block.marker?.text ?? "")?.[0]),
    ...blocks.filter(isContinuationNote),
  ];
  for (const block of navigationBlocks) block.kind = "boilerplate";
}

/** Returns the blocks that carry page numbers, when those ascend as in a table of contents. */
function findContentsEntries(
  blocks: DraftBlock[],
  findPageNumber: (block: DraftBlock) => string | undefined,
): DraftBlock[] {
  const entries = blocks.flatMap((block) => {
    if (block.text.length > MAX_ENTRY_LENGTH || containsMoney(block.text)) return [];
    const pageNumber = findPageNumber(block);
    return pageNumber ? { block, pageNumber: Number(pageNumber) } : [];
  });
  const steps = entries.map(
    (entry, index) => entry.pageNumber - (entries[index - 1]?.pageNumber ?? 0),
  );
  const isContentsPage =
    new Set(entries.map((entry) => entry.pageNumber)).size >= MIN_CONTENTS_ENTRY_COUNT &&
    steps.filter((step) => step >= 0).length >= MIN_ASCENDING_RATIO * entries.length &&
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
