import { describe, expect, it } from "vitest";
import { createClause, createItem, createQuote } from "../../../test/comparable-policies.ts";
import {
  BAGGAGE,
  compareItems,
  compareTexts,
  compareVersions,
  SKIING,
  WAR,
} from "../../../test/renewals.ts";

function createTierRow(quote) {
  const clause = createClause(quote, "limit");
  const [bronze, gold] = clause.amounts;
  return {
    ...clause,
    amounts: [
      { ...bronze, tiers: ["Bronze"] },
      { ...gold, tiers: ["Gold"] },
    ],
  };
}

function getHighlightedTexts({ quote, highlights }) {
  return highlights.map(({ startOffset, endOffset }) => quote.text.slice(startOffset, endOffset));
}

describe("changed terms", () => {
  it("reports removed cover with last year's quote", () => {
    expect(compareItems([BAGGAGE, SKIING], [BAGGAGE])).toMatchObject([
      {
        change: "removed",
        field: "Winter sports",
        previous: { quote: SKIING.quote },
        current: null,
      },
    ]);
  });

  it("reports added cover with this year's quote", () => {
    expect(compareItems([BAGGAGE], [BAGGAGE, SKIING])).toMatchObject([
      { change: "added", field: "Winter sports", previous: null, current: { quote: SKIING.quote } },
    ]);
  });

  it("names a new exclusion as an exclusion", () => {
    expect(compareItems([], [WAR])).toMatchObject([{ change: "added", field: "Exclusion: War" }]);
  });

  it("reports a removed benefit once, without its limit", () => {
    const limit = createItem("limit", "winter_sports", "Winter sports equipment limit £750");

    expect(compareItems([BAGGAGE, SKIING, limit], [BAGGAGE])).toHaveLength(1);
  });

  it("reports a removed benefit without the exclusions of its section", () => {
    const exclusion = createItem("excluded", null, "Runs that the resort has closed.");
    const clauses = [
      createClause(SKIING.quote, "cover", { subject: "Winter sports" }),
      createClause(exclusion.quote, "exclusion", { subject: "Winter sports" }),
    ];

    expect(compareVersions({ items: [SKIING, exclusion], clauses }, {}).changes).toHaveLength(1);
  });

  it("reports a limit once when a table and the wording both state it", () => {
    const createItems = (limit) => [
      createItem("limit", "golf", `Golf limit ${limit}`),
      createItem("limit", "golf", `We pay up to ${limit} for stolen clubs.`),
    ];

    expect(compareItems(createItems("£500"), createItems("£400"))).toHaveLength(1);
  });

  it("reports a line that moves from the exclusions to the cover", () => {
    const previousItems = [BAGGAGE, WAR, createItem("excluded", "cruise", "Cruises")];
    const currentItems = [BAGGAGE, createItem("covered", "cruise", "Cruises"), WAR];

    expect(compareItems(previousItems, currentItems)).toMatchObject([
      { difference: "now covered" },
    ]);
  });

  it("reports cover whose heading now makes it optional", () => {
    const clauses = [createClause(SKIING.quote, "cover", { headingPath: ["Optional extras"] })];

    const { changes } = compareVersions(
      { items: [SKIING] },
      { items: [{ ...SKIING, isOptional: true }], clauses },
    );

    expect(changes).toMatchObject([{ current: { value: "Only if you added it" } }]);
  });

  it("reports the limits of a new tier in an unchanged table", () => {
    const item = createItem("limit", "golf", "Golf £100 £500", { tiers: ["Bronze", "Gold"] });
    const table = { items: [item], clauses: [createTierRow(item.quote)] };

    const { changes } = compareVersions(
      { ...table, selectedTier: "Bronze" },
      { ...table, selectedTier: "Gold" },
    );

    expect(changes).toMatchObject([{ difference: "up £400" }]);
  });

  it("reports cover that a new tier lacks, although the wording still describes it", () => {
    const included = createItem("covered", "winter_sports", "Skiing No Yes", { tiers: ["Gold"] });
    const items = [SKIING, included, { ...included, kind: "excluded", tiers: ["Bronze"] }];

    const { changes } = compareVersions(
      { items, selectedTier: "Gold" },
      { items, selectedTier: "Bronze" },
    );

    expect(changes).toMatchObject([{ field: "Winter sports", difference: "no longer included" }]);
  });

  it("reports a one-word benefit as removed when the word remains in another role", () => {
    const clauses = [createClause(createQuote("Report any theft to the police."), "claims")];

    const { changes } = compareVersions(
      { items: [createItem("covered", "phone_theft", "Theft")] },
      { clauses },
    );

    expect(changes).toMatchObject([{ change: "removed", field: "Phone theft" }]);
  });

  it("reports cover that moves from excluded to covered as one change", () => {
    const exclusion = createItem("excluded", "winter_sports", "Winter sports");

    expect(compareItems([exclusion], [SKIING])).toMatchObject([
      { change: "changed", previous: { value: "Not covered" }, current: { value: "Up to £750" } },
    ]);
  });

  it("reports a changed limit with its old and new values", () => {
    expect(compareTexts("covered", "golf", "Clubs up to £500.", "Clubs up to £400.")).toMatchObject(
      [{ difference: "down £100", previous: { value: "£500" }, current: { value: "£400" } }],
    );
  });

  it("reports a figure that the renewal prints beside the old one", () => {
    const changes = compareTexts(
      "excess",
      "golf",
      "Golf excess £50",
      "Your golf excess has increased from £50 to £75.",
    );

    expect(changes).toMatchObject([{ difference: "up £25" }]);
  });

  it("reports a limit on cover that had none", () => {
    const changes = compareTexts("covered", "golf", "Hired clubs.", "Hired clubs up to £500.");

    expect(changes).toMatchObject([
      { previous: { value: "None stated" }, current: { value: "£500" } },
    ]);
  });

  it("pairs two versions of a benefit by its opening name", () => {
    const text =
      "Hired golf clubs up to £500 while your own set is lost, stolen, delayed or under repair abroad.";

    expect(compareTexts("covered", null, "Hired golf clubs.", text)).toMatchObject([
      { change: "changed" },
    ]);
  });

  it("highlights only the figure that changed", () => {
    const [change] = compareTexts(
      "covered",
      "baggage",
      "We pay up to £1,500, and up to £300 an item.",
      "We pay up to £1,500, and up to £250 an item.",
    );

    expect(getHighlightedTexts(change.current)).toEqual(["£250"]);
  });

  it("highlights the words that a clause lost", () => {
    const [change] = compareTexts(
      "excluded",
      "pests",
      "Damage caused by nesting birds, moths or mice.",
      "Damage caused by moths or mice.",
    );

    expect(getHighlightedTexts(change.previous)).toEqual(["nesting birds"]);
  });

  it("highlights an amount with its currency sign", () => {
    const [change] = compareItems(
      [createItem("excluded", "golf", "Golf not included")],
      [createItem("covered", "golf", "Golf included £500")],
    );

    expect(getHighlightedTexts(change.current)).toEqual(["£500"]);
  });

  it("reports a percentage that is added to an excess", () => {
    const changes = compareTexts(
      "excess",
      "vet_fees",
      "Vet fees excess £90",
      "Vet fees excess £90 plus a 20% excess",
    );

    expect(changes).toMatchObject([
      { previous: { value: "None stated" }, current: { value: "20%" } },
    ]);
  });

  it("doesn't report the premium in a row of cover", () => {
    const createVersion = (premium) => {
      const item = createItem("covered", "vehicle_damage", `Collision ${premium}`);
      const row = createClause(item.quote, "cover", { form: "table_row" });
      return {
        items: [item],
        clauses: [{ ...row, amounts: [{ ...row.amounts[0], meaning: "other" }] }],
      };
    };

    expect(compareVersions(createVersion("£310"), createVersion("£344")).changes).toEqual([]);
  });

  it("reports a changed duration in a condition", () => {
    const createVersion = (dayCount) => ({
      clauses: [createClause(createQuote(`A trip may last ${dayCount} days.`), "condition")],
    });

    const { changes } = compareVersions(createVersion(31), createVersion(21));

    expect(changes).toMatchObject([{ difference: "down 10 days" }]);
  });

  it.each([
    ["Gold", 1],
    ["Bronze", 0],
  ])("with the tier %s, a new Gold limit gives %i changes", (selectedTier, expectedCount) => {
    const createVersion = (goldLimit) => ({
      selectedTier,
      clauses: [createTierRow(createQuote(`Golf £100 ${goldLimit}`))],
    });

    expect(compareVersions(createVersion("£500"), createVersion("£750")).changes).toHaveLength(
      expectedCount,
    );
  });

  it("lists summary fields, then cover, then figures, then exclusions", () => {
    const baggage = createItem("covered", "baggage", BAGGAGE.quote.text.replace("1,500", "900"));

    const { changes } = compareVersions(
      { premiumAmount: 84, items: [BAGGAGE, SKIING] },
      { premiumAmount: 90, items: [WAR, baggage] },
    );

    expect(changes.map(({ change, difference }) => difference ?? change)).toEqual([
      "up £6",
      "removed",
      "down £600",
      "added",
    ]);
  });
});
