import AsyncStorage from "@react-native-async-storage/async-storage";

import type { DraftFileStore } from "@/libs/services/draft-file-store";

import { storedDraftSchema, type Draft } from "./draft";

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

export async function deleteAllDrafts(fileStore: DraftFileStore): Promise<void> {
  for (const key of await AsyncStorage.getAllKeys()) {
    if (key.startsWith(KEY_PREFIX)) await AsyncStorage.removeItem(key);
  }
  await fileStore.deleteAllFiles();
}
