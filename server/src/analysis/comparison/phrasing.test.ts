import { describe, expect, it } from "vitest";
import { formatList } from "./phrasing.ts";

describe("formatList", () => {
  it.each([
    [["fire", "theft", "flood"], "fire, theft and flood"],
    [["fire", "theft", "flood", "riot"], "fire, theft and 2 more"],
    [["fire", "storm, hail and flood", "riot"], "fire; storm, hail and flood; and riot"],
  ])("joins %j with a maximum of 2 as %j", (phrases, expected) => {
    expect(formatList(phrases, 2)).toBe(expected);
  });
});
