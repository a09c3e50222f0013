import { describe, expect, it } from "vitest";
import { cleanLabel, findDefinedTerm, isSectionHeading, readSubject } from "./labels.ts";

describe("cleanLabel", () => {
  it.each([
    ["Section 12 - Baggage", "Baggage"],
    ["Coverage C: Belongings", "Belongings"],
    ["3.1 Keys*", "Keys"],
    ["Theft (continued)", "Theft"],
    ["Money 金錢", "Money"],
  ])("turns %j into %j", (text, expected) => {
    expect(cleanLabel(text)).toBe(expected);
  });
});

describe("isSectionHeading", () => {
  it.each([
    ["Section B: Contents", true],
    ["PART IV", true],
    ["Parts and labour", false],
  ])("on %j gives %s", (heading, expected) => {
    expect(isSectionHeading(heading)).toBe(expected);
  });
});

describe("readSubject", () => {
  it.each(["What is covered", "Important information", "Your policy booklet", "If you move house"])(
    "finds no subject in %j",
    (heading) => {
      expect(readSubject(heading)).toBeNull();
    },
  );
});

describe("findDefinedTerm", () => {
  it.each([
    ['"Baggage" means your suitcases.', "Baggage"],
    ["Close relative means a parent.", "Close relative"],
    ["This means you pay less.", null],
  ])("reads %j as defining %j", (text, expected) => {
    expect(findDefinedTerm(text)).toBe(expected);
  });
});
