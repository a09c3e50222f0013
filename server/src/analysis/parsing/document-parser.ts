import { extname } from "node:path";
import pMap from "p-map";
import type { DocumentTasks } from "./document-process.ts";
import type { DocumentParser } from "./parsing.types.ts";
import { createProcessPool } from "./pool/process-pool.ts";

export function createDocumentParser(): DocumentParser {
  const pool = createProcessPool<DocumentTasks>({
    moduleUrl: new URL(`./document-process${extname(import.meta.url)}`, import.meta.url),
    maxProcessCount: 2,
    taskTimeoutMs: 60_000,
    idleTimeoutMs: 60_000,
  });
  return {
    inspectDocument: (filePath) => pool.runTask("inspectDocument", filePath),
    renderPage: (request) => pool.runTask("renderPage", request),
    parseDocuments: (files) =>
      pMap(files, async ({ documentId, mimeType, filePath }) => {
        const lastPage = await pool.runTask("countPdfPages", filePath);
        const pages = await pool.runTask("readTextLayer", { filePath, firstPage: 1, lastPage });
        return { documentId, mimeType, pages: pages.map(({ page }) => page) };
      }),
    close: () => pool.close(),
  };
}
