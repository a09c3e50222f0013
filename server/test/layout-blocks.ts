import { buildLayouts } from "../src/analysis/layout/build-layouts.ts";
import type { Block } from "../src/analysis/layout/layout.types.ts";
import type { ParsedPage, Shape } from "../src/analysis/parsing/parsing.types.ts";
import { createParsedDocument, createParsedPage, type PositionedText } from "./parsed-pages.ts";

/** Returns the blocks of a document given as markup or as pages. */
export function buildBlocks(content: string | ParsedPage[]): Block[] {
  return buildLayouts([createParsedDocument(content)]).flatMap((layout) => layout.blocks);
}

export function buildPageBlocks(texts: PositionedText[], shapes: Shape[] = []): Block[] {
  return buildBlocks([createParsedPage(texts, { shapes })]);
}

/** Sets `rows` on a grid without rules. An empty string leaves its cell empty. */
export function createGrid(
  rows: string[][],
  columnXs: number[],
  y = 200,
  rowHeight = 20,
): PositionedText[] {
  return rows.flatMap((cells, rowIndex) =>
    cells.map((text, index) => ({ text, x: columnXs[index] ?? 0, y: y + rowIndex * rowHeight })),
  );
}

/** Returns a sentence about `subject` that wraps several times in a narrow column. */
export function createSentence(subject: string): string {
  return `${subject} is described in this sentence, which goes on for long enough to wrap over several lines of the column that holds it, in the way that the ordinary running text of a booklet does.`;
}

export function getContentTexts(blocks: Block[]): string[] {
  return blocks.filter((block) => block.kind !== "boilerplate").map((block) => block.span.text);
}

export function getRowTexts(blocks: Block[]): string[][] {
  return blocks.flatMap((block) =>
    block.kind === "table_row" ? [block.cells.map((cell) => cell.span.text)] : [],
  );
}

/** Returns the first block that starts with `textStart`, with its links resolved to their texts. */
export function describeBlock(blocks: Block[], textStart: string) {
  const block = blocks.find((candidate) => candidate.span.text.startsWith(textStart));
  if (!block) throw new Error(`No block starts with textStart "${textStart}".`);
  const getText = (index: number | null) => (index === null ? null : blocks[index]?.span.text);
  const cells = block.kind === "table_row" ? block.cells : [];
  return {
    ...block,
    headings: block.headingIndexes.map(getText),
    leadIn: getText(block.kind === "list_item" ? block.leadInIndex : null),
    continues: getText(block.continuesIndex),
    rowHeader: getText(block.rowHeaderIndex),
    marks: cells.map((cell) => cell.mark),
    columnHeaders: cells.map((cell) => cell.columnHeaders.map((header) => header.text)),
  };
}
