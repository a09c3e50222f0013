import { getConceptKey } from "../policy-index.ts";
import { isSubjectFacet } from "../question/facets.ts";
import type { Facet } from "../question/question.types.ts";
import { findUnaskedKinds, isDirect, isEvidence } from "./match-clauses.ts";
import type { Candidate, Search, TermMatch } from "./retrieval.types.ts";

/** The share of the question's subject that a clause and the rest of the policy match on average. */
const MIN_MATCHED_SHARE = 0.33;

const MIN_ROLELESS_SHARE = 0.7;

/** Events that can happen to anything, so that only their object tells one clause from another. */
const GENERIC_EVENTS = ["theft", "loss", "accidental_damage", "breakdown", "delay"];

/** What a question asks about, most telling first. In "Is my kayak covered if it is stolen?" it is the kayak. */
const TOPIC_KINDS: Facet["kind"][][] = [
  ["benefit"],
  ["administration"],
  ["object", "circumstance"],
  ["event"],
];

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

function findTopicFacets(facets: Facet[]): Facet[] {
  const statedFacets = facets.filter((facet) => facet.text !== "");
  const groups = TOPIC_KINDS.map((kinds) =>
    statedFacets.filter((facet) => kinds.includes(facet.kind)),
  );
  return groups.find((group) => group.length > 0) ?? [];
}

/** Text without a role, such as a privacy notice, says nothing on cover unless it matches the whole question. */
function canStateCover(
  { clause, matches }: Candidate,
  { asksForVerdict, facets }: Search,
): boolean {
  return (
    !asksForVerdict ||
    clause.role !== "other" ||
    getMatchedShare(facets, matches) >= MIN_ROLELESS_SHARE
  );
}

/** "If your pet is stolen" shares the event with "my bike was stolen", but not the object. */
function isAboutAnotherObject({ clause, matches }: Candidate, search: Search): boolean {
  const isDistinctive = (match: TermMatch): boolean => {
    const { kind, conceptIds } = match.facet;
    if (kind === "object") return isDirect(match) || match.field !== "heading";
    return (
      !["word", "setting", "implicit"].includes(kind) &&
      !conceptIds.some((id) => GENERIC_EVENTS.includes(id))
    );
  };
  return (
    search.facets.some((facet) => facet.kind === "object") &&
    findUnaskedKinds(clause.keys.body, search).includes("object") &&
    !matches.filter(isEvidence).some(isDistinctive)
  );
}

/** Keeps the candidates that are about the question's subject, and none if the policy is silent on it. */
export function selectEvidence(rankedCandidates: Candidate[], search: Search): Candidate[] {
  const { facets } = search;
  const candidates = rankedCandidates.filter(
    (candidate) => canStateCover(candidate, search) && !isAboutAnotherObject(candidate, search),
  );
  const policyMatches = candidates.flatMap((candidate) => candidate.matches);
  const topicFacets = findTopicFacets(facets);
  const isTopicMissing =
    topicFacets.length > 0 &&
    topicFacets.every((facet) => getEvidenceStrength(facet, policyMatches) === 0);
  if (isTopicMissing) return [];

  const policyShare = getMatchedShare(facets, policyMatches);
  const evidence = candidates.filter(({ matches }) => {
    const clauseShare = getMatchedShare(facets, matches);
    return clauseShare > 0 && (clauseShare + policyShare) / 2 >= MIN_MATCHED_SHARE;
  });
  const excessEvidence = evidence.filter(({ clause }) =>
    clause.keys.body.includes(getConceptKey("excess")),
  );
  return search.question.intent === "excess" && excessEvidence.length > 0
    ? excessEvidence
    : evidence;
}
