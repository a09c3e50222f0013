import type { Facet } from "../question/question.types.ts";
import { isGenericEvent } from "../retrieval/evidence.ts";
import { isDirect } from "../retrieval/match-clauses.ts";
import { getEvidenceStrength } from "../retrieval/matched-share.ts";
import type { Candidate, Search } from "../retrieval/retrieval.types.ts";
import {
  hasExactWord,
  MAX_STORY_SCORE_DEFICIT,
  MAX_TIE_SCORE_GAP,
  matchesMore,
  selectPreferred,
} from "./compare-candidates.ts";
import { findCoverScope, hasSubjectInTitle } from "./cover-scope.ts";
import { exemptsSubject } from "./exceptions.ts";
import {
  compareExcludedThresholds,
  findExclusionScope,
  hasUnknownCondition,
} from "./exclusion-scope.ts";
import { isStory } from "./question-shape.ts";

const SPECIFIC_KINDS: Facet["kind"][] = ["event", "circumstance", "object"];

/** Returns the question's causes and objects that the quote itself names. */
function findNamedFacets({ matches }: Candidate): Facet[] {
  return matches
    .filter((match) => isDirect(match) && match.field === "body")
    .map(({ facet }) => facet)
    .filter((facet) => SPECIFIC_KINDS.includes(facet.kind) && !isGenericEvent(facet));
}

/** An exclusion of how it happened ("after drinking", "by mice") counts however well the cover matches the rest. */
export function excludesCause(exclusion: Candidate, covers: Candidate[], search: Search): boolean {
  const { subject, label } = exclusion.clause;
  const appliesToCover =
    subject === null ||
    subject === label ||
    covers.some(({ clause }) => clause.subject === subject);
  const coverMatches = covers.flatMap(({ matches }) => matches);
  const isUncoveredCause = (facet: Facet): boolean =>
    facet.kind === "circumstance" ||
    (facet.kind === "event" && getEvidenceStrength(facet, coverMatches) === 0);
  return (
    compareExcludedThresholds(exclusion.clause, search) === "met" ||
    (appliesToCover && findNamedFacets(exclusion).some(isUncoveredCause))
  );
}

/** Among the exclusions that outrank the cover, prefers an outright one to a slightly better one. */
export function findLeadingExclusion(
  exclusions: Candidate[],
  covers: Candidate[],
  search: Search,
): Candidate | undefined {
  const leaders = exclusions.filter(
    (exclusion) =>
      covers.every(({ score }) => score < exclusion.score) ||
      excludesCause(exclusion, covers, search),
  );
  return selectPreferred(
    leaders,
    (exclusion) =>
      findExclusionScope(exclusion, search) === "full" &&
      covers.length > 0 &&
      covers.every((cover) => matchesMore(exclusion, cover, search)),
  );
}

/** `isLeading` is true when `exclusion` is the result of `findLeadingExclusion`. */
export function appliesDespiteExclusion(
  cover: Candidate,
  exclusion: Candidate,
  isLeading: boolean,
  search: Search,
): boolean {
  const isNarrow = findExclusionScope(exclusion, search) === "narrow";
  const saysMore = matchesMore(cover, exclusion, search);
  if (isLeading && matchesMore(exclusion, cover, search)) return saysMore && isNarrow;
  if (isNarrow) return true;

  // An excluded cause overrides cover for the damaged object, unless that cover is named after the cause.
  const causes = findNamedFacets(exclusion).filter(({ kind }) => kind !== "object");
  if (
    exclusion.score - cover.score > MAX_STORY_SCORE_DEFICIT &&
    isStory(search) &&
    causes.length > 0
  )
    return hasSubjectInTitle(cover.clause, { ...search, facets: causes });
  if (saysMore) return true;
  if (
    exclusion.score > cover.score &&
    hasExactWord(exclusion, cover, search) &&
    cover.clause.form !== "table_row"
  )
    return false;

  // Against an outright exclusion of the same subject, an incidental mention is not enough.
  const isOutscored =
    exclusion.clause.subject === null && exclusion.score - cover.score > MAX_TIE_SCORE_GAP;
  return isOutscored
    ? hasSubjectInTitle(cover.clause, search)
    : findCoverScope(cover, search) === "full";
}

/**
 * "Is theft covered?" is not settled by the exclusion of one kind of theft. A story is, when the
 * exclusion names a cause or object of it that none of `covers` does.
 */
export function isSpecificToStory(
  exclusion: Candidate,
  covers: Candidate[],
  search: Search,
): boolean {
  const coverMatches = covers.flatMap(({ matches }) => matches);
  return (
    isStory(search) &&
    !hasUnknownCondition(exclusion.clause, search) &&
    !exemptsSubject(exclusion.clause, search) &&
    compareExcludedThresholds(exclusion.clause, search) !== "unmet" &&
    covers.every(({ score }) => exclusion.score - score > MAX_TIE_SCORE_GAP) &&
    findNamedFacets(exclusion).some(
      (facet) =>
        getEvidenceStrength(facet, exclusion.matches) > getEvidenceStrength(facet, coverMatches),
    )
  );
}
