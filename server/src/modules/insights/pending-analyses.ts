import { subMinutes } from "date-fns";
import { eq, lt } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { householdMembers } from "../../db/schema/households.ts";
import { pendingAnalyses } from "../../db/schema/insights.ts";
import { enqueueJob } from "../../jobs/job-queue.ts";
import type { User } from "../users/users.service.ts";

const STALLED_ANALYSIS_MINUTES = 1;

/** Marks the insights of the user and of their household as out of date, and queues their refresh. */
export async function requestAnalysis(
  transaction: Database,
  { id, household }: User,
): Promise<void> {
  const requestedAt = new Date();
  const affectedUsers = household
    ? await transaction
        .select()
        .from(householdMembers)
        .where(eq(householdMembers.householdId, household.id))
        .orderBy(householdMembers.userId)
    : [{ userId: id }];
  // The update locks an existing request, so no refresh can take it before this change commits.
  await transaction
    .insert(pendingAnalyses)
    .values(affectedUsers.map(({ userId }) => ({ userId, requestedAt })))
    .onConflictDoUpdate({ target: pendingAnalyses.userId, set: { requestedAt } });
  for (const { userId } of affectedUsers)
    await enqueueJob(transaction, "refresh_insights", { userId });
}

/**
 * Removes the user's request and reports whether there was one. A parallel caller waits here until
 * `transaction` ends, and a rollback restores the request.
 */
export async function takeAnalysisRequest(transaction: Database, userId: string): Promise<boolean> {
  const { rowCount } = await transaction
    .delete(pendingAnalyses)
    .where(eq(pendingAnalyses.userId, userId));
  return rowCount === 1;
}

/** Queues the requests whose job was lost with its worker. */
export async function requeuePendingAnalyses(db: Database): Promise<void> {
  const requests = await db
    .select()
    .from(pendingAnalyses)
    .where(lt(pendingAnalyses.requestedAt, subMinutes(new Date(), STALLED_ANALYSIS_MINUTES)));
  for (const { userId } of requests) await enqueueJob(db, "refresh_insights", { userId });
}
