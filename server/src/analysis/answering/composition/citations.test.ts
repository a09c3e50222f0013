import { describe, expect, it } from "vitest";
import {
  askQuestion,
  createAnswerablePolicy,
  createTravelPolicy,
} from "../../../../test/answerable-policies.ts";

const travel = createTravelPolicy();

describe("citations", () => {
  const { citations } = askQuestion("my rucksack was nicked", travel);
  const sliceRanges = ({ quote }, ranges) =>
    ranges.map((range) => quote.text.slice(range.startOffset, range.endOffset));

  it("highlight the matched words and the stated figure", () => {
    expect(sliceRanges(citations[0], citations[0].highlights)).toEqual([
      "£1,200",
      "theft",
      "baggage",
    ]);
  });

  it("carry the policy's definition of a defined term", () => {
    expect(citations[1].definedTerms).toMatchObject([
      { term: "Unattended", definition: { text: expect.stringContaining("out of your sight") } },
    ]);
  });

  it("show a lead-in and its list as one quote", () => {
    const policy = createAnswerablePolicy(
      "car",
      "# Theft\nWe will not pay for theft if:\n- a door is open; or\n- a window is down.",
    );

    const [citation] = askQuestion("Is theft covered?", policy).citations;

    expect(citation.quote.text).toMatch(/^We will not pay for theft if:.*a window is down\.$/s);
  });
});
