import { DOCUMENT_TITLE_CUES } from "../../lexicon/document-cues.ts";
import type { Span } from "../../quote.types.ts";
import type { DateMention, DateRole } from "./date-mentions.ts";
import type { DocumentKind } from "./fields.types.ts";
import { createLabelReader } from "./label-meanings.ts";
import type { LabelledText } from "./labelled-text.ts";
import type { SourcePage } from "./source-pages.ts";

const MAX_TITLE_LENGTH = 130;
const OPENING_TEXT_COUNT = 3;
const LARGEST_TEXT_COUNT = 3;
const MAX_ENTRY_LENGTH = 60;
const MAX_LETTER_PAGE_COUNT = 8;
const MIN_BOOKLET_LENGTH = 20_000;
const MIN_WORDING_CUE_COUNT = 4;
/** How far a schedule inside a longer pack is taken to run on after a page that identifies it. */
const SCHEDULE_RUN_PAGE_COUNT = 2;

const LETTER_PATTERN = /[a-z]{2}/i;
const OWN_COVER_PATTERN = /\byour (?:\w+ ){0,3}(?:policy|cover|coverage|insurance|plan)\b/i;
const SUMMARY_NOTICE_PATTERN = /\bis (?:just|only) a summary\b|\bis a summary only\b/i;
const WORDING_CUE_PATTERN =
  /\bwe(?: will| do|['’]ll| won['’]t| don['’]t)?(?: not)? (?:pay|cover|insure|indemnify)\b|\bwhat(?: is|['’]s) (?:not )?covered\b|\bgeneral (?:exclusions|exceptions|conditions)\b|\bcompany (?:shall|will)\b|\b(?:definitions|special meanings?)\b/gi;
const RENEWAL_OFFER_PATTERN =
  /\b(?:is due (?:for renewal|to renew)|time to renew|renewal (?:notice|invitation|invite|offer|quote|price|premium)|last year['’]s (?:price|premium))\b/i;
const PERSONAL_PRICE_PATTERN =
  /\b(?:your|total|annual|monthly|renewal) (?:\w+ )?(?:premium|price)\b[^.\d]{0,60}\d/i;

const readTitle = createLabelReader(DOCUMENT_TITLE_CUES);

/** Returns the short texts that open `page` or are set largest on it. */
export function findTitles(page: SourcePage): Span[] {
  const fragments = page
    .getFragments()
    .filter(({ span }) => span.text.length <= MAX_TITLE_LENGTH && LETTER_PATTERN.test(span.text));
  const lineHeights = fragments
    .map((fragment) => fragment.lineHeight)
    .sort((left, right) => right - left);
  const bodyLineHeight = lineHeights[LARGEST_TEXT_COUNT] ?? 0;
  return fragments
    .toSorted((left, right) => left.box.y - right.box.y)
    .filter((fragment, index) => index < OPENING_TEXT_COUNT || fragment.lineHeight > bodyLineHeight)
    .map((fragment) => fragment.span);
}

function readTitles(pages: SourcePage[]): ReturnType<typeof readTitle> {
  return readTitle(...pages.flatMap(findTitles).map((title) => title.text));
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
      ) ||
      hasPersonalDates(
        page,
        dates.filter((mention) => mention.page === page),
        page === pages[0],
      ),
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

function hasPersonalDates(
  page: SourcePage,
  mentions: DateMention[],
  isFirstPage: boolean,
): boolean {
  const filterRoles = (...roles: DateRole[]): DateMention[] =>
    mentions.filter(({ role }) => roles.includes(role));
  const starts = filterRoles("start", "effective", "period");
  const ends = filterRoles("end", "renewal");
  if (starts.length === 0 && ends.length === 0) return false;
  return (
    (starts.length > 0 &&
      ends.length > 0 &&
      (isFirstPage || ends.some(({ quote }) => quote.text.length <= MAX_ENTRY_LENGTH))) ||
    starts.some(
      ({ role, rangeEnd, quote }) =>
        rangeEnd && (role !== "start" || OWN_COVER_PATTERN.test(quote.text)),
    ) ||
    (isFirstPage &&
      ends.some(({ role, quote }) => role === "renewal" || OWN_COVER_PATTERN.test(quote.text))) ||
    readTitles([page]).has("schedule")
  );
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
  const hasSummaryTitle = readTitles(pages.slice(0, 1)).has("summary");
  const isSummary = isShort
    ? hasSummaryTitle || SUMMARY_NOTICE_PATTERN.test(text)
    : hasSummaryTitle && !hasWording;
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
