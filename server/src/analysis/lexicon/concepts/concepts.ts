import type { PolicyType } from "../../policy.types.ts";
import { ACTIVITY_CONCEPTS } from "./activities.ts";
import { ADMINISTRATION_CONCEPTS } from "./administration.ts";
import { AILMENT_CONCEPTS } from "./ailments.ts";
import { BELONGINGS_CONCEPTS } from "./belongings.ts";
import type { Concept } from "./concepts.types.ts";
import { DENTAL_CONCEPTS } from "./dental.ts";
import { HEALTH_CONCEPTS } from "./health.ts";
import { HOME_CONCEPTS } from "./home.ts";
import { LIABILITY_CONCEPTS } from "./liability.ts";
import { LIFE_CONCEPTS } from "./life.ts";
import { MOTOR_CONCEPTS } from "./motor.ts";
import { PERIL_CONCEPTS } from "./perils.ts";
import { PET_CONCEPTS } from "./pets.ts";
import { TRAVEL_CONCEPTS } from "./travel.ts";

export const CONCEPTS: ReadonlyMap<string, Concept> = new Map(
  [
    ACTIVITY_CONCEPTS,
    ADMINISTRATION_CONCEPTS,
    AILMENT_CONCEPTS,
    BELONGINGS_CONCEPTS,
    DENTAL_CONCEPTS,
    HEALTH_CONCEPTS,
    HOME_CONCEPTS,
    LIABILITY_CONCEPTS,
    LIFE_CONCEPTS,
    MOTOR_CONCEPTS,
    PERIL_CONCEPTS,
    PET_CONCEPTS,
    TRAVEL_CONCEPTS,
  ].flatMap((table) => Object.entries(table)),
);

export function getConcept(conceptId: string): Concept {
  const concept = CONCEPTS.get(conceptId);
  if (!concept) throw new Error(`Unknown conceptId "${conceptId}"`);
  return concept;
}

export function appliesToPolicyType(conceptId: string, policyType: PolicyType): boolean {
  return getConcept(conceptId).policyTypes?.includes(policyType) ?? true;
}

/** Maps `conceptIds` and all of their broader concepts to their distance in `broader` links. */
export function findBroaderConcepts(conceptIds: string[]): Map<string, number> {
  const distances = new Map(conceptIds.map((conceptId) => [conceptId, 0]));
  for (const [conceptId, distance] of distances) {
    for (const broaderId of getConcept(conceptId).broader ?? []) {
      if (!distances.has(broaderId)) distances.set(broaderId, distance + 1);
    }
  }
  return distances;
}
