import AsyncStorage from "@react-native-async-storage/async-storage";

import type { DraftFileStore } from "@/libs/services/draft-file-store";

import { storedDraftSchema, type Draft } from "./draft";
import { isDraftReachable } from "./upload-target";

const KEY_PREFIX = "draft:";

export async function readDraft(fileStore: DraftFileStore, draftId: string): Promise<Draft | null> {
  const serializedDraft = await AsyncStorage.getItem(KEY_PREFIX + draftId);
  const { data: draft } = storedDraftSchema.safeParse(JSON.parse(serializedDraft ?? "null"));
  if (!draft) return null;
  const files = await Promise.all(
    draft.files.map(async (file) => ({ ...file, uri: await fileStore.getFileUri(file.id) })),
  );
  return { ...draft, files };
}

/** A draft without files is not kept. Parsing strips each file's `uri`. */
export function writeDraft(draftId: string, draft: Draft): Promise<void> {
  return draft.files.length === 0
    ? AsyncStorage.removeItem(KEY_PREFIX + draftId)
    : AsyncStorage.setItem(KEY_PREFIX + draftId, JSON.stringify(storedDraftSchema.parse(draft)));
}

async function listDraftIds(): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys
    .filter((key) => key.startsWith(KEY_PREFIX))
    .map((key) => key.slice(KEY_PREFIX.length));
}

/** Deletes the drafts of every policy that is not in `policyIds`. */
export async function deleteUnreachableDrafts(
  fileStore: DraftFileStore,
  policyIds: string[],
): Promise<void> {
  for (const draftId of await listDraftIds()) {
    if (isDraftReachable(draftId, policyIds)) continue;
    const draft = await readDraft(fileStore, draftId);
    await AsyncStorage.removeItem(KEY_PREFIX + draftId);
    for (const { id } of draft?.files ?? []) await fileStore.deleteFile(id);
  }
}

export async function deleteAllDrafts(fileStore: DraftFileStore): Promise<void> {
  for (const draftId of await listDraftIds()) await AsyncStorage.removeItem(KEY_PREFIX + draftId);
  await fileStore.deleteAllFiles();
}
