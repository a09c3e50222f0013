import { constants } from "node:os";
import { extname } from "node:path";
import type { DocumentTasks } from "./document-process.ts";
import type { OcrTasks } from "./ocr-process.ts";
import { parseDocuments } from "./parse-documents.ts";
import type { DocumentParser } from "./parsing.types.ts";
import { createProcessPool } from "./pool/process-pool.ts";

const PROCESS_COUNT_PER_POOL = 2;
const DOCUMENT_TASK_TIMEOUT_MS = 20_000;
const DOCUMENT_IDLE_TIMEOUT_MS = 600_000;
const OCR_TASK_TIMEOUT_MS = 120_000;
const OCR_IDLE_TIMEOUT_MS = 30_000;

/**
 * Create one parser per process and share it. Each kind of work has its own pool, so a request never
 * waits behind a booklet, nor a booklet behind photos. No process starts before its first task.
 */
export function createDocumentParser(): DocumentParser {
  const documentPoolOptions = {
    moduleUrl: resolveModule("document-process"),
    maxProcessCount: PROCESS_COUNT_PER_POOL,
    taskTimeoutMs: DOCUMENT_TASK_TIMEOUT_MS,
    idleTimeoutMs: DOCUMENT_IDLE_TIMEOUT_MS,
  };
  const pools = {
    request: createProcessPool<DocumentTasks>(documentPoolOptions),
    textLayer: createProcessPool<DocumentTasks>(documentPoolOptions),
    ocr: createProcessPool<OcrTasks>({
      moduleUrl: resolveModule("ocr-process"),
      maxProcessCount: PROCESS_COUNT_PER_POOL,
      taskTimeoutMs: OCR_TASK_TIMEOUT_MS,
      idleTimeoutMs: OCR_IDLE_TIMEOUT_MS,
      priority: constants.priority.PRIORITY_BELOW_NORMAL,
    }),
  };
  return {
    inspectDocument: (filePath) => pools.request.runTask("inspectDocument", filePath),
    renderPage: (request) => pools.request.runTask("renderPage", request),
    parseDocuments: (files, options) => parseDocuments(pools, files, options),
    async close() {
      await Promise.all(Object.values(pools).map((pool) => pool.close()));
    },
  };
}

/** The extension is `.ts` in development and `.js` in a build. */
function resolveModule(name: string): URL {
  return new URL(name + extname(import.meta.url), import.meta.url);
}
