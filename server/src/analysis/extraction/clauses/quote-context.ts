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
