import pMap from "p-map";
import { DocumentRejectedError } from "./document-rejected-error.ts";
import { mergeReadings } from "./merge-readings.ts";
import { OcrRequiredError } from "./ocr-required-error.ts";
import { selectOcrPages } from "./ocr-selection.ts";
import type { DocumentFile, ParsedDocument, ParsedPage, ParseOptions } from "./parsing.types.ts";
import type { PageRange, TextLayerPage } from "./pdf/read-text-layer.ts";
import type { ParserPools } from "./parser-pools.ts";

const MAX_OCR_PAGE_COUNT = 100;
/** Bounds a task's memory and how long another caller waits. Each task loads the PDF's fonts again. */
const MAX_PAGE_COUNT_PER_TASK = 25;

interface PagePlan {
  file: DocumentFile;
  /** Null for an image. */
  textLayer: TextLayerPage | null;
  needsOcr: boolean;
}

/**
 * Reads every text layer first, so that the OCR limit is checked before any OCR starts. A call
 * queues no more tasks than there are processes, so concurrent calls take turns.
 */
export async function parseDocuments(
  pools: ParserPools,
  files: (DocumentFile & { documentId: string })[],
  { onProgress, signal, isOcrAllowed = true }: ParseOptions = {},
): Promise<ParsedDocument[]> {
  const plansByFile = await pMap(files, (file) => planPages(pools.textLayer, file, signal), {
    concurrency: 1,
  });
  const plans = plansByFile.flat();
  const ocrPlans = plans.filter(({ needsOcr }) => needsOcr);
  if (ocrPlans.length > MAX_OCR_PAGE_COUNT) {
    throw new DocumentRejectedError(
      "too_many_scanned_pages",
      `${ocrPlans.length} pages need OCR, and the limit is ${MAX_OCR_PAGE_COUNT}`,
    );
  }
  if (ocrPlans.length > 0 && !isOcrAllowed) {
    throw new OcrRequiredError(`${ocrPlans.length} pages need OCR, and isOcrAllowed is false`);
  }

  const recognizedPages = new Map<PagePlan, ParsedPage>();
  const reportProgress = (): void =>
    onProgress?.(plans.length - ocrPlans.length + recognizedPages.size);
  reportProgress();
  await pMap(
    ocrPlans,
    async (plan) => {
      recognizedPages.set(plan, await recognizePlannedPage(pools, plan, signal));
      reportProgress();
    },
    { concurrency: pools.preprocessing.maxProcessCount + pools.ocr.maxProcessCount },
  );

  return files.map(({ documentId, mimeType }, index) => ({
    documentId,
    mimeType,
    pages: (plansByFile[index] ?? []).flatMap(
      (plan) => recognizedPages.get(plan) ?? plan.textLayer?.page ?? [],
    ),
  }));
}

async function planPages(
  pool: ParserPools["textLayer"],
  file: DocumentFile,
  signal?: AbortSignal,
): Promise<PagePlan[]> {
  if (file.mimeType !== "application/pdf") return [{ file, textLayer: null, needsOcr: true }];

  const pageCount = await pool.runTask("countPdfPages", file.filePath, signal);
  const batches = await pMap(
    splitPages(file.filePath, pageCount, pool.maxProcessCount),
    (range) => pool.runTask("readTextLayer", range, signal),
    { concurrency: pool.maxProcessCount },
  );
  const pages = batches.flat();
  const ocrPages = new Set(selectOcrPages(pages));
  return pages.map((textLayer) => ({ file, textLayer, needsOcr: ocrPages.has(textLayer) }));
}

/** A PDF that needs several tasks gives each process the same number, so that they finish together. */
function splitPages(filePath: string, pageCount: number, processCount: number): PageRange[] {
  const roundCount = Math.ceil(pageCount / (MAX_PAGE_COUNT_PER_TASK * processCount));
  const rangeCount = pageCount > MAX_PAGE_COUNT_PER_TASK ? roundCount * processCount : 1;
  const getLastPage = (index: number): number => Math.round((pageCount * (index + 1)) / rangeCount);
  return Array.from({ length: rangeCount }, (_, index) => ({
    filePath,
    firstPage: getLastPage(index - 1) + 1,
    lastPage: getLastPage(index),
  }));
}

async function recognizePlannedPage(
  pools: ParserPools,
  { file, textLayer }: PagePlan,
  signal?: AbortSignal,
): Promise<ParsedPage> {
  const reference = {
    filePath: file.filePath,
    mimeType: file.mimeType,
    page: textLayer?.page.page ?? 1,
  };
  const cleanPage = await pools.preprocessing.runTask("preprocessPage", reference, signal);
  const recognized = await pools.ocr.runTask("recognizePage", cleanPage, signal);
  return mergeReadings(textLayer, recognized);
}
