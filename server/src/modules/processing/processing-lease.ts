import { randomUUID } from "node:crypto";
import { subSeconds } from "date-fns";
import { and, eq, getTableColumns, isNull, lt, or, sql, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { policies, policyChains, type PolicyRow } from "../../db/schema/policies.ts";

/** A lease without a heartbeat for this long belongs to a worker that has died. */
export const LEASE_TIMEOUT_SECONDS = 30;

/** The right to process a policy. Changing its documents or deleting it withdraws the lease. */
export interface Lease {
  id: string;
  policy: PolicyRow & { ownerId: string };
}

export function matchLease(lease: Lease): SQL | undefined {
  return and(eq(policies.id, lease.policy.id), eq(policies.leaseId, lease.id));
}

export function matchStaleHeartbeat(): SQL {
  return lt(policies.heartbeatAt, subSeconds(new Date(), LEASE_TIMEOUT_SECONDS));
}

/** Returns null when the policy needs no processing or a live worker has it, so a repeated job does nothing. */
export async function acquireLease(db: Database, policyId: string): Promise<Lease | null> {
  const leaseId = randomUUID();
  const [policy] = await db
    .update(policies)
    .set({ leaseId, heartbeatAt: new Date(), attemptCount: sql`${policies.attemptCount} + 1` })
    .from(policyChains)
    .where(
      and(
        eq(policies.id, policyId),
        eq(policyChains.id, policies.chainId),
        eq(policies.status, "processing"),
        or(isNull(policies.leaseId), matchStaleHeartbeat()),
      ),
    )
    .returning({ ...getTableColumns(policies), ownerId: policyChains.ownerId });
  return policy ? { id: leaseId, policy } : null;
}

/** Records progress. Returns false when the lease was withdrawn. */
export async function renewLease(
  db: Database,
  lease: Lease,
  processedPageCount: number,
): Promise<boolean> {
  const { rowCount } = await db
    .update(policies)
    .set({ heartbeatAt: new Date(), processedPageCount })
    .where(matchLease(lease));
  return rowCount === 1;
}
