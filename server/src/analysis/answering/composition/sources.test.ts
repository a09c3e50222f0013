import { expect, it } from "vitest";
import { removeRepeatedSources } from "./sources.ts";

const PAGE_TEXT = "Driver Compulsory Voluntary\nAny driver £150 £100";

function createSpan(text) {
  const startOffset = PAGE_TEXT.indexOf(text);
  return {
    documentId: "schedule",
    page: 1,
    startOffset,
    endOffset: startOffset + text.length,
    text,
  };
}

function createCellSource(text, header) {
  return {
    role: "excess",
    quote: { ...createSpan(text), context: [{ ...createSpan(header), role: "table_header" }] },
  };
}

it("shows two cells of a row as one quote under both their headers", () => {
  const sources = [
    createCellSource("Any driver £150", "Compulsory"),
    createCellSource("Any driver £150 £100", "Voluntary"),
  ];

  expect(removeRepeatedSources(sources)).toMatchObject([
    {
      quote: {
        text: "Any driver £150 £100",
        context: [{ text: "Compulsory" }, { text: "Voluntary" }],
      },
    },
  ]);
});
