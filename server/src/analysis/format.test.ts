import { describe, expect, it } from "vitest";
import { formatDate, formatMoney } from "./format.ts";

describe("formatMoney", () => {
  it.each([
    [1500, "GBP", "£1,500"],
    [44.3, "EUR", "€44.30"],
    [250, "AUD", "$250"],
    [100000, "INR", "₹1,00,000"],
    [1500, null, "1,500"],
  ])("formats %d in %s as %s", (amount, currency, expected) => {
    expect(formatMoney(amount, currency)).toBe(expected);
  });
});

describe("formatDate", () => {
  it("spells out the month", () => {
    expect(formatDate("2025-06-02")).toBe("2 June 2025");
  });
});
