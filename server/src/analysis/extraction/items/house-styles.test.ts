import { describe, expect, it } from "vitest";
import { readCoverage } from "../../../../test/coverage.ts";

function readChange(text: string) {
  const markup = `## Changes to your cover\n- ${text}`;
  return readCoverage("home", [{ markup, kind: "renewal_notice" }]);
}

describe("a renewal notice's list of changes", () => {
  it("lists removed cover as not covered", () => {
    expect(readChange("We've removed cover for gazebos.").getTitles("excluded")).toEqual([
      "Gazebos",
    ]);
  });

  it("lists added cover as covered", () => {
    expect(readChange("We've added cover for gazebos.").getTitles("covered")).toEqual(["Gazebos"]);
  });

  it.each([
    ["limit", "We've raised the limit for bicycles from £400 to £900."],
    ["excess", "Your flood excess is going up from £400 to £900."],
  ] as const)("lists only the new %s", (kind, text) => {
    expect(
      readChange(text)
        .getItems(kind)
        .map(({ amount }) => amount),
    ).toEqual([900]);
  });
});

describe("a benefit table", () => {
  it("reads a column of exclusions under a long header", () => {
    const markup = `**Features and benefits** | **Significant or unusual exclusions or limits**
      Loss of hand tools | Ladders on a roof rack
      Stolen stock | Goods in a yard`;

    expect(readCoverage("other", markup).findClause("Ladders")?.role).toBe("exclusion");
  });

  it("reads a column of exclusions under a header that is a sentence", () => {
    const markup = `**A: We cover loss by** | **B: We do not cover loss**
      Bush fire | from burning stubble
      Rockslide | from blasting`;

    expect(readCoverage("home", markup).findClause("stubble")?.role).toBe("exclusion");
  });

  it("keeps the headers of numbered rows", () => {
    const markup =
      "**No.** | **Benefit** | **Maximum**\n1 | Crutches | 4,000\n2 | Wigs | 2,000\n3 | Taxis | 1,000";

    expect(readCoverage("health", markup).findClause("Wigs")?.cells.at(-1)?.header).toBe("Maximum");
  });

  it("reads the insurer's share of a bill as cover", () => {
    const markup = "**Type of work** | **Plan pays**\nInlays | 80%\nOnlays | 50%";

    expect(readCoverage("health", markup).getItems("covered")).toContainEqual(
      expect.objectContaining({ title: "Inlays", detail: "Plan pays 80%" }),
    );
  });
});

describe("a heading of cover", () => {
  it("does not reach the text under a negated subheading", () => {
    const markup = "# Key features\n## Not for everyone\n- Kayaks on a roof";

    expect(readCoverage("home", markup).getItems("covered")).toEqual([]);
  });
});

describe("a heading of exclusions", () => {
  it.each(["Your van was overloaded.", "The driver is overloading the van."])(
    "makes the circumstance '%s' an exclusion",
    (text) => {
      expect(readCoverage("car", `## Exclusions\n${text}`).findClause(text)?.role).toBe(
        "exclusion",
      );
    },
  );
});

describe("a benefit's heading", () => {
  it("outranks the tag under 'Applies to:'", () => {
    const markup =
      "# Piano tuning\n## Applies to:\n### Contents\nWe will pay a tuner after a move.";

    expect(readCoverage("home", markup).findClause("tuner")?.subject).toBe("Piano tuning");
  });
});
