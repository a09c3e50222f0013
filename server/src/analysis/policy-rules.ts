import { roundMoney } from "./extraction/amounts.ts";
import type { IsoDate, PolicySummary, PremiumPeriod } from "./policy.types.ts";

type PolicyPeriod = Pick<PolicySummary, "startDate" | "endDate">;

export const PAYMENTS_PER_YEAR: Record<PremiumPeriod, number> = {
  month: 12,
  half_year: 2,
  year: 1,
  once: 1,
};

/** Returns the annualised premium, or null when its amount or period is unknown. */
export function getAnnualPremium({
  premiumAmount,
  premiumPeriod,
}: Pick<PolicySummary, "premiumAmount" | "premiumPeriod">): number | null {
  if (premiumAmount === null || premiumPeriod === null) return null;
  return roundMoney(premiumAmount * PAYMENTS_PER_YEAR[premiumPeriod]);
}

export function hasEnded({ endDate }: Pick<PolicySummary, "endDate">, today: IsoDate): boolean {
  return endDate !== null && endDate < today;
}

/** Returns the version in force on `today`, else the newest. `versions` is oldest first. */
export function selectCurrentVersion<Version extends PolicyPeriod>(
  versions: readonly Version[],
  today: IsoDate,
): Version | undefined {
  const versionInForce = versions.findLast(
    (version) => (version.startDate ?? today) <= today && !hasEnded(version, today),
  );
  return versionInForce ?? versions.at(-1);
}

/** True unless `tiers` limits an item or amount to cover levels other than `selectedTier`. */
export function appliesToTier(tiers: readonly string[], selectedTier: string | null): boolean {
  return selectedTier === null || tiers.length === 0 || tiers.includes(selectedTier);
}
