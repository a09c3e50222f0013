import { add, formatISO, parseISO } from "date-fns";
import type { IsoDate } from "../../policy.types.ts";
import { splitSentences } from "../clauses/sentences.ts";
import type { PrintedDate } from "../dates.ts";
import type { DateMention, DateRole } from "./date-mentions.ts";
import { resolveDate } from "./date-order.ts";
import type { ExtractedValue } from "./fields.types.ts";
import { findLabelledTexts, type LabelledText } from "./labelled-text.ts";
import { buildFieldQuote } from "./labelled-values.ts";
import type { SourceDocument } from "./source-document.types.ts";
import { countDays, findTermPeriod, MONTHS_PER_PERIOD, YEARLY_TERM_PATTERN } from "./terms.ts";

/** A renewal notice is sent at most this long before the new term starts. */
const MAX_NOTICE_DAYS = 90;
/** North American terms end at 12:01 a.m. on the anniversary, and others on the day before it. */
const ANNIVERSARY_END_REGIONS = ["US", "CA"];
const NUMBER_WORDS: Record<string, number> = { a: 1, one: 1, six: 6, twelve: 12 };

const TERM_LABEL_PATTERN =
  /\b(?:(?:policy|plan|cover(?:age)?|insurance|benefit) (?:term|period|duration|length)|(?:period|term|length|duration) of (?:insurance|cover(?:age)?|(?:the |your )?policy)|^term|^duration|(?:runs|lasts|renews?|valid|covered|continues?|\d{4}) for(?: a (?:further|period of)| another)?|for (?:another|a further))\b/i;
const TERM_LENGTH_PATTERN =
  /^(?:(\d\d?|a|one|six|twelve)[ -])?(?:calendar )?(month|year|annual)s?\b/i;

type DateValue = ExtractedValue<IsoDate>;

export interface Period {
  startDate: DateValue | null;
  endDate: DateValue | null;
}

/** Both dates come from one document where possible, so that two terms are never mixed. */
export function extractPeriod(documents: SourceDocument[]): Period {
  const periods = documents
    .map(readPeriod)
    .filter(({ startDate, endDate }) => startDate ?? endDate);
  const [period = { startDate: null, endDate: null }] = periods;
  const startDate =
    period.startDate ??
    periods.find((other) => isOrdered(other.startDate, period.endDate))?.startDate ??
    null;
  const endDate =
    period.endDate ??
    periods.find((other) => isOrdered(startDate, other.endDate))?.endDate ??
    (startDate && inferRenewalEnd(documents, startDate));
  return { startDate, endDate };
}

function readPeriod(document: SourceDocument): Period {
  const range = findRange(document, ["period", "start", "effective", "renewal"]);
  const startDate = range?.startDate ?? findStartDate(document);
  const renewalStart = findRenewalStart(document, startDate);
  if (range && !renewalStart) return range;

  const period = completePeriod(document, renewalStart ?? startDate);
  return (period.startDate ?? period.endDate)
    ? period
    : (findRange(document, ["unlabelled"]) ?? period);
}

/** Returns the first range, or the one that follows on from it where a renewal prints both terms. */
function findRange(document: SourceDocument, roles: DateRole[]): Period | null {
  const ranges = document.dateMentions.flatMap((mention) => {
    if (!mention.rangeEnd || !roles.includes(mention.role)) return [];
    const startDate = toDateValue(document, mention, mention.date);
    const endDate = toDateValue(document, mention, mention.rangeEnd);
    return startDate && endDate && isOrdered(startDate, endDate) ? [{ startDate, endDate }] : [];
  });
  const [first] = ranges;
  if (!first || !document.kinds.includes("renewal_notice")) return first ?? null;
  return ranges.find(({ startDate }) => startDate.value >= first.endDate.value) ?? first;
}

/** An amendment's "effective" date is the date of the change. */
function findStartDate(document: SourceDocument): DateValue | null {
  if (document.kinds[0] === "amendment") return null;
  return listDates(document, ["start", "effective", "period"])[0] ?? null;
}

