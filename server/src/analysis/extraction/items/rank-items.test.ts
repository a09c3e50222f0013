import { describe, expect, it } from "vitest";
import { readCoverage } from "../../../../test/coverage.ts";

describe("key items", () => {
  const minorExclusions =
    "Kites,Hammocks,Gnomes,Sundials,Trellises,Beehives,Flagpoles,Birdbaths,Pergolas,Swings,Sandpits,Wigwams,Kennels".split(
      ",",
    );
  const markup = [
    "## General exclusions",
    ...[...minorExclusions, "Wear and tear"].map((name) => `- ${name}`),
  ].join("\n");

  it("marks ten items of a long list as key", () => {
    expect(readCoverage("contents", markup).items.filter(({ isKey }) => isKey)).toHaveLength(10);
  });

  it("puts what matters most first", () => {
    expect(readCoverage("contents", markup).items[0]?.title).toBe("Wear and tear");
  });
});
