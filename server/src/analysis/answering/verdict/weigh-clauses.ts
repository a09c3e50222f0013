import type { Verdict } from "../answering.types.ts";
import { isGenericEvent } from "../retrieval/evidence.ts";
import { findUnaskedKinds, isDirect, isSpecialBenefit } from "../retrieval/match-clauses.ts";
import {
  getEvidenceStrength,
  getMatchedShare,
  getSubjectFacets,
} from "../retrieval/matched-share.ts";
import type { Candidate, Search } from "../retrieval/retrieval.types.ts";
import { deniesCover, grantsCover, isUnconditional } from "./clause-polarity.ts";
import { findCoverScope, findExclusionScope, hasSubjectInTitle } from "./clause-scope.ts";

/** A clause that scores this far below the best one has no say in the verdict. */
const MAX_SCORE_GAP = 6;
/** Clauses whose scores are this close count as tied. */
const MAX_PREFERENCE_SCORE_GAP = 1.5;
const MIN_COVER_SHARE = 0.3;
const MIN_STORY_FACET_COUNT = 3;

export interface CoverAssessment {
  verdict: Verdict | null;
  /** The clause that the answer rests on. */
  primary: Candidate;
}

/** True when `candidate` matches some part of the subject more closely than `other` does. */
function matchesMore(candidate: Candidate, other: Candidate, search: Search): boolean {
  return getSubjectFacets(search.facets).some(
    (facet) =>
      getEvidenceStrength(facet, candidate.matches) > getEvidenceStrength(facet, other.matches),
  );
}

/** An exclusion of how it happened ("after drinking") counts however well the cover matches the rest. */
export function excludesCircumstance({ clause, matches }: Candidate, covers: Candidate[]): boolean {
  return (
    (clause.subject === null ||
      clause.subject === clause.label ||
      covers.some((cover) => cover.clause.subject === clause.subject)) &&
    matches.some(
      (match) => isDirect(match) && match.field === "body" && match.facet.kind === "circumstance",
    )
  );
}

/** Among the exclusions that outrank the cover, prefers an outright one to a slightly better one. */
function findLeadingExclusion(
  exclusions: Candidate[],
  covers: Candidate[],
  search: Search,
): Candidate | undefined {
  const leaders = exclusions.filter(
    (exclusion) =>
      covers.every(({ score }) => score < exclusion.score) ||
      excludesCircumstance(exclusion, covers),
  );
  return selectPreferred(
    leaders,
    (exclusion) =>
      findExclusionScope(exclusion, search) === "full" &&
      covers.length > 0 &&
      covers.every((cover) => matchesMore(exclusion, cover, search)),
  );
}

/** Returns the best candidate, unless a preferred one scores nearly as well. */
function selectPreferred(
  candidates: Candidate[],
  isPreferred: (candidate: Candidate) => boolean,
): Candidate | undefined {
  const minScore = (candidates[0]?.score ?? 0) - MAX_PREFERENCE_SCORE_GAP;
  return (
    candidates.find((candidate) => candidate.score >= minScore && isPreferred(candidate)) ??
    candidates[0]
  );
}

export function isStory({ facets }: Search): boolean {
  return (
    facets.filter((facet) => facet.kind !== "implicit" && facet.text !== "").length >=
    MIN_STORY_FACET_COUNT
  );
}

function assessExclusion(
  exclusion: Candidate,
  hasRivalCover: boolean,
  search: Search,
): CoverAssessment {
  const scope = findExclusionScope(exclusion, search);
  if (scope !== "narrow")
    return { verdict: scope === "full" ? "excluded" : "conditional", primary: exclusion };
  // "Is theft covered?" is not settled by one kind of theft. A story that only this clause fits is.
  const isSpecific = !hasRivalCover && isStory(search);
  return { verdict: isSpecific ? "excluded" : null, primary: exclusion };
}

