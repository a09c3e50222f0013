import { describe, expect, it } from "vitest";
import {
  buildBlocks,
  buildPageBlocks,
  createGrid,
  createSentence,
  getContentTexts,
  getRowTexts,
} from "../../../../test/layout-blocks.ts";
import {
  createHorizontalRule,
  createParsedPage,
  createVerticalRule,
} from "../../../../test/parsed-pages.ts";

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

describe("ruled tables", () => {
  const createRules = (ys: number[], x = 35) => ys.map((y) => createHorizontalRule(x, y, 555 - x));

  it("keeps all lines between two rules in one row", () => {
    const rows = [
      ["Dental", "Check-ups\nCrowns"],
      ["Optical\nFrames", "Lenses\nRepairs"],
      ["Physio", "Massage"],
    ];

    const blocks = buildPageBlocks(
      createGrid(rows, [40, 250], 200, 30),
      createRules([196, 226, 256, 286]),
    );

    expect(getRowTexts(blocks)[1]).toEqual(["Optical Frames", "Lenses Repairs"]);
  });

  it("splits rows that share one pair of rules", () => {
    const rows = [
      ["Baggage", "£900"],
      ["Money", "£200"],
      ["Delay", "£50"],
    ];

    const blocks = buildPageBlocks(createGrid(rows, [40, 250], 200, 12), createRules([196, 240]));

    expect(getRowTexts(blocks)).toEqual(rows);
  });

  it("splits the definitions inside one frame", () => {
    const rows = [
      ["**Home**", "your house."],
      ["**Trip**", "a journey."],
      ["**Pet**", "your dog."],
    ];

    const blocks = buildPageBlocks(createGrid(rows, [40, 150], 200, 14), createRules([196, 245]));

    expect(getRowTexts(blocks)).toHaveLength(3);
  });

  it("puts a cell that spans rows into the first of them", () => {
    const texts = [
      ...createGrid(
        [
          ["X-ray", "10%"],
          ["Scan", "20%"],
        ],
        [200, 400],
      ),
      { text: "Tests", x: 40, y: 210 },
      ...createGrid([["Visits", "Doctor", "5%"]], [40, 200, 400], 240),
    ];

    const blocks = buildPageBlocks(
      [...createGrid([["Event", "Service", "Share"]], [40, 200, 400], 180), ...texts],
      [...createRules([175, 195, 235, 255]), ...createRules([215], 190)],
    );

    expect(getRowTexts(blocks).slice(1, 3)).toEqual([
      ["Tests", "X-ray", "10%"],
      ["Scan", "20%"],
    ]);
  });

  it("splits close cells at a vertical rule", () => {
    const blocks = buildPageBlocks(createGrid([["Money", "£200"]], [40, 70]), [
      createVerticalRule(67, 195, 20),
    ]);

    expect(getRowTexts(blocks)).toEqual([["Money", "£200"]]);
  });
});

describe("table titles", () => {
  it("keeps a title out of the first row when only the rows have a rule below them", () => {
    const title = { text: "Your excesses", x: 40, y: 244, fontHeight: 13, isBold: true };
    const car = createGrid(
      [
        ["Registration", "AB12 CDE"],
        ["Named driver", "Sam Reed"],
      ],
      [46, 300],
    );
    const excesses = createGrid(
      [
        ["Compulsory excess", "£150"],
        ["Voluntary excess", "£200"],
      ],
      [46, 300],
      266,
    );
    const rules = [215, 235, 281, 301].map((y) => createHorizontalRule(40, y, 515));

    const blocks = buildPageBlocks([...car, title, ...excesses], rules);

    expect(getRowTexts(blocks)).toContainEqual(["Compulsory excess", "£150"]);
  });
});
