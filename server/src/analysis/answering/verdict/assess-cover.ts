import type { Clause } from "../../extraction/clauses/clauses.types.ts";
import { appliesToTier } from "../../policy-rules.ts";
import type { Verdict } from "../answering.types.ts";
import { findSectionClauses, getLeadInText } from "../clause-relations.ts";

import {
  getEvidenceStrength,
  getMatchedShare,
  getSubjectFacets,
} from "../retrieval/matched-share.ts";
import { isDirect, isEvidence } from "../retrieval/match-clauses.ts";
import type { Candidate, Search } from "../retrieval/retrieval.types.ts";
import { findCoverScope, findExclusionScope, hasSubjectInTitle } from "./clause-scope.ts";

/** A clause that scores this far below the best one has no say in the verdict. */
const MAX_SCORE_GAP = 6;

const MAX_PREFERENCE_SCORE_GAP = 1.5;
/** In characters. A longer clause may mean the subject in another sense, such as a cause. */
const MAX_UNCONDITIONAL_LENGTH = 100;
const MIN_COVER_SHARE = 0.3;

const NEGATIVE_WORDING = /^[^,.]*(?:\b(?:no|not)|n['’]t)\b/i;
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

/** A limit implies cover, and so does a schedule's row that gives only the benefit's excess. */
function statesCover(clause: Clause, search: Search): boolean {
  const { role, form, amounts, quote } = clause;
  if (role === "excess") return form === "table_row" && hasSubjectInTitle(clause, search);
  if (role !== "limit") return role === "cover";
  return (
    amounts.some((amount) => amount.meaning === "limit") ||
    (hasSubjectInTitle(clause, search) &&
      !NEGATIVE_WORDING.test(`${getLeadInText(clause)} ${quote.text}`))
  );
}

function grantsCover(candidate: Candidate, search: Search): boolean {
  return (
    statesCover(candidate.clause, search) &&
    appliesToTier(candidate.clause.tiers, search.profile.selectedTier) &&
    !deniesCover(candidate, search) &&
    findCoverScope(candidate, search) !== "negated"
  );
}

/** True when `candidate` matches some part of the subject more closely than `other` does. */
function matchesMore(candidate: Candidate, other: Candidate, search: Search): boolean {
  return getSubjectFacets(search.facets).some(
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
    clause.quote.text.length <= MAX_UNCONDITIONAL_LENGTH &&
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

/** An exclusion of how it happened ("after drinking") counts however well the cover matches the rest. */
function excludesCircumstance({ clause, matches }: Candidate, covers: Candidate[]): boolean {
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

/** True when the question names something that no cover clause mentions and another clause does. */
function hasOpenPoint(covers: Candidate[], contenders: Candidate[], search: Search): boolean {
  const coverMatches = covers.flatMap((cover) => cover.matches);
  return contenders.some((candidate) =>
    candidate.matches.some(
      (match) =>
        isEvidence(match) &&
        getEvidenceStrength(match.facet, coverMatches) < match.term.strength &&
        (match.facet.kind === "circumstance"
          ? getEvidenceStrength(match.facet, coverMatches) === 0
          : isDirect(match) &&
            match.field === "body" &&
            ["event", "object"].includes(match.facet.kind) &&
            deniesCover(candidate, search) &&
            findExclusionScope(candidate, search) !== "narrow"),
    ),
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
  const isSpecific =
    !hasRivalCover && search.facets.filter((facet) => facet.kind !== "implicit").length > 2;
  return { verdict: isSpecific ? "excluded" : null, primary: exclusion };
}

/**
 * Weighs the best exclusion against the cover clauses. `evidence` is best first. The exclusion decides
 * when it outranks them and says something about the question that no cover clause says.
 */
export function assessCover(
  best: Candidate,
  evidence: Candidate[],
  search: Search,
): CoverAssessment {
  const contenders = evidence.filter(({ score }) => best.score - score <= MAX_SCORE_GAP);
  const covers = contenders.filter((candidate) => grantsCover(candidate, search));
  const exclusions = contenders.filter((candidate) => deniesCover(candidate, search));
  const leadingExclusion = findLeadingExclusion(exclusions, covers, search);
  const exclusion = leadingExclusion ?? exclusions[0];
  const isOutright = exclusion !== undefined && findExclusionScope(exclusion, search) !== "narrow";

  const standingCovers = covers.filter((cover) => {
    if (!exclusion) return true;
    const saysMore = matchesMore(cover, exclusion, search);
    if (leadingExclusion && matchesMore(exclusion, cover, search)) return saysMore && !isOutright;
    const isOutscored =
      exclusion.score - cover.score > MAX_PREFERENCE_SCORE_GAP && exclusion.clause.subject === null;
    if (isOutright && isOutscored && !saysMore) return hasSubjectInTitle(cover.clause, search);
    // A clause that mentions the subject in passing can't overrule an outright exclusion of it.
    return saysMore || !isOutright || findCoverScope(cover, search) === "full";
  });
  const cover = selectPreferred(
    standingCovers,
    (candidate) => findCoverScope(candidate, search) === "full",
  );
  if (!cover && exclusion) return assessExclusion(exclusion, covers.length > 0, search);

  const isSettled =
    cover &&
    getMatchedShare(search.facets, cover.matches) >= MIN_COVER_SHARE &&
    !hasOpenPoint(covers, contenders, search);
  if (!isSettled) return { verdict: null, primary: best };
  return {
    verdict: isUnconditional(cover, evidence, search) ? "covered" : "conditional",
    primary: cover,
  };
}
