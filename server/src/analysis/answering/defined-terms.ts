import type { Clause } from "../extraction/clauses/clauses.types.ts";
import {
  createPhraseMatcher,
  type PhraseMatch,
  type PhraseMatcher,
} from "../lexicon/phrase-matcher.ts";
import { isSubjectWord } from "../lexicon/stop-words.ts";
import { removeInflection, type Token, tokenizeText } from "../lexicon/tokens.ts";

/** Separates the spellings of one term: "Injury/Injuries", "We, us, our". */
const VARIANT_SEPARATOR = /[/,]/;
const OPTIONAL_ENDING = /\([^()]*\)/g;

export interface Definition {
  term: string;
  clause: Clause;
}

/** Equal for "Valuable" and "valuables", but not for "Insurer" and "insurance", which share a stem. */
function getTermKey(tokens: Token[]): string {
  return tokens.map((token) => removeInflection(token.word)).join(" ");
}

/** Builds a matcher for the terms that `clauses` define, without words such as "you" and "policy". */
export function createDefinitionMatcher(clauses: Clause[]): PhraseMatcher<Definition> {
  const definitionsByKey = new Map<string, Definition>();
  for (const clause of clauses) {
    for (const variant of clause.definedTerm
      ?.replace(OPTIONAL_ENDING, "")
      .split(VARIANT_SEPARATOR) ?? []) {
      const tokens = tokenizeText(variant);
      const key = getTermKey(tokens);
      if (tokens.some((token) => isSubjectWord(token.word)) && !definitionsByKey.has(key)) {
        definitionsByKey.set(key, { term: variant.trim(), clause });
      }
    }
  }
  return createPhraseMatcher(
    [...definitionsByKey.values()].map((value) => ({ phrases: [value.term], value })),
  );
}

export function findDefinitions(
  tokens: Token[],
  matcher: PhraseMatcher<Definition>,
): PhraseMatch<Definition>[] {
  return matcher
    .findLongestMatches(tokens)
    .filter(
      ({ value, startIndex, endIndex }) =>
        getTermKey(tokenizeText(value.term)) === getTermKey(tokens.slice(startIndex, endIndex)),
    );
}
