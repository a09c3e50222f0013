import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { findAmounts } from "./amounts.ts";

describe("findAmounts", () => {
  it.each([
    ["£1,000", 1000, "GBP"],
    ["£ 44.35", 44.35, "GBP"],
    ["£1, 000", 1000, "GBP"],
    ["£2m", 2_000_000, "GBP"],
    ["£1.5 Million", 1_500_000, "GBP"],
    ["£50k", 50_000, "GBP"],
    ["GBP 250", 250, "GBP"],
    ["1.000,50 €", 1000.5, "EUR"],
    ["€1.250", 1250, "EUR"],
    ["12,50€", 12.5, "EUR"],
    ["1 500 EUR", 1500, "EUR"],
    ["300 euros", 300, "EUR"],
    ["R150 000", 150_000, "ZAR"],
    ["R 1 234,56", 1234.56, "ZAR"],
    ["$20 million", 20_000_000, null],
    ["$1.125 million", 1_125_000, null],
    ["$20 000", 20_000, null],
    ["$2\u00a0500", 2500, null],
    ["$500 CAD", 500, "CAD"],
    ["HK$3,000", 3000, "HKD"],
    ["S$88.50", 88.5, "SGD"],
    ["US$100", 100, "USD"],
    ["AUD $750", 750, "AUD"],
    ["$NZ400", 400, "NZD"],
    ["RM5,000", 5000, "MYR"],
    ["Rs. 1,00,000", 100_000, "INR"],
    ["₹12,34,567.50", 1_234_567.5, "INR"],
    ["15 lakh", 1_500_000, "INR"],
    ["INR 1.5 crore", 15_000_000, "INR"],
    ["CHF 1'200", 1200, "CHF"],
    ["Nil", 0, null],
  ])("reads %s as money", (text, value, currency) => {
    expect(findAmounts(`up to ${text}, each claim`)).toMatchObject([
      { kind: "money", text, value, currency },
    ]);
  });

  it.each([
    ["10%", 10],
    ["2.5 %", 2.5],
    ["0.125%", 0.125],
    ["20 per cent", 20],
  ])("reads %s as a percentage", (text, value) => {
    expect(findAmounts(`You pay ${text}.`)).toMatchObject([{ kind: "percentage", text, value }]);
  });

  it("reads Unlimited as an amount without a value", () => {
    expect(findAmounts("Medical costs Unlimited")).toMatchObject([
      { kind: "unlimited", value: null },
    ]);
  });

  it.each([
    ["£100 250 days", ["£100"]],
    ["€500 365 days", ["€500"]],
    ["€50 100%", ["€50", "100%"]],
    ["Section 2 € 500", ["€ 500"]],
    ["100 € 200 € 300 €", ["100 €", "200 €", "300 €"]],
    ["Plan 1 USD 500 USD 900", ["USD 500", "USD 900"]],
    ["Plan A $500", ["$500"]],
    ["$100,000/$300,000", ["$100,000", "$300,000"]],
    ["£25 monthly", ["£25"]],
    ["Excess£75", ["£75"]],
  ])("separates the figures of %s from their neighbours", (text, expected) => {
    expect(findAmounts(text).map((amount) => amount.text)).toEqual(expected);
  });

  it.each([
    "within 30 days",
    "call 0345 000 1234",
    "Romford RM1 2AB",
    "Winnipeg R3C 4T3",
    "FOR 12 months",
    "10,000 pounds",
    "vanilla",
    "$5,000,0006,10",
  ])("finds nothing in %s", (text) => {
    expect(findAmounts(text)).toEqual([]);
  });

  it.each([
    ["en-GB", "GBP"],
    ["de-DE", "EUR"],
    ["fr-FR", "EUR"],
    ["en-ZA", "ZAR"],
    ["en-IN", "INR"],
    ["en-MY", "MYR"],
  ])("reads back any amount formatted for %s", (locale, currency) => {
    const formatter = new Intl.NumberFormat(locale, { style: "currency", currency });
    const readsBack = fc.property(fc.nat(), (cents) => {
      const value = cents / 100;
      expect(findAmounts(`Total ${formatter.format(value)} due`)).toMatchObject([
        { value, currency },
      ]);
    });
    fc.assert(readsBack, { seed: 1 });
  });

  it("returns ranges that hold the printed figure for any text", () => {
    const fragment = fc.constantFrom(
      "£",
      "$",
      "€",
      "R",
      "1",
      "000",
      ",",
      ".",
      " ",
      "%",
      "m",
      "nil",
    );
    const holdsFigure = fc.property(fc.string({ unit: fragment, size: "medium" }), (text) => {
      const amounts = findAmounts(text);
      expect(amounts.map((amount) => text.slice(amount.startOffset, amount.endOffset))).toEqual(
        amounts.map((amount) => amount.text),
      );
    });
    fc.assert(holdsFigure, { seed: 1 });
  });
});
