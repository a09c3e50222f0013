import SearchableMap from "minisearch/SearchableMap";
import { CONCEPTS } from "../../lexicon/concepts/concepts.ts";
import { QUESTION_FILLER_WORDS, STOP_WORDS } from "../../lexicon/stop-words.ts";
import { stemWord, type Token, tokenizeText } from "../../lexicon/tokens.ts";
import type { WordVectors } from "../word-vectors.ts";

/** A shorter word is one edit away from too many others. */
const MIN_WORD_LENGTH = 4;
const MIN_TWO_EDIT_WORD_LENGTH = 8;
const MAX_EDIT_DISTANCE = 2;

const lexiconTokens = [...CONCEPTS.values()].flatMap(({ terms, triggers = "" }) =>
  tokenizeText(`${terms} ${triggers}`),
);
const lexiconStems = new Set(lexiconTokens.map((token) => token.stem));
const dictionary = SearchableMap.from(
  [...lexiconTokens.map((token) => token.word), ...QUESTION_FILLER_WORDS, ...STOP_WORDS].map(
    (word): [string, null] => [word, null],
  ),
);

function sortLetters(word: string): string {
  return [...word].sort().join("");
}

function findCorrection(word: string, wordVectors: WordVectors): string | undefined {
  const maxEditCount = word.length >= MIN_TWO_EDIT_WORD_LENGTH ? MAX_EDIT_DISTANCE : 1;
  const candidates = [...dictionary.fuzzyGet(word, MAX_EDIT_DISTANCE)]
    .map(([candidate, [, distance]]) => ({
      candidate,
      // Levenshtein distance counts swapped letters as two edits, but they are the most common typing error.
      editCount: sortLetters(candidate) === sortLetters(word) ? 0 : distance,
      rank: wordVectors.findRank(candidate) ?? Number.MAX_SAFE_INTEGER,
    }))
    .filter(({ candidate, editCount }) => editCount <= maxEditCount && candidate[0] === word[0]);
  candidates.sort((left, right) => left.editCount - right.editCount || left.rank - right.rank);
  return candidates[0]?.candidate;
}

/** Replaces a word that is not in English, the lexicon or the policies by the nearest lexicon word. */
export function correctSpelling(
  token: Token,
  wordVectors: WordVectors,
  isPolicyStem: (stem: string) => boolean,
): Token {
  const isKnown =
    token.word.length < MIN_WORD_LENGTH ||
    wordVectors.findRank(token.word) !== null ||
    dictionary.has(token.word) ||
    lexiconStems.has(token.stem) ||
    isPolicyStem(token.stem);
  const word = isKnown ? undefined : findCorrection(token.word, wordVectors);
  return word ? { ...token, word, stem: stemWord(word) } : token;
}
