import type { CoverageCategory } from "../../lexicon/categories/categories.types.ts";
import {
  findNamedCategory,
  matchCategories,
  namesOnlyCategories,
} from "../../lexicon/categories/match-categories.ts";
import { TIER_NAME } from "../../lexicon/table-cues.ts";
import { JARGON_NAME } from "../../lexicon/title-wording.ts";
import { formatName } from "./head-phrase.ts";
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

/** Makes a title of the policy's own words, unless they are jargon with a plain equivalent. */
export function createTitle(
  text: string,
  titleSource: ItemTitle["titleSource"],
  { clause, product }: Passage,
): ItemTitle {
  const plainCategory = JARGON_NAME.test(text)
    ? findNamedCategory(text, product, clause.headingPath)
    : null;
  const categories = matchCategories(text, product, clause.headingPath);
  // In "Buildings under construction" a circumstance narrows the benefit.
  const isMixed = new Set(categories.map(({ isCircumstance }) => isCircumstance)).size > 1;
  return {
    title: plainCategory?.title ?? text,
    titleSource,
    categories,
    isBroad: !isMixed && namesOnlyCategories(text, product),
  };
}

export function createCategoryTitle(category: CoverageCategory): ItemTitle {
  return { title: category.title, titleSource: "category", categories: [category], isBroad: true };
}

/** On a declarations page, "Comprehensive" with a figure is a coverage and not a cover level. */
export function namesTier(name: string, { clause, documentKind }: Passage): boolean {
  const isDeclaredCoverage =
    documentKind === "schedule" &&
    name.toLowerCase() === "comprehensive" &&
    clause.amounts.some(({ meaning }) => meaning === "excess");
  return TIER_NAME.test(name) && !isDeclaredCoverage;
}

/** Makes a title of a heading, a label or a row header. A cover level's name is not one. */
export function findNameTitle(passage: Passage, name: string | null): ItemTitle | null {
  const text = formatName(name);
  return text && !namesTier(text, passage) ? createTitle(text, "name", passage) : null;
}

export function namesBenefit({ categories }: ItemTitle): boolean {
  return categories.some(({ isCircumstance }) => !isCircumstance);
}
