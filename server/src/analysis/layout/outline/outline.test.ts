import { describe, expect, it } from "vitest";
import {
  buildBlocks,
  buildPageBlocks,
  createSentence,
  describeBlock,
} from "../../../../test/layout-blocks.ts";
import { createParsedPage } from "../../../../test/parsed-pages.ts";

const TEXT = createSentence("Cover");

describe("heading levels", () => {
  it.each([
    ["size", ["# Travel", "## Baggage", "### Valuables", "## Money"], ["Travel", "Money"]],
    ["capitals", ["**BAGGAGE**", "**Valuables**", "**MONEY**", "**Cash**"], ["MONEY", "Cash"]],
    [
      "numbering",
      ["1. **Home**", "(a) **Garden**", "2. **Travel**", "(a) **Cash**"],
      ["Travel", "Cash"],
    ],
    [
      "role",
      ["**Baggage**", "**What is covered**", "**What is not covered**"],
      ["Baggage", "What is not covered"],
    ],
    [
      "the next benefit",
      [
        "**Baggage**",
        "**What is covered**",
        "**What is not covered**",
        "**Money**",
        "**What is covered**",
      ],
      ["Money", "What is covered"],
    ],
    [
      "a small benefit name",
      ["## What is not covered", "**Ski hire**\n## What is covered"],
      ["Ski hire", "What is covered"],
    ],
    ["section numbers", ["## Section 1: Baggage", "### Section 2: Money"], ["Section 2: Money"]],
    [
      "a general title",
      ["**Section 1: Baggage**", "**General exclusions**"],
      ["General exclusions"],
    ],
    ["large type alone", ["## Section 6: Delay", "## Definitions"], ["Definitions"]],
    [
      "a section reference",
      ["## Section 1: Medical", "1. **Dental care**", "**Exclusions applying to Section 1**"],
      ["Section 1: Medical", "Exclusions applying to Section 1"],
    ],
    [
      "summary questions",
      ["## What is insured?", "### What is not insured?", "### Sports"],
      ["What is not insured?", "Sports"],
    ],
  ])("follows %s", (_name, headings, expectedHeadings) => {
    const blocks = buildBlocks(`${headings.join(`\n${TEXT}\n`)}\nLast words.`);

    expect(describeBlock(blocks, "Last words").headings).toEqual(expectedHeadings);
  });

  it("puts a coloured heading above a black one of its size", () => {
    const blocks = buildPageBlocks([
      { text: `**Valuables**\n${TEXT}`, x: 40, y: 150 },
      { text: "**Money**", x: 40, y: 200, color: "#0055aa" },
      { text: `**Cash**\n${createSentence("Theft")}`, x: 40, y: 220 },
    ]);

    expect(describeBlock(blocks, "Theft").headings).toEqual(["Money", "Cash"]);
  });

  it("closes the title on a booklet's cover", () => {
    const chapters = ["Fire", "Theft", "Flood", "Storm", "Frost", "Riot", "Hail"].map(
      (title) => `## ${title}\n${createSentence(`The ${title}`)}`,
    );

    const blocks = buildBlocks(["# Welcome", ...chapters].join("\n---\n"));

    expect(describeBlock(blocks, "The Hail").headings).toEqual(["Hail"]);
  });

  it("closes the headings of a sidebar at its end", () => {
    const firstPage = createParsedPage([
      { text: "Hospital", x: 40, y: 150, fontHeight: 16 },
      { text: `${TEXT}\n\n${TEXT}`, x: 40, y: 175, width: 370 },
      { text: "Good news", x: 440, y: 160, fontHeight: 16 },
      { text: `${TEXT}\n\n${TEXT}`, x: 440, y: 185, width: 110 },
    ]);

    const blocks = buildBlocks([
      firstPage,
      createParsedPage([{ text: "Last words.", x: 40, y: 150 }]),
    ]);

    expect(describeBlock(blocks, "Last words").headings).toEqual(["Hospital"]);
  });
});

