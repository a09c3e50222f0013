import type { AmountMeaning } from "../../extraction/clauses/clauses.types.ts";
import { findSectionClauses } from "../clause-relations.ts";
import type { IndexedClause } from "../policy-index.ts";
import { isSubjectFacet } from "../question/facets.ts";
import { getMatchedShare } from "../retrieval/matched-share.ts";
import { findUnaskedKinds, isDirect, namesOtherObject } from "../retrieval/match-clauses.ts";
import type { Candidate, Search } from "../retrieval/retrieval.types.ts";
import type { CoverAssessment } from "../verdict/assess-cover.ts";
import { deniesCover } from "../verdict/clause-polarity.ts";
import { compareExcludedThresholds } from "../verdict/exclusion-scope.ts";
import { compareThresholds } from "../verdict/thresholds.ts";
import { describeClause } from "./main-sentences.ts";
import { rewordClause } from "./reword-clause.ts";
import { selectAmounts } from "./table-rows.ts";

const MAX_DETAIL_COUNT = 2;
const MAX_OPPOSITE_RANK = 5;
/** Stating the first of more exclusions than this would make it look like the only one. */
const MAX_SHORT_LIST_LENGTH = 2;
const MAX_EXCLUSION_WORD_COUNT = 28;

/** A sentence that adds to a cover answer, with the clause that it comes from. */
interface Detail {
  sentence: string;
  clause: IndexedClause;
}

function isGeneralOrMatching(
  clause: IndexedClause,
  evidence: Candidate[],
  search: Search,
): boolean {
  const matches = evidence.find((candidate) => candidate.clause === clause)?.matches ?? [];
  const namesSubject = matches.some(
    (match) =>
      isDirect(match) &&
      match.field === "body" &&
      isSubjectFacet(match.facet) &&
      match.facet.kind !== "event",
  );
  return namesSubject || !namesOtherObject(clause, search);
}

/** True for a table row that bears the cover's name, or names what was asked and nothing else. */
function isRowOfCover({ clause, matches }: Candidate, cover: Candidate, search: Search): boolean {
  if (clause.form !== "table_row" || clause.label === null) return false;
  const coverName = cover.clause.label ?? cover.clause.subject;
  const rowShare = getMatchedShare(
    search.facets,
    matches.filter((match) => match.field === "body"),
  );
  return (
    clause.label.toLowerCase() === coverName?.toLowerCase() ||
    (rowShare >= getMatchedShare(search.facets, cover.matches) &&
      findUnaskedKinds(clause.keys.title, search).every(
        (kind) => kind === "setting" || kind === "administration",
      ))
  );
}

/** Finds the one clause of the cover's section, or the table row on its subject, with such an amount. */
function findAmountClause(
  meaning: AmountMeaning,
  cover: Candidate,
  evidence: Candidate[],
  search: Search,
): IndexedClause | undefined {
  const hasAmount = (clause: IndexedClause): boolean =>
    selectAmounts(clause, meaning, search).length > 0 &&
    isGeneralOrMatching(clause, evidence, search);
  if (selectAmounts(cover.clause, meaning, search).length > 0) return undefined;

  const row = evidence.find(
    (candidate) => hasAmount(candidate.clause) && isRowOfCover(candidate, cover, search),
  );
  const sectionClauses = findSectionClauses(cover.clause, search.index).filter(
    (clause) =>
      clause.form !== "table_row" &&
      (meaning === "excess" || clause.role === meaning) &&
      hasAmount(clause),
  );
  const isSectionFigure = cover.clause.subject !== null && sectionClauses.length === 1;
  return row?.clause ?? (isSectionFigure ? sectionClauses[0] : undefined);
}

function describeLimit(cover: Candidate, evidence: Candidate[], search: Search): Detail[] {
  const clause = findAmountClause("limit", cover, evidence, search);
  const predicate =
    clause &&
    describeClause(clause, {
      ...search,
      question: { ...search.question, expectedFigure: "money" },
    });
  return clause && predicate ? [{ sentence: `it ${predicate}`, clause }] : [];
}

function describeExcess(cover: Candidate, evidence: Candidate[], search: Search): Detail[] {
  const clause = findAmountClause("excess", cover, evidence, search);
  const [amount, ...otherAmounts] = clause ? selectAmounts(clause, "excess", search) : [];
  if (!clause || amount?.kind !== "money" || !amount.value || otherAmounts.length > 0) return [];
  return [{ sentence: `you pay the first ${amount.text}`, clause }];
}

