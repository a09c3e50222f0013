import type { DraftBlock } from "./draft-block.ts";
import { findGenericRole } from "./heading-text.ts";
import { containsMoney, countWords } from "./text-patterns.ts";

const MIN_CONTENTS_ENTRY_COUNT = 5;
const MIN_ASCENDING_RATIO = 0.8;
const MAX_ENTRY_WORD_COUNT = 20;
const MAX_NOTE_WORD_COUNT = 10;
const CONTENTS_ENTRY = /\p{L}{3}.* (\d{1,3})(?: ?[-–] ?\d{1,3})?$/u;
const CONTINUATION_NOTE =
  /\b(?:continued|continues|cont['’]?d|cont\.)(?: overleaf| (?:on|from) (?:the )?(?:back|(?:next|previous|following) page))?\W*$/i;

/** Marks the contents entries and "continued" notes among one page's blocks as boilerplate. */
export function markNavigationBlocks(blocks: DraftBlock[]): void {
  for (const block of [...findContentsEntries(blocks), ...blocks.filter(isContinuationNote)]) {
    block.kind = "boilerplate";
  }
}

function findContentsEntries(blocks: DraftBlock[]): DraftBlock[] {
  const entries = blocks.flatMap((block) => {
    if (countWords(block.text) > MAX_ENTRY_WORD_COUNT || containsMoney(block.text)) return [];
    const match = CONTENTS_ENTRY.exec(block.text);
    return match ? { block, pageNumber: Number(match[1]) } : [];
  });
  const ascendingEntries = entries.filter(
    (entry, index) => entry.pageNumber >= (entries[index - 1]?.pageNumber ?? 0),
  );
  const isContentsPage =
    new Set(entries.map((entry) => entry.pageNumber)).size >= MIN_CONTENTS_ENTRY_COUNT &&
    ascendingEntries.length >= MIN_ASCENDING_RATIO * entries.length;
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
