import { describe, expect, it } from "vitest";
import {
  buildBlocks,
  createGrid,
  describeBlock,
  getContentTexts,
  getRowTexts,
} from "../../../../test/layout-blocks.ts";
import { createParsedPage } from "../../../../test/parsed-pages.ts";

const TITLES = ["Definitions", "Baggage", "Money", "Exclusions", "Complaints"];
const PAGE_NUMBERS = ["2", "4", "5", "7", "9"];

function buildBooklet(rows: string[][], columnXs: number[]) {
  const blankPages = Array.from({ length: 9 }, () => createParsedPage([]));
  return buildBlocks([createParsedPage(createGrid(rows, columnXs)), ...blankPages]);
}

describe("navigation", () => {
  it("leaves out contents entries that end in a page number", () => {
    const rows = TITLES.map((title, index) => [title, PAGE_NUMBERS[index]]);

    expect(getContentTexts(buildBooklet(rows, [40, 400]))).toEqual([]);
  });

  it("leaves out contents entries that start with a page number", () => {
    const rows = TITLES.map((title, index) => [PAGE_NUMBERS[index], title]);

    expect(getContentTexts(buildBooklet(rows, [40, 65]))).toEqual([]);
  });

  it("keeps a list with consecutive numbers", () => {
    const rows = TITLES.map((title, index) => [`${index + 1}`, title]);

    expect(getContentTexts(buildBooklet(rows, [40, 65]))).toEqual(TITLES);
  });

  it("keeps a table of ascending limits", () => {
    const rows = TITLES.map((title, index) => [title, `${(index + 1) * 100}`]);

    expect(getRowTexts(buildBooklet(rows, [40, 400]))).toEqual(rows);
  });

  it.each(["Baggage continued", "Baggage (cont'd)"])(
    "keeps the exclusions open below %j",
    (title) => {
      const blocks = buildBlocks(
        `## Baggage\n### What is not covered\n- Cash in a bag\n---\n## ${title}\n- Stamps in an album`,
      );

      expect(describeBlock(blocks, "Stamps").headings).toEqual(["Baggage", "What is not covered"]);
    },
  );
});
