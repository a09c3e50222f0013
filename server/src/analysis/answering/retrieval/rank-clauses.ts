import { findCandidateSignals, type Signals } from "./ranking-signals.ts";
import type { Candidate, Search } from "./retrieval.types.ts";

/** Fitted by softmax regression on labelled questions, so a score difference is a log odds ratio. */
const SIGNAL_WEIGHTS: Signals = {
  relevance: 3.5,
  body: 1.5,
  heading: 2.8,
  literal: 0.6,
  indirect: 1.7,
  nearby: 2.8,
  askedFigure: 5.2,
  expectedRole: 2.5,
  sharedPhrasing: 2.6,
  rarestMatch: 1.2,
  concentration: 1.8,
  earlyMatch: 1.5,
  noRole: -1.1,
  tableRow: -0.3,
  optional: -1.7,
  unaskedTitle: -1.6,
  unaskedCircumstance: -0.3,
  rivalSubject: -0.7,
  opensSection: 0.9,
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
