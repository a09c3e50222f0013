import { sliceSpan } from "../../layout/spans.ts";
import { DATE_LABELS } from "../../lexicon/field-labels.ts";
import type { Quote } from "../../quote.types.ts";
import { findDates, type PrintedDate } from "../dates.ts";
import type { Fragment } from "./fragments.ts";
import { createLabelReader } from "./label-meanings.ts";
import {
  buildFieldQuote,
  type LabelledValue,
  labelValues,
  type QuoteLabels,
} from "./labelled-values.ts";
import type { SourcePage } from "./source-pages.ts";

const MAX_CONNECTOR_LENGTH = 120;
const MAX_LABEL_SIZE_RATIO = 1.4;
/** Only the end of a long sentence says what its date is. */
const MAX_PREFIX_WORD_COUNT = 16;

const TIME_PATTERN =
  /\b\d\d?(?:[:.h]\d\d){1,2}(?: ?[ap]\.?m\b\.?)?|\b\d{1,4} ?(?:[ap]\.?m\b\.?|h(?:ou)?rs\b)|\b(?:midnight|noon|midday|h(?:ou)?rs|local|standard|time|gmt|bst|[aecmp]e?[sd]t|(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?|on|at|of|the|(?:postal )?address|named insured)\b/gi;
const RANGE_CONNECTOR_PATTERN =
  /^[\s\d,.:()]*(?:[-–—~]|(?:up ?)?to|until|till|through|thru|and)[\s\d,.:()]*$/i;
const END_LABEL_PATTERN =
  /(?:^|\b(?:cover|date|period|insured) )[\s,.:]*(?:to|through)[\s\d,.:]*$/i;
const CLAUSE_BOUNDARY_PATTERN =
  /, (?:and |so |but )?(?=your|we|it)| (?:and|so|but) (?=your|we|it)/i;
const ISSUE_LABEL_PATTERN = /^dated?[\s:]*$/i;
const WORD_PATTERN = /[a-z]{2,}/gi;

const readLabel = createLabelReader(DATE_LABELS);

/** `period` labels a range without naming one of its ends. */
export type DateRole = Exclude<keyof typeof DATE_LABELS, "neutral" | "renewalWord"> | "unlabelled";

export interface DateMention {
  role: DateRole;
  date: PrintedDate;
  /** The second date of "1 May 2025 to 30 April 2026". */
  rangeEnd: PrintedDate | null;
  page: SourcePage;
  quote: Quote;
}

/** Finds the dates and date ranges on `page` with what their labels say they are. */
export function findDateMentions(page: SourcePage): DateMention[] {
  const dates = labelValues(page, findDates(page.span.text));
  const mentions: DateMention[] = [];
  for (const [index, date] of dates.entries()) {
    if (mentions.at(-1)?.rangeEnd === date.value) continue;
    const next = dates[index + 1];
    const rangeEnd = next && isRange(page, date.value, next.value) ? next : null;
    const { role, labels } = classifyDate(date, rangeEnd !== null);
    const { sentence, value } = rangeEnd ?? date;
    const span = sliceSpan(
      page.span,
      date.sentence.startOffset,
      Math.max(sentence.endOffset, value.endOffset),
    );
    mentions.push({
      role,
      date: date.value,
      rangeEnd: rangeEnd?.value ?? null,
      page,
      quote: buildFieldQuote(page, span, labels),
    });
  }
  return mentions;
}

function isRange(page: SourcePage, start: PrintedDate, end: PrintedDate): boolean {
  const connector = page.span.text.slice(start.endOffset, end.startOffset);
  if (connector.length > MAX_CONNECTOR_LENGTH) return false;
  return connector === "" || RANGE_CONNECTOR_PATTERN.test(removeTimes(connector));
}

function classifyDate(
  { prefix, fragment, row, column }: LabelledValue<PrintedDate>,
  isRangeStart: boolean,
): { role: DateRole; labels: QuoteLabels } {
  const clause = prefix.split(CLAUSE_BOUNDARY_PATTERN).at(-1) ?? "";
  const inlineRole = findRole(clause.split(" ").slice(-MAX_PREFIX_WORD_COUNT).join(" "));
  const rowRole = row.label && findRole(row.label.span.text);
  const columnRole = column.label && findColumnRole(column.label, fragment);
  const ownWordCount = removeTimes(prefix).match(WORD_PATTERN)?.length ?? 0;

  // A bare "From" says which end a date is, and the label beside or above it says of what.
  if (inlineRole && ownWordCount === 1) {
    const role = isRangeStart ? "period" : inlineRole;
    if (rowRole === "period") return { role, labels: { row: row.label } };
    if (columnRole === "period") return { role, labels: { column: column.label } };
    if (rowRole === "unrelated" && !prefix.includes(":")) return { role: rowRole, labels: {} };
  }
  if (inlineRole === "start" && isRangeStart && readLabel(clause).has("period"))
    return { role: "period", labels: {} };
  if (inlineRole) return { role: inlineRole, labels: {} };
  if (ownWordCount > 0 && !isRangeStart) return { role: "unrelated", labels: {} };

  const namesOneEnd = columnRole === "start" || columnRole === "effective" || columnRole === "end";
  if (rowRole === "period" && namesOneEnd && !isRangeStart)
    return { role: columnRole, labels: { row: row.label, column: column.label } };
  if (rowRole) return { role: rowRole, labels: { row: row.label } };
  if (!columnRole) return { role: "unlabelled", labels: {} };
  return { role: column.isAdjacent ? columnRole : "unrelated", labels: { column: column.label } };
}

/** A letter's date often stands under its title, which doesn't label it. */
function findColumnRole(label: Fragment, date: Fragment): DateRole | null {
  const role = findRole(label.span.text);
  return role === "period" || label.lineHeight <= MAX_LABEL_SIZE_RATIO * date.lineHeight
    ? role
    : null;
}

function findRole(text: string): DateRole | null {
  const plainText = removeTimes(text);
  const label = readLabel(text);
  if (label.has("unrelated")) return "unrelated";
  if (label.has("change")) return "change";
  if (label.has("end") && !label.has("start", "effective")) return "end";
  if (label.has("start")) return "start";
  if (END_LABEL_PATTERN.test(plainText)) return "end";
  if (ISSUE_LABEL_PATTERN.test(plainText)) return "issue";
  const role = (["effective", "issue", "renewal", "period"] as const).find((candidate) =>
    label.has(candidate),
  );
  return role ?? (label.has("renewalWord") && label.unknownWordCount === 0 ? "renewal" : null);
}

/** Removes times of day, weekdays and the small words around them, as in "at 00:01 on Monday". */
function removeTimes(text: string): string {
  return text.replace(TIME_PATTERN, "");
}
