import { describe, expect, it } from "vitest";
import {
  buildPageBlocks,
  createGrid,
  describeBlock,
  getContentTexts,
} from "../../../../test/layout-blocks.ts";
import type { Shape } from "../../parsing/parsing.types.ts";

const ITEM = { text: "Storm damage", x: 70, y: 200 };

function createMark(overrides: Partial<Shape>): Shape {
  return { kind: "mark", x: 55, y: 201, width: 8, height: 8, color: "#000000", ...overrides };
}

describe("printed markers", () => {
  it.each([
    ["✔", "Helvetica", "tick"],
    ["✘", "Helvetica", "cross"],
    ["X", "Helvetica", "cross"],
    ["!", "Helvetica", "warning"],
    ["o", "Courier", "bullet"],
    ["ü", "Wingdings-Regular", "tick"],
    ["\uF0FB", "Wingdings", "cross"],
    ["\uF0FC", "CIDFont+F3", "tick"],
    ["\uF0B7", "SymbolMT", "bullet"],
    ["P", "Wingdings2", "tick"],
    ["4", "ZapfDingbats", "tick"],
    ["8", "ZapfDingbats", "cross"],
    ["v", "", "tick"],
    ["%", "", "cross"],
    ["e", "", "bullet"],
  ])("reads %j in font %j as a %s", (text, fontName, marker) => {
    const blocks = buildPageBlocks([{ text, fontName, x: 50, y: 200 }, ITEM]);

    expect(blocks).toMatchObject([{ kind: "list_item", marker, span: { text: ITEM.text } }]);
  });

  it.each(["4", "4.", "4.2", "4.2.1", "(4)", "b)", "b]", "b.", "(iv)", "iv.", "B.", "(B)", "(f )"])(
    "reads %j as a number",
    (text) => {
      const blocks = buildPageBlocks([{ text, x: 40, y: 200 }, ITEM]);

      expect(blocks).toMatchObject([{ marker: "number", span: { text: ITEM.text } }]);
    },
  );

  it.each(["14 days to cancel", "A fire in the home", "10.00 per day"])(
    "keeps the first word of %j",
    (text) => {
      expect(getContentTexts(buildPageBlocks([{ ...ITEM, text }]))).toEqual([text]);
    },
  );

  it("detaches a bullet that touches its word", () => {
    const blocks = buildPageBlocks([{ ...ITEM, text: "•Storm damage" }]);

    expect(blocks).toMatchObject([{ marker: "bullet", span: { text: "Storm damage" } }]);
  });
});

describe("drawn markers", () => {
  it.each([
    ["a green mark", { color: "#2e9e44" }, "tick"],
    ["a red mark", { color: "#d2232a" }, "cross"],
    ["a black mark", {}, "bullet"],
    ["a small green dot", { color: "#2e9e44", width: 3, height: 3 }, "bullet"],
  ])("reads %s by its colour and size", (_name, overrides, marker) => {
    expect(buildPageBlocks([ITEM], [createMark(overrides)])).toMatchObject([{ marker }]);
  });

  it("ignores an icon beside a note", () => {
    const icon = createMark({ x: 45, y: 196, width: 18, height: 18 });

    expect(buildPageBlocks([ITEM], [icon])).toMatchObject([{ kind: "paragraph" }]);
  });

  it("makes table cells of marks that stand alone", () => {
    const texts = createGrid([["**Cover**", "**Basic**", "**Plus**"], ["Storm"]], [40, 250, 400]);
    const marks = [
      createMark({ x: 255, y: 221, color: "#d2232a" }),
      createMark({ x: 405, y: 221, color: "#2e9e44" }),
    ];

    expect(describeBlock(buildPageBlocks(texts, marks), "Storm").marks).toEqual([
      null,
      "cross",
      "tick",
    ]);
  });

  it("ignores a logo in the colour of a tick", () => {
    const logo = createMark({ x: 400, color: "#2e9e44" });

    expect(getContentTexts(buildPageBlocks([ITEM], [logo]))).toEqual([ITEM.text]);
  });
});
