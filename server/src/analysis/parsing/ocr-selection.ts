import type { TextLayerPage } from "./pdf/read-text-layer.ts";

const MIN_BOOKLET_TEXT_PAGE_SHARE = 0.75;
const MIN_TITLE_FONT_HEIGHT_PT = 14;
/** In a longer document, pictures and outlined lettering beside the text are decoration. */
const MAX_SUMMARY_PAGE_COUNT = 6;

/** Returns the pages of one PDF that need OCR. */
export function selectOcrPages(pages: TextLayerPage[]): TextLayerPage[] {
  if (pages.length <= MAX_SUMMARY_PAGE_COUNT) {
    return pages.filter(({ quality }) => quality !== "complete");
  }
  const candidates = pages.filter(({ quality }) => quality === "sparse" || quality === "garbled");
  const isBooklet = pages.length - candidates.length >= pages.length * MIN_BOOKLET_TEXT_PAGE_SHARE;
  return isBooklet ? candidates.filter((candidate) => !isTitlePage(candidate)) : candidates;
}

/** The text that a scanner or fax stamps on an image is smaller than a title. */
function isTitlePage({ page, quality }: TextLayerPage): boolean {
  return (
    quality === "sparse" &&
    page.words.some(({ fontHeight }) => fontHeight >= MIN_TITLE_FONT_HEIGHT_PT)
  );
}
