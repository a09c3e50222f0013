import { describe, expect, it } from "vitest";
import { removePromise, toSentenceCase } from "./plain-text.ts";

describe("removePromise", () => {
  it.each([
    "We won't pay for tents",
    "You're covered for tents",
    "There is no cover for tents",
    "No benefit is payable for tents",
    "You can't claim for tents",
    "Your camping cover protects you against tents",
    "Northlark will not cover tents",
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
