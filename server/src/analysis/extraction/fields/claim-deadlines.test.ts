import { describe, expect, it } from "vitest";
import { readDocumentFacts } from "../../../../test/policy-facts.ts";

function readDeadlines(markup: string) {
  return readDocumentFacts(markup).claimInstructions.deadlines;
}

describe("claim deadlines", () => {
  it.each([
    ["You must tell us about a claim within 31 days.", "Tell the insurer", "31 days"],
    [
      "Report any theft within twenty-four (24) hours to the police.",
      "Report it to the police",
      "twenty-four (24) hours",
    ],
    [
      "Report damage to your bags to the airline within 7 days.",
      "Report it to the carrier",
      "7 days",
    ],
    [
      "Claims must be submitted no later than 12 months after treatment.",
      "Send your claim",
      "12 months",
    ],
    ["## Making a claim\nContact us within 5 working days.", "Tell the insurer", "5 working days"],
  ])("reads %j", (markup, label, period) => {
    expect(readDeadlines(markup)).toMatchObject([{ label, period }]);
  });

  it("gives each period of a sentence its own duty", () => {
    expect(
      readDeadlines(
        "Report a stolen phone to your network within 24 hours and tell us within 30 days.",
      ),
    ).toMatchObject([
      { label: "Tell your network provider", period: "24 hours" },
      { label: "Tell the insurer", period: "30 days" },
    ]);
  });

  it.each([
    "We will send you a claim form within 5 days.",
    "If you have made no claim, tell us within 14 days to get a refund.",
    "Tell us within 30 days if you move house.",
  ])("finds none in %j", (markup) => {
    expect(readDeadlines(markup)).toEqual([]);
  });
});
