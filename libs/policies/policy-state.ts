import type { PolicyOverview, PolicyVersion } from "@/api/generated";
import { countDaysBetween } from "@/libs/calendar-dates";

const RENEWS_SOON_DAYS = 30;

export type PolicyState = "reading" | "failed" | "upcoming" | "active" | "renewsSoon" | "ended";

/** A policy is in force on its end date, and one without dates counts as active. */
export function getPolicyState(policy: PolicyVersion, today: string): PolicyState {
  if (policy.status === "processing") return "reading";
  if (policy.status === "failed") return "failed";
  if (policy.endDate && policy.endDate < today) return "ended";
  if (policy.startDate && policy.startDate > today) return "upcoming";

  const renewalDate = getRenewalDate(policy);
  const isRenewingSoon = renewalDate && countDaysBetween(today, renewalDate) <= RENEWS_SOON_DAYS;
  return isRenewingSoon ? "renewsSoon" : "active";
}

/** A policy that is paid once, such as a single trip, ends without renewing. */
export function getRenewalDate({ premiumPeriod, endDate }: PolicyVersion): string | null {
  return premiumPeriod === "once" ? null : endDate;
}

/** Whether `endDate` would shorten a ready policy and still follow its start date. */
export function canEndOn(policy: PolicyVersion, endDate: string): boolean {
  const followsStart = policy.startDate === null || policy.startDate < endDate;
  const precedesEnd = policy.endDate === null || endDate < policy.endDate;
  return policy.status === "ready" && followsStart && precedesEnd;
}

export function sortEndedLast(policies: PolicyOverview[], today: string): PolicyOverview[] {
  const hasEnded = (policy: PolicyOverview): boolean => getPolicyState(policy, today) === "ended";
  return [...policies.filter((policy) => !hasEnded(policy)), ...policies.filter(hasEnded)];
}
