import { createPhraseMatcher, type PhraseMatcher } from "./phrase-matcher.ts";

/** Splits a comma-separated list, which keeps a table of short phrases compact. */
export function splitPhrases(list: string): string[] {
  return list.split(",").map((phrase) => phrase.trim());
}

/** Builds a matcher whose values are the keys of `table`. */
export function createTableMatcher<Key extends string>(
  table: Record<Key, string[]>,
): PhraseMatcher<Key> {
  // Object.keys types its result as string[] whatever the key type is.
  const keys = Object.keys(table) as Key[];
  return createPhraseMatcher(keys.map((key) => ({ phrases: table[key], value: key })));
}
