import { createTableMatcher } from "../../lexicon/phrase-list.ts";
import { tokenizeText } from "../../lexicon/tokens.ts";

const WORD_PATTERN = /^[a-z]{2}/;

export interface LabelMeanings<Meaning> {
  has(...anyOf: Meaning[]): boolean;
  /** Words that the table doesn't list. They usually narrow the label to one part of the policy. */
  unknownWordCount: number;
}

/** Builds a function that looks up the phrases of a label, given as one or more texts, in `table`. */
export function createLabelReader<Meaning extends string>(
  table: Record<Meaning, string[]>,
): (...texts: (string | undefined)[]) => LabelMeanings<Meaning> {
  const matcher = createTableMatcher(table);
  return (...texts) => {
    const meanings = new Set<Meaning>();
    let unknownWordCount = 0;
    for (const text of texts) {
      const tokens = tokenizeText(text ?? "");
      const isUnknown = tokens.map((token) => WORD_PATTERN.test(token.word));
      for (const { value, startIndex, endIndex } of matcher.findLongestMatches(tokens)) {
        meanings.add(value);
        isUnknown.fill(false, startIndex, endIndex);
      }
      unknownWordCount += isUnknown.filter(Boolean).length;
    }
    return { has: (...anyOf) => anyOf.some((meaning) => meanings.has(meaning)), unknownWordCount };
  };
}
