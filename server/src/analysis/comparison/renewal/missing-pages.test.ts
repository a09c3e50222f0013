import { describe, expect, it } from "vitest";
import { BAGGAGE, compareVersions, SKIING } from "../../../../test/renewals.ts";

function moveToPage(item, page) {
  return { ...item, quote: { ...item.quote, page } };
}

describe("a renewal with fewer pages", () => {
  const twoPages = { items: [BAGGAGE, moveToPage(SKIING, 2)] };
  const firstPage = { items: [BAGGAGE] };

  it("doesn't report the cover on a missing page as removed", () => {
    expect(compareVersions(twoPages, firstPage).changes).toEqual([]);
  });

  it("says that some pages weren't compared", () => {
    expect(compareVersions(twoPages, firstPage).scopeNote).toContain("Some of last year's pages");
  });

  it("reports a dropped page of an otherwise whole document", () => {
    const keptItems = [1, 2, 3].map((page) => moveToPage(BAGGAGE, page));

    const { changes } = compareVersions(
      { items: [...keptItems, moveToPage(SKIING, 4)] },
      { items: keptItems },
    );

    expect(changes).toMatchObject([{ change: "removed", field: "Winter sports" }]);
  });
});
