import { tz } from "@date-fns/tz";
import { parseISO, setHours, subDays } from "date-fns";
import type { IsoDate } from "../../analysis/policy.types.ts";

const REMINDER_LOCAL_HOUR = 9;

/** Returns 09:00 in `timeZone` on the day that is `leadDays` before `endDate`. */
export function computeFireAt(
  endDate: IsoDate,
  { leadDays, timeZone }: { leadDays: number; timeZone: string },
): Date {
  const localEndDate = parseISO(endDate, { in: tz(timeZone) });
  return new Date(setHours(subDays(localEndDate, leadDays), REMINDER_LOCAL_HOUR));
}
