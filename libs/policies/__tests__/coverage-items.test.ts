import { createFakeItem, createFakePolicy } from "@/dev/policy-data.fake";
import { formatItemAmount, listOtherExcesses, searchItems } from "@/libs/policies/coverage-items";

describe("searchItems", () => {
  const items = [
    createFakeItem(),
    createFakeItem({
      title: "Windscreen",
      detail: "",
      topic: "Your car",
      quote: "We repair broken glass.",
    }),
  ];

  it.each(["windscreen", "WINDSCREN", "glass"])("finds one item for %j", (query) => {
    expect(searchItems(items, query)).toEqual([items[1]]);
  });
});

describe("listOtherExcesses", () => {
  it("leaves out the item that repeats the general excess", () => {
    const general = createFakeItem({ kind: "excess", amount: 75, quote: "Excess £75" });
    const glass = createFakeItem({ kind: "excess", amount: 75, quote: "Glass excess £75" });
    const fieldEvidence = [{ field: "excessAmount", sources: [general], needsCheck: false }];

    expect(
      listOtherExcesses(createFakePolicy({ coverageItems: [general, glass], fieldEvidence })),
    ).toEqual([glass]);
  });
});

describe("formatItemAmount", () => {
  it.each([
    [{ amount: 10_000_000, amountText: "£10m" }, "GBP", "£10,000,000"],
    [{ amount: 500, currency: "EUR" }, "GBP", "€500"],
    [{ amount: 500, amountText: "$500" }, null, "$500"],
    [{ amountText: "Unlimited" }, "GBP", "Unlimited"],
  ])("formats %j in a %s policy as %j", (overrides, policyCurrency, expected) => {
    expect(formatItemAmount(createFakeItem(overrides), policyCurrency)).toBe(expected);
  });
});
