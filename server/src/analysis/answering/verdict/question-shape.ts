import { findFocusTokens } from "../question/focus.ts";
import type { Search } from "../retrieval/retrieval.types.ts";

const MIN_STORY_WORD_COUNT = 4;
const MIN_STORY_CONCEPT_COUNT = 3;

/** True when the question describes the user's own case, unlike "Is theft covered?". */
export function isStory({ question: { tokens }, facets }: Search): boolean {
  const statedConcepts = facets.filter(
    ({ kind, text }) => kind !== "implicit" && kind !== "word" && text !== "",
  );
  return (
    tokens.length - findFocusTokens(tokens).length >= MIN_STORY_WORD_COUNT ||
    statedConcepts.length >= MIN_STORY_CONCEPT_COUNT
  );
}
