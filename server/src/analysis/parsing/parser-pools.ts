import { extname } from "node:path";
import { createProcessPool, type ProcessPool } from "./pool/process-pool.ts";
import type { OcrTasks } from "./processes/ocr-process.ts";
import type { PreprocessingTasks } from "./processes/preprocessing-process.ts";
import type { RequestTasks } from "./processes/request-process.ts";
import type { TextLayerTasks } from "./processes/text-layer-process.ts";

const FOREGROUND_OPTIONS = { maxProcessCount: 2, taskTimeoutMs: 20_000, idleTimeoutMs: 60_000 };
const BACKGROUND_OPTIONS = {
  maxProcessCount: 2,
  taskTimeoutMs: 120_000,
  idleTimeoutMs: 60_000,
  // A third of the normal CPU share. Less would starve OCR on a busy machine.
  niceness: 5,
};

/** Separate queues, so that a request never waits behind a booklet, nor a booklet behind photos. */
export interface ParserPools {
  request: ProcessPool<RequestTasks>;
  textLayer: ProcessPool<TextLayerTasks>;
  preprocessing: ProcessPool<PreprocessingTasks>;
  ocr: ProcessPool<OcrTasks>;
}

export function createParserPools(): ParserPools {
  return {
    request: createProcessPool(resolveProcess("request"), FOREGROUND_OPTIONS),
    textLayer: createProcessPool(resolveProcess("text-layer"), FOREGROUND_OPTIONS),
    // This process needs the most memory, and one keeps both OCR processes busy.
    preprocessing: createProcessPool(resolveProcess("preprocessing"), {
      ...BACKGROUND_OPTIONS,
      maxProcessCount: 1,
    }),
    ocr: createProcessPool(resolveProcess("ocr"), BACKGROUND_OPTIONS),
  };
}

/** The extension is `.ts` in development and `.js` in a build. */
function resolveProcess(name: string): URL {
  return new URL(`processes/${name}-process${extname(import.meta.url)}`, import.meta.url);
}
