import { getConcept } from "../../lexicon/concepts/concepts.ts";
import type { ConceptKind } from "../../lexicon/concepts/concepts.types.ts";
import { sumBy } from "../../statistics.ts";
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

/** A shorter policy counts as this long, or a term in two of its few clauses would seem common. */
const MIN_RARITY_CLAUSE_COUNT = 30;

function findClauses(term: SearchTerm, field: ClauseField, index: PolicyIndex): IndexedClause[] {
  const [firstKey = "", ...otherKeys] = term.keys;
  const clauses = index.postings[field].get(firstKey) ?? [];
  if (otherKeys.length === 0) return clauses;
  return clauses.filter((clause) => otherKeys.every((key) => clause.keys[field].includes(key)));
}

/** Returns every clause that has a search term, with the terms that it has. */
export function matchClauses(facets: Facet[], index: PolicyIndex): Map<IndexedClause, TermMatch[]> {
  const matchesByClause = new Map<IndexedClause, TermMatch[]>();
  const clauseCount = Math.max(index.clauses.length, MIN_RARITY_CLAUSE_COUNT);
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
 * Returns the match with the highest value for each facet, so that its synonyms count once. A term
 * that is the best match of several facets counts for the most important of them only.
 */
export function selectBestMatches(
  matches: TermMatch[],
  getValue: (match: TermMatch) => number,
): TermMatch[] {
  if (matches.length <= 1) return matches;
  const getWeightedValue = (match: TermMatch): number => match.facet.importance * getValue(match);
  const best = matches.reduce((left, right) =>
    getWeightedValue(right) > getWeightedValue(left) ? right : left,
  );
  const otherMatches = matches.filter(
    ({ facet, term }) => facet !== best.facet && term.keys[0] !== best.term.keys[0],
  );
  return [best, ...selectBestMatches(otherMatches, getValue)];
}

/** Sums each facet's importance times the value of its best match. */
export function sumBestMatches(
  matches: TermMatch[],
  getValue: (match: TermMatch) => number,
): number {
  return sumBy(
    selectBestMatches(matches, getValue),
    (match) => match.facet.importance * getValue(match),
  );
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
