import { PHONE_LABELS } from "../../lexicon/field-labels.ts";
import type { TextRange } from "../../quote.types.ts";
import { findDates } from "../dates.ts";
import type { ClaimInstructions } from "./fields.types.ts";
import { createLabelReader, type LabelMeanings } from "./label-meanings.ts";
import {
  buildFieldQuote,
  type LabelledValue,
  labelValues,
  type QuoteLabels,
} from "./labelled-values.ts";
import type { SourceDocument } from "./source-document.types.ts";

const MIN_DIGIT_COUNT = 8;
const MAX_DIGIT_COUNT = 14;
const MAX_NUMBERS_PER_LABEL = 2;
const MAX_PHONE_NUMBER_COUNT = 4;

/** In the order in which they are listed. */
const LINE_NAMES = {
  claim: "Claims",
  emergency: "Emergency assistance",
  breakdown: "Breakdown",
  glass: "Glass claims",
  legal: "Legal expenses claims",
};
type LinePurpose = keyof typeof LINE_NAMES;

const PHONE_NUMBER_PATTERN =
  /(?<![\w£$€.,/-])(?:\(?\+\)? ?)?(?:\(\d{1,5}\)|\d{1,12})(?:[ .–-]?\(\d{1,4}\)|(?:[ .–-]|(?<=\)))\d{1,8}){0,5}(?![\w%/]|[,:]\d)/g;
/** Australia's six-digit numbers. */
const SHORT_NUMBER_PATTERN = /^13 ?\d ?\d ?\d ?\d$/;
const OPENING_HOURS_PATTERN = / (?:24|7|365)$/;
const HOURS_UNIT_PATTERN = /^[ -]?(?:hours?|hrs?|days)\b/i;
const CALL_WORD_PATTERN =
  /\b(?:call(?:ing)?|(?:tele|free)?phon(?:e|ing)|tel|ph|ring|dial|(?:help|hot|claims?)? ?line|toll[ -]free|contact|number)\b/i;
const NON_DIGIT_PATTERN = /\D/g;

const readLabel = createLabelReader(PHONE_LABELS);

type PrintedNumber = TextRange & { text: string };
type PhoneNumber = ClaimInstructions["phoneNumbers"][number];
/** `labelDistance` is 0 for a label in the number's own sentence and grows for labels further away. */
type RankedPhoneNumber = PhoneNumber & { labelDistance: number };

/** Returns the numbers to call after a loss, without sales, complaints, fax and ombudsman numbers. */
export function extractClaimPhoneNumbers(documents: SourceDocument[]): PhoneNumber[] {
  const candidates = documents
    .flatMap((document) => document.pages)
    .flatMap((page) => labelValues(page, findPhoneNumbers(page.span.text)))
    .flatMap((number) => classifyNumber(number) ?? [])
    .sort((left, right) => left.labelDistance - right.labelDistance);
  const numbersByDigits = new Map<string, PhoneNumber>();
  for (const { label, number, quote } of candidates) {
    // The last digits are equal with and without a country code.
    const digits = number.replace(NON_DIGIT_PATTERN, "").slice(-MIN_DIGIT_COUNT);
    if (!numbersByDigits.has(digits)) numbersByDigits.set(digits, { label, number, quote });
  }
  return Object.values(LINE_NAMES)
    .flatMap((name) =>
      [...numbersByDigits.values()]
        .filter(({ label }) => label === name)
        .slice(0, MAX_NUMBERS_PER_LABEL),
    )
    .slice(0, MAX_PHONE_NUMBER_COUNT);
}

export function findPhoneNumbers(pageText: string): PrintedNumber[] {
  return [...pageText.matchAll(PHONE_NUMBER_PATTERN)].flatMap(({ 0: match, index }) => {
    const isBeforeHours = HOURS_UNIT_PATTERN.test(pageText.slice(index + match.length));
    const text = isBeforeHours ? match.replace(OPENING_HOURS_PATTERN, "") : match;
    const digitCount = text.replace(NON_DIGIT_PATTERN, "").length;
    const isFullNumber =
      digitCount >= MIN_DIGIT_COUNT &&
      digitCount <= MAX_DIGIT_COUNT &&
      findDates(text).length === 0;
    return isFullNumber || SHORT_NUMBER_PATTERN.test(text)
      ? [{ text, startOffset: index, endOffset: index + text.length }]
      : [];
  });
}

/** The nearest text that says what the number is for decides. */
function classifyNumber({
  value,
  page,
  fragment,
  sentence,
  prefix,
  suffix,
  leadIn,
  row,
  column,
}: LabelledValue<PrintedNumber>): RankedPhoneNumber | null {
  const heading = page.getHeading(fragment.block);
  if (readLabel(heading?.text).has("unrelated")) return null;
  const isBareNumber = readLabel(prefix).unknownWordCount === 0;
  if (!isBareNumber && !CALL_WORD_PATTERN.test(sentence.text) && !prefix.trimEnd().endsWith(":"))
    return null;

  const sources: { text: string | undefined; labels?: QuoteLabels; labelDistance: number }[] = [
    { text: prefix, labelDistance: 0 },
    { text: row.label?.span.text, labels: { row: row.label }, labelDistance: 0 },
    { text: suffix, labelDistance: 0 },
    { text: leadIn, labelDistance: 0 },
    { text: column.label?.span.text, labels: { column: column.label }, labelDistance: 0 },
    { text: heading?.text, labels: { heading }, labelDistance: 1 },
  ];
  for (const { text, labels, labelDistance } of sources) {
    const label = readLabel(text);
    const purpose = findPurpose(label);
    if (label.has("unrelated") || (!purpose && label.has("service"))) return null;
    if (purpose)
      return {
        label: LINE_NAMES[purpose],
        number: value.text,
        quote: buildFieldQuote(page, sentence, labels),
        labelDistance,
      };
  }
  return null;
}

function findPurpose(label: LabelMeanings<keyof typeof PHONE_LABELS>): LinePurpose | null {
  return (
    (["legal", "glass", "breakdown", "emergency", "claim"] as const).find((purpose) =>
      label.has(purpose),
    ) ?? null
  );
}
