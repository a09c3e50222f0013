import type { Clause } from "../../extraction/clauses/clauses.types.ts";
import { QUALIFIER } from "../../lexicon/item-wording.ts";
import type { Candidate, Search } from "../retrieval/retrieval.types.ts";
import { type CoverAssessment, deniesCover } from "../verdict/assess-cover.ts";
import { findCoverScope } from "../verdict/clause-scope.ts";
import { describeFigures } from "./figure-sentences.ts";
import { rewordClause } from "./reword-clause.ts";
import { describeRow } from "./table-rows.ts";
import { describeLocation, findBenefitName, findSharedTopic } from "./topics.ts";

/** Says what a clause states, to follow "Your policy" or "It". */
export function describeClause(clause: Clause, search: Search): string | null {
  return clause.form === "table_row" && clause.role !== "exclusion"
    ? describeRow(clause, search)
    : rewordClause(clause, search);
}

function describeGrant(cover: Candidate, search: Search): string[] {
  const { clause } = cover;
  const statedSearch = { ...search, facets: search.facets.filter((facet) => facet.text !== "") };
  const topic =
    findCoverScope(cover, search) === "full" ? findSharedTopic(cover, statedSearch) : null;
  const name =
    findBenefitName(clause, search) ?? topic ?? `this ${describeLocation(clause, search)}`;
  const predicate =
    describeClause(clause, search) ??
    (name.includes("cover") ? `includes ${name}` : `includes cover for ${name}`);
  const isTierUnknown = search.profile.selectedTier === null && clause.excludedTiers.length > 0;
  const tierCondition = isTierUnknown ? `, but not on ${clause.excludedTiers.join(" or ")}` : "";
  const optionalCondition = clause.isOptional ? ", only if you added this optional cover" : "";
  return [`${search.policyLabel} ${predicate}${optionalCondition}${tierCondition}`];
}

function describeDenial(exclusion: Candidate, hasException: boolean, search: Search): string[] {
  const { clause } = exclusion;
  const { policyLabel, profile } = search;
  const topic = findSharedTopic(exclusion, search);
  const name = findBenefitName(clause, search) ?? topic ?? "this";
  if (clause.isDeclined) return [`${policyLabel} shows cover for ${name} as not bought`];
  if (clause.role !== "exclusion")
    return [`${policyLabel} doesn't cover ${name} on ${profile.selectedTier}`];
  if (clause.form === "table_row") return [`${policyLabel} doesn't cover ${name}`];

  const predicate =
    rewordClause(clause, search) ??
    `has an exclusion ${topic ? `for ${topic}` : `for this ${describeLocation(clause, search)}`}`;
  const isExceptionUnstated = hasException && !QUALIFIER.test(predicate) && !/\d/.test(predicate);
  return [
    `${policyLabel} ${predicate}${isExceptionUnstated ? ", with exceptions that the quote sets out" : ""}`,
  ];
}

/** Returns the sentences that state the verdict or figure, or null when none can be composed safely. */
export function describeAssessment(
  { verdict, primary }: CoverAssessment,
  search: Search,
): string[] | null {
  const isWithheld = primary.clause.role !== "exclusion" && deniesCover(primary, search);
  if (isWithheld || (verdict !== null && deniesCover(primary, search))) {
    return describeDenial(primary, verdict === "conditional", search);
  }
  if (verdict !== null) return describeGrant(primary, search);

  const predicate = describeClause(primary.clause, search);
  const { expectedFigure } = search.question;
  const isRowWithOtherFigure = primary.clause.form === "table_row" && expectedFigure !== "money";
  const prefersFigure =
    !predicate ||
    isRowWithOtherFigure ||
    (primary.clause.role === "excess" && predicate.startsWith("doesn't"));
  const sentences =
    (prefersFigure ? describeFigures(primary, search) : null) ??
    (predicate ? [`${search.policyLabel} ${predicate}`] : null);
  return sentences && primary.clause.isOptional
    ? [...sentences, "this applies only if you added this optional cover"]
    : sentences;
}
