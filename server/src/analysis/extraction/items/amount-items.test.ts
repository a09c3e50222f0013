import { describe, expect, it } from "vitest";
import { readCoverage } from "../../../../test/coverage.ts";

function readSchedule(type: "car" | "contents" | "travel", ...lines: string[]) {
  return readCoverage(type, [{ markup: lines.join("\n"), kind: "schedule" }]);
}

describe("limits", () => {
  it.each([
    "The most we will pay for stamp albums is £300.",
    "Stamp albums are limited to £300.",
    "For stamp albums, the limit is £300.",
    "## Special limits\n- £300 on stamp albums.",
  ])("titles a limit by what it is for in %j", (markup) => {
    const { getItems } = readCoverage("contents", markup);

    expect(getItems("limit")).toMatchObject([{ title: "Stamp albums", amount: 300 }]);
  });

  it.each([
    ["The most we will pay is £300.", ""],
    ["We will pay up to £300 for each traveller.", "For each traveller"],
  ])("leaves the figure of %j out of the detail", (sentence, expected) => {
    const { getItems } = readCoverage("travel", `## Section 4: Baggage\n${sentence}`);

    expect(getItems("limit")).toMatchObject([{ amount: 300, detail: expected }]);
  });

  it("reads a benefit whose name ends in 'excess' as a limit", () => {
    const { items } = readSchedule(
      "travel",
      "**Benefit** | **Limit**",
      "Rental vehicle excess | £2,000",
    );

    expect(items.map(({ kind }) => kind)).toEqual(["covered", "limit"]);
  });

  it("takes neither a state minimum nor a premium from a coverage table", () => {
    const { getItems } = readSchedule(
      "car",
      "**Coverage** | **Limit** | **Premium**",
      "Property Damage State Minimum $10,000 | $75,000 | $120",
    );

    expect(getItems("limit").map(({ amount }) => amount)).toEqual([75_000]);
  });

  it("takes no figure from a worked example", () => {
    const { items } = readCoverage(
      "contents",
      "## Example\nWe will pay up to £900, less an excess of £100.",
    );

    expect(items).toEqual([]);
  });

  it("does not read the price of an extra as its limit", () => {
    const { getItems } = readSchedule(
      "car",
      "Breakdown cover | £45.00",
      "Motor legal protection | £28.00",
    );

    expect(getItems("limit")).toEqual([]);
  });

  it("lists a summary's ceiling on time as a limit", () => {
    const markup =
      "## Are there any restrictions on cover?\n! Driving abroad is limited to 60 days a year";

    const { getItems } = readCoverage("car", [{ markup, kind: "summary" }]);

    expect(getItems("limit")).toMatchObject([
      { title: "Driving abroad", amount: null, amountText: "60 days" },
    ]);
  });
});

describe("excesses", () => {
  it("reads an excess that is written as an exclusion", () => {
    const { items } = readCoverage(
      "home",
      "## Section 3: Subsidence\n### What is not insured\n- The first £1,000 of each claim.",
    );

    expect(items).toMatchObject([{ kind: "excess", title: "Subsidence excess", amount: 1000 }]);
  });

  it("reads the rows after 'Deductibles:' as excesses", () => {
    const { getItems } = readSchedule(
      "travel",
      "These are your deductibles:",
      "Personal accident | Nil",
      "Medical expenses | $100",
    );

    expect(getItems("excess").map(({ amount }) => amount)).toEqual([100, 0]);
  });

  it("lists a total with its parts", () => {
    const { getItems } = readSchedule(
      "car",
      "## Excesses",
      "**Claim** | **Compulsory** | **Voluntary** | **Total**",
      "Fire | £150 | £100 | £250",
    );

    expect(getItems("excess")).toMatchObject([
      { title: "Fire excess", amount: 250, detail: "£150 compulsory + £100 voluntary" },
    ]);
  });

  it("leaves out last year's excess", () => {
    const { getItems } = readSchedule(
      "car",
      "**Item** | **Last year** | **This year**",
      "Excess | £200 | £250",
    );

    expect(getItems("excess").map(({ amount }) => amount)).toEqual([250]);
  });

  it("takes the new figure of an excess that has changed", () => {
    const { getItems } = readSchedule(
      "contents",
      "Your flood excess has increased from £300 to £450.",
    );

    expect(getItems("excess").map(({ amount }) => amount)).toEqual([450]);
  });

  it("uses the document's own word for an excess", () => {
    const { getTitles } = readSchedule("car", "**Coverage** | **Deductible**", "Collision | $500");

    expect(getTitles("excess")).toEqual(["Collision deductible"]);
  });

  it("does not present a named excess as the general one", () => {
    const { getTitles } = readCoverage(
      "car",
      "## Young driver excess\nYou must pay an excess of £400.",
    );

    expect(getTitles("excess")).toEqual(["Young driver excess"]);
  });
});
