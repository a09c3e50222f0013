import type { ItemTitle } from "./item-titles.ts";
import type { CoverageItem } from "./items.types.ts";
import type { Passage } from "./passages.ts";

const GENERAL_EXCESS_TITLE =
  /^(?:(?:your|policy|standard|basic|total|compulsory|voluntary|overall|annual) )*(?:excess|deductible)(?:, per \w+)?$/i;

/** An item before duplicates merge and the key items are chosen. */
export interface ItemDraft
  extends
    ItemTitle,
    Pick<Passage, "clause" | "documentKind">,
    Omit<CoverageItem, "category" | "otherCategories" | "topic" | "isKey"> {
  /** The benefits that an exclusion is confined to; empty when it applies to the whole policy. */
  scopes: string[];
}

export function createItemDraft(
  { clause, quote, documentKind }: Passage,
  { title, titleSource, categories, isBroad }: ItemTitle,
  fields: Pick<ItemDraft, "kind" | "detail"> & Partial<ItemDraft>,
): ItemDraft {
  return {
    clause,
    quote,
    documentKind,
    title,
    titleSource,
    // "Deterioration of frozen food" is about the food when it is cover.
    categories:
      fields.kind === "excluded"
        ? categories
        : categories.toSorted(
            (left, right) => Number(left.isCircumstance) - Number(right.isCircumstance),
          ),
    isBroad,
    scopes: [],
    amount: null,
    amountText: null,
    currency: null,
    isPartial: false,
    isOptional: clause.isOptional,
    tiers: clause.tiers,
    ...fields,
  };
}

/** Returns true for an excess that applies to claims of every kind. */
export function isGeneralExcess({ kind, title }: ItemDraft): boolean {
  return kind === "excess" && GENERAL_EXCESS_TITLE.test(title);
}
