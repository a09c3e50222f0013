import type { PolicyType } from "../policy.types.ts";
import { appliesToPolicyType, CONCEPTS } from "./concepts/concepts.ts";
import { splitPhrases } from "./phrase-list.ts";
import { createPhraseMatcher, type PhraseMatch, type PhraseMatcher } from "./phrase-matcher.ts";
import { DETERMINERS } from "./stop-words.ts";
import { removeInflection, type Token } from "./tokens.ts";

/** A policy is searched for concepts' terms, and a question also for their everyday triggers. */
type TextSource = "policy" | "question";

interface ConceptPhrase {
  conceptId: string;
  phrase: string;
}

const EXACT_WORD_PREFIX = "=";

const matcherCache = new Map<string, PhraseMatcher<ConceptPhrase>>();

function getMatcher(
  source: TextSource,
  policyType: PolicyType | null,
): PhraseMatcher<ConceptPhrase> {
  const cacheKey = `${source}:${policyType}`;
  const cachedMatcher = matcherCache.get(cacheKey);
  if (cachedMatcher) return cachedMatcher;

  const entries = [...CONCEPTS]
    .filter(([conceptId]) => policyType === null || appliesToPolicyType(conceptId, policyType))
    .flatMap(([conceptId, { terms, triggers }]) =>
      splitPhrases(source === "question" && triggers ? `${terms},${triggers}` : terms).map(
        (phrase) => ({ phrases: [phrase], value: { conceptId, phrase } }),
      ),
    );
  const matcher = createPhraseMatcher(entries, DETERMINERS);
  matcherCache.set(cacheKey, matcher);
  return matcher;
}

function isExactMatch({ value }: PhraseMatch<ConceptPhrase>): boolean {
  return value.phrase.startsWith(EXACT_WORD_PREFIX);
}

/** A stem alone is too loose for a one-word phrase: "alternator" and "alternative" share one. */
function isFormOfWord(word: string, lexiconWord: string): boolean {
  if (!lexiconWord.startsWith(EXACT_WORD_PREFIX)) {
    return word === lexiconWord || removeInflection(word) === removeInflection(lexiconWord);
  }
  const exactWord = lexiconWord.slice(EXACT_WORD_PREFIX.length);
  return word === exactWord || word === `${exactWord}s`;
}

/**
 * Finds the concepts that `tokens` mention, in the meaning that they have in `policyType`,
 * or in any meaning when it is null.
 * In a question a longer phrase hides the phrases inside it: a "car seat" is not about a car.
 */
export function findConcepts(
  tokens: readonly Token[],
  source: TextSource,
  policyType: PolicyType | null,
): PhraseMatch<string>[] {
  const matcher = getMatcher(source, policyType);
  const matches =
    source === "question" ? matcher.findLongestMatches(tokens) : matcher.findMatches(tokens);
  const formMatches = matches.filter(
    ({ value, startIndex, endIndex }) =>
      endIndex - startIndex > 1 || isFormOfWord(tokens[startIndex]?.word ?? "", value.phrase),
  );
  const exactIndexes = formMatches.filter(isExactMatch).map((match) => match.startIndex);
  return formMatches
    .filter(
      (match) =>
        source === "policy" ||
        isExactMatch(match) ||
        match.value.phrase === tokens[match.startIndex]?.word ||
        !exactIndexes.includes(match.startIndex),
    )
    .map(({ value, startIndex, endIndex }) => ({ value: value.conceptId, startIndex, endIndex }));
}
