import type { Box, Span } from "../quote.types.ts";

/** A word's range in its page's text and its box in whole points, as a tuple to keep storage small. */
export type WordPosition = [
  startOffset: number,
  endOffset: number,
  x: number,
  y: number,
  width: number,
  height: number,
];

/** A page's blocks in reading order, one per line. Words and cells are joined by one space. */
export interface PageText {
  documentId: string;
  page: number;
  width: number;
  height: number;
  text: string;
  words: WordPosition[];
}

interface BlockBase {
  /** Index in `DocumentLayout.blocks`. */
  index: number;
  /** Excludes the marker or number of a list item, heading or row. */
  span: Span;
  box: Box;
  fontHeight: number;
  /** The bold words that open the block: a run-in heading, a label or a defined term. */
  boldPrefix: Span | null;
  /** Indexes of the headings that this block is under, outermost first. */
  headingIndexes: number[];
  /** Index of the block whose unfinished sentence this one completes after a column or page break. */
  continuesIndex: number | null;
  /**
   * In a table whose cells hold running text: index of the first block of this row's first cell,
   * such as the peril that an exclusion stands beside. Null in that cell and outside such tables.
   */
  rowHeaderIndex: number | null;
}

interface HeadingBlock extends BlockBase {
  kind: "heading";
}

interface ParagraphBlock extends BlockBase {
  kind: "paragraph";
}

export type ListMarker = "bullet" | "number" | "tick" | "cross" | "warning";

interface ListItemBlock extends BlockBase {
  kind: "list_item";
  marker: ListMarker;
  /** Index of the paragraph or outer list item that introduces this item. */
  leadInIndex: number | null;
}

export interface TableCell {
  /** Excludes the mark, so it is empty when the cell holds only that. The row's span has "✓" or "✗". */
  span: Span;
  box: Box;
  mark: "tick" | "cross" | null;
  /**
   * The headers of the columns that the cell spans: several for a merged cell, none without a
   * header row. A header that repeats across the table follows that of its group ("Plan A", "Family").
   */
  columnHeaders: Span[];
}

/** A table row, a label with its value beside it, or a line with dot leaders. The first cell is the row header. */
export interface TableRowBlock extends BlockBase {
  kind: "table_row";
  isHeaderRow: boolean;
  cells: TableCell[];
}

/** A running header or footer, a page number, a contents entry or a translation. It is in no clause. */
interface BoilerplateBlock extends BlockBase {
  kind: "boilerplate";
}

export type Block =
  HeadingBlock | ParagraphBlock | ListItemBlock | TableRowBlock | BoilerplateBlock;

/** One PDF, or a run of consecutive photos, which read as the pages of one document. */
export interface DocumentLayout {
  pages: PageText[];
  blocks: Block[];
}
