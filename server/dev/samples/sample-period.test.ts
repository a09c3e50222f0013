import { describe, expect, it } from "vitest";
import { getSamplePeriod } from "./sample-period.ts";

const TODAY = new Date(2027, 0, 8);

describe("getSamplePeriod", () => {
  it("returns the year that ends remainingDays after today", () => {
    expect(getSamplePeriod(TODAY, 12)).toMatchObject({
      startDate: "21 January 2026",
      endDate: "20 January 2027",
    });
  });

  it("starts the next year on the day after the current year ends", () => {
    expect(getSamplePeriod(TODAY, 12, 1)).toMatchObject({
      startDate: "21 January 2027",
      endDate: "20 January 2028",
    });
  });
});
