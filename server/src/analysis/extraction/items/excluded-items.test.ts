import { describe, expect, it } from "vitest";
import { readCoverage } from "../../../../test/coverage.ts";

describe("excluded items", () => {
  it("keeps an exception in the detail", () => {
    const { getItems } = readCoverage(
      "contents",
      "## General exclusions\n- Theft from a van, unless it was locked.",
    );

    expect(getItems("excluded")).toMatchObject([
      { title: "Theft from a van", detail: "Unless it was locked", isPartial: true },
    ]);
  });

  it("names the benefit that an exclusion is confined to", () => {
    const { getItems } = readCoverage(
      "travel",
      "## Section 4: Baggage\nWe will pay if your bags are lost.\n### What is not covered\n- Contact lenses.",
    );

    expect(getItems("excluded")).toMatchObject([
      { title: "Contact lenses", detail: "Applies to: Baggage" },
    ]);
  });

  it("completes a list item with its lead-in", () => {
    const { getTitles } = readCoverage(
      "home",
      "## What is not insured\nLoss or damage:\n- to gazebos or awnings",
    );

    expect(getTitles("excluded")).toEqual(["Loss or damage to gazebos or awnings"]);
  });

  it("titles a long exclusion by the circumstance that it names", () => {
    const { getTitles } = readCoverage(
      "contents",
      "We won't pay for theft or water damage that happens at any time when the flat has been unoccupied for 45 days.",
    );

    expect(getTitles("excluded")).toEqual(["When the home is empty"]);
  });

  it("does not let a narrow exclusion read as the whole cover", () => {
    const { getTitles } = readCoverage(
      "contents",
      "We won't pay for theft when the alarm that your schedule requires had not been set before the last adult went out for the night.",
    );

    expect(getTitles("excluded")).toEqual(["Some claims for theft"]);
  });

  it("marks an exclusion as partial when the policy covers its subject", () => {
    const { getTitles } = readCoverage(
      "contents",
      "## Section 1: Theft\nWe will pay if your things are stolen.\n## General exclusions\n- Theft.",
    );

    expect(getTitles("excluded")).toEqual(["Some claims for theft"]);
  });

  it("lists an exclusion that stands inside a statement of cover", () => {
    const { getItems } = readCoverage(
      "home",
      "## Section 1: Flooring cover\nWe will pay for fixed flooring, but not loose rugs.",
    );

    expect(getItems("excluded")).toMatchObject([
      { title: "Loose rugs", quote: { text: "but not loose rugs" } },
    ]);
  });

  it("lists an exclusion that several sections repeat once", () => {
    const sections = ["Flood", "Storm"].map(
      (peril, index) =>
        `## Section ${index + 1}: ${peril}\nWe will pay for the damage.\n### What is not covered\n- Lawns.`,
    );

    const { getItems } = readCoverage("home", sections.join("\n"));

    expect(getItems("excluded")).toMatchObject([
      { title: "Lawns", detail: "Applies to: Flood; Storm" },
    ]);
  });

  it("titles an exclusion without a noun phrase by its opening words", () => {
    const { getItems } = readCoverage(
      "contents",
      "## General exclusions\n- Any claim where the piano had been moved upstairs by a neighbour after the removal firm had gone home for the day.",
    );

    expect(getItems("excluded")).toMatchObject([
      {
        title: "If the piano had been moved upstairs by a neighbour…",
        detail: "…after the removal firm had gone home for the day",
      },
    ]);
  });

  it("does not title an exclusion by its exception", () => {
    const { getTitles } = readCoverage(
      "car",
      "## Exclusions\n1. Tyres. This exclusion does not apply to damage caused by vandals.",
    );

    expect(getTitles("excluded")).toEqual(["Tyres"]);
  });

  it("leaves out a reference to the general exclusions", () => {
    const { getItems } = readCoverage(
      "travel",
      "## What is not covered\n- Anything listed in the general exclusions.",
    );

    expect(getItems("excluded")).toEqual([]);
  });
});