/** True when the exclusion names what the cover clause was chosen for, and belongs to no other benefit. */
function bearsOnCover(exclusion: Candidate, cover: Candidate, search: Search): boolean {
  const [mainMatch] = cover.matches
    .filter(isDirect)
    .sort(
      (left, right) => right.facet.importance * right.rarity - left.facet.importance * left.rarity,
    );
  const { subject, sectionIndex, keys } = exclusion.clause;
  const facets = exclusion.matches
    .filter((match) => isDirect(match) && match.field === "body")
    .map((match) => match.facet);
  if (sectionIndex === cover.clause.sectionIndex) return facets.some(isSubjectFacet);
  const isAboutSomethingElse =
    mainMatch?.facet.kind !== "event" &&
    findUnaskedKinds([...keys.context, ...keys.body], search).some(
      (kind) => kind === "event" || kind === "object",
    );
  return (
    !isAboutSomethingElse &&
    (subject === null || subject === cover.clause.subject) &&
    facets.some((facet) => facet === mainMatch?.facet)
  );
}

/** States the exclusion that bears on the question, or else points to those of the cover's section. */
function describeExclusion(cover: Candidate, evidence: Candidate[], search: Search): Detail[] {
  const exclusions = evidence.filter(
    (candidate) =>
      candidate.clause.role === "exclusion" &&
      bearsOnCover(candidate, cover, search) &&
      isGeneralOrMatching(candidate.clause, evidence, search),
  );
  const exclusion =
    exclusions.find(({ clause }) => !namesOtherObject(clause, search)) ?? exclusions[0];
  const sectionExclusions = findSectionClauses(cover.clause, search.index).filter(
    (clause) => cover.clause.subject !== null && clause.role === "exclusion",
  );
  const clause =
    exclusion?.clause ??
    sectionExclusions.find((other) => isGeneralOrMatching(other, evidence, search)) ??
    sectionExclusions[0];
  if (!clause) return [];

  const predicate =
    exclusion || sectionExclusions.length <= MAX_SHORT_LIST_LENGTH
      ? rewordClause(clause, search)
      : null;
  const isUsable =
    predicate?.startsWith("doesn't") && predicate.split(" ").length <= MAX_EXCLUSION_WORD_COUNT;
  return [
    {
      sentence: isUsable ? `it ${predicate}` : `exclusions on page ${clause.quote.page} may apply`,
      clause,
    },
  ];
}

/** Without a verdict, a lone "covers" or "doesn't cover" would read as one, so the other side follows it. */
function describeOtherSide({ clause }: Candidate, evidence: Candidate[], search: Search): Detail[] {
  if (clause.role !== "cover" && clause.role !== "exclusion") return [];
  const thresholdOutcome =
    clause.role === "cover"
      ? compareThresholds(search.question.tokens, clause.quote.text)
      : compareExcludedThresholds(clause, search);
  if (thresholdOutcome === "unmet")
    return [
      {
        sentence: `the figure that you gave seems to fall outside this ${clause.role}, so check the quotes`,
        clause,
      },
    ];

  const oppositeRole = clause.role === "cover" ? "exclusion" : "cover";
  const opposite = evidence
    .slice(0, MAX_OPPOSITE_RANK)
    .find((other) => other.clause.role === oppositeRole)?.clause;
  const predicate = opposite && describeClause(opposite, search);
  const pointer =
    opposite?.role === "exclusion" && `but an exclusion on page ${opposite.quote.page} may apply`;
  const sentence = predicate ? `but it ${predicate}` : pointer;
  return [
    ...(opposite && sentence ? [{ sentence, clause: opposite }] : []),
    { sentence: "that may not settle your case, so check the quotes", clause },
  ];
}

/** Finds the limit, excess and exclusion that narrow the cover that an answer rests on. */
export function findDetails(
  { verdict, primary }: CoverAssessment,
  evidence: Candidate[],
  search: Search,
): Detail[] {
  if (verdict === null && search.asksForVerdict)
    return describeOtherSide(primary, evidence, search);
  if (deniesCover(primary, search)) return [];
  if (verdict === null)
    return search.question.intent === "limit" && primary.clause.role === "cover"
      ? describeLimit(primary, evidence, search)
      : [];

  const figureDetails = [
    ...describeLimit(primary, evidence, search),
    ...describeExcess(primary, evidence, search),
  ];
  const exclusionDetails = describeExclusion(primary, evidence, search);
  return [
    ...figureDetails.slice(0, MAX_DETAIL_COUNT - exclusionDetails.length),
    ...exclusionDetails,
  ];
}
