import { sliceSpan } from "../../layout/spans.ts";
import type { Quote, Span } from "../../quote.types.ts";
import { findNeighbor, type Fragment, getDistance } from "./fragments.ts";
import { buildFieldQuote } from "./labelled-values.ts";
import type { SourcePage } from "./source-pages.ts";

const MAX_VALUE_GAP_LINES = 2.5;
const MAX_VALUE_LENGTH = 160;
/** A label after more text than this ends a sentence and has no value beside or below it. */
const MAX_LABEL_OFFSET = 40;

const SEPARATOR_PATTERN = /^(?:\(s\))?[\s:.#–—-]*(?:is\b[\s:]*)?/;

export interface LabelledText<Value> {
  value: Value;
  quote: Quote;
}

/**
 * Finds the values that follow, stand beside or stand below the labels that `labelPattern`
 * matches. `parseValue` receives each candidate text and returns null for one that is no value.
 */
export function findLabelledTexts<Value>(
  pages: SourcePage[],
  labelPattern: RegExp,
  parseValue: (text: string) => Value | null,
): LabelledText<Value>[] {
  return pages.flatMap((page) =>
    page.getFragments().flatMap((fragment) => {
      const label = labelPattern.exec(fragment.span.text);
      for (const { value: text, quote } of label ? listCandidates(page, fragment, label) : []) {
        const value = parseValue(text);
        if (value !== null) return [{ value, quote }];
      }
      return [];
    }),
  );
}

/** Returns every cell of the table columns whose header `labelPattern` matches. */
export function findColumnTexts(pages: SourcePage[], labelPattern: RegExp): LabelledText<string>[] {
  const cells = pages
    .flatMap((page) => page.blocks)
    .flatMap((block) => (block.kind === "table_row" ? block.cells : []));
  return cells.flatMap((cell): LabelledText<string>[] => {
    const header = cell.columnHeaders.find(({ text }) => labelPattern.test(text));
    const span = truncateSpan(cell.span, 0);
    return header
      ? [{ value: span.text, quote: { ...span, context: [{ ...header, role: "table_header" }] } }]
      : [];
  });
}

function listCandidates(
  page: SourcePage,
  fragment: Fragment,
  label: RegExpExecArray,
): LabelledText<string>[] {
  const entry = truncateSpan(fragment.span, label.index);
  const inlineText = removeSeparator(entry.text.slice(label[0].length));
  if (inlineText !== "") return [{ value: inlineText, quote: buildFieldQuote(page, entry) }];
  if (label.index > MAX_LABEL_OFFSET) return [];

  const fragments = page.getFragments();
  let right = findNeighbor(fragments, fragment, "right");
  if (right && removeSeparator(right.span.text) === "")
    right = findNeighbor(fragments, right, "right");
  const below = findNeighbor(fragments, fragment, "below");
  const isBelowNear =
    below && getDistance(fragment, below, "below") <= MAX_VALUE_GAP_LINES * fragment.lineHeight;
  const neighbors = [
    { neighbor: right, labels: { row: fragment } },
    { neighbor: isBelowNear ? below : null, labels: { column: fragment } },
  ];
  // Beside a header is another header, and beside a label that reads downwards is another column.
  const isHeader = fragment.block.kind === "table_row" && fragment.block.isHeaderRow;
  if (isHeader || below?.span.startOffset === fragment.span.endOffset + 1) neighbors.reverse();
  return neighbors.flatMap(({ neighbor, labels }) => {
    if (!neighbor) return [];
    const span = truncateSpan(neighbor.span, 0);
    return [{ value: removeSeparator(span.text), quote: buildFieldQuote(page, span, labels) }];
  });
}

/** Returns `span` from `startOffset`, cut at a word boundary when it is longer than a value can be. */
function truncateSpan(span: Span, startOffset: number): Span {
  const spaceOffset = span.text.indexOf(" ", startOffset + MAX_VALUE_LENGTH);
  return sliceSpan(span, startOffset, spaceOffset === -1 ? span.text.length : spaceOffset);
}

function removeSeparator(text: string): string {
  return text.replace(SEPARATOR_PATTERN, "");
}
