import { addDays, addYears, format, subDays } from "date-fns";

const ISSUE_LEAD_DAYS = 33;
const DATE_FORMAT = "d MMMM yyyy";

/** The dates of one policy year, as printed. */
export interface SamplePeriod {
  issueDate: string;
  startDate: string;
  endDate: string;
}

/** Returns the policy year that ends `remainingDays` after `today`, moved by `yearOffset` years. */
export function getSamplePeriod(today: Date, remainingDays: number, yearOffset = 0): SamplePeriod {
  const renewalDate = addDays(today, remainingDays + 1);
  const startDate = addYears(renewalDate, yearOffset - 1);
  return {
    issueDate: format(subDays(startDate, ISSUE_LEAD_DAYS), DATE_FORMAT),
    startDate: format(startDate, DATE_FORMAT),
    endDate: format(subDays(addYears(renewalDate, yearOffset), 1), DATE_FORMAT),
  };
}
