import type { CoverageItem } from "../extraction/items/items.types.ts";
import { findCategory } from "../lexicon/categories/categories.ts";
import type { CoverageCategory } from "../lexicon/categories/categories.types.ts";

/** Returns every category that `item` names, main category first. */
export function getItemCategories(item: CoverageItem): CoverageCategory[] {
  return [item.category, ...item.otherCategories].flatMap((id) => findCategory(id) ?? []);
}
