import { findFigures } from "../figures.ts";
import { getEvidenceStrength, getMatchedShare } from "../retrieval/matched-share.ts";
import { selectEvidence } from "../retrieval/evidence.ts";
import { rankClauses } from "../retrieval/rank-clauses.ts";
import type { Candidate, Search } from "../retrieval/retrieval.types.ts";
import { assessCover } from "../verdict/assess-cover.ts";
import { deniesCover } from "../verdict/clause-polarity.ts";
import { findCoverScope } from "../verdict/cover-scope.ts";
import type { Draft } from "./composition.types.ts";
import { findDetails } from "./cover-details.ts";
import { describeAssessment } from "./main-sentences.ts";
import { explainJargon, toSentence } from "./plain-language.ts";
import { selectSources } from "./sources.ts";
import { describeLocation, isForOtherObject } from "./topics.ts";

/** A clause that scores this far below the best one may still supply the figure that the best one lacks. */
const MAX_FIGURE_SCORE_GAP = 3;
const MIN_RELATIVE_FIGURE_SHARE = 0.75;

/** Finds the best clause that has the asked kind of figure and matches about as much as `best`. */
function findFigureClause(
  best: Candidate,
  evidence: Candidate[],
  search: Search,
): Candidate | undefined {
  const { intent, expectedFigure } = search.question;
  if (expectedFigure === null) return undefined;
  return evidence.find(
    (candidate) =>
      best.score - candidate.score <= MAX_FIGURE_SCORE_GAP &&
      findFigures(candidate.clause, expectedFigure).length > 0 &&
      !(intent === "limit" && candidate.clause.role === "excess") &&
      !isForOtherObject(candidate, search) &&
      getMatchedShare(search.facets, candidate.matches) >=
        getMatchedShare(search.facets, best.matches) * MIN_RELATIVE_FIGURE_SHARE,
  );
}

/** Answers from the best-ranked clauses. Returns null when none is about the question's subject. */
export function draftFromClauses(search: Search): Draft | null {
  const evidence = selectEvidence(rankClauses(search), search);
  const [best] = evidence;
  if (!best) return null;

  const assessment = search.asksForVerdict
    ? assessCover(best, evidence, search)
    : { verdict: null, primary: findFigureClause(best, evidence, search) ?? best };
  const { clause, matches } = assessment.primary;
  const mainSentences = describeAssessment(assessment, search);
  const details = mainSentences ? findDetails(assessment, evidence, search) : [];
  const support = {
    sources: selectSources(
      clause,
      details.map((detail) => detail.clause),
      evidence,
      search,
    ),
    matchedShare: getMatchedShare(search.facets, matches),
    unmatchedFacets: search.facets.filter((facet) => getEvidenceStrength(facet, matches) === 0),
  };

  const [firstSentence, ...otherSentences] = mainSentences ?? [];
  if (!firstSentence) {
    const pointer = toSentence(
      `${search.policyLabel} deals with this ${describeLocation(clause, search)}`,
    );
    return { ...support, verdict: null, sentences: [pointer], isDirect: false, coverScope: null };
  }
  const knownTerms = [
    search.index.excessTerm,
    ...search.question.tokens.map((token) => token.word),
  ].join(" ");
  const sentences = [
    explainJargon(firstSentence, knownTerms),
    ...otherSentences,
    ...details.map((detail) => detail.sentence),
  ];
  return {
    ...support,
    verdict: assessment.verdict,
    sentences: sentences.map(toSentence),
    isDirect: true,
    coverScope:
      assessment.verdict === null || deniesCover(assessment.primary, search)
        ? null
        : findCoverScope(assessment.primary, search),
  };
}
