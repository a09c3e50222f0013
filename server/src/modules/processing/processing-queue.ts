import { and, eq } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { extractions } from "../../db/schema/extractions.ts";
import { policies } from "../../db/schema/policies.ts";
import { enqueueJob } from "../../jobs/job-queue.ts";
import { countPages, isPdf, listDocumentRows } from "../policies/policy-documents.ts";
import { matchStaleHeartbeat } from "./processing-lease.ts";

export async function enqueueProcessingJob(db: Database, policyId: string): Promise<void> {
  const documentRows = await listDocumentRows(db, policyId);
  await enqueueJob(db, documentRows.every(isPdf) ? "process_pdf_policy" : "process_photo_policy", {
    policyId,
  });
}

/** Moves a policy to `processing`, discards what was read from it, and withdraws any running job's lease. */
export async function queueProcessing(
  transaction: Database,
  policyId: string,
  options: { skipUnreadablePages?: boolean } = {},
): Promise<void> {
  const now = new Date();
  await transaction
    .update(policies)
    .set({
      ...options,
      status: "processing",
      failureReason: null,
      unreadablePages: [],
      pageCount: countPages(await listDocumentRows(transaction, policyId)),
      processedPageCount: 0,
      queuedAt: now,
      heartbeatAt: now,
      leaseId: null,
      attemptCount: 0,
    })
    .where(eq(policies.id, policyId));
  await transaction.delete(extractions).where(eq(extractions.policyId, policyId));
  await enqueueProcessingJob(transaction, policyId);
}

/** The queue keeps a killed worker's job locked for hours, so its policy gets a new job. */
export async function requeueStalledPolicies(db: Database): Promise<void> {
  const stalledPolicies = await db
    .select({ id: policies.id })
    .from(policies)
    .where(and(eq(policies.status, "processing"), matchStaleHeartbeat()));
  for (const policy of stalledPolicies) await enqueueProcessingJob(db, policy.id);
}
