import type { Clause } from "../extraction/clauses/clauses.types.ts";
import type { IndexedClause, PolicyIndex } from "./policy-index.ts";

/** Returns the list items and continuations that follow from `clause`, at any depth. */
export function findChildren(clause: Clause, index: PolicyIndex): IndexedClause[] {
  let endIndex = clause.index + 1;
  while ((index.clauses[endIndex]?.parentIndex ?? -1) >= clause.index) endIndex += 1;
  return index.clauses.slice(clause.index + 1, endIndex);
}

export function findSectionClauses(clause: Clause, index: PolicyIndex): IndexedClause[] {
  return index.clauses.filter((other) => other.sectionIndex === clause.sectionIndex);
}

/** Returns the words that introduce a list item, such as "We will not pay for:". */
export function getLeadInText({ quote }: Clause): string {
  return quote.context
    .filter((span) => span.role === "lead_in")
    .map((span) => span.text)
    .join(" ");
}

/** True when a cover clause has the same words, so the exclusion must depend on something outside its quote. */
export function isAlsoGranted(
  { role, keys: { body } }: IndexedClause,
  index: PolicyIndex,
): boolean {
  const otherClauses = index.postings.body.get(body[0] ?? "") ?? [];
  return (
    role === "exclusion" &&
    otherClauses.some((other) => other.role === "cover" && other.keys.body.join() === body.join())
  );
}
