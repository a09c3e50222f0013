import { describe, expect, it } from "vitest";
import { createParsedPage } from "../../../../test/parsed-pages.ts";
import { readDocumentFacts, readPolicyFacts } from "../../../../test/policy-facts.ts";

function readPhoneNumbers(markup: string) {
  return readDocumentFacts(markup).claimInstructions.phoneNumbers;
}

describe("claim phone numbers", () => {
  it.each([
    [
      "To renew, call 0113 496 0100. To make a claim, call 0113 496 0200.",
      "Claims",
      "0113 496 0200",
    ],
    ["Sales | 0113 496 0100\nClaims | (800) 555-0177", "Claims", "(800) 555-0177"],
    ["## How to claim\nPhone 13 22 44 or fax 02 5550 1234.", "Claims", "13 22 44"],
    ["Claims line 0113 496 0200 24 hours a day", "Claims", "0113 496 0200"],
    [
      "In a medical emergency call +44 (0)20 7946 0111.",
      "Emergency assistance",
      "+44 (0)20 7946 0111",
    ],
    ["Windscreen claims: 0113 496 0300", "Glass claims", "0113 496 0300"],
  ])("reads %j", (markup, label, number) => {
    expect(readPhoneNumbers(markup)).toMatchObject([{ label, number }]);
  });

  it.each([
    "To complain about a claim, call 0113 496 0400.",
    "## The ombudsman\nIf we refuse your claim, call 0113 496 0500.",
    "## Financial Claims Scheme\nCall 1300 555 012.",
    "Claims are handled by Harbour Ltd, registered number 01179980.",
  ])("finds none in %j", (markup) => {
    expect(readPhoneNumbers(markup)).toEqual([]);
  });

  it("lists a number once when it is repeated with its country code", () => {
    expect(readPhoneNumbers("To claim, call 020 7946 0321 or +44 20 7946 0321.")).toHaveLength(1);
  });

  it("quotes the whole of a number that wraps", () => {
    const page = createParsedPage([
      { text: "To make a claim, call our team on 0113\n496 0200.", x: 40, y: 200 },
    ]);

    expect(readPolicyFacts([[page]]).claimInstructions.phoneNumbers[0].quote.text).toContain(
      "496 0200",
    );
  });
});
