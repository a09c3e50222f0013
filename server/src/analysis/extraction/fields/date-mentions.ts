import { sliceSpan } from "../../layout/spans.ts";
import { DATE_LABELS } from "../../lexicon/field-labels.ts";
import type { Quote } from "../../quote.types.ts";
import { findDates, type PrintedDate } from "../dates.ts";
import { createLabelReader } from "./label-meanings.ts";
import {
  buildFieldQuote,
  type LabelledValue,
  labelValues,
  type QuoteLabels,
} from "./labelled-values.ts";
import type { SourcePage } from "./source-pages.ts";

const MAX_CONNECTOR_LENGTH = 90;
/** Only the end of a long sentence says what its date is. */
const MAX_PREFIX_WORD_COUNT = 16;

const TIME_PATTERN =
  /\b\d\d?(?:[:.h]\d\d){1,2}(?: ?[ap]\.?m\b\.?)?|\b\d{1,4} ?(?:[ap]\.?m\b\.?|h(?:ou)?rs\b)|\b(?:midnight|noon|midday|h(?:ou)?rs|local|standard|time|gmt|bst|[aecmp]e?[sd]t|(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?|on|at|of|the)\b/gi;
const RANGE_CONNECTOR_PATTERN =
  /^[\s\d,.:()]*(?:[-–—~]|(?:up ?)?to|until|till|through|thru|and)[\s\d,.:()]*$/i;
const END_LABEL_PATTERN =
  /(?:^|\b(?:cover|date|period|insured) )[\s,.:]*(?:to|through)[\s\d,.:]*$/i;
const CLAUSE_BOUNDARY_PATTERN =
  /, (?:and |so |but )?(?=your|we|it)| (?:and|so|but) (?=your|we|it)/i;
const BARE_DATE_LABEL_PATTERN = /^\s*(?:dated?)?[\s:]*$/i;

const readLabel = createLabelReader(DATE_LABELS);

/** `period` labels a range without naming one of its ends. */
export type DateRole = Exclude<keyof typeof DATE_LABELS, "neutral"> | "unlabelled";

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
  { prefix, row, column }: LabelledValue<PrintedDate>,
  isRangeStart: boolean,
): { role: DateRole; labels: QuoteLabels } {
  const clause = prefix.split(CLAUSE_BOUNDARY_PATTERN).at(-1) ?? "";
  const inlineRole = findRole(clause.split(" ").slice(-MAX_PREFIX_WORD_COUNT).join(" "));
  const rowRole = row.label && findRole(row.label.span.text);
  const columnRole = column.label && findRole(column.label.span.text);
  const hasOwnLabel = !BARE_DATE_LABEL_PATTERN.test(removeTimes(prefix));

  // A bare "From" says which end a date is, and the label beside it says of what.
  const isBareDirection = inlineRole !== null && !removeTimes(prefix).trim().includes(" ");
  if (isBareDirection && rowRole === "unrelated") return { role: rowRole, labels: {} };
  if (isBareDirection && rowRole === "period")
    return { role: inlineRole, labels: { row: row.label } };
  if (isBareDirection && columnRole === "period")
    return { role: inlineRole, labels: { column: column.label } };
  if (inlineRole) return { role: inlineRole, labels: {} };
  if (hasOwnLabel && !isRangeStart) return { role: "unrelated", labels: {} };

  const namesOneEnd = columnRole === "start" || columnRole === "effective" || columnRole === "end";
  if (rowRole === "period" && namesOneEnd)
    return { role: columnRole, labels: { row: row.label, column: column.label } };
  if (rowRole) return { role: rowRole, labels: { row: row.label } };
  if (columnRole && !column.hasSiblings)
    return { role: columnRole, labels: { column: column.label } };
  return { role: "unlabelled", labels: {} };
}

function findRole(text: string): DateRole | null {
  const label = readLabel(text);
  if (label.has("unrelated")) return "unrelated";
  if (label.has("change")) return "change";
  if (label.has("end") && !label.has("start", "effective")) return "end";
  if (label.has("start")) return "start";
  if (END_LABEL_PATTERN.test(removeTimes(text))) return "end";
  return (
    (["effective", "issue", "period", "renewal"] as const).find((role) => label.has(role)) ?? null
  );
}

/** Removes times of day, weekdays and the small words around them, as in "at 00:01 on Monday". */
function removeTimes(text: string): string {
  return text.replace(TIME_PATTERN, "");
}
