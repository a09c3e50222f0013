import { isSubjectWord } from "../../lexicon/stop-words.ts";
import { sumBy } from "../../statistics.ts";
import type { IndexedClause, PolicyIndex } from "../policy-index.ts";
import { getWordRarity } from "../question/word-rarity.ts";
import type { WordVectors } from "../word-vectors.ts";
import type { Search } from "./retrieval.types.ts";

const vocabularyCache = new WeakMap<PolicyIndex, Map<string, number>>();

/** Maps the stem of each of the policy's subject words to its rank in `wordVectors`, if it has one. */
export function getVocabulary(index: PolicyIndex, wordVectors: WordVectors): Map<string, number> {
  const cachedVocabulary = vocabularyCache.get(index);
  if (cachedVocabulary) return cachedVocabulary;

  const vocabulary = new Map<string, number>();
  for (const [stem, word] of index.wordsByStem) {
    const rank = wordVectors.findRank(word);
    if (rank !== null && isSubjectWord(word)) vocabulary.set(stem, rank);
  }
  vocabularyCache.set(index, vocabulary);
  return vocabulary;
}

/**
 * Returns a function that scores, from 0 to 1, how close a clause's words are to the question's.
 * Each question word takes the cosine of the nearest word in the clause, and rare words weigh more.
 */
export function createSimilarityScorer({
  question,
  index,
  wordVectors,
}: Search): (clause: IndexedClause) => number {
  const vocabulary = getVocabulary(index, wordVectors);
  const questionWords = [...question.tokens, ...question.inheritedTokens].flatMap(({ word }) => {
    const rank = wordVectors.findRank(word);
    if (rank === null || !isSubjectWord(word)) return [];
    return [{ rank, weight: getWordRarity(word, wordVectors) }];
  });
  const totalWeight = sumBy(questionWords, ({ weight }) => weight);
  // Candidates share most of their words, so each word is compared with the question once.
  const similaritiesByRank = new Map<number, number[]>();

  function getSimilarities(clauseWordRank: number): number[] {
    let similarities = similaritiesByRank.get(clauseWordRank);
    if (!similarities) {
      similarities = questionWords.map(({ rank }) =>
        wordVectors.getSimilarity(rank, clauseWordRank),
      );
      similaritiesByRank.set(clauseWordRank, similarities);
    }
    return similarities;
  }

  return ({ keys }) => {
    const rows = [...keys.body, ...keys.title]
      .map((key) => vocabulary.get(key))
      .filter((rank) => rank !== undefined)
      .map(getSimilarities);
    return questionWords.reduce((score, { weight }, wordIndex) => {
      const maxSimilarity = rows.reduce((max, row) => Math.max(max, row[wordIndex] ?? 0), 0);
      return score + (maxSimilarity * weight) / totalWeight;
    }, 0);
  };
}
