import { findCandidateSignals, type Signals } from "./ranking-signals.ts";
import type { Candidate, Search } from "./retrieval.types.ts";

/** Fitted by softmax regression on labelled questions, so a score difference is a log odds ratio. */
const SIGNAL_WEIGHTS: Signals = {
  relevance: 3.3,
  body: 2.2,
  heading: 2.7,
  literal: 1,
  indirect: 2.4,
  nearby: 2.9,
  askedFigure: 5.4,
  expectedRole: 3.2,
  sharedPhrasing: 1.9,
  focus: 1.4,
  earlyMatch: 1.1,
  noRole: -1,
  tableRow: -1,
  optional: -0.9,
  unaskedTitle: -1.6,
  unaskedCircumstance: -0.5,
  rivalSubject: -0.5,
  position: -1.3,
};

function computeScore(signals: Record<string, number>): number {
  return Object.entries(SIGNAL_WEIGHTS).reduce(
    (score, [name, weight]) => score + weight * (signals[name] ?? 0),
    0,
  );
}

/** Returns the clauses that match the question, best first. */
export function rankClauses(search: Search): Candidate[] {
  return findCandidateSignals(search)
    .map(({ clause, matches, signals }) => ({ clause, matches, score: computeScore(signals) }))
    .sort((left, right) => right.score - left.score);
}
