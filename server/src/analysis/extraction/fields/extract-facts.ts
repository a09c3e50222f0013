import type { DocumentLayout } from "../../layout/layout.types.ts";
import type { PolicyType } from "../../policy.types.ts";
import type { Quote } from "../../quote.types.ts";
import { extractClaimDeadlines } from "./claim-deadlines.ts";
import { extractClaimPhoneNumbers } from "./claim-phone-numbers.ts";
import { extractCurrency } from "./currency.ts";
import { extractExcess } from "./excess.ts";
import type { DocumentClassification, ExtractedValue, PolicyFacts } from "./fields.types.ts";
import { extractInsurer } from "./insurer.ts";
import { extractPeriod } from "./period.ts";
import { extractPremium } from "./premium.ts";
import { detectProduct, suggestName } from "./product.ts";
import type { SourceDocument } from "./source-document.types.ts";
import { buildSourceDocuments } from "./source-documents.ts";
import { extractSubjects } from "./subjects.ts";

/**
 * Reads what a policy's documents state about the policy as a whole. `locale` settles date order
 * and "$" when the documents don't, and `correctedType` replaces the detected policy type.
 */
export function extractFacts(
  layouts: DocumentLayout[],
  locale: string | null,
  correctedType: PolicyType | null = null,
): PolicyFacts {
  const documents = buildSourceDocuments(layouts, locale);
  const product = detectProduct(documents, correctedType);
  const period = extractPeriod(documents);
  const premium = extractPremium(documents, { period, type: product.type });
  const excess = extractExcess(documents, product.type);
  const policyNumber = documents.find((document) => document.policyNumber)?.policyNumber;

  return {
    documents: documents.flatMap(listClassifications),
    fields: {
      type: { value: product.type, quotes: [], needsCheck: false },
      insurer: extractInsurer(documents),
      policyNumber: policyNumber ? toQuotedValue(policyNumber.value, policyNumber.quote) : null,
      ...period,
      premiumAmount: premium && toQuotedValue(premium.amount.value, premium.quote),
      premiumPeriod: premium?.period ? toQuotedValue(premium.period, premium.quote) : null,
      currency: extractCurrency(documents, premium?.amount ?? null, locale),
      excessAmount: excess?.amount ?? null,
    },
    subtype: product.subtype,
    suggestedName: suggestName(product, premium?.period ?? null),
    excessParts: excess?.parts ?? [],
    paymentOptions: premium?.paymentOptions ?? [],
    subjects: extractSubjects(documents),
    claimInstructions: {
      phoneNumbers: extractClaimPhoneNumbers(documents),
      deadlines: extractClaimDeadlines(documents),
    },
  };
}

/** The photos of one run are separate files that share a classification. */
function listClassifications({
  pages,
  kinds,
  issueDate,
}: SourceDocument): DocumentClassification[] {
  const documentIds = new Set(pages.map((page) => page.span.documentId));
  return [...documentIds].map((documentId) => ({ documentId, kinds, issueDate }));
}

function toQuotedValue<Value>(value: Value, quote: Quote): ExtractedValue<Value> {
  return { value, quotes: [quote], needsCheck: false };
}
