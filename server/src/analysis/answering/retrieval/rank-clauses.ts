import { findCandidateSignals } from "./ranking-signals.ts";
import type { Candidate, Search, Signals } from "./retrieval.types.ts";

/** Fitted together, as docs/answering.md describes, so a score difference is a log odds ratio. */
const SIGNAL_WEIGHTS: Signals = {
  askedFigure: 5.4,
  expectedRole: 2.5,
  sharedPhrasing: 1.5,
  sharedBigrams: 2.4,
  rarestMatch: 0.8,
  askedConceptShare: 1.5,
  fragment: -1.0,
  optional: -0.7,
  unaskedTitle: -1.0,
  otherSubject: -0.5,
  relevance: 1.3,
  relativeRelevance: 2.8,
  heading: 2.4,
  firstFacet: 1.3,
  eventFacets: -1.7,
  focusFacets: -1.6,
  nearby: 1.4,
  section: 1.3,
  firstInSection: 1.2,
  wordSimilarity: 3.0,
};

export function sumWeightedSignals<Name extends string>(
  weights: Record<Name, number>,
  signals: Record<NoInfer<Name>, number>,
): number {
  let score = 0;
  for (const name in weights) score += weights[name] * signals[name];
  return score;
}

/** Returns the clauses that match the question, best first. */
export function rankClauses(search: Search): Candidate[] {
  return findCandidateSignals(search)
    .map(({ clause, matches, signals }) => ({
      clause,
      matches,
      signals,
      score: sumWeightedSignals(SIGNAL_WEIGHTS, signals),
    }))
    .sort((left, right) => right.score - left.score);
}
