import { describe, expect, it } from "vitest";
import { createParsedPage } from "../../../../test/parsed-pages.ts";
import {
  createScheduleMarkup,
  readDocumentFacts,
  readPolicyFacts,
  readScheduleFacts,
} from "../../../../test/policy-facts.ts";

function getDates({ fields }) {
  return [fields.startDate?.value ?? null, fields.endDate?.value ?? null];
}

describe("policy period", () => {
  it.each([
    "Period of insurance | From 00:01 on 3 June 2025 to 23:59 on 2 June 2026",
    "Period of insurance: 00:00 hrs of 03-Jun-2025 to Midnight of 02-Jun-2026",
    "Policy period: Jun 3, 2025 - Jun 2, 2026",
    "First day of cover | 3 June 2025\nLast day of cover | 2 June 2026",
    "Effective date | 2025 06 03\nExpiry date | 2026 06 02",
    "Start date | 3 June 2025\nExpiry date | 2 June 2026",
    "Start date | 3 June 2025\nRenewal date | 2 June 2026",
    "**Plan** | **From** | **To**\nGold | 3 June 2025 | 2 June 2026",
    "Your cover starts at 00:01 on Tuesday 3rd June 2025 and ends at 23:59 on 2nd June 2026.",
    "Start date | 3 June 2025\nPolicy term | 12 months",
    "Original start date | 3 June 2019\nDate of birth | 4 May 1980\nCover starts | 3 June 2025\nCover ends | 2 June 2026",
  ])("reads both dates of %j", (markup) => {
    expect(getDates(readScheduleFacts(markup))).toEqual(["2025-06-03", "2026-06-02"]);
  });

  it("reads a date that wraps before its year", () => {
    const page = createParsedPage([
      { text: "Cover dates:", x: 40, y: 200 },
      { text: "3 June 2025 to 2 June\n2026", x: 200, y: 200 },
    ]);

    expect(getDates(readPolicyFacts([[page]]))).toEqual(["2025-06-03", "2026-06-02"]);
  });

  it("takes an unlabelled date one term after the start as the end", () => {
    expect(
      getDates(readScheduleFacts("Effective: 13 August 2025", "## Details", "13 February 2026")),
    ).toEqual(["2025-08-13", "2026-02-13"]);
  });

  it("gives a policy that runs until cancelled no end date", () => {
    expect(
      getDates(readScheduleFacts("Start date | 3 June 2025", "Policy term | Until cancelled")),
    ).toEqual(["2025-06-03", null]);
  });

  it.each([
    "Your current policy ends on 2 June 2025. It will renew on 3 June 2025 for another 12 months.",
    "Current period of cover | 3 June 2024 to 2 June 2025\nNew period of cover | 3 June 2025 to 2 June 2026",
    "Date: 10 May 2025\nStart date | 3 June 2021\nRenewal date | 3 June 2025\nPeriod of cover | 12 months",
  ])("reads the new term of the renewal notice %j", (markup) => {
    expect(getDates(readDocumentFacts("# Your renewal notice", markup))).toEqual([
      "2025-06-03",
      "2026-06-02",
    ]);
  });

  it("does not take the date on which cover renews as a schedule's start", () => {
    const facts = readScheduleFacts("## Details", "Your cover renews on 2 June 2026.");

    expect(getDates(facts)).toEqual([null, "2026-06-02"]);
  });

  it("ends a renewal with a yearly price a year later and asks for a check", () => {
    const facts = readDocumentFacts(
      "# Your renewal notice",
      "Renewal date | 3 June 2025\nAnnual premium | £120",
    );

    expect(facts.fields.endDate).toMatchObject({ value: "2026-06-02", needsCheck: true });
  });

  it("gives a renewal of unknown length no end date", () => {
    const facts = readDocumentFacts(
      "# Your renewal notice",
      "Renewal date | 3 June 2025\nPremium | $620",
    );

    expect(facts.fields.endDate).toBeNull();
  });

  it("does not take the date under a letter's title as the start", () => {
    expect(getDates(readDocumentFacts("# Your policy is due for renewal", "8 May 2025"))).toEqual([
      null,
      null,
    ]);
  });

  it("ignores a booklet's own effective date", () => {
    expect(
      getDates(readDocumentFacts("# Travel insurance", "Effective from 1 March 2024")),
    ).toEqual([null, null]);
  });

  it.each(["Form HS2041 effective 1 April 2024", "Period of insurance | DD/MM/YYYY to DD/MM/YYYY"])(
    "finds no period in %s",
    (markup) => {
      expect(getDates(readScheduleFacts(markup))).toEqual([null, null]);
    },
  );
});

describe("date order", () => {
  it.each([
    ["another numeric date", "Date of issue: 02/25/2025"],
    ["a format hint", "Dates are shown as MM/DD/YYYY."],
    ["a term of one year", "End date: 03/05/2026"],
    ["the same date in words", "Printed on 6 March 2025"],
    ["the market", "Harbour Casualty, NAIC 10442, Columbus, OH 43215"],
  ])("is settled by %s before the locale", (_name, line) => {
    const facts = readPolicyFacts([createScheduleMarkup("Start date: 03/06/2025", line)], "en-GB");

    expect(facts.fields.startDate).toMatchObject({ value: "2025-03-06", needsCheck: false });
  });

  it.each([
    ["en-US", "2025-03-06"],
    ["en-GB", "2025-06-03"],
  ])("falls back to the locale %s and asks for a check", (locale, value) => {
    const facts = readPolicyFacts([createScheduleMarkup("Start date: 03/06/2025")], locale);

    expect(facts.fields.startDate).toMatchObject({ value, needsCheck: true });
  });
});
