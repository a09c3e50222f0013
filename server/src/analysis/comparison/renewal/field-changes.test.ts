import { describe, expect, it } from "vitest";
import { createItem, createQuote } from "../../../../test/comparable-policies.ts";
import { BAGGAGE, compareVersions, SKIING } from "../../../../test/renewals.ts";

describe("summary fields", () => {
  it("opens with one sentence on the premium and the excess", () => {
    const { summary } = compareVersions(
      { premiumAmount: 84, excessAmount: 75, items: [SKIING] },
      { premiumAmount: 94.8, excessAmount: 100 },
    );

    expect(summary).toBe("You pay £10.80 more a year and your excess is £25 higher.");
  });

  it("lists a changed excess with both values and both quotes", () => {
    expect(compareVersions({ excessAmount: 75 }, { excessAmount: 100 }).changes).toMatchObject([
      {
        change: "changed",
        field: "Excess",
        difference: "up £25",
        previous: { value: "£75", quote: { text: "Excess: £75" } },
        current: { value: "£100", quote: { text: "Excess: £100" } },
      },
    ]);
  });

  it("prints both premiums with pence when one has them", () => {
    const { changes } = compareVersions({ premiumAmount: 84 }, { premiumAmount: 94.8 });

    expect(changes).toMatchObject([
      { previous: { value: "£84.00" }, current: { value: "£94.80" } },
    ]);
  });

  it("separates the insurer's name from the next phrase with a comma", () => {
    const { summary } = compareVersions(
      { items: [BAGGAGE] },
      { insurer: "Tallowby", items: [BAGGAGE, SKIING] },
    );

    expect(summary).toBe("Your insurer is now Tallowby, and cover for winter sports was added.");
  });

  it("compares a monthly and a yearly premium by the year", () => {
    const monthly = { premiumAmount: 10, premiumPeriod: "month" };

    expect(compareVersions(monthly, { premiumAmount: 108 }).summary).toBe(
      "You pay £12 less a year.",
    );
  });

  it("doesn't subtract premiums in two currencies", () => {
    const { changes } = compareVersions(
      { premiumAmount: 84 },
      { premiumAmount: 99, currency: "EUR" },
    );

    expect(changes).toMatchObject([{ field: "Yearly premium", difference: null }]);
  });

  it("doesn't take an unknown value for a change", () => {
    expect(compareVersions({ excessAmount: 75 }, { premiumAmount: null }).changes).toEqual([]);
  });

  it("gives no quote for a value that the user corrected", () => {
    const corrected = { excessAmount: 100, correctedFields: ["excessAmount"] };

    const [change] = compareVersions({ excessAmount: 75 }, corrected).changes;

    expect(change.current).toEqual({ value: "£100", quote: null, highlights: [] });
  });

  it("quotes the part of a summed excess that changed", () => {
    const createVersion = (voluntary) => ({
      excessAmount: 150 + voluntary,
      facts: {
        excessParts: [
          { kind: "compulsory", amount: 150, quote: createQuote("Compulsory £150") },
          { kind: "voluntary", amount: voluntary, quote: createQuote(`Voluntary £${voluntary}`) },
        ],
      },
    });

    const [change] = compareVersions(createVersion(200), createVersion(300)).changes;

    expect(change.current.quote.text).toBe("Voluntary £300");
  });

  it("lists the general excess once when a section repeats it", () => {
    const createVersion = (amount) => ({
      excessAmount: amount,
      items: [createItem("excess", "baggage", `An excess of £${amount} applies to baggage.`)],
    });

    expect(compareVersions(createVersion(75), createVersion(100)).changes).toHaveLength(1);
  });

  it.each([
    ["Tallowby", "Your insurer is now Tallowby."],
    ["Northlark Insurance Limited", "Nothing changed."],
  ])("summarises a move from Northlark to %s as: %s", (insurer, expected) => {
    expect(compareVersions({ insurer: "Northlark" }, { insurer }).summary).toBe(expected);
  });
});
