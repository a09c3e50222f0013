import { splitSentenceTexts } from "../../extraction/clauses/sentences.ts";
import { INTENT_WORDS } from "../../lexicon/intent-cues.ts";
import { isFullSentence } from "../../lexicon/sentence-shape.ts";
import { isSubjectWord } from "../../lexicon/stop-words.ts";
import { buildAlternation } from "../../regular-expressions.ts";
import { findChildren } from "../clause-relations.ts";
import { type Definition, findDefinitions } from "../defined-terms.ts";
import type { Search } from "../retrieval/retrieval.types.ts";
import type { Draft } from "./composition.types.ts";
import { createFactDraft } from "./field-drafts.ts";
import { toPlainLanguage } from "./plain-language.ts";
import { createSources } from "./sources.ts";

const MAX_MEANING_WORD_COUNT = 50;
const DEFINING_VERB =
  /^[\s"”’':–—-]*(?:(?:this |it )?(?:shall mean|means?|refers? to|is defined as|is|are)\b:?)?\s*/i;

/** Returns the definition of the term that makes up the whole subject of the question. */
function findAskedDefinition({ question: { tokens }, index }: Search): Definition | undefined {
  const intentWords = INTENT_WORDS.definition?.split(" ") ?? [];
  return findDefinitions(tokens, index.definitions).find(({ startIndex, endIndex }) =>
    tokens
      .toSpliced(startIndex, endIndex - startIndex)
      .every(({ word }) => !isSubjectWord(word) || intentWords.includes(word)),
  )?.value;
}

/** Returns the words after "Term means", when they are the whole definition and short. */
function readMeaning({ clause }: Definition, search: Search): string | null {
  const [sentence = ""] = splitSentenceTexts(clause.quote.text);
  const openingTerm = new RegExp(`^["“‘']?${buildAlternation([clause.definedTerm ?? ""])}`, "i");
  const meaning = sentence.replace(openingTerm, "").replace(DEFINING_VERB, "");
  const isUsable =
    meaning !== "" &&
    !meaning.endsWith(":") &&
    !isFullSentence(meaning) &&
    findChildren(clause, search.index).length === 0 &&
    meaning.split(" ").length <= MAX_MEANING_WORD_COUNT;
  return isUsable ? toPlainLanguage(meaning) : null;
}

export function draftDefinition(search: Search): Draft | null {
  const definition = findAskedDefinition(search);
  if (!definition) return null;
  const { clause } = definition;
  const term = `“${toPlainLanguage(definition.term)}”`;
  const meaning = readMeaning(definition, search);
  const termClauses = search.index.clauses.filter(
    (other) => other.definedTerm === clause.definedTerm,
  );
  const hasMore = termClauses.length > 1 || splitSentenceTexts(clause.quote.text).length > 1;
  const sentences = meaning
    ? [
        `in ${search.policyLabel}, ${term} means ${meaning}`,
        ...(hasMore ? ["the quote has the rest of the definition"] : []),
      ]
    : [`${search.policyLabel} has its own definition of ${term}, on page ${clause.quote.page}`];
  return createFactDraft(
    sentences,
    createSources(termClauses.slice(0, 2), termClauses, search.index),
  );
}
