import { createFakePolicy } from "@/dev/policy-data.fake";
import { findNextRenewal, sumPremiums } from "@/libs/policies/premiums";

const TODAY = "2027-03-10";

/** A policy whose versions are given newest first. */
function createChain(...overridesByVersion) {
  const versions = overridesByVersion.map((overrides) =>
    createFakePolicy({ startDate: null, endDate: null, ...overrides }),
  );
  return { ...versions[0], versions };
}

describe("sumPremiums", () => {
  it.each([
    ["month", 120],
    ["half_year", 20],
    ["year", 10],
  ])("counts 120 a %s as %d a month", (premiumPeriod, expectedAmount) => {
    const { monthlyTotals } = sumPremiums(
      [createChain({ premiumAmount: 120, premiumPeriod })],
      TODAY,
    );

    expect(monthlyTotals).toEqual([{ currency: "GBP", amount: expectedAmount }]);
  });

  it("keeps currencies apart, the largest total first", () => {
    const policies = ["EUR", "GBP", "GBP"].map((currency) => createChain({ currency }));

    expect(sumPremiums(policies, TODAY).monthlyTotals).toEqual([
      { currency: "GBP", amount: 14 },
      { currency: "EUR", amount: 7 },
    ]);
  });

  it("counts only the version in force", () => {
    const policy = createChain({ premiumAmount: 240, isCurrent: false }, { premiumAmount: 120 });

    expect(sumPremiums([policy], TODAY).monthlyTotals).toEqual([{ currency: "GBP", amount: 10 }]);
  });

  it.each([
    [{ endDate: "2027-03-09" }, "ended"],
    [{ premiumAmount: null }, "noPrice"],
    [{ premiumPeriod: null }, "noPeriod"],
    [{ premiumPeriod: "once" }, "paidOnce"],
  ])("leaves out %j as %s", (overrides, expectedReason) => {
    expect(sumPremiums([createChain(overrides)], TODAY)).toEqual({
      monthlyTotals: [],
      omissionReasons: [expectedReason],
    });
  });
});

describe("findNextRenewal", () => {
  it("finds the earliest end date that has not passed", () => {
    const policies = ["2027-09-01", "2027-03-09", "2027-05-01"].map((endDate) =>
      createChain({ endDate }),
    );

    expect(findNextRenewal(policies, TODAY)?.date).toBe("2027-05-01");
  });

  it("skips the end of a version that is already renewed", () => {
    const policy = createChain(
      { endDate: "2028-03-20", isCurrent: false },
      { endDate: "2027-03-20" },
    );

    expect(findNextRenewal([policy], TODAY)?.date).toBe("2028-03-20");
  });
});
