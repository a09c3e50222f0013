import { and, eq } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { extractions } from "../../db/schema/extractions.ts";
import { policies, type PolicyRow } from "../../db/schema/policies.ts";
import { enqueueJob } from "../../jobs/job-queue.ts";
import { countPages, isPdf, listDocumentRows } from "../policies/policy-documents.ts";
import { matchLease, matchStaleHeartbeat, type Lease } from "./processing-lease.ts";

async function enqueueProcessingJob(
  db: Database,
  { id, needsOcr }: Pick<PolicyRow, "id" | "needsOcr">,
): Promise<void> {
  await enqueueJob(db, needsOcr ? "process_scanned_policy" : "process_text_policy", {
    policyId: id,
  });
}

/** Gives a leased policy back to the queue without counting the attempt. */
export async function requeuePolicy(db: Database, lease: Lease, needsOcr: boolean): Promise<void> {
  const [policy] = await db
    .update(policies)
    .set({ leaseId: null, attemptCount: lease.policy.attemptCount - 1, needsOcr })
    .where(matchLease(lease))
    .returning();
  if (policy) await enqueueProcessingJob(db, policy);
}

/** Moves a policy to `processing`, discards what was read from it, and withdraws any running job's lease. */
export async function queueProcessing(
  transaction: Database,
  policyId: string,
  options: { skipUnreadablePages?: boolean } = {},
): Promise<void> {
  const now = new Date();
  const documentRows = await listDocumentRows(transaction, policyId);
  const needsOcr = !documentRows.every(isPdf);
  await transaction
    .update(policies)
    .set({
      ...options,
      status: "processing",
      failureReason: null,
      unreadablePages: [],
      needsOcr,
      pageCount: countPages(documentRows),
      processedPageCount: 0,
      queuedAt: now,
      heartbeatAt: now,
      leaseId: null,
      attemptCount: 0,
    })
    .where(eq(policies.id, policyId));
  await transaction.delete(extractions).where(eq(extractions.policyId, policyId));
  await enqueueProcessingJob(transaction, { id: policyId, needsOcr });
}

/** The queue keeps a killed worker's job locked for hours, so its policy gets a new job. */
export async function requeueStalledPolicies(db: Database): Promise<void> {
  const stalledPolicies = await db
    .select()
    .from(policies)
    .where(and(eq(policies.status, "processing"), matchStaleHeartbeat()));
  for (const policy of stalledPolicies) await enqueueProcessingJob(db, policy);
}
