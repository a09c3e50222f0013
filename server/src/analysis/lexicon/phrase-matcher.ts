import { type Token, tokenizeText } from "./tokens.ts";

interface PhraseEntry<Value> {
  phrases: readonly string[];
  value: Value;
}

/** `startIndex` and the exclusive `endIndex` are indexes into the searched tokens. */
export interface PhraseMatch<Value> {
  value: Value;
  startIndex: number;
  endIndex: number;
}

export interface PhraseMatcher<Value> {
  /** Returns every match, overlapping ones included, by start index and then shortest first. */
  findMatches(tokens: readonly Token[]): PhraseMatch<Value>[];
  /** Like `findMatches`, without matches inside a longer one: "car hire" hides "car". */
  findLongestMatches(tokens: readonly Token[]): PhraseMatch<Value>[];
}

interface TrieNode<Value> {
  children: Map<string, TrieNode<Value>>;
  values: Value[];
}

function buildTrie<Value>(
  entries: Iterable<PhraseEntry<Value>>,
  skippedWords: ReadonlySet<string>,
): TrieNode<Value> {
  const root: TrieNode<Value> = { children: new Map(), values: [] };
  for (const { phrases, value } of entries) {
    for (const phrase of phrases) {
      let node = root;
      const tokens = tokenizeText(phrase);
      for (const [index, { word, stem }] of tokens.entries()) {
        if (index > 0 && index < tokens.length - 1 && skippedWords.has(word)) continue;
        const child = node.children.get(stem) ?? { children: new Map(), values: [] };
        node.children.set(stem, child);
        node = child;
      }
      if (!node.values.includes(value)) node.values.push(value);
    }
  }
  return root;
}

function removeNestedMatches<Value>(matches: PhraseMatch<Value>[]): PhraseMatch<Value>[] {
  const longestEndByStart = new Map(matches.map((match) => [match.startIndex, match.endIndex]));
  const outerMatches: PhraseMatch<Value>[] = [];
  for (const match of matches) {
    if (match.endIndex !== longestEndByStart.get(match.startIndex)) continue;
    const previous = outerMatches.at(-1);
    const isNested =
      previous && previous.startIndex < match.startIndex && previous.endIndex >= match.endIndex;
    if (!isNested) outerMatches.push(match);
  }
  return outerMatches;
}

/**
 * Builds a matcher that compares stems, so case, punctuation and inflection don't matter.
 * `skippedWords` are ignored between a phrase's first and last word, in phrases and in text.
 */
export function createPhraseMatcher<Value>(
  entries: Iterable<PhraseEntry<Value>>,
  skippedWords: ReadonlySet<string> = new Set(),
): PhraseMatcher<Value> {
  const root = buildTrie(entries, skippedWords);

  function findMatches(tokens: readonly Token[]): PhraseMatch<Value>[] {
    const matches: PhraseMatch<Value>[] = [];
    for (let startIndex = 0; startIndex < tokens.length; startIndex += 1) {
      let node = root;
      for (let index = startIndex; index < tokens.length; index += 1) {
        const child = node.children.get(tokens[index]?.stem ?? "");
        if (!child && node !== root && skippedWords.has(tokens[index]?.word ?? "")) continue;
        if (!child) break;
        node = child;
        for (const value of node.values) matches.push({ value, startIndex, endIndex: index + 1 });
      }
    }
    return matches;
  }

  return { findMatches, findLongestMatches: (tokens) => removeNestedMatches(findMatches(tokens)) };
}
