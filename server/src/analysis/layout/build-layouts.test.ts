import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { describeBlock } from "../../../test/layout-blocks.ts";
import { createParsedDocument, createParsedPage } from "../../../test/parsed-pages.ts";
import { buildLayouts } from "./build-layouts.ts";

const PROPERTY_OPTIONS = { seed: 3, numRuns: 100 };

function createPhoto(documentId: string, markup: string) {
  return createParsedDocument(markup, { documentId, mimeType: "image/jpeg" });
}

const wordArbitrary = fc.constantFrom(
  "Fire",
  "theft",
  "damage.",
  "Limit:",
  "£250",
  "1.",
  "(a)",
  "•",
  "✓",
  "of",
  "What is covered",
  "What is not covered",
  "Section 2",
  "保障",
);
const textArbitrary = fc.record({
  text: fc.array(wordArbitrary, { minLength: 1, maxLength: 12 }).map((words) => words.join(" ")),
  x: fc.constantFrom(40, 64, 200, 320, 450),
  y: fc.integer({ min: 0, max: 60 }).map((lineIndex) => lineIndex * 13),
  width: fc.constantFrom(100, 240, 500),
  fontHeight: fc.constantFrom(8, 10, 10, 16),
  isBold: fc.boolean(),
});
const shapeArbitrary = fc.record({
  kind: fc.constantFrom("rule", "panel"),
  x: fc.nat(500),
  y: fc.nat(800),
  width: fc.nat(500),
  height: fc.nat(200),
  color: fc.constant(null),
});
const documentArbitrary = fc
  .array(
    fc.tuple(fc.array(textArbitrary, { maxLength: 50, size: "max" }), fc.array(shapeArbitrary)),
    { minLength: 1, maxLength: 3 },
  )
  .map((pages) =>
    createParsedDocument(pages.map(([texts, shapes]) => createParsedPage(texts, { shapes }))),
  );

describe("buildLayouts", { timeout: 30_000 }, () => {
  it("gives each PDF and each run of photos one layout", () => {
    const pdf = createParsedDocument("Schedule", { documentId: "pdf" });

    const layouts = buildLayouts([
      createPhoto("a", "One"),
      createPhoto("b", "Two"),
      pdf,
      createPhoto("c", "Three"),
    ]);

    expect(layouts.map((layout) => layout.pages.map((page) => page.documentId))).toEqual([
      ["a", "b"],
      ["pdf"],
      ["c"],
    ]);
  });

  it("continues a section on the next photo", () => {
    const [layout] = buildLayouts([
      createPhoto("a", "## What is not covered\n- War"),
      createPhoto("b", "- Wear and tear"),
    ]);

    expect(describeBlock(layout.blocks, "Wear and tear").headings).toEqual(["What is not covered"]);
  });

  it("returns an empty text for a blank page", () => {
    const [layout] = buildLayouts([createParsedDocument([createParsedPage([])])]);

    expect(layout).toMatchObject({ pages: [{ text: "", words: [] }], blocks: [] });
  });

  it("makes every span a slice of its page's text", () => {
    const property = fc.property(documentArbitrary, (document) => {
      const [{ pages, blocks }] = buildLayouts([document]);

      const spans = blocks.flatMap((block) => [
        block.span,
        ...(block.boldPrefix ? [block.boldPrefix] : []),
        ...(block.kind === "table_row"
          ? block.cells.flatMap((cell) => [cell.span, ...cell.columnHeaders])
          : []),
      ]);
      const slices = spans.map((span) =>
        pages[span.page - 1].text.slice(span.startOffset, span.endOffset),
      );
      expect(spans.map((span) => span.text)).toEqual(slices);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it("neither loses nor repeats a word", () => {
    const property = fc.property(documentArbitrary, (document) => {
      const [{ pages }] = buildLayouts([document]);

      const wordsByPage = pages.map(({ text, words }) =>
        words.map(([start, end]) => text.slice(start, end)).sort(),
      );
      expect(wordsByPage).toEqual(
        document.pages.map(({ words }) => words.map((word) => word.text).sort()),
      );
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it("links a block only to earlier blocks", () => {
    const property = fc.property(documentArbitrary, (document) => {
      const [{ blocks }] = buildLayouts([document]);

      const forwardLinks = blocks.flatMap((block) =>
        [
          ...block.headingIndexes,
          block.continuesIndex,
          block.rowHeaderIndex,
          block.kind === "list_item" ? block.leadInIndex : null,
        ].filter((index) => index !== null && index >= block.index),
      );
      expect(forwardLinks).toEqual([]);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
