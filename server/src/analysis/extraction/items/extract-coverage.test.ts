import { describe, expect, it } from "vitest";
import { readCoverage } from "../../../../test/coverage.ts";

const TIER_TABLE = `
  **Benefit** | **Silver** | **Gold**
  Baggage | £1,000 | £2,500
  Golf | Not covered | £500`;

function readWithSchedule(schedule: string, booklet: string) {
  return readCoverage("travel", [
    { markup: booklet, kind: "booklet" },
    { markup: schedule, kind: "schedule" },
  ]);
}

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
    expect(readWithSchedule("Cover level: Gold", TIER_TABLE).scheduledTier).toBe("Gold");
  });

  it("names no level without a schedule", () => {
    expect(
      readCoverage("travel", `Cover level: Gold is our best.\n${TIER_TABLE}`).scheduledTier,
    ).toBeNull();
  });
});

describe("a schedule with its booklet", () => {
  const optionalGolf = "## Section 9: Golf (optional)\nWe will pay up to £500 for broken clubs.";

  it("prefers the schedule's limit", () => {
    const { getItems } = readWithSchedule(
      "**Benefit** | **Limit**\nBaggage | £2,000",
      "## Section 1: Baggage\nWe will pay up to £1,500 for lost bags.",
    );

    expect(getItems("limit").map(({ amount }) => amount)).toEqual([2000]);
  });

  it("does not show the booklet's replaced limit as the detail of the cover", () => {
    const { getItems } = readWithSchedule(
      "**Benefit** | **Limit**\nBaggage | £2,000",
      "## Section 1: Baggage\nWe will pay up to £1,500 for lost bags.",
    );

    expect(getItems("covered")).toMatchObject([{ title: "Baggage", detail: "Up to £2,000" }]);
  });

  it("prefers the schedule's excess", () => {
    const { getItems } = readWithSchedule(
      "Policy excess: £150",
      "You must pay an excess of £50 for each claim.",
    );

    expect(getItems("excess").map(({ amount }) => amount)).toEqual([150]);
  });

  it("prefers the newest amendment to the schedule and to older amendments", () => {
    const { getItems } = readCoverage("travel", [
      { markup: "Baggage: £1,000", kind: "schedule" },
      { markup: "Baggage: £3,000", kind: "amendment", issueDate: "2026-05-01" },
      { markup: "Baggage: £2,000", kind: "amendment", issueDate: "2026-02-01" },
    ]);

    expect(getItems("limit").map(({ amount }) => amount)).toEqual([3000]);
  });

  it("shows optional cover that the schedule includes as bought", () => {
    const { getItems } = readWithSchedule("**Cover** | **Status**\nGolf | Included", optionalGolf);

    expect(getItems("covered")).toMatchObject([{ title: "Golf", isOptional: false }]);
  });

  it("shows optional cover that the schedule declines only as not covered", () => {
    const { items } = readWithSchedule("**Cover** | **Status**\nGolf | Not selected", optionalGolf);

    expect(items).toMatchObject([{ kind: "excluded", title: "Golf" }]);
  });

  it("keeps cover optional when the schedule doesn't mention it", () => {
    const { getItems } = readWithSchedule("Policy excess: £150", optionalGolf);

    expect(getItems("covered")).toMatchObject([{ title: "Golf", isOptional: true }]);
  });
});

describe("key items", () => {
  const minorExclusions =
    "Kites,Hammocks,Gnomes,Sundials,Trellises,Beehives,Flagpoles,Birdbaths,Pergolas,Swings,Sandpits,Wigwams,Kennels".split(
      ",",
    );
  const markup = [
    "## General exclusions",
    ...[...minorExclusions, "Wear and tear"].map((name) => `- ${name}`),
  ].join("\n");

  it("marks ten items of a long list as key", () => {
    expect(readCoverage("contents", markup).items.filter(({ isKey }) => isKey)).toHaveLength(10);
  });

  it("puts what matters most first", () => {
    expect(readCoverage("contents", markup).items[0]?.title).toBe("Wear and tear");
  });
});
