import { getBottom, getCenterY, getHorizontalOverlap, getVerticalOverlap } from "../geometry.ts";
import { findGenericRole } from "../heading-text.ts";
import { containsMoney } from "../text-patterns.ts";
import {
  groupIntoColumns,
  groupIntoStrips,
  isValueLine,
  type Strip,
  type TextLine,
} from "./text-line.ts";

const MARGIN_HEIGHT_RATIO = 0.12;
const POSITION_TOLERANCE_PT = 15;
const MIN_TABLE_COLUMN_COUNT = 3;
const MIN_LETTER_COUNT = 5;
const MIN_PAGE_NUMBER_LIMIT = 49;
const MIN_REPEAT_COUNT = 3;
const MIN_RUNNING_PAGE_RATIO = 0.3;
const MIN_WATERMARK_SIZE_RATIO = 3;
/** OCR reads "1 of 2" as "10f 2". */
const PAGE_NUMBER =
  /^(?:(?:page|p\.) ?)?[-–|( ]*\d{1,3}(?: ?(?:of|\/) ?\d{1,3})?[-–|) ]*$|\bpage \d{1,3} ?[o0]f ?\d{1,3}\b/i;
const PAGE_TURN_NOTE = /^\(?(?:continued (?:on|over)|please turn over)/i;
const NON_LETTERS = /\P{L}+/gu;

export interface PageLines {
  height: number;
  lines: TextLine[];
}

/** Returns the running headers and footers, page numbers and watermarks of a document's pages. */
export function findBoilerplateLines(pages: PageLines[], bodyFontHeight: number): Set<TextLine> {
  const positionsByKey = new Map<string, number[]>();
  for (const page of pages) {
    for (const line of page.lines.filter((candidate) => isInMargin(candidate, page))) {
      const key = getRepeatKey(line);
      const positions = positionsByKey.get(key) ?? [];
      positions.push(line.y);
      positionsByKey.set(key, positions);
    }
  }
  const minRepeatCount = Math.max(2, Math.min(MIN_REPEAT_COUNT, pages.length));
  // Allows for spreads, and for a few photographed pages of a booklet.
  const maxPageNumber = Math.max(2 * pages.length, MIN_PAGE_NUMBER_LIMIT);
  const isRunningLine = (line: TextLine, page: PageLines): boolean => {
    if (Number(line.text) > maxPageNumber) return false;
    if (PAGE_NUMBER.test(line.text) || PAGE_TURN_NOTE.test(line.text)) return true;
    const key = getRepeatKey(line);
    if (key === "" || containsMoney(line.text) || findGenericRole(line.text)) return false;
    const positions = positionsByKey.get(key) ?? [];
    const repeats = positions.filter((y) => Math.abs(y - line.y) <= POSITION_TOLERANCE_PT);
    if (repeats.length < minRepeatCount) return false;
    return repeats.length >= MIN_RUNNING_PAGE_RATIO * pages.length || !touchesContent(line, page);
  };
  return new Set(
    pages.flatMap((page, pageIndex) => {
      const marginLines = page.lines.filter((line) => isInMargin(line, page));
      const headerStrips = groupIntoStrips(marginLines.filter((line) => line.y < page.height / 2));
      const footerStrips = groupIntoStrips(marginLines.filter((line) => line.y >= page.height / 2));
      const isMatch = (line: TextLine): boolean => isRunningLine(line, page);
      return [
        // The first page's header is the letterhead, which may hold the policy's details.
        ...(pageIndex === 0 ? [] : takeOuterLines(takeAboveTable(headerStrips), isMatch)),
        ...takeOuterLines(footerStrips.toReversed(), isMatch),
        ...page.lines.filter((line) => isWatermark(line, page, bodyFontHeight)),
      ];
    }),
  );
}

function isInMargin(line: TextLine, page: PageLines): boolean {
  const marginHeight = MARGIN_HEIGHT_RATIO * page.height;
  return getCenterY(line) < marginHeight || getBottom(line) > page.height - marginHeight;
}

/** Sections that are built alike can start or end a few pages with the same line of content. */
function touchesContent(line: TextLine, page: PageLines): boolean {
  return page.lines.some(
    (other) =>
      other !== line &&
      getHorizontalOverlap(line, other) > 0 &&
      getVerticalOverlap(line, other) > -line.fontHeight,
  );
}

/** Ignores digits, which change from page to page, unless they are most of a form code. */
function getRepeatKey({ text }: TextLine): string {
  const letters = text.replace(NON_LETTERS, "").toLowerCase();
  return letters === "" || letters.length >= MIN_LETTER_COUNT ? letters : text;
}

/** Takes matching lines from the page's edge inwards, up to the first strip of content. */
function takeOuterLines(strips: Strip[], isMatch: (line: TextLine) => boolean): TextLine[] {
  const outerLines: TextLine[] = [];
  for (const { lines } of strips) {
    const matches = lines.filter(isMatch);
    const isTableRow =
      matches.length < lines.length && matches.some(isValueLine) && outerLines.length > 0;
    if (matches.length === 0 || isTableRow) break;
    outerLines.push(...matches);
  }
  return outerLines;
}

function isWatermark(line: TextLine, page: PageLines, bodyFontHeight: number): boolean {
  return (
    line.fontHeight >= MIN_WATERMARK_SIZE_RATIO * bodyFontHeight &&
    page.lines.some(
      (other) =>
        other.fontHeight * MIN_WATERMARK_SIZE_RATIO <= line.fontHeight &&
        getHorizontalOverlap(line, other) > 0 &&
        getVerticalOverlap(line, other) >= other.height,
    )
  );
}

/** A table's header row also repeats at the top of each page, but is content. */
function takeAboveTable(strips: Strip[]): Strip[] {
  const tableIndex = strips.findIndex(
    ({ lines }) =>
      groupIntoColumns(lines).length >= MIN_TABLE_COLUMN_COUNT &&
      !lines.some((line) => PAGE_NUMBER.test(line.text)),
  );
  return tableIndex === -1 ? strips : strips.slice(0, tableIndex);
}
