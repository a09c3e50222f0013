import { expect, it } from "vitest";
import { computeFireAt } from "./reminder-time.ts";

it.each([
  ["2027-02-20", 7, "Europe/London", "2027-02-13T09:00:00.000Z"],
  ["2027-04-05", 14, "Europe/London", "2027-03-22T09:00:00.000Z"],
  ["2027-04-04", 7, "Europe/London", "2027-03-28T08:00:00.000Z"],
  ["2027-11-20", 30, "America/New_York", "2027-10-21T13:00:00.000Z"],
  ["2027-04-11", 7, "Australia/Sydney", "2027-04-03T23:00:00.000Z"],
  ["2028-03-07", 7, "Asia/Kolkata", "2028-02-29T03:30:00.000Z"],
])("fires %s less %i days at 09:00 in %s", (endDate, leadDays, timeZone, expected) => {
  expect(computeFireAt(endDate, { leadDays, timeZone }).toISOString()).toBe(expected);
});
