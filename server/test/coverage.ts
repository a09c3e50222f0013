import { extractClauses } from "../src/analysis/extraction/clauses/extract-clauses.ts";
import { extractFacts } from "../src/analysis/extraction/fields/extract-facts.ts";
import type { DocumentKind } from "../src/analysis/extraction/fields/fields.types.ts";
import { extractCoverage } from "../src/analysis/extraction/items/extract-coverage.ts";
import type { CoverageItemKind } from "../src/analysis/extraction/items/items.types.ts";
import { buildLayouts } from "../src/analysis/layout/build-layouts.ts";
import type { PolicyType } from "../src/analysis/policy.types.ts";
import { createParsedDocument } from "./parsed-pages.ts";

interface TestDocument {
  markup: string;
  kind: DocumentKind;
  issueDate?: string;
}

/** Reads the clauses and items of a policy of a known type. A string is the markup of a booklet. */
export function readCoverage(type: PolicyType, content: string | TestDocument[]) {
  const sources: TestDocument[] =
    typeof content === "string" ? [{ markup: content, kind: "booklet" }] : content;
  const layouts = buildLayouts(
    sources.map(({ markup }, index) =>
      createParsedDocument(markup, { documentId: `document-${index}` }),
    ),
  );
  const detectedFacts = extractFacts(layouts, "en-GB", type);
  const facts = {
    ...detectedFacts,
    subtype: null,
    documents: sources.map(({ kind, issueDate = null }, index) => ({
      documentId: `document-${index}`,
      kinds: [kind],
      issueDate,
    })),
  };
  const clauses = extractClauses(layouts, facts);
  const coverage = extractCoverage(layouts, clauses, facts);
  const getItems = (kind: CoverageItemKind) => coverage.items.filter((item) => item.kind === kind);
  return {
    ...coverage,
    facts,
    clauses,
    pages: layouts.flatMap(({ pages }) => pages),
    getItems,
    getTitles: (kind: CoverageItemKind) => getItems(kind).map(({ title }) => title),
    findClause: (text: string) => clauses.find(({ quote }) => quote.text.includes(text)),
  };
}
