import { getEvidenceStrength, getMatchedShare } from "../retrieval/matched-share.ts";
import { selectEvidence } from "../retrieval/evidence.ts";
import { rankClauses } from "../retrieval/rank-clauses.ts";
import type { Search } from "../retrieval/retrieval.types.ts";
import { assessCover, type CoverAssessment, deniesCover } from "../verdict/assess-cover.ts";
import { findCoverScope } from "../verdict/clause-scope.ts";
import type { Draft } from "./composition.types.ts";
import { findDetails } from "./cover-details.ts";
import { describeAssessment } from "./main-sentences.ts";
import { explainJargon, toSentence } from "./plain-language.ts";
import { createSources } from "./sources.ts";
import { describeLocation } from "./topics.ts";

const MAX_SOURCE_COUNT = 3;
/** A clause that scores this far below the best one is not worth showing beside it. */
const MAX_RUNNER_UP_SCORE_GAP = 5;

function classifyCover({ verdict, primary }: CoverAssessment, search: Search): Draft["cover"] {
  if (verdict === null || deniesCover(primary, search)) return "none";
  const namedFacets = search.facets.filter(
    ({ kind, text }) => text !== "" && ["object", "event", "benefit"].includes(kind),
  );
  const matchedKinds = namedFacets
    .filter((facet) => getEvidenceStrength(facet, primary.matches) > 0)
    .map((facet) => facet.kind);
  const isExact =
    namedFacets.every(({ kind }) => matchedKinds.includes(kind)) &&
    findCoverScope(primary, search) === "full";
  return isExact ? "exact" : "partial";
}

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
  const runnersUp = evidence
    .filter(({ score }) => best.score - score <= MAX_RUNNER_UP_SCORE_GAP)
    .map((candidate) => candidate.clause);
  const citedClauses = [clause, ...details.map((detail) => detail.clause), ...runnersUp];
  const support = {
    sources: createSources(citedClauses, runnersUp, search.index).slice(0, MAX_SOURCE_COUNT),
    matchedShare: getMatchedShare(search.facets, matches),
  };

  const [firstSentence, ...otherSentences] = mainSentences ?? [];
  if (!firstSentence) {
    const pointer = toSentence(
      `${search.policyLabel} deals with this ${describeLocation(clause, search)}`,
    );
    return { ...support, verdict: null, sentences: [pointer], isDirect: false, cover: "none" };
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
    cover: classifyCover(assessment, search),
  };
}
