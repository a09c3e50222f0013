import { createReadStream } from "node:fs";
import { buffer } from "node:stream/consumers";
import { fileTypeFromBuffer } from "file-type";
import { DocumentRejectedError } from "./document-rejected-error.ts";
import { openImage } from "./image/page-source.ts";
import {
  DOCUMENT_MIME_TYPES,
  type DocumentInspection,
  type DocumentMimeType,
} from "./parsing.types.ts";
import { countPdfPages } from "./pdf/pdfium.ts";

/** PDF readers accept the signature anywhere in this many leading bytes. */
const HEADER_LENGTH_BYTES = 1024;
const PDF_SIGNATURE = "%PDF-";
/** Decoding at any size finds a truncated image, and this is the fastest for a JPEG. */
const TRIAL_DECODE_SCALE = 1 / 16;

export async function inspectDocument(filePath: string): Promise<DocumentInspection> {
  const mimeType = await detectMimeType(filePath);
  if (mimeType === "application/pdf") return { mimeType, pageCount: await countPdfPages(filePath) };

  const image = await openImage(filePath);
  await image.decodeRaster(TRIAL_DECODE_SCALE);
  return { mimeType, pageCount: 1 };
}

async function detectMimeType(filePath: string): Promise<DocumentMimeType> {
  const header = await buffer(createReadStream(filePath, { end: HEADER_LENGTH_BYTES - 1 }));
  if (header.length === 0) throw new DocumentRejectedError("file_empty", "File has 0 bytes");

  const fileType = await fileTypeFromBuffer(header);
  if (!fileType && header.includes(PDF_SIGNATURE)) return "application/pdf";
  const mimeType = DOCUMENT_MIME_TYPES.find((candidate) => candidate === fileType?.mime);
  if (!mimeType) {
    throw new DocumentRejectedError(
      "file_type_unsupported",
      `File type is ${fileType?.mime ?? "unknown"}, expected ${DOCUMENT_MIME_TYPES.join(", ")}`,
    );
  }
  return mimeType;
}
