import { describe, expect, it } from "vitest";
import { readCoverage } from "../../../../test/coverage.ts";

function readWithSchedule(schedule: string, booklet: string) {
  return readCoverage("travel", [
    { markup: booklet, kind: "booklet" },
    { markup: schedule, kind: "schedule" },
  ]);
}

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
