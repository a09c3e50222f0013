import { describe, expect, it } from "vitest";
import {
  buildBlocks,
  buildPageBlocks,
  createGrid,
  createSentence,
  describeBlock,
  getContentTexts,
} from "../../../../test/layout-blocks.ts";
import { createHorizontalRule, createParsedPage } from "../../../../test/parsed-pages.ts";

const COLUMN_XS = [40, 300];
const PAIRED_HEADER = ["**What is insured**", "**What is not insured**"];
const STORM_ROW = ["1. Storm.", "Damage:\n• to fences;\n• by frost."];
const THEFT_ROW = ["2. Theft.", "Theft by a lodger."];

function createRuledPage(rows: string[][], columnXs = COLUMN_XS) {
  const shapes = [...rows, []].map((_row, index) =>
    createHorizontalRule(35, 195 + index * 45, 520),
  );
  return createParsedPage(createGrid(rows, columnXs, 200, 45), { shapes });
}

describe("paired tables", () => {
  const pairedPage = createRuledPage([PAIRED_HEADER, STORM_ROW, THEFT_ROW]);

  it("reads each peril directly before its exclusions", () => {
    expect(getContentTexts(buildBlocks([pairedPage])).slice(2)).toEqual([
      "Storm.",
      "Damage:",
      "to fences;",
      "by frost.",
      "Theft.",
      "Theft by a lodger.",
    ]);
  });

  it.each([
    ["Theft.", "What is insured"],
    ["by frost", "What is not insured"],
  ])("puts %j under %j", (text, expectedHeading) => {
    expect(describeBlock(buildBlocks([pairedPage]), text).headings).toEqual([expectedHeading]);
  });

  it("links an exclusion to the peril beside it", () => {
    expect(describeBlock(buildBlocks([pairedPage]), "by frost").rowHeader).toBe("Storm.");
  });

  it("keeps the headings on a next page without a header", () => {
    const blocks = buildBlocks([
      pairedPage,
      createRuledPage([["3. Flood.", "Rising groundwater."]]),
    ]);

    expect(describeBlock(blocks, "Flood.").headings).toEqual(["What is insured"]);
  });

  it("continues a cell below the repeated header", () => {
    const blocks = buildBlocks([
      createRuledPage([PAIRED_HEADER, STORM_ROW]),
      createRuledPage([PAIRED_HEADER, ["", "• to gates."], THEFT_ROW]),
    ]);

    expect(describeBlock(blocks, "to gates")).toMatchObject({
      leadIn: "Damage:",
      rowHeader: "Storm.",
    });
  });

  it("puts the event in a first column above both headings", () => {
    const rows = [
      ["**Event**", "**We cover**", "**We don't cover**"],
      ["Fire", "Damage by flames.", "Scorching."],
    ];

    const blocks = buildBlocks([createRuledPage(rows, [40, 150, 350])]);

    expect(describeBlock(blocks, "Scorching").headings).toEqual(["Fire", "We don't cover"]);
  });

  it("starts new columns at each pair of headings when nothing is ruled", () => {
    const createSection = (title: string, subjects: string[], y: number) => [
      { text: title, x: 40, y, fontHeight: 14, isBold: true },
      ...subjects.map((subject, index) => ({
        text: `${PAIRED_HEADER[index]}\n${createSentence(subject)}`,
        x: COLUMN_XS[index],
        y: y + 22,
        width: 230,
      })),
    ];

    const blocks = buildPageBlocks([
      ...createSection("Baggage", ["Loss", "Wear"], 150),
      ...createSection("Money", ["Cash", "Fraud"], 270),
    ]);

    expect(["Wear", "Cash"].map((text) => describeBlock(blocks, text).headings)).toEqual([
      ["Baggage", "What is not insured"],
      ["Money", "What is insured"],
    ]);
  });
});

describe("rows with running text", () => {
  const strokeRow = ["Stroke", "We don't pay for:\n• a brief attack;\n• a migraine."];

  it("turns the label beside a list into its heading", () => {
    const blocks = buildBlocks([createRuledPage([strokeRow, ["Coma", "Four days or more."]])]);

    expect(describeBlock(blocks, "a migraine")).toMatchObject({
      headings: ["Stroke"],
      leadIn: "We don't pay for:",
    });
  });

  it("closes a row's heading at the end of the row", () => {
    const blocks = buildBlocks([createRuledPage([strokeRow, ["Coma", "Four days or more."]])]);

    expect(describeBlock(blocks, "Coma").headings).toEqual([]);
  });

  it("reads margin headings above the text beside them", () => {
    const rows = [
      ["**We cover**", createSentence("Fire")],
      ["**We don't cover**", createSentence("Rust")],
    ];

    const blocks = buildPageBlocks(createGrid(rows, [40, 160], 200, 50));

    expect(describeBlock(blocks, "Rust").headings).toEqual(["We don't cover"]);
  });

  it("moves a note that is too long to quote out of its row", () => {
    const note = ["Fire", "Theft", "Flood", "Frost"].map(createSentence).join(" ");

    const blocks = buildBlocks(`Contents | £5,000 | ${note}`);

    expect(describeBlock(blocks, "Fire").rowHeader).toBe("Contents £5,000");
  });

  it("reads a title beside a brand name as two headings", () => {
    const blocks = buildPageBlocks([
      { text: "Policy schedule", x: 40, y: 120, fontHeight: 18 },
      { text: "Harbour", x: 420, y: 120, fontHeight: 20 },
      { text: createSentence("Fire"), x: 40, y: 200 },
    ]);

    expect(blocks.map((block) => block.kind)).toEqual(["heading", "heading", "paragraph"]);
  });
});
