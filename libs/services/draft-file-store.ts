import { Directory, File, Paths } from "expo-file-system";

/**
 * Keeps the files of drafts until they are uploaded. Callers persist a file's `id`, never its URI,
 * because iOS moves the app's container on each update.
 */
export interface DraftFileStore {
  /** Copies the file at `sourceUri` into the store, and returns its size in bytes. */
  copyFile(sourceUri: string, id: string): Promise<number>;
  getFileUri(id: string): Promise<string>;
  /** Returns the value that sends the file in a `FormData`. */
  createFormPart(id: string, options: { name: string; type: string }): Promise<Blob>;
  deleteFile(id: string): Promise<void>;
  deleteAllFiles(): Promise<void>;
  /** Deletes the output of the camera, a picker or the image manipulator. */
  deleteTemporaryFile(uri: string): void;
}

/** Not the cache directory, which the system may empty while a draft waits for a network. */
function getRootDirectory(): Directory {
  return new Directory(Paths.document, "drafts");
}

function getFile(id: string): File {
  return new File(getRootDirectory(), id);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const deviceDraftFileStore: DraftFileStore = {
  async copyFile(sourceUri, id) {
    getRootDirectory().create({ idempotent: true });
    await new File(sourceUri).copy(getFile(id));
    return getFile(id).size;
  },

  getFileUri: async (id) => getFile(id).uri,

  // React Native streams a `{ uri }` part from disk. The DOM's types allow only a Blob here.
  createFormPart: async (id, options) => ({ uri: getFile(id).uri, ...options }) as unknown as Blob,

  deleteFile: async (id) => deleteIfPresent(getFile(id)),

  deleteAllFiles: async () => deleteIfPresent(getRootDirectory()),

  deleteTemporaryFile(uri) {
    // A URI outside the cache directory is the user's original.
    if (uri.startsWith(Paths.cache.uri)) deleteIfPresent(new File(uri));
  },
};
