import { splitSentenceTexts } from "../../extraction/clauses/sentences.ts";
import { INTENT_WORDS } from "../../lexicon/intent-cues.ts";
import { JARGON_EXPLANATIONS } from "../../lexicon/jargon.ts";
import { createPhraseMatcher, type PhraseMatch } from "../../lexicon/phrase-matcher.ts";
import { isFullSentence } from "../../lexicon/sentence-shape.ts";
import { isSubjectWord } from "../../lexicon/stop-words.ts";
import type { Token } from "../../lexicon/tokens.ts";
import { buildAlternation } from "../../regular-expressions.ts";
import { findChildren } from "../clause-relations.ts";
import { type Definition, findDefinitions } from "../defined-terms.ts";
import type { Search } from "../retrieval/retrieval.types.ts";
import { draftFromClauses } from "./clause-draft.ts";
import type { Draft } from "./composition.types.ts";
import { createFactDraft } from "./field-drafts.ts";
import { toLowerCaseText, toPlainLanguage } from "./plain-language.ts";
import { createSources } from "./sources.ts";

const MAX_MEANING_WORD_COUNT = 50;
const DEFINING_VERB =
  /^[\s"”’':–—-]*(?:(?:this |it )?(?:shall mean|means?|refers? to|is defined as|is|are)\b:?)?\s*/i;

const jargonMatcher = createPhraseMatcher(
  Object.keys(JARGON_EXPLANATIONS).map((term) => ({ phrases: [term], value: term })),
);

/** Returns the value of the match that makes up the whole subject of the question. */
function findAskedTerm<Value>(matches: PhraseMatch<Value>[], tokens: Token[]): Value | undefined {
  const intentWords = INTENT_WORDS.definition?.split(" ") ?? [];
  return matches.find(({ startIndex, endIndex }) =>
    tokens
      .toSpliced(startIndex, endIndex - startIndex)
      .every(({ word }) => !isSubjectWord(word) || intentWords.includes(word)),
  )?.value;
}

/** Explains jargon that the policy uses without defining it. */
function draftUndefinedTerm(search: Search): Draft | null {
  const { tokens } = search.question;
  const term = findAskedTerm(jargonMatcher.findLongestMatches(tokens), tokens);
  const draft = draftFromClauses(search);
  if (!draft || !term) return draft;
  return createFactDraft(
    [`${search.policyLabel} uses “${term}”, which usually means ${JARGON_EXPLANATIONS[term]}`],
    draft.sources,
  );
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
  const { tokens } = search.question;
  const definition = findAskedTerm(findDefinitions(tokens, search.index.definitions), tokens);
  if (!definition) return draftUndefinedTerm(search);
  const { clause } = definition;
  const term = `“${toLowerCaseText(definition.term)}”`;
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
