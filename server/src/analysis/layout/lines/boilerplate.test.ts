import { describe, expect, it } from "vitest";
import {
  buildBlocks,
  buildPageBlocks,
  createGrid,
  createSentence,
  getContentTexts,
  getRowTexts,
} from "../../../../test/layout-blocks.ts";
import { createParsedPage } from "../../../../test/parsed-pages.ts";

const SUBJECTS = ["Fire", "Theft", "Flood"];

function buildBooklet(
  createMarginTexts: (page: number) => { text: string; x: number; y: number }[],
) {
  return buildBlocks(
    SUBJECTS.map((subject, index) =>
      createParsedPage([
        { text: createSentence(subject), x: 40, y: 200 },
        ...createMarginTexts(index + 1),
      ]),
    ),
  );
}

describe("boilerplate", () => {
  it.each([
    ["a running footer", (page: number) => `Harbour Mutual home policy | ${page}`],
    ["a page number", (page: number) => `${page}`],
    ["a page count", (page: number) => `Page ${page} of 3`],
    ["a page count after OCR", (page: number) => `Page ${page}0f 3`],
    ["a form code", () => "HM 04 22"],
    ["a page turn note", () => "Continued on back"],
  ])("leaves %s out of the content", (_name, createText) => {
    const blocks = buildBooklet((page) => [{ text: createText(page), x: 40, y: 810 }]);

    expect(getContentTexts(blocks)).toEqual(SUBJECTS.map(createSentence));
  });

  it("keeps a running header as content on the first page only", () => {
    const blocks = buildBooklet(() => [{ text: "Policy number: HM-2044", x: 40, y: 30 }]);

    const headers = blocks.filter((block) => block.span.text.startsWith("Policy number"));
    expect(headers.map((block) => block.kind)).toEqual(["paragraph", "boilerplate", "boilerplate"]);
  });

  it("keeps an exclusions heading that tops every page", () => {
    const blocks = buildBooklet(() => [{ text: "**What is not covered**", x: 40, y: 60 }]);

    expect(blocks.filter((block) => block.kind === "heading")).toHaveLength(3);
  });

  it("keeps a table header that tops every page", () => {
    const blocks = buildBooklet(() =>
      createGrid([["Benefit", "Silver", "Platinum"]], [40, 250, 400], 60),
    );

    expect(getRowTexts(blocks)).toHaveLength(3);
  });

  it("keeps a limit in the last row of a page", () => {
    const blocks = buildPageBlocks(createGrid([["Lost passport", "250"]], [40, 400], 780));

    expect(getRowTexts(blocks)).toEqual([["Lost passport", "250"]]);
  });

  it("leaves out a watermark that covers the text", () => {
    const blocks = buildPageBlocks([
      { text: createSentence("Fire"), x: 40, y: 200 },
      { text: "DRAFT", x: 100, y: 170, fontHeight: 80 },
    ]);

    expect(getContentTexts(blocks)).toEqual([createSentence("Fire")]);
  });
});

describe("translations", () => {
  it("joins an English sentence around a translated line", () => {
    const blocks = buildPageBlocks([
      { text: "We pay for damage that is caused\n我們賠償損失\nby a typhoon.", x: 40, y: 200 },
    ]);

    expect(getContentTexts(blocks)).toEqual(["We pay for damage that is caused by a typhoon."]);
  });

  it.each(["Frozen food 冷藏食品", "冷藏食品 Frozen food"])("keeps the English of %j", (text) => {
    expect(getContentTexts(buildPageBlocks([{ text, x: 40, y: 200 }]))).toEqual(["Frozen food"]);
  });
});
