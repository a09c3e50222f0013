import { describe, expect, it } from "vitest";
import { createClause, createItem, createQuote } from "../../../../test/comparable-policies.ts";
import {
  BAGGAGE,
  compareItems,
  compareTexts,
  compareVersions,
  SKIING,
  WAR,
} from "../../../../test/renewals.ts";

describe("text that didn't change", () => {
  it("says that nothing changed for the same document", () => {
    const version = { excessAmount: 75, items: [BAGGAGE, SKIING, WAR] };

    expect(compareVersions(version, version)).toEqual({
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

    expect(compareVersions({ items: [SKIING] }, { clauses }).changes).toEqual([]);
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
