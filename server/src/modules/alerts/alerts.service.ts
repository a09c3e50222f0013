import { and, desc, eq, inArray, isNull, or } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { alerts } from "../../db/schema/alerts.ts";
import { insights } from "../../db/schema/insights.ts";
import { matchVisibleInsights } from "../insights/insight-access.ts";
import { selectVisiblePolicyIds } from "../policies/policy-access.ts";
import type { User } from "../users/users.service.ts";
import type { Alert } from "./alerts.schemas.ts";

export type NewAlert = typeof alerts.$inferInsert;

/** Skips an alert whose `key` the user already has. */
export async function raiseAlerts(db: Database, newAlerts: NewAlert[]): Promise<void> {
  if (newAlerts.length > 0) await db.insert(alerts).values(newAlerts).onConflictDoNothing();
}

/** Lists the alerts whose subject the user can still open, newest first. */
export async function listAlerts(db: Database, user: User): Promise<Alert[]> {
  const visibleInsightIds = db
    .select({ id: insights.id })
    .from(insights)
    .where(matchVisibleInsights(db, user));
  const rows = await db
    .select()
    .from(alerts)
    .where(
      and(
        eq(alerts.userId, user.id),
        or(isNull(alerts.policyId), inArray(alerts.policyId, selectVisiblePolicyIds(db, user))),
        or(isNull(alerts.insightId), inArray(alerts.insightId, visibleInsightIds)),
      ),
    )
    .orderBy(desc(alerts.createdAt), alerts.id);
  return rows.map(({ id, kind, policyId, insightId, title, body, isRead, createdAt }) => ({
    id,
    kind,
    policyId,
    insightId,
    title,
    body,
    isRead,
    createdAt: createdAt.toISOString(),
  }));
}

export async function markAlertsRead(
  db: Database,
  userId: string,
  alertIds: string[],
): Promise<void> {
  await db
    .update(alerts)
    .set({ isRead: true })
    .where(and(eq(alerts.userId, userId), inArray(alerts.id, alertIds)));
}
