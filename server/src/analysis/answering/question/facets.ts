import {
  appliesToPolicyType,
  CONCEPTS,
  findBroaderConcepts,
  getConcept,
} from "../../lexicon/concepts/concepts.ts";
import { IMPLICIT_CONCEPTS } from "../../lexicon/concepts/implicit-concepts.ts";
import { findConcepts } from "../../lexicon/find-concepts.ts";
import { INTENT_CONCEPTS, INTENT_WORDS } from "../../lexicon/intent-cues.ts";
import { splitPhrases } from "../../lexicon/phrase-list.ts";
import { createPhraseMatcher } from "../../lexicon/phrase-matcher.ts";
import { BACKGROUND_WORDS, IDIOMS, isSubjectWord, STOP_WORDS } from "../../lexicon/stop-words.ts";
import type { Token } from "../../lexicon/tokens.ts";
import type { PolicyProfile } from "../../policy.types.ts";
import { getConceptKey } from "../policy-index.ts";
import type { WordVectors } from "../word-vectors.ts";
import { findFocusTokens } from "./focus.ts";
import type { Facet, ParsedQuestion, SearchTerm } from "./question.types.ts";
import { getWordRarity } from "./word-rarity.ts";

/** A circumstance weighs most, because it is what an exclusion turns on. */
const IMPORTANCE: Record<Facet["kind"], number> = {
  event: 1,
  benefit: 1,
  circumstance: 1.2,
  administration: 0.8,
  object: 0.9,
  word: 0.9,
  setting: 0.4,
  implicit: 0.2,
};
/** An implied concept is a guess from two other words, so it counts for less than a stated one. */
const IMPLIED_IMPORTANCE_RATIO = 0.75;
/** Applied once for each step to a broader concept. */
const BROADER_STRENGTH = 0.6;
/** The strength of one word of a phrase. */
const PARTIAL_STRENGTH = 0.35;
const MIN_WORD_RARITY = 0.3;

/** Settings that any question about an amount mentions, so they don't narrow it. */
const MONEY_CONCEPTS = ["payout", "paying", "money", "claim"];

const NUMBER_OR_LETTER = /^(?:[\d.]+|\w)$/;

const idiomMatcher = createPhraseMatcher([{ phrases: splitPhrases(IDIOMS), value: null }]);
const IMPLIED_CONCEPTS = [...CONCEPTS].filter(([, { impliedBy }]) => impliedBy !== undefined);

type Product = Pick<PolicyProfile, "type" | "subtype">;

/** True when the facet can be what a question is about, and is not only its background. */
export function isSubjectFacet(facet: Facet): boolean {
  return facet.kind !== "setting" && facet.kind !== "implicit";
}

function createLiteralTerms(tokens: Token[]): SearchTerm[] {
  const subjectTokens = tokens.filter((token) => isSubjectWord(token.word));
  const keys = tokens.filter((token) => !STOP_WORDS.has(token.word)).map((token) => token.stem);
  // "Break in" without its stop word is another phrase, so one remaining word is only partial.
  const isComplete = subjectTokens.length > 0 && (tokens.length === 1 || keys.length > 1);
  const partialTerms = subjectTokens.map(({ stem }): SearchTerm => ({
    keys: [stem],
    relation: "partial",
    strength: PARTIAL_STRENGTH,
  }));
  return [
    ...(isComplete ? [{ keys, relation: "literal", strength: 1 } as const] : []),
    ...(tokens.length > 1 ? partialTerms : []),
  ];
}

function createConceptFacet(conceptIds: string[], tokens: Token[], product: Product): Facet {
  const implicitIds = IMPLICIT_CONCEPTS[product.subtype ?? product.type];
  const kinds = conceptIds.map((conceptId) => getConcept(conceptId).kind);
  const kind = conceptIds.some((conceptId) => implicitIds.includes(conceptId))
    ? "implicit"
    : kinds.reduce((best, next) => (IMPORTANCE[next] > IMPORTANCE[best] ? next : best));
  const conceptTerms = [...findBroaderConcepts(conceptIds)]
    .filter(([conceptId, distance]) => distance === 0 || !implicitIds.includes(conceptId))
    .map(([conceptId, distance]): SearchTerm => ({
      keys: [getConceptKey(conceptId)],
      relation: distance === 0 ? "concept" : "broader",
      strength: BROADER_STRENGTH ** distance,
    }));
  return {
    text: tokens.map((token) => token.word).join(" "),
    kind,
    conceptIds,
    isFocus: false,
    importance: IMPORTANCE[kind] * (tokens.length > 0 ? 1 : IMPLIED_IMPORTANCE_RATIO),
    terms: [...createLiteralTerms(tokens), ...conceptTerms],
  };
}

function createWordFacet(token: Token, wordVectors: WordVectors): Facet {
  const facet = {
    text: token.word,
    conceptIds: [],
    isFocus: false,
    terms: createLiteralTerms([token]),
  };
  if (NUMBER_OR_LETTER.test(token.word) || BACKGROUND_WORDS.has(token.word)) {
    return { ...facet, kind: "setting", importance: IMPORTANCE.word * MIN_WORD_RARITY };
  }
  // A word outside the lexicon matters more the rarer it is in general English.
  const rarity = getWordRarity(token.word, wordVectors);
  const importance = IMPORTANCE.word * Math.max(MIN_WORD_RARITY, rarity);
  // "Windscreen" is still an object when it is put to a health policy, whose lexicon lacks it.
  const [foreignMatch] = rarity === 1 ? findConcepts([token], "policy", null) : [];
  return {
    ...facet,
    kind: foreignMatch ? getConcept(foreignMatch.value).kind : "word",
    importance,
  };
}

