import { describe, expect, it } from "vitest";
import { readCoverage } from "../../../../test/coverage.ts";

describe("covered items", () => {
  it("titles a benefit by its heading and details it by its promise", () => {
    const { getItems } = readCoverage(
      "travel",
      "## Section 4: Baggage\nWe will pay up to £1,500 if your bags are lost.",
    );

    expect(getItems("covered")).toMatchObject([
      { title: "Baggage", detail: "Up to £1,500 if your bags are lost", category: "baggage" },
    ]);
  });

  it("replaces a heading in jargon with a plain title", () => {
    const { getTitles } = readCoverage(
      "travel",
      "## Section 2: Curtailment\nWe will pay for nights that you lose.",
    );

    expect(getTitles("covered")).toEqual(["Cutting your trip short"]);
  });

  it("makes no item of the paragraphs that explain a benefit", () => {
    const { getTitles } = readCoverage(
      "travel",
      `## Section 4: Baggage
### What is covered
We will pay if your bags are lost.
The amount is based on their age.`,
    );

    expect(getTitles("covered")).toEqual(["Baggage"]);
  });

  it("lists each peril of a list with all its categories", () => {
    const { getItems } = readCoverage(
      "contents",
      "## Section 1: Contents\nWe will pay for damage caused by:\n- storm or flood;\n- theft.",
    );

    expect(getItems("covered")).toContainEqual(
      expect.objectContaining({
        title: "Storm or flood",
        category: "contents_storm",
        otherCategories: ["contents_flood"],
      }),
    );
  });

  it("makes an item of each tick of a summary", () => {
    const markup = "## What is insured?\n✓ Piano tuning after a move\n✓ Spare spectacles";

    const { getTitles } = readCoverage("contents", [{ markup, kind: "summary" }]);

    expect(getTitles("covered")).toEqual(["Piano tuning after a move", "Spare spectacles"]);
  });

  it("makes an item of a summary's tick that is a whole sentence", () => {
    const markup = "## What is insured?\n✓ You may use any garage";

    const { getTitles } = readCoverage("car", [{ markup, kind: "summary" }]);

    expect(getTitles("covered")).toEqual(["You may use any garage"]);
  });

  it("does not mark the policy's main section as optional", () => {
    const { getItems } = readCoverage(
      "contents",
      "## Section 1: Contents\nThis section only applies when listed in the plan details.\nWe will pay for damage to your things.",
    );

    expect(getItems("covered")).toMatchObject([{ isOptional: false }]);
  });

  it("marks a list as optional when its benefit is called optional elsewhere", () => {
    const { findClause } = readCoverage(
      "life",
      "## Major Illness Cover (optional)\nWe will pay a lump sum.\n## Covered Major Illness\n- Stroke",
    );

    expect(findClause("Stroke")?.isOptional).toBe(true);
  });

  it("does not widen a narrow cover to its category", () => {
    const markup = "## What is insured?\n✓ Accidental damage to hobs";

    const { getTitles } = readCoverage("contents", [{ markup, kind: "summary" }]);

    expect(getTitles("covered")).toEqual(["Accidental damage to hobs"]);
  });

  it("marks a whole section as optional when one sentence says so", () => {
    const { getItems } = readCoverage(
      "travel",
      `## Section 9: Golf
This section applies only if your schedule shows it.
We will pay for broken clubs.`,
    );

    expect(getItems("covered")).toMatchObject([{ title: "Golf", isOptional: true }]);
  });

  it("does not read 'Optional cover' under a summary's exclusions as cover", () => {
    const markup = "## What is not insured?\n✗ Frost\n### Optional cover\n- Chewing by puppies";

    const { getItems } = readCoverage("contents", [{ markup, kind: "summary" }]);

    expect(getItems("covered")).toEqual([]);
  });
});
