import { differenceInMinutes } from "date-fns";
import { daysInWeek, minutesInDay, minutesInHour } from "date-fns/constants";

import type { Alert } from "@/api/generated";
import { formatDate } from "@/libs/format";

/** Returns the route of the alert's subject. */
export function getAlertPath({ kind, policyId, insightId }: Alert): string {
  if (kind === "overlap") return `/insights/${insightId}`;
  return kind === "renewal_change" ? `/policies/${policyId}/changes` : `/policies/${policyId}`;
}

/** "Now", "5m", "3h", "2d", and the date after a week. */
export function formatAlertAge(createdAt: string, now: Date): string {
  const minuteCount = differenceInMinutes(now, createdAt);
  if (minuteCount < 1) return "Now";
  if (minuteCount < minutesInHour) return `${minuteCount}m`;
  if (minuteCount < minutesInDay) return `${Math.floor(minuteCount / minutesInHour)}h`;
  const dayCount = Math.floor(minuteCount / minutesInDay);
  return dayCount < daysInWeek ? `${dayCount}d` : formatDate(createdAt, "dayMonth");
}
