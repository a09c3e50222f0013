import { findCandidateSignals, type Signals } from "./ranking-signals.ts";
import type { Candidate, Search } from "./retrieval.types.ts";

/** Fitted by softmax regression on labelled questions, so a score difference is a log odds ratio. */
const SIGNAL_WEIGHTS: Signals = {
  askedFigure: 6,
  expectedRole: 3.1,
  sharedPhrasing: 3,
  rarestMatch: 1.7,
  concentration: 1.9,
  earlyMatch: 1.1,
  noRole: -0.8,
  tableRow: -2.9,
  optional: -1.2,
  unaskedTitle: -1.3,
  rivalSubject: -0.9,
  opensSection: 0.8,
  position: -0.5,
  relevance: 4.5,
  heading: 2.7,
  literal: 0.5,
  indirect: 1.7,
  nearby: 2.6,
};

export function sumWeightedSignals<Values extends Record<string, number>>(
  weights: Values,
  signals: Values,
): number {
  return Object.entries(weights).reduce(
    (score, [name, weight]) => score + weight * (signals[name] ?? 0),
    0,
  );
}

/** Returns the clauses that match the question, best first. */
export function rankClauses(search: Search): Candidate[] {
  return findCandidateSignals(search)
    .map(({ clause, matches, signals }) => ({
      clause,
      matches,
      score: sumWeightedSignals(SIGNAL_WEIGHTS, signals),
    }))
    .sort((left, right) => right.score - left.score);
}
