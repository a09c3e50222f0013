import { describePlanStatus, describeTerms, getSavingPercentage } from "@/libs/subscriptions";

const MONTHLY_PLAN = { id: "monthly", price: 3.99, currency: "GBP" };
const YEARLY_PLAN = { id: "yearly", price: 29.99, currency: "GBP" };
const RENEWS_AT = "2027-01-15T12:00:00.000Z";

it.each([
  [YEARLY_PLAN, 37],
  [MONTHLY_PLAN, 0],
])("computes the saving of %j as %d per cent", (plan, expectedPercentage) => {
  expect(getSavingPercentage(plan, [MONTHLY_PLAN, YEARLY_PLAN])).toBe(expectedPercentage);
});

it.each([
  [YEARLY_PLAN, true, "Free until 15 January, then £29.99 a year.\nCancel any time."],
  [MONTHLY_PLAN, false, "Renews at £3.99 a month. Cancel any time."],
])("describes the terms of %j with hasTrial %s", (plan, hasTrial, expectedTerms) => {
  expect(describeTerms(plan, hasTrial, new Date("2027-01-08T12:00:00Z"))).toBe(expectedTerms);
});

it.each([
  ["Free plan", "free", null, null],
  ["Premium trial · Ends 15 Jan 2027", "trial", RENEWS_AT, { autoRenews: true }],
  ["Premium · Renews 15 Jan 2027", "premium", RENEWS_AT, null],
  ["Premium · Ends 15 Jan 2027", "premium", RENEWS_AT, { autoRenews: false }],
  ["Premium", "premium", null, null],
])("describes a plan as %j", (expectedStatus, plan, planRenewsAt, entitlement) => {
  expect(describePlanStatus({ plan, planRenewsAt }, entitlement)).toBe(expectedStatus);
});
