import { findCandidateSignals, type Signals } from "./ranking-signals.ts";
import type { Candidate, Search } from "./retrieval.types.ts";

/** Fitted by softmax regression on labelled questions, so a score difference is a log odds ratio. */
const SIGNAL_WEIGHTS: Signals = {
  relevance: 3.2,
  body: 1.6,
  heading: 3.2,
  literal: 0.8,
  indirect: 1.8,
  nearby: 2.6,
  askedFigure: 5.1,
  expectedRole: 2.4,
  sharedPhrasing: 2.6,
  rarestMatch: 1,
  concentration: 1.7,
  earlyMatch: 1.1,
  noRole: -1.2,
  tableRow: -0.3,
  optional: -1.9,
  unaskedTitle: -1.4,
  unaskedCircumstance: -0.3,
  rivalSubject: -0.7,
  position: -0.8,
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
