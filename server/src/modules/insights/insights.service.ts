import { and, eq } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { insights, type InsightRow } from "../../db/schema/insights.ts";
import { ApiError } from "../../http/api-error.ts";
import { runWithUserLock, type User } from "../users/users.service.ts";
import { matchVisibleInsights } from "./insight-access.ts";
import { refreshInsights } from "./insight-refresh.service.ts";
import type { Insight, InsightList } from "./insights.schemas.ts";
import { requestAnalysis } from "./pending-analyses.ts";
import { buildSavingsTracker } from "./savings-tracker.ts";

function serializeInsight(row: InsightRow): Insight {
  return {
    id: row.id,
    userId: row.userId,
    kind: row.kind,
    policyIds: row.policyIds,
    title: row.title,
    body: row.body,
    estSavingYearly: row.estSavingYearly,
    currency: row.currency,
    state: row.state,
    createdAt: row.createdAt.toISOString(),
    ...row.details,
  };
}

/** Finishes any pending analysis first, so that the list reflects the change that the user just made. */
export async function listInsights(db: Database, user: User): Promise<InsightList> {
  await refreshInsights(db, user.id);
  const rows = await db
    .select()
    .from(insights)
    .where(matchVisibleInsights(db, user))
    .orderBy(insights.sortIndex, insights.id);
  return {
    insights: rows.map(serializeInsight),
    savingsTracker: user.plan === "free" ? null : buildSavingsTracker(rows, new Date()),
  };
}

export function setInsightState(
  db: Database,
  userId: string,
  insightId: string,
  state: Insight["state"],
): Promise<Insight> {
  return runWithUserLock(db, userId, async (transaction, user) => {
    // The analysis leaves an acted insight as it was, so a reopened one may be out of date.
    if (state === "open") await requestAnalysis(transaction, user);
    const [row] = await transaction
      .update(insights)
      .set({ state })
      .where(and(eq(insights.id, insightId), matchVisibleInsights(transaction, user)))
      .returning();
    if (!row) throw new ApiError("not_found", `insight ${insightId} does not exist`);
    return serializeInsight(row);
  });
}
