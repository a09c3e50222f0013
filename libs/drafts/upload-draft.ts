import type { AxiosProgressEvent } from "axios";

import { addDocuments, createPolicy, getAccount, type Policy } from "@/api/generated";
import { getDeviceLocale } from "@/libs/format";
import type { DraftFileStore } from "@/libs/services/draft-file-store";

import type { Draft } from "./draft";
import { listUploadFiles } from "./draft-files";

/** Twenty photos can take many minutes on a weak signal. The user can cancel instead. */
const NO_TIMEOUT = 0;

interface UploadOptions {
  fileStore: DraftFileStore;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** Replaces the generated serializer, which turns React Native's `{ uri }` file parts into JSON. */
function serializeForm(body: unknown): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries<string | Blob[] | undefined>(Object(body))) {
    for (const part of [value ?? []].flat()) form.append(name, part);
  }
  return form;
}

export async function uploadDraft(
  { target, files: draftFiles, idempotencyKey }: Draft,
  { fileStore, signal, onProgress }: UploadOptions,
): Promise<Policy> {
  // A small request refreshes an expired access token. Otherwise the files would be sent twice.
  await getAccount({ signal });

  const files = await Promise.all(
    listUploadFiles(draftFiles).map(({ id, name, mimeType }) =>
      fileStore.createFormPart(id, { name, type: mimeType }),
    ),
  );
  const options = {
    signal,
    timeout: NO_TIMEOUT,
    bodySerializer: serializeForm,
    onUploadProgress: ({ progress = 0 }: AxiosProgressEvent) => onProgress(progress),
  };

  if (target.kind === "documents") {
    const body = { idempotencyKey, replaceDocumentId: target.replaceDocumentId, files };
    return (await addDocuments({ ...options, path: { id: target.policyId }, body })).data;
  }
  const { previousVersionId, replacePolicyId } = target;
  const locale = getDeviceLocale();
  const body = { idempotencyKey, previousVersionId, replacePolicyId, locale, files };
  return (await createPolicy({ ...options, body })).data;
}
