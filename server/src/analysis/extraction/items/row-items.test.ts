import { describe, expect, it } from "vitest";
import { readCoverage } from "../../../../test/coverage.ts";

describe("table rows", () => {
  it.each(["No", "Off", "Not included", "Insured Rejects", "$0"])(
    "reads %j as not covered",
    (status) => {
      const markup = `**Coverage** | **Limit**\nFlood | ${status}`;

      const { items } = readCoverage("contents", [{ markup, kind: "schedule" }]);

      expect(items).toMatchObject([{ kind: "excluded", title: "Flood" }]);
    },
  );

  it("reads 'Yes' beside 'Excludes…' as cover with a narrow exclusion", () => {
    const markup =
      "**Event** | **Yes/No** | **Notes**\nStorm | Yes | Excludes damage to garden statues.";

    const { items } = readCoverage("contents", [{ markup, kind: "summary" }]);

    expect(items).toMatchObject([
      { kind: "covered", title: "Storm", quote: { text: "Storm Yes" } },
      { kind: "excluded", title: "Damage to garden statues", detail: "Applies to: Storm" },
    ]);
  });

  it("does not read an answer about the policyholder as cover", () => {
    const markup = "Parked on a driveway | Yes\nPenalty points | No";

    const { items } = readCoverage("car", [{ markup, kind: "schedule" }]);

    expect(items).toEqual([]);
  });

  it("does not read a benefit that only one unnamed level lacks as not covered", () => {
    const { getItems } = readCoverage(
      "travel",
      "Lift pass | Not available | 200 | 400\nGreen fees | Not available | 150 | 300",
    );

    expect(getItems("excluded")).toEqual([]);
  });

  it("does not read a booklet's comparison of options as missing cover", () => {
    const markup = "**Benefit** | **By post** | **Online**\nIncome protection | No | No";

    expect(readCoverage("life", markup).getItems("excluded")).toEqual([]);
  });

  it("names a row by its description, not by its form number", () => {
    const markup = "**Form** | **Description** | **Limit**\nQT 12 07 | Earthquake | Not purchased";

    const { getTitles } = readCoverage("home", [{ markup, kind: "schedule" }]);

    expect(getTitles("excluded")).toEqual(["Earthquake"]);
  });

  it.each(["In full", "No yearly limit", "20 days a year"])("reads %j as covered", (status) => {
    const { getTitles } = readCoverage("health", `**Benefit** | **Amount**\nSurgery | ${status}`);

    expect(getTitles("covered")).toEqual(["Surgery"]);
  });

  it("reads a tick in a table of exclusions as an exclusion", () => {
    const { items } = readCoverage(
      "life",
      "## Exclusions\n**Cause** | **Life** | **Income**\nCliff diving | ✓ | ✓",
    );

    expect(items.map(({ kind }) => kind)).toEqual(["excluded"]);
  });

  it("details a health service by what the member pays", () => {
    const markup =
      "**Service** | **In-Network** | **Out-of-Network**\nUrgent care | 15% coinsurance | 40% coinsurance";

    const { items } = readCoverage("health", [{ markup, kind: "summary" }]);

    expect(items).toMatchObject([
      { kind: "covered", detail: "You pay 15% in network, 40% outside" },
    ]);
  });

  it("does not present the comprehensive deductible as the general one", () => {
    const markup = "**Coverage** | **Deductible**\nComprehensive | $250";

    const { getTitles } = readCoverage("car", [{ markup, kind: "schedule" }]);

    expect(getTitles("excess")).toEqual(["Comprehensive deductible"]);
  });

  it("reads a schedule line without a gap as a row", () => {
    const { getItems } = readCoverage("contents", [
      { markup: "Personal liability $200,000", kind: "schedule" },
    ]);

    expect(getItems("covered")).toMatchObject([
      { title: "Personal liability", detail: "Up to $200,000" },
    ]);
  });
});
