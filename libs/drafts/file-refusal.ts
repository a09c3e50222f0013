import { getErrorMessage, getRefusedFileName } from "@/libs/errors";

import type { DraftFile } from "./draft";
import { listUploadFiles } from "./draft-files";

export interface FileRefusal {
  fileId: string;
  message: string;
}

/** Returns null unless `uploadError` names one of `files`. */
export function findFileRefusal(files: DraftFile[], uploadError: unknown): FileRefusal | null {
  const fileName = getRefusedFileName(uploadError);
  const file = listUploadFiles(files).find(({ name }) => name === fileName);
  return file ? { fileId: file.id, message: getErrorMessage(uploadError) } : null;
}
