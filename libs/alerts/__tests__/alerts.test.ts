import { createFakeAlert } from "@/dev/insight-data.fake";

import { formatAlertAge, getAlertPath } from "../alerts";

it.each([
  ["policy_ready", "/policies/p1"],
  ["policy_failed", "/policies/p1"],
  ["policy_ending", "/policies/p1"],
  ["reminder", "/policies/p1"],
  ["renewal_change", "/policies/p1/changes"],
  ["overlap", "/insights/i1"],
])("leads from a %s alert to %s", (kind, expectedPath) => {
  expect(getAlertPath(createFakeAlert({ kind, policyId: "p1", insightId: "i1" }))).toBe(
    expectedPath,
  );
});

it.each([
  ["2027-03-10T12:00:40Z", "Now"],
  ["2027-03-10T11:01:00Z", "59m"],
  ["2027-03-10T11:00:00Z", "1h"],
  ["2027-03-08T09:00:00Z", "2d"],
  ["2027-03-03T12:00:00Z", "3 Mar"],
])("at noon on 10 March, shows an alert from %s as %p", (createdAt, expectedAge) => {
  expect(formatAlertAge(createdAt, new Date("2027-03-10T12:00:00Z"))).toBe(expectedAge);
});
