import { CAUSE_LEAD_IN } from "../../lexicon/verdict-wording.ts";
import { findChildren } from "../clause-relations.ts";
import type { IndexedClause } from "../policy-index.ts";
import { isGenericEvent } from "../retrieval/evidence.ts";
import { isDirect, isSpecialBenefit } from "../retrieval/match-clauses.ts";
import { getMatchedShare, getSubjectFacets } from "../retrieval/matched-share.ts";
import { countFacets, findSubjectMentions } from "../retrieval/mentions.ts";
import type { Candidate, Search } from "../retrieval/retrieval.types.ts";
import { hasSubjectInTitle } from "./cover-scope.ts";
import { isStory } from "./question-shape.ts";
import { compareThresholds } from "./thresholds.ts";

const MIN_COVER_SHARE = 0.3;
/** For a cover that shares only a generic event, such as theft, with the question. */
const MIN_GENERIC_COVER_SHARE = 0.55;
/** A special benefit that names this many facets is the one that the question describes. */
const MIN_SPECIAL_BENEFIT_FACET_COUNT = 2;

function isOtherBenefit(clause: IndexedClause, search: Search): boolean {
  const mentions = findSubjectMentions(`${clause.subject ?? ""}\n${clause.quote.text}`, search);
  return (
    isSpecialBenefit(clause, search) && countFacets(mentions) < MIN_SPECIAL_BENEFIT_FACET_COUNT
  );
}

/** True for "damage caused by fire or theft" when the story is about a spilt drink. */
function needsOtherCause(clause: IndexedClause, search: Search): boolean {
  const text = [clause, ...findChildren(clause, search.index)]
    .map(({ quote }) => quote.text)
    .join("\n");
  const causeOffset = text.search(CAUSE_LEAD_IN);
  return (
    isStory(search) &&
    CAUSE_LEAD_IN.test(clause.quote.text) &&
    findSubjectMentions(text.slice(causeOffset), search).length === 0
  );
}

function hasMinimumShare({ clause, matches }: Candidate, search: Search): boolean {
  const directFacets = getSubjectFacets(matches.filter(isDirect).map(({ facet }) => facet));
  const isGenericMatch =
    directFacets.length > 0 &&
    directFacets.every(isGenericEvent) &&
    !hasSubjectInTitle(clause, search);
  return (
    getMatchedShare(search.facets, matches) >=
    (isGenericMatch ? MIN_GENERIC_COVER_SHARE : MIN_COVER_SHARE)
  );
}

/** True when `cover` is about the question's case, before any exclusion is weighed. */
export function appliesToQuestion(cover: Candidate, search: Search): boolean {
  const { clause } = cover;
  return (
    hasMinimumShare(cover, search) &&
    !isOtherBenefit(clause, search) &&
    !needsOtherCause(clause, search) &&
    compareThresholds(search.question.tokens, clause.quote.text) !== "unmet"
  );
}
