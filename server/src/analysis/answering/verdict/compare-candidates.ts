import { isGenericEvent } from "../retrieval/evidence.ts";
import { isDirect } from "../retrieval/match-clauses.ts";
import { getEvidenceStrength, getSubjectFacets } from "../retrieval/matched-share.ts";
import type { Candidate, Search, TermMatch } from "../retrieval/retrieval.types.ts";

/** Clauses whose scores are this close count as tied. */
export const MAX_TIE_SCORE_GAP = 1.5;
/** How far the clause that decides a story may score below the best clause of the other polarity. */
export const MAX_STORY_SCORE_DEFICIT = 0.5;

/** True when `candidate` matches some part of the subject more closely than `other` does. */
export function matchesMore(candidate: Candidate, other: Candidate, search: Search): boolean {
  return getSubjectFacets(search.facets).some(
    (facet) =>
      getEvidenceStrength(facet, candidate.matches) > getEvidenceStrength(facet, other.matches),
  );
}

/** Returns the best candidate, unless a preferred one scores nearly as well. */
export function selectPreferred(
  candidates: Candidate[],
  isPreferred: (candidate: Candidate) => boolean,
): Candidate | undefined {
  const minScore = (candidates[0]?.score ?? 0) - MAX_TIE_SCORE_GAP;
  return (
    candidates.find((candidate) => candidate.score >= minScore && isPreferred(candidate)) ??
    candidates[0]
  );
}

/** Returns the matches in the quote itself that name a stated part of the subject. */
export function findSubjectMatches({ matches }: Candidate, { facets }: Search): TermMatch[] {
  const subjectFacets = getSubjectFacets(facets).filter(
    ({ text, kind }) => text !== "" && kind !== "administration",
  );
  return matches.filter(
    (match) => match.field === "body" && isDirect(match) && subjectFacets.includes(match.facet),
  );
}

export function isLiteral({ term }: TermMatch): boolean {
  return term.relation === "literal";
}

/** True when `candidate` has the user's own word for a concept, and `other` has at most a related one. */
export function hasExactWord(candidate: Candidate, other: Candidate, search: Search): boolean {
  const otherFacets = other.matches.filter(isLiteral).map(({ facet }) => facet);
  return findSubjectMatches(candidate, search).some(
    (match) =>
      isLiteral(match) &&
      match.facet.kind !== "word" &&
      !isGenericEvent(match.facet) &&
      !otherFacets.includes(match.facet),
  );
}
