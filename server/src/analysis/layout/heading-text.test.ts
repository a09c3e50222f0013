import { describe, expect, it } from "vitest";
import { findGenericRole, isSectionTitle } from "./heading-text.ts";

describe("findGenericRole", () => {
  it.each([
    ["What is covered", "cover"],
    ["What's not covered (continued)", "exclusion"],
    ["Exclusions that apply to Section 2", "exclusion"],
    ["Exclusions for winter sports", null],
    ["Baggage", null],
  ])("gives %j the role %s", (text, expectedRole) => {
    expect(findGenericRole(text)).toBe(expectedRole);
  });
});

describe("isSectionTitle", () => {
  it.each([
    ["Section 4: Baggage", true],
    ["PART B", true],
    ["SECTION II - LIABILITY", true],
    ["Section limits", false],
    ["Part Exchange", false],
  ])("returns for %j %s", (text, expected) => {
    expect(isSectionTitle(text)).toBe(expected);
  });
});
