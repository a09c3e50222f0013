import { describe, expect, it } from "vitest";
import { tokenizeText } from "../../lexicon/tokens.ts";
import { findFocusTokens } from "./focus.ts";

describe("findFocusTokens", () => {
  it.each([
    ["we had a fire, will you pay for a hotel while it is fixed", "will you pay for a hotel"],
    ["is theft covered", "is theft covered"],
    ["my dog is ill, what do I get", "what do i get"],
    ["my bag was stolen", ""],
  ])("finds the asked part of %j", (question, expectedFocus) => {
    const focusTokens = findFocusTokens(tokenizeText(question));

    expect(focusTokens.map((token) => token.word).join(" ")).toBe(expectedFocus);
  });
});
