import type { DocumentLayout, PageText } from "../../layout/layout.types.ts";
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
import { buildRestrictionItems } from "./restriction-items.ts";
import { buildRowItems } from "./row-items.ts";
import { findScheduledTier, listTiers } from "./tiers.ts";

const EXCESS_TERM = /\b(?:ded(?:uctibles?)?|(?<!in )excess)\b/gi;

function findExcessTerm(pages: PageText[]): string {
  const terms = pages.flatMap(({ text }) => text.match(EXCESS_TERM) ?? []);
  const excessCount = terms.filter((term) => term.toLowerCase() === "excess").length;
  return 2 * excessCount >= terms.length ? "excess" : "deductible";
}

/** Builds a policy's summary: what is and isn't covered, its limits and its excesses. */
export function extractCoverage(
  layouts: DocumentLayout[],
  clauses: Clause[],
  facts: PolicyFacts,
): PolicyCoverage {
  const product = getProduct(facts);
  const pages = layouts.flatMap((layout) => layout.pages);
  const passages = buildPassages(clauses, pages, facts).filter(({ clause }) => !clause.isDeclined);

  const tiers = listTiers(clauses);
  const scheduledTier = findScheduledTier(tiers, clauses, facts);
  const rowDrafts = buildRowItems(passages, scheduledTier);
  const coveredDrafts = buildCoveredItems(passages);
  const drafts = [
    ...rowDrafts,
    ...coveredDrafts,
    ...buildExcludedItems(passages, [
      ...coveredDrafts,
      ...rowDrafts.filter(({ kind }) => kind === "covered"),
    ]),
    ...buildRestrictionItems(passages),
    ...buildAmountItems(passages, {
      benefitTitles: new Map(coveredDrafts.map((draft) => [draft.clause.index, draft])),
      excessTerm: findExcessTerm(pages),
      currency: facts.fields.currency?.value ?? null,
    }),
  ];

  return {
    items: rankItems(mergeDuplicates(drafts, facts), product),
    tiers,
    scheduledTier,
  };
}
