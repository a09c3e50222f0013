import { addDays } from "date-fns";
import { Platform } from "react-native";

import type { Account } from "@/api/generated";

import { formatDate, formatPrice, joinCaption } from "./format";
import type { BillingPlan, Entitlement, PlanId } from "./services/billing";

export const TRIAL_DAY_COUNT = 7;
export const STORE_NAME = Platform.OS === "android" ? "Google Play" : "the App Store";

export const BILLING_PERIODS: Record<PlanId, { label: string; unit: string; monthCount: number }> =
  {
    yearly: { label: "Yearly", unit: "a year", monthCount: 12 },
    monthly: { label: "Monthly", unit: "a month", monthCount: 1 },
  };

export function getMonthlyPrice({ id, price }: BillingPlan): number {
  return price / BILLING_PERIODS[id].monthCount;
}

/** The saving against the plan with the highest monthly price, rounded down so it never overstates. */
export function getSavingPercentage(plan: BillingPlan, plans: BillingPlan[]): number {
  const highestMonthlyPrice = Math.max(...plans.map(getMonthlyPrice));
  return Math.floor((1 - getMonthlyPrice(plan) / highestMonthlyPrice) * 100);
}

export function describePrice({ id, price, currency }: BillingPlan): string {
  return `${formatPrice(price, currency)} ${BILLING_PERIODS[id].unit}`;
}

export function describeTerms(plan: BillingPlan, hasTrial: boolean, now: Date): string {
  if (!hasTrial) return `Renews at ${describePrice(plan)}. Cancel any time.`;
  const trialEnd = formatDate(addDays(now, TRIAL_DAY_COUNT).toISOString(), "dayMonthLong");
  return `Free until ${trialEnd}, then ${describePrice(plan)}.\nCancel any time.`;
}

/** Only the store knows of a cancellation, so a plan without an `entitlement` is taken to renew. */
export function describePlanStatus(
  { plan, planRenewsAt }: Pick<Account, "plan" | "planRenewsAt">,
  entitlement?: Entitlement | null,
): string {
  if (plan === "free") return "Free plan";
  const isEnding = plan === "trial" || entitlement?.autoRenews === false;
  return joinCaption(
    plan === "trial" ? "Premium trial" : "Premium",
    planRenewsAt && `${isEnding ? "Ends" : "Renews"} ${formatDate(planRenewsAt)}`,
  );
}
