export const POLICY_TYPES = [
  "home",
  "contents",
  "car",
  "travel",
  "health",
  "life",
  "liability",
  "pet",
  "other",
] as const;
export type PolicyType = (typeof POLICY_TYPES)[number];

/** A product that is narrower than its policy type. It sets the default name and the icon. */
export const POLICY_SUBTYPES = [
  "phone",
  "gadget",
  "bicycle",
  "breakdown",
  "legal_expenses",
  "home_emergency",
] as const;
export type PolicySubtype = (typeof POLICY_SUBTYPES)[number];

export const PREMIUM_PERIODS = ["month", "half_year", "year", "once"] as const;
export type PremiumPeriod = (typeof PREMIUM_PERIODS)[number];

/** A calendar date as `YYYY-MM-DD`. */
export type IsoDate = string;

/** A policy's summary fields. `null` means unknown. Amounts are in major units. */
export interface PolicySummary {
  type: PolicyType;
  insurer: string | null;
  policyNumber: string | null;
  startDate: IsoDate | null;
  endDate: IsoDate | null;
  premiumAmount: number | null;
  premiumPeriod: PremiumPeriod | null;
  /** ISO 4217 code. */
  currency: string | null;
  /** The general excess. Compulsory and voluntary parts are summed. */
  excessAmount: number | null;
}

export const SUMMARY_FIELD_NAMES = [
  "type",
  "insurer",
  "policyNumber",
  "startDate",
  "endDate",
  "premiumAmount",
  "premiumPeriod",
  "currency",
  "excessAmount",
] as const satisfies readonly (keyof PolicySummary)[];
export type SummaryFieldName = (typeof SUMMARY_FIELD_NAMES)[number];

/** A policy as its user sees it: the extracted summary with the user's corrections applied. */
export interface PolicyProfile extends PolicySummary {
  id: string;
  name: string;
  subtype: PolicySubtype | null;
  /** The tier that the user chose, else the one that the schedule names. */
  selectedTier: string | null;
  /** Fields whose value the user typed, so that no quote supports it. */
  correctedFields: SummaryFieldName[];
}
