import { addDays, format } from "date-fns";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { findDates } from "./dates.ts";

const calendarDay = fc.nat(20_000).map((dayCount) => addDays(new Date(2000, 0, 1), dayCount));

describe("findDates", () => {
  it.each([
    "3rd June 2025",
    "3 rd June 2025",
    "the 3rd day of June, 2025",
    "03-JUN-25",
    "03JUN2025",
    "3 Jun '25",
    "Jun. 3rd 2025",
    "JUN 03 2025",
    "2025 Jun 03",
    "2025-06-03T00:01",
    "10.41 on 3 June 2025",
    "3 June\n2025",
  ])("reads %j the same in both orders", (text) => {
    expect(findDates(text)).toMatchObject([{ dayFirst: "2025-06-03", monthFirst: "2025-06-03" }]);
  });

  it.each(["03/06/2025", "3.6.25", "03-06-25", "03 / 06 / 2025"])(
    "gives both readings of %s",
    (text) => {
      expect(findDates(text)).toMatchObject([{ dayFirst: "2025-06-03", monthFirst: "2025-03-06" }]);
    },
  );

  it("gives no reading in an order that names no day", () => {
    expect(findDates("25/06/2025")).toMatchObject([{ dayFirst: "2025-06-25", monthFirst: null }]);
  });

  it.each([
    ["3 June to 17 June 2025", "2025-06-03"],
    ["June 3 - June 17, 2025", "2025-06-03"],
    ["3-17 June 2025", "2025-06-03"],
    ["28 December to 4 January 2026", "2025-12-28"],
  ])("completes the start of %s", (text, expected) => {
    expect(findDates(text)[0].dayFirst).toBe(expected);
  });

  it.each([
    "within 14 days",
    "edition 03/24",
    "June 2025",
    "31 February 2025",
    "sort code 20-41-72",
    "clause 1.2.3",
    "4410-11-11-12",
    "3 June 23:59",
  ])("finds no date in %s", (text) => {
    expect(findDates(text)).toEqual([]);
  });

  it.each([
    ["do MMMM yyyy", "dayFirst"],
    ["EEEE d MMM yy", "dayFirst"],
    ["dd/MM/yyyy", "dayFirst"],
    ["d.M.yy", "dayFirst"],
    ["yyyy/MM/dd", "dayFirst"],
    ["MMMM d, yyyy", "monthFirst"],
    ["M/d/yyyy", "monthFirst"],
  ])("reads back any day formatted as %s", (pattern, order) => {
    const readsBack = fc.property(calendarDay, (day) => {
      expect(findDates(`Starts ${format(day, pattern)} 12:01 am`)).toMatchObject([
        { [order]: format(day, "yyyy-MM-dd") },
      ]);
    });
    fc.assert(readsBack, { seed: 1 });
  });
});
