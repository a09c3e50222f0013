import type { LeadDays, PolicyOverview, PolicyVersion, Reminder } from "@/api/generated";
import { countDaysBetween, formatIsoDate } from "@/libs/calendar-dates";
import { formatDate } from "@/libs/format";
import { describeKeyDate, getDistinctName } from "@/libs/policies/policy-labels";
import { findNewestReadyVersion } from "@/libs/policies/policy-versions";

export const LEAD_DAY_OPTIONS: readonly LeadDays[] = [7, 14, 30];
const DEFAULT_LEAD_DAYS: LeadDays = 14;
const [MIN_LEAD_DAYS] = LEAD_DAY_OPTIONS;

/** The newest ready version of each policy, which is the one that the server keeps a reminder on. */
export function listRemindablePolicies(policies: PolicyOverview[]): PolicyOverview[] {
  const readyPolicies = policies.flatMap((policy) => {
    const version = findNewestReadyVersion(policy);
    return version ? { ...policy, ...version } : [];
  });
  return readyPolicies.map((policy) => ({
    ...policy,
    name: getDistinctName(readyPolicies, policy),
  }));
}

export function isUpcoming(reminder: Reminder, now: Date): boolean {
  return reminder.enabled && reminder.fireAt !== null && new Date(reminder.fireAt) > now;
}

/** The lead time of a new reminder: the shortest one when the default may have passed. */
export function chooseLeadDays(endDate: string | null, now: Date): LeadDays {
  const isEndingSoon =
    endDate && countDaysBetween(formatIsoDate(now), endDate) <= DEFAULT_LEAD_DAYS;
  return isEndingSoon ? MIN_LEAD_DAYS : DEFAULT_LEAD_DAYS;
}

/** The caption of a policy's reminder card. */
export function describeReminder(
  policy: PolicyVersion,
  reminder: Reminder | undefined,
  now: Date,
): string {
  if (!policy.endDate) return "No renewal date yet";
  if (reminder?.fireAt && isUpcoming(reminder, now)) {
    const { fireAt } = reminder;
    return `Reminds you ${formatDate(fireAt, "dayMonth")} at ${formatDate(fireAt, "time")}`;
  }
  // Without a start date, the key date of a policy that has yet to start is its end date too.
  return describeKeyDate({ ...policy, startDate: null }, formatIsoDate(now));
}

/** Says why an enabled reminder won't fire, or returns null when it will. */
export function explainInactiveReminder(reminder: Reminder, now: Date): string | null {
  const { enabled, endDate, fireAt } = reminder;
  if (!enabled || isUpcoming(reminder, now)) return null;
  if (!endDate || !fireAt) return "We can't remind you until this policy has a renewal date.";

  const remainingDayCount = countDaysBetween(formatIsoDate(now), endDate);
  const cause =
    remainingDayCount < 0
      ? "This policy has ended"
      : `${formatDate(fireAt, "dayMonthLong")} at ${formatDate(fireAt, "time")} has passed`;
  const nextStep =
    remainingDayCount > MIN_LEAD_DAYS
      ? "Choose fewer days to get one."
      : "It carries over when the renewal is added.";
  return `${cause}, so no reminder is due. ${nextStep}`;
}
