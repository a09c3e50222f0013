import { describe, expect, it } from "vitest";
import { readCoverage } from "../../../../test/coverage.ts";

describe("cover without a promise", () => {
  it.each([
    ["states a ceiling", "## Nice touches\n- Piano tuning after a move, up to £90"],
    ["precedes its limit", "## Pianos\nPiano tuning after a move.\nThe most we will pay is £90."],
    ["opens a section with a sum", "## Section 4: Pianos\nPiano owners get an allowance of £90."],
  ])("is read from a clause that %s", (_evidence, markup) => {
    expect(readCoverage("contents", markup).findClause("Piano")?.role).toBe("cover");
  });

  it("is not read from the list after 'excluding'", () => {
    const markup = "## Section 2: Storm\nWind and hail damage excluding:\n- gazebos";

    expect(readCoverage("home", markup).findClause("gazebos")?.role).toBe("exclusion");
  });

  it("is not read from a negated statement", () => {
    const markup = "## Section 2: Storm\nHouseboats aren't protected here.";

    expect(readCoverage("home", markup).getItems("covered")).toEqual([]);
  });
});
