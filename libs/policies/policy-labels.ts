import type { PolicyOverview, PolicyType, PolicyVersion, PremiumPeriod } from "@/api/generated";
import { countDaysBetween } from "@/libs/calendar-dates";
import { formatCount, formatDate, joinList } from "@/libs/format";

import { getPolicyState, getRenewalDate } from "./policy-state";
import { findPolicyByVersion } from "./policy-versions";
import type { OmissionReason } from "./premiums";

const MAX_COUNTDOWN_DAYS = 60;
const DAYS_PER_YEAR = 365;

export const POLICY_TYPE_LABELS: Record<PolicyType, string> = {
  home: "Home",
  contents: "Contents",
  car: "Car",
  travel: "Travel",
  health: "Health",
  life: "Life",
  liability: "Liability",
  pet: "Pet",
  other: "Other",
};

export const PREMIUM_PERIOD_SUFFIXES: Record<PremiumPeriod, string> = {
  month: "a month",
  half_year: "for 6 months",
  year: "a year",
  once: "paid once",
};

const OMISSION_PHRASES: [OmissionReason, string][] = [
  ["ended", "that ended"],
  ["noPrice", "with no price"],
  ["noPeriod", "with no payment period"],
  ["paidOnce", "paid once"],
];

export function formatMaskedPolicyNumber(last4: string): string {
  return `•••• ${last4}`;
}

/** The name of `version`, followed by its insurer when another of `policies` has the same name. */
export function getDistinctName(
  policies: PolicyOverview[],
  version: Pick<PolicyVersion, "id" | "name">,
): string {
  const policy = findPolicyByVersion(policies, version.id);
  const isAmbiguous = policies.some((other) => other !== policy && other.name === version.name);
  return isAmbiguous && policy?.insurer ? `${version.name} (${policy.insurer})` : version.name;
}

/** "Leaves out 2 policies that ended and 1 with no price." */
export function describeOmissions(reasons: OmissionReason[]): string {
  const phrases = OMISSION_PHRASES.filter(([reason]) => reasons.includes(reason)).map(
    ([reason, phrase], index) => {
      const count = reasons.filter((candidate) => candidate === reason).length;
      return `${index === 0 ? formatCount(count, "policy", "policies") : count} ${phrase}`;
    },
  );
  return `Leaves out ${joinList(phrases)}.`;
}

/** Omits the year only for a date within the coming year, where it is unambiguous. */
function formatNearDate(date: string, today: string): string {
  const dayCount = countDaysBetween(today, date);
  return formatDate(date, dayCount >= 0 && dayCount < DAYS_PER_YEAR ? "dayMonth" : "medium");
}

export function describeCountdown(date: string, today: string): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return "today";
  if (dayCount === 1) return "tomorrow";
  return dayCount <= MAX_COUNTDOWN_DAYS ? `in ${dayCount} days` : formatNearDate(date, today);
}

/** The one date that a policy's card shows. */
export function describeKeyDate(policy: PolicyVersion, today: string): string {
  const state = getPolicyState(policy, today);
  if (state === "upcoming" && policy.startDate)
    return `Starts ${formatNearDate(policy.startDate, today)}`;
  if (!policy.endDate) return "No renewal date";

  const date = formatNearDate(policy.endDate, today);
  if (state === "ended") return `Ended ${date}`;
  return getRenewalDate(policy) ? `Renews ${date}` : `Ends ${date}`;
}

/** Tells the versions of one policy apart. */
export function describeVersionPeriod({ startDate, endDate, createdAt }: PolicyVersion): string {
  if (startDate && endDate) return `${formatDate(startDate)} – ${formatDate(endDate)}`;
  if (startDate) return `From ${formatDate(startDate)}`;
  return endDate ? `Until ${formatDate(endDate)}` : `Added ${formatDate(createdAt)}`;
}
