import type { Box, Source } from "@/api/generated";
import { isSamePage, type PageReference } from "@/libs/policies/document-pages";

const MAX_ZOOM = 2.2;
/** The share of the viewport's width that a zoomed quote fills. */
const QUOTE_WIDTH_FRACTION = 0.88;
/** A smaller enlargement would crop the page without making it easier to read. */
const MIN_USEFUL_ZOOM = 1.3;

/** Returns the boxes of `source` on `page`, which include a quote's continuation from the page before. */
export function getPageBoxes(source: Source, page: PageReference): Box[] {
  return [source, ...source.context]
    .filter((span) => isSamePage(span, page))
    .flatMap(({ boxes }) => boxes);
}

export function getBoundingBox(boxes: Box[]): Box | null {
  if (boxes.length === 0) return null;
  const x = Math.min(...boxes.map((box) => box.x));
  const y = Math.min(...boxes.map((box) => box.y));
  const right = Math.max(...boxes.map((box) => box.x + box.width));
  const bottom = Math.max(...boxes.map((box) => box.y + box.height));
  return { x, y, width: right - x, height: bottom - y };
}

/** Enlarges a page until a quote in a narrow column fills the width, so that small print is legible. */
export function getInitialZoom(boxes: Box[]): number {
  const zoom = QUOTE_WIDTH_FRACTION / (getBoundingBox(boxes)?.width ?? 1);
  return zoom < MIN_USEFUL_ZOOM ? 1 : Math.min(zoom, MAX_ZOOM);
}

export function toggleZoom(zoom: number): number {
  return zoom > 1 ? 1 : MAX_ZOOM;
}
