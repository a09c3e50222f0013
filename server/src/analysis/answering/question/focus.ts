import type { Token } from "../../lexicon/tokens.ts";

const QUESTION_WORDS = new Set("what whats who whos how which where".split(" "));
const AUXILIARY_VERBS = new Set("am is are do does can could will would should must".split(" "));
/** Words after an auxiliary verb that show that it comes before its subject. */
const SUBJECT_OPENINGS = new Set("i we you they it he she there that this my our the".split(" "));
/** Words that open a subordinate clause, which ends the focus. */
const SUBORDINATORS = new Set(
  "due if when while whilst after because since as but cos cause once before".split(" "),
);

/**
 * Returns the words that are asked about, without the story around them: "will you pay for a hotel"
 * in "we had a fire, will you pay for a hotel while it is fixed?". Empty when nothing is worded as a question.
 */
export function findFocusTokens(tokens: Token[]): Token[] {
  const startIndex = tokens.findIndex(
    ({ word }, index) =>
      QUESTION_WORDS.has(word) ||
      (AUXILIARY_VERBS.has(word) &&
        (index === 0 || SUBJECT_OPENINGS.has(tokens[index + 1]?.word ?? ""))),
  );
  if (startIndex < 0) return [];
  const endIndex = tokens.findIndex(
    ({ word }, index) => index > startIndex && SUBORDINATORS.has(word),
  );
  return tokens.slice(startIndex, endIndex < 0 ? undefined : endIndex);
}
