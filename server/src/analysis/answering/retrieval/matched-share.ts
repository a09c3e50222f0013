import { isSubjectFacet } from "../question/facets.ts";
import type { Facet } from "../question/question.types.ts";
import { isEvidence } from "./match-clauses.ts";
import type { TermMatch } from "./retrieval.types.ts";

/** Returns the facets that the question is about. A question with only background is about that. */
export function getSubjectFacets(facets: Facet[]): Facet[] {
  const subjectFacets = facets.filter(isSubjectFacet);
  return subjectFacets.length > 0 ? subjectFacets : facets;
}

/** Returns the strength, from 0 to 1, of the best evidence for `facet` among `matches`. */
export function getEvidenceStrength(facet: Facet, matches: TermMatch[]): number {
  return matches.reduce(
    (best, match) =>
      match.facet === facet && isEvidence(match) ? Math.max(best, match.term.strength) : best,
    0,
  );
}

/** Returns the share, from 0 to 1, of the question's subject that `matches` are evidence for. */
export function getMatchedShare(facets: Facet[], matches: TermMatch[]): number {
  let matchedImportance = 0;
  let totalImportance = 0;
  for (const facet of getSubjectFacets(facets)) {
    const strength = getEvidenceStrength(facet, matches);
    // An implied facet is a guess, so its absence is not held against a clause.
    if (facet.text === "" && strength === 0) continue;
    matchedImportance += facet.importance * strength;
    totalImportance += facet.importance;
  }
  return totalImportance > 0 ? matchedImportance / totalImportance : 0;
}
