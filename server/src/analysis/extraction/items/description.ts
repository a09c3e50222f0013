import { countContentWords } from "../../lexicon/formulaic-words.ts";
import { CROSS_REFERENCE, QUALIFIER } from "../../lexicon/item-wording.ts";
import { isFullSentence } from "../../lexicon/sentence-shape.ts";
import { splitSentenceTexts } from "../clauses/sentences.ts";
import { isFormulaic, removeFormulaicWording, removePromise } from "./plain-text.ts";

const MIN_DESCRIPTION_LENGTH = 25;
/** A longer text always adds something to its title. */
const MAX_REDUNDANT_LENGTH = 160;

/** Text that reads on its own after the title that it follows. */
const DETACHABLE_TAIL =
  /^(?:[\s.,;*]*$|\s*[:;–—(.-]|\s+[A-Z$£€]|,?\s+(?:including|such as|for example|unless|except|excluding|other than|apart from|but|provided|as long as|up to|if|when|while|whilst|where)\b)/;
/** A preposition or a participle, which goes on from a title without an ellipsis. */
const MODIFIER_TAIL =
  /^,? (?:for|in|on|at|by|to|from|with|without|within|after|before|during|following|through|due to|as a|not|\w+(?:ed|ing) (?:by|to|from|in|out of|or))\b/;
/** A promise that starts like this says the opposite of the title, so the detail keeps it. */
const CONTRAST_OPENING = /^(?:but|however|excluding)\b/i;
const LIST_TAIL = /^(?:, (?:or |and )?| or )/;
const TITLE_AFFIX = /^some (?:claims for )?|(?: and more|…)$/g;
const LINKING_VERB = /^ (?:is defined as|is|are|means|provides):? /;
/** A title leaves out a parenthesis between its words. */
const EARLY_PARENTHESIS = /^([^(]{1,50}) \((?!but|unless|except|other than|not|only)[^()]*\)/;
const LEADING_PUNCTUATION = /^[\s:;,.*–—-]+/;
const LEADING_PARENTHESIS = /^\(([^()]*)\)(?:\.?$|:)/;
const FIGURE_OR_CONDITION = /\d|\b(?:if|when|where)\b/i;
const DIGIT = /\d/;

/** Returns what follows `titleWords` when nothing but formulaic words precede them. */
function findTail(statement: string, titleWords: string): string | null {
  const titleOffset = statement.toLowerCase().indexOf(titleWords);
  const opening = statement.slice(0, titleOffset);
  if (titleOffset < 0 || !isFormulaic(opening) || FIGURE_OR_CONDITION.test(opening)) return null;
  return statement.slice(titleOffset + titleWords.length);
}

/** Looks for a title that was made by rewriting the opening of `text`. */
function findRewrittenTail(text: string, titleWords: string): string | null {
  if (!text.includes(titleWords.split(" ").at(-1) ?? "")) return null;
  return findTail(removeFormulaicWording(text.replace(EARLY_PARENTHESIS, "$1")), titleWords);
}

function removeTitle(text: string, title: string): string {
  const statement = removePromise(text);
  const titleWords = title.toLowerCase().replace(TITLE_AFFIX, "");
  const tail = findTail(statement, titleWords) ?? findRewrittenTail(text, titleWords);
  if (tail === null) return statement;
  const words = tail.replace(LEADING_PUNCTUATION, "");
  if (title.endsWith("…")) return `…${words}`;
  if (DETACHABLE_TAIL.test(tail)) {
    const rest = words.replace(LEADING_PARENTHESIS, "$1:");
    return CONTRAST_OPENING.test(rest) ? rest : removePromise(rest);
  }
  if (LINKING_VERB.test(tail)) return tail.replace(LINKING_VERB, "");
  if (MODIFIER_TAIL.test(tail)) return words;
  if (LIST_TAIL.test(tail) && !isFullSentence(words)) return tail.replace(LIST_TAIL, "Also ");
  return tail.startsWith(" ") && titleWords.includes(" ") ? `…${words}` : statement;
}

/** Keeps the first sentence that says something, and the later ones that qualify it. */
function selectSentences(text: string): string {
  return splitSentenceTexts(text).reduce((kept, sentence) => {
    const isNeeded = kept.length < MIN_DESCRIPTION_LENGTH && !CROSS_REFERENCE.test(sentence);
    return isNeeded || QUALIFIER.test(sentence) ? `${kept} ${sentence}` : kept;
  });
}

/** Returns what `text` adds to `title`. It is empty when the title says it all. */
export function getDescription(text: string, title: string): string {
  const rest = removeTitle(text, title);
  if (rest.length > MAX_REDUNDANT_LENGTH) return selectSentences(rest);
  const wordCount = countContentWords(rest);
  const addsNothing =
    wordCount === 0 ||
    (wordCount === countContentWords(title) && rest.toLowerCase().includes(title.toLowerCase()));
  return addsNothing && !DIGIT.test(rest) && !QUALIFIER.test(rest) ? "" : selectSentences(rest);
}
