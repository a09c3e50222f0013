import { matchClauses } from "./match-clauses.ts";
import { computeSignals, getRelevance } from "./ranking-signals.ts";
import type { Candidate, Search, TermMatch } from "./retrieval.types.ts";

const MAX_CANDIDATE_COUNT = 60;

export const W: Record<string, number> = {
  relevance: 2.6,
  body: 2.3,
  heading: 3.1,
  literal: 1.1,
  neighbour: 1.3,
  broader: 2.1,
  matchedShare: 0.5,
  section: 0.5,
  near: 2.5,
  filler: 1.8,
  length: -0.3,
  figure: 4.3,
  coverCover: 2.5,
  coverExclusion: 2.8,
  intentRole: 2.7,
  other: -1,
  optional: -0.3,
  unaskedHeading: -0.9,
  unaskedHeadingCirc: -1,
  unaskedCircumstance: -0.5,
  position: -1.3,
};

export function rankClauses(search: Search): (Candidate & { signals: Record<string, number> })[] {
  const matched = [...matchClauses(search.facets, search.index)]
    .map(([clause, matches]) => ({ clause, matches, relevance: getRelevance(matches) }))
    .sort((left, right) => right.relevance - left.relevance);
  const bySection = new Map<number, TermMatch[]>();
  const byIndex = new Map(matched.map((m) => [m.clause.index, m.matches]));
  for (const { clause, matches } of matched)
    bySection.set(clause.sectionIndex, [...(bySection.get(clause.sectionIndex) ?? []), ...matches]);
  return matched
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ clause, matches }) => {
      const signals = computeSignals(
        clause,
        matches,
        search,
        matched[0]?.relevance ?? 1,
        getRelevance(bySection.get(clause.sectionIndex) ?? []),
        getRelevance([-2, -1, 0, 1, 2].flatMap((d) => byIndex.get(clause.index + d) ?? [])),
      );
      const score = Object.entries(signals).reduce(
        (sum, [name, value]) => sum + (W[name] ?? 0) * value,
        0,
      );
      return { clause, matches, score, signals };
    })
    .sort((left, right) => right.score - left.score);
}
