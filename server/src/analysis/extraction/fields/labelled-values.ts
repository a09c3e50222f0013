import { sliceSpan } from "../../layout/spans.ts";
import {
  type ContextSpan,
  MAX_QUOTE_LENGTH,
  type Quote,
  type Span,
  type TextRange,
} from "../../quote.types.ts";
import { splitSentences } from "../clauses/sentences.ts";
import { findNeighbor, type Fragment, getDistance } from "./fragments.ts";
import type { SourcePage } from "./source-pages.ts";

/** A value after more text than this is in a sentence, which neighbouring fragments don't label. */
const MAX_CELL_PREFIX_LENGTH = 40;
/** Finding a label takes time in proportion to the page, and only a table of rates has more values. */
const MAX_VALUES_PER_PAGE = 300;
const MAX_LABEL_LENGTH = 140;
const MAX_LABEL_GAP_LINES = 3;
/** A label further from its value in reading order is quoted as context. */
const MAX_QUOTE_GAP_LENGTH = { row: 80, column: 2 };

/** Separates the entries of a list, whose own words can include "and". */
const LIST_SEPARATOR_PATTERN = /[;|•]/;
/** Where the words about one value end and the words about the next begin. */
const PHRASE_BOUNDARY_PATTERN =
  /,|\((?![^()]*\))|\b(?:and|or|plus|less|subject to|but|then|which|followed|including|includes|incl?|compared|totall?ing|making|giving|with|after|(?:up|down) from)\b/i;
const LABEL_START_PATTERN = /(?<=\s)[A-Z][a-z]/;
const UNIT_PATTERN = /^\s?(?:\([^()]*\)|(?:\/ ?|per |an? |each |every |last |this )[a-z]+)/i;
const EMPTY_CELL_PATTERN =
  /^(?:(?!20\d\d\b)\P{L}*|n\/?a|incl(?:uded|\.)?|not (?:included|selected|covered|insured|applicable)|no coverage|none|free|yes|no|rs\.?|inr)$/iu;

/** A value on a page with the texts that can say what it is. */
export interface LabelledValue<Value> {
  value: Value;
  page: SourcePage;
  fragment: Fragment;
  sentence: Span;
  /** The words before and after the value that concern it and no other value of the sentence. */
  prefix: string;
  suffix: string;
  /** The words before the sentence's first value. Empty for the first value itself. */
  leadIn: string;
  /** The nearest text to the left and above, passing over other values. */
  row: LabelSearch;
  column: LabelSearch;
}

interface LabelSearch {
  label: Fragment | null;
  /** True when no other cell is between the label and the value. */
  isAdjacent: boolean;
  /** True when the value has another value next to it in this direction or the opposite one. */
  hasSiblings: boolean;
}

export interface QuoteLabels {
  row?: Fragment | null;
  column?: Fragment | null;
  heading?: Span | null;
}

const NO_LABEL: LabelSearch = { label: null, isAdjacent: false, hasSiblings: false };

/** `pageValues` are ranges of the page's text, in order. A value outside every block is dropped. */
export function labelValues<Value extends TextRange>(
  page: SourcePage,
  pageValues: Value[],
): LabelledValue<Value>[] {
  const values = pageValues.slice(0, MAX_VALUES_PER_PAGE);
  if (values.length === 0) return [];
  const fragments = page.getFragments();
  const valueFragments = new Set(
    fragments.filter(({ span }) => values.some((value) => startsIn(value, span))),
  );

  return [...valueFragments].flatMap((fragment) =>
    splitSentences(fragment.span).flatMap(({ span: sentence }) => {
      const sentenceValues = values.filter((value) => startsIn(value, sentence));
      const [firstValue] = sentenceValues;
      if (!firstValue) return [];
      const isCell = firstValue.startOffset - fragment.span.startOffset <= MAX_CELL_PREFIX_LENGTH;
      const row = isCell ? searchLabel(fragments, valueFragments, fragment, "left") : NO_LABEL;
      const column = isCell ? searchLabel(fragments, valueFragments, fragment, "above") : NO_LABEL;
      return splitValuePhrases(sentence, sentenceValues).map((phrase) => ({
        ...phrase,
        page,
        fragment,
        sentence,
        row,
        column,
      }));
    }),
  );
}

function startsIn({ startOffset }: TextRange, range: TextRange): boolean {
  return startOffset >= range.startOffset && startOffset < range.endOffset;
}

