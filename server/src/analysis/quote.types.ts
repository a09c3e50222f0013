export const MAX_QUOTE_LENGTH = 600;

/** A rectangle with its origin at the top left of the upright page. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** UTF-16 offsets into a string; `endOffset` is exclusive. */
export interface TextRange {
  startOffset: number;
  endOffset: number;
}

/** A range of one page's text. `text` always equals `pageText.slice(startOffset, endOffset)`. */
export interface Span extends TextRange {
  documentId: string;
  /** Counts from 1. */
  page: number;
  text: string;
}

export const CONTEXT_ROLES = ["heading", "lead_in", "table_header", "continuation"] as const;
export type ContextRole = (typeof CONTEXT_ROLES)[number];

/** Text outside a quote that the reader needs to understand it, such as "We won't pay for". */
export interface ContextSpan extends Span {
  role: ContextRole;
}

/** One clause or table row of at most `MAX_QUOTE_LENGTH` characters. */
export interface Quote extends Span {
  /** In reading order. */
  context: ContextSpan[];
}
