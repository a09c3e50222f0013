import type { Verdict } from "../answering.types.ts";
import { isDirect } from "../retrieval/match-clauses.ts";
import { getEvidenceStrength, getSubjectFacets } from "../retrieval/matched-share.ts";
import type { Candidate, Search } from "../retrieval/retrieval.types.ts";
import { deniesCover, grantsCover, isUnconditional } from "./clause-polarity.ts";
import { MAX_STORY_SCORE_DEFICIT } from "./compare-candidates.ts";
import { conflictsWithCover, conflictsWithExclusion } from "./conflicts.ts";
import { appliesToQuestion } from "./cover-applicability.ts";
import { hasSubjectInTitle } from "./cover-scope.ts";
import { testException } from "./exceptions.ts";
import { findExclusionScope } from "./exclusion-scope.ts";
import { isStory } from "./question-shape.ts";
import { selectCover } from "./select-cover.ts";
import {
  excludesCause,
  findLeadingExclusion,
  isSpecificToStory,
  appliesDespiteExclusion,
} from "./weigh-exclusions.ts";

/** A clause that scores this far below the best one is not weighed. */
const MAX_SCORE_GAP = 6;
/** The lead over the best cover that an exclusion needs for its exception to be the answer. */
const MIN_EXCEPTION_SCORE_LEAD = 2.5;
/** How far an exclusion of the cause may score below the best cover, and still decide. */
const MAX_CAUSE_SCORE_DEFICIT = 4.5;

export interface CoverAssessment {
  verdict: Verdict | null;
  /** The clause that the answer rests on. */
  primary: Candidate;
}

/** The clauses that are weighed. Each list is best first. */
interface Shortlist {
  best: Candidate;
  candidates: Candidate[];
  covers: Candidate[];
  exclusions: Candidate[];
}

function getScoreLead(candidate: Candidate, [bestOpposite]: Candidate[]): number {
  return bestOpposite ? candidate.score - bestOpposite.score : Infinity;
}

function findExclusionVerdict(
  exclusion: Candidate,
  { candidates, covers }: Shortlist,
  search: Search,
): Verdict | null {
  if (candidates.some((other) => conflictsWithExclusion(other, exclusion, search))) return null;

  const scope = findExclusionScope(exclusion, search);
  const scoreLead = getScoreLead(exclusion, covers);
  if (scope === "narrow") return isSpecificToStory(exclusion, covers, search) ? "excluded" : null;
  if (scope === "excepted") {
    const isPossible = testException(exclusion.clause, search) === "possible";
    return isPossible && scoreLead >= MIN_EXCEPTION_SCORE_LEAD ? "conditional" : null;
  }
  const maxDeficit = excludesCause(exclusion, covers, search)
    ? MAX_CAUSE_SCORE_DEFICIT
    : MAX_STORY_SCORE_DEFICIT;
  return isStory(search) && scoreLead < -maxDeficit ? null : "excluded";
}

/** True when another clause deals with a part of the question that no cover clause does. */
function hasUnresolvedFacet(
  { candidates, covers, exclusions }: Shortlist,
  search: Search,
): boolean {
  const coverMatches = covers.flatMap(({ matches }) => matches);
  const allMatches = candidates.flatMap(({ matches }) => matches);
  const excludedMatches = exclusions
    .filter((exclusion) => findExclusionScope(exclusion, search) !== "narrow")
    .flatMap(({ matches }) => matches.filter((match) => isDirect(match) && match.field === "body"));

  return search.facets.some((facet) => {
    const coverStrength = getEvidenceStrength(facet, coverMatches);
    if (facet.kind === "circumstance")
      return coverStrength === 0 && getEvidenceStrength(facet, allMatches) > 0;
    return (
      (facet.kind === "event" || facet.kind === "object") &&
      getEvidenceStrength(facet, excludedMatches) > coverStrength
    );
  });
}

/** Finds the optional cover that is named after the subject: "Snow sports" for skiing. */
function findOptionalCover(evidence: Candidate[], search: Search): Candidate | undefined {
  return evidence.find(
    (candidate) =>
      candidate.clause.isOptional &&
      hasSubjectInTitle(candidate.clause, search) &&
      grantsCover(candidate, search) &&
      appliesToQuestion(candidate, search),
  );
}

function weighClauses(
  shortlist: Shortlist,
  evidence: Candidate[],
  search: Search,
): CoverAssessment {
  const { best, covers, exclusions } = shortlist;
  const leadingExclusion = findLeadingExclusion(exclusions, covers, search);
  const exclusion = leadingExclusion ?? exclusions[0];
  const remainingCovers = covers.filter(
    (cover) =>
      !exclusion ||
      appliesDespiteExclusion(cover, exclusion, exclusion === leadingExclusion, search),
  );
  const cover = selectCover(remainingCovers, search);
  if (exclusion && (!cover || isSpecificToStory(exclusion, covers, search)))
    return { verdict: findExclusionVerdict(exclusion, shortlist, search), primary: exclusion };

  const isSettled =
    cover &&
    appliesToQuestion(cover, search) &&
    !shortlist.candidates.some((other) => conflictsWithCover(other, cover, search)) &&
    !hasUnresolvedFacet(shortlist, search);
  if (!isSettled)
    return { verdict: null, primary: best.clause.role === "definition" ? (cover ?? best) : best };
  return {
    verdict: isUnconditional(cover, evidence, search) ? "covered" : "conditional",
    primary: cover,
  };
}

/** Gives the verdict that `evidence` supports, or none. `evidence` starts with `best`. */
export function assessCover(
  best: Candidate,
  evidence: Candidate[],
  search: Search,
): CoverAssessment {
  const candidates = evidence.filter(({ score }) => best.score - score <= MAX_SCORE_GAP);
  const covers = candidates.filter((candidate) => grantsCover(candidate, search));
  const exclusions = candidates.filter((candidate) => deniesCover(candidate, search));
  const assessment = weighClauses({ best, candidates, covers, exclusions }, evidence, search);
  // The benefits of an optional activity often have sections of their own, which don't repeat that.
  const isActivityBenefit =
    assessment.verdict === "conditional" &&
    !assessment.primary.clause.isOptional &&
    getSubjectFacets(search.facets).every(({ kind }) => kind === "circumstance");
  if (isStory(search) || (assessment.verdict !== null && !isActivityBenefit)) return assessment;

  const optionalCover = findOptionalCover(evidence, search);
  return optionalCover ? { verdict: "conditional", primary: optionalCover } : assessment;
}
