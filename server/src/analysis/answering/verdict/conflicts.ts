import type { Facet } from "../question/question.types.ts";
import { getEvidenceStrength } from "../retrieval/matched-share.ts";
import type { Candidate, Search } from "../retrieval/retrieval.types.ts";
import { deniesCover } from "./clause-polarity.ts";
import {
  findSubjectMatches,
  hasExactWord,
  isLiteral,
  MAX_TIE_SCORE_GAP,
  matchesMore,
} from "./compare-candidates.ts";
import { findCoverScope } from "./cover-scope.ts";
import { findExclusionScope } from "./exclusion-scope.ts";
import { isStory } from "./question-shape.ts";

/** A clause that scores this far below a cover clause never conflicts with it. */
const MAX_CONFLICT_SCORE_GAP = 4;
/** A narrow exclusion can mention these without being about them. */
const INCIDENTAL_KINDS: Facet["kind"][] = ["object", "benefit"];

/** True when `other` denies cover, and fits the question too well for `cover` to settle it. */
export function conflictsWithCover(other: Candidate, cover: Candidate, search: Search): boolean {
  const scoreGap = cover.score - other.score;
  if (scoreGap > MAX_CONFLICT_SCORE_GAP) return false;
  if (!deniesCover(other, search))
    return hasExactWord(other, cover, search) && findCoverScope(other, search) === "negated";

  const isFull = findExclusionScope(other, search) === "full";
  const isAsSpecific = isFull && !matchesMore(cover, other, search);
  if (isAsSpecific && hasExactWord(other, cover, search)) return true;
  if (!isStory(search))
    return isFull && scoreGap < 0 && other.clause.sectionIndex !== cover.clause.sectionIndex;

  const hasExtraFacet = findSubjectMatches(other, search).some(
    ({ facet }) =>
      (isFull || !INCIDENTAL_KINDS.includes(facet.kind)) &&
      getEvidenceStrength(facet, cover.matches) === 0,
  );
  return (
    scoreGap < (isFull ? 0 : -MAX_TIE_SCORE_GAP) ||
    (isAsSpecific && scoreGap <= MAX_TIE_SCORE_GAP && !hasExactWord(cover, other, search)) ||
    hasExtraFacet
  );
}

/** One concept can span both sides of a policy's list, such as ballooning and gliding. */
function hasAllExactWords(other: Candidate, exclusion: Candidate, search: Search): boolean {
  const exactFacets = findSubjectMatches(other, search)
    .filter(isLiteral)
    .map(({ facet }) => facet);
  return findSubjectMatches(exclusion, search).every(
    (match) => !isLiteral(match) && exactFacets.includes(match.facet),
  );
}

/** True when `other` denies nothing, and fits the question too well for `exclusion` to settle it. */
export function conflictsWithExclusion(
  other: Candidate,
  exclusion: Candidate,
  search: Search,
): boolean {
  const scoreGap = exclusion.score - other.score;
  if (scoreGap > MAX_TIE_SCORE_GAP || deniesCover(other, search)) return false;

  const { definedTerm } = other.clause;
  const definesExcludedTerm =
    definedTerm !== null &&
    exclusion.clause.quote.text.toLowerCase().includes(definedTerm.toLowerCase());
  return (
    !definesExcludedTerm &&
    !matchesMore(exclusion, other, search) &&
    hasAllExactWords(other, exclusion, search)
  );
}
