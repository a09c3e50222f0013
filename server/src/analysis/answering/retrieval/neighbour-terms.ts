import type { PolicyIndex } from "../policy-index.ts";
import type { Facet, SearchTerm } from "../question/question.types.ts";
import type { WordVectors } from "../word-vectors.ts";
import { getVocabulary } from "./word-similarity.ts";

const MIN_COSINE_SIMILARITY = 0.5;
const MAX_NEIGHBOUR_COUNT = 5;
/** The strength of a neighbour with a cosine similarity of 1. */
const MAX_NEIGHBOUR_STRENGTH = 0.5;

/** Adds to a word that the lexicon lacks the policy's words whose vectors are nearest to it. */
export function addNeighbourTerms(
  facet: Facet,
  index: PolicyIndex,
  wordVectors: WordVectors,
): Facet {
  const facetRank = wordVectors.findRank(facet.text);
  if (facetRank === null || facet.kind !== "word") return facet;

  const ownKeys = facet.terms.flatMap((term) => term.keys);
  const neighbours: SearchTerm[] = [];
  for (const [stem, rank] of getVocabulary(index, wordVectors)) {
    const similarity = wordVectors.getSimilarity(facetRank, rank);
    if (similarity > MIN_COSINE_SIMILARITY && !ownKeys.includes(stem)) {
      neighbours.push({
        keys: [stem],
        relation: "neighbour",
        strength: similarity * MAX_NEIGHBOUR_STRENGTH,
      });
    }
  }
  neighbours.sort((left, right) => right.strength - left.strength);
  return { ...facet, terms: [...facet.terms, ...neighbours.slice(0, MAX_NEIGHBOUR_COUNT)] };
}
