import { splitPhrases } from "../phrase-list.ts";
import type { CategoryGroup, CoverageCategory } from "./categories.types.ts";
import { CIRCUMSTANCE_CATEGORY_GROUPS } from "./circumstances.ts";
import { GENERAL_CATEGORY_GROUPS } from "./general.ts";
import { HEALTH_CATEGORY_GROUPS } from "./health.ts";
import { HOME_CATEGORY_GROUPS } from "./home.ts";
import { PET_CATEGORY_GROUPS } from "./pet.ts";
import { POSSESSION_CATEGORY_GROUPS } from "./possessions.ts";
import { TRAVEL_CATEGORY_GROUPS } from "./travel.ts";
import { VEHICLE_CATEGORY_GROUPS } from "./vehicle.ts";

function expandGroup({
  rows,
  isFixedBenefit = false,
  isCircumstance = false,
  ...shared
}: CategoryGroup): CoverageCategory[] {
  return rows.map(([id, title, weight, phrases]) => ({
    ...shared,
    id,
    title,
    weight,
    isFixedBenefit,
    isCircumstance,
    phrases: splitPhrases(phrases),
  }));
}

/** Where two categories of one product share a phrase, the earlier one is preferred. */
export const COVERAGE_CATEGORIES: CoverageCategory[] = [
  ...HOME_CATEGORY_GROUPS,
  ...VEHICLE_CATEGORY_GROUPS,
  ...TRAVEL_CATEGORY_GROUPS,
  ...HEALTH_CATEGORY_GROUPS,
  ...PET_CATEGORY_GROUPS,
  ...POSSESSION_CATEGORY_GROUPS,
  ...CIRCUMSTANCE_CATEGORY_GROUPS,
  ...GENERAL_CATEGORY_GROUPS,
].flatMap(expandGroup);

const CATEGORIES_BY_ID = new Map(COVERAGE_CATEGORIES.map((category) => [category.id, category]));

export function findCategory(id: string | null): CoverageCategory | undefined {
  return id === null ? undefined : CATEGORIES_BY_ID.get(id);
}
