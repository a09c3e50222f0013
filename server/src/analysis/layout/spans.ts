import type { Box, Span, TextRange } from "../quote.types.ts";
import { clampValue } from "../statistics.ts";
import { getBoundingBox, isOnSameLine } from "./geometry.ts";
import type { PageText } from "./layout.types.ts";

const FRACTION_DECIMALS = 4;

/** Returns a part of `span`. The offsets are relative to `span.text` and are clamped to it. */
export function sliceSpan(span: Span, startOffset: number, endOffset: number): Span {
  const start = clampValue(startOffset, 0, span.text.length);
  const end = clampValue(endOffset, start, span.text.length);
  return {
    documentId: span.documentId,
    page: span.page,
    startOffset: span.startOffset + start,
    endOffset: span.startOffset + end,
    text: span.text.slice(start, end),
  };
}

/** Returns one box per printed line of `range`, in fractions (0 to 1) of the page size. */
export function getHighlightBoxes(
  page: Pick<PageText, "width" | "height" | "words">,
  range: TextRange,
): Box[] {
  const lines: Box[][] = [];
  for (const [startOffset, endOffset, x, y, width, height] of page.words) {
    if (Math.max(startOffset, range.startOffset) >= Math.min(endOffset, range.endOffset)) continue;
    const box = { x, y, width, height };
    const line = lines.at(-1);
    const previousBox = line?.at(-1);
    if (line && previousBox && box.x >= previousBox.x && isOnSameLine(previousBox, box)) {
      line.push(box);
    } else {
      lines.push([box]);
    }
  }
  return lines.map(getBoundingBox).map((box) => ({
    x: toFraction(box.x, page.width),
    y: toFraction(box.y, page.height),
    width: toFraction(Math.min(box.width, page.width - box.x), page.width),
    height: toFraction(Math.min(box.height, page.height - box.y), page.height),
  }));
}

function toFraction(length: number, pageLength: number): number {
  return Number(clampValue(length / pageLength, 0, 1).toFixed(FRACTION_DECIMALS));
}
