import { describe, expect, it } from "vitest";
import { tokenizeText } from "../../lexicon/tokens.ts";
import { compareThresholds } from "./thresholds.ts";

describe("compareThresholds", () => {
  it.each([
    ["away for 2 months", "empty for more than thirty (30) consecutive days"],
    ["away for six weeks", "empty for 28 days or more"],
    ["a 110cc moped", "engines of 125cc or less"],
    ["diving to 18 metres", "dives of no more than 30 metres"],
  ])("finds that %j meets %j", (question, clauseText) => {
    expect(compareThresholds(tokenizeText(question), clauseText)).toBe("met");
  });

  it.each([
    ["away for 2 weeks", "empty for more than 30 days"],
    ["a stove that is 14 years old", "stoves under ten years old"],
    ["delayed 3 hours", "£20 for each full 12 hours"],
    ["a 600cc motorbike", "engines not exceeding 250cc"],
  ])("finds that %j fails %j", (question, clauseText) => {
    expect(compareThresholds(tokenizeText(question), clauseText)).toBe("unmet");
  });

  it.each([
    ["an age and a duration", "bought 2 months ago", "empty for more than 30 days"],
    ["values on different scales", "lived here for 9 years", "empty for more than 30 days"],
    ["equal values", "away for 30 days", "empty for more than 30 days"],
    ["a quantity without a bound", "away for 2 months", "we reply in 30 days"],
  ])("does not compare %s", (_, question, clauseText) => {
    expect(compareThresholds(tokenizeText(question), clauseText)).toBeNull();
  });
});
