import { describe, expect, it } from "vitest";
import { createItem, createTravelPolicy } from "../../../../test/comparable-policies.ts";
import { findInsights } from "../find-insights.ts";

function findDifferences(annualOverrides, bankOverrides) {
  const policies = [
    createTravelPolicy("Annual", annualOverrides),
    createTravelPolicy("Bank", bankOverrides),
  ];
  return findInsights(policies, "2026-06-01").filter(({ kind }) => kind === "difference");
}

function createCancellation(limit, overrides = {}) {
  return ["covered", "limit"].map((kind) =>
    createItem(kind, "trip_cancellation", `We pay up to ${limit}.`, overrides),
  );
}

describe("differences", () => {
  it("reports different limits for one category", () => {
    const differences = findDifferences(
      { items: createCancellation("£3,000") },
      { items: createCancellation("£5,000") },
    );

    expect(differences).toMatchObject([
      {
        title: "Different limits for cancelling your trip",
        body: "Annual pays up to £3,000. Bank pays up to £5,000.",
      },
    ]);
  });

  it("compares the limit of the selected tier", () => {
    const items = [
      ...createCancellation("£1,000", { tiers: ["Bronze"] }),
      ...createCancellation("£5,000", { tiers: ["Gold"] }),
    ];

    expect(
      findDifferences({ items, selectedTier: "Gold" }, { items: createCancellation("£5,000") }),
    ).toEqual([]);
  });

  it("doesn't compare limits in two currencies", () => {
    const differences = findDifferences(
      { items: createCancellation("£3,000") },
      { items: createCancellation("€5,000"), currency: "EUR" },
    );

    expect(differences).toEqual([]);
  });

  it("reports different general excesses once", () => {
    expect(findDifferences({ excessAmount: 50 }, { excessAmount: 100 })).toMatchObject([
      { body: "You pay the first £50 with Annual, and the first £100 with Bank." },
    ]);
  });

  it("doesn't quote a document for an excess that the user corrected", () => {
    const corrected = { excessAmount: 50, correctedFields: ["excessAmount"] };

    expect(findDifferences(corrected, { excessAmount: 100 })).toEqual([]);
  });

  it("quotes both documents for cover that one policy excludes", () => {
    const cover = createItem("covered", "winter_sports");
    const exclusion = createItem("excluded", "winter_sports");

    const [difference] = findDifferences({ items: [exclusion] }, { items: [cover] });

    expect(difference.evidence[0].entries).toEqual([
      { policyId: "Annual", value: "Not covered", quote: exclusion.quote },
      { policyId: "Bank", value: "Covered", quote: cover.quote },
    ]);
  });

  it("doesn't take a partial exclusion for missing cover", () => {
    const exclusion = createItem("excluded", "winter_sports", "Off-piste.", { isPartial: true });
    const cover = createItem("covered", "winter_sports");

    expect(findDifferences({ items: [exclusion] }, { items: [cover] })).toEqual([]);
  });

  it("doesn't take silence for an exclusion", () => {
    expect(findDifferences({}, { items: [createItem("covered", "winter_sports")] })).toEqual([]);
  });
});
