import { findConcepts } from "../../lexicon/find-concepts.ts";
import { tokenizeText } from "../../lexicon/tokens.ts";
import type { TextRange } from "../../quote.types.ts";
import { getConceptKey } from "../policy-index.ts";
import type { Facet } from "../question/question.types.ts";
import { getSubjectFacets } from "./matched-share.ts";
import { isEvidence } from "./match-clauses.ts";
import type { Search } from "./retrieval.types.ts";

/** A word or a concept's phrase in a text. */
export interface Mention extends TextRange {
  conceptId: string | null;
  /** The facets of the question that it is evidence for. */
  facets: Facet[];
}

/** Weighing and composing one answer read the same few clauses many times. */
const mentionCache = new WeakMap<Facet[], Map<string, Mention[]>>();

function computeMentions(text: string, { facets, askedKeys, index }: Search): Mention[] {
  const tokens = tokenizeText(text);
  const stems = new Set(tokens.map((token) => token.stem));
  const findFacets = (key: string): Facet[] =>
    facets.filter(({ terms }) =>
      terms.some(
        (term) =>
          isEvidence({ term }) &&
          term.keys.includes(key) &&
          term.keys.every((otherKey) => otherKey === key || stems.has(otherKey)),
      ),
    );

  const wordMentions = tokens.map(({ startOffset, endOffset, stem }) => ({
    startOffset,
    endOffset,
    conceptId: null,
    facets: askedKeys.has(stem) ? findFacets(stem) : [],
  }));
  const conceptMentions = findConcepts(tokens, "policy", index.policyType).map((match) => ({
    startOffset: tokens[match.startIndex]?.startOffset ?? 0,
    endOffset: tokens[match.endIndex - 1]?.endOffset ?? 0,
    conceptId: match.value,
    facets: findFacets(getConceptKey(match.value)),
  }));
  return [...wordMentions, ...conceptMentions].sort(
    (left, right) => left.startOffset - right.startOffset,
  );
}

/** Returns the words and concepts of `text`, each with the facets that it matches. */
export function findMentions(text: string, search: Search): Mention[] {
  const mentionsByText = mentionCache.get(search.facets) ?? new Map<string, Mention[]>();
  const mentions = mentionsByText.get(text) ?? computeMentions(text, search);
  mentionCache.set(search.facets, mentionsByText.set(text, mentions));
  return mentions;
}

/** Returns the mentions in `text` of what the question is about. */
export function findSubjectMentions(text: string, search: Search): Mention[] {
  const subjectFacets = getSubjectFacets(search.facets);
  return findMentions(text, search).filter(({ facets }) =>
    facets.some((facet) => subjectFacets.includes(facet)),
  );
}

export function countFacets(mentions: Mention[]): number {
  return new Set(mentions.flatMap((mention) => mention.facets)).size;
}
