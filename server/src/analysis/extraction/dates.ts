import { isExists } from "date-fns";
import type { IsoDate } from "../policy.types.ts";
import type { TextRange } from "../quote.types.ts";

export type DateOrder = "dayFirst" | "monthFirst";

/**
 * A date with its reading in each order. The readings are equal when the spelling settles the
 * order, and one is null when it names no calendar day, as `monthFirst` for "25/06/2025".
 */
export type PrintedDate = TextRange & Record<DateOrder, IsoDate | null>;

const MONTH_ABBREVIATIONS = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");
/** Two-digit years from this one up are in the 1900s. */
const CENTURY_PIVOT_YEAR = 70;

const MONTH = String.raw`(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t(?:ember)?)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)(?![a-z])`;
const ORDINAL = String.raw`(?:\s?(?:st|nd|rd|th))?`;
const FULL_YEAR = String.raw`(?:19|20)\d\d(?!\d)`;
/** Two digits before ":59" or "pm" are an hour. */
const YEAR = String.raw`(?:${FULL_YEAR}|\d\d(?![\d%]|[:.,]\d|\s?[ap]\.?m\b))`;
const DAY_MONTH = String.raw`(?<day>\d\d?)${ORDINAL}(?:\sday)?(?:\sof)?[\s./-]{0,3}(?<month>${MONTH})`;
const MONTH_DAY = String.raw`(?<month>${MONTH})[\s./-]{0,2}(?<day>\d\d?)(?!\d)${ORDINAL}`;
const RANGE_CONNECTOR = String.raw`\s?(?:[-–—]|to|until|through)\s?`;

/** Earlier patterns win where matches overlap. */
const DATE_PATTERNS = [
  String.raw`(?<year>${FULL_YEAR})(?<separator>[./-])(?<month>\d\d?)\k<separator>(?<day>\d\d?)(?!\d)`,
  String.raw`(?<year>20\d\d) (?<month>[01]\d) (?<day>[0-3]\d)(?![\d:])`,
  String.raw`${DAY_MONTH}[\s.,/-]{0,3}(?<year>${FULL_YEAR})`,
  String.raw`${MONTH_DAY}[\s.,/-]{1,3}(?<year>${FULL_YEAR})`,
  String.raw`${DAY_MONTH}[ ./-]?['’]?(?<year>${YEAR})`,
  String.raw`${MONTH_DAY}(?:, ['’]?|[/-])(?<year>${YEAR})(?!,\s\d)`,
  String.raw`(?<year>${FULL_YEAR})[ /-]${MONTH_DAY}`,
  String.raw`(?<first>\d\d?) ?(?<separator>[./-])(?<!\d-\d\d?-) ?(?<second>\d\d?) ?\k<separator> ?(?<year>${YEAR})(?!\k<separator>\d)`,
].map((source) => new RegExp(String.raw`\b(?<![£$€]|\d[:./])${source}`, "gi"));
const DATE_HINT_PATTERN = new RegExp(
  String.raw`\d ?[./-] ?\d\d? ?[./-] ?\d|20\d\d [01]\d \d|${MONTH}[\s.,/'’-]{0,3}\d`,
  "i",
);
/** The start of "3 June to 17 June 2025" or "3–17 June 2025", which leaves out what the end repeats. */
const SHORT_RANGE_START_PATTERNS = [DAY_MONTH, MONTH_DAY, String.raw`(?<day>\d\d?)${ORDINAL}`].map(
  (source) => new RegExp(String.raw`\b(?<!\d[:./-])${source}${RANGE_CONNECTOR}$`, "i"),
);
const MAX_SHORT_RANGE_START_LENGTH = 30;

/** Finds the calendar dates in `text`, in order. */
export function findDates(text: string): PrintedDate[] {
  if (!DATE_HINT_PATTERN.test(text)) return [];
  const isOffsetTaken = new Uint8Array(text.length);
  const dates: PrintedDate[] = [];
  for (const match of DATE_PATTERNS.flatMap((pattern) => [...text.matchAll(pattern)])) {
    const date = readDate(match);
    if (!date || isOffsetTaken.subarray(date.startOffset, date.endOffset).includes(1)) continue;
    isOffsetTaken.fill(1, date.startOffset, date.endOffset);
    dates.push(date);
  }
  dates.sort((left, right) => left.startOffset - right.startOffset);
  return dates.flatMap((date, index) => {
    const rangeStart = readShortRangeStart(text, date, dates[index - 1]?.endOffset ?? 0);
    return rangeStart ? [rangeStart, date] : [date];
  });
}

function readDate({ 0: text, index, groups = {} }: RegExpExecArray): PrintedDate | null {
  const { year = "", month, day, first = "", second = "" } = groups;
  const dayFirst = buildIsoDate(year, month ?? second, day ?? first);
  const monthFirst = buildIsoDate(year, month ?? first, day ?? second);
  if (!dayFirst && !monthFirst) return null;
  return { dayFirst, monthFirst, startOffset: index, endOffset: index + text.length };
}

function readShortRangeStart(
  text: string,
  end: PrintedDate,
  minOffset: number,
): PrintedDate | null {
  if (!end.dayFirst || end.dayFirst !== end.monthFirst) return null;
  const offset = Math.max(minOffset, end.startOffset - MAX_SHORT_RANGE_START_LENGTH);
  const textBefore = text.slice(offset, end.startOffset);
  const match = SHORT_RANGE_START_PATTERNS.map((pattern) => pattern.exec(textBefore)).find(Boolean);
  if (!match?.groups) return null;

  const [endYear = "", endMonth = ""] = end.dayFirst.split("-");
  const { day = "", month } = match.groups;
  let date = buildIsoDate(endYear, month ?? endMonth, day);
  if (date && date >= end.dayFirst) {
    date = month ? buildIsoDate(String(Number(endYear) - 1), month, day) : null;
  }
  if (!date) return null;
  return {
    dayFirst: date,
    monthFirst: date,
    startOffset: offset + match.index,
    endOffset: end.startOffset,
  };
}

/** `monthText` is a number or a name. Returns null when the calendar has no such day. */
function buildIsoDate(yearText: string, monthText: string, dayText: string): IsoDate | null {
  const century = Number(yearText) < CENTURY_PIVOT_YEAR ? "20" : "19";
  const year = yearText.padStart(4, century);
  const month =
    MONTH_ABBREVIATIONS.indexOf(monthText.slice(0, 3).toLowerCase()) + 1 || Number(monthText);
  if (!isExists(Number(year), month - 1, Number(dayText))) return null;
  return `${year}-${String(month).padStart(2, "0")}-${dayText.padStart(2, "0")}`;
}
