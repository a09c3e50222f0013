import { detectMimeType } from "./detect-mime-type.ts";
import { openImage } from "./image/page-source.ts";
import type { DocumentInspection } from "./parsing.types.ts";
import { countPdfPages } from "./pdf/pdfium.ts";

/** Decoding at any size finds a truncated image, and this is the fastest for a JPEG. */
const TRIAL_DECODE_SCALE = 1 / 16;

export async function inspectDocument(filePath: string): Promise<DocumentInspection> {
  const mimeType = await detectMimeType(filePath);
  if (mimeType === "application/pdf") return { mimeType, pageCount: await countPdfPages(filePath) };

  const image = await openImage(filePath);
  await image.decodeRaster(TRIAL_DECODE_SCALE);
  return { mimeType, pageCount: 1 };
}
