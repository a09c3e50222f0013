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

/**
 * Sums each facet's importance times its highest value. Synonyms of one facet count once, and so
 * does one term that is the best match of several facets.
 */
export function sumBestMatches(
  matches: TermMatch[],
  getValue: (match: TermMatch) => number,
): number {
  const valuedMatches = matches
    .map((match) => ({
      facet: match.facet,
      key: match.term.keys[0],
      value: match.facet.importance * getValue(match),
    }))
    .sort((left, right) => right.value - left.value);
  const countedMatches: typeof valuedMatches = [];
  for (const match of valuedMatches) {
    if (countedMatches.every(({ facet, key }) => facet !== match.facet && key !== match.key))
      countedMatches.push(match);
  }
  return countedMatches.reduce((sum, { value }) => sum + value, 0);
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

/** True for a clause about another thing, such as spectacles under Baggage or keys under Theft. */
export function namesOtherObject(clause: IndexedClause, search: Search): boolean {
  return findUnaskedKinds(clause.keys.body, search).includes("object");
}

/**
 * True when the clause's title is an unasked circumstance ("Golf cover"), or turns the subject into
 * another benefit ("Delayed baggage" for a question about baggage).
 */
export function isSpecialBenefit({ keys: { title } }: IndexedClause, search: Search): boolean {
  const unaskedKinds = findUnaskedKinds(title, search);
  const namesSubject = search.facets.some(({ conceptIds }) =>
    conceptIds.some((id) => title.includes(getConceptKey(id))),
  );
  return (
    unaskedKinds.includes("circumstance") || (unaskedKinds.includes("benefit") && namesSubject)
  );
}
