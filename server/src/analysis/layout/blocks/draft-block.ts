import type { Box } from "../../quote.types.ts";
import { getBoundingBox } from "../geometry.ts";
import type { Block } from "../layout.types.ts";
import type { Marker } from "../lines/marker.ts";
import { joinLineTexts, type TextLine } from "../lines/text-line.ts";

export interface DraftCell {
  /** The lines before those on one baseline were joined. */
  fragments: TextLine[];
  lines: TextLine[];
  text: string;
  /** Reaches to the cell's drawn borders, where it has them. */
  box: Box;
  columnHeaders: DraftCell[];
}

/** A table cell that holds running text, and the row and column headings that it is under. */
export interface CellScope {
  headings: DraftBlock[];
  rowHeader: DraftBlock | null;
}

/** A block before its page's text exists. Successive passes fill in its links to other blocks. */
export interface DraftBlock {
  kind: Block["kind"];
  pageIndex: number;
  lines: TextLine[];
  text: string;
  box: Box;
  fontHeight: number;
  marker: Marker | null;
  /** The column of text that holds the block: the same object for all blocks of that column. */
  column: Box;
  cells: DraftCell[];
  isHeaderRow: boolean;
  scope: CellScope | null;
  headings: DraftBlock[];
  leadIn: DraftBlock | null;
  continues: DraftBlock | null;
}

export function createDraftBlock(
  kind: Block["kind"],
  lines: TextLine[],
  pageIndex: number,
  column?: Box,
): DraftBlock {
  const box = getBoundingBox(lines);
  return {
    kind,
    pageIndex,
    lines,
    text: joinLineTexts(lines),
    box,
    fontHeight: lines[0]?.fontHeight ?? 0,
    marker: lines[0]?.marker ?? null,
    column: column ?? box,
    cells: [],
    isHeaderRow: false,
    scope: null,
    headings: [],
    leadIn: null,
    continues: null,
  };
}

export function isRunningText(block: DraftBlock): boolean {
  return block.kind === "paragraph" || block.kind === "list_item";
}
