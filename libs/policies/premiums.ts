import type { PolicyOverview, PolicyVersion } from "@/api/generated";

import { getPolicyState, getRenewalDate } from "./policy-state";
import { findNewestReadyVersion } from "./policy-versions";

export const MONTH_COUNT_BY_PERIOD = { month: 1, half_year: 6, year: 12 };

export type OmissionReason = "ended" | "paidOnce" | "noPrice" | "noPeriod";

interface PremiumTotals {
  /** One total for each currency, largest first. */
  monthlyTotals: { currency: string | null; amount: number }[];
  /** One reason for each ready policy that the totals leave out. */
  omissionReasons: OmissionReason[];
}

export function getMonthlyPremium({ premiumAmount, premiumPeriod }: PolicyVersion): number | null {
  if (premiumAmount === null || premiumPeriod === null || premiumPeriod === "once") return null;
  return premiumAmount / MONTH_COUNT_BY_PERIOD[premiumPeriod];
}

/** Counts each chain once, by the version that is in force. */
export function sumPremiums(policies: PolicyOverview[], today: string): PremiumTotals {
  const amountsByCurrency = new Map<string | null, number>();
  const omissionReasons: OmissionReason[] = [];
  const currentVersions = policies.flatMap(({ versions }) =>
    versions.filter((version) => version.isCurrent),
  );

  for (const version of currentVersions) {
    const monthlyPremium = getMonthlyPremium(version);
    if (getPolicyState(version, today) === "ended") {
      omissionReasons.push("ended");
    } else if (version.premiumAmount === null) {
      omissionReasons.push("noPrice");
    } else if (monthlyPremium === null) {
      omissionReasons.push(version.premiumPeriod === "once" ? "paidOnce" : "noPeriod");
    } else {
      amountsByCurrency.set(
        version.currency,
        (amountsByCurrency.get(version.currency) ?? 0) + monthlyPremium,
      );
    }
  }

  const monthlyTotals = [...amountsByCurrency]
    .map(([currency, amount]) => ({ currency, amount }))
    .sort((first, second) => second.amount - first.amount);
  return { monthlyTotals, omissionReasons };
}

interface NextRenewal {
  policyName: string;
  date: string;
}

/** A chain renews at the end of its newest ready version. */
export function findNextRenewal(
  policies: PolicyOverview[],
  today: string,
): NextRenewal | undefined {
  const renewals = policies.flatMap((policy) => {
    const version = findNewestReadyVersion(policy);
    const date = version && getRenewalDate(version);
    return date && date >= today ? [{ policyName: version.name, date }] : [];
  });
  return renewals.sort((first, second) => first.date.localeCompare(second.date)).at(0);
}
