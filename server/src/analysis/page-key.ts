import type { Span } from "./quote.types.ts";

/** Returns a map key that is unique among the pages of all documents. */
export function getPageKey({ documentId, page }: Pick<Span, "documentId" | "page">): string {
  return `${documentId}/${page}`;
}
