import { describe, expect, it } from "vitest";
import { BASIS_LABEL, findCellStatus, NON_COVER_LABEL, TIER_NAME } from "./table-cues.ts";

describe("findCellStatus", () => {
  it.each([
    ["Yes", "included"],
    ["On", "included"],
    ["No charge", "included"],
    ["20% coinsurance", "included"],
    ["No", "not_included"],
    ["Off", "not_included"],
    ["Not selected", "not_included"],
    ["Insured Rejects", "not_included"],
    ["Optional", "optional"],
    ["12 months", null],
  ])("reads %j as %s", (text, expected) => {
    expect(findCellStatus(text)).toBe(expected);
  });
});

describe("NON_COVER_LABEL", () => {
  it.each([
    ["Annual premium", true],
    ["Total payable", true],
    ["Policy fee", true],
    ["Total sum insured", false],
    ["Vet fees", false],
  ])("on %j gives %s", (label, expected) => {
    expect(NON_COVER_LABEL.test(label)).toBe(expected);
  });
});

describe("TIER_NAME", () => {
  it.each([
    ["Third party, fire and theft", true],
    ["Explorer Plan", true],
    ["Third party liability", false],
  ])("on %j gives %s", (name, expected) => {
    expect(TIER_NAME.test(name)).toBe(expected);
  });
});

describe("BASIS_LABEL", () => {
  it.each([
    ["Adult under 70 years", true],
    ["Family", true],
    ["Family legal protection", false],
  ])("on %j gives %s", (label, expected) => {
    expect(BASIS_LABEL.test(label)).toBe(expected);
  });
});
