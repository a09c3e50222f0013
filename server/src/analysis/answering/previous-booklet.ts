import type { Clause } from "../extraction/clauses/clauses.types.ts";
import type { AnswerablePolicy } from "./answering.types.ts";
import { buildPolicyIndex, type PolicyIndex } from "./policy-index.ts";

/** An entry lives as long as the renewal's own index, so the caller's cache bounds this one. */
const combinedIndexCache = new WeakMap<
  PolicyIndex,
  { previous: PolicyIndex; combined: PolicyIndex }
>();

export function findBookletIds({ extraction }: PolicyIndex): string[] {
  return extraction.documents
    .filter(({ kinds }) => kinds.includes("booklet"))
    .map(({ documentId }) => documentId);
}

function appendBooklet(current: PolicyIndex, previous: PolicyIndex): PolicyIndex {
  const previousDocumentIds = new Set(findBookletIds(previous));
  const bookletClauses = previous.extraction.clauses.filter(({ quote }) =>
    previousDocumentIds.has(quote.documentId),
  );
  const newIndexes = new Map(
    bookletClauses.map((clause, offset) => [clause.index, current.clauses.length + offset]),
  );
  const firstSectionIndex = current.clauses.reduce(
    (max, clause) => Math.max(max, clause.sectionIndex + 1),
    0,
  );
  const appendedClauses = bookletClauses.map((clause, offset): Clause => ({
    ...clause,
    index: current.clauses.length + offset,
    parentIndex: newIndexes.get(clause.parentIndex ?? -1) ?? null,
    sectionIndex: firstSectionIndex + clause.sectionIndex,
  }));
  const clauses = [...current.extraction.clauses, ...appendedClauses];
  return { ...buildPolicyIndex({ ...current.extraction, clauses }), previousDocumentIds };
}

/** Returns the policy's index, with last year's booklet added when the renewal came without one. */
export function getSearchableIndex({
  index,
  previousVersionIndex: previous,
}: AnswerablePolicy): PolicyIndex {
  if (!previous || findBookletIds(index).length > 0 || findBookletIds(previous).length === 0)
    return index;
  const cached = combinedIndexCache.get(index);
  if (cached?.previous === previous) return cached.combined;
  const combined = appendBooklet(index, previous);
  combinedIndexCache.set(index, { previous, combined });
  return combined;
}
