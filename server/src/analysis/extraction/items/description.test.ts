import { describe, expect, it } from "vitest";
import { getDescription } from "./description.ts";

describe("getDescription", () => {
  it.each([
    ["Frost", "We won't pay for frost.", ""],
    ["Rust", "Rust, tarnish or fading", "Also tarnish or fading"],
    ["Water damage", "Water damage caused by a fish tank", "caused by a fish tank"],
    ["Garden furniture", "Garden furniture that was left out", "…that was left out"],
    ["Storm", "Storm, excluding gazebos", "excluding gazebos"],
    ["Storm", "Storm, but not gazebos", "but not gazebos"],
    ["Frost", "Frost, but we do cover burst pipes", "but we do cover burst pipes"],
    ["Golf", "Where golf is shown, clubs are insured", "Where golf is shown, clubs are insured"],
  ])("under the title %j turns %j into %j", (title, text, expected) => {
    expect(getDescription(text, title)).toBe(expected);
  });
});
