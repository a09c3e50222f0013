import type { CoverageCategory, Product } from "../../lexicon/categories/categories.types.ts";
import {
  findNamedCategory,
  matchCategories,
  namesOnlyCategories,
} from "../../lexicon/categories/match-categories.ts";
import { JARGON_NAME } from "../../lexicon/item-wording.ts";
import type { Clause } from "../clauses/clauses.types.ts";
import type { CoverageItem } from "./items.types.ts";
import type { Passage } from "./passages.ts";

export interface ItemTitle {
  title: string;
  /** Where the title's words come from, from the most to the least telling. */
  titleSource: "name" | "phrase" | "category" | "fragment" | "fallback";
  /** The categories that the title names, the main one first. */
  categories: CoverageCategory[];
  /** True when the title says no more than its categories do. */
  isBroad: boolean;
}

/** An item before duplicates merge and the key items are chosen. */
export interface ItemDraft
  extends ItemTitle, Omit<CoverageItem, "category" | "otherCategories" | "topic" | "isKey"> {
  clause: Clause;
  documentKind: Passage["documentKind"];
  /** The benefits that an exclusion is confined to; empty when it applies to the whole policy. */
  scopes: string[];
}

/** Makes a title of the policy's own words, unless they are jargon with a plain equivalent. */
export function createTitle(
  text: string,
  titleSource: ItemTitle["titleSource"],
  { clause, product }: { clause: Clause; product: Product },
): ItemTitle {
  const plainTitle = JARGON_NAME.test(text)
    ? findNamedCategory(text, product, clause.headingPath)?.title
    : null;
  return {
    title: plainTitle ?? text,
    titleSource,
    categories: matchCategories(text, product, clause.headingPath),
    isBroad: namesOnlyCategories(text, product),
  };
}

export function createCategoryTitle(category: CoverageCategory): ItemTitle {
  return { title: category.title, titleSource: "category", categories: [category], isBroad: true };
}

export function createItemDraft(
  { clause, quote, documentKind }: Passage,
  fields: ItemTitle & Pick<ItemDraft, "kind" | "detail"> & Partial<ItemDraft>,
): ItemDraft {
  return {
    clause,
    quote,
    documentKind,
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

/** A title that drops narrowing words says so, so that it doesn't read as the whole cover. */
export function markAsPartial({ title, titleSource, categories }: ItemTitle): ItemTitle {
  return { title: `${title}, in some cases`, titleSource, categories, isBroad: false };
}
