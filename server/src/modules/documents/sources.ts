import { and, eq, getTableColumns, or } from "drizzle-orm";
import type { PageText } from "../../analysis/layout/layout.types.ts";
import { getHighlightBoxes } from "../../analysis/layout/spans.ts";
import { getPageKey } from "../../analysis/page-key.ts";
import type { Box, Quote, Span } from "../../analysis/quote.types.ts";
import type { Database } from "../../db/database.ts";
import { documentPages, documents } from "../../db/schema/documents.ts";
import type { Source } from "./sources.schemas.ts";

type PolicyPage = PageText & { policyId: string };

/** Turns the analysis's quotes into the API's sources, using the text and word boxes of their pages. */
export interface SourceResolver {
  isVerbatim(span: Span): boolean;
  createSource(quote: Quote): Source;
}

export function createSourceResolver(pages: PolicyPage[]): SourceResolver {
  const pagesByKey = new Map(pages.map((page) => [getPageKey(page), page]));

  function getPage(span: Span): PolicyPage {
    const page = pagesByKey.get(getPageKey(span));
    if (!page) throw new Error(`page ${getPageKey(span)} has no stored text`);
    return page;
  }

  function getBoxes(span: Span): Box[] {
    return getHighlightBoxes(getPage(span), span);
  }

  return {
    isVerbatim: (span) =>
      pagesByKey.get(getPageKey(span))?.text.slice(span.startOffset, span.endOffset) === span.text,
    createSource: (quote) => ({
      policyId: getPage(quote).policyId,
      documentId: quote.documentId,
      page: quote.page,
      quote: quote.text,
      boxes: getBoxes(quote),
      context: quote.context.map((span) => ({
        role: span.role,
        text: span.text,
        documentId: span.documentId,
        page: span.page,
        boxes: span.role === "continuation" ? getBoxes(span) : [],
      })),
    }),
  };
}

/** Loads the pages that `quotes` need, in one query. */
export async function loadSourceResolver(db: Database, quotes: Quote[]): Promise<SourceResolver> {
  if (quotes.length === 0) return createSourceResolver([]);
  const spans = quotes.flatMap((quote) => [
    quote,
    ...quote.context.filter((span) => span.role === "continuation"),
  ]);
  const spansByPage = new Map(spans.map((span) => [getPageKey(span), span]));
  const pageConditions = [...spansByPage.values()].map((span) =>
    and(eq(documentPages.documentId, span.documentId), eq(documentPages.page, span.page)),
  );
  const pages = await db
    .select({ ...getTableColumns(documentPages), policyId: documents.policyId })
    .from(documentPages)
    .innerJoin(documents, eq(documents.id, documentPages.documentId))
    .where(or(...pageConditions));
  return createSourceResolver(pages);
}
