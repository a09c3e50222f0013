import { createReadStream } from "node:fs";
import { buffer } from "node:stream/consumers";
import { fileTypeFromBuffer } from "file-type";
import { DocumentRejectedError } from "./document-rejected-error.ts";
import { DOCUMENT_MIME_TYPES, type DocumentMimeType } from "./parsing.types.ts";

/** PDF readers accept the signature anywhere in this many leading bytes. */
const HEADER_LENGTH_BYTES = 1024;
const PDF_SIGNATURE = "%PDF-";

/** Reads only the file's signature, so it needs no child process. */
export async function detectMimeType(filePath: string): Promise<DocumentMimeType> {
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
