import type { CoverageCategory } from "../../lexicon/categories/categories.types.ts";
import type { Clause } from "../clauses/clauses.types.ts";
import type { CoverageItem } from "./items.types.ts";
import type { Passage } from "./passages.ts";

/** An item before duplicates merge and the key items are chosen. */
export interface ItemDraft extends Omit<
  CoverageItem,
  "category" | "otherCategories" | "topic" | "isKey"
> {
  clause: Clause;
  /** The main category first. */
  categories: CoverageCategory[];
  /** Where the title's words come from. A label or a whole phrase reads best. */
  titleSource: "label" | "phrase" | "category" | "fragment" | "subject";
}

export type ItemWording = Pick<ItemDraft, "title" | "titleSource">;

export function createItemDraft(
  { clause, quote }: Pick<Passage, "clause" | "quote">,
  fields: ItemWording & Pick<ItemDraft, "kind" | "detail" | "categories"> & Partial<ItemDraft>,
): ItemDraft {
  return {
    clause,
    quote,
    amount: null,
    amountText: null,
    currency: null,
    isPartial: false,
    isOptional: clause.isOptional,
    tiers: clause.tiers,
    ...fields,
  };
}
