import { MAX_QUOTE_LENGTH } from "../../quote.types.ts";
import { findGenericRole } from "../heading-text.ts";
import { type BodyStyle, isTitleLine } from "../lines/body-style.ts";
import { getLineGapEm, joinLineTexts, type TextLine } from "../lines/text-line.ts";
import { countWords, isValueText, startsWithLabel } from "../text-patterns.ts";
import type { DraftBlock, DraftCell } from "./draft-block.ts";
import { canBeHeading } from "./flow-blocks.ts";

const MAX_HEADER_LENGTH = 300;
const MIN_PROSE_WORD_COUNT = 12;
const MIN_PARAGRAPH_GAP_EM = 0.9;

/** True for a row such as "What is insured | What is not insured", unless ticks answer it. */
export function isPairedHeaderRow(row: DraftBlock, nextCells: DraftCell[]): boolean {
  if (row.text.length > MAX_HEADER_LENGTH) return false;
  const roles = row.cells.map((cell) => findGenericRole(joinLineTexts(getTitleLines(cell))));
  const coverIndex = roles.indexOf("cover");
  if (coverIndex === -1 || !roles.includes("exclusion")) return false;
  // "Flood | Covered | Not covered" is a row of a table of tiers.
  const isTierRow =
    coverIndex > 0 && hasValueCell(row.cells) && !row.lines.every((line) => line.isBold);
  return !isTierRow && !nextCells.some((cell) => cell.text === "");
}

/** Returns the lines of a header cell without the note that may follow its bold title. */
export function getTitleLines({ lines }: DraftCell): TextLine[] {
  const noteIndex = lines.findIndex((line) => !line.isBold);
  return noteIndex > 0 ? lines.slice(0, noteIndex) : lines;
}

/** True when a row's cells hold lists or long text, and so read better as blocks of their own. */
export function isProseRow({ cells, text }: DraftBlock, body: BodyStyle): boolean {
  const isBoldHeader =
    cells.length > 2 && cells.every((cell) => cell.lines.every((line) => line.isBold));
  if (hasValueCell(cells) || isBoldHeader) return false;
  const isLetterhead =
    cells.length === 2 &&
    !startsWithLabel(text) &&
    cells.some(({ lines: [line] }) => line && isTitleLine(line, body));
  if (isLetterhead) return true;
  if (text.length > MAX_QUOTE_LENGTH && cells.length === 2) return true;
  if (cells.every((cell) => isListItem(cell.lines[0]))) return true;
  if (cells.slice(cells.length === 2 ? 0 : 1).some(hasSeveralBlocks)) return true;
  const role = findGenericRole(cells[0]?.text ?? "");
  return (role === "cover" || role === "exclusion") && countWords(text) >= MIN_PROSE_WORD_COUNT;
}

/** Returns the cell of notes that makes `row` too long to quote. */
export function findOverlongCell({ cells, text }: DraftBlock): DraftCell | undefined {
  if (text.length <= MAX_QUOTE_LENGTH || cells.length <= 2) return undefined;
  return cells.slice(1).sort((first, second) => second.text.length - first.text.length)[0];
}

/** True when `cell` only names the subject of its row. A title governs more than that row. */
export function isRowLabel(cell: DraftCell, body: BodyStyle): boolean {
  const [line] = cell.lines;
  if (!line || isTitleLine(line, body) || (line.marker && line.marker.kind !== "number"))
    return false;
  return canBeHeading(cell.text) && !hasSeveralBlocks(cell);
}

function hasValueCell(cells: DraftCell[]): boolean {
  return cells.slice(1).some((cell) => cell.text === "" || isValueText(cell.text));
}

function hasSeveralBlocks({ lines }: DraftCell): boolean {
  if (lines.filter((line) => startsWithLabel(line.text)).length > 1) return true;
  const hasDashList = lines.filter((line) => line.marker).length > 1;
  return lines.some((line, index) => {
    const previous = lines[index - 1];
    if (!previous) return false;
    const startsItem = isListItem(line) && (hasDashList || line.marker?.text !== "-");
    return startsItem || getLineGapEm(previous, line) >= MIN_PARAGRAPH_GAP_EM;
  });
}

function isListItem(line: TextLine | undefined): boolean {
  return Boolean(line?.marker) && line?.text !== "";
}
