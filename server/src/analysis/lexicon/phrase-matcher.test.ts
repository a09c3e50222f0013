import { describe, expect, it } from "vitest";
import { createPhraseMatcher } from "./phrase-matcher.ts";
import { tokenizeText } from "./tokens.ts";

const matcher = createPhraseMatcher([
  { phrases: ["car"], value: "vehicle" },
  { phrases: ["hire car", "car hire"], value: "rental" },
  { phrases: ["will not pay"], value: "exclusion" },
  { phrases: ["will not pay"], value: "refusal" },
]);

describe("createPhraseMatcher", () => {
  it("finds overlapping phrases in any inflection", () => {
    const matches = matcher.findMatches(tokenizeText("Two hired cars"));

    expect(matches).toEqual([
      { value: "rental", startIndex: 1, endIndex: 3 },
      { value: "vehicle", startIndex: 2, endIndex: 3 },
    ]);
  });

  it.each(["a hire car", "car hire"])("hides the match inside a longer one in %j", (text) => {
    const matches = matcher.findLongestMatches(tokenizeText(text));

    expect(matches.map((match) => match.value)).toEqual(["rental"]);
  });

  it.each(["cancel the trip", "cancel trip"])("ignores skipped words inside %j", (text) => {
    const entries = [{ phrases: ["cancel your trip"], value: "cancellation" }];

    const matches = createPhraseMatcher(entries, new Set(["the", "your"])).findMatches(
      tokenizeText(text),
    );

    expect(matches).toHaveLength(1);
  });

  it("returns every value that shares a phrase", () => {
    const matches = matcher.findLongestMatches(tokenizeText("We won't pay"));

    expect(matches.map((match) => match.value)).toEqual(["exclusion", "refusal"]);
  });
});
