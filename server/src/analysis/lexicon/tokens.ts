import { stemmer } from "stemmer";
import type { TextRange } from "../quote.types.ts";
import { BASE_FORMS, STEM_OVERRIDES } from "./word-forms.ts";

/** A word or number. Its range is relative to the tokenized text. */
export interface Token extends TextRange {
  /** Lower case, without accents, thousands separators or a possessive ending. */
  word: string;
  stem: string;
}

const MAX_CACHED_WORD_COUNT = 50_000;

const WORD_OR_NUMBER = /[A-Za-zÀ-ÖØ-öø-ÿ]+(?:['’][A-Za-z]{1,2}\b)?|\d+(?:[,.]\d+)*/g;
const ACCENTS_AND_COMMAS = /[\u0300-\u036f,]/g;
const APOSTROPHE = /['’]/;
const INFLECTION = /(?:ie[sd]|e[sd]?|ings?|e?ly|(?<![aeou])y|(?<![su])s)$/;
const DOUBLED_LAST_LETTER = /(?<=(.))\1$/;
const BRITISH_ISE_SUFFIX = /(?<=[a-z]{4})is(?=(?:e|ed|es|ing|ations?)$)/;

/** The verb of each negative contraction, keyed by its spelling without an apostrophe. */
const NEGATED_VERBS: ReadonlyMap<string, string> = new Map([
  ["cannot", "can"],
  ["cant", "can"],
  ["shant", "shall"],
  ["wont", "will"],
  ..."are could did do does had has have is must should was were would"
    .split(" ")
    .map((verb) => [`${verb}nt`, verb] as const),
]);

type WordForm = Pick<Token, "word" | "stem">;

const wordFormCache = new Map<string, WordForm[]>();

/** Stems a lower-case word. Irregular forms and British and American spellings share a stem. */
export function stemWord(word: string): string {
  const baseForm = BASE_FORMS.get(word) ?? word;
  return STEM_OVERRIDES.get(baseForm) ?? stemmer(baseForm.replace(BRITISH_ISE_SUFFIX, "iz"));
}

/** Removes a plural, tense or adverb ending. Unlike a stem, the result keeps "-ive" and "-ation". */
export function removeInflection(word: string): string {
  const baseForm = (BASE_FORMS.get(word) ?? word).replace(BRITISH_ISE_SUFFIX, "iz");
  return baseForm.replace(INFLECTION, "").replace(DOUBLED_LAST_LETTER, "");
}

function splitContraction(printedWord: string): string[] {
  const normalizedWord = printedWord.toLowerCase().normalize("NFD").replace(ACCENTS_AND_COMMAS, "");
  const [word = "", ending = ""] = normalizedWord.split(APOSTROPHE);
  const negatedVerb = NEGATED_VERBS.get(word + ending);
  return negatedVerb ? [negatedVerb, "not"] : [word];
}

function getWordForms(printedWord: string): WordForm[] {
  let forms = wordFormCache.get(printedWord);
  if (!forms) {
    if (wordFormCache.size >= MAX_CACHED_WORD_COUNT) wordFormCache.clear();
    forms = splitContraction(printedWord).map((word) => ({ word, stem: stemWord(word) }));
    wordFormCache.set(printedWord, forms);
  }
  return forms;
}

/**
 * Splits text into words and numbers, and drops punctuation and symbols. A hyphen separates words.
 * A negative contraction gives two tokens with one range: "won't" is "will" and "not".
 */
export function tokenizeText(text: string): Token[] {
  const tokens: Token[] = [];
  for (const { 0: printedWord, index: startOffset } of text.matchAll(WORD_OR_NUMBER)) {
    const endOffset = startOffset + printedWord.length;
    for (const { word, stem } of getWordForms(printedWord)) {
      tokens.push({ word, stem, startOffset, endOffset });
    }
  }
  return tokens;
}
