import { createHash } from "node:crypto";
import { createReadStream } from "node:fs";
import { pipeline } from "node:stream/promises";
import { DocumentRejectedError } from "../../analysis/parsing/document-rejected-error.ts";
import type { DocumentParser } from "../../analysis/parsing/parsing.types.ts";
import type { DocumentRow } from "../../db/schema/documents.ts";
import { ApiError } from "../../http/api-error.ts";
import { isPdf } from "../policies/policy-documents.ts";
import { normalizeFileName } from "./file-names.ts";
import { MAX_PDF_COUNT, MAX_PHOTO_COUNT } from "./upload-limits.ts";

/** A received file. `filename` is its document id and `originalname` the name that the user gave it. */
export type StoredFile = Pick<Express.Multer.File, "filename" | "originalname" | "path" | "size">;

/** A stored file that can become a document. */
export type InspectedFile = Omit<DocumentRow, "policyId" | "sortIndex" | "uploadedAt">;

async function hashFile(filePath: string): Promise<string> {
  const hash = createHash("sha256");
  await pipeline(createReadStream(filePath), hash);
  return hash.digest("hex");
}

async function inspectFile(parser: DocumentParser, file: StoredFile): Promise<InspectedFile> {
  const fileName = normalizeFileName(file.originalname);
  try {
    const { mimeType, pageCount } = await parser.inspectDocument(file.path);
    return {
      id: file.filename,
      fileName,
      mimeType,
      pageCount,
      sizeBytes: file.size,
      contentHash: await hashFile(file.path),
    };
  } catch (error) {
    if (error instanceof DocumentRejectedError)
      throw new ApiError(error.code, error.message, { fileName });
    throw error;
  }
}

/** Refuses the whole upload with the reason of the first file that cannot be read. */
export async function inspectFiles(
  parser: DocumentParser,
  files: StoredFile[],
): Promise<InspectedFile[]> {
  const inspectedFiles: InspectedFile[] = [];
  for (const file of files) inspectedFiles.push(await inspectFile(parser, file));

  const pdfCount = inspectedFiles.filter(isPdf).length;
  if (pdfCount > MAX_PDF_COUNT || files.length - pdfCount > MAX_PHOTO_COUNT) {
    throw new ApiError(
      "too_many_files",
      `an upload takes at most ${MAX_PHOTO_COUNT} photos and ${MAX_PDF_COUNT} PDFs`,
    );
  }
  return inspectedFiles;
}
