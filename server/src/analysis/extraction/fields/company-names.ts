import { GENERIC_NAME_WORDS, NON_NAME_WORDS } from "../../lexicon/insurer-brands.ts";

const MAX_NAME_WORD_COUNT = 8;

const NAME_WORD_PATTERN = /^\(?(?:\p{Lu}|\d+\p{Lu}|\p{Ll}\p{Lu})[\p{L}\d&'’.=-]*\)?[®™]?$/u;
const CONNECTOR_PATTERN = /^(?:&|and|of)$/i;
const CLAUSE_END_PATTERN = /(?:[,;:]|(?<=[\p{L})]{3})\.)$/u;
/** OCR often reads "plc" as "pic". */
const LEGAL_SUFFIX_PATTERN =
  / (?:company|co|corporation|corp|limited|ltd|p[li]c|inc|llc|pty|pte|dac|se|s\.?a|ag|berhad|bhd|sdn|\(pty\))(?![\p{L}-]).*$/iu;
const NON_ALPHANUMERIC_PATTERN = /[^\p{L}\d&]/gu;
const PARENTHESIS_PATTERN = /\([^)]*\)/g;

/** Reads the capitalised name that opens `text`, without its legal form. */
export function readLeadingName(text: string): string | null {
  const words = text.split(" ", MAX_NAME_WORD_COUNT);
  if (words[0]?.toLowerCase() === "the") words.shift();
  const nameWords: string[] = [];
  for (const printedWord of words) {
    const word = printedWord.replace(CLAUSE_END_PATTERN, "");
    if (!isNameWord(word)) break;
    nameWords.push(word);
    if (word !== printedWord) break;
  }
  return toName(nameWords);
}

/** Reads the capitalised name that ends `text`, without its legal form. */
export function readTrailingName(text: string): string | null {
  const words = text.split(" ").slice(-MAX_NAME_WORD_COUNT);
  const boundaryIndex = words.findLastIndex(
    (word) => !isNameWord(word) || CLAUSE_END_PATTERN.test(word),
  );
  return toName(words.slice(boundaryIndex + 1));
}

/** Returns a key that is equal for "Harbour", "HARBOUR Insurance" and "Harbour (UK) Ltd". */
export function getNameKey(name: string): string {
  const words = name.replace(PARENTHESIS_PATTERN, "").split(" ").map(normalizeWord);
  return words.filter((word) => !GENERIC_NAME_WORDS.has(word)).join("");
}

function isNameWord(word: string): boolean {
  return (
    CONNECTOR_PATTERN.test(word) ||
    (NAME_WORD_PATTERN.test(word) && !NON_NAME_WORDS.has(normalizeWord(word)))
  );
}

function toName(words: string[]): string | null {
  const isProperWord = (word: string): boolean =>
    !CONNECTOR_PATTERN.test(word) && !word.startsWith("(");
  const name = words
    .slice(words.findIndex(isProperWord), words.findLastIndex(isProperWord) + 1)
    .join(" ")
    .replace(LEGAL_SUFFIX_PATTERN, "");
  return getNameKey(name).length > 1 ? name : null;
}

function normalizeWord(word: string): string {
  return word.toLowerCase().replace(NON_ALPHANUMERIC_PATTERN, "");
}
