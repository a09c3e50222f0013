import type { DocumentLayout } from "../../layout/layout.types.ts";
import { getProduct } from "../clauses/apply-schedule.ts";
import type { Clause } from "../clauses/clauses.types.ts";
import type { PolicyFacts } from "../fields/fields.types.ts";
import { buildAmountItems } from "./amount-items.ts";
import { buildCoveredItems } from "./covered-items.ts";
import { buildExcludedItems } from "./excluded-items.ts";
import type { PolicyCoverage } from "./items.types.ts";
import { mergeDuplicates } from "./merge-items.ts";
import { buildPassages } from "./passages.ts";
import { rankItems } from "./rank-items.ts";
import { findScheduledTier, listTiers } from "./tiers.ts";

/** Builds a policy's summary: what is and isn't covered, its limits and its excesses. */
export function extractCoverage(
  layouts: DocumentLayout[],
  clauses: Clause[],
  facts: PolicyFacts,
): PolicyCoverage {
  const product = getProduct(facts);
  const pages = layouts.flatMap((layout) => layout.pages);
  const passages = buildPassages(clauses, pages).filter(({ clause }) => !clause.isDeclined);
  const drafts = [
    ...buildCoveredItems(passages, product),
    ...buildExcludedItems(passages, product),
    ...buildAmountItems(
      passages.map(({ clause }) => clause),
      product,
    ),
  ];
  const tiers = listTiers(clauses);
  return {
    items: rankItems(mergeDuplicates(drafts)),
    tiers,
    scheduledTier: findScheduledTier(tiers, clauses, facts),
  };
}