describe("side-by-side panels", () => {
  const createPanels = (left: string, right: string) =>
    createParsedPage([
      { text: left, x: 40, y: 150, width: 240 },
      { text: right, x: 310, y: 150, width: 240 },
    ]);
  const firstPage = createPanels(
    `**What is insured?**\n✓ ${TEXT}`,
    `**What is not insured?**\n✗ ${TEXT}`,
  );

  it("continues a section at the top of the next column", () => {
    const page = createPanels(
      `**What is insured?**\n${TEXT}`,
      `${createSentence("Theft")}\n\n**What is not insured?**\n${TEXT}`,
    );

    expect(describeBlock(buildBlocks([page]), "Theft").headings).toEqual(["What is insured?"]);
  });

  it("continues each panel on its own side of the next page", () => {
    const blocks = buildBlocks([
      firstPage,
      createPanels(createSentence("Theft"), createSentence("Rust")),
    ]);

    expect(["Theft", "Rust"].map((text) => describeBlock(blocks, text).headings)).toEqual([
      ["What is insured?"],
      ["What is not insured?"],
    ]);
  });

  it("reads on from the right column when its numbering continues on the left", () => {
    const page = createPanels(
      `**What is covered**\n${TEXT}`,
      `**What is not covered**\n1. ${TEXT}`,
    );

    const blocks = buildBlocks([page, createPanels(`2. ${createSentence("Rust")}`, `3. ${TEXT}`)]);

    expect(describeBlock(blocks, "Rust").headings).toEqual(["What is not covered"]);
  });

  it("continues the crosses on whichever side they appear", () => {
    const blocks = buildBlocks([
      firstPage,
      createPanels(`✗ ${createSentence("Rust")}`, `✗ ${TEXT}`),
    ]);

    expect(describeBlock(blocks, "Rust").headings).toEqual(["What is not insured?"]);
  });
});

describe("lists", () => {
  const NESTED_LIST = `
    We won't pay for:
    1. valuables left:
      (a) in a car;
      (b) in a tent;
    2. cash.
    Keep all receipts.
    - Take photographs.`;

  it.each([
    ["valuables", "We won't pay for:"],
    ["in a tent", "valuables left:"],
    ["cash", "We won't pay for:"],
    ["Take photographs", null],
  ])("gives %j the lead-in %j", (text, expectedLeadIn) => {
    expect(describeBlock(buildBlocks(NESTED_LIST), text).leadIn).toBe(expectedLeadIn);
  });

  it("keeps the lead-in over a page break", () => {
    const blocks = buildBlocks(
      "We won't pay for:\n1. valuables left:\n  (a) in a car;\n---\n(b) in a tent;",
    );

    expect(describeBlock(blocks, "in a tent").leadIn).toBe("valuables left:");
  });

  it("ends a list at a heading", () => {
    const blocks = buildBlocks("We won't pay for:\n- cash\n## Extras\n- Golf clubs");

    expect(describeBlock(blocks, "Golf").leadIn).toBeNull();
  });

  it("keeps unevenly indented ticks on one level", () => {
    const blocks = buildBlocks("✓ Theft of your cycle.\n  ✓ Hire of a replacement.");

    expect(describeBlock(blocks, "Hire").leadIn).toBeNull();
  });

  it("returns to a numbered list after the exclusions of one item", () => {
    const blocks = buildBlocks(
      "## Extras\n1. We pay for lost keys.\n**What is not covered**\n- Spare keys.\n2. We pay for spoiled food.",
    );

    expect(describeBlock(blocks, "We pay for spoiled").headings).toEqual(["Extras"]);
  });
});

describe("broken sentences", () => {
  it.each([
    ["We pay for damage", "caused by a storm.", "We pay for damage"],
    ["We pay for damage to the", "Insured Vehicle.", "We pay for damage to the"],
    ["We pay for damage.", "Keep all receipts.", null],
  ])("after %j and a page break, links %j to %j", (first, second, expectedText) => {
    expect(describeBlock(buildBlocks(`${first}\n---\n${second}`), second).continues).toBe(
      expectedText,
    );
  });
});
