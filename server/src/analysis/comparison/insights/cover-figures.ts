import type { CoverageItem } from "../../extraction/items/items.types.ts";
import { capitalize } from "../../extraction/items/plain-text.ts";
import { formatMoney } from "../../format.ts";
import type { Quote } from "../../quote.types.ts";
import type { Cover, IndexedPolicy } from "./cover-index.ts";

export interface MoneyFigure {
  amount: number;
  currency: string | null;
  /** One for each part of a sum. Empty when the user typed the amount. */
  quotes: Quote[];
}

export function getLimit(policy: IndexedPolicy, cover: Cover): MoneyFigure | undefined {
  return cover.limit && getItemFigure(policy, cover.limit);
}

/** Returns the excess of the category, else the general one. A fixed benefit has none. */
export function getExcess(policy: IndexedPolicy, cover: Cover): MoneyFigure | undefined {
  if (cover.excess) return getItemFigure(policy, cover.excess);
  if (policy.excessAmount === null || cover.category.isFixedBenefit) return undefined;
  const isCorrected = policy.correctedFields.includes("excessAmount");
  const quotes = isCorrected ? [] : (policy.facts.fields.excessAmount?.quotes ?? []);
  return { amount: policy.excessAmount, currency: policy.currency, quotes };
}

export function formatFigure({ amount, currency }: MoneyFigure): string {
  return formatMoney(amount, currency);
}

/** Returns "Up to £1,000", "Unlimited" or, without a figure, "Covered". */
export function describeCover(policy: IndexedPolicy, cover: Cover): string {
  const limit = getLimit(policy, cover);
  if (limit) return `Up to ${formatFigure(limit)}`;
  return capitalize(cover.limit?.amountText ?? "covered");
}

function getItemFigure(policy: IndexedPolicy, item: CoverageItem): MoneyFigure | undefined {
  if (item.amount === null) return undefined;
  return { amount: item.amount, currency: item.currency ?? policy.currency, quotes: [item.quote] };
}
