import { describe, expect, it } from "vitest";
import type { WordPosition } from "./layout.types.ts";
import { getHighlightBoxes, sliceSpan } from "./spans.ts";

describe("sliceSpan", () => {
  const span = { documentId: "a", page: 2, startOffset: 10, endOffset: 24, text: "Fire and theft" };

  it("returns offsets into the page text", () => {
    expect(sliceSpan(span, 5, 8)).toEqual({ ...span, startOffset: 15, endOffset: 18, text: "and" });
  });

  it("clamps the offsets to the span", () => {
    expect(sliceSpan(span, -3, 99)).toEqual(span);
  });
});

describe("getHighlightBoxes", () => {
  const words: WordPosition[] = [
    [0, 4, 10, 20, 20, 10],
    [5, 8, 35, 20, 15, 10],
    [9, 14, 10, 32, 25, 10],
    [15, 20, 90, 44, 25, 10],
  ];
  const page = { width: 100, height: 200, words };

  it("returns one box per line, in fractions of the page", () => {
    expect(getHighlightBoxes(page, { startOffset: 0, endOffset: 14 })).toEqual([
      { x: 0.1, y: 0.1, width: 0.4, height: 0.05 },
      { x: 0.1, y: 0.16, width: 0.25, height: 0.05 },
    ]);
  });

  it("highlights the whole of a word that the range cuts", () => {
    expect(getHighlightBoxes(page, { startOffset: 6, endOffset: 7 })).toEqual([
      { x: 0.35, y: 0.1, width: 0.15, height: 0.05 },
    ]);
  });

  it("ends a box at the edge of the page", () => {
    expect(getHighlightBoxes(page, { startOffset: 15, endOffset: 20 })).toMatchObject([
      { x: 0.9, width: 0.1 },
    ]);
  });

  it("returns no box for an empty range", () => {
    expect(getHighlightBoxes(page, { startOffset: 2, endOffset: 2 })).toEqual([]);
  });
});