function survivesExclusion(
  cover: Candidate,
  exclusion: Candidate,
  isLeading: boolean,
  search: Search,
): boolean {
  const isNarrow = findExclusionScope(exclusion, search) === "narrow";
  const saysMore = matchesMore(cover, exclusion, search);
  if (isLeading && matchesMore(exclusion, cover, search)) return saysMore && isNarrow;
  if (saysMore || isNarrow) return true;

  // Against an outright exclusion of the same subject, a passing mention is not enough.
  const isOutscored =
    exclusion.clause.subject === null && exclusion.score - cover.score > MAX_PREFERENCE_SCORE_GAP;
  return isOutscored
    ? hasSubjectInTitle(cover.clause, search)
    : findCoverScope(cover, search) === "full";
}

/**
 * Among covers that match as much as the best, prefers the general one to a special benefit
 * ("Tracing a leak"), and its wording to its table row, because the exclusions follow the wording.
 */
function selectCover(covers: Candidate[], search: Search): Candidate | undefined {
  const [first] = covers;
  const generalCovers = covers.filter(
    (cover) =>
      first &&
      !isSpecialBenefit(cover.clause, search) &&
      !findUnaskedKinds(cover.clause.keys.title, search).includes("object") &&
      !matchesMore(first, cover, search),
  );
  const isFull = (cover: Candidate): boolean => findCoverScope(cover, search) === "full";
  // "My car was stolen" is about the insured thing itself, and not its keys or a hire car.
  const isAboutInsuredThing = search.facets.every(
    (facet) => facet.kind === "implicit" || facet.text === "" || isGenericEvent(facet),
  );
  const plainCovers = generalCovers.filter(
    ({ clause }) =>
      isAboutInsuredThing &&
      findUnaskedKinds(clause.keys.body, search).every(
        (kind) => kind !== "object" && kind !== "benefit",
      ),
  );
  const selected = selectPreferred(
    [plainCovers, generalCovers, covers].find((group) => group.length > 0) ?? [],
    isFull,
  );
  const wording = generalCovers.find(
    (cover) => cover.clause.form !== "table_row" && cover.clause.role === "cover" && isFull(cover),
  );
  return selected?.clause.form === "table_row" ? (wording ?? selected) : selected;
}

/** True when another clause deals with a part of the question that no cover clause does. */
function hasUnresolvedFacet(covers: Candidate[], contenders: Candidate[], search: Search): boolean {
  const coverMatches = covers.flatMap(({ matches }) => matches);
  const allMatches = contenders.flatMap(({ matches }) => matches);
  const excludedMatches = contenders
    .filter(
      (candidate) =>
        deniesCover(candidate, search) && findExclusionScope(candidate, search) !== "narrow",
    )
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

/**
 * Weighs the best exclusion against the cover clauses. `evidence` is best first. The exclusion decides
 * when it outranks them and says something about the question that no cover clause says.
 */
export function weighClauses(
  best: Candidate,
  evidence: Candidate[],
  search: Search,
): CoverAssessment {
  const contenders = evidence.filter(({ score }) => best.score - score <= MAX_SCORE_GAP);
  const covers = contenders.filter((candidate) => grantsCover(candidate, search));
  const exclusions = contenders.filter((candidate) => deniesCover(candidate, search));
  const leadingExclusion = findLeadingExclusion(exclusions, covers, search);
  const exclusion = leadingExclusion ?? exclusions[0];

  const standingCovers = covers.filter(
    (candidate) =>
      !exclusion || survivesExclusion(candidate, exclusion, exclusion === leadingExclusion, search),
  );
  const cover = selectCover(standingCovers, search);
  if (!cover && exclusion) return assessExclusion(exclusion, covers.length > 0, search);

  // An outright exclusion from another section that outranks the cover leaves the question open.
  const isContested =
    cover &&
    exclusion &&
    exclusion.score > cover.score &&
    findExclusionScope(exclusion, search) === "full" &&
    exclusion.clause.sectionIndex !== cover.clause.sectionIndex;
  const isSettled =
    cover &&
    !isContested &&
    !isSpecialBenefit(cover.clause, search) &&
    getMatchedShare(search.facets, cover.matches) >= MIN_COVER_SHARE &&
    !hasUnresolvedFacet(covers, contenders, search);
  if (!isSettled)
    return { verdict: null, primary: best.clause.role === "definition" ? (cover ?? best) : best };
  return {
    verdict: isUnconditional(cover, evidence, search) ? "covered" : "conditional",
    primary: cover,
  };
}
