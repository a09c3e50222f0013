import { createFakePolicy } from "@/dev/policy-data.fake";
import { canEndOn, getPolicyState, sortEndedLast } from "@/libs/policies/policy-state";

const TODAY = "2027-03-10";

describe("getPolicyState", () => {
  it.each([
    [{ status: "processing" }, "reading"],
    [{ status: "failed" }, "failed"],
    [{}, "active"],
    [{ startDate: "2027-03-11" }, "upcoming"],
    [{ startDate: TODAY }, "active"],
    [{ endDate: "2027-04-10" }, "active"],
    [{ endDate: "2027-04-09" }, "renewsSoon"],
    [{ endDate: TODAY }, "renewsSoon"],
    [{ endDate: TODAY, premiumPeriod: "once" }, "active"],
    [{ endDate: "2027-03-09" }, "ended"],
  ])("gives %j the state %s", (overrides, expectedState) => {
    const policy = createFakePolicy({ startDate: null, endDate: null, ...overrides });

    expect(getPolicyState(policy, TODAY)).toBe(expectedState);
  });
});

describe("canEndOn", () => {
  it.each([
    [null, null, true],
    ["2027-01-01", "2027-12-31", true],
    [TODAY, "2027-12-31", false],
    ["2026-01-01", "2026-12-31", false],
  ])("for the period %s to %s is %s", (startDate, endDate, expected) => {
    expect(canEndOn(createFakePolicy({ startDate, endDate }), TODAY)).toBe(expected);
  });
});

describe("sortEndedLast", () => {
  it("moves an ended policy below the others", () => {
    const [ended, current] = ["2027-01-01", null].map((endDate) => createFakePolicy({ endDate }));

    expect(sortEndedLast([ended, current], TODAY)).toEqual([current, ended]);
  });
});
