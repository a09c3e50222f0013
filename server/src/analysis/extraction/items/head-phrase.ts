import { countWords } from "../../layout/text-patterns.ts";
import { countContentWords } from "../../lexicon/formulaic-words.ts";
import {
  CLAUSE_BOUNDARY,
  DANGLING_ENDING,
  PREPOSITION_BOUNDARY,
  SOFT_BOUNDARY,
  WEAK_BOUNDARY,
} from "../../lexicon/item-wording.ts";
import { isFullSentence, isNounPhrase } from "../../lexicon/sentence-shape.ts";
import {
  isFormulaic,
  removeFormulaicWording,
  toSentenceCase,
  trimListEnding,
} from "./plain-text.ts";
import { findCompleteOpening, truncateAtPhrase } from "./truncate-phrase.ts";

const MAX_TITLE_LENGTH = 66;
/** A phrase that can't be shortened well is kept whole up to this length. */
const MAX_UNSHORTENED_LENGTH = 80;
/** A shortened phrase leaves room for the words that mark it as shortened. */
const MAX_SHORTENED_LENGTH = 48;
const MAX_LIST_ENTRY_WORD_COUNT = 5;

const PARENTHESIS_OR_QUOTE_MARK = / ?\([^()]*(?:\)|$)|["“”*]/g;
/** A phrase with one of these can end in a preposition: "work that you are engaged in". */
const RELATIVE_CLAUSE = /\b(?:that|which|who|you|they|we|it)\b/i;
const EXAMPLE_SUFFIX = / \(e\.g\..*\)$/;
/** Openings that make a title without being a noun: "If you drive unlicensed", "Outside Europe". */
const SITUATION_OPENING = /^(?:if|when|while|whilst|where|in|outside|during|after|as an?)\b/i;

/** The opening words of a statement, cut where they still form a phrase. */
interface HeadPhrase {
  text: string;
  /** False when the cut dropped words that narrow the phrase, as in "Theft [from a car]". */
  isComplete: boolean;
}

function removeAsides(text: string): string {
  return text.replace(PARENTHESIS_OR_QUOTE_MARK, "").trim();
}

/** Shortens "money, bank notes, bullion, gold, …" to its first entries. */
function shortenEnumeration(phrase: string): HeadPhrase | null {
  const list = phrase.split(CLAUSE_BOUNDARY, 1)[0] ?? "";
  const entries = list.split(", ").slice(0, -1);
  const keptEntries: string[] = [];
  for (const entry of entries) {
    const isTooLong = [...keptEntries, entry].join(", ").length > MAX_SHORTENED_LENGTH;
    if (
      isTooLong ||
      countWords(entry) > MAX_LIST_ENTRY_WORD_COUNT ||
      DANGLING_ENDING.test(entry) ||
      !isNounPhrase(entry)
    )
      break;
    keptEntries.push(entry);
  }
  const text = keptEntries.join(", ");
  if (keptEntries.length < 2 || countContentWords(text) < 2) return null;

  const isComplete =
    entries.length > keptEntries.length + 1 ||
    (list === phrase && phrase.slice(text.length).search(PREPOSITION_BOUNDARY) < 0);
  return { text: isComplete ? `${text} and more` : text, isComplete };
}

function isTelling(head: string): boolean {
  return countContentWords(head) > 1;
}

function isUsableHead(head: string): boolean {
  return head.length <= MAX_SHORTENED_LENGTH && !isFormulaic(head) && !DANGLING_ENDING.test(head);
}

/** Cuts before the first subordinate clause, or else before the last preposition that fits. */
function cutBeforeNarrowingPhrase(phrase: string): HeadPhrase | null {
  const mainPart = trimListEnding(phrase.split(CLAUSE_BOUNDARY, 1)[0] ?? "");
  const cutAt = (boundary: RegExp): string[] =>
    [...mainPart.matchAll(boundary)].map(({ index }) => mainPart.slice(0, index));
  const heads = [...cutAt(PREPOSITION_BOUNDARY), mainPart].filter(isUsableHead);
  const head =
    [...cutAt(WEAK_BOUNDARY).filter(isUsableHead), ...heads].findLast(isTelling) ?? heads.at(-1);
  return head ? { text: head, isComplete: false } : null;
}

function readPhrase(text: string): HeadPhrase | null {
  const phrase = trimListEnding(text.split(SOFT_BOUNDARY, 1)[0] ?? "");
  const rest = trimListEnding(text.slice(phrase.length));
  const isCutShort =
    text[phrase.length] === ":" ||
    ((rest !== "" || !RELATIVE_CLAUSE.test(phrase)) && DANGLING_ENDING.test(phrase));
  const head =
    phrase.length <= MAX_TITLE_LENGTH && !isCutShort
      ? null
      : (shortenEnumeration(phrase) ?? cutBeforeNarrowingPhrase(phrase));
  const maxLength =
    head && isTelling(head.text) && isNounPhrase(head.text)
      ? MAX_TITLE_LENGTH
      : MAX_UNSHORTENED_LENGTH;
  if (phrase.length <= maxLength && !isCutShort && countContentWords(phrase) > 0) {
    const isSituation = SITUATION_OPENING.test(phrase) && !isFullSentence(phrase);
    return isSituation || isNounPhrase(phrase) ? { text: phrase, isComplete: true } : null;
  }
  return head && isNounPhrase(head.text) ? head : null;
}

/** Returns the words of `statement` that can serve as its title, or null when none can. */
export function findHeadPhrase(statement: string): HeadPhrase | null {
  const phrase = readPhrase(removeFormulaicWording(removeAsides(statement)));
  return phrase && { ...phrase, text: toSentenceCase(phrase.text) };
}

/** Returns the opening words of a statement that has no head phrase. */
export function getOpeningWords(statement: string): string {
  const [phrase = ""] = removeFormulaicWording(removeAsides(statement)).split(SOFT_BOUNDARY, 1);
  const text = isFormulaic(phrase) ? removeAsides(statement) : phrase;
  const words = trimListEnding(findCompleteOpening(text, MAX_TITLE_LENGTH) ?? text);
  if (words.length > MAX_UNSHORTENED_LENGTH) {
    return toSentenceCase(truncateAtPhrase(words, MAX_TITLE_LENGTH));
  }
  return toSentenceCase(words.replace(DANGLING_ENDING, (ending) => `${ending}…`));
}

/** Turns a heading or a row header into a title. */
export function formatName(name: string | null): string | null {
  const text = name && removeAsides(name);
  if (!name || !text) return null;
  if (name.length <= MAX_TITLE_LENGTH && EXAMPLE_SUFFIX.test(name)) return toSentenceCase(name);
  return text.length <= MAX_SHORTENED_LENGTH && isNounPhrase(text)
    ? toSentenceCase(text)
    : (findHeadPhrase(text)?.text ?? null);
}
