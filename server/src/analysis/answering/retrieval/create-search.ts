import type { AnswerablePolicy } from "../answering.types.ts";
import { getSearchableIndex } from "../previous-booklet.ts";
import { buildFacets } from "../question/facets.ts";
import type { ParsedQuestion } from "../question/question.types.ts";
import type { WordVectors } from "../word-vectors.ts";
import { addNeighbourTerms } from "./neighbour-terms.ts";
import type { Search } from "./retrieval.types.ts";

export function createSearch(
  question: ParsedQuestion,
  policy: AnswerablePolicy,
  policyLabel: string,
  wordVectors: WordVectors,
): Search {
  const { profile } = policy;
  const index = getSearchableIndex(policy);
  const product = { type: index.policyType, subtype: profile.subtype };
  const facets = buildFacets(question, product, wordVectors).map((facet) =>
    addNeighbourTerms(facet, index, wordVectors),
  );
  return { question, facets, profile, policyLabel, index };
}
