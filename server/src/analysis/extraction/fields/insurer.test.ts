import { describe, expect, it } from "vitest";
import { readDocumentFacts, readScheduleFacts } from "../../../../test/policy-facts.ts";

describe("insurer", () => {
  it.each([
    ["Insurer | Harbour", "Harbour"],
    [
      "This policy is underwritten by Stone & Vale Insurance plc, which is registered in England.",
      "Stone & Vale Insurance",
    ],
    ["We, us or our means Harbour Mutual Limited.", "Harbour Mutual"],
    ["Thank you for choosing Harbour.", "Harbour"],
    ["Copyright 2025 by GRANITE BAY INSURANCE COMPANY", "Granite Bay Insurance"],
  ])("reads %j", (markup, expected) => {
    expect(readScheduleFacts(markup).fields.insurer.value).toBe(expected);
  });

  it("reads a logo that a web address confirms", () => {
    expect(
      readDocumentFacts("# nook", "Write to hello@nook.co.uk about your policy.").fields.insurer
        .value,
    ).toBe("Nook");
  });

  it("prefers the brand to its underwriter", () => {
    const facts = readDocumentFacts(
      "# Kestrel",
      "Kestrel is a trading name of KUI Limited. Cover is underwritten by Gibway Insurance Limited.",
    );

    expect(facts.fields.insurer.value).toBe("Kestrel");
  });

  it.each([
    "Previous insurer | Gibway Insurance Limited",
    "Mortgagee: Harbour Mutual Society",
    "Your Insurance Company will write to you.",
    "## Cover\nWe fix cars at the roadside. Nationwide recovery is included.",
  ])("finds none in %j", (markup) => {
    expect(readScheduleFacts(markup).fields.insurer).toBeNull();
  });
});
