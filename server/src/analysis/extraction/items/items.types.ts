import type { Quote } from "../../quote.types.ts";

export const COVERAGE_ITEM_KINDS = ["covered", "excluded", "limit", "excess"] as const;
export type CoverageItemKind = (typeof COVERAGE_ITEM_KINDS)[number];

/** One line of a policy's summary. A clause can give several, such as a cover and its limit. */
export interface CoverageItem {
  kind: CoverageItemKind;
  /** Short and in plain words. */
  title: string;
  /** One line that keeps any qualifier. */
  detail: string;
  /** Money in major units. Null without a figure and for a percentage or "Unlimited". */
  amount: number | null;
  /** The figure as printed: "£1,500", "10%", "Unlimited". */
  amountText: string | null;
  /** ISO 4217 code when the figure names its own currency, else the policy's currency applies. */
  currency: string | null;
  /** Identifier of a coverage category, which names the subject and the peril: "phone_theft". */
  category: string | null;
  /** The further categories that the item names, such as flood in "Storm or flood". */
  otherCategories: string[];
  /** True for an exclusion that only narrows its category, such as theft from an unlocked car. */
  isPartial: boolean;
  /** The plain heading that groups the item in a long list. */
  topic: string;
  /** True for about ten items of each kind that matter most. */
  isKey: boolean;
  isOptional: boolean;
  /** The cover levels that the item applies to; empty when it applies to all. */
  tiers: string[];
  quote: Quote;
}

export interface PolicyCoverage {
  /** Most important first. */
  items: CoverageItem[];
  /** The cover levels that the documents' tables offer. */
  tiers: string[];
  /** The tier that a schedule names. */
  scheduledTier: string | null;
}
