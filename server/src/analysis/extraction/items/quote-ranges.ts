import { MAX_QUOTE_LENGTH, type Quote, type Span } from "../../quote.types.ts";

function isOnSamePage(left: Span, right: Span): boolean {
  return left.page === right.page && left.documentId === right.documentId;
}

export function containsQuote(outer: Span, inner: Span): boolean {
  return (
    isOnSamePage(outer, inner) &&
    outer.startOffset <= inner.startOffset &&
    outer.endOffset >= inner.endOffset
  );
}

export function fitsInOneQuote(first: Span, last: Span): boolean {
  const length = last.endOffset - first.startOffset;
  return isOnSamePage(first, last) && length > 0 && length <= MAX_QUOTE_LENGTH;
}

/** Lengthens `quote` to at least `minEndOffset`, and drops the context that it then holds. */
export function extendQuote(quote: Quote, minEndOffset: number, pageText: string): Quote {
  const endOffset = Math.max(quote.endOffset, minEndOffset);
  const span = { ...quote, endOffset, text: pageText.slice(quote.startOffset, endOffset) };
  return { ...span, context: quote.context.filter((context) => !containsQuote(span, context)) };
}
