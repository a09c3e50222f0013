import { Directory, File, Paths } from "expo-file-system";

/** Keeps viewed page images on the device, so that they are readable offline. */
export interface PageStore {
  readImage(policyId: string, imageName: string): Promise<Uint8Array | null>;
  writeImage(policyId: string, imageName: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Deletes the images of every policy that is not in `policyIds`. */
  retainPolicies(policyIds: string[]): Promise<void>;
}

/** The cache directory is left out of the system's backups. */
function getRootDirectory(): Directory {
  return new Directory(Paths.cache, "pages");
}

export const filePageStore: PageStore = {
  async readImage(policyId, imageName) {
    const file = new File(getRootDirectory(), policyId, imageName);
    return file.exists ? file.bytes() : null;
  },

  async writeImage(policyId, imageName, bytes) {
    const directory = new Directory(getRootDirectory(), policyId);
    directory.create({ intermediates: true, idempotent: true });
    new File(directory, imageName).write(bytes);
  },

  async retainPolicies(policyIds) {
    const rootDirectory = getRootDirectory();
    if (!rootDirectory.exists) return;
    for (const directory of rootDirectory.list()) {
      if (!policyIds.includes(directory.name)) directory.delete();
    }
  },
};
