import { randomUUID } from "expo-crypto";

import { reportError } from "@/libs/crash-reports";
import { UserFacingError } from "@/libs/errors";
import type { DraftFileStore } from "@/libs/services/draft-file-store";

import { compressPhoto } from "./compress-photo";
import type { DraftFile } from "./draft";
import type { DraftEditor } from "./draft-editor";
import { getFileExtension } from "./draft-files";
import type { SourceFile } from "./pick-files";

interface ImportOptions {
  editor: DraftEditor;
  fileStore: DraftFileStore;
  /** The draft's file that the first accepted source replaces. */
  replacedFileId?: string;
}

async function storeFile(fileStore: DraftFileStore, source: SourceFile): Promise<DraftFile> {
  const { name, mimeType } = source;
  const id = `${randomUUID()}.${getFileExtension(source)}`;
  const sizeBytes = await fileStore.copyFile(source.uri, id);
  return { id, name, mimeType, sizeBytes, uri: await fileStore.getFileUri(id) };
}

async function storeAsJpeg(fileStore: DraftFileStore, source: SourceFile): Promise<DraftFile> {
  const uri = await compressPhoto(source.uri);
  try {
    return await storeFile(fileStore, { ...source, uri, mimeType: "image/jpeg" });
  } finally {
    fileStore.deleteTemporaryFile(uri);
  }
}

/** Returns the user's message if the file is left out, and null otherwise. */
async function importFile(
  source: SourceFile,
  { editor, fileStore, replacedFileId }: ImportOptions,
): Promise<string | null> {
  try {
    const storeSource = source.needsCompression ? storeAsJpeg : storeFile;
    await editor.addFile(await storeSource(fileStore, source), replacedFileId);
    return null;
  } catch (error) {
    if (error instanceof UserFacingError) return error.message;
    reportError(error);
    return `We couldn't add “${source.name}”. It may be damaged, or your phone may be out of space.`;
  }
}

/**
 * Adds `sources` to the draft and deletes their temporary files. It takes one at a time, which keeps
 * their order and bounds memory use. Returns the distinct messages about those that were left out.
 */
export async function importFiles(
  sources: SourceFile[],
  options: ImportOptions,
): Promise<string[]> {
  const refusals = new Set<string>();
  for (const source of sources) {
    const refusal = options.editor.isOpen() ? await importFile(source, options) : null;
    if (refusal) refusals.add(refusal);
    options.fileStore.deleteTemporaryFile(source.uri);
  }
  return [...refusals];
}
