import { findCandidateSignals, type Signals } from "./ranking-signals.ts";
import type { Candidate, Search } from "./retrieval.types.ts";

/** Fitted by softmax regression on labelled questions, so a score difference is a log odds ratio. */
const SIGNAL_WEIGHTS: Signals = {
  askedFigure: 5.7,
  expectedRole: 2.8,
  sharedPhrasing: 3.2,
  rarestMatch: 2,
  concentration: 1.6,
  earlyMatch: 1,
  noRole: -0.7,
  tableRow: -2.4,
  optional: -0.4,
  unaskedTitle: -1.1,
  rivalSubject: -0.5,
  opensSection: 0.8,
  position: -0.3,
  relevance: 4.5,
  heading: 2.2,
  literal: 0.3,
  indirect: 2.1,
  nearby: 2.3,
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
