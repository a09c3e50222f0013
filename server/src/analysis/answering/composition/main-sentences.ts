import { toSentenceCase } from "../../extraction/items/plain-text.ts";
import { QUALIFIER } from "../../lexicon/item-wording.ts";
import { isNounPhrase } from "../../lexicon/sentence-shape.ts";
import { findFigures } from "../figures.ts";
import type { IndexedClause } from "../policy-index.ts";
import { findSubjectMentions } from "../retrieval/mentions.ts";
import type { Candidate, Search } from "../retrieval/retrieval.types.ts";
import type { CoverAssessment } from "../verdict/assess-cover.ts";
import { deniesCover } from "../verdict/clause-polarity.ts";
import { findCoverScope } from "../verdict/cover-scope.ts";
import { hasException } from "../verdict/exceptions.ts";
import { describeFigures, quoteFigureLine } from "./figure-sentences.ts";
import { toPlainLanguage } from "./plain-language.ts";
import { rewordClause } from "./reword-clause.ts";
import { createSources } from "./sources.ts";
import { describeRow } from "./table-rows.ts";
import { findBenefitName, findSharedTopic } from "./topics.ts";

/** Says what a clause states, to follow "Your policy" or "It". */
export function describeClause(clause: IndexedClause, search: Search): string | null {
  return clause.form === "table_row" && clause.role !== "exclusion"
    ? describeRow(clause, search)
    : rewordClause(clause, search);
}

function describeGrant(cover: Candidate, search: Search): string[] | null {
  const { clause } = cover;
  const title = clause.label ?? clause.subject;
  const statedSearch = { ...search, facets: search.facets.filter((facet) => facet.text !== "") };
  // What follows "If" is a condition of the cover, and not what is covered.
  const grantsTopic =
    findCoverScope(cover, search) === "full" && !clause.quote.text.startsWith("If ");
  const name =
    findBenefitName(clause, search) ?? (grantsTopic ? findSharedTopic(cover, statedSearch) : null);
  const summary = name
    ? `includes ${name.includes("cover") || name.endsWith("benefit") ? name : `cover for ${name}`}`
    : title && `has cover for this under “${toSentenceCase(title)}”`;
  const predicate = describeClause(clause, search) ?? summary;
  if (!predicate) return null;
  if (clause.isOptional && name && predicate.startsWith("says that"))
    return [
      `${search.policyLabel} lists ${name} as optional cover, so check that you added it`,
      `it ${predicate}`,
    ];

  const isTierUnknown = search.profile.selectedTier === null && clause.excludedTiers.length > 0;
  const tierCondition = isTierUnknown ? `, but not on ${clause.excludedTiers.join(" or ")}` : "";
  const optionalCondition = clause.isOptional ? ", only if you added this optional cover" : "";
  return [`${search.policyLabel} ${predicate}${optionalCondition}${tierCondition}`];
}

function describeDenial(exclusion: Candidate, search: Search): string[] | null {
  const { clause } = exclusion;
  const { policyLabel, profile } = search;
  const topic = findSharedTopic(exclusion, search);
  const name = findBenefitName(clause, search) ?? topic ?? "this";
  if (clause.isDeclined) return [`${policyLabel} shows cover for ${name} as not bought`];
  if (clause.role !== "exclusion")
    return [`${policyLabel} doesn't cover ${name} on ${profile.selectedTier}`];
  if (clause.form === "table_row" && clause.label && isNounPhrase(clause.label))
    return [`${policyLabel} doesn't cover ${toPlainLanguage(clause.label)}`];

  const [mention] = findSubjectMentions(clause.quote.text, search);
  const words =
    mention && toPlainLanguage(clause.quote.text.slice(mention.startOffset, mention.endOffset));
  const summary = topic
    ? `has an exclusion for ${topic}`
    : words && `has an exclusion that mentions “${words}”`;
  const predicate = rewordClause(clause, search) ?? summary;
  if (!predicate) return null;

  const isExceptionUnstated =
    hasException(clause, search) &&
    !QUALIFIER.test(predicate) &&
    findFigures(clause, "duration").every(({ text }) => !predicate.includes(toPlainLanguage(text)));
  const sentence = `${policyLabel} ${predicate}`;
  if (isExceptionUnstated) return [`${sentence}, with exceptions that the quote sets out`];
  // The summary alone would read as excluding the whole topic.
  return predicate === summary ? [sentence, "the quote says when it applies"] : [sentence];
}

/** Reports a clause without a verdict. Its figure is stated alone where its wording would bury it. */
function describeFact(candidate: Candidate, search: Search): string[] | null {
  const { clause } = candidate;
  const predicate = describeClause(clause, search);
  if (!predicate) {
    // A lead-in often leaves its figures to its list: "The waiting period is: 90 days for…".
    const isListed = clause.quote.text.endsWith(":") && search.question.expectedFigure !== "money";
    const [source] = isListed ? createSources([clause], [], search.index) : [];
    const listedClause = { ...clause, quote: source?.quote ?? clause.quote };
    return (
      describeFigures({ ...candidate, clause: listedClause }, search) ??
      quoteFigureLine(clause, search)
    );
  }

  const isRowWithOtherFigure =
    clause.form === "table_row" && search.question.expectedFigure !== "money";
  const isExcessAsExclusion = clause.role === "excess" && predicate.startsWith("doesn't");
  const figureSentences =
    isRowWithOtherFigure || isExcessAsExclusion ? describeFigures(candidate, search) : null;
  return figureSentences ?? [`${search.policyLabel} ${predicate}`];
}

/** Returns the sentences that state the verdict or figure, or null when none can be composed safely. */
export function describeAssessment(
  { verdict, primary }: CoverAssessment,
  search: Search,
): string[] | null {
  const { role, isOptional } = primary.clause;
  if (deniesCover(primary, search) && (verdict !== null || role !== "exclusion")) {
    return describeDenial(primary, search);
  }
  if (verdict !== null) return describeGrant(primary, search);

  const sentences = describeFact(primary, search);
  return sentences && isOptional
    ? [...sentences, "this applies only if you added this optional cover"]
    : sentences;
}
