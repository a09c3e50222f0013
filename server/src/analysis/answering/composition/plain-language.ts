import { capitalize, trimListEnding } from "../../extraction/items/plain-text.ts";
import { JARGON_EXPLANATIONS, replaceFormalPhrases } from "../../lexicon/jargon.ts";
import { restoreProperNouns } from "../../lexicon/proper-nouns.ts";
import { buildAlternation } from "../../regular-expressions.ts";
import { SPELLED_OUT_NUMBER } from "../figures.ts";
import { convertToThirdPerson } from "./third-person.ts";

/** A term that ends its noun phrase, so that an explanation in brackets can follow it. */
const JARGON_TERM = new RegExp(
  `(?<![“-]|\\bin )\\b${buildAlternation(Object.keys(JARGON_EXPLANATIONS))}(?=[.,;]| (?:of|or|and|if|for|is|to|from|after|at|on)\\b)`,
  "g",
);
/** A capital that marks a defined term or emphasis. "Section 4" and acronyms keep theirs. */
const EMPHASISED_WORD =
  /\b(?!(?:Section|Part|Coverage|Plan) [A-Z\d])[A-Z][a-z]+\b|(?<!(?:Section|Part|Coverage|Plan) )\bA(?= \w\w)|\b(?:[A-Z]{6,}|OR|AND|NOT|ONLY|YOU|YOUR|WE|OUR)\b/g;
const DECORATION = /["“”*†^✓✗]|(?<!\w)['‘](?=\w)|(?<=[^s\s])['’](?!\w)/g;
const INSURER_TITLE = /\b[Tt]he Company\b/g;
const LOWER_CASE_OR_DIGIT = /[a-z\d]/;
const MIN_UPPER_CASE_LENGTH = 5;

/** Removes decoration and the capitals that mark emphasis or a defined term. */
export function toLowerCaseText(text: string): string {
  const bareText = trimListEnding(
    text.replace(DECORATION, "").replace(INSURER_TITLE, "the insurer").replace(/\s+/g, " ").trim(),
  );
  const isUpperCase =
    bareText.length >= MIN_UPPER_CASE_LENGTH && !LOWER_CASE_OR_DIGIT.test(bareText);
  return isUpperCase
    ? bareText.toLowerCase()
    : bareText.replace(EMPHASISED_WORD, (word) => word.toLowerCase());
}

/**
 * Fits a policy's words into a sentence of ours. It only swaps words for equivalents and never
 * removes one, so negations, qualifiers and figures are all kept.
 */
export function toPlainLanguage(text: string): string {
  const plainText = replaceFormalPhrases(toLowerCaseText(text).replace(SPELLED_OUT_NUMBER, "$1$2"));
  return restoreProperNouns(convertToThirdPerson(plainText));
}

export function toSentence(text: string): string {
  return `${capitalize(text)}.`;
}

/** Explains, in brackets, the first jargon term of `text` that is not among `knownTerms`. */
export function explainJargon(text: string, knownTerms: string): string {
  const match = [...text.matchAll(JARGON_TERM)].find(([term]) => !knownTerms.includes(term));
  if (!match) return text;
  const endOffset = match.index + match[0].length;
  return `${text.slice(0, endOffset)} (${JARGON_EXPLANATIONS[match[0]]})${text.slice(endOffset)}`;
}
