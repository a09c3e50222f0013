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

/** Where a word has its own "=" entry, drops the entries that it only inflects: "keyed" is no "key". */
function preferExactWords(
  matches: PhraseMatch<ConceptPhrase>[],
  tokens: readonly Token[],
): PhraseMatch<ConceptPhrase>[] {
  const exactMatches = matches.filter(({ value }) => value.phrase.startsWith(EXACT_WORD_PREFIX));
  return matches.filter(
    (match) =>
      exactMatches.includes(match) ||
      match.value.phrase === tokens[match.startIndex]?.word ||
      exactMatches.every(({ startIndex }) => startIndex !== match.startIndex),
  );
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
  const isForm = ({ value, startIndex, endIndex }: PhraseMatch<ConceptPhrase>): boolean =>
    endIndex - startIndex > 1 || isFormOfWord(tokens[startIndex]?.word ?? "", value.phrase);
  const matches =
    source === "question"
      ? preferExactWords(matcher.findLongestMatches(tokens).filter(isForm), tokens)
      : matcher.findMatches(tokens).filter(isForm);
  return matches.map((match) => ({ ...match, value: match.value.conceptId }));
}
