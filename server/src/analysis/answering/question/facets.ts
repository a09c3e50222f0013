import { CONCEPTS, getConcept } from "../../lexicon/concepts/concepts.ts";
import { IMPLICIT_CONCEPTS } from "../../lexicon/concepts/implicit-concepts.ts";
import { findConcepts } from "../../lexicon/find-concepts.ts";
import { INTENT_WORDS } from "../../lexicon/intent-cues.ts";
import { isSubjectWord, STOP_WORDS } from "../../lexicon/stop-words.ts";
import type { Token } from "../../lexicon/tokens.ts";
import type { PolicyProfile } from "../../policy.types.ts";
import { getConceptKey } from "../policy-index.ts";
import type { WordVectors } from "../word-vectors.ts";
import type { Facet, ParsedQuestion, SearchTerm } from "./question.types.ts";

export const IMPORTANCE: Record<Facet["kind"], number> = {
  event: 1,
  benefit: 1,
  circumstance: 1,
  administration: 1,
  object: 0.9,
  word: 0.8,
  setting: 0.4,
  implicit: 0.2,
};
export const P = { broader: 0.7, partial: 0.35, rareRank: 8000, minWord: 0.3 };

type Product = Pick<PolicyProfile, "type" | "subtype">;

function appliesToProduct(conceptId: string, product: Product): boolean {
  return getConcept(conceptId).policyTypes?.includes(product.type) ?? true;
}

/** Maps the concepts and all of their broader concepts to their distance in `broader` links. */
function findBroaderConcepts(conceptIds: string[]): Map<string, number> {
  const distances = new Map(conceptIds.map((conceptId) => [conceptId, 0]));
  for (const [conceptId, distance] of distances) {
    for (const broaderId of getConcept(conceptId).broader ?? []) {
      if (!distances.has(broaderId)) distances.set(broaderId, distance + 1);
    }
  }
  return distances;
}

function createLiteralTerms(tokens: Token[]): SearchTerm[] {
  const subjectTokens = tokens.filter((token) => isSubjectWord(token.word));
  const keys = tokens.filter((token) => !STOP_WORDS.has(token.word)).map((token) => token.stem);
  // "Break in" without its stop word is another phrase, so one remaining word is only partial.
  const isComplete = subjectTokens.length > 0 && (tokens.length === 1 || keys.length > 1);
  const partialTerms = subjectTokens.map(({ stem }): SearchTerm => ({
    keys: [stem],
    relation: "partial",
    strength: P.partial,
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
      strength: P.broader ** distance,
    }));
  return {
    text: tokens.map((token) => token.word).join(" "),
    kind,
    conceptIds,
    importance: IMPORTANCE[kind],
    terms: [...createLiteralTerms(tokens), ...conceptTerms],
  };
}

/** A word outside the lexicon matters more the rarer it is in general English. */
function createWordFacet(token: Token, wordVectors: WordVectors): Facet {
  const isNumber = !Number.isNaN(Number(token.word));
  const rank = isNumber ? 0 : (wordVectors.findRank(token.word) ?? P.rareRank);
  const rarity = Math.min(1, Math.sqrt(rank / P.rareRank));
  return {
    text: token.word,
    kind: "word",
    conceptIds: [],
    importance: IMPORTANCE.word * Math.max(P.minWord, rarity),
    terms: createLiteralTerms([token]),
  };
}

function findStatedFacets(tokens: Token[], product: Product, wordVectors: WordVectors): Facet[] {
  const matches = findConcepts(tokens, "question", product.type);
  return tokens.flatMap((token, index) => {
    const startingMatches = matches.filter((match) => match.startIndex === index);
    if (startingMatches.length > 0) {
      const phraseTokens = tokens.slice(index, startingMatches[0]?.endIndex);
      const conceptIds = [...new Set(startingMatches.map((match) => match.value))];
      const isFiller = phraseTokens.length === 1 && !isSubjectWord(token.word);
      return isFiller ? [] : [createConceptFacet(conceptIds, phraseTokens, product)];
    }
    const isInPhrase = matches.some((match) => match.startIndex < index && index < match.endIndex);
    return !isInPhrase && isSubjectWord(token.word) ? [createWordFacet(token, wordVectors)] : [];
  });
}

function findImpliedFacets(facets: Facet[], product: Product): Facet[] {
  const statedIds = facets.flatMap((facet) => facet.conceptIds);
  const mentioned = findBroaderConcepts(statedIds);
  return [...CONCEPTS]
    .filter(([, { impliedBy }]) => impliedBy?.some((pair) => pair.every((id) => mentioned.has(id))))
    .filter(([conceptId]) => !statedIds.includes(conceptId) && appliesToProduct(conceptId, product))
    .map(([conceptId]) => createConceptFacet([conceptId], [], product));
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
  return mergeRepeatedFacets([...facets, ...findImpliedFacets(facets, product)]);
}
