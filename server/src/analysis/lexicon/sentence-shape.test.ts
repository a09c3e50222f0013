import { describe, expect, it } from "vitest";
import { isFullSentence, isNounPhrase } from "./sentence-shape.ts";

describe("isFullSentence", () => {
  it.each([
    ["Your premium may rise.", true],
    ["Please ring us first.", true],
    ["If the boiler fails, we will send an engineer.", true],
    ["Costs that are paid by an airline", false],
    ["Costs you have already recovered", false],
    ["Contact lenses", false],
    ["If the door was unlocked", false],
  ])("on %j gives %s", (text, expected) => {
    expect(isFullSentence(text)).toBe(expected);
  });
});

describe("isNounPhrase", () => {
  it.each([
    ["Theft from a tent", true],
    ["In-car equipment", true],
    ["to gates and hedges", false],
    ["Cover ends at midnight and is not refunded", false],
  ])("on %j gives %s", (text, expected) => {
    expect(isNounPhrase(text)).toBe(expected);
  });
});
