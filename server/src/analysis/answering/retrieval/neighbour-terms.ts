import { isSubjectWord } from "../../lexicon/stop-words.ts";
import type { PolicyIndex } from "../policy-index.ts";
import type { Facet, SearchTerm } from "../question/question.types.ts";
import type { WordVectors } from "../word-vectors.ts";

const MIN_SIMILARITY = 0.5;
const MAX_NEIGHBOUR_COUNT = 5;
const NEIGHBOUR_WEIGHT = 0.5;

/** Adds to a one-word facet the policy's words whose vectors are nearest to it. */
export function addNeighbourTerms(
  facet: Facet,
  index: PolicyIndex,
  wordVectors: WordVectors,
): Facet {
  const facetRank = wordVectors.findRank(facet.text);
  if (facetRank === null || facet.kind === "implicit") return facet;

  const ownKeys = new Set(facet.terms.flatMap((term) => term.keys));
  const neighbours: SearchTerm[] = [];
  for (const [stem, word] of index.wordsByStem) {
    const rank = wordVectors.findRank(word);
    const similarity = rank === null ? 0 : wordVectors.getSimilarity(facetRank, rank);
    if (similarity > MIN_SIMILARITY && !ownKeys.has(stem) && isSubjectWord(word)) {
      neighbours.push({
        keys: [stem],
        relation: "neighbour",
        strength: similarity * NEIGHBOUR_WEIGHT,
      });
    }
  }
  neighbours.sort((left, right) => right.strength - left.strength);
  return { ...facet, terms: [...facet.terms, ...neighbours.slice(0, MAX_NEIGHBOUR_COUNT)] };
}
