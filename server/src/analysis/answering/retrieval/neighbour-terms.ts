import { isSubjectWord } from "../../lexicon/stop-words.ts";
import type { PolicyIndex } from "../policy-index.ts";
import type { Facet, SearchTerm } from "../question/question.types.ts";
import type { WordVectors } from "../word-vectors.ts";

const MIN_SIMILARITY = 0.5;
const MAX_NEIGHBOUR_COUNT = 5;
const NEIGHBOUR_WEIGHT = 0.5;

interface VocabularyEntry {
  stem: string;
  rank: number;
}

const vocabularyCache = new WeakMap<PolicyIndex, VocabularyEntry[]>();

/** Returns the policy's subject words that have a vector. */
function getVocabulary(index: PolicyIndex, wordVectors: WordVectors): VocabularyEntry[] {
  const vocabulary =
    vocabularyCache.get(index) ??
    [...index.wordsByStem].flatMap(([stem, word]) => {
      const rank = wordVectors.findRank(word);
      return rank !== null && isSubjectWord(word) ? [{ stem, rank }] : [];
    });
  vocabularyCache.set(index, vocabulary);
  return vocabulary;
}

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
  for (const { stem, rank } of getVocabulary(index, wordVectors)) {
    const similarity = wordVectors.getSimilarity(facetRank, rank);
    if (similarity > MIN_SIMILARITY && !ownKeys.includes(stem)) {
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
