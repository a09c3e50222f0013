import { createFakePolicy } from "@/dev/policy-data.fake";
import {
  describeCountdown,
  describeKeyDate,
  describeOmissions,
  getDistinctName,
} from "@/libs/policies/policy-labels";

const TODAY = "2027-03-10";

describe("describeOmissions", () => {
  it.each([
    [["noPrice"], "Leaves out 1 policy with no price."],
    [["noPrice", "ended", "ended"], "Leaves out 2 policies that ended and 1 with no price."],
    [
      ["paidOnce", "noPrice", "ended"],
      "Leaves out 1 policy that ended, 1 with no price and 1 paid once.",
    ],
  ])("counts %j", (reasons, expected) => {
    expect(describeOmissions(reasons)).toBe(expected);
  });
});

describe("describeCountdown", () => {
  it.each([
    [TODAY, "today"],
    ["2027-03-11", "tomorrow"],
    ["2027-04-09", "in 30 days"],
    ["2027-08-14", "14 Aug"],
    ["2028-08-14", "14 Aug 2028"],
  ])("describes %s as %j", (date, expected) => {
    expect(describeCountdown(date, TODAY)).toBe(expected);
  });
});

describe("describeKeyDate", () => {
  it.each([
    [{ endDate: "2027-08-14" }, "Renews 14 Aug"],
    [{ endDate: "2027-08-14", premiumPeriod: "once" }, "Ends 14 Aug"],
    [{ endDate: "2026-08-14" }, "Ended 14 Aug 2026"],
    [{ startDate: "2027-04-01" }, "Starts 1 Apr"],
    [{}, "No renewal date"],
  ])("describes %j as %j", (overrides, expected) => {
    expect(
      describeKeyDate(createFakePolicy({ startDate: null, endDate: null, ...overrides }), TODAY),
    ).toBe(expected);
  });
});

describe("getDistinctName", () => {
  it.each([
    ["Pet", "Car"],
    ["Car", "Car (Northlark)"],
  ])("beside a policy named %j is %j", (otherName, expected) => {
    const versions = ["Car", otherName].map((name) => createFakePolicy({ name }));
    const policies = versions.map((version) => ({ ...version, versions: [version] }));

    expect(getDistinctName(policies, versions[0])).toBe(expected);
  });
});
