import type { PolicyDocument } from "@/api/generated";

const EXTENSIONS: Record<PolicyDocument["mimeType"], string> = {
  "application/pdf": "pdf",
  "image/jpeg": "jpg",
  "image/png": "png",
};
/** File systems allow 255 bytes, and a character takes up to four. */
const MAX_BASE_NAME_LENGTH = 60;

const DOCUMENT_EXTENSION_PATTERN = /\.(?:pdf|jpe?g|png)$/i;
/** Characters that a file system or a `file://` URI reserves. */
const RESERVED_CHARACTER_PATTERN = /[\\/:*?"<>|#%^`[\]{}]/g;

/** Returns a name that is safe to write, with the extension of the document's real type. */
export function getSharedFileName({
  fileName,
  mimeType,
}: Pick<PolicyDocument, "fileName" | "mimeType">): string {
  const baseName = fileName
    .replace(DOCUMENT_EXTENSION_PATTERN, "")
    .replace(RESERVED_CHARACTER_PATTERN, "_");
  return `${[...baseName].slice(0, MAX_BASE_NAME_LENGTH).join("")}.${EXTENSIONS[mimeType]}`;
}
