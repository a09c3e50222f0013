import { appliesToTier } from "../../policy-rules.ts";
import type { Verdict } from "../answering.types.ts";
import { findSectionClauses, getLeadInText } from "../clause-relations.ts";
import type { Facet } from "../question/question.types.ts";
import { getEvidenceStrength, getMatchedShare, getSubjectFacets } from "../retrieval/evidence.ts";
import type { Candidate, Search } from "../retrieval/retrieval.types.ts";
import { type ExclusionScope, findCoverScope, findExclusionScope } from "./clause-scope.ts";

/** A clause that scores this far below the best one has no say in the verdict. */
const MAX_SCORE_GAP = 6;

const MIN_COVER_SHARE = 0.3;

const EXCLUSION_VERDICTS: Record<ExclusionScope, Verdict | null> = {
  full: "excluded",
  excepted: "conditional",
  narrow: null,
};

const CONDITION_WORDING =
  /\b(?:if|when|where|while|unless|except|exclud\w+|provided|providing|as long as|subject to|only|must|may|but|other than|more than|within)\b|:$/i;

export interface CoverAssessment {
  verdict: Verdict | null;
  /** The clause that the answer rests on. */
  primary: Candidate;
}

export function deniesCover({ clause }: Candidate, { profile: { selectedTier } }: Search): boolean {
  const isOutsideTier = selectedTier !== null && clause.excludedTiers.includes(selectedTier);
  return clause.role === "exclusion" || clause.isDeclined || isOutsideTier;
}

function grantsCover(candidate: Candidate, search: Search): boolean {
  const { role, amounts, tiers } = candidate.clause;
  const statesLimit = role === "limit" && amounts.some((amount) => amount.meaning === "limit");
  return (
    (role === "cover" || statesLimit) &&
    appliesToTier(tiers, search.profile.selectedTier) &&
    !deniesCover(candidate, search) &&
    findCoverScope(candidate, search) !== "negated"
  );
}

/** Returns the subject facets that `candidate` matches more closely than `other` does. */
function findCloserFacets(candidate: Candidate, other: Candidate, search: Search): Facet[] {
  return getSubjectFacets(search.facets).filter(
    (facet) =>
      getEvidenceStrength(facet, candidate.matches) > getEvidenceStrength(facet, other.matches),
  );
}

/** A plain "covered" needs a clause that names all of the subject, and nothing that qualifies it. */
function isUnconditional(cover: Candidate, evidence: Candidate[], search: Search): boolean {
  const { clause, matches } = cover;
  return (
    getMatchedShare(
      search.facets,
      matches.filter((match) => match.field === "body"),
    ) === 1 &&
    clause.role === "cover" &&
    !clause.isOptional &&
    clause.excludedTiers.length === 0 &&
    !CONDITION_WORDING.test(clause.quote.text) &&
    !CONDITION_WORDING.test(`${getLeadInText(clause)} `) &&
    evidence.every(
      (other) => other.clause.role !== "exclusion" && other.clause.role !== "condition",
    ) &&
    findSectionClauses(clause, search.index).every(
      ({ role }) => role !== "exclusion" && role !== "condition",
    )
  );
}

function assessExclusion(exclusion: Candidate, search: Search): CoverAssessment {
  return { verdict: EXCLUSION_VERDICTS[findExclusionScope(exclusion, search)], primary: exclusion };
}

/** Weighs the best cover clause against the best exclusion. `evidence` is best first. */
export function assessCover(
  best: Candidate,
  evidence: Candidate[],
  search: Search,
): CoverAssessment {
  const contenders = evidence.filter(({ score }) => best.score - score <= MAX_SCORE_GAP);
  const cover = contenders.find((candidate) => grantsCover(candidate, search));
  const exclusion = contenders.find((candidate) => deniesCover(candidate, search));
  const undecided = { verdict: null, primary: best };
  if (!cover) return exclusion ? assessExclusion(exclusion, search) : undecided;

  const coverScope = findCoverScope(cover, search);
  (globalThis as any).DBG = [
    coverScope,
    exclusion && findExclusionScope(exclusion, search),
    exclusion
      ? [
          exclusion.score > cover.score ? "E>" : "C>",
          findCloserFacets(exclusion, cover, search).length ? "Eclose" : "",
        ].join("")
      : best === cover
        ? ""
        : "notbest",
    exclusion
      ? exclusion.clause.sectionIndex === cover.clause.sectionIndex
        ? "same"
        : exclusion.clause.subject
          ? "subj"
          : "gen"
      : "",
  ].join(" ");
  if (
    exclusion &&
    exclusion.score > cover.score &&
    findCloserFacets(exclusion, cover, search).length > 0
  ) {
    return assessExclusion(exclusion, search);
  }
  // A clause that only mentions the subject in passing can't overrule an exclusion of it.
  if (
    exclusion &&
    coverScope === "incidental" &&
    findExclusionScope(exclusion, search) !== "narrow" &&
    findCloserFacets(cover, exclusion, search).length === 0
  ) {
    return exclusion.score > cover.score ? assessExclusion(exclusion, search) : undecided;
  }
  if (getMatchedShare(search.facets, cover.matches) < MIN_COVER_SHARE) return undecided;
  const verdict = isUnconditional(cover, evidence, search) ? "covered" : "conditional";
  return { verdict, primary: cover };
}
