import { MAX_QUOTE_LENGTH } from "../quote.types.ts";
import type { DraftBlock, DraftCell } from "./draft-block.ts";
import { canBeHeading } from "./flow-blocks.ts";
import { findGenericRole } from "./heading-text.ts";
import { countWords } from "./text-patterns.ts";

const MIN_LIST_ITEM_COUNT = 2;
const MIN_PROSE_WORD_COUNT = 12;

/** True for a row such as "What is insured | What is not insured". */
export function isPairedHeaderRow(row: DraftBlock): boolean {
  const roles = row.cells.map((cell) => findGenericRole(cell.text));
  const coverIndex = roles.indexOf("cover");
  // "Flood | Covered | Not covered" is a row of a table of tiers.
  const isTierRow = coverIndex > 0 && countWords(row.cells[coverIndex]?.text ?? "") === 1;
  return coverIndex !== -1 && roles.includes("exclusion") && !isTierRow;
}

/** True when a row's cells hold lists or long text, and so read better as blocks of their own. */
export function isProseRow(row: DraftBlock): boolean {
  if (row.text.length > MAX_QUOTE_LENGTH) return true;
  const [label, ...otherCells] = row.cells;
  if (otherCells.some(containsList)) return true;
  const role = findGenericRole(label?.text ?? "");
  return (role === "cover" || role === "exclusion") && countWords(row.text) >= MIN_PROSE_WORD_COUNT;
}

/** True when `cell` only names the subject of its row. */
export function isRowLabel(cell: DraftCell): boolean {
  return canBeHeading(cell.text) && cell.lines.slice(1).every((line) => !line.marker);
}

function containsList(cell: DraftCell): boolean {
  return cell.lines.filter((line) => line.marker && line.text !== "").length >= MIN_LIST_ITEM_COUNT;
}