/** On a renewal notice, the renewal date starts the new term unless the notice prints that term's start. */
function findRenewalStart(document: SourceDocument, startDate: DateValue | null): DateValue | null {
  const [renewalDate] = listDates(document, ["renewal"]);
  if (!renewalDate || !document.kinds.includes("renewal_notice")) return null;
  if (!startDate) return renewalDate;
  const isImminent =
    document.issueDate !== null &&
    Math.abs(countDays(document.issueDate, renewalDate.value)) <= MAX_NOTICE_DAYS;
  return isImminent && countDays(startDate.value, renewalDate.value) > MAX_NOTICE_DAYS
    ? renewalDate
    : null;
}

function completePeriod(document: SourceDocument, startDate: DateValue | null): Period {
  const endDates = [...listDates(document, ["end"]), ...listDates(document, ["renewal"])];
  if (!startDate) {
    // A lone expiry date on a renewal notice ends the old term.
    return {
      startDate,
      endDate: document.kinds[0] === "renewal_notice" ? null : (endDates[0] ?? null),
    };
  }
  return {
    startDate,
    endDate:
      endDates.find((date) => isOrdered(startDate, date)) ??
      addTerm(document, startDate) ??
      findAnniversary(document, startDate),
  };
}

/** A date exactly one term after the start ends it, also when OCR has lost its label. */
function findAnniversary(document: SourceDocument, startDate: DateValue): DateValue | null {
  const isTermEnd = ({ value }: DateValue): boolean =>
    (findTermPeriod(startDate.value, value) ?? "month") !== "month";
  return listDates(document, ["unlabelled"]).find(isTermEnd) ?? null;
}

function addTerm(document: SourceDocument, startDate: DateValue): DateValue | null {
  const [term] = findLabelledTexts(document.personalPages, TERM_LABEL_PATTERN, parseMonthCount);
  if (!term) return null;
  return createEndDate(document, startDate, term);
}

/** A notice that prints only the new term's start and speaks of years is taken to renew for one. */
function inferRenewalEnd(documents: SourceDocument[], startDate: DateValue): DateValue | null {
  const notice = documents.find(
    (document) =>
      document.kinds.includes("renewal_notice") &&
      readPeriod(document).startDate?.value === startDate.value,
  );
  if (!notice) return null;
  const [quote] = notice.personalPages.flatMap((page) =>
    page.blocks
      .flatMap((block) => splitSentences(block.span))
      .filter(({ span }) => YEARLY_TERM_PATTERN.test(span.text))
      .map(({ span }) => buildFieldQuote(page, span)),
  );
  if (!quote) return null;
  return {
    ...createEndDate(notice, startDate, { value: MONTHS_PER_PERIOD.year, quote }),
    needsCheck: true,
  };
}

/** `term` is the length of the policy in months. */
function createEndDate(
  document: SourceDocument,
  startDate: DateValue,
  term: LabelledText<number>,
): DateValue {
  const days = ANNIVERSARY_END_REGIONS.includes(document.market?.region ?? "") ? 0 : -1;
  const endDate = add(parseISO(startDate.value), { months: term.value, days });
  return {
    ...startDate,
    value: formatISO(endDate, { representation: "date" }),
    quotes: [...startDate.quotes, term.quote],
  };
}

/** A term of one month rolls on until it is cancelled, so it gives no end date. */
function parseMonthCount(text: string): number | null {
  const [, count = "one", unit] = TERM_LENGTH_PATTERN.exec(text.toLowerCase()) ?? [];
  if (!unit) return null;
  const monthCount =
    (NUMBER_WORDS[count] ?? Number(count)) * (unit === "month" ? 1 : MONTHS_PER_PERIOD.year);
  return monthCount > 1 ? monthCount : null;
}

function listDates(document: SourceDocument, roles: DateRole[]): DateValue[] {
  return document.dateMentions
    .filter((mention) => roles.includes(mention.role) && !mention.rangeEnd)
    .flatMap((mention) => toDateValue(document, mention, mention.date) ?? []);
}

function toDateValue(
  document: SourceDocument,
  mention: DateMention,
  date: PrintedDate,
): DateValue | null {
  const resolvedDate = resolveDate(date, document.dateOrder);
  return resolvedDate && { ...resolvedDate, quotes: [mention.quote] };
}

function isOrdered(startDate: DateValue | null, endDate: DateValue | null): boolean {
  return startDate !== null && endDate !== null && startDate.value < endDate.value;
}
