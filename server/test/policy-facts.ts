import { extractFacts } from "../src/analysis/extraction/fields/extract-facts.ts";
import { buildLayouts } from "../src/analysis/layout/build-layouts.ts";
import type { ParsedPage } from "../src/analysis/parsing/parsing.types.ts";
import { createParsedDocument } from "./parsed-pages.ts";

/** Extracts the facts of one policy. Each of `documents` is markup or positioned pages. */
export function readPolicyFacts(
  documents: (string | ParsedPage[])[],
  locale: string | null = null,
) {
  const parsedDocuments = documents.map((content, index) =>
    createParsedDocument(content, { documentId: `document-${index + 1}` }),
  );
  return extractFacts(buildLayouts(parsedDocuments), locale);
}

/** Extracts the facts of one document with the given lines of markup. */
export function readDocumentFacts(...lines: string[]) {
  return readPolicyFacts([lines.join("\n")]);
}

/** Returns markup for a schedule that names no insurer, product or market. */
export function createScheduleMarkup(...lines: string[]) {
  return ["# Policy schedule", "Policy number: HB-204417", ...lines].join("\n");
}

export function readScheduleFacts(...lines: string[]) {
  return readPolicyFacts([createScheduleMarkup(...lines)]);
}
