import { describe, expect, it } from "vitest";
import {
  createClause,
  createItem,
  createPolicy,
  createQuote,
} from "../../../../test/comparable-policies.ts";
import { BAGGAGE, compareVersions, SKIING, WAR } from "../../../../test/renewals.ts";

/** Adds 150 phrases of filler, of which all versions share the first `sharedCount`. */
function createVersion(fillerWord, items, sharedCount = 60) {
  const phrases = Array.from(
    { length: 150 },
    (_, index) => `${index < sharedCount ? "shared" : fillerWord} ${index}`,
  );
  const { clauses } = createPolicy("version", { items });
  return { items, clauses: [...clauses, createClause(createQuote(phrases.join(" ")), "other")] };
}

describe("a rewritten policy", () => {
  it("says that terms may be there in other words", () => {
    const { scopeNote } = compareVersions(createVersion("old", []), createVersion("new", []));

    expect(scopeNote).toContain("Most of the wording is new");
  });

  it("doesn't report a clause as removed while its subject is still covered", () => {
    const repair = createItem("covered", "baggage", "Suitcases are repaired where possible.");

    const { changes } = compareVersions(
      createVersion("old", [BAGGAGE, repair]),
      createVersion("new", [BAGGAGE]),
    );

    expect(changes).toEqual([]);
  });

  it("reports a clause with a new figure", () => {
    const cap = createItem("limit", "baggage", "Sunglasses are limited to £90.");

    const { changes } = compareVersions(
      createVersion("old", [BAGGAGE]),
      createVersion("new", [BAGGAGE, cap]),
    );

    expect(changes).toMatchObject([{ change: "added", current: { value: "Up to £90" } }]);
  });
});

describe("an unrelated policy", () => {
  function compareUnrelated(previousItems, currentItems) {
    return compareVersions(
      createVersion("old", previousItems, 0),
      createVersion("new", currentItems, 0),
    );
  }

  function createBaggageRows(...texts) {
    return texts.map((text) => createItem("limit", "baggage", text));
  }

  it("says that it wasn't compared line by line", () => {
    expect(compareUnrelated([], []).scopeNote).toContain("too differently to compare line by line");
  });

  it("reports no cover or exclusion as added or removed", () => {
    expect(compareUnrelated([SKIING], [BAGGAGE, WAR]).changes).toEqual([]);
  });

  it("reports the limit of a benefit that both versions name", () => {
    const { changes } = compareUnrelated(
      createBaggageRows("Baggage up to £1,500"),
      createBaggageRows("Luggage limit £2,000"),
    );

    expect(changes).toMatchObject([{ difference: "up £500" }]);
  });

  it.each([
    ["has another qualifier", ["Luggage up to £300 an item"]],
    ["is one of several", ["Luggage up to £2,000", "Luggage up to £3,000"]],
  ])("doesn't compare a limit that %s", (_name, texts) => {
    const { changes } = compareUnrelated(
      createBaggageRows("Baggage up to £1,500"),
      createBaggageRows(...texts),
    );

    expect(changes).toEqual([]);
  });

  it("treats another insurer's short schedule as unrelated", () => {
    const { changes } = compareVersions(
      { items: [SKIING] },
      { insurer: "Tallowby", items: [BAGGAGE] },
    );

    expect(changes).toMatchObject([{ field: "Insurer" }]);
  });
});