/** Drops the tokens of each idiom, unless it is part of a concept's phrase: "chip in for petrol". */
function removeIdioms(tokens: Token[], product: Product): Token[] {
  const idioms = idiomMatcher
    .findMatches(tokens)
    .filter(({ startIndex, endIndex }) =>
      findConcepts(tokens, "question", product.type).every(
        (concept) => concept.startIndex > startIndex || concept.endIndex < endIndex,
      ),
    );
  return tokens.filter((_, index) =>
    idioms.every(({ startIndex, endIndex }) => index < startIndex || index >= endIndex),
  );
}

function findStatedFacets(
  questionTokens: Token[],
  product: Product,
  wordVectors: WordVectors,
): Facet[] {
  const tokens = removeIdioms(questionTokens, product);
  const matches = findConcepts(tokens, "question", product.type);
  const focusTokens = findFocusTokens(tokens);
  return tokens.flatMap((token, index) => {
    const isFocus = focusTokens.includes(token);
    const startingMatches = matches.filter((match) => match.startIndex === index);
    if (startingMatches.length > 0) {
      const phraseTokens = tokens.slice(index, startingMatches[0]?.endIndex);
      const conceptIds = [...new Set(startingMatches.map((match) => match.value))];
      const isFiller = phraseTokens.length === 1 && !isSubjectWord(token.word);
      return isFiller
        ? []
        : [{ ...createConceptFacet(conceptIds, phraseTokens, product), isFocus }];
    }
    const isInPhrase = matches.some((match) => match.startIndex < index && index < match.endIndex);
    return !isInPhrase && isSubjectWord(token.word)
      ? [{ ...createWordFacet(token, wordVectors), isFocus }]
      : [];
  });
}

function findImpliedFacets(facets: Facet[], product: Product): Facet[] {
  const statedIds = facets.flatMap((facet) => facet.conceptIds);
  const mentioned = findBroaderConcepts(statedIds);
  return IMPLIED_CONCEPTS.filter(([, { impliedBy }]) =>
    impliedBy?.some((pair) => pair.every((id) => mentioned.has(id))),
  )
    .filter(
      ([conceptId]) =>
        !statedIds.includes(conceptId) && appliesToPolicyType(conceptId, product.type),
    )
    .map(([conceptId]) => createConceptFacet([conceptId], [], product));
}

/** Returns the concept that the intent stands for. A limit is the overall one unless a subject is named. */
function findIntentFacets({ intent }: ParsedQuestion, facets: Facet[], product: Product): Facet[] {
  const conceptId = INTENT_CONCEPTS[intent];
  const isReplaced =
    (intent === "limit" || intent === "price") &&
    facets.some(
      (facet) =>
        isSubjectFacet(facet) ||
        (facet.kind === "setting" && facet.conceptIds.some((id) => !MONEY_CONCEPTS.includes(id))),
    );
  return conceptId && !isReplaced ? [createConceptFacet([conceptId], [], product)] : [];
}

function removeOverriddenFacets(facets: Facet[]): Facet[] {
  const overriddenIds = facets
    .flatMap((facet) => facet.conceptIds)
    .flatMap((conceptId) => getConcept(conceptId).overrides ?? []);
  return facets.filter(
    ({ conceptIds }) =>
      conceptIds.length === 0 || conceptIds.some((id) => !overriddenIds.includes(id)),
  );
}

/** Merges facets of one concept, so that "nicked" and "stolen" in one question count once. */
function mergeRepeatedFacets(facets: Facet[]): Facet[] {
  const facetsByKey = new Map<string, Facet>();
  for (const facet of facets) {
    const key = facet.conceptIds.join() || facet.text;
    const earlier = facetsByKey.get(key);
    facetsByKey.set(
      key,
      earlier ? { ...earlier, terms: [...earlier.terms, ...facet.terms] } : facet,
    );
  }
  return [...facetsByKey.values()];
}

/** Splits a question into the things that it mentions, as they are meant for this product. */
export function buildFacets(
  question: ParsedQuestion,
  product: Product,
  wordVectors: WordVectors,
): Facet[] {
  const intentWords = INTENT_WORDS[question.intent]?.split(" ") ?? [];
  const isIntentPhrase = ({ text }: Facet): boolean => {
    const words = text.split(" ").filter(isSubjectWord);
    return words.length > 0 && words.every((word) => intentWords.includes(word));
  };
  const ownFacets = findStatedFacets(question.tokens, product, wordVectors).filter(
    (facet) => !isIntentPhrase(facet),
  );
  // "What about my laptop?" replaces the previous question's object and keeps its event.
  const inheritedFacets = findStatedFacets(question.inheritedTokens, product, wordVectors).filter(
    (inherited) => ownFacets.every((facet) => facet.kind !== inherited.kind),
  );
  const facets = [...ownFacets, ...inheritedFacets];
  const allFacets = removeOverriddenFacets([...facets, ...findImpliedFacets(facets, product)]);
  return mergeRepeatedFacets([...allFacets, ...findIntentFacets(question, facets, product)]);
}

/** Returns the words that a follow-up question inherits, or null when there is no subject. */
export function describeSubject(facets: Facet[]): string | null {
  const intentConceptIds = Object.values(INTENT_CONCEPTS);
  const phrases = facets
    .filter((facet) => isSubjectFacet(facet) || facet.kind !== "word")
    .filter(
      ({ text, conceptIds }) =>
        text !== "" && !conceptIds.some((id) => intentConceptIds.includes(id)),
    )
    .map((facet) => facet.text);
  return phrases.join(", ") || null;
}
