import { createHash } from "node:crypto";
import { createReadStream } from "node:fs";
import { pipeline } from "node:stream/promises";
import { detectMimeType } from "../../analysis/parsing/detect-mime-type.ts";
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

/** Turns the parser's refusal of `file` into an API error that names the file. */
function rejectFile(file: StoredFile, error: unknown): never {
  if (!(error instanceof DocumentRejectedError)) throw error;
  throw new ApiError(error.code, error.message, { fileName: normalizeFileName(file.originalname) });
}

async function checkFileCounts(files: StoredFile[]): Promise<void> {
  let pdfCount = 0;
  for (const file of files) {
    const mimeType = await detectMimeType(file.path).catch((error) => rejectFile(file, error));
    if (isPdf({ mimeType })) pdfCount += 1;
  }
  if (pdfCount > MAX_PDF_COUNT || files.length - pdfCount > MAX_PHOTO_COUNT) {
    throw new ApiError(
      "too_many_files",
      `an upload takes at most ${MAX_PHOTO_COUNT} photos and ${MAX_PDF_COUNT} PDFs`,
    );
  }
}

async function inspectFile(parser: DocumentParser, file: StoredFile): Promise<InspectedFile> {
  const [inspection, contentHash] = await Promise.all([
    parser.inspectDocument(file.path).catch((error) => rejectFile(file, error)),
    hashFile(file.path),
  ]);
  return {
    ...inspection,
    id: file.filename,
    fileName: normalizeFileName(file.originalname),
    sizeBytes: file.size,
    contentHash,
  };
}

/** Refuses the whole upload when a file cannot be read. Counts are checked before any is decoded. */
export async function inspectFiles(
  parser: DocumentParser,
  files: StoredFile[],
): Promise<InspectedFile[]> {
  await checkFileCounts(files);
  const inspectedFiles: InspectedFile[] = [];
  for (const file of files) inspectedFiles.push(await inspectFile(parser, file));
  return inspectedFiles;
}
