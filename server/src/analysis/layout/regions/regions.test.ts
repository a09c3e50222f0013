import { describe, expect, it } from "vitest";
import {
  buildBlocks,
  buildPageBlocks,
  createGrid,
  createSentence,
  getContentTexts,
} from "../../../../test/layout-blocks.ts";
import { createParsedPage } from "../../../../test/parsed-pages.ts";

function createColumn(subjects: string[], x: number, width: number, y = 200) {
  return { text: subjects.map(createSentence).join("\n\n"), x, y, width };
}

describe("columns", () => {
  it.each([2, 3, 4])("reads %i columns one after the other", (columnCount) => {
    const pitch = 520 / columnCount;
    const subjectsByColumn = [
      ["Fire", "Smoke"],
      ["Theft", "Riot"],
      ["Flood", "Storm"],
      ["Frost", "Hail"],
    ].slice(0, columnCount);

    const blocks = buildPageBlocks(
      subjectsByColumn.map((subjects, index) =>
        createColumn(subjects, 40 + index * pitch, pitch - 12),
      ),
    );

    expect(getContentTexts(blocks)).toEqual(subjectsByColumn.flat().map(createSentence));
  });

  it("reads full-width text before and after the columns between", () => {
    const blocks = buildPageBlocks([
      createColumn(["Fire"], 40, 515, 150),
      createColumn(["Theft"], 40, 240),
      createColumn(["Flood"], 310, 240),
      createColumn(["Frost"], 40, 515, 300),
    ]);

    expect(getContentTexts(blocks)).toEqual(
      ["Fire", "Theft", "Flood", "Frost"].map(createSentence),
    );
  });

  it("keeps the table on one page of a spread apart from the text on the other", () => {
    const table = createGrid(
      [
        ["Baggage", "£900"],
        ["Money", "£200"],
        ["Delay", "£50"],
      ],
      [40, 300],
    );

    const blocks = buildBlocks([
      createParsedPage([...table, createColumn(["Fire"], 640, 200)], { width: 1190 }),
    ]);

    expect(getContentTexts(blocks)).toEqual([
      "Baggage £900",
      "Money £200",
      "Delay £50",
      createSentence("Fire"),
    ]);
  });

  it("reads two short bullet lists one after the other", () => {
    const blocks = buildPageBlocks(
      createGrid(
        [
          ["• Golf", "• Rowing"],
          ["• Hiking", "• Tennis"],
        ],
        [40, 300],
        200,
        12,
      ),
    );

    expect(getContentTexts(blocks)).toEqual(["Golf", "Hiking", "Rowing", "Tennis"]);
  });

  it("reads a list of ticks and a list of crosses with amounts one after the other", () => {
    const rows = [
      ["✓ Valves", "✗ Worn tyres"],
      ["✓ Balancing", "✗ The first £10"],
      ["✓ Fitting", "✗ Taxis"],
    ];

    const blocks = buildPageBlocks(createGrid(rows, [40, 300], 200, 14));

    expect(getContentTexts(blocks).slice(0, 3)).toEqual(["Valves", "Balancing", "Fitting"]);
  });

  it("keeps a justified line with wide spaces in its paragraph", () => {
    const blocks = buildPageBlocks([
      { text: "Any", x: 40, y: 200 },
      { text: "Named", x: 110, y: 200 },
      { text: "Person's", x: 204, y: 200 },
      { text: "misrepresentation invalidates the contract", x: 40, y: 212 },
    ]);

    expect(getContentTexts(blocks)).toEqual([
      "Any Named Person's misrepresentation invalidates the contract",
    ]);
  });
});
