import { describe, expect, it } from "vitest";
import { explainJargon, toPlainLanguage } from "./plain-language.ts";

describe("toPlainLanguage", () => {
  it.each([
    ["Loss of Your Baggage in Spain;", "loss of your baggage in Spain"],
    ["ACCIDENTAL DAMAGE", "accidental damage"],
    ["An MRI under Section 4", "an MRI under Section 4"],
    ["the \"insured\" and the 'Home'", "the insured and the home"],
    ["thirty (30) days prior to commencement", "30 days before start"],
    ["We do not pay unless You tell Us.", "the insurer does not pay unless you tell them"],
    ["We also apply our limit", "the insurer also applies their limit"],
    ["We'll pay them if they ask us", "the insurer will pay them if they ask the insurer"],
    ["caused by A Storm under Coverage A only", "caused by a storm under Coverage A only"],
    ["The Company may refuse", "the insurer may refuse"],
    [
      "costs you are liable for in respect of injury",
      "costs you are liable for, relating to injury",
    ],
  ])("turns %j into %j", (text, expectedText) => {
    expect(toPlainLanguage(text)).toBe(expectedText);
  });
});

describe("explainJargon", () => {
  it("explains only the first term", () => {
    expect(explainJargon("it covers curtailment or repatriation.", "")).toBe(
      "it covers curtailment (cutting a trip short) or repatriation.",
    );
  });

  it.each([
    ["a term that the user knows", "it covers curtailment.", "curtailment"],
    ["a term inside a longer name", "it covers curtailment costs.", ""],
    ["another sense of the word", "sums in excess of £50.", ""],
  ])("leaves %s alone", (_, text, knownTerms) => {
    expect(explainJargon(text, knownTerms)).toBe(text);
  });
});
