import type { CoverageItem } from "../extraction/items/items.types.ts";
import { findCategory } from "../lexicon/categories/categories.ts";
import type { CoverageCategory } from "../lexicon/categories/categories.types.ts";

/**
 * Returns the categories of `item`, main category first. One with another subject is a chance
 * match, as "personal belongings" is in "your visitors' personal belongings".
 */
export function getItemCategories(item: CoverageItem): CoverageCategory[] {
  const categories = [item.category, ...item.otherCategories].flatMap(
    (id) => findCategory(id) ?? [],
  );
  return categories.filter(({ subject }) => subject === categories[0]?.subject);
}
