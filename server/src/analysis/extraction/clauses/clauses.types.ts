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

/** What settled a clause's role. A heading alone is the weakest evidence. */
type RoleSource = "wording" | "table" | "marker" | "lead_in" | "heading";

/** `other` is a figure that is not the user's cover: a price, a threshold or a worked example. */
export type AmountMeaning = "limit" | "excess" | "other";

/** A table cell's text with the header of its column. */
export interface ClauseCell {
  text: string;
  header: string;
}

/** An amount whose range is relative to its clause's quote. */
export interface ClauseAmount extends Amount {
  meaning: AmountMeaning;
  /** The cover levels that the amount applies to; empty when it applies to all. */
  tiers: string[];
  /** The table cell that holds the amount. */
  cell: ClauseCell | null;
}

/** One statement of the policy. Every block except boilerplate and headings is in a clause. */
export interface Clause {
  /** Index in `PolicyExtraction.clauses`, in reading order. */
  index: number;
  quote: Quote;
  /** A `continuation` is the rest of a sentence, after a page break or the longest quote. */
  form: "paragraph" | "list_item" | "table_row" | "continuation";
  /**
   * The page text between the previous clause's quote and this one: a space, or a line break and a
   * list marker. Null on a new page, or when a heading or other text lies between them.
   */
  separator: string | null;
  /** Outermost first. */
  headingPath: string[];
  /** Equal for the clauses of one benefit, such as Baggage: its cover, limits, exclusions and conditions. */
  sectionIndex: number;
  /** Index of the clause that introduces this list item, or that this continuation completes. */
  parentIndex: number | null;
  /** The clause's own row header or run-in heading. */
  label: string | null;
  /** The nearest heading or label that names what the clause is about, without its numbering. */
  subject: string | null;
  /** An exception to an exclusion ("unless it is in a safe") has the role `condition`. */
  role: ClauseRole;
  roleSource: RoleSource;
  /** The role that the innermost heading with a role states. */
  headingRole: ClauseRole | null;
  amounts: ClauseAmount[];
  /** The row header and values of a `table_row`, else empty. */
  cells: ClauseCell[];
  /** The cover levels that include a table row's cover; empty when all do. */
  tiers: string[];
  /** The cover levels that a table row marks as not covered, when others are. */
  excludedTiers: string[];
  /** True for optional cover that the documents don't show as bought. */
  isOptional: boolean;
  /** True for the terms of a benefit that the schedule shows as not bought. */
  isDeclined: boolean;
  /** The term that a clause with the role "definition" defines. */
  definedTerm: string | null;
}

/** The part of a clause that its own block settles. */
export type Statement = Pick<
  Clause,
  "quote" | "form" | "label" | "role" | "roleSource" | "amounts"
> &
  Partial<Pick<Clause, "subject" | "cells" | "tiers" | "excludedTiers" | "isOptional">>;

export type RoleEvidence = Pick<Clause, "role" | "roleSource">;
