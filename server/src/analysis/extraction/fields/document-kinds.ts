import type { Block } from "../../layout/layout.types.ts";
import { DOCUMENT_TITLE_CUES } from "../../lexicon/document-cues.ts";
import type { DateMention } from "./date-mentions.ts";
import type { DocumentKind } from "./fields.types.ts";
import { createLabelReader } from "./label-meanings.ts";
import type { LabelledText } from "./labelled-text.ts";
import type { SourcePage } from "./source-pages.ts";

const MAX_TITLE_LENGTH = 130;
const OPENING_BLOCK_COUNT = 3;
const LARGEST_BLOCK_COUNT = 3;
const MAX_LETTER_PAGE_COUNT = 8;
const MIN_BOOKLET_LENGTH = 20_000;
const MIN_WORDING_CUE_COUNT = 5;
/** How far a schedule inside a longer pack is taken to run on after a page that identifies it. */
const SCHEDULE_RUN_PAGE_COUNT = 2;

const WORDING_CUE_PATTERN =
  /\bwe(?: will| do|['’]ll| won['’]t| don['’]t)?(?: not)? (?:pay|cover|insure|indemnify)\b|\bwhat(?: is|['’]s) (?:not )?covered\b|\bgeneral (?:exclusions|exceptions|conditions)\b|\bcompany (?:shall|will)\b/gi;
const RENEWAL_OFFER_PATTERN =
  /\b(?:is due (?:for renewal|to renew)|time to renew|renewal (?:notice|invitation|invite|offer|quote|price|premium)|last year['’]s (?:price|premium))\b/i;
const PERSONAL_PRICE_PATTERN =
  /\b(?:your|total|annual|monthly|renewal) (?:\w+ )?(?:premium|price)\b[^.\d]{0,60}\d/i;

const readTitle = createLabelReader(DOCUMENT_TITLE_CUES);

/** Returns the short blocks that open `page` or are set largest on it. */
export function findTitleBlocks(page: SourcePage): Block[] {
  const shortBlocks = page.blocks.filter((block) => block.span.text.length <= MAX_TITLE_LENGTH);
  const bySize = shortBlocks.toSorted((left, right) => right.fontHeight - left.fontHeight);
  const bodyFontHeight = bySize[LARGEST_BLOCK_COUNT]?.fontHeight ?? 0;
  return shortBlocks.filter(
    (block, index) => index < OPENING_BLOCK_COUNT || block.fontHeight > bodyFontHeight,
  );
}

function readTitles(pages: SourcePage[]): ReturnType<typeof readTitle> {
  const blocks = pages
    .flatMap(findTitleBlocks)
    .filter((block) => block.kind !== "table_row" || block === pages[0]?.blocks[0]);
  return readTitle(...blocks.map((block) => block.span.text));
}

/**
 * Returns the pages that are about one customer. Dates and prices elsewhere are editions, fees
 * and examples. A lone start date is no evidence, because booklets print their own effective date.
 */
export function findPersonalPages(
  pages: SourcePage[],
  policyNumbers: LabelledText<string>[],
  dates: DateMention[],
): SourcePage[] {
  const hasEvidence = pages.map(
    (page) =>
      policyNumbers.some(
        ({ quote }) => quote.documentId === page.span.documentId && quote.page === page.span.page,
      ) || dates.some((mention) => mention.page === page && isPersonalDate(mention)),
  );
  if (
    pages.length <= MAX_LETTER_PAGE_COUNT &&
    (hasEvidence.includes(true) || isUndatedSchedule(pages))
  )
    return pages;
  return pages.filter((_, index) =>
    hasEvidence.slice(Math.max(0, index - SCHEDULE_RUN_PAGE_COUNT), index + 1).includes(true),
  );
}

function isPersonalDate({ role, rangeEnd, page }: DateMention): boolean {
  if (role === "end" || role === "renewal") return true;
  if (role !== "start" && role !== "effective" && role !== "period") return false;
  return rangeEnd !== null || readTitles([page]).has("schedule");
}

function isUndatedSchedule(pages: SourcePage[]): boolean {
  const title = readTitles(pages.slice(0, 1));
  if (title.has("schedule", "renewal_notice", "amendment")) return true;
  return !title.has("summary") && pages.some((page) => PERSONAL_PRICE_PATTERN.test(page.span.text));
}

/** Returns every kind that the document contains, main kind first. */
export function classifyDocument(
  pages: SourcePage[],
  personalPages: SourcePage[],
  hasPolicyNumber: boolean,
): DocumentKind[] {
  const text = pages.map((page) => page.span.text).join("\n");
  const isShort = pages.length <= MAX_LETTER_PAGE_COUNT;
  const hasWording = (text.match(WORDING_CUE_PATTERN)?.length ?? 0) >= MIN_WORDING_CUE_COUNT;
  const isSummary = readTitles(pages.slice(0, 1)).has("summary") && (isShort || !hasWording);
  if (isSummary && !hasPolicyNumber) return ["summary"];

  const isBooklet = !isSummary && (hasWording || text.length >= MIN_BOOKLET_LENGTH);
  const [firstPersonalPage] = personalPages;
  if (!firstPersonalPage) return [isBooklet ? "booklet" : "summary"];
  return [...classifyPersonalPage(firstPersonalPage), ...(isBooklet ? (["booklet"] as const) : [])];
}

function classifyPersonalPage(page: SourcePage): DocumentKind[] {
  const title = readTitles([page]);
  if (
    title.has("renewal_notice") ||
    (!title.has("schedule", "amendment") && RENEWAL_OFFER_PATTERN.test(page.span.text))
  ) {
    return title.has("schedule") ? ["schedule", "renewal_notice"] : ["renewal_notice"];
  }
  return [title.has("amendment") ? "amendment" : "schedule"];
}
