import { describe, expect, it } from "vitest";
import { readDocumentFacts, readScheduleFacts } from "../../../../test/policy-facts.ts";

const POLICY_NUMBER_LINE = "Policy number: HB-204417";
const UNDERWRITER_LINE = "Underwritten by: Gibway Insurance Company";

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
    "Thanks for insuring with Kestrel.",
    "KUI Limited trading as Kestrel.",
    "Kestrel is an appointed representative of KUI Limited.",
    "Write to hello@kestrel.com with questions.",
  ])("prefers a letterhead to a labelled underwriter when %j confirms it", (line) => {
    const facts = readDocumentFacts("# Kestrel", POLICY_NUMBER_LINE, UNDERWRITER_LINE, line);

    expect(facts.fields.insurer.value).toBe("Kestrel");
  });

  it.each([
    ["a product", "# Roamer Gold", "Your documents are enclosed."],
    ["a broker", "# Bell Insurance Brokers", "Thank you for choosing Bell. Visit bell.com today."],
  ])("prefers the underwriter to the letterhead of %s", (_name, letterhead, line) => {
    const facts = readDocumentFacts(letterhead, POLICY_NUMBER_LINE, line, UNDERWRITER_LINE);

    expect(facts.fields.insurer.value).toBe("Gibway Insurance");
  });

  it.each([
    "Previous insurer | Gibway Insurance Limited",
    "Mortgagee: Harbour Mutual Society",
    "Address: 4 Churchill Road",
    "Address: 1 Elm St, Hartford, CT 06103",
    "Your Insurance Company will write to you.",
    "## Cover\nWe fix cars at the roadside. Nationwide recovery is included.",
  ])("finds none in %j", (markup) => {
    expect(readScheduleFacts(markup).fields.insurer).toBeNull();
  });
});
