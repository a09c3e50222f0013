import { describe, expect, it } from "vitest";
import { readDocumentFacts } from "../../../../test/policy-facts.ts";

describe("policy type", () => {
  it.each([
    ["Certificate of motor insurance", "car", null, "Car"],
    ["Home and contents insurance", "home", null, "Home"],
    ["Home contents policy", "contents", null, "Contents"],
    ["Renters policy declarations", "contents", null, "Contents"],
    ["Pet health insurance", "pet", null, "Pet"],
    ["Private medical insurance", "health", null, "Health"],
    ["Level term assurance", "life", null, "Life"],
    ["Personal umbrella policy", "liability", null, "Liability"],
    ["Mobile phone insurance", "other", "phone", "Phone"],
    ["Motor legal expenses insurance", "other", "legal_expenses", "Legal expenses"],
    ["Home emergency cover", "other", "home_emergency", "Home emergency"],
    ["Policy schedule", "other", null, "Insurance"],
  ])("reads the title %s", (title, type, subtype, suggestedName) => {
    expect(readDocumentFacts(`# ${title}`)).toMatchObject({
      fields: { type: { value: type } },
      subtype,
      suggestedName,
    });
  });

  it.each([
    ["its vocabulary", "# Schedule\nBreed | Beagle\nVet fees | £4,000\nMicrochip | Yes", "pet"],
    [
      "its title and not its insurer's name",
      "# Harbour Life Insurance Company\n## Travel insurance",
      "travel",
    ],
    [
      "the sections that were bought",
      "# Home insurance schedule\nBuildings | Not insured\nContents | £35,000",
      "contents",
    ],
  ])("classifies a document by %s", (_name, markup, expected) => {
    expect(readDocumentFacts(markup).fields.type.value).toBe(expected);
  });

  it("names a yearly travel policy as annual", () => {
    expect(
      readDocumentFacts("# Travel insurance schedule", "Annual premium | £84.00").suggestedName,
    ).toBe("Annual travel");
  });
});
