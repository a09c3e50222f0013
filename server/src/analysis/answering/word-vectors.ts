import { readFile } from "node:fs/promises";

/** Resolves to `server/data/` from both `src/` and the compiled `dist/`. */
export const WORD_VECTOR_TABLE_URL = new URL("../../../data/word-vectors.json", import.meta.url);
export const DIMENSION_COUNT = 100;
/** A unit vector's components are stored as multiples of 1 / QUANTIZATION_SCALE. */
export const QUANTIZATION_SCALE = 127;

export interface WordVectorTable {
  /** Most frequent first. */
  words: string[];
  /** Base64 of the words' int8 unit vectors, concatenated in the order of `words`. */
  components: string;
}

export interface WordVectors {
  /** Returns the word's frequency rank in general English, from 0, or null for an unknown word. */
  findRank(word: string): number | null;
  /** Returns the cosine similarity of the two words with these ranks. */
  getSimilarity(leftRank: number, rightRank: number): number;
}

export async function loadWordVectors(): Promise<WordVectors> {
  const json = await readFile(WORD_VECTOR_TABLE_URL, "utf8").catch((cause: unknown) => {
    throw new Error("Cannot read the word vector table. Run `npm run build:vectors`.", { cause });
  });
  const table: WordVectorTable = JSON.parse(json);
  const components = new Int8Array(Buffer.from(table.components, "base64"));
  const ranks = new Map(table.words.map((word, rank) => [word, rank]));

  return {
    findRank: (word) => ranks.get(word) ?? null,
    getSimilarity(leftRank, rightRank) {
      const leftOffset = leftRank * DIMENSION_COUNT;
      const rightOffset = rightRank * DIMENSION_COUNT;
      let dotProduct = 0;
      for (let index = 0; index < DIMENSION_COUNT; index += 1) {
        dotProduct +=
          (components[leftOffset + index] ?? 0) * (components[rightOffset + index] ?? 0);
      }
      return dotProduct / QUANTIZATION_SCALE ** 2;
    },
  };
}
