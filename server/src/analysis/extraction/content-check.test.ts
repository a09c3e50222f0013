import { describe, expect, it } from "vitest";
import { createParsedDocument } from "../../../test/parsed-pages.ts";
import { buildLayouts } from "../layout/build-layouts.ts";
import { findRejectionReason } from "./content-check.ts";

const SCHEDULE =
  "# Policy schedule\nPolicy number | HB-204417\nAnnual premium | £120\nPolicy excess | £100";
const GERMAN_TEXT =
  "Der Versicherungsschutz beginnt am 1. März. Die Selbstbeteiligung beträgt 150 € je Schadenfall.";
const BANK_STATEMENT = `# Your account statement
Opening balance | £900
Harbour car insurance policy no 204417 | £41
Pet monthly premium | £27
Closing balance | £832`;

function checkDocuments(...markups: string[]) {
  return findRejectionReason(
    buildLayouts(
      markups.map((markup, index) =>
        createParsedDocument(markup, { documentId: `document-${index}` }),
      ),
    ),
  );
}

describe("findRejectionReason", () => {
  it.each([
    ["a short schedule", SCHEDULE],
    [
      "a renewal letter",
      "# Time to renew your home insurance\nYour current policy ends on 2 June, and the price is £120.",
    ],
    [
      "a table of benefits",
      "## What you can claim\n**Treatment** | **Level 1**\nOptical | £60\nPhysiotherapy | £150",
    ],
    ["a bilingual schedule", `${SCHEDULE}\n${GERMAN_TEXT}`],
    [
      "one page of a booklet",
      "## Baggage\nWe will pay for loss or damage to your bags during a trip. Cash is not covered.",
    ],
    [
      "a landlord's policy that speaks of a tenancy",
      `${SCHEDULE}\nWe cover the monthly rent that is due under the tenancy agreement.`,
    ],
  ])("accepts %s", (_name, markup) => {
    expect(checkDocuments(markup)).toBeNull();
  });

  it("accepts a policy that comes with an unrelated file", () => {
    expect(checkDocuments(BANK_STATEMENT, SCHEDULE)).toBeNull();
  });

  it("rejects a page with almost no text as unreadable", () => {
    expect(checkDocuments("Page 1")).toBe("unreadable");
  });

  it.each([
    ["German", GERMAN_TEXT],
    ["Chinese", `Harbour Insurance ${"本保單保障閣下的家居財物 ".repeat(12)}`],
  ])("rejects a policy in %s", (_name, markup) => {
    expect(checkDocuments(markup)).toBe("not_english");
  });

  it.each([
    ["a bank statement", BANK_STATEMENT],
    [
      "a tenancy agreement",
      "# Tenancy agreement\nThe landlord shall keep an insurance policy for the building. The tenant shall repay the policy excess.",
    ],
    [
      "a utility bill",
      "# Your electricity bill\nYou used 312 kWh this month. Add boiler insurance with no excess per claim, underwritten by Harbour.",
    ],
    [
      "a CV",
      "# Hannah Price\nI explained policy wording and exclusions to insurance customers.\n## Education\nHistory\n## Skills\nNegotiation",
    ],
    [
      "a recipe",
      "# Lentil soup\nFry the onion and add the lentils with the stock. Cover the pan and simmer it for half an hour.",
    ],
  ])("rejects %s as not about insurance", (_name, markup) => {
    expect(checkDocuments(markup)).toBe("not_insurance");
  });
});
