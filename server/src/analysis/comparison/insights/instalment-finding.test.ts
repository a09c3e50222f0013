import { describe, expect, it } from "vitest";
import { createPolicy, createQuote } from "../../../../test/comparable-policies.ts";
import { findInsights } from "../find-insights.ts";

function findSavings({ monthlyTotal = 540, period = "year", ...overrides } = {}) {
  const paymentOptions = [
    { period, amount: 480, totalAmount: 480, quote: createQuote("In full: £480") },
    { period: "month", amount: 45, totalAmount: monthlyTotal, quote: createQuote("Monthly: £45") },
  ];
  const policy = createPolicy("Car", { facts: { paymentOptions }, ...overrides });
  return findInsights([policy], "2026-06-01");
}

describe("instalment savings", () => {
  it("reports what instalments cost above the yearly price", () => {
    expect(findSavings()).toMatchObject([
      { kind: "saving", key: "saving:Car", estimate: { amount: 60, currency: "GBP" } },
    ]);
  });

  it("quotes both prices", () => {
    const [saving] = findSavings();

    const texts = saving.evidence.map(({ entries }) => entries[0].quote.text);
    expect(texts).toEqual(["Monthly: £45", "In full: £480"]);
  });

  it("annualises the saving of a six-month policy", () => {
    expect(findSavings({ period: "half_year" })[0].estimate.amount).toBe(120);
  });

  it("adds a caveat when the premium is not known to be monthly", () => {
    expect(findSavings()[0].notes).toEqual(["This applies only if you pay monthly."]);
  });

  it.each([480, null])("reports nothing when the instalments total %s", (monthlyTotal) => {
    expect(findSavings({ monthlyTotal })).toEqual([]);
  });

  it("reports nothing when the user says that they pay yearly", () => {
    expect(findSavings({ correctedFields: ["premiumPeriod"] })).toEqual([]);
  });
});
