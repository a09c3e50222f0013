import type { Clause } from "../extraction/clauses/clauses.types.ts";
import type { PolicyFacts } from "../extraction/fields/fields.types.ts";
import type { CoverageItem } from "../extraction/items/items.types.ts";
import type { PolicyProfile } from "../policy.types.ts";
import type { Quote, TextRange } from "../quote.types.ts";

/** A ready policy. Comparison returns its `Quote` objects unchanged and creates none. */
export interface ComparablePolicy extends PolicyProfile {
  /** Equal for all versions of one policy. */
  chainId: string;
  facts: PolicyFacts;
  /** The items of every tier. */
  items: CoverageItem[];
}

/** One version of a chain. Its clauses confirm that wording is really new or gone. */
export interface PolicyVersion extends ComparablePolicy {
  clauses: Clause[];
}

export const CHANGE_KINDS = ["added", "removed", "changed"] as const;
export type ChangeKind = (typeof CHANGE_KINDS)[number];

/** A field or item in one version of a policy. */
export interface ChangeSide {
  /** Formatted for display: "£75". */
  value: string;
  /** Null when the user typed the value. */
  quote: Quote | null;
  /** The words of `quote.text` that differ from the other version. */
  highlights: TextRange[];
}

export interface RenewalChange {
  change: ChangeKind;
  /** In plain words: "Excess", "Winter sports". */
  field: string;
  /** The size of a change in a figure: "up £25". */
  difference: string | null;
  previous: ChangeSide | null;
  current: ChangeSide | null;
}

export interface RenewalComparison {
  /** One sentence on what matters most. */
  summary: string;
  /** Says what could not be compared, such as a booklet that only one version has. */
  scopeNote: string | null;
  /** Most important first. */
  changes: RenewalChange[];
}

/** One policy's column on an insight card. */
export interface FindingSide {
  policyId: string;
  /** As in the finding's sentences: with the insurer when two policies share a name. */
  policyName: string;
  /** "Up to £1,000" */
  headline: string;
  /** "Excess £50" */
  caption: string | null;
  /** Titles of the cover that only this policy gives. */
  uniqueCover: string[];
}

/** One row of the side-by-side view: a subject, with what each document says on it. */
export interface FindingEvidence {
  title: string;
  entries: { policyId: string; value: string; quote: Quote }[];
}

export interface Finding {
  /** Stable across runs and renewals, so that an insight keeps its identity and state. */
  key: string;
  kind: "overlap" | "difference" | "saving";
  policyIds: string[];
  title: string;
  body: string;
  /** Whole units of `currency` a year; `calculation` is its working, one sentence a step. */
  estimate: { amount: number; currency: string; calculation: string[] } | null;
  /** Caveats, such as a policy without dates or the reason for a missing estimate. */
  notes: string[];
  sides: FindingSide[];
  evidence: FindingEvidence[];
  involvesEndedPolicy: boolean;
}
