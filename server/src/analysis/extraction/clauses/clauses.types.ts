import type { Quote } from "../../quote.types.ts";
import type { Amount } from "../amount.types.ts";

export const CLAUSE_ROLES = [
  "cover",
  "exclusion",
  "limit",
  "excess",
  "condition",
  "definition",
  "claims",
  "other",
] as const;
export type ClauseRole = (typeof CLAUSE_ROLES)[number];

/** An amount whose range is relative to its clause's quote. */
export interface ClauseAmount extends Amount {
  /** The cover levels that the amount applies to; empty when it applies to all. */
  tiers: string[];
}

/** One statement of the policy. Every block except boilerplate and headings is in a clause. */
export interface Clause {
  /** Index in `PolicyExtraction.clauses`, in reading order. */
  index: number;
  quote: Quote;
  /** Outermost first. */
  headingPath: string[];
  /** Equal for the clauses of one benefit, such as Baggage: its cover, limits, exclusions and conditions. */
  sectionIndex: number;
  /** Index of the clause that introduces this list item. */
  parentIndex: number | null;
  role: ClauseRole;
  /** Identifiers of the lexicon's concepts that the quote mentions. */
  concepts: string[];
  amounts: ClauseAmount[];
  /** True for optional cover that the documents don't show as bought. */
  isOptional: boolean;
  /** The term that a clause with the role "definition" defines. */
  definedTerm: string | null;
}
