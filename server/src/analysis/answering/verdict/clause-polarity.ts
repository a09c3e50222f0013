import type { Clause } from "../../extraction/clauses/clauses.types.ts";
import { CONDITION_WORDING, NEGATIVE_OPENING } from "../../lexicon/verdict-wording.ts";
import { appliesToTier } from "../../policy-rules.ts";
import { findSectionClauses, getLeadInText } from "../clause-relations.ts";
import { getMatchedShare } from "../retrieval/matched-share.ts";
import type { Candidate, Search } from "../retrieval/retrieval.types.ts";
import { findCoverScope, hasSubjectInTitle } from "./cover-scope.ts";

/** A longer clause may mean the subject in another sense, such as a cause. */
const MAX_UNCONDITIONAL_CHARS = 100;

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
      !NEGATIVE_OPENING.test(`${getLeadInText(clause)} ${quote.text}`))
  );
}

export function grantsCover(candidate: Candidate, search: Search): boolean {
  return (
    statesCover(candidate.clause, search) &&
    appliesToTier(candidate.clause.tiers, search.profile.selectedTier) &&
    !deniesCover(candidate, search) &&
    findCoverScope(candidate, search) !== "negated"
  );
}

/** A plain "covered" needs a clause that names all of the subject, and nothing that qualifies it. */
export function isUnconditional(cover: Candidate, evidence: Candidate[], search: Search): boolean {
  const { clause, matches } = cover;
  const { text } = clause.quote;
  const bodyMatches = matches.filter((match) => match.field === "body");
  const isQualified =
    clause.isOptional ||
    clause.excludedTiers.length > 0 ||
    CONDITION_WORDING.test(`${getLeadInText(clause)} ${text}`);
  const relatedClauses = [
    ...evidence.map((other) => other.clause),
    ...findSectionClauses(clause, search.index),
  ];
  return (
    clause.role === "cover" &&
    text.length <= MAX_UNCONDITIONAL_CHARS &&
    getMatchedShare(search.facets, bodyMatches) === 1 &&
    !isQualified &&
    relatedClauses.every(({ role }) => role !== "exclusion" && role !== "condition")
  );
}
