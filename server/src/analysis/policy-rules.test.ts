import { describe, expect, it } from "vitest";
import { appliesToTier, getAnnualPremium, hasEnded, selectCurrentVersion } from "./policy-rules.ts";

describe("getAnnualPremium", () => {
  it.each([
    ["month", 107.88],
    ["half_year", 17.98],
    ["year", 8.99],
    ["once", 8.99],
    [null, null],
  ])("annualises 8.99 with the period %s to %s", (premiumPeriod, expected) => {
    expect(getAnnualPremium({ premiumAmount: 8.99, premiumPeriod })).toBe(expected);
  });
});

describe("hasEnded", () => {
  it.each([
    ["2026-05-31", true],
    ["2026-06-01", false],
    [null, false],
  ])("maps the end date %s to %s on 2026-06-01", (endDate, expected) => {
    expect(hasEnded({ endDate }, "2026-06-01")).toBe(expected);
  });
});

describe("selectCurrentVersion", () => {
  const first = { startDate: "2025-01-01", endDate: "2025-12-31" };
  const second = { startDate: "2026-01-01", endDate: "2026-12-31" };

  it("prefers the version in force to an upcoming one", () => {
    expect(selectCurrentVersion([first, second], "2025-12-01")).toBe(first);
  });

  it("falls back to the newest version when none is in force", () => {
    expect(selectCurrentVersion([first, second], "2027-06-01")).toBe(second);
  });
});

describe("appliesToTier", () => {
  it.each([
    [[], "Gold", true],
    [["Gold"], "Gold", true],
    [["Gold"], null, true],
    [["Silver"], "Gold", false],
  ])("maps the tiers %j and the selected tier %s to %s", (tiers, selectedTier, expected) => {
    expect(appliesToTier(tiers, selectedTier)).toBe(expected);
  });
});
