import { LiteParse, type LiteParseConfig, type ParseResult } from "@llamaindex/liteparse";
import { DocumentRejectedError } from "../document-rejected-error.ts";
import type { Size } from "../geometry.ts";
import { withPdfLink } from "./pdf-link.ts";

const POINTS_PER_INCH = 72;

/** liteparse's own OCR would download language data. */
const BASE_CONFIG: Partial<LiteParseConfig> = {
  ocrEnabled: false,
  extractLinks: false,
  quiet: true,
};

export function parsePdf(filePath: string, config: Partial<LiteParseConfig>): Promise<ParseResult> {
  const parser = new LiteParse({ ...BASE_CONFIG, ...config });
  return withPdfLink(filePath, (pdfPath) => parser.parse(pdfPath).catch(rejectPdf));
}

export async function countPdfPages(filePath: string): Promise<number> {
  const { totalPages } = await parsePdf(filePath, { maxPages: 0 });
  if (totalPages === 0) throw new DocumentRejectedError("file_empty", "PDF has 0 pages");
  return totalPages;
}

export async function getPdfPageSize(filePath: string, page: number): Promise<Size> {
  const { pages, totalPages } = await parsePdf(filePath, { targetPages: String(page) });
  if (!pages[0]) throw new RangeError(`page ${page} is outside the range 1 to ${totalPages}`);
  return { width: pages[0].width, height: pages[0].height };
}

/** Returns a PNG of the page with its annotations and form values. */
export async function rasterizePdfPage(
  filePath: string,
  page: number,
  pixelsPerPoint: number,
): Promise<Buffer> {
  const dpi = pixelsPerPoint * POINTS_PER_INCH;
  const parser = new LiteParse({ ...BASE_CONFIG, dpi, renderFormFields: true });
  const [screenshot] = await withPdfLink(filePath, (pdfPath) =>
    parser.screenshot(pdfPath, [page]).catch(rejectPdf),
  );
  if (!screenshot) throw new Error(`PDFium returned no image for page ${page}`);
  return screenshot.imageBuffer;
}

/** All liteparse errors have the same code, so only the message identifies the cause. */
function rejectPdf(error: Error): never {
  const isProtected = ["password", "security"].some((term) => error.message.includes(term));
  throw new DocumentRejectedError(isProtected ? "file_protected" : "file_corrupt", error.message);
}
