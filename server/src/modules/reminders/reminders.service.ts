import { and, eq } from "drizzle-orm";
import { getFirstRow, type Database } from "../../db/database.ts";
import { reminders, type ReminderRow } from "../../db/schema/alerts.ts";
import { ApiError } from "../../http/api-error.ts";
import { assertWithinQuotas } from "../limits/limits.service.ts";
import { getVisiblePolicy, listVisibleChains } from "../policies/policy-access.ts";
import { getRenewingVersion, type PolicyChain } from "../policies/policy-chains.ts";
import { runWithUserLock, type User } from "../users/users.service.ts";
import { computeFireAt } from "./reminder-time.ts";
import type { Reminder, ReminderInput } from "./reminders.schemas.ts";

function serializeReminder(row: ReminderRow, chain: PolicyChain): Reminder {
  const policy = getRenewingVersion(chain);
  return {
    id: row.id,
    policyId: policy.id,
    policyName: policy.name,
    endDate: policy.endDate,
    leadDays: row.leadDays,
    enabled: row.enabled,
    timeZone: row.timeZone,
    fireAt: policy.endDate && computeFireAt(policy.endDate, row).toISOString(),
  };
}

export async function listReminders(db: Database, user: User): Promise<Reminder[]> {
  const chains = await listVisibleChains(db, user);
  const rows = await db.select().from(reminders).where(eq(reminders.userId, user.id));
  return chains.flatMap((chain) =>
    rows.filter((row) => row.chainId === chain.id).map((row) => serializeReminder(row, chain)),
  );
}

export function saveReminder(
  db: Database,
  userId: string,
  { policyId, ...settings }: ReminderInput,
): Promise<Reminder> {
  return runWithUserLock(db, userId, async (transaction, user) => {
    const { chain } = await getVisiblePolicy(transaction, user, policyId);
    const [previous] = await transaction
      .select()
      .from(reminders)
      .where(and(eq(reminders.userId, userId), eq(reminders.chainId, chain.id)));
    const isBeingEnabled = settings.enabled && !previous?.enabled;
    if (isBeingEnabled && getRenewingVersion(chain).endDate === null) {
      throw new ApiError("end_date_missing", `policy ${policyId} has no endDate`);
    }

    const savedRows = await transaction
      .insert(reminders)
      .values({ ...settings, userId, chainId: chain.id })
      .onConflictDoUpdate({ target: [reminders.userId, reminders.chainId], set: settings })
      .returning();
    if (isBeingEnabled) await assertWithinQuotas(transaction, user, ["reminders"]);
    return serializeReminder(getFirstRow(savedRows), chain);
  });
}
