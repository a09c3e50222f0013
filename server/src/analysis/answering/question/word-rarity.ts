import type { WordVectors } from "../word-vectors.ts";

/** From this frequency rank in general English, a word has a rarity of 1. */
const RARE_WORD_RANK = 8000;

/** Returns how rare `word` is in general English, from 0 to 1. An unknown word has a rarity of 1. */
export function getWordRarity(word: string, wordVectors: WordVectors): number {
  const rank = wordVectors.findRank(word) ?? RARE_WORD_RANK;
  return Math.min(1, Math.sqrt(rank / RARE_WORD_RANK));
}
