import type { PolicySubtype, PolicyType } from "../../policy.types.ts";

/** What a whole product is about. Its clauses take these for granted, so they identify no clause. */
export const IMPLICIT_CONCEPTS: Record<PolicyType | PolicySubtype, string[]> = {
  home: ["home"],
  contents: ["home"],
  car: ["vehicle", "driving"],
  travel: ["trip", "abroad", "europe", "north_america", "distant_country"],
  health: ["treatment", "medical_expenses"],
  life: [],
  liability: [],
  pet: ["pet", "dog", "cat"],
  other: [],
  phone: ["phone"],
  gadget: ["electronics", "phone"],
  bicycle: ["bicycle", "cycling"],
  breakdown: ["vehicle", "driving"],
  legal_expenses: [],
  home_emergency: ["home"],
};

const HOME_CONCEPTS = ["escape_of_water", "burglary", "outbuilding", "garden", "furniture", "roof"];

/** Further concepts that point to one type of policy when a question is put to several. */
export const CORE_CONCEPTS: Partial<Record<PolicyType, string[]>> = {
  home: HOME_CONCEPTS,
  contents: HOME_CONCEPTS,
  car: ["collision", "windscreen", "courtesy_car", "tyres"],
  travel: ["flight", "baggage", "passport", "trip_cancellation"],
  life: ["death", "beneficiary", "terminal_illness"],
  pet: ["vet_fees"],
};
