import type { ParsedPage } from "./parsing.types.ts";
import type { TextLayerPage } from "./pdf/read-text-layer.ts";

const MIN_BOOKLET_TEXT_PAGE_SHARE = 0.75;
const MIN_TITLE_FONT_HEIGHT_PT = 14;

/** Returns the pages of one PDF that need OCR. A booklet's illustrated title pages do not. */
export function selectOcrPages(pages: TextLayerPage[]): TextLayerPage[] {
  const candidates = pages.filter(({ quality }) => quality !== "complete");
  const isBooklet = pages.length - candidates.length >= pages.length * MIN_BOOKLET_TEXT_PAGE_SHARE;
  return isBooklet ? candidates.filter((candidate) => !isTitlePage(candidate)) : candidates;
}

/** Combines a page's OCR result with its text layer, which is null for an image. */
export function selectReading(textLayer: TextLayerPage | null, recognized: ParsedPage): ParsedPage {
  // A scan may include a blank page, but a photo without words is a failed photo.
  if (!textLayer) return { ...recognized, isReadable: recognized.words.length > 0 };

  const addsNothing =
    recognized.isReadable && recognized.words.length <= textLayer.page.words.length;
  return textLayer.quality === "incomplete" && addsNothing ? textLayer.page : recognized;
}

/** The text that a scanner or fax stamps on an image is small. */
function isTitlePage({ page, quality }: TextLayerPage): boolean {
  return (
    quality === "incomplete" &&
    page.words.some(({ fontHeight }) => fontHeight >= MIN_TITLE_FONT_HEIGHT_PT)
  );
}
