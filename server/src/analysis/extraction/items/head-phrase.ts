import { DANGLING_ENDING, NARROWING_BOUNDARY, SOFT_BOUNDARY } from "../../lexicon/item-wording.ts";
import {
  countContentWords,
  removeFormulaicOpening,
  toSentenceCase,
  trimListEnding,
} from "./plain-text.ts";

export const MAX_TITLE_LENGTH = 64;
const MAX_LIST_ENTRY_WORD_COUNT = 4;
const MAX_LIST_TITLE_LENGTH = 48;

const PARENTHESIS_OR_QUOTE_MARK = / ?\([^()]*(?:\)|$)|["“”*]/g;
const LIST_SEPARATOR = /, (?:and |or )?| (?:and\/or|and|or) /;
const LOSS_OR_DAMAGE = /^loss(?: of)?,? (?:or|and) damage (?:to or of|to)\b/i;

/** The opening words of a statement, cut where they still form a phrase. */
export interface HeadPhrase {
  text: string;
  /** False when the cut dropped words that narrow the phrase, as in "Theft [from a car]". */
  isComplete: boolean;
}

function createHeadPhrase(text: string, isComplete: boolean): HeadPhrase | null {
  return countContentWords(text) > 0 ? { text: toSentenceCase(text), isComplete } : null;
}

/** Shortens "money, bank notes, bullion, gold, …" to its first entries. */
function shortenEnumeration(phrase: string): HeadPhrase | null {
  const entries = phrase.split(", ");
  const longEntryIndex = entries.findIndex(
    (entry) => entry.split(" ").length > MAX_LIST_ENTRY_WORD_COUNT,
  );
  const shortEntries = entries.slice(0, longEntryIndex < 0 ? entries.length : longEntryIndex);
  while (shortEntries.join(", ").length > MAX_LIST_TITLE_LENGTH) shortEntries.pop();
  const text = shortEntries.join(", ");
  if (shortEntries.length < 2 || DANGLING_ENDING.test(text) || countContentWords(text) < 2)
    return null;
  const isPlainList = phrase
    .split(LIST_SEPARATOR)
    .every((entry) => entry.split(" ").length <= MAX_LIST_ENTRY_WORD_COUNT);
  return createHeadPhrase(`${text} and more`, isPlainList);
}

function cutBeforeNarrowingPhrase(phrase: string): HeadPhrase | null {
  const boundary = [...phrase.slice(0, 2 * MAX_TITLE_LENGTH).matchAll(NARROWING_BOUNDARY)].find(
    ({ index }) => index <= MAX_TITLE_LENGTH && countContentWords(phrase.slice(0, index)) >= 2,
  );
  if (!boundary) return null;
  return createHeadPhrase(phrase.slice(0, boundary.index).replace(DANGLING_ENDING, ""), false);
}

export function findHeadPhrase(statement: string): HeadPhrase | null {
  const text = removeFormulaicOpening(
    statement.replace(PARENTHESIS_OR_QUOTE_MARK, "").trim(),
  ).replace(LOSS_OR_DAMAGE, "Damage to");
  const phrase = trimListEnding(text.split(SOFT_BOUNDARY, 1)[0] ?? "");
  if (phrase.length <= MAX_TITLE_LENGTH) {
    const trimmed = phrase.replace(DANGLING_ENDING, "");
    const endsSentence = phrase.length === trimListEnding(text).length && !text.endsWith(":");
    return endsSentence
      ? createHeadPhrase(phrase, true)
      : createHeadPhrase(trimmed, trimmed === phrase && text[phrase.length] !== ":");
  }
  return shortenEnumeration(phrase) ?? cutBeforeNarrowingPhrase(phrase);
}
