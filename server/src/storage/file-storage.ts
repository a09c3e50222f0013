import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from "node:fs/promises";
import path from "node:path";
import type { Logger } from "pino";

const PRIVATE_DIRECTORY_OPTIONS = { recursive: true, mode: 0o700 };

/** Keeps `originals/<documentId>` and the rendered images in `pages/<documentId>/`. */
export interface FileStorage {
  originalsDirectory: string;
  getOriginalPath(documentId: string): string;
  readPageImage(documentId: string, imageName: string): Promise<Buffer | null>;
  writePageImage(documentId: string, imageName: string, image: Buffer): Promise<void>;
  /** Never throws: the orphan sweep removes whatever a failure leaves. */
  deleteDocuments(documentIds: string[]): Promise<void>;
  listDocumentIds(modifiedBefore: Date): Promise<string[]>;
  assertWritable(): Promise<void>;
}

async function listEntriesModifiedBefore(directory: string, cutoff: Date): Promise<string[]> {
  const names: string[] = [];
  for (const name of await readdir(directory)) {
    // An entry can be deleted between `readdir` and `stat`.
    const stats = await stat(path.join(directory, name)).catch(() => null);
    if (stats && stats.mtime < cutoff) names.push(name);
  }
  return names;
}

export async function createFileStorage(
  rootDirectory: string,
  logger: Logger,
): Promise<FileStorage> {
  const originalsDirectory = path.join(rootDirectory, "originals");
  const pagesDirectory = path.join(rootDirectory, "pages");
  await mkdir(originalsDirectory, PRIVATE_DIRECTORY_OPTIONS);
  await mkdir(pagesDirectory, PRIVATE_DIRECTORY_OPTIONS);

  return {
    originalsDirectory,

    getOriginalPath: (documentId) => path.join(originalsDirectory, documentId),

    async readPageImage(documentId, imageName) {
      const imagePath = path.join(pagesDirectory, documentId, imageName);
      return existsSync(imagePath) ? readFile(imagePath) : null;
    },

    async writePageImage(documentId, imageName, image) {
      const directory = path.join(pagesDirectory, documentId);
      // The rename is atomic, so another process never reads a partial image.
      const temporaryPath = path.join(directory, randomUUID());
      await mkdir(directory, PRIVATE_DIRECTORY_OPTIONS);
      await writeFile(temporaryPath, image);
      await rename(temporaryPath, path.join(directory, imageName));
    },

    async deleteDocuments(documentIds) {
      for (const documentId of documentIds) {
        try {
          await rm(path.join(originalsDirectory, documentId), { force: true });
          await rm(path.join(pagesDirectory, documentId), { force: true, recursive: true });
        } catch (error) {
          logger.error({ err: error, documentId }, "file deletion failed");
        }
      }
    },

    async listDocumentIds(modifiedBefore) {
      const originalIds = await listEntriesModifiedBefore(originalsDirectory, modifiedBefore);
      const renderedIds = await listEntriesModifiedBefore(pagesDirectory, modifiedBefore);
      return [...new Set([...originalIds, ...renderedIds])];
    },

    async assertWritable() {
      const probePath = path.join(originalsDirectory, randomUUID());
      await writeFile(probePath, "probe");
      await rm(probePath);
    },
  };
}
