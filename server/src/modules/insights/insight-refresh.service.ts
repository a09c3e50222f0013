import { eq, inArray, ne } from "drizzle-orm";
import { formatUtcDate } from "../../dates.ts";
import type { Database } from "../../db/database.ts";
import { insights, type InsightRow } from "../../db/schema/insights.ts";
import { raiseAlerts, type NewAlert } from "../alerts/alerts.service.ts";
import { listVisibleChains } from "../policies/policy-access.ts";
import { getUser } from "../users/users.service.ts";
import { computeInsights } from "./compute-insights.ts";
import { scheduleNextAnalysis, takeAnalysisRequest } from "./pending-analyses.ts";

const policyNameList = new Intl.ListFormat("en-GB");

function buildAlerts({
  id,
  userId,
  kind,
  policyIds,
  title,
  body,
  details,
}: InsightRow): NewAlert[] {
  const alert = { userId, key: `insight:${id}`, insightId: id, title };
  if (kind === "overlap")
    return [
      { ...alert, kind, body: policyNameList.format(details.sides.map((side) => side.policyName)) },
    ];
  if (kind === "renewal_change") return [{ ...alert, kind, body, policyId: policyIds[0] }];
  return [];
}

/** Runs the analysis again if one of the user's policies has changed, started or ended since its last run. */
export function refreshInsights(db: Database, userId: string): Promise<void> {
  return db.transaction(async (transaction) => {
    if (!(await takeAnalysisRequest(transaction, userId))) return;
    const user = await getUser(transaction, userId);
    const chains = await listVisibleChains(transaction, user);
    const today = formatUtcDate(new Date());
    const computedInsights = await computeInsights(transaction, chains, today);
    await scheduleNextAnalysis(transaction, userId, chains, today);

    const currentKeys = computedInsights.map((insight) => insight.key);
    await transaction
      .update(insights)
      .set({ isCurrent: inArray(insights.key, currentKeys) })
      .where(eq(insights.userId, userId));

    const newAlerts: NewAlert[] = [];
    for (const [sortIndex, { involvesEndedPolicy, ...values }] of computedInsights.entries()) {
      const [row] = await transaction
        .insert(insights)
        .values({ ...values, sortIndex, userId, isCurrent: true })
        .onConflictDoUpdate({
          target: [insights.userId, insights.key],
          set: { ...values, sortIndex },
          // An acted insight keeps the estimate that the user acted on.
          setWhere: ne(insights.state, "acted"),
        })
        .returning();
      if (row?.state === "open" && !involvesEndedPolicy) newAlerts.push(...buildAlerts(row));
    }
    if (user.plan !== "free") await raiseAlerts(transaction, newAlerts);
  });
}
