import { groupBy } from "../../group-by.ts";
import { STOP_WORDS } from "../../lexicon/stop-words.ts";
import { sumBy } from "../../statistics.ts";
import type { ClauseField } from "../policy-index.ts";
import { computeClauseSignals } from "./clause-signals.ts";
import { isEvidence, matchClauses, selectBestMatches, sumBestMatches } from "./match-clauses.ts";
import { getSubjectFacets } from "./matched-share.ts";
import type { Candidate, MatchedClause, Search, Signals, TermMatch } from "./retrieval.types.ts";
import { createSimilarityScorer } from "./word-similarity.ts";

const MAX_CANDIDATE_COUNT = 40;
const FIELD_WEIGHTS: Record<ClauseField, number> = { body: 1, context: 0.7, heading: 0.8 };
/** This many clauses on each side read as one passage with a clause, as a lead-in and its list do. */
export const NEARBY_CLAUSE_COUNT = 2;

interface RelevantClause extends MatchedClause {
  /** The one match of each facet that counts towards `relevance`. */
  bestMatches: TermMatch[];
  relevance: number;
}

function getMatchValue({ term, field, rarity }: TermMatch): number {
  return term.strength * rarity * FIELD_WEIGHTS[field];
}

function sumMatchValues(matches: TermMatch[]): number {
  return sumBy(matches, (match) => match.facet.importance * getMatchValue(match));
}

/** Returns the relevance of `clauses` when they are read as one text. */
function getJointRelevance(clauses: RelevantClause[]): number {
  const matches: TermMatch[] = [];
  for (const { bestMatches } of clauses) matches.push(...bestMatches);
  return sumBestMatches(matches, getMatchValue);
}

/** Returns the clauses that have a search term, keyed by clause index. */
function findRelevantClauses({ facets, index }: Search): Map<number, RelevantClause> {
  const relevantClauses = new Map<number, RelevantClause>();
  for (const [clause, matches] of matchClauses(facets, index)) {
    const bestMatches = selectBestMatches(matches, getMatchValue);
    relevantClauses.set(clause.index, {
      clause,
      matches,
      bestMatches,
      relevance: sumMatchValues(bestMatches),
    });
  }
  return relevantClauses;
}

/** Returns the relevant clauses around `clauseIndex`, its own included. */
function findNearbyClauses(
  clauseIndex: number,
  relevantClauses: Map<number, RelevantClause>,
): RelevantClause[] {
  const nearbyClauses: RelevantClause[] = [];
  for (let offset = -NEARBY_CLAUSE_COUNT; offset <= NEARBY_CLAUSE_COUNT; offset += 1) {
    const nearbyClause = relevantClauses.get(clauseIndex + offset);
    if (nearbyClause) nearbyClauses.push(nearbyClause);
  }
  return nearbyClauses;
}

/** A section states its rule first, so a later clause that matches no better is usually a detail. */
function isFirstInSection(
  { clause, relevance }: RelevantClause,
  section: RelevantClause[],
): boolean {
  return section.every(
    (other) => other.clause.index >= clause.index || other.relevance < relevance,
  );
}

/** Returns the most relevant clauses with their ranking signals. */
export function findCandidateSignals(search: Search): Omit<Candidate, "score">[] {
  const relevantClauses = findRelevantClauses(search);
  const candidates = [...relevantClauses.values()]
    .sort((left, right) => right.relevance - left.relevance)
    .slice(0, MAX_CANDIDATE_COUNT);
  const maxRelevance = candidates[0]?.relevance ?? 1;
  const [firstFacet] = getSubjectFacets(search.facets);
  const scoreSimilarity = createSimilarityScorer(search);
  const stems = search.question.tokens
    .filter((token) => !STOP_WORDS.has(token.word))
    .map((token) => token.stem);

  function computeSignals(
    candidate: RelevantClause,
    section: RelevantClause[],
    sectionRelevance: number,
  ): Signals {
    const { clause, matches, bestMatches, relevance } = candidate;
    const getFacetRatio = (isIncluded: (match: TermMatch) => boolean): number =>
      sumMatchValues(bestMatches.filter(isIncluded)) / maxRelevance;
    const headingMatches = matches.filter(
      (match) => match.field === "heading" && isEvidence(match),
    );
    const nearbyClauses = findNearbyClauses(clause.index, relevantClauses);
    // Object.assign is several times faster here than spreading into a new object.
    return Object.assign(computeClauseSignals(candidate, stems, search), {
      relevance,
      relativeRelevance: relevance / maxRelevance,
      heading: sumBestMatches(headingMatches, getMatchValue) / maxRelevance,
      firstFacet: getFacetRatio(({ facet }) => facet === firstFacet),
      eventFacets: getFacetRatio(({ facet }) => facet.kind === "event"),
      focusFacets: getFacetRatio(({ facet }) => facet.isFocus),
      nearby: getJointRelevance(nearbyClauses) / maxRelevance,
      section: sectionRelevance / maxRelevance,
      firstInSection: Number(isFirstInSection(candidate, section)),
      wordSimilarity: scoreSimilarity(clause),
    });
  }

  const sections = groupBy(candidates, ({ clause }) => clause.sectionIndex);
  return [...sections.values()].flatMap((section) => {
    const sectionRelevance = getJointRelevance(section);
    return section.map((candidate) => ({
      clause: candidate.clause,
      matches: candidate.matches,
      signals: computeSignals(candidate, section, sectionRelevance),
    }));
  });
}
