import { DocumentRejectedError } from "../../analysis/parsing/document-rejected-error.ts";
import { OcrRequiredError } from "../../analysis/parsing/ocr-required-error.ts";
import type { DocumentRow } from "../../db/schema/documents.ts";
import type { Dependencies } from "../../dependencies.ts";
import { listDocumentRows } from "../policies/policy-documents.ts";
import { acquireLease, renewLease, type Lease } from "./processing-lease.ts";
import { requeuePolicy } from "./processing-queue.ts";
import { readPolicy, type ProcessingOutcome } from "./read-policy.ts";
import { saveOutcome } from "./save-outcome.ts";

/** A policy whose worker has died this many times fails, so that it cannot stop workers for ever. */
export const MAX_PROCESSING_ATTEMPT_COUNT = 3;
const HEARTBEAT_INTERVAL_MS = 1000;

/** The lease was withdrawn, the worker is stopping, or the policy must move to the job slots for OCR. */
interface Interruption {
  status: "interrupted";
  needsOcr: boolean;
}

async function computeOutcome(
  { db, logger, parser, storage }: Dependencies,
  lease: Lease,
  documentRows: DocumentRow[],
  shutdownSignal: AbortSignal,
): Promise<ProcessingOutcome | Interruption> {
  const { id: policyId, needsOcr } = lease.policy;
  const leaseController = new AbortController();
  const signal = AbortSignal.any([leaseController.signal, shutdownSignal]);
  let processedPageCount = 0;
  const heartbeat = setInterval(async () => {
    try {
      if (!(await renewLease(db, lease, processedPageCount))) leaseController.abort();
    } catch (error) {
      logger.warn({ err: error, policyId }, "lease renewal failed");
    }
  }, HEARTBEAT_INTERVAL_MS);

  try {
    const files = documentRows.map(({ id, mimeType }) => ({
      documentId: id,
      mimeType,
      filePath: storage.getOriginalPath(id),
    }));
    const documents = await parser.parseDocuments(files, {
      signal,
      isOcrAllowed: needsOcr,
      onProgress(parsedPageCount) {
        processedPageCount = parsedPageCount;
      },
    });
    return readPolicy(lease.policy, documents);
  } catch (error) {
    if (signal.aborted) return { status: "interrupted", needsOcr };
    if (error instanceof OcrRequiredError) return { status: "interrupted", needsOcr: true };
    if (error instanceof DocumentRejectedError && error.code === "too_many_scanned_pages") {
      return { status: "failed", reason: error.code };
    }
    logger.error({ err: error, policyId }, "processing failed");
    return { status: "failed", reason: "processing_error" };
  } finally {
    clearInterval(heartbeat);
  }
}

/** Reads a queued policy's documents and moves it to `ready` or `failed`. It is safe to run twice. */
export async function processPolicy(
  dependencies: Dependencies,
  policyId: string,
  shutdownSignal: AbortSignal,
): Promise<void> {
  const { db } = dependencies;
  const lease = await acquireLease(db, policyId);
  if (!lease) return;
  if (lease.policy.attemptCount > MAX_PROCESSING_ATTEMPT_COUNT) {
    await saveOutcome(db, lease, { status: "failed", reason: "processing_error" });
    return;
  }

  const outcome = await computeOutcome(
    dependencies,
    lease,
    await listDocumentRows(db, policyId),
    shutdownSignal,
  );
  if (outcome.status === "interrupted") await requeuePolicy(db, lease, outcome.needsOcr);
  else await saveOutcome(db, lease, outcome);
}
