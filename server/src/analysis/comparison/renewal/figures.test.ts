import { describe, expect, it } from "vitest";
import { describeDifference, findDurations } from "./figures.ts";

describe("findDurations", () => {
  it.each([
    ["within 31 days of 1 Year", ["31 days", "1 year"]],
    ["a 14-day wait", ["14 days"]],
    ["60 consecutive days", ["60 days"]],
    ["12 monthly payments", []],
    ["the 2026 year", []],
  ])("reads %j as %j", (text, expected) => {
    expect(findDurations(text).map((figure) => figure.text)).toEqual(expected);
  });
});

describe("describeDifference", () => {
  it.each([
    ["money", 84, 94.8, "up £10.80"],
    ["percentage", 20, 10, "down 10 points"],
    ["day", 30, 31, "up 1 day"],
    ["money", Infinity, 500, null],
  ])("describes %s from %d to %d as %s", (unit, previousValue, currentValue, expected) => {
    const previous = { unit, value: previousValue, currency: "GBP" };

    expect(describeDifference(previous, { ...previous, value: currentValue })).toBe(expected);
  });
});
