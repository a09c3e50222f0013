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
