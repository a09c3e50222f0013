import type { DocumentLayout } from "../../layout/layout.types.ts";
import type { Clause } from "../clauses/clauses.types.ts";
import type { PolicyFacts } from "../fields/fields.types.ts";
import { buildAmountItems } from "./amount-items.ts";
import { buildCoveredItems } from "./covered-items.ts";
import { buildExcludedItems } from "./excluded-items.ts";
import type { PolicyCoverage } from "./items.types.ts";
import { mergeDuplicates } from "./merge-items.ts";
import { buildPassages } from "./passages.ts";
import { rankItems } from "./rank-items.ts";

/** Builds a policy's summary: what is and isn't covered, its limits and its excesses. */
export function extractCoverage(
  layouts: DocumentLayout[],
  clauses: Clause[],
  facts: PolicyFacts,
): PolicyCoverage {
  const product = facts.subtype ?? facts.fields.type?.value ?? "other";
  const passages = buildPassages(
    clauses,
    layouts.flatMap(({ pages }) => pages),
  );
  const drafts = [
    ...buildCoveredItems(passages, product),
    ...buildExcludedItems(passages, product),
    ...buildAmountItems(clauses, product),
  ];
  const items = rankItems(mergeDuplicates(drafts));
  return { items, tiers: [...new Set(items.flatMap(({ tiers }) => tiers))], scheduledTier: null };
}
