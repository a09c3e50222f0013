import { describe, expect, it } from "vitest";
import { readCoverage } from "../../../../test/coverage.ts";
import { MAX_QUOTE_LENGTH } from "../../quote.types.ts";

const BAGGAGE_SECTION = `
  ## Section 1: Baggage
  ### What is covered
  We will pay for lost or stolen baggage.
  ### What is not covered
  We will not pay for:
  - contact lenses;
  - tents.
  ## Section 2: Travel delay
  We will pay for meals when your flight is late.`;

describe("roles", () => {
  it.each([
    ["its heading", "## What is not insured\n- Kayaks", "exclusion"],
    ["its lead-in", "We do not cover:\n- Kayaks", "exclusion"],
    [
      "a lead-in without an indent",
      "We cover:\n1. Tents\n2. We will not pay for:\n3. sails;\n4. rafts and Kayaks",
      "exclusion",
    ],
    ["a lead-in without markers", "We will not pay for:\nKayaks or their paddles", "exclusion"],
    [
      "a negated lead-in",
      "## What is covered\nThis offer isn't available for:\n- Kayaks",
      "exclusion",
    ],
    ["a cross", "## Highlights\n✗ Kayaks", "exclusion"],
    ["a tick", "## Highlights\n✓ Kayaks", "cover"],
    ["an exception to cover", "We cover all sports gear except:\n- Kayaks", "exclusion"],
    ["a bare 'But not'", "We cover all sports gear.\nBut not:\n- Kayaks", "exclusion"],
    ["an exception to an exclusion", "We do not cover boats, except:\n- Kayaks", "condition"],
    ["a condition of cover", "We cover boats provided that:\n- Kayaks are chained up", "condition"],
  ])("gives a list item the role of %s", (_source, markup, expected) => {
    const { findClause } = readCoverage("contents", markup);

    expect(findClause("Kayaks")?.role).toBe(expected);
  });

  it.each([
    ["Is my kayak covered?", "Yes. Just chain the kayak up.", "cover"],
    ["Is my kayak covered?", "No, a kayak needs a boat policy.", "exclusion"],
    ["Can I add a kayak later?", "Yes. Just ring us about the kayak.", "other"],
  ])("reads %j answered with %j as %s", (question, answer, expected) => {
    const { findClause } = readCoverage("contents", `## ${question}\n${answer}`);

    expect(findClause("kayak")?.role).toBe(expected);
  });

  it("does not read a warning under a cover heading as cover", () => {
    const { findClause } = readCoverage(
      "car",
      "## What is insured?\n! Cars under five years old only",
    );

    expect(findClause("five years")?.role).toBe("limit");
  });

  it("splits a paragraph where an exclusion follows a promise", () => {
    const { clauses } = readCoverage(
      "contents",
      "We will pay for spoiled food. We won't pay if the freezer is over ten years old.",
    );

    expect(clauses.map(({ role }) => role)).toEqual(["cover", "exclusion"]);
  });

  it("reads a promise inside an exclusion as a condition, not as cover", () => {
    const { findClause } = readCoverage(
      "home",
      `## Exclusions
### Ground movement
Ground movement means any shifting of the land.
We will pay for a fire that follows it.`,
    );

    expect(findClause("a fire that follows")?.role).toBe("condition");
  });

  it("keeps an exclusion that mentions a limit as an exclusion", () => {
    const { findClause } = readCoverage(
      "car",
      "We will not pay for:\n- damage to tyres unless the car is damaged too, when cover is limited to 50%",
    );

    expect(findClause("tyres")?.role).toBe("exclusion");
  });

  it("does not read a note under an exclusion heading as an exclusion", () => {
    const { findClause } = readCoverage(
      "car",
      "## What is not covered\n- Tyres\nPlease ring us with any questions.",
    );

    expect(findClause("Please ring")?.role).toBe("condition");
  });

  it("reads a list of typical exclusions as exclusions when its heading is missing", () => {
    const { findClause } = readCoverage(
      "travel",
      "## What is covered\n- Your failure to check in on time\n- Any claim for a lost ticket\n- Charter flights",
    );

    expect(findClause("Charter flights")?.role).toBe("exclusion");
  });

  it("reads the list before a promise as cover", () => {
    const { findClause } = readCoverage(
      "car",
      "If your car is:\n- stolen\n- burnt out\nWe will replace it.",
    );

    expect(findClause("burnt out")?.role).toBe("cover");
  });

  it("does not read a promise about paying a claim as cover", () => {
    const { findClause } = readCoverage(
      "car",
      "## How to make a claim\nWe will pay you by bank transfer.",
    );

    expect(findClause("bank transfer")?.role).toBe("claims");
  });

  it("names the term that a glossary entry defines", () => {
    const { findClause } = readCoverage(
      "travel",
      "## Definitions\n**Valuables:** Watches and cameras that you own.",
    );

    expect(findClause("Watches")?.definedTerm).toBe("Valuables");
  });
});

describe("structure", () => {
  it("puts a benefit's cover and exclusions in one section", () => {
    const { findClause } = readCoverage("travel", BAGGAGE_SECTION);

    expect(findClause("tents")?.sectionIndex).toBe(findClause("stolen baggage")?.sectionIndex);
  });

  it("keeps a run-in heading with the sentence after it", () => {
    const { clauses } = readCoverage("life", "Cave Diving. We will not pay for a death in a cave.");

    expect(clauses).toMatchObject([{ label: "Cave Diving", role: "exclusion" }]);
  });

  it("keeps a benefit's name when a heading of the same level follows it at once", () => {
    const { findClause } = readCoverage("home", "## Flood\n## We cover:\nDamage by a river.");

    expect(findClause("river")?.subject).toBe("Flood");
  });

  it("does not take the logo above the title for a benefit", () => {
    const { findClause } = readCoverage(
      "contents",
      "# Tallowby\n## Contents insurance\n### What we cover\n- Stolen kayaks",
    );

    expect(findClause("kayaks")?.subject).toBeNull();
  });

  it("starts a new section at the next benefit", () => {
    const { findClause } = readCoverage("travel", BAGGAGE_SECTION);

    expect(findClause("meals")?.sectionIndex).not.toBe(findClause("tents")?.sectionIndex);
  });

  it("gives a list item its headings and lead-in as context", () => {
    const { findClause } = readCoverage("travel", BAGGAGE_SECTION);

    expect(findClause("tents")?.quote.context.map(({ text }) => text)).toEqual([
      "Section 1: Baggage",
      "What is not covered",
      "We will not pay for:",
    ]);
  });

  it("splits a very long sentence into verbatim quotes that are short enough", () => {
    const { clauses, pages } = readCoverage(
      "contents",
      `We do not cover ${"rugs and mats, ".repeat(90)}or blinds.`,
    );

    expect(clauses.length).toBeGreaterThan(2);
    for (const { quote } of clauses) {
      expect(quote.text.length).toBeLessThanOrEqual(MAX_QUOTE_LENGTH);
      expect(pages[0]?.text.slice(quote.startOffset, quote.endOffset)).toBe(quote.text);
    }
  });

  it("bounds the context of the parts of a sentence that does not end", () => {
    const { clauses } = readCoverage(
      "contents",
      `We do not cover ${"rugs and mats, ".repeat(900)}`,
    );

    const contextLengths = clauses.map(({ quote }) => quote.context.length);

    expect(Math.max(...contextLengths)).toBeLessThan(10);
  });
});
