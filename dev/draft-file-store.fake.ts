import type { DraftFileStore } from "@/libs/services/draft-file-store";

const DIRECTORY_NAME = "drafts";

async function openDirectory(): Promise<FileSystemDirectoryHandle> {
  const rootDirectory = await navigator.storage.getDirectory();
  return rootDirectory.getDirectoryHandle(DIRECTORY_NAME, { create: true });
}

async function readFile(id: string): Promise<File> {
  const handle = await (await openDirectory()).getFileHandle(id);
  return handle.getFile();
}

/** Uses the browser's origin private file system, so that a draft survives a reload. */
export const fakeDraftFileStore: DraftFileStore = {
  async copyFile(sourceUri, id) {
    const blob = await (await fetch(sourceUri)).blob();
    const handle = await (await openDirectory()).getFileHandle(id, { create: true });
    await blob.stream().pipeTo(await handle.createWritable());
    return blob.size;
  },

  getFileUri: async (id) => URL.createObjectURL(await readFile(id)),

  createFormPart: async (id, { name, type }) => new File([await readFile(id)], name, { type }),

  deleteFile: async (id) => (await openDirectory()).removeEntry(id),

  async deleteAllFiles() {
    const { name } = await openDirectory();
    const rootDirectory = await navigator.storage.getDirectory();
    await rootDirectory.removeEntry(name, { recursive: true });
  },

  deleteTemporaryFile: (uri) => URL.revokeObjectURL(uri),
};
