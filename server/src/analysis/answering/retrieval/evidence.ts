import { findFigures } from "../figures.ts";
import { getConceptIds } from "../policy-index.ts";
import type { Facet } from "../question/question.types.ts";
import { isDirect, isEvidence, namesOtherObject, sumBestMatches } from "./match-clauses.ts";
import { getEvidenceStrength, getMatchedShare, getSubjectFacets } from "./matched-share.ts";
import { sumWeightedSignals } from "./rank-clauses.ts";
import { NEARBY_CLAUSE_COUNT } from "./ranking-signals.ts";
import type { Candidate, Search, TermMatch } from "./retrieval.types.ts";

/** Fitted together, as docs/answering.md describes, so the sum is the log odds of an answer. */
const EVIDENCE_WEIGHTS = {
  intercept: -5.6,
  rankingScore: 0.58,
  askedConceptShare: 3.1,
  sharedBigrams: 3.2,
  matchedRarity: 2,
  missingFocus: -2,
  missingConcept: -3.8,
  opensWithStory: 1.9,
  policyLength: -1.6,
  missingFigure: -1.2,
  unexpectedRole: -1.4,
};
const MIN_ANSWER_LOG_ODDS = 0;

/** `policyLength` is 0 up to this length, and grows by 1 for each tenfold increase. */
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

/** Returns, from 0 to 1, the largest importance among `facets` that `matches` leave without evidence. */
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

/** True when the clause excludes a cause that the story tells, such as drinking. */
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
  const { clause, matches, signals } = best;
  const [firstFacet] = search.facets;
  const { expectedFigure } = search.question;
  const statedFacets = getSubjectFacets(search.facets).filter((facet) => facet.text !== "");
  const nearbyMatches = candidates
    .filter((other) => Math.abs(other.clause.index - clause.index) <= NEARBY_CLAUSE_COUNT)
    .flatMap((other) => other.matches);
  const policyMatches = candidates.flatMap((other) => other.matches);
  const focusFacets = statedFacets.filter((facet) => facet.isFocus);
  return sumWeightedSignals(EVIDENCE_WEIGHTS, {
    intercept: 1,
    rankingScore: best.score,
    askedConceptShare: signals.askedConceptShare,
    sharedBigrams: signals.sharedBigrams,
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
    // A story has details that no clause needs.
    opensWithStory: Number(
      firstFacet !== undefined && firstFacet.text !== "" && !firstFacet.isFocus,
    ),
    // A long policy has more chance matches.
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

/** True when the clause has every subject of the question in the question's own words. */
function matchesLiterally({ matches, signals }: Candidate, { facets, question }: Search): boolean {
  return (
    (question.expectedFigure === null || signals.askedFigure > 0) &&
    facets.some((facet) => facet.text !== "") &&
    facets
      .filter((facet) => facet.text !== "" && facet.kind !== "implicit")
      .every((facet) =>
        matches.some((match) => match.facet === facet && match.term.relation === "literal"),
      )
  );
}

function isAnswered(best: Candidate, candidates: Candidate[], search: Search): boolean {
  if (matchesLiterally(best, search)) return true;
  return (
    !asksForAbsentBenefit(candidates, search) &&
    scoreEvidence(best, candidates, search) >= MIN_ANSWER_LOG_ODDS
  );
}

/** Keeps the candidates that are about the question's subject, and none if the policy is silent on it. */
export function selectEvidence(rankedCandidates: Candidate[], search: Search): Candidate[] {
  const candidates = rankedCandidates.filter(
    (candidate) =>
      getMatchedShare(search.facets, candidate.matches) > 0 &&
      !isAboutAnotherObject(candidate, search),
  );
  const [best] = candidates;
  if (!best || !isAnswered(best, candidates, search)) return [];

  const excessCandidates = candidates.filter(({ clause }) =>
    getConceptIds(clause.keys.body).some((id) => id === "excess" || id === "copayment"),
  );
  return search.question.intent === "excess" && excessCandidates.length > 0
    ? excessCandidates
    : candidates;
}
