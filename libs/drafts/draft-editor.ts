import type { QueryClient, QueryKey } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";

import { getCodeMessage, UserFacingError } from "@/libs/errors";
import type { DraftFileStore } from "@/libs/services/draft-file-store";

import { MAX_FILE_SIZE_BYTES, type Draft, type DraftFile, type UploadTarget } from "./draft";
import { exceedsFileCount, insertFile, listPdfs, movePhoto } from "./draft-files";
import { writeDraft } from "./draft-storage";

/** Edits an open draft: the query cache changes at once, and the device's storage follows. */
export interface DraftEditor {
  /** False once the draft's sheet has closed or the session has ended. Edits then have no effect. */
  isOpen: () => boolean;
  setTarget: (target: UploadTarget) => Promise<void>;
  /** Takes over a stored file. A refused file is deleted, and a `UserFacingError` gives the reason. */
  addFile: (file: DraftFile, replacedFileId?: string) => Promise<void>;
  movePhoto: (fromIndex: number, toIndex: number) => Promise<void>;
  removeFile: (fileId: string) => Promise<void>;
  removeAllFiles: () => Promise<void>;
}

export function getDraftQueryKey(draftId: string): QueryKey {
  return ["draft", draftId];
}

function findRefusal(files: DraftFile[], file: DraftFile, replacedFileId?: string): string | null {
  if (file.sizeBytes > MAX_FILE_SIZE_BYTES) return getCodeMessage("file_too_large", file.name);
  if (file.sizeBytes === 0) return getCodeMessage("file_empty", file.name);
  if (listPdfs(files).some((pdf) => pdf.name === file.name && pdf.sizeBytes === file.sizeBytes)) {
    return `You've already added “${file.name}”.`;
  }
  return exceedsFileCount(insertFile(files, file, replacedFileId))
    ? getCodeMessage("too_many_files")
    : null;
}

export function createDraftEditor(
  queryClient: QueryClient,
  fileStore: DraftFileStore,
  draftId: string,
): DraftEditor {
  const queryKey = getDraftQueryKey(draftId);
  const getDraft = (): Draft | undefined => queryClient.getQueryData<Draft>(queryKey);

  async function updateDraft(getChanges: (draft: Draft) => Partial<Draft>): Promise<void> {
    const previousDraft = getDraft();
    if (!previousDraft) return;
    const draft = { ...previousDraft, ...getChanges(previousDraft), idempotencyKey: randomUUID() };
    queryClient.setQueryData(queryKey, draft);
    // Files go last, so that a stored draft never names a deleted file.
    await writeDraft(draftId, draft);
    for (const { id } of previousDraft.files) {
      if (!draft.files.some((file) => file.id === id)) await fileStore.deleteFile(id);
    }
  }

  async function addFile(file: DraftFile, replacedFileId?: string): Promise<void> {
    const draft = getDraft();
    if (!draft) return fileStore.deleteFile(file.id);
    const refusal = findRefusal(draft.files, file, replacedFileId);
    if (refusal) {
      await fileStore.deleteFile(file.id);
      throw new UserFacingError(refusal);
    }
    await updateDraft(({ files }) => ({ files: insertFile(files, file, replacedFileId) }));
  }

  return {
    isOpen: () => getDraft() !== undefined,
    setTarget: (target) => updateDraft(() => ({ target })),
    addFile,
    movePhoto: (fromIndex, toIndex) =>
      updateDraft(({ files }) => ({ files: movePhoto(files, fromIndex, toIndex) })),
    removeFile: (fileId) =>
      updateDraft(({ files }) => ({ files: files.filter(({ id }) => id !== fileId) })),
    removeAllFiles: () => updateDraft(() => ({ files: [] })),
  };
}
