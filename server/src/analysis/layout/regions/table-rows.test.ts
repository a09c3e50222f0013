import { describe, expect, it } from "vitest";
import { buildPageBlocks, createGrid, getRowTexts } from "../../../../test/layout-blocks.ts";

describe("tables without rules", () => {
  it.each([
    [
      "amounts",
      [
        ["Baggage and personal items", "£900"],
        ["Money", "£200"],
        ["Delay", "£50"],
      ],
    ],
    [
      "labels with colons",
      [
        ["Name:", "Ann Reed"],
        ["Town:", "Exeter"],
        ["Vehicle:", "Corvane Tern"],
      ],
    ],
    [
      "labels that end in a preposition",
      [
        ["Cover from", "2 April 2025"],
        ["Cover to", "1 April 2026"],
      ],
    ],
    [
      "values that start with the colon",
      [
        ["Insured", ": Ann Reed"],
        ["Driver", ": Tom Reed"],
        ["Use", ": Social"],
      ],
    ],
  ])("splits tightly set rows of %s", (_name, rows) => {
    expect(getRowTexts(buildPageBlocks(createGrid(rows, [40, 250], 200, 12)))).toEqual(rows);
  });

  it.each([
    [
      "a limit in lowercase",
      [
        ["Collision damage", "Cash value", "$521"],
        ["Rental car", "up to $40 a day", "$31"],
      ],
    ],
    [
      "its colon and fewer cells",
      [
        ["Insured name", ": Ann Reed", "New business"],
        ["Start date", ": 2 April 2025"],
      ],
    ],
    [
      "a label in lowercase",
      [
        ["start_date:", "2025-04-02"],
        ["end_date:", "2026-04-01"],
      ],
    ],
  ])("starts a new row at an entry with %s", (_name, rows) => {
    expect(getRowTexts(buildPageBlocks(createGrid(rows, [40, 200, 400], 200, 12)))).toEqual(rows);
  });

  it("keeps wrapped cells in their row", () => {
    const rows = [
      ["Delayed departure of\nyour flight", "£20 a day\nup to £200"],
      ["Money", "£300"],
    ];

    expect(getRowTexts(buildPageBlocks(createGrid(rows, [40, 250], 200, 24)))).toEqual([
      ["Delayed departure of your flight", "£20 a day up to £200"],
      ["Money", "£300"],
    ]);
  });

  it.each([
    "Dental care ................ £350",
    "Dental care................£350",
    "Dental care . . . . . . . . £350",
  ])("reads the leader in %j as a row", (text) => {
    expect(getRowTexts(buildPageBlocks([{ text, x: 40, y: 200 }]))).toEqual([
      ["Dental care", "£350"],
    ]);
  });

  it("keeps values with their labels across a column that is mostly empty", () => {
    const rows = [
      ["Damage", "", "£250"],
      ["Fire", "", "£100"],
      ["Theft", "", "£150"],
      ["Glass", "Repair", ""],
    ];

    expect(getRowTexts(buildPageBlocks(createGrid(rows, [40, 200, 400])))[0]).toEqual([
      "Damage",
      "£250",
    ]);
  });

  it("keeps a title and a closing note out of the rows", () => {
    const rows = [
      ["Annual price", "£486"],
      ["Monthly price", "£45"],
    ];

    const blocks = buildPageBlocks([
      { text: "Your price", x: 40, y: 182, fontHeight: 13, isBold: true },
      ...createGrid(rows, [40, 300]),
      { text: "Prices include tax.", x: 40, y: 245 },
    ]);

    expect(getRowTexts(blocks)).toEqual(rows);
  });

  it("separates two lists of labels and values that stand side by side", () => {
    const rows = [
      ["Keys", "£300", "Audio", "£500"],
      ["Hotel", "£150", "Seats", "£100"],
      ["Taxi", "£50", "Tools", "£80"],
    ];

    const blocks = buildPageBlocks(createGrid(rows, [40, 150, 300, 410]));

    expect(getRowTexts(blocks).map(([label]) => label)).toEqual([
      "Keys",
      "Hotel",
      "Taxi",
      "Audio",
      "Seats",
      "Tools",
    ]);
  });

  it("pairs each defined term with its wrapped meaning", () => {
    const rows = [
      ["**Home**", "the house at the address that\nyour schedule shows."],
      ["**Trip**", "a journey that starts and\nends at your home."],
    ];

    const blocks = buildPageBlocks(createGrid(rows, [40, 150], 200, 28));

    expect(getRowTexts(blocks).map(([term]) => term)).toEqual(["Home", "Trip"]);
  });
});
