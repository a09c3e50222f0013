import { extractPolicy } from "../../analysis/extraction/extract-policy.ts";
import type { PolicyExtraction } from "../../analysis/extraction/extraction.types.ts";
import type { PageText } from "../../analysis/layout/layout.types.ts";
import { getPageKey } from "../../analysis/page-key.ts";
import type { ImageCorrection, ParsedDocument } from "../../analysis/parsing/parsing.types.ts";
import type { FailureReason, PageReference, PolicyRow } from "../../db/schema/policies.ts";
import { MAX_AMOUNT } from "../policies/policies.schemas.ts";

export interface ReadyOutcome {
  status: "ready";
  pages: (PageText & { correction: ImageCorrection | null })[];
  extraction: PolicyExtraction;
}

export interface FailedOutcome {
  status: "failed";
  reason: FailureReason;
  unreadablePages?: PageReference[];
}

export type ProcessingOutcome = ReadyOutcome | FailedOutcome;

/** A larger figure is a misread number. The user could not have typed it, and it may not fit its column. */
function omitImplausibleAmounts(fields: PolicyExtraction["fields"]): PolicyExtraction["fields"] {
  const { premiumAmount, excessAmount } = fields;
  return {
    ...fields,
    premiumAmount: premiumAmount && premiumAmount.value <= MAX_AMOUNT ? premiumAmount : null,
    excessAmount: excessAmount && excessAmount.value <= MAX_AMOUNT ? excessAmount : null,
  };
}

/** Decides what a policy's parsed documents amount to. Unreadable pages stop it until the user chooses to go on. */
export function readPolicy(policy: PolicyRow, documents: ParsedDocument[]): ProcessingOutcome {
  const parsedPages = documents.flatMap(({ documentId, pages }) =>
    pages.map((page) => ({ ...page, documentId })),
  );
  const unreadablePages = parsedPages
    .filter((page) => !page.isReadable)
    .map(({ documentId, page }) => ({ documentId, page }));
  if (unreadablePages.length === parsedPages.length)
    return { status: "failed", reason: "unreadable", unreadablePages };
  if (unreadablePages.length > 0 && !policy.skipUnreadablePages) {
    return { status: "failed", reason: "unreadable_pages", unreadablePages };
  }

  const correctedType = policy.correctedFields.includes("type") ? policy.type : null;
  const result = extractPolicy({ documents, locale: policy.locale, correctedType });
  if (result.status === "failed") return result;

  const corrections = new Map(parsedPages.map((page) => [getPageKey(page), page.correction]));
  return {
    ...result,
    extraction: { ...result.extraction, fields: omitImplausibleAmounts(result.extraction.fields) },
    pages: result.pages.map((page) => ({
      ...page,
      correction: corrections.get(getPageKey(page)) ?? null,
    })),
  };
}
