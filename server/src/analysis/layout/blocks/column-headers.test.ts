import { describe, expect, it } from "vitest";
import {
  buildBlocks,
  buildPageBlocks,
  createGrid,
  describeBlock,
  getRowTexts,
} from "../../../../test/layout-blocks.ts";
import { createVerticalRule } from "../../../../test/parsed-pages.ts";

describe("column headers", () => {
  it.each([
    ["bold", "**Item** | **Silver** | **Gold**"],
    ["plain", "Item | Silver | Gold"],
  ])("links cells to a %s header row", (_name, header) => {
    const blocks = buildBlocks(`${header}\nBaggage | £900 | £2,000`);

    expect(describeBlock(blocks, "Baggage").columnHeaders).toEqual([
      ["Item"],
      ["Silver"],
      ["Gold"],
    ]);
  });

  it.each(["Benefit | Limit", "Cover | Sum insured", "Description | This year"])(
    "knows the two plain headers %j",
    (header) => {
      expect(buildBlocks(`${header}\nBaggage | £900`)[0]).toMatchObject({ isHeaderRow: true });
    },
  );

  it.each([
    "Policyholder | Ann Reed",
    "**Name:** | **Phone:**",
    "**Fire** | ✓ **Market value**",
    "**Buildings** | **See your schedule**",
  ])("takes %j for an ordinary row", (row) => {
    expect(buildBlocks(`${row}\nExcess | £100`)[0]).toMatchObject({ isHeaderRow: false });
  });

  it("keeps a row of answers below a bold label as an ordinary row", () => {
    const blocks = buildBlocks(
      "Scans | 10% | 30%\n**Eye tests** | Not covered | Not covered\nGlasses | 10% | 30%",
    );

    expect(describeBlock(blocks, "Eye tests")).toMatchObject({ isHeaderRow: false });
  });

  it("leaves the labels without a header when the corner cell is empty", () => {
    const blocks = buildBlocks(" | Last year | This year\nPrice | £200 | £240");

    expect(describeBlock(blocks, "Price").columnHeaders).toEqual([
      [],
      ["Last year"],
      ["This year"],
    ]);
  });

  it("carries the headers over a page break", () => {
    const blocks = buildBlocks(
      "**Item** | **Silver** | **Gold**\nBaggage | £900 | £2,000\n---\nMoney | £100 | £300",
    );

    expect(describeBlock(blocks, "Money").columnHeaders).toEqual([["Item"], ["Silver"], ["Gold"]]);
  });

  it("drops the headers at the next title", () => {
    const blocks = buildBlocks(
      "**Item** | **Last year**\nPrice | £200\n## Excesses\nStandard | £100",
    );

    expect(describeBlock(blocks, "Standard").columnHeaders).toEqual([[], []]);
  });

  it("drops the headers at a table with other columns", () => {
    const blocks = buildBlocks(
      "**Item** | **Last year** | **This year**\nPrice | £200 | £240\nExcess | £100",
    );

    expect(describeBlock(blocks, "Excess").columnHeaders).toEqual([[], []]);
  });

  it("gives a merged cell the headers of all its columns", () => {
    const texts = [
      ...createGrid(
        [
          ["**Item**", "**Silver**", "**Gold**"],
          ["Money", "£100", "£300"],
        ],
        [40, 230, 430],
      ),
      ...createGrid([["Medical", "Unlimited"]], [40, 325], 240),
    ];
    const borders = [150, 545].map((x) => createVerticalRule(x, 195, 60));

    expect(describeBlock(buildPageBlocks(texts, borders), "Medical").columnHeaders[1]).toEqual([
      "Silver",
      "Gold",
    ]);
  });

  it("names the group of a header that repeats", () => {
    const blocks = buildPageBlocks([
      ...createGrid([["**Item**", "**Silver**", "**Gold**"]], [40, 230, 430]),
      ...createGrid(
        [
          ["", "**Single**", "**Family**", "**Single**", "**Family**"],
          ["Money", "£100", "£200", "£300", "£600"],
        ],
        [40, 200, 260, 400, 460],
        220,
      ),
    ]);

    expect(describeBlock(blocks, "Money").columnHeaders.at(-1)).toEqual(["Gold", "Family"]);
  });

  it("starts a row at its label, after a column of section numbers", () => {
    expect(getRowTexts(buildBlocks("II | Dental care | £350"))).toEqual([["Dental care", "£350"]]);
  });
});
