import { matchClauses } from "./match-clauses.ts";
import { computeSignals, getRelevance } from "./ranking-signals.ts";
import type { Candidate, Search, TermMatch } from "./retrieval.types.ts";

const MAX_CANDIDATE_COUNT = 60;

export const W: Record<string, number> = {
  relevance: 6,
  body: 1,
  figure: 2,
  length: -0.3,
  coverCover: 1,
  coverExclusion: 1,
  intentRole: 1,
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
