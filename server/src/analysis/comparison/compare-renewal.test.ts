import { describe, expect, it } from "vitest";
import {
  createClause,
  createItem,
  createPolicy,
  createQuote,
} from "../../../test/comparable-policies.ts";
import { compareRenewal } from "./compare-renewal.ts";

const BAGGAGE = createItem("covered", "baggage", "We pay up to £1,500 if your baggage is stolen.");
const SKIING = createItem("covered", "winter_sports", "Skis and lift passes, up to £750.");
const WAR = createItem("excluded", "war", "War, invasion or civil unrest.");

function compare(previous, current) {
  return compareRenewal(createPolicy("previous", previous), createPolicy("current", current));
}

function compareItems(previousItems, currentItems) {
  return compare({ items: previousItems }, { items: currentItems }).changes;
}

function compareTexts(kind, category, previousText, currentText) {
  return compareItems(
    [createItem(kind, category, previousText)],
    [createItem(kind, category, currentText)],
  );
}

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

describe("summary fields", () => {
  it("opens with one sentence on the premium and the excess", () => {
    const { summary } = compare(
      { premiumAmount: 84, excessAmount: 75, items: [SKIING] },
      { premiumAmount: 94.8, excessAmount: 100 },
    );

    expect(summary).toBe("You pay £10.80 more a year and your excess is £25 higher.");
  });

  it("lists a changed excess with both values and both quotes", () => {
    expect(compare({ excessAmount: 75 }, { excessAmount: 100 }).changes).toMatchObject([
      {
        change: "changed",
        field: "Excess",
        difference: "up £25",
        previous: { value: "£75", quote: { text: "Excess: £75" } },
        current: { value: "£100", quote: { text: "Excess: £100" } },
      },
    ]);
  });

  it("compares a monthly and a yearly premium by the year", () => {
    const monthly = { premiumAmount: 10, premiumPeriod: "month" };

    expect(compare(monthly, { premiumAmount: 108 }).summary).toBe("You pay £12 less a year.");
  });

  it("doesn't subtract premiums in two currencies", () => {
    const { changes } = compare({ premiumAmount: 84 }, { premiumAmount: 99, currency: "EUR" });

    expect(changes).toMatchObject([{ field: "Yearly premium", difference: null }]);
  });

  it("doesn't take an unknown value for a change", () => {
    expect(compare({ excessAmount: 75 }, { premiumAmount: null }).changes).toEqual([]);
  });

  it("gives no quote for a value that the user corrected", () => {
    const corrected = { excessAmount: 100, correctedFields: ["excessAmount"] };

    const [change] = compare({ excessAmount: 75 }, corrected).changes;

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

    const [change] = compare(createVersion(200), createVersion(300)).changes;

    expect(change.current.quote.text).toBe("Voluntary £300");
  });

  it("lists the general excess once when a section repeats it", () => {
    const createVersion = (amount) => ({
      excessAmount: amount,
      items: [createItem("excess", "baggage", `An excess of £${amount} applies to baggage.`)],
    });

    expect(compare(createVersion(75), createVersion(100)).changes).toHaveLength(1);
  });

  it.each([
    ["Tallowby", "Your insurer is now Tallowby."],
    ["Northlark Insurance Limited", "Nothing changed."],
  ])("summarises a move from Northlark to %s as: %s", (insurer, expected) => {
    expect(compare({ insurer: "Northlark" }, { insurer }).summary).toBe(expected);
  });
});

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

    expect(compare({ items: [SKIING, exclusion], clauses }, {}).changes).toHaveLength(1);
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

    const { changes } = compare(
      { items: [SKIING] },
      { items: [{ ...SKIING, isOptional: true }], clauses },
    );

    expect(changes).toMatchObject([{ current: { value: "Only if you added it" } }]);
  });

  it("reports the limits of a new tier in an unchanged table", () => {
    const item = createItem("limit", "golf", "Golf £100 £500", { tiers: ["Bronze", "Gold"] });
    const table = { items: [item], clauses: [createTierRow(item.quote)] };

    const { changes } = compare(
      { ...table, selectedTier: "Bronze" },
      { ...table, selectedTier: "Gold" },
    );

    expect(changes).toMatchObject([{ difference: "up £400" }]);
  });

  it("reports cover that a new tier lacks, although the wording still describes it", () => {
    const included = createItem("covered", "winter_sports", "Skiing No Yes", { tiers: ["Gold"] });
    const items = [SKIING, included, { ...included, kind: "excluded", tiers: ["Bronze"] }];

    const { changes } = compare({ items, selectedTier: "Gold" }, { items, selectedTier: "Bronze" });

    expect(changes).toMatchObject([{ field: "Winter sports", difference: "no longer included" }]);
  });

  it("reports a one-word benefit as removed when the word remains in another role", () => {
    const clauses = [createClause(createQuote("Report any theft to the police."), "claims")];

    const { changes } = compare(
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

  it("reports a changed duration in a condition", () => {
    const createVersion = (dayCount) => ({
      clauses: [createClause(createQuote(`A trip may last ${dayCount} days.`), "condition")],
    });

    const { changes } = compare(createVersion(31), createVersion(21));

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

    expect(compare(createVersion("£500"), createVersion("£750")).changes).toHaveLength(
      expectedCount,
    );
  });

  it("lists summary fields, then cover, then figures, then exclusions", () => {
    const baggage = createItem("covered", "baggage", BAGGAGE.quote.text.replace("1,500", "900"));

    const { changes } = compare(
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

describe("text that didn't change", () => {
  it("says that nothing changed for the same document", () => {
    const version = { excessAmount: 75, items: [BAGGAGE, SKIING, WAR] };

    expect(compare(version, version)).toEqual({
      summary: "Nothing changed.",
      scopeNote: null,
      changes: [],
    });
  });

  it("ignores moved clauses", () => {
    const movedWar = { ...WAR, quote: createQuote(WAR.quote.text, { page: 7 }) };

    expect(compareItems([WAR, BAGGAGE], [BAGGAGE, movedWar])).toEqual([]);
  });

  it.each([
    ["line breaks and case", "Damage to third party\nProperty in section 4"],
    ["hyphenation", "Damage to thirdparty prop- erty in section 4."],
    ["renumbered sections", "Damage to third-party property in section 5."],
  ])("ignores %s", (_, text) => {
    const previousText = "Damage to third-party property in section 4.";

    expect(compareTexts("covered", "personal_liability", previousText, text)).toEqual([]);
  });

  it("ignores a clause that a page break splits in two", () => {
    const texts = [
      "We pay up to £900 for golf clubs that are stolen",
      "and up to £50 for unused green fees.",
    ];
    const halves = texts.map((text) => createItem("covered", "golf", text));

    expect(compareItems([createItem("covered", "golf", texts.join(" "))], halves)).toEqual([]);
  });

  it("ignores a neighbour's word that spilled into a clause", () => {
    const footnote = createItem("covered", null, "Overleaf");
    const merged = createItem("covered", "baggage", `Overleaf ${BAGGAGE.quote.text}`);

    expect(compareItems([BAGGAGE, footnote], [merged])).toEqual([]);
  });

  it("ignores an item that extraction missed while its words remain", () => {
    const clauses = [createClause(SKIING.quote, "other")];

    expect(compare({ items: [SKIING] }, { clauses }).changes).toEqual([]);
  });

  it("ignores moved words that were read as optional", () => {
    expect(
      compareItems([BAGGAGE, WAR, SKIING], [BAGGAGE, { ...SKIING, isOptional: true }, WAR]),
    ).toEqual([]);
  });

  it("doesn't take one tier's exclusion for lost cover while no tier is selected", () => {
    const row = createItem("covered", "winter_sports", "Skiing Yes");
    const tierRow = createItem("excluded", "winter_sports", "Skiing Yes", { tiers: ["Bronze"] });

    expect(compareItems([SKIING, row], [SKIING, tierRow])).toEqual([]);
  });

  it("ignores the same words read as another kind of item", () => {
    expect(compareItems([SKIING], [{ ...SKIING, kind: "excluded" }])).toEqual([]);
  });
});

describe("a renewal that is only a schedule", () => {
  const schedule = { documentId: "schedule", kinds: ["schedule"] };
  const booklet = { documentId: "booklet", kinds: ["booklet"] };
  const renewal = { facts: { documents: [schedule] } };

  it("doesn't report the booklet's cover as removed", () => {
    const previous = { items: [SKIING], facts: { documents: [schedule, booklet] } };

    expect(compare(previous, renewal).changes).toEqual([]);
  });

  it("doesn't report cover as removed from a schedule and booklet in one file", () => {
    const documents = [{ ...booklet, kinds: ["schedule", "booklet"] }];

    expect(compare({ items: [SKIING], facts: { documents } }, renewal).changes).toEqual([]);
  });

  it("says that the booklet wasn't compared", () => {
    const { scopeNote } = compare({ facts: { documents: [schedule, booklet] } }, renewal);

    expect(scopeNote).toContain("Last year's policy booklet wasn't compared");
  });

  it("reports cover that the schedule no longer lists", () => {
    const quote = createQuote("Winter sports Included", { documentId: "schedule" });
    const previous = { items: [{ ...SKIING, quote }], facts: { documents: [schedule, booklet] } };

    expect(compare(previous, renewal).changes).toMatchObject([{ change: "removed" }]);
  });
});

describe("a rewritten policy", () => {
  function createVersion(fillerWord, items) {
    const filler = Array.from({ length: 150 }, (_, index) => `${fillerWord} ${index}`).join(" ");
    const { clauses } = createPolicy("version", { items });
    return { items, clauses: [...clauses, createClause(createQuote(filler), "other")] };
  }

  it("says that terms may be there in other words", () => {
    const { scopeNote } = compare(createVersion("old", []), createVersion("new", []));

    expect(scopeNote).toContain("Most of the wording is new");
  });

  it("doesn't report a clause as removed while its subject is still covered", () => {
    const repair = createItem("covered", "baggage", "Suitcases are repaired where possible.");

    const { changes } = compare(
      createVersion("old", [BAGGAGE, repair]),
      createVersion("new", [BAGGAGE]),
    );

    expect(changes).toEqual([]);
  });

  it("reports a clause with a new figure", () => {
    const cap = createItem("limit", "baggage", "Sunglasses are limited to £90.");

    const { changes } = compare(
      createVersion("old", [BAGGAGE]),
      createVersion("new", [BAGGAGE, cap]),
    );

    expect(changes).toMatchObject([{ change: "added", current: { value: "Up to £90" } }]);
  });
});
