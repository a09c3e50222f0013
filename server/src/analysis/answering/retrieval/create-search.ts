import type { PolicyProfile } from "../../policy.types.ts";
import type { PolicyIndex } from "../policy-index.ts";
import { buildFacets } from "../question/facets.ts";
import type { ParsedQuestion } from "../question/question.types.ts";
import type { WordVectors } from "../word-vectors.ts";
import { addNeighbourTerms } from "./neighbour-terms.ts";
import type { Search } from "./retrieval.types.ts";

export function createSearch(
  question: ParsedQuestion,
  profile: PolicyProfile,
  index: PolicyIndex,
  wordVectors: WordVectors,
): Search {
  const product = { type: index.policyType, subtype: profile.subtype };
  const facets = buildFacets(question, product, wordVectors).map((facet) =>
    addNeighbourTerms(facet, index, wordVectors),
  );
  return { question, facets, profile, index };
}
