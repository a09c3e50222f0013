import { describe, expect, it } from "vitest";
import { buildPageBlocks, createGrid, getRowTexts } from "../../../../test/layout-blocks.ts";
import { createHorizontalRule, createVerticalRule } from "../../../../test/parsed-pages.ts";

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

  it("keeps a last row whose value is centred beside a label of two lines", () => {
    const texts = [
      ...createGrid(
        [
          ["Cameras", "£900"],
          ["Tools", "£200"],
        ],
        [40, 300],
        200,
        30,
      ),
      { text: "Watches and rings", x: 40, y: 259 },
      { text: "(but not coins)", x: 40, y: 275 },
      { text: "£600", x: 300, y: 267 },
    ];

    const blocks = buildPageBlocks(texts, createRules([196, 226, 256, 290]));

    expect(getRowTexts(blocks).at(-1)).toEqual(["Watches and rings (but not coins)", "£600"]);
  });

  it("ignores the fragments of a faint rule, which run under no whole column", () => {
    const rows = [
      ["**Dental treatment**", "Check-ups and crowns"],
      ["**Optical treatment**", "Lenses and repairs"],
    ];
    const fragments = [196, 236].map((y) => createHorizontalRule(100, y, 160));

    const blocks = buildPageBlocks(createGrid(rows, [40, 250]), fragments);

    expect(getRowTexts(blocks)).toHaveLength(2);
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
