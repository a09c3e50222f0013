import { describe, expect, it } from "vitest";
import { readCoverage } from "../../../../test/coverage.ts";

const FLOOD_SECTION = "## Flood\nDamage by a rising river.\n";
const WAR_SECTION = "## War\nDamage by any invasion.\n";
const RUST_SECTION = "## Rust\nDamage by corrosion.\n";

function getFloodRole(markup: string) {
  return readCoverage("home", markup).findClause("rising river")?.role;
}

describe("a paragraph without a cue under a peril's name", () => {
  it("states cover", () => {
    expect(getFloodRole(FLOOD_SECTION)).toBe("cover");
  });

  it("states nothing beside one usual exclusion", () => {
    expect(getFloodRole(WAR_SECTION + FLOOD_SECTION)).toBe("other");
  });

  it("states an exclusion among usual exclusions", () => {
    expect(getFloodRole(WAR_SECTION + RUST_SECTION + FLOOD_SECTION)).toBe("exclusion");
  });
});
