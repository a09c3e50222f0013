import { createPhraseMatcher, type PhraseMatcher } from "../lexicon/phrase-matcher.ts";
import { isSubjectWord } from "../lexicon/stop-words.ts";
import { tokenizeText } from "../lexicon/tokens.ts";
import type { Clause } from "../extraction/clauses/clauses.types.ts";

/** Separates the spellings of one term: "Injury/Injuries", "We, us, our". */
const VARIANT_SEPARATOR = /[/,]/;
const OPTIONAL_ENDING = /\([^()]*\)/g;

export interface Definition {
  term: string;
  clause: Clause;
}

/** Builds a matcher for the terms that `clauses` define, without words such as "you" and "policy". */
export function createDefinitionMatcher(clauses: Clause[]): PhraseMatcher<Definition> {
  const definitionsByStems = new Map<string, Definition>();
  for (const clause of clauses) {
    for (const variant of clause.definedTerm
      ?.replace(OPTIONAL_ENDING, "")
      .split(VARIANT_SEPARATOR) ?? []) {
      const tokens = tokenizeText(variant);
      const stems = tokens.map((token) => token.stem).join(" ");
      if (tokens.some((token) => isSubjectWord(token.word)) && !definitionsByStems.has(stems)) {
        definitionsByStems.set(stems, { term: variant.trim(), clause });
      }
    }
  }
  return createPhraseMatcher(
    [...definitionsByStems.values()].map((value) => ({ phrases: [value.term], value })),
  );
}
