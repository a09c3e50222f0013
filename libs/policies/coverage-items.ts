import Fuse from "fuse.js";

import type { CoverageItem, Policy } from "@/api/generated";
import { formatMoney } from "@/libs/format";

import { getFieldSources } from "./field-evidence";

export const SECTION_KINDS = ["covered", "excluded", "limit"] as const;
export type SectionKind = (typeof SECTION_KINDS)[number];

/** A section this short is shown whole, since a link to the rest would save no space. */
const MAX_UNABRIDGED_ITEM_COUNT = 12;
/** Fuse's share of wrong characters: one typo in a word of five letters or more. */
const SEARCH_ERROR_THRESHOLD = 0.2;

/** Leaves out the items of other tiers once the policy's tier is known. */
export function listApplicableItems({ coverageItems, selectedTier }: Policy): CoverageItem[] {
  return coverageItems.filter(
    ({ tiers }) => selectedTier === null || tiers.length === 0 || tiers.includes(selectedTier),
  );
}

/** The excesses besides the general one, which the extraction may list as an item too. */
export function listOtherExcesses(policy: Policy): CoverageItem[] {
  const generalQuotes = getFieldSources(policy, "excessAmount").map(({ quote }) => quote);
  const generalAmounts = [policy.excessAmount, ...policy.excessParts.map(({ amount }) => amount)];
  return listApplicableItems(policy).filter(
    ({ kind, quote, amount }) =>
      kind === "excess" && !(generalQuotes.includes(quote) && generalAmounts.includes(amount)),
  );
}

export function selectKeyItems(items: CoverageItem[]): CoverageItem[] {
  if (items.length <= MAX_UNABRIDGED_ITEM_COUNT) return items;
  const keyItems = items.filter(({ isKey }) => isKey);
  return (keyItems.length > 0 ? keyItems : items).slice(0, MAX_UNABRIDGED_ITEM_COUNT);
}

/** Topics keep the order of their first, most important item. */
export function groupByTopic(items: CoverageItem[]): CoverageItem[][] {
  const topics = [...new Set(items.map(({ topic }) => topic))];
  return topics.map((topic) => items.filter((item) => item.topic === topic));
}

/** Returns the matching items, best first. An empty query matches them all. */
export function searchItems(items: CoverageItem[], query: string): CoverageItem[] {
  if (query === "") return items;
  const index = new Fuse(items, {
    keys: [{ name: "title", weight: 4 }, { name: "detail", weight: 2 }, "topic", "quote"],
    threshold: SEARCH_ERROR_THRESHOLD,
    ignoreLocation: true,
  });
  return index.search(query).map(({ item }) => item);
}

export function formatItemAmount(item: CoverageItem, policyCurrency: string | null): string | null {
  const currency = item.currency ?? policyCurrency;
  return item.amount !== null && currency ? formatMoney(item.amount, currency) : item.amountText;
}