type ValuePhrase<Value> = Pick<LabelledValue<Value>, "value" | "prefix" | "suffix" | "leadIn">;

function splitValuePhrases<Value extends TextRange>(
  sentence: Span,
  values: Value[],
): ValuePhrase<Value>[] {
  const getText = (start: number, end = sentence.endOffset): string =>
    sentence.text.slice(start - sentence.startOffset, end - sentence.startOffset);
  const leadIn = getText(sentence.startOffset, values[0]?.startOffset);
  let nextPrefix = leadIn;
  return values.map((value, index) => {
    const prefix = nextPrefix;
    const nextValue = values[index + 1];
    const textAfter = getText(value.endOffset, nextValue?.startOffset);
    const suffixLength = nextValue ? findSuffixLength(textAfter, leadIn !== "") : textAfter.length;
    nextPrefix = textAfter.slice(suffixLength);
    return {
      value,
      prefix,
      suffix: textAfter.slice(0, suffixLength),
      leadIn: index > 0 ? leadIn : "",
    };
  });
}

/** Returns how much of the text between two values belongs to the first. */
function findSuffixLength(text: string, isLabelFirst: boolean): number {
  const boundaryOffset = (LIST_SEPARATOR_PATTERN.exec(text) ?? PHRASE_BOUNDARY_PATTERN.exec(text))
    ?.index;
  if (!isLabelFirst) return boundaryOffset ?? text.length;
  const unitLength = UNIT_PATTERN.exec(text)?.[0].length ?? 0;
  if (boundaryOffset === undefined) return unitLength;
  const labelOffset = LABEL_START_PATTERN.exec(text)?.index ?? text.length;
  return Math.max(unitLength, Math.min(boundaryOffset, labelOffset));
}

function searchLabel(
  fragments: Fragment[],
  valueFragments: Set<Fragment>,
  origin: Fragment,
  direction: "left" | "above",
): LabelSearch {
  const isValueCell = (fragment: Fragment): boolean =>
    valueFragments.has(fragment) && fragment.span.text.length <= MAX_CELL_PREFIX_LENGTH;
  const isNear = (from: Fragment, to: Fragment): boolean =>
    direction === "left" || getDistance(from, to, direction) <= MAX_LABEL_GAP_LINES * to.lineHeight;

  const opposite = findNeighbor(fragments, origin, direction === "left" ? "right" : "below");
  let hasSiblings = opposite !== null && isValueCell(opposite) && isNear(opposite, origin);
  let cell = origin;
  let label = findNeighbor(fragments, cell, direction);
  while (label && (isValueCell(label) || EMPTY_CELL_PATTERN.test(label.span.text))) {
    hasSiblings ||= isValueCell(label);
    cell = label;
    label = findNeighbor(fragments, cell, direction);
  }
  const isLabel =
    label &&
    label.span.text.length <= MAX_LABEL_LENGTH &&
    (isNear(cell, label) || isHeaderOf(label, origin));
  return { label: isLabel ? label : null, isAdjacent: cell === origin, hasSiblings };
}

/** A header can be far above a value when the cells between them are empty. */
function isHeaderOf(header: Fragment, { block }: Fragment): boolean {
  return (
    block.kind === "table_row" &&
    block.cells.some((cell) => cell.columnHeaders.some((span) => startsIn(header.span, span)))
  );
}

/** Quotes `span` with its labels: inside the quote where they precede it in reading order, else as context. */
export function buildFieldQuote(page: SourcePage, span: Span, labels: QuoteLabels = {}): Quote {
  let { startOffset } = span;
  const context: ContextSpan[] = labels.heading ? [{ ...labels.heading, role: "heading" }] : [];
  for (const position of ["row", "column"] as const) {
    const label = labels[position]?.span;
    if (!label || (label.startOffset >= startOffset && label.endOffset <= span.endOffset)) continue;
    const gapLength = startOffset - label.endOffset;
    const isAdjacent = gapLength >= 0 && gapLength <= MAX_QUOTE_GAP_LENGTH[position];
    if (isAdjacent && span.endOffset - label.startOffset <= MAX_QUOTE_LENGTH) {
      startOffset = label.startOffset;
    } else {
      context.push({ ...label, role: "table_header" });
    }
  }
  const endOffset = Math.min(span.endOffset, startOffset + MAX_QUOTE_LENGTH);
  context.sort((left, right) => left.page - right.page || left.startOffset - right.startOffset);
  return { ...sliceSpan(page.span, startOffset, endOffset), context };
}
