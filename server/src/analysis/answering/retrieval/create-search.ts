import { IMPLICIT_CONCEPTS } from "../../lexicon/concepts/implicit-concepts.ts";
import { createPhraseMatcher } from "../../lexicon/phrase-matcher.ts";
import type { AnswerablePolicy } from "../answering.types.ts";
import type { PolicyIndex } from "../policy-index.ts";
import { getSearchableIndex } from "../previous-booklet.ts";
import { buildFacets, isSubjectFacet } from "../question/facets.ts";
import type { Facet, ParsedQuestion } from "../question/question.types.ts";
import type { WordVectors } from "../word-vectors.ts";
import { addDefinitionTerms } from "./definition-terms.ts";
import { getSubjectFacets } from "./matched-share.ts";
import { addNeighbourTerms } from "./neighbour-terms.ts";
import type { Search } from "./retrieval.types.ts";

/** "Can I pay monthly?" is a yes/no question too, but "covered" is no answer to it. */
function isAdministrative(facets: Facet[]): boolean {
  // After a story, "do I get my money back?" asks about cover.
  const focusFacets = facets.filter(
    (facet) =>
      facet.isFocus &&
      isSubjectFacet(facet) &&
      facet.kind !== "word" &&
      !facet.conceptIds.includes("refund"),
  );
  const kinds = (focusFacets.length > 0 ? focusFacets : getSubjectFacets(facets)).map(
    (facet) => facet.kind,
  );
  return (
    kinds.includes("administration") &&
    kinds.every((kind) => kind === "administration" || kind === "word")
  );
}

/** Returns the cover level of "the limit on Gold". The preposition tells it from "my gold ring". */
function findNamedTier(
  { tokens }: ParsedQuestion,
  { extraction }: PolicyIndex,
): string | undefined {
  const entries = extraction.tiers.map((tier) => ({
    phrases: [`on ${tier}`, `on the ${tier}`, `under the ${tier}`],
    value: tier,
  }));
  return createPhraseMatcher(entries).findLongestMatches(tokens)[0]?.value;
}

export function createSearch(
  question: ParsedQuestion,
  policy: AnswerablePolicy,
  policyLabel: string,
  wordVectors: WordVectors,
): Search {
  const index = getSearchableIndex(policy);
  const profile = {
    ...policy.profile,
    selectedTier: findNamedTier(question, index) ?? policy.profile.selectedTier,
  };
  const product = { type: index.policyType, subtype: profile.subtype };
  const facets = buildFacets(question, product, wordVectors).map((facet) =>
    addNeighbourTerms(addDefinitionTerms(facet, index), index, wordVectors),
  );
  return {
    question,
    facets,
    askedKeys: new Set(facets.flatMap((facet) => facet.terms.flatMap((term) => term.keys))),
    asksForVerdict:
      question.intent === "coverage" && !question.asksForAdvice && !isAdministrative(facets),
    implicitConceptIds: IMPLICIT_CONCEPTS[product.subtype ?? product.type],
    profile,
    policyLabel,
    index,
    wordVectors,
  };
}
