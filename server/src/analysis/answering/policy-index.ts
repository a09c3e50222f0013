import type { Clause } from "../extraction/clauses/clauses.types.ts";
import type { PolicyExtraction } from "../extraction/extraction.types.ts";
import { CONCEPTS } from "../lexicon/concepts/concepts.ts";
import { findConcepts } from "../lexicon/find-concepts.ts";
import type { PhraseMatcher } from "../lexicon/phrase-matcher.ts";
import { STOP_WORDS } from "../lexicon/stop-words.ts";
import { stemWord, tokenizeText } from "../lexicon/tokens.ts";
import type { PolicyType } from "../policy.types.ts";
import { createDefinitionMatcher, type Definition } from "./defined-terms.ts";

export const CLAUSE_FIELDS = ["body", "context", "heading"] as const;
/** `body` is the quote. `context` is its lead-in, table headers and continuation. */
export type ClauseField = (typeof CLAUSE_FIELDS)[number];

export interface IndexedClause extends Clause {
  /** The distinct stems and concept keys of each field, and of the defined term, label or subject as `title`. */
  keys: Record<ClauseField | "title", string[]>;
}

/** An inverted index of one policy's clauses. A key is a stem or the result of `getConceptKey`. */
export interface PolicyIndex {
  extraction: PolicyExtraction;
  policyType: PolicyType;
  clauses: IndexedClause[];
  postings: Record<ClauseField, Map<string, IndexedClause[]>>;
  /** One printed word for each stem. */
  wordsByStem: Map<string, string>;
  definitions: PhraseMatcher<Definition>;
  /** The policy's own word for it. */
  excessTerm: "excess" | "deductible";
  /** The documents whose clauses were added from an earlier version of the policy. */
  previousDocumentIds: ReadonlySet<string>;
}

const CONCEPT_KEYS = new Map([...CONCEPTS.keys()].map((conceptId) => [conceptId, `#${conceptId}`]));
const CONCEPT_IDS = new Map([...CONCEPT_KEYS].map(([conceptId, key]) => [key, conceptId]));

/** Returns the same string object on every call, so that an index holds each key once. */
export function getConceptKey(conceptId: string): string {
  return CONCEPT_KEYS.get(conceptId) ?? conceptId;
}

export function getConceptIds(keys: string[]): string[] {
  return keys.map((key) => CONCEPT_IDS.get(key)).filter((conceptId) => conceptId !== undefined);
}

function getFieldTexts({
  quote,
  headingPath,
  subject,
  label,
}: Clause): Record<ClauseField, string> {
  const contextSpans = quote.context.filter((span) => span.role !== "heading");
  return {
    body: quote.text,
    context: contextSpans.map((span) => span.text).join("\n"),
    heading: [...headingPath, subject ?? "", label ?? ""].join("\n"),
  };
}

/** "The first £100 of each claim" is about the excess without naming it. */
function addRoleKeys(keys: string[], { role, amounts }: Clause): string[] {
  const statesExcess = role === "excess" || amounts.some(({ meaning }) => meaning === "excess");
  return statesExcess ? [...new Set([...keys, getConceptKey("excess")])] : keys;
}

function buildPostings(clauses: IndexedClause[], field: ClauseField): Map<string, IndexedClause[]> {
  const postings = new Map<string, IndexedClause[]>();
  for (const clause of clauses) {
    for (const key of clause.keys[field]) {
      const posting = postings.get(key);
      if (posting) posting.push(clause);
      else postings.set(key, [clause]);
    }
  }
  return postings;
}

export function buildPolicyIndex(extraction: PolicyExtraction): PolicyIndex {
  const policyType = extraction.fields.type?.value ?? "other";
  const wordsByStem = new Map<string, string>();
  // Many clauses share their headings and lead-in, so each distinct text is analysed once.
  const keysByText = new Map<string, string[]>();

  function getKeys(text: string): string[] {
    const cachedKeys = keysByText.get(text);
    if (cachedKeys) return cachedKeys;
    const tokens = tokenizeText(text);
    const keys = new Set<string>();
    for (const { word, stem } of tokens) {
      if (STOP_WORDS.has(word)) continue;
      keys.add(stem);
      if (!wordsByStem.has(stem)) wordsByStem.set(stem, word);
    }
    for (const match of findConcepts(tokens, "policy", policyType))
      keys.add(getConceptKey(match.value));
    const distinctKeys = [...keys];
    keysByText.set(text, distinctKeys);
    return distinctKeys;
  }

  const clauses = extraction.clauses.map((clause) => {
    const { body, context, heading } = getFieldTexts(clause);
    return {
      ...clause,
      keys: {
        body: addRoleKeys(getKeys(body), clause),
        context: getKeys(context),
        heading: getKeys(heading),
        title: getKeys(clause.definedTerm ?? clause.label ?? clause.subject ?? ""),
      },
    };
  });
  const postings = {
    body: buildPostings(clauses, "body"),
    context: buildPostings(clauses, "context"),
    heading: buildPostings(clauses, "heading"),
  };
  const countClauses = (word: string): number => postings.body.get(stemWord(word))?.length ?? 0;
  return {
    extraction,
    excessTerm: countClauses("deductible") > countClauses("excess") ? "deductible" : "excess",
    policyType,
    clauses,
    postings,
    wordsByStem,
    definitions: createDefinitionMatcher(clauses),
    previousDocumentIds: new Set(),
  };
}
