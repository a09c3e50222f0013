import type { PageText } from "../layout/layout.types.ts";
import type { ParsedDocument } from "../parsing/parsing.types.ts";
import type { PolicyType } from "../policy.types.ts";
import type { Clause } from "./clauses/clauses.types.ts";
import type { PolicyFacts } from "./fields/fields.types.ts";
import type { PolicyCoverage } from "./items/items.types.ts";

/** Everything read from one policy's documents. It is plain JSON, stored with the policy. */
export interface PolicyExtraction extends PolicyFacts, PolicyCoverage {
  clauses: Clause[];
}

export interface ExtractionInput {
  documents: ParsedDocument[];
  /** The device's BCP 47 locale, which settles date order and "$" when the documents don't. */
  locale: string | null;
  /** The policy type that the user set, which outranks the detected one. */
  correctedType: PolicyType | null;
}

export type ContentRejectionReason = "unreadable" | "not_english" | "not_insurance";

export type ExtractionResult =
  | { status: "ready"; pages: PageText[]; extraction: PolicyExtraction }
  | { status: "failed"; reason: ContentRejectionReason };
