import { describe, expect, it } from "vitest";
import {
  createScheduleMarkup,
  readDocumentFacts,
  readPolicyFacts,
} from "../../../../test/policy-facts.ts";

const WORDING =
  "We will pay for fire. We will pay for theft. We will not pay for wear. We will not pay for rot.";

function createAmendment(issueDate: string, line: string) {
  return `# Confirmation of change\nDate of issue: ${issueDate}\n${line}`;
}

describe("document kinds", () => {
  it.each([
    [createScheduleMarkup(), ["schedule"]],
    ["# Time to renew\nYour renewal price is £336.00.", ["renewal_notice"]],
    [createAmendment("2 July 2025", "Excess | £300"), ["amendment"]],
    [`# Insurance Product Information Document\n${WORDING}`, ["summary"]],
    [`# Home insurance\n${WORDING}`, ["booklet"]],
    [createScheduleMarkup("---", WORDING), ["schedule", "booklet"]],
  ])("classifies %j", (markup, expected) => {
    expect(readDocumentFacts(markup).documents[0].kinds).toEqual(expected);
  });
});

describe("several documents", () => {
  const schedule = createScheduleMarkup(
    "Date of issue: 20 May 2025",
    "Start date | 3 June 2025",
    "Excess | £100",
  );

  it("lets the newest amendment win", () => {
    const facts = readPolicyFacts([
      schedule,
      createAmendment("2 July 2025", "Excess | £200"),
      createAmendment("9 October 2025", "Excess | £300"),
    ]);

    expect(facts.fields.excessAmount.value).toBe(300);
  });

  it("lets a schedule win over an older amendment", () => {
    expect(
      readPolicyFacts([createAmendment("2 January 2025", "Excess | £200"), schedule]).fields
        .excessAmount.value,
    ).toBe(100);
  });

  it("keeps the schedule's start date when an amendment takes effect later", () => {
    const facts = readPolicyFacts([
      schedule,
      createAmendment("2 July 2025", "Effective date | 4 July 2025"),
    ]);

    expect(facts.fields.startDate.value).toBe("2025-06-03");
  });
});
