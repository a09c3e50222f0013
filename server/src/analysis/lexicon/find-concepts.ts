import type { PolicyType } from "../policy.types.ts";
import { CONCEPTS } from "./concepts/concepts.ts";
import { splitPhrases } from "./phrase-list.ts";
import { createPhraseMatcher, type PhraseMatch, type PhraseMatcher } from "./phrase-matcher.ts";
import { DETERMINERS } from "./stop-words.ts";
import type { Token } from "./tokens.ts";

/** A policy is searched for concepts' terms, and a question also for their everyday triggers. */
type TextSource = "policy" | "question";

interface ConceptPhrase {
  conceptId: string;
  /** Set when the phrase is one word that must not be matched by its stem. */
  exactWord: string | null;
}

const EXACT_WORD_PREFIX = "=";

const matcherCache = new Map<string, PhraseMatcher<ConceptPhrase>>();

function buildMatcher(source: TextSource, policyType: PolicyType): PhraseMatcher<ConceptPhrase> {
  const entries = [...CONCEPTS]
    .filter(([, concept]) => concept.policyTypes?.includes(policyType) ?? true)
    .flatMap(([conceptId, { terms, triggers = "" }]) =>
      splitPhrases(source === "question" ? `${terms},${triggers}` : terms).map((phrase) => ({
        phrases: [phrase],
        value: {
          conceptId,
          exactWord: phrase.startsWith(EXACT_WORD_PREFIX) ? phrase.slice(1) : null,
        },
      })),
    );
  return createPhraseMatcher(entries, DETERMINERS);
}

/**
 * Finds the concepts that `tokens` mention, in the meaning that they have in `policyType`.
 * A longer phrase hides the phrases inside it: a "car seat" is not about a car.
 */
export function findConcepts(
  tokens: readonly Token[],
  source: TextSource,
  policyType: PolicyType,
): PhraseMatch<string>[] {
  const cacheKey = `${source}:${policyType}`;
  const matcher = matcherCache.get(cacheKey) ?? buildMatcher(source, policyType);
  matcherCache.set(cacheKey, matcher);

  const matches =
    source === "question" ? matcher.findLongestMatches(tokens) : matcher.findMatches(tokens);
  return matches
    .filter(({ value: { exactWord }, startIndex }) => {
      const word = tokens[startIndex]?.word;
      return exactWord === null || word === exactWord || word === `${exactWord}s`;
    })
    .map(({ value, startIndex, endIndex }) => ({ value: value.conceptId, startIndex, endIndex }));
}
