import { getConcept } from "../../lexicon/concepts/concepts.ts";
import type { ConceptKind } from "../../lexicon/concepts/concepts.types.ts";
import {
  CLAUSE_FIELDS,
  type ClauseField,
  getConceptIds,
  getConceptKey,
  type IndexedClause,
  type PolicyIndex,
} from "../policy-index.ts";
import type { Facet, SearchTerm } from "../question/question.types.ts";
import type { Search, TermMatch } from "./retrieval.types.ts";

function findClauses(term: SearchTerm, field: ClauseField, index: PolicyIndex): IndexedClause[] {
  const [firstKey = "", ...otherKeys] = term.keys;
  const clauses = index.postings[field].get(firstKey) ?? [];
  return clauses.filter((clause) => otherKeys.every((key) => clause.keys[field].includes(key)));
}

/** Returns every clause that has a search term, with the terms that it has. */
export function matchClauses(facets: Facet[], index: PolicyIndex): Map<IndexedClause, TermMatch[]> {
  const matchesByClause = new Map<IndexedClause, TermMatch[]>();
  const clauseCount = index.clauses.length;
  for (const facet of facets) {
    for (const term of facet.terms) {
      const frequency = Math.max(1, findClauses(term, "body", index).length);
      const rarity = Math.log(1 + clauseCount / frequency) / Math.log(1 + clauseCount);
      for (const field of CLAUSE_FIELDS) {
        for (const clause of findClauses(term, field, index)) {
          const matches = matchesByClause.get(clause) ?? [];
          matches.push({ facet, term, field, rarity });
          matchesByClause.set(clause, matches);
        }
      }
    }
  }
  return matchesByClause;
}

/** Word vectors place opposites close together, and part of a phrase has another meaning. */
export function isEvidence({ term }: Pick<TermMatch, "term">): boolean {
  return term.relation !== "neighbour" && term.relation !== "partial";
}

/** True when the clause names the facet itself, and not only a broader concept. */
export function isDirect({ term }: Pick<TermMatch, "term">): boolean {
  return term.relation === "literal" || term.relation === "concept";
}

/** Sums each facet's importance times its highest value, so that synonyms don't count twice. */
export function sumBestMatches(
  matches: TermMatch[],
  getValue: (match: TermMatch) => number,
): number {
  const bestValues = new Map<Facet, number>();
  for (const match of matches) {
    bestValues.set(match.facet, Math.max(bestValues.get(match.facet) ?? 0, getValue(match)));
  }
  let sum = 0;
  for (const [facet, value] of bestValues) sum += facet.importance * value;
  return sum;
}

/** Returns the kinds of the concepts among `keys` that the question doesn't mention. */
export function findUnaskedKinds(
  keys: string[],
  { askedKeys, implicitConceptIds }: Search,
): ConceptKind[] {
  return getConceptIds(keys)
    .filter(
      (conceptId) =>
        !askedKeys.has(getConceptKey(conceptId)) && !implicitConceptIds.includes(conceptId),
    )
    .map((conceptId) => getConcept(conceptId).kind);
}
