import { randomUUID } from "node:crypto";
import { promisify } from "node:util";
import type { Request, Response } from "express";
import multer from "multer";
import { z } from "zod";
import { ApiError } from "../../http/api-error.ts";
import type { FileStorage } from "../../storage/file-storage.ts";
import { normalizeFileName } from "./file-names.ts";
import { MAX_FILE_SIZE_BYTES, MAX_PDF_COUNT, MAX_PHOTO_COUNT } from "./upload-limits.ts";

const MULTIPART_LIMITS = {
  fileSize: MAX_FILE_SIZE_BYTES,
  files: MAX_PHOTO_COUNT + MAX_PDF_COUNT,
  fields: 10,
  fieldSize: 1024,
};

const oversizedFileErrorSchema = z.object({
  code: z.literal("LIMIT_FILE_SIZE"),
  filename: z.string(),
});

function convertMultipartError(error: Error): Error {
  const oversizedFile = oversizedFileErrorSchema.safeParse(error).data;
  if (oversizedFile) {
    const fileName = normalizeFileName(oversizedFile.filename);
    return new ApiError("file_too_large", `a file exceeds ${MAX_FILE_SIZE_BYTES} bytes`, {
      fileName,
    });
  }
  if (error instanceof multer.MulterError && error.code === "LIMIT_FILE_COUNT") {
    return new ApiError(
      "too_many_files",
      `an upload takes at most ${MULTIPART_LIMITS.files} files`,
    );
  }
  // A failed system call is the storage's fault. Any other error is in the request's body.
  return "syscall" in error
    ? new ApiError("service_unavailable", "the files could not be stored", { cause: error })
    : new ApiError("invalid_request", `invalid multipart body: ${error.message}`);
}

/**
 * Streams the `files` parts to storage, each named by a new document id, and sets `request.body`.
 * After an error or an aborted request, multer removes what it wrote.
 */
export async function receiveFiles(
  storage: FileStorage,
  request: Request,
  response: Response,
): Promise<Express.Multer.File[]> {
  // @types/multer lacks `flush`, which makes an accepted file survive a power cut.
  const diskOptions: multer.DiskStorageOptions & { flush: boolean } = {
    destination: (_request, _file, callback) => callback(null, storage.originalsDirectory),
    filename: (_request, _file, callback) => callback(null, randomUUID()),
    flush: true,
  };
  const middleware = multer({
    storage: multer.diskStorage(diskOptions),
    limits: MULTIPART_LIMITS,
    defParamCharset: "utf8",
  }).array("files");
  await promisify(middleware)(request, response).catch((error: Error) => {
    throw convertMultipartError(error);
  });
  if (!Array.isArray(request.files) || request.files.length === 0) {
    throw new ApiError("invalid_request", "the multipart field files is required");
  }
  return request.files;
}
