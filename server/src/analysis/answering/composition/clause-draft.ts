import { getEvidenceStrength, getMatchedShare } from "../retrieval/matched-share.ts";
import { selectEvidence } from "../retrieval/evidence.ts";
import { rankClauses } from "../retrieval/rank-clauses.ts";
import type { Search } from "../retrieval/retrieval.types.ts";
import { assessCover } from "../verdict/assess-cover.ts";
import { deniesCover } from "../verdict/clause-polarity.ts";
import { findCoverScope } from "../verdict/clause-scope.ts";
import type { Draft } from "./composition.types.ts";
import { findDetails } from "./cover-details.ts";
import { describeAssessment } from "./main-sentences.ts";
import { explainJargon, toSentence } from "./plain-language.ts";
import { selectSources } from "./sources.ts";
import { describeLocation } from "./topics.ts";

/** Answers from the best-ranked clauses. Returns null when none is about the question's subject. */
export function draftFromClauses(search: Search): Draft | null {
  const evidence = selectEvidence(rankClauses(search), search);
  const [best] = evidence;
  if (!best) return null;

  const assessment = search.asksForVerdict
    ? assessCover(best, evidence, search)
    : { verdict: null, primary: best };
  const { clause, matches } = assessment.primary;
  const mainSentences = describeAssessment(assessment, search);
  const details = mainSentences ? findDetails(assessment, evidence, search) : [];
  const support = {
    sources: selectSources(
      clause,
      details.map((detail) => detail.clause),
      evidence,
      search.index,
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
