import { describe, expect, it } from "vitest";
import { readCoverage } from "../../../../test/coverage.ts";

function getKayakRole(markup: string) {
  return readCoverage("contents", markup).findClause("Kayaks")?.role;
}

describe("a list under a heading without a cue", () => {
  it("is a list of exclusions when its entries are usual ones", () => {
    expect(getKayakRole("## Small print\n- Rust\n- Acts of war\n- Kayaks")).toBe("exclusion");
  });

  it("is a list of cover when its entries advertise benefits", () => {
    expect(getKayakRole("## Perks\n- New for old\n- 24/7 helpline\n- Kayaks")).toBe("cover");
  });

  it("is no list of cover when an entry is negated", () => {
    const markup = "## Perks\n- New for old\n- 24/7 helpline\n- Kayaks, never canoes";

    expect(getKayakRole(markup)).toBe("other");
  });

  it("has no role when the heading is over advice", () => {
    expect(getKayakRole("## Storage tips\n- Rust\n- Vermin\n- Kayaks")).toBe("other");
  });
});
