import { expect, it } from "vitest";
import { buildSavingsTracker } from "./savings-tracker.ts";

const now = new Date("2027-03-31T12:00:00Z");

function createInsight(overrides) {
  return { state: "acted", estSavingYearly: 10, currency: "GBP", createdAt: now, ...overrides };
}

it("totals each currency on its own", () => {
  const { totals } = buildSavingsTracker(
    [createInsight(), createInsight(), createInsight({ currency: "EUR" })],
    now,
  );

  expect(totals).toEqual([
    { currency: "EUR", amount: 10 },
    { currency: "GBP", amount: 20 },
  ]);
});

it("counts open and acted insights as found, and not dismissed ones", () => {
  const { found } = buildSavingsTracker(
    ["open", "acted", "dismissed"].map((state) => createInsight({ state })),
    now,
  );

  expect(found).toMatchObject([{ currency: "GBP", amount: 20 }]);
});

it("charts the running total of the last six months", () => {
  const insights = ["2026-01-10", "2027-02-01"].map((date) =>
    createInsight({ createdAt: new Date(date) }),
  );

  expect(buildSavingsTracker(insights, now).found[0].months).toEqual([
    { month: "2026-10", amount: 10 },
    { month: "2026-11", amount: 10 },
    { month: "2026-12", amount: 10 },
    { month: "2027-01", amount: 10 },
    { month: "2027-02", amount: 20 },
    { month: "2027-03", amount: 20 },
  ]);
});
