import type { CoverageItem } from "../../extraction/items/items.types.ts";
import type { CoverageCategory, Product } from "../../lexicon/categories/categories.types.ts";
import { type Peril, PERIL_PHRASES } from "../../lexicon/category-inclusions.ts";
import { createPhraseMatcher } from "../../lexicon/phrase-matcher.ts";
import { tokenizeText } from "../../lexicon/tokens.ts";
import { appliesToTier, getAnnualPremium } from "../../policy-rules.ts";
import type { ComparablePolicy } from "../comparison.types.ts";
import { groupBy } from "../../group-by.ts";
import { getItemCategories, isCategoryRow, namesCategory } from "../item-categories.ts";

const PERIL_MATCHER = createPhraseMatcher(PERIL_PHRASES);

/** A category that a policy's owner certainly has. */
export interface Cover {
  category: CoverageCategory;
  item: CoverageItem;
  /** The item that states the most that the policy pays. */
  limit: CoverageItem | undefined;
  /** The category's own excess, which replaces the general one. */
  excess: CoverageItem | undefined;
  /** The perils to which cover for belongings is confined; empty when it names none. */
  perils: Peril[];
}

/** A policy with its items resolved by category. Maps and sets are keyed by category identifier. */
export interface IndexedPolicy extends ComparablePolicy {
  product: Product;
  annualPremium: number | null;
  /** Highest weight first. */
  covers: Map<string, Cover>;
  /** The categories that are excluded outright. */
  exclusions: Map<string, CoverageItem>;
  /** Optional cover that was not bought, and cover that depends on a tier not yet chosen. */
  unconfirmedIds: Set<string>;
  /** Every category that an item names. */
  mentionedIds: Set<string>;
}

export function indexPolicy(policy: ComparablePolicy): IndexedPolicy {
  const indexed: IndexedPolicy = {
    ...policy,
    product: policy.subtype ?? policy.type,
    annualPremium: getAnnualPremium(policy),
    covers: new Map(),
    exclusions: new Map(),
    unconfirmedIds: new Set(),
    mentionedIds: new Set(),
  };
  const possibleTiers = getPossibleTiers(policy);
  for (const [category, items] of groupItemsByCategory(policy)) {
    indexed.mentionedIds.add(category.id);
    const cover = findCover(category, items, possibleTiers);
    if (cover) {
      indexed.covers.set(category.id, cover);
    } else if (items.some((item) => item.isOptional || isTierCover(item))) {
      indexed.unconfirmedIds.add(category.id);
    } else if (!items.some((item) => item.kind === "limit")) {
      const exclusion = items.find(
        (item) => isFullExclusion(item) && item.category === category.id,
      );
      if (exclusion) indexed.exclusions.set(category.id, exclusion);
    }
  }
  return indexed;
}

function getPossibleTiers({ selectedTier, items }: ComparablePolicy): string[] {
  return selectedTier === null ? [...new Set(items.flatMap((item) => item.tiers))] : [selectedTier];
}

function groupItemsByCategory(policy: ComparablePolicy): [CoverageCategory, CoverageItem[]][] {
  const entries = policy.items
    .filter(
      (item) => appliesToTier(item.tiers, policy.selectedTier) && !isProductMaximum(item, policy),
    )
    .flatMap((item) => getItemCategories(item).map((category) => ({ category, item })));
  return [...groupBy(entries, ({ category }) => category)]
    .filter(([category]) => category.subject !== "general")
    .sort(([first], [second]) => second.weight - first.weight)
    .map(([category, group]) => [category, group.map(({ item }) => item)]);
}

/** A life policy pays the sum in its schedule. The figures in its booklet are what can be bought. */
function isProductMaximum(
  { kind, quote }: CoverageItem,
  { type, facts }: ComparablePolicy,
): boolean {
  if (type !== "life" || kind !== "limit") return false;
  const document = facts.documents.find(({ documentId }) => documentId === quote.documentId);
  return !document?.kinds.includes("schedule");
}

function findCover(
  category: CoverageCategory,
  items: CoverageItem[],
  possibleTiers: string[],
): Cover | undefined {
  const boughtItems = items.filter((item) => !item.isOptional);
  const coveredItems = items.filter((item) => item.kind === "covered");
  const ownItems = coveredItems.filter((item) => item.category === category.id);
  const item =
    ownItems.find(({ quote }) => namesCategory(quote, category)) ?? ownItems[0] ?? coveredItems[0];
  // The main statement decides: other clauses mention optional cover without calling it optional.
  if (!item || item.isOptional) return undefined;
  if (!possibleTiers.every((tier) => isOfferedInTier(boughtItems, tier))) return undefined;

  const figures = boughtItems.filter(
    ({ amountText, tiers }) =>
      amountText !== null && possibleTiers.every((tier) => appliesToTier(tiers, tier)),
  );

  return {
    category,
    item,
    limit: findMainLimit(figures, item, category),
    excess: figures.find(({ kind }) => kind === "excess"),
    perils: category.subject === "possessions" ? coveredItems.flatMap(findPerils) : [],
  };
}

/** A tier table outranks wording that describes the cover without naming a tier. */
function isOfferedInTier(items: CoverageItem[], tier: string): boolean {
  const tableItems = items.filter((item) => item.tiers.length > 0 && !item.isPartial);
  return (
    tableItems.length === 0 ||
    tableItems.some((item) => isTierCover(item) && item.tiers.includes(tier))
  );
}

function isTierCover(item: CoverageItem): boolean {
  return item.tiers.length > 0 && item.kind !== "excluded";
}

function isFullExclusion(item: CoverageItem): boolean {
  return item.kind === "excluded" && !item.isPartial;
}

/**
 * Returns the largest limit in the clause that gives the cover or in a row that names it. Limits
 * elsewhere in the section are sub-limits, such as for one item.
 */
function findMainLimit(
  figures: CoverageItem[],
  coveredItem: CoverageItem,
  category: CoverageCategory,
): CoverageItem | undefined {
  const isMainLimit = (limit: CoverageItem): boolean =>
    limit.quote.text === coveredItem.quote.text || isCategoryRow(limit.quote, category);
  return figures
    .filter((figure) => figure.kind === "limit" && figure.category === category.id)
    .sort((first, second) => (second.amount ?? 0) - (first.amount ?? 0))
    .find(isMainLimit);
}

function findPerils({ quote }: CoverageItem): Peril[] {
  const text = [...quote.context, quote].map((span) => span.text).join(" ");
  return PERIL_MATCHER.findMatches(tokenizeText(text)).map((match) => match.value);
}
