import { describe, expect, it } from "vitest";
import { formatDetail, removePromise, toSentenceCase } from "./plain-text.ts";

describe("formatDetail", () => {
  it("keeps a qualifier that comes after the cut", () => {
    const detail = formatDetail(
      `Theft of ${"tools, ladders, mowers, ".repeat(8)}or paint unless the shed was locked.`,
    );

    expect(detail).toMatch(/… unless the shed was locked$/);
  });

  it.each([
    [
      "up to the sum insured shown in Your Schedule in respect of lost keys.",
      "Up to your limit, for lost keys",
    ],
    ["costs: • towing • storage; or", "Costs: towing; storage"],
    ["up to £2 million)", "Up to £2 million"],
  ])("turns %j into %j", (text, expected) => {
    expect(formatDetail(text)).toBe(expected);
  });
});

describe("removePromise", () => {
  it.each([
    "We won't pay for tents",
    "You're covered for tents",
    "There is no cover for tents",
    "The Company shall not be liable for tents",
  ])("leaves only the object of %j", (sentence) => {
    expect(removePromise(sentence)).toBe("tents");
  });
});

describe("toSentenceCase", () => {
  it.each([
    ["Loss Of Use", "Loss of use"],
    ["MRI Scans", "MRI scans"],
    ["iPad cover", "iPad cover"],
  ])("turns %j into %j", (text, expected) => {
    expect(toSentenceCase(text)).toBe(expected);
  });
});
