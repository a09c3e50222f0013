import type { ClauseRole } from "../../extraction/clauses/clauses.types.ts";
import { getConcept } from "../../lexicon/concepts/concepts.ts";
import type { ConceptKind } from "../../lexicon/concepts/concepts.types.ts";
import { STOP_WORDS } from "../../lexicon/stop-words.ts";
import { findFigures } from "../figures.ts";
import {
  type ClauseField,
  getConceptIds,
  getConceptKey,
  type IndexedClause,
} from "../policy-index.ts";
import type { Intent } from "../question/question.types.ts";
import { getEvidenceStrength } from "./evidence.ts";
import { isDirect, isEvidence, matchClauses, sumBestMatches } from "./match-clauses.ts";
import type { Search, TermMatch } from "./retrieval.types.ts";

const MAX_CANDIDATE_COUNT = 60;
const FIELD_WEIGHTS: Record<ClauseField, number> = { body: 1, context: 0.7, heading: 0.8 };
const NEARBY_OFFSETS = [-2, -1, 0, 1, 2];
/** A first match at this word of a clause gets half of the `earlyMatch` signal. */
const EARLY_MATCH_WORD_COUNT = 5;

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
type MatchSignal = "relevance" | "body" | "heading" | "literal" | "indirect" | "nearby";
/** What kind of clause it is, given the question. Each is from 0 to 1. */
type ClauseSignal =
  | "askedFigure"
  | "expectedRole"
  | "sharedPhrasing"
  | "focus"
  | "earlyMatch"
  | "noRole"
  | "tableRow"
  | "optional"
  | "unaskedTitle"
  | "unaskedCircumstance"
  | "rivalSubject"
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
    body: getRatio(matches.filter((match) => match.field === "body")),
    heading: getRatio(matches.filter((match) => match.field === "heading" && isEvidence(match))),
    literal: getRatio(matches.filter((match) => match.term.relation === "literal")),
    indirect: getRatio(matches.filter((match) => !isDirect(match))),
    nearby: getRatio(nearbyMatches),
  };
}

function computeClauseSignals(
  { clause, matches }: MatchedClause,
  askedKeys: Set<string>,
  search: Search,
): Record<ClauseSignal, number> {
  const { intent, expectedFigure, tokens } = search.question;
  const { body, heading, title } = clause.keys;
  const findUnaskedKinds = (keys: string[]): ConceptKind[] =>
    getConceptIds(keys)
      .filter(
        (conceptId) =>
          !askedKeys.has(getConceptKey(conceptId)) &&
          !search.implicitConceptIds.includes(conceptId),
      )
      .map((conceptId) => getConcept(conceptId).kind);
  const stems = tokens.filter((token) => !STOP_WORDS.has(token.word)).map((token) => token.stem);
  const askedBodyKeys = body.filter((key) => askedKeys.has(key));
  const expectedRoles = search.asksForVerdict ? VERDICT_ROLES : (EXPECTED_ROLES[intent] ?? []);

  return {
    askedFigure: Number(expectedFigure !== null && findFigures(clause, expectedFigure).length > 0),
    expectedRole: Number(
      expectedRoles.includes(clause.role) ||
        clause.amounts.some(({ meaning }) => meaning === intent),
    ),
    sharedPhrasing:
      stems.filter((stem) => !askedKeys.has(stem) && body.includes(stem)).length /
      Math.max(1, stems.length),
    focus: getConceptIds(askedBodyKeys).length / (1 + getConceptIds(body).length),
    earlyMatch:
      1 /
      (1 +
        Math.max(
          0,
          body.findIndex((key) => askedKeys.has(key)),
        ) /
          EARLY_MATCH_WORD_COUNT),
    noRole: Number(clause.role === "other"),
    tableRow: Number(clause.form === "table_row"),
    optional: Number(clause.isOptional),
    unaskedTitle: Number(findUnaskedKinds(title).some((kind) => kind !== "setting")),
    unaskedCircumstance: Number(findUnaskedKinds([...heading, ...body]).includes("circumstance")),
    rivalSubject: Number(
      search.facets.some(
        (facet) =>
          ["object", "event"].includes(facet.kind) &&
          facet.text !== "" &&
          getEvidenceStrength(facet, matches) === 0 &&
          findUnaskedKinds(body).includes(facet.kind),
      ),
    ),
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
  const askedKeys = new Set(
    search.facets.flatMap((facet) => facet.terms.flatMap((term) => term.keys)),
  );

  return matchedClauses.map(({ clause, matches }) => {
    const nearbyMatches = NEARBY_OFFSETS.flatMap(
      (offset) => search.index.clauses[clause.index + offset] ?? [],
    ).flatMap((nearbyClause) => matchesByClause.get(nearbyClause) ?? []);
    const signals = {
      ...computeMatchSignals(matches, nearbyMatches, bestRelevance),
      ...computeClauseSignals({ clause, matches }, askedKeys, search),
    };
    return { clause, matches, signals };
  });
}
