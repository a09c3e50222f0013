import { findFigures } from "../figures.ts";
import { getConceptIds } from "../policy-index.ts";
import type { Facet } from "../question/question.types.ts";
import { isDirect, isEvidence, namesOtherObject, sumBestMatches } from "./match-clauses.ts";
import { getEvidenceStrength, getMatchedShare, getSubjectFacets } from "./matched-share.ts";
import { sumWeightedSignals } from "./rank-clauses.ts";
import { NEARBY_CLAUSE_COUNT } from "./ranking-signals.ts";
import type { Candidate, Search, TermMatch } from "./retrieval.types.ts";

/** Fitted by logistic regression on answerable and unanswerable questions. */
const EVIDENCE_WEIGHTS = {
  rankingScore: 0.41,
  matchedRarity: 2.5,
  missingFocus: -3.6,
  missingConcept: -2.6,
  missingFigure: -1.9,
  unexpectedRole: -1,
  storyLength: 1.9,
  policyLength: -1.5,
};
/** The score at which the odds that the policy answers the question are about 2 to 1. */
const MIN_EVIDENCE_SCORE = 3.7;

const LONG_STORY_FACET_COUNT = 5;
const SHORT_POLICY_CLAUSE_COUNT = 30;

/** Events that can happen to anything, so that only their object tells one clause from another. */
export const GENERIC_EVENTS = ["theft", "loss", "accidental_damage", "breakdown", "delay"];

export function isGenericEvent({ conceptIds }: Facet): boolean {
  return conceptIds.some((conceptId) => GENERIC_EVENTS.includes(conceptId));
}

/** "If your pet is stolen" shares the event with "my bike was stolen", but not the object. */
function isAboutAnotherObject({ clause, matches }: Candidate, search: Search): boolean {
  const isDistinctive = (match: TermMatch): boolean => {
    const { kind } = match.facet;
    if (kind === "object") return isDirect(match) || match.field !== "heading";
    return !["setting", "implicit"].includes(kind) && !isGenericEvent(match.facet);
  };
  return (
    search.facets.some((facet) => facet.kind === "object") &&
    namesOtherObject(clause, search) &&
    !matches.filter(isEvidence).some(isDistinctive)
  );
}

/** Returns, from 0 to 1, how much `matches` lack of the most neglected of `facets`. */
function getLargestGap(facets: Facet[], matches: TermMatch[]): number {
  return Math.max(
    0,
    ...facets.map(
      (facet) => Math.min(1, facet.importance) * (1 - getEvidenceStrength(facet, matches)),
    ),
  );
}

/** However well its story matches, "do I get lounge access if…?" needs the policy to mention lounges. */
function asksForAbsentBenefit(candidates: Candidate[], { facets }: Search): boolean {
  const askedBenefits = facets.filter(({ isFocus, kind }) => isFocus && kind === "benefit");
  const matches = candidates.flatMap((candidate) => candidate.matches);
  return (
    askedBenefits.length > 0 &&
    askedBenefits.every((facet) => getEvidenceStrength(facet, matches) === 0)
  );
}

function excludesCause({ clause, matches }: Candidate): boolean {
  return (
    clause.role === "exclusion" &&
    matches.some(
      (match) =>
        isDirect(match) &&
        match.field === "body" &&
        (match.facet.kind === "circumstance" || match.facet.kind === "event") &&
        !isGenericEvent(match.facet) &&
        !match.facet.isFocus,
    )
  );
}

function scoreEvidence(best: Candidate, candidates: Candidate[], search: Search): number {
  const { clause, matches } = best;
  const { expectedFigure } = search.question;
  const statedFacets = getSubjectFacets(search.facets).filter((facet) => facet.text !== "");
  const nearbyMatches = candidates
    .filter((other) => Math.abs(other.clause.index - clause.index) <= NEARBY_CLAUSE_COUNT)
    .flatMap((other) => other.matches);
  const policyMatches = candidates.flatMap((other) => other.matches);
  const focusFacets = statedFacets.filter((facet) => facet.isFocus);
  return sumWeightedSignals(EVIDENCE_WEIGHTS, {
    rankingScore: best.score,
    matchedRarity: sumBestMatches(
      matches.filter(isEvidence),
      ({ term, rarity }) => term.strength * rarity,
    ),
    // An exclusion of how it happened needs the asked benefit only somewhere in the policy.
    missingFocus: getLargestGap(focusFacets, excludesCause(best) ? policyMatches : nearbyMatches),
    missingConcept: getLargestGap(
      statedFacets.filter((facet) => facet.kind !== "word"),
      policyMatches,
    ),
    // A long story has details that no clause needs, and a long policy has more chance matches.
    storyLength: Math.min(1, search.facets.length / LONG_STORY_FACET_COUNT),
    policyLength: Math.max(0, Math.log10(search.index.clauses.length / SHORT_POLICY_CLAUSE_COUNT)),
    missingFigure: Number(
      expectedFigure !== null && findFigures(clause, expectedFigure).length === 0,
    ),
    unexpectedRole: Number(
      search.asksForVerdict &&
        clause.role !== "cover" &&
        clause.role !== "exclusion" &&
        clause.form !== "table_row",
    ),
  });
}

/** Keeps the candidates that are about the question's subject, and none if the policy is silent on it. */
export function selectEvidence(rankedCandidates: Candidate[], search: Search): Candidate[] {
  const candidates = rankedCandidates.filter(
    (candidate) =>
      getMatchedShare(search.facets, candidate.matches) > 0 &&
      !isAboutAnotherObject(candidate, search),
  );
  const [best] = candidates;
  if (
    !best ||
    asksForAbsentBenefit(candidates, search) ||
    scoreEvidence(best, candidates, search) < MIN_EVIDENCE_SCORE
  )
    return [];

  const excessCandidates = candidates.filter(({ clause }) =>
    getConceptIds(clause.keys.body).some((id) => id === "excess" || id === "copayment"),
  );
  return search.question.intent === "excess" && excessCandidates.length > 0
    ? excessCandidates
    : candidates;
}
