import { getConcept } from "../../lexicon/concepts/concepts.ts";
import { INTENT_CONCEPTS } from "../../lexicon/intent-cues.ts";
import { isSubjectFacet } from "../question/facets.ts";
import type { Facet, Intent } from "../question/question.types.ts";
import type { Search } from "../retrieval/retrieval.types.ts";
import { draftFromClauses } from "./clause-draft.ts";
import type { Draft } from "./composition.types.ts";
import { draftDefinition } from "./definition-draft.ts";
import { appendGeneralExcess, draftExcess } from "./excess-drafts.ts";
import { draftDates, draftInsurer, draftPolicyNumber, draftPrice } from "./field-drafts.ts";
import { removeRepeatedSources } from "./sources.ts";
import { draftClaimSteps, draftExclusions, draftOverview } from "./summary-drafts.ts";

const MIN_SPECIFIC_SHARE = 0.6;
const MAX_PHRASING_IMPORTANCE = 0.7;
/** The intents whose whole-policy answer also applies to a claim without terms of its own. */
const GENERAL_RULE_INTENTS: Intent[] = ["excess", "claiming"];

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

/** These values come only from the fields: another figure near the same words is not the user's. */
function asksForOwnFigure({ question }: Search): boolean {
  return ["price", "excess", "policy_number"].includes(question.intent);
}

function draftCover(search: Search): Draft | null {
  const { facets, asksForVerdict } = search;
  // "Is my phone covered?" asks a phone policy for all that it does.
  const asksForAll =
    asksForVerdict &&
    facets.length > 0 &&
    facets.every(({ conceptIds }) =>
      conceptIds.some(
        (id) => search.implicitConceptIds.includes(id) && getConcept(id).kind !== "circumstance",
      ),
    );
  const overview = asksForAll ? draftOverview(search) : null;
  if (overview) return { ...overview, verdict: "conditional", coverScope: "full" };
  const draft = draftFromClauses(search);
  return draft && appendGeneralExcess(draft, search);
}

/** Answers "the excess for X" from X's own terms, or else from the whole policy's. */
function draftForSubject(
  ownFacets: Facet[],
  generalDraft: Draft | null,
  search: Search,
): Draft | null {
  const draft = draftFromClauses(search);
  if (draft?.isDirect && draft.matchedShare >= MIN_SPECIFIC_SHARE) return draft;

  // Everyday words that match nothing are phrasing: "how much leaves my account each month?".
  const isPhrasing = ownFacets.every(
    (facet) => facet.kind === "word" && facet.importance < MAX_PHRASING_IMPORTANCE,
  );
  if (isPhrasing) return generalDraft ?? (asksForOwnFigure(search) ? null : draft);
  if (!draft || !generalDraft || !GENERAL_RULE_INTENTS.includes(search.question.intent))
    return draft;
  if (search.question.intent === "excess" && search.profile.excessAmount === null)
    return draft.isDirect ? draft : generalDraft;
  return {
    ...generalDraft,
    sentences: [
      ...generalDraft.sentences.slice(0, 1),
      "That is the general rule, and this kind of claim may have its own.",
    ],
    sources: removeRepeatedSources([...generalDraft.sources, ...draft.sources.slice(0, 1)]),
  };
}

/** Returns what one policy says in answer to the question, or null when it says nothing. */
export function draftAnswer(search: Search): Draft | null {
  const { intent } = search.question;
  if (intent === "definition") return draftDefinition(search);
  if (intent === "coverage") return draftCover(search);

  const generalDraft = WHOLE_POLICY_DRAFTERS[intent]?.(search) ?? null;
  const ownFacets = findOwnFacets(search);
  if (ownFacets.length > 0) return draftForSubject(ownFacets, generalDraft, search);
  return generalDraft ?? (asksForOwnFigure(search) ? null : draftFromClauses(search));
}
