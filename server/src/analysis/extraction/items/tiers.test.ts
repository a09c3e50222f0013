import { describe, expect, it } from "vitest";
import { readCoverage } from "../../../../test/coverage.ts";

const TIER_TABLE = `
  **Benefit** | **Silver** | **Gold**
  Baggage | £1,000 | £2,500
  Golf | Not covered | £500`;

describe("tiers", () => {
  it("lists the cover levels of a table", () => {
    expect(readCoverage("travel", TIER_TABLE).tiers).toEqual(["Silver", "Gold"]);
  });

  it("gives each amount its cover level", () => {
    const { getItems } = readCoverage("travel", TIER_TABLE);

    expect(getItems("limit").filter(({ title }) => title === "Baggage")).toMatchObject([
      { amount: 1000, tiers: ["Silver"] },
      { amount: 2500, tiers: ["Gold"] },
    ]);
  });

  it("lists a benefit as covered at one level and not at another", () => {
    const { items } = readCoverage("travel", TIER_TABLE);

    expect(items.filter(({ title, kind }) => title === "Golf" && kind !== "limit")).toMatchObject([
      { kind: "covered", tiers: ["Gold"] },
      { kind: "excluded", tiers: ["Silver"] },
    ]);
  });

  it("finds the level that a schedule names", () => {
    const { scheduledTier } = readCoverage("travel", [
      { markup: TIER_TABLE, kind: "booklet" },
      { markup: "Cover level: Gold", kind: "schedule" },
    ]);

    expect(scheduledTier).toBe("Gold");
  });

  it("names no level without a schedule", () => {
    expect(
      readCoverage("travel", `Cover level: Gold is our best.\n${TIER_TABLE}`).scheduledTier,
    ).toBeNull();
  });
});
