import { randomUUID } from "node:crypto";
import type { PolicyExtraction } from "../../analysis/extraction/extraction.types.ts";
import { SUMMARY_FIELD_NAMES } from "../../analysis/policy.types.ts";
import type { SourceResolver } from "../documents/sources.ts";
import type { PolicyContent } from "../policies/policy-content.schemas.ts";

/** Gives every extracted value its source, once, so that reading a policy needs no page text. */
export function buildPolicyContent(
  extraction: PolicyExtraction,
  { createSource }: SourceResolver,
): PolicyContent {
  const { phoneNumbers, deadlines } = extraction.claimInstructions;
  return {
    tiers: extraction.tiers,
    coverageItems: extraction.items.map((item) => ({
      id: randomUUID(),
      kind: item.kind,
      title: item.title,
      detail: item.detail,
      amount: item.amount,
      amountText: item.amountText,
      currency: item.currency,
      category: item.category,
      topic: item.topic,
      isKey: item.isKey,
      isOptional: item.isOptional,
      tiers: item.tiers,
      ...createSource(item.quote),
    })),
    fieldEvidence: SUMMARY_FIELD_NAMES.flatMap((field) => {
      const value = extraction.fields[field];
      return value
        ? [{ field, needsCheck: value.needsCheck, sources: value.quotes.map(createSource) }]
        : [];
    }),
    excessParts: extraction.excessParts.map(({ kind, amount, quote }) => ({
      kind,
      amount,
      source: createSource(quote),
    })),
    claimInstructions: {
      phoneNumbers: phoneNumbers.map(({ label, number, quote }) => ({
        label,
        number,
        source: createSource(quote),
      })),
      deadlines: deadlines.map(({ label, period, quote }) => ({
        label,
        period,
        source: createSource(quote),
      })),
    },
  };
}
