import { buildLayouts } from "../layout/build-layouts.ts";
import { extractClauses } from "./clauses/extract-clauses.ts";
import { findRejectionReason } from "./content-check.ts";
import type { ExtractionInput, ExtractionResult } from "./extraction.types.ts";
import { extractFacts } from "./fields/extract-facts.ts";
import { extractCoverage } from "./items/extract-coverage.ts";

/** Stored with each policy. Raise it when a change makes stored extractions worth redoing. */
export const EXTRACTOR_VERSION = 1;

/** Reads all parsed documents of one policy. */
export function extractPolicy({
  documents,
  locale,
  correctedType,
}: ExtractionInput): ExtractionResult {
  const layouts = buildLayouts(documents);
  const reason = findRejectionReason(layouts);
  if (reason) return { status: "failed", reason };

  const facts = extractFacts(layouts, locale, correctedType);
  const clauses = extractClauses(layouts, facts);
  const coverage = extractCoverage(layouts, clauses, facts);
  return {
    status: "ready",
    pages: layouts.flatMap((layout) => layout.pages),
    extraction: { ...facts, ...coverage, clauses },
  };
}
