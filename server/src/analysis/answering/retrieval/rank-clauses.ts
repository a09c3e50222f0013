import { findCandidateSignals, type Signals } from "./ranking-signals.ts";
import type { Candidate, Search } from "./retrieval.types.ts";

/** Fitted by softmax regression on labelled questions, so a score difference is a log odds ratio. */
const SIGNAL_WEIGHTS: Signals = {
  askedFigure: 6.2,
  expectedRole: 2.6,
  sharedPhrasing: 3.1,
  rarestMatch: 1.6,
  concentration: 2,
  earlyMatch: 1.5,
  noRole: -1.4,
  tableRow: -2.9,
  optional: -1.3,
  unaskedTitle: -1.4,
  rivalSubject: -1,
  opensSection: 0.8,
  position: -0.7,
  relevance: 4.5,
  heading: 2.5,
  literal: 0.4,
  indirect: 1.9,
  nearby: 3,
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
