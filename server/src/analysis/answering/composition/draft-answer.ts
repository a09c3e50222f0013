import { INTENT_CONCEPTS } from "../../lexicon/intent-cues.ts";
import { isSubjectFacet } from "../question/facets.ts";
import type { Facet, Intent } from "../question/question.types.ts";
import type { Search } from "../retrieval/retrieval.types.ts";
import { draftFromClauses } from "./clause-draft.ts";
import type { Draft } from "./composition.types.ts";
import { draftDefinition } from "./definition-draft.ts";
import {
  draftDates,
  draftExcess,
  draftInsurer,
  draftPolicyNumber,
  draftPrice,
} from "./field-drafts.ts";
import { draftClaimSteps, draftExclusions, draftOverview } from "./summary-drafts.ts";

const MIN_SPECIFIC_SHARE = 0.7;

/** Answers about the policy as a whole, which come from its fields and items. */
const WHOLE_POLICY_DRAFTERS: Partial<Record<Intent, (search: Search) => Draft | null>> = {
  excess: draftExcess,
  price: draftPrice,
  dates: draftDates,
  insurer: draftInsurer,
  policy_number: draftPolicyNumber,
  claiming: draftClaimSteps,
  overview: draftOverview,
  exclusions: draftExclusions,
};

/** Concepts that the whole-policy answers deal with, beside each intent's own concept. */
const WHOLE_POLICY_CONCEPTS = [
  "compulsory_excess",
  "voluntary_excess",
  "payment_method",
  "contact",
];

/** Returns the windscreen of "the excess for windscreens", and nothing for "my excess". */
function findOwnFacets({ question, facets }: Search): Facet[] {
  const isWholePolicyConcept = (conceptId: string): boolean =>
    conceptId === INTENT_CONCEPTS[question.intent] || WHOLE_POLICY_CONCEPTS.includes(conceptId);
  return facets.filter(
    (facet) => isSubjectFacet(facet) && !facet.conceptIds.some(isWholePolicyConcept),
  );
}

/** Returns what one policy says in answer to the question, or null when it says nothing. */
export function draftAnswer(search: Search): Draft | null {
  const { intent } = search.question;
  if (intent === "definition") return draftDefinition(search) ?? draftFromClauses(search);
  const draftWholePolicy = WHOLE_POLICY_DRAFTERS[intent];
  const ownFacets = findOwnFacets(search);
  if (ownFacets.length === 0) return draftWholePolicy?.(search) ?? draftFromClauses(search);

  const draft = draftFromClauses(search);
  // The general excess applies unless the policy sets another, and unknown words may be mere phrasing.
  const allowsFallback =
    intent === "excess" ||
    intent === "claiming" ||
    ownFacets.every((facet) => facet.kind === "word");
  const isSpecific = draft !== null && draft.isDirect && draft.matchedShare >= MIN_SPECIFIC_SHARE;
  return (allowsFallback && !isSpecific ? draftWholePolicy?.(search) : null) ?? draft;
}
