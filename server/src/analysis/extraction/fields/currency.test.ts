import { describe, expect, it } from "vitest";
import {
  createScheduleMarkup,
  readPolicyFacts,
  readScheduleFacts,
} from "../../../../test/policy-facts.ts";

describe("currency", () => {
  it.each([
    ["Harbour Pty Ltd ABN 11 000 016 722", "AUD"],
    ["14 King St W, Toronto ON M5H 1A1", "CAD"],
    ["PO Box 1, Auckland 1142, New Zealand", "NZD"],
    ["6 Marina Way, Singapore 038986", "SGD"],
    ["88 Pine St, Seattle, WA 98101", "USD"],
  ])("reads $ by the market of %s before the locale", (line, value) => {
    const facts = readPolicyFacts([createScheduleMarkup("Annual premium: $300", line)], "en-HK");

    expect(facts.fields.currency).toMatchObject({ value, needsCheck: false });
  });

  it("reads $ by the locale and asks for a check when the document names no market", () => {
    expect(
      readPolicyFacts([createScheduleMarkup("Annual premium: $300")], "en-NZ").fields.currency,
    ).toMatchObject({ value: "NZD", needsCheck: true });
  });

  it("prefers the premium's currency to that of the limits", () => {
    expect(
      readScheduleFacts("Medical | US$50,000", "Baggage | US$1,000", "Total premium | Rs. 1,450")
        .fields.currency.value,
    ).toBe("INR");
  });

  it("is empty without a figure or a market", () => {
    expect(readPolicyFacts([createScheduleMarkup()], "en-GB").fields.currency).toBeNull();
  });
});
