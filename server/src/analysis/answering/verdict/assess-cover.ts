import type { Verdict } from "../answering.types.ts";
import { isGenericEvent } from "../retrieval/evidence.ts";
import { isDirect, isSpecialBenefit } from "../retrieval/match-clauses.ts";
import {
  getEvidenceStrength,
  getMatchedShare,
  getSubjectFacets,
} from "../retrieval/matched-share.ts";
import { countFacets, findSubjectMentions } from "../retrieval/mentions.ts";
import type { Candidate, Search } from "../retrieval/retrieval.types.ts";
import { deniesCover, grantsCover, isUnconditional } from "./clause-polarity.ts";
import { MAX_STORY_SCORE_DEFICIT } from "./compare-candidates.ts";
import { conflictsWithCover, conflictsWithExclusion } from "./conflicts.ts";
import { hasSubjectInTitle } from "./cover-scope.ts";
import { testException } from "./exceptions.ts";
import { findExclusionScope } from "./exclusion-scope.ts";
import { isStory } from "./question-shape.ts";
import { selectCover } from "./select-cover.ts";
import { compareThresholds } from "./thresholds.ts";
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
const MIN_COVER_SHARE = 0.3;
/** For a cover that shares only a generic event, such as theft, with the question. */
const MIN_GENERIC_COVER_SHARE = 0.55;
/** A special benefit that names this many facets is the one that the question describes. */
const MIN_SPECIAL_BENEFIT_FACET_COUNT = 2;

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

function appliesToQuestion({ clause, matches }: Candidate, search: Search): boolean {
  const { text } = clause.quote;
  const namedFacetCount = countFacets(
    findSubjectMentions(`${clause.subject ?? ""}\n${text}`, search),
  );
  const directFacets = getSubjectFacets(matches.filter(isDirect).map(({ facet }) => facet));
  const isGenericMatch = directFacets.length > 0 && directFacets.every(isGenericEvent);
  const isOtherBenefit =
    isSpecialBenefit(clause, search) && namedFacetCount < MIN_SPECIAL_BENEFIT_FACET_COUNT;
  return (
    !isOtherBenefit &&
    getMatchedShare(search.facets, matches) >=
      (isGenericMatch ? MIN_GENERIC_COVER_SHARE : MIN_COVER_SHARE) &&
    compareThresholds(search.question.tokens, text) !== "unmet"
  );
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
  if (assessment.verdict !== null || isStory(search)) return assessment;

  const optionalCover = findOptionalCover(evidence, search);
  return optionalCover ? { verdict: "conditional", primary: optionalCover } : assessment;
}
