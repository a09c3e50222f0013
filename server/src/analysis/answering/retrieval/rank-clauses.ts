import { findCandidateSignals, type Signals } from "./ranking-signals.ts";
import type { Candidate, Search } from "./retrieval.types.ts";

/** Fitted by softmax regression on labelled questions, so a score difference is a log odds ratio. */
const SIGNAL_WEIGHTS: Signals = {
  relevance: 3.7,
  body: 1.3,
  heading: 2.9,
  literal: 0.7,
  indirect: 1.6,
  nearby: 3.1,
  askedFigure: 5.8,
  expectedRole: 2.5,
  sharedPhrasing: 2.7,
  rarestMatch: 1,
  concentration: 1.6,
  earlyMatch: 1,
  noRole: -1.3,
  tableRow: -1.7,
  optional: -1.7,
  unaskedTitle: -1.6,
  unaskedCircumstance: -0.3,
  rivalSubject: -0.8,
  opensSection: 0.8,
  position: -0.6,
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
