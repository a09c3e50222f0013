import { and, eq, lte, type SQL } from "drizzle-orm";
import type { IsoDate } from "../../analysis/policy.types.ts";
import { addDaysToDate, formatUtcDate } from "../../dates.ts";
import type { Database } from "../../db/database.ts";
import { householdMembers } from "../../db/schema/households.ts";
import { pendingAnalyses } from "../../db/schema/insights.ts";
import { enqueueJob } from "../../jobs/job-queue.ts";
import type { PolicyChain } from "../policies/policy-chains.ts";
import type { User } from "../users/users.service.ts";

function matchDueAnalyses(): SQL {
  return lte(pendingAnalyses.dueOn, formatUtcDate(new Date()));
}

/** Marks the insights of the user and of their household as out of date, and queues their refresh. */
export async function requestAnalysis(
  transaction: Database,
  { id, household }: User,
): Promise<void> {
  const dueOn = formatUtcDate(new Date());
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
    .values(affectedUsers.map(({ userId }) => ({ userId, dueOn })))
    .onConflictDoUpdate({ target: pendingAnalyses.userId, set: { dueOn } });
  for (const { userId } of affectedUsers)
    await enqueueJob(transaction, "refresh_insights", { userId });
}

/** Requests an analysis for the first day after `today` on which a policy starts or has ended. */
export async function scheduleNextAnalysis(
  transaction: Database,
  userId: string,
  chains: PolicyChain[],
  today: IsoDate,
): Promise<void> {
  const [dueOn] = chains
    .flatMap((chain) => chain.versions)
    .flatMap(({ startDate, endDate }) => [startDate, endDate && addDaysToDate(endDate, 1)])
    .filter((date) => date !== null && date > today)
    .sort();
  if (dueOn) await transaction.insert(pendingAnalyses).values({ userId, dueOn });
}

/**
 * Removes the user's due request and reports whether there was one. A parallel caller waits here
 * until `transaction` ends, and a rollback restores the request.
 */
export async function takeAnalysisRequest(transaction: Database, userId: string): Promise<boolean> {
  const { rowCount } = await transaction
    .delete(pendingAnalyses)
    .where(and(eq(pendingAnalyses.userId, userId), matchDueAnalyses()));
  return rowCount === 1;
}

/** Queues the scheduled requests that are now due, and those whose job was lost with its worker. */
export async function enqueueDueAnalyses(db: Database): Promise<void> {
  const requests = await db.select().from(pendingAnalyses).where(matchDueAnalyses());
  for (const { userId } of requests) await enqueueJob(db, "refresh_insights", { userId });
}
