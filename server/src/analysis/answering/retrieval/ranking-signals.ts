import type { ClauseRole } from "../../extraction/clauses/clauses.types.ts";

import { STOP_WORDS } from "../../lexicon/stop-words.ts";
import { findFigures } from "../figures.ts";
import { type ClauseField, getConceptIds, type IndexedClause } from "../policy-index.ts";
import type { FigureKind, Intent } from "../question/question.types.ts";
import { getEvidenceStrength } from "./matched-share.ts";
import {
  findUnaskedKinds,
  isDirect,
  isEvidence,
  matchClauses,
  sumBestMatches,
} from "./match-clauses.ts";
import type { Search, TermMatch } from "./retrieval.types.ts";

const MAX_CANDIDATE_COUNT = 50;
const FIELD_WEIGHTS: Record<ClauseField, number> = { body: 1, context: 0.7, heading: 0.8 };
/** This many clauses on each side read as one passage with a clause, as a lead-in and its list do. */
export const NEARBY_CLAUSE_COUNT = 2;
/** A first match at this word of a clause gets half of the `earlyMatch` signal. */
const EARLY_MATCH_WORD_COUNT = 5;

const SCHEDULED_AMOUNT_SCORE = 0.6;
const SCHEDULED_AMOUNT =
  /\b(?:amounts?|limits?|sums? insured) (?:as )?(?:shown|stated|specified|set out) (?:in|on)\b/i;

const VERDICT_ROLES: ClauseRole[] = ["cover", "exclusion"];
const EXPECTED_ROLES: Partial<Record<Intent, ClauseRole[]>> = {
  limit: ["limit", "cover"],
  excess: ["excess"],
  claiming: ["claims"],
  definition: ["definition"],
  overview: ["cover"],
  exclusions: ["exclusion"],
};

/** How well a clause matches, as ratios of the relevance of the search's most relevant clause. */
type MatchSignal = "relevance" | "heading" | "literal" | "indirect" | "nearby";
/** What kind of clause it is, given the question. Each is from 0 to about 1. */
type ClauseSignal =
  | "askedFigure"
  | "expectedRole"
  | "sharedPhrasing"
  | "concentration"
  | "rarestMatch"
  | "earlyMatch"
  | "noRole"
  | "tableRow"
  | "optional"
  | "unaskedTitle"
  | "rivalSubject"
  | "opensSection"
  | "position";

export type Signals = Record<MatchSignal | ClauseSignal, number>;

interface MatchedClause {
  clause: IndexedClause;
  matches: TermMatch[];
}

function getRelevance(matches: TermMatch[]): number {
  return sumBestMatches(
    matches,
    ({ term, field, rarity }) => term.strength * rarity * FIELD_WEIGHTS[field],
  );
}

function computeMatchSignals(
  matches: TermMatch[],
  nearbyMatches: TermMatch[],
  bestRelevance: number,
): Record<MatchSignal, number> {
  const getRatio = (subset: TermMatch[]): number => getRelevance(subset) / bestRelevance;
  return {
    relevance: getRatio(matches),
    heading: getRatio(matches.filter((match) => match.field === "heading" && isEvidence(match))),
    literal: getRatio(matches.filter((match) => match.term.relation === "literal")),
    indirect: getRatio(matches.filter((match) => !isDirect(match))),
    nearby: getRatio(nearbyMatches),
  };
}

/** A booklet that leaves an amount to the schedule answers "how much?" in part. */
function scoreFigure(clause: IndexedClause, expectedFigure: FigureKind | null): number {
  if (expectedFigure === null) return 0;
  if (findFigures(clause, expectedFigure).length > 0) return 1;
  return expectedFigure === "money" && SCHEDULED_AMOUNT.test(clause.quote.text)
    ? SCHEDULED_AMOUNT_SCORE
    : 0;
}

/** True when the quote lacks the question's object or event, and names another one. */
function hasRivalSubject({ clause, matches }: MatchedClause, search: Search): boolean {
  const bodyMatches = matches.filter((match) => match.field === "body");
  const unmatchedKinds = search.facets
    .filter((facet) => facet.text !== "" && getEvidenceStrength(facet, bodyMatches) === 0)
    .map((facet) => facet.kind);
  return findUnaskedKinds(clause.keys.body, search).some(
    (kind) => (kind === "object" || kind === "event") && unmatchedKinds.includes(kind),
  );
}

function computeClauseSignals(
  { clause, matches }: MatchedClause,

  search: Search,
): Record<ClauseSignal, number> {
  const { intent, expectedFigure, tokens } = search.question;
  const { body, heading, title } = clause.keys;
  const { askedKeys } = search;
  const stems = tokens.filter((token) => !STOP_WORDS.has(token.word)).map((token) => token.stem);

  const askedBodyKeys = body.filter((key) => askedKeys.has(key));
  const expectedRoles = search.asksForVerdict ? VERDICT_ROLES : (EXPECTED_ROLES[intent] ?? []);

  return {
    askedFigure: scoreFigure(clause, expectedFigure),
    expectedRole: Number(
      expectedRoles.includes(clause.role) ||
        clause.amounts.some(({ meaning }) => meaning === intent),
    ),
    sharedPhrasing:
      stems.filter((stem) => !askedKeys.has(stem) && body.includes(stem)).length /
      Math.max(1, stems.length),
    rarestMatch: Math.max(
      0,
      ...matches
        .filter((match) => isDirect(match) && match.field === "body")
        .map(({ facet, rarity }) => facet.importance * rarity),
    ),
    concentration: getConceptIds(askedBodyKeys).length / (1 + getConceptIds(body).length),
    earlyMatch:
      1 /
      (1 +
        Math.max(
          0,
          body.findIndex((key) => askedKeys.has(key)),
        ) /
          EARLY_MATCH_WORD_COUNT),
    noRole: Number(clause.role === "other"),
    tableRow: Number(clause.form === "table_row" && expectedFigure === null),
    optional: Number(clause.isOptional),
    unaskedTitle: Number(findUnaskedKinds(title, search).some((kind) => kind !== "setting")),
    rivalSubject: Number(hasRivalSubject({ clause, matches }, search)),
    opensSection: Number(search.index.clauses[clause.index - 1]?.keys.heading !== heading),
    position: clause.index / search.index.clauses.length,
  };
}

/** Returns the most relevant clauses with their ranking signals. */
export function findCandidateSignals(search: Search): (MatchedClause & { signals: Signals })[] {
  const matchesByClause = matchClauses(search.facets, search.index);
  const matchedClauses = [...matchesByClause]
    .map(([clause, matches]) => ({ clause, matches, relevance: getRelevance(matches) }))
    .sort((left, right) => right.relevance - left.relevance)
    .slice(0, MAX_CANDIDATE_COUNT);
  const bestRelevance = matchedClauses[0]?.relevance ?? 1;

  return matchedClauses.map(({ clause, matches }) => {
    const nearbyMatches: TermMatch[] = [];
    for (const nearbyClause of search.index.clauses.slice(
      Math.max(0, clause.index - NEARBY_CLAUSE_COUNT),
      clause.index + NEARBY_CLAUSE_COUNT + 1,
    )) {
      nearbyMatches.push(...(matchesByClause.get(nearbyClause) ?? []));
    }
    // Object.assign is several times faster here than spreading both objects into a third.
    const signals = Object.assign(
      computeClauseSignals({ clause, matches }, search),
      computeMatchSignals(matches, nearbyMatches, bestRelevance),
    );
    return { clause, matches, signals };
  });
}
