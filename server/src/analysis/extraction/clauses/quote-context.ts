import type { PageText } from "../../layout/layout.types.ts";
import type { ContextRole, ContextSpan, Span } from "../../quote.types.ts";
import type { Clause } from "./clauses.types.ts";
import type { Scope } from "./outline.ts";

export function toContextSpan(span: Span, role: ContextRole): ContextSpan {
  const { documentId, page, startOffset, endOffset, text } = span;
  return { documentId, page, startOffset, endOffset, text, role };
}

/** Returns the headings, row header and lead-ins that a reader needs with a quote. */
export function buildQuoteContext(
  scope: Scope,
  rowHeader: Clause | null,
  parent: Clause | null,
): ContextSpan[] {
  const headings = scope.innerSubjectHeading
    ? [scope.roleHeading, scope.innerSubjectHeading]
    : [scope.outerSubjectHeading, scope.roleHeading];
  const outerLeadIns = parent?.quote.context.filter(({ role }) => role === "lead_in") ?? [];
  return [
    ...headings.flatMap((heading) => (heading ? toContextSpan(heading.span, "heading") : [])),
    ...(rowHeader ? [toContextSpan(rowHeader.quote, "table_header")] : []),
    ...outerLeadIns,
    ...(parent ? [toContextSpan(parent.quote, "lead_in")] : []),
  ];
}

const SEPARATOR = /^(?: |\n\S{0,8} ?)$/;

/** Returns the page text between two quotes when that is only a space, a line break or a marker. */
export function findSeparator(
  previous: Span | undefined,
  next: Span,
  pages: PageText[],
): string | null {
  if (previous?.page !== next.page || previous.documentId !== next.documentId) return null;
  const page = pages.find(
    ({ documentId, page }) => page === next.page && documentId === next.documentId,
  );
  const separator = page?.text.slice(previous.endOffset, next.startOffset) ?? "";
  return SEPARATOR.test(separator) ? separator : null;
}
