import { describe, expect, it } from "vitest";
import {
  createScheduleMarkup,
  readDocumentFacts,
  readPolicyFacts,
  readScheduleFacts,
} from "../../../../test/policy-facts.ts";

const BOOKLET =
  "# Policy wording\nWe will pay for fire. We will pay for theft. We will not pay for wear. We will not pay for rot.";

function getExcess({ fields }) {
  return fields.excessAmount?.value ?? null;
}

describe("excess on a schedule", () => {
  it.each([
    "Your deductible is $250.",
    "100 Deductible Comprehensive | $88\n250 Deductible Collision | $221",
    "PERSONAL PROPERTY | $15,000 LESS DEDUCTIBLE OF $250",
    "A $250 All Other Perils (Non-Hurricane, Non-Sinkhole) Deductible applies.",
    "## Deductibles\n$4,000 Wind and Hail; $250 All other perils",
    "You have chosen to pay the first £250 of eligible treatment costs.",
    "Vol. XS | £100\nComp. XS | £150",
    "Excess fee per claim | £250",
    "**Year** | **Paid**\n2024 | £300\n2023 | £280\nAn excess of £250 applies.",
    "You must pay the first £250 of each claim.",
    "Subsidence excess | £1,000\nPolicy excess | £250",
    "## Deductibles\nHurricane | $5,000\nAll other perils | $250",
    "Comprehensive | $100 deductible | $88.00\nCollision | $250 deductible | $311.00",
    "**Cover** | **Limit** | **Deductible**\nComprehensive | Actual cash value | $100\nCollision | Actual cash value | $250",
    "Your excess has increased from £100 to £250.",
    "**Item** | **Current policy** | **Renewal offer**\nExcess | £100 | £250",
    "**Item** | **Last year** | **This year**\nExcess | £100 | £250",
    "## Your excesses\nBasic excess: $250\n**Premium** | **GST** | **Total**\n$400.00 | $40.00 | $440.00",
  ])("reads the general excess of %j", (markup) => {
    expect(getExcess(readScheduleFacts(markup))).toBe(250);
  });

  it.each([
    "Compulsory excess | £150\nVoluntary excess | £200",
    "Basic excess | $150\nVoluntary excess | $200",
    "## Details\n**Excess** | **Amount**\nBasic | $150\nVoluntary | $200",
    "Your total excess is £350 (£150 compulsory and £200 voluntary).",
    "## Excesses\n**Driver** | **Compulsory** | **Voluntary** | **Total**\nAnita Rao | £150 | £200 | £350",
    "## Excesses\n**Claim** | **Compulsory** | **Voluntary**\nWindscreen | £95 | £0\nAccidental damage | £150 | £200",
  ])("sums the parts of %j", (markup) => {
    expect(readScheduleFacts(markup)).toMatchObject({
      fields: { excessAmount: { value: 350 } },
      excessParts: [
        { kind: "compulsory", amount: 150 },
        { kind: "voluntary", amount: 200 },
      ],
    });
  });

  it("quotes both parts of a sum", () => {
    const facts = readScheduleFacts(
      "## Details",
      "Compulsory excess | £150",
      "Voluntary excess | £200",
    );

    expect(facts.fields.excessAmount.quotes).toMatchObject([
      { text: "Compulsory excess £150" },
      { text: "Voluntary excess £200" },
    ]);
  });

  it.each(["Nil", "None", "£0"])("reads %s as no excess to pay", (text) => {
    expect(getExcess(readScheduleFacts(`Policy excess | ${text}`))).toBe(0);
  });

  it.each([
    "Windscreen excess | £95",
    "Collision, actual cash value less deductible | $221.05",
    "## Excesses\n**Accidental damage** | **Compulsory** | **Voluntary**\nAged 17 to 20 | £450 | £100",
    "Excess | 10% of the claim (minimum £50)",
    "Rental vehicle excess | $5,000",
    "Buildings excess | £250\nContents excess | £100",
    "Items worth in excess of £2,000 must be listed.",
    "For example, if your excess is £100 we pay the rest.",
  ])("finds no general excess in %j", (markup) => {
    expect(getExcess(readScheduleFacts(markup))).toBeNull();
  });
});

describe("excess in a booklet", () => {
  it("reads one that is called standard", () => {
    expect(getExcess(readDocumentFacts(BOOKLET, "A standard excess of £100 applies."))).toBe(100);
  });

  it("reads one that every section shares", () => {
    const sections = [1, 2, 3].map((number) => `A £60 excess applies to section ${number}.`);

    expect(getExcess(readDocumentFacts(BOOKLET, ...sections))).toBe(60);
  });

  it("ignores one that may belong to a single section", () => {
    expect(
      getExcess(readDocumentFacts(BOOKLET, "## Frozen food", "An excess of £25 applies.")),
    ).toBeNull();
  });

  it("gives way to the schedule", () => {
    expect(
      getExcess(
        readPolicyFacts([
          `${BOOKLET}\nA standard excess of £100 applies.`,
          createScheduleMarkup("Excess | £250"),
        ]),
      ),
    ).toBe(250);
  });
});
