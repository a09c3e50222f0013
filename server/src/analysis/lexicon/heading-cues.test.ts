import { describe, expect, it } from "vitest";
import {
  findHeadingRole,
  ILLUSTRATION_HEADING,
  NON_COVER_HEADING,
  OPTIONAL_HEADING,
} from "./heading-cues.ts";

describe("findHeadingRole", () => {
  it.each([
    ["What is insured?", "cover"],
    ["What's covered", "cover"],
    ["Insuring Agreement", "cover"],
    ["Additional benefits", "cover"],
    ["Eligible expenses", "cover"],
    ["Operative clause", "cover"],
    ["Covered reasons", "cover"],
    ["Salient features", "cover"],
    ["Also included as standard", "cover"],
    ["Illnesses eligible for a payout", "cover"],
    ["The cover we provide", "cover"],
    ["You also get", "cover"],
    ["Eligible expenses include:", "cover"],
    ["What could stop the plan paying out?", "exclusion"],
    ["Your commitment", "condition"],
    ["Events that don't qualify", "exclusion"],
    ["Losses your plan never responds to", "exclusion"],
    ["Service not provided", "exclusion"],
    ["When claims will be repudiated", "exclusion"],
    ["Costs you'll have to meet yourself", "exclusion"],
    ["The amount you contribute", "excess"],
    ["Am I covered under Section B?", null],
    ["Levels of cover offered by insurers", null],
    ["Ineligible expenses", "exclusion"],
    ["You can't claim for", "exclusion"],
    ["When coverage does not apply", "exclusion"],
    ["When won't you pay out?", "exclusion"],
    ["What we won't do", "exclusion"],
    ["Except for", "exclusion"],
    ["First amount payable", "excess"],
    ["What isn't covered", "exclusion"],
    ["We won't pay for:", "exclusion"],
    ["GENERAL EXCEPTIONS", "exclusion"],
    ["Are there any restrictions on cover?", "limit"],
    ["Table of benefits", "limit"],
    ["Your deductibles", "excess"],
    ["Words with special meanings", "definition"],
    ["How to make a claim", "claims"],
    ["General conditions", "condition"],
    ["How to complain", "other"],
  ])("reads %j as %s", (heading, expected) => {
    expect(findHeadingRole(heading)).toBe(expected);
  });

  it.each([
    "Baggage",
    "Rental vehicle excess",
    "Existing medical conditions",
    "Cover and exclusions",
    "What is and isn't covered",
  ])("gives %j no role", (heading) => {
    expect(findHeadingRole(heading)).toBeNull();
  });
});

describe("OPTIONAL_HEADING", () => {
  it.each([
    ["Golf (optional)", true],
    ["Add-ons", true],
    ["Payment options", false],
  ])("on %j gives %s", (heading, expected) => {
    expect(OPTIONAL_HEADING.test(heading)).toBe(expected);
  });
});

describe("ILLUSTRATION_HEADING", () => {
  it.each([
    ["A worked example", true],
    ["Our fees and charges", true],
    ["Vet fees", false],
  ])("on %j gives %s", (heading, expected) => {
    expect(ILLUSTRATION_HEADING.test(heading)).toBe(expected);
  });
});

describe("NON_COVER_HEADING", () => {
  it.each([
    ["Tips for winter", true],
    ["Documents required", true],
    ["The small print", false],
  ])("on '%s' is %s", (heading, expected) => {
    expect(NON_COVER_HEADING.test(heading)).toBe(expected);
  });
});
