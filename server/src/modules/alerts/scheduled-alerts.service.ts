import { addDays } from "date-fns";
import { and, between, eq, gt, inArray, type SQL } from "drizzle-orm";
import { formatDate } from "../../analysis/format.ts";
import { formatUtcDate } from "../../dates.ts";
import type { Database } from "../../db/database.ts";
import { REMINDER_LEAD_DAYS, reminders } from "../../db/schema/alerts.ts";
import { policies, policyChains } from "../../db/schema/policies.ts";
import { users } from "../../db/schema/users.ts";
import { getRenewingVersion, listChains } from "../policies/policy-chains.ts";
import { computeFireAt } from "../reminders/reminder-time.ts";
import { raiseAlerts } from "./alerts.service.ts";

const ENDING_ALERT_LEAD_DAYS = 5;
/** One day more than the longest lead time, for time zones ahead of UTC. */
const REMINDER_WINDOW_DAYS = Math.max(...REMINDER_LEAD_DAYS) + 1;

/** The chains with a version that ends within `dayCount` days of `now`. */
function matchEndingChains(db: Database, now: Date, dayCount: number): SQL {
  const chainIds = db
    .select({ id: policies.chainId })
    .from(policies)
    .where(between(policies.endDate, formatUtcDate(now), formatUtcDate(addDays(now, dayCount))));
  return inArray(policyChains.id, chainIds);
}

/** Puts each due reminder in the alert list, where a user who refused notifications sees it. */
export async function raiseReminderAlerts(db: Database, now: Date): Promise<void> {
  const isEndingChain = matchEndingChains(db, now, REMINDER_WINDOW_DAYS);
  const chains = await listChains(db, isEndingChain);
  const policiesByChainId = new Map(chains.map((chain) => [chain.id, getRenewingVersion(chain)]));
  const rows = await db
    .select({ reminder: reminders })
    .from(reminders)
    .innerJoin(policyChains, eq(policyChains.id, reminders.chainId))
    .where(and(eq(reminders.enabled, true), isEndingChain));

  for (const { reminder } of rows) {
    const policy = policiesByChainId.get(reminder.chainId);
    if (!policy?.endDate) continue;
    const fireAt = computeFireAt(policy.endDate, reminder);
    // A time that had already passed when the reminder or the end date was set never fires.
    if (fireAt > now || fireAt < reminder.updatedAt || fireAt < policy.updatedAt) continue;
    await raiseAlerts(db, [
      {
        userId: reminder.userId,
        key: `reminder:${policy.id}:${policy.endDate}:${reminder.leadDays}`,
        kind: "reminder",
        policyId: policy.id,
        title: `${policy.name} renews in ${reminder.leadDays} days`,
        body: `On ${formatDate(policy.endDate)}`,
      },
    ]);
  }
}

/** Tells owners with a paid plan about each policy that is about to end and has no renewal. */
export async function raiseEndingAlerts(db: Database, now: Date): Promise<void> {
  const paidUserIds = db.select({ id: users.id }).from(users).where(gt(users.planRenewsAt, now));
  const chains = await listChains(
    db,
    and(
      matchEndingChains(db, now, ENDING_ALERT_LEAD_DAYS),
      inArray(policyChains.ownerId, paidUserIds),
    ),
  );
  const lastEndDate = formatUtcDate(addDays(now, ENDING_ALERT_LEAD_DAYS));

  for (const chain of chains) {
    const { id, name, endDate } = getRenewingVersion(chain);
    if (endDate === null || endDate < formatUtcDate(now) || endDate > lastEndDate) continue;
    await raiseAlerts(db, [
      {
        userId: chain.ownerId,
        key: `ending:${id}:${endDate}`,
        kind: "policy_ending",
        policyId: id,
        title: `${name} is about to end`,
        body: `Its cover runs until ${formatDate(endDate)}`,
      },
    ]);
  }
}
