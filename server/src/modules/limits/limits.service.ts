import { and, countDistinct, eq, inArray, ne, sql, type SQL } from "drizzle-orm";
import { formatUtcMonth } from "../../dates.ts";
import { getFirstRow, type Database } from "../../db/database.ts";
import { reminders } from "../../db/schema/alerts.ts";
import { documents } from "../../db/schema/documents.ts";
import { policies, policyChains } from "../../db/schema/policies.ts";
import { usageCounters } from "../../db/schema/users.ts";
import { ApiError } from "../../http/api-error.ts";
import { matchVisibleChains } from "../policies/policy-access.ts";
import type { User } from "../users/users.service.ts";
import type { Quota, Usage } from "./limits.schemas.ts";

type QuotaName = keyof Usage;

const FREE_QUOTAS: Record<
  QuotaName,
  { limit: number; countUsed: (db: Database, user: User) => Promise<number> }
> = {
  policies: { limit: 1, countUsed: countPolicyChains },
  pdfs: { limit: 5, countUsed: countPdfs },
  questions: { limit: 10, countUsed: countQuestionsThisMonth },
  reminders: { limit: 1, countUsed: countEnabledReminders },
};

/** A failed policy uses no quota, so it never blocks a free user. */
function matchCountedPolicies(db: Database, user: User): SQL | undefined {
  const chainIds = db
    .select({ id: policyChains.id })
    .from(policyChains)
    .where(eq(policyChains.ownerId, user.id));
  return and(inArray(policies.chainId, chainIds), ne(policies.status, "failed"));
}

async function countPolicyChains(db: Database, user: User): Promise<number> {
  const rows = await db
    .select({ chainCount: countDistinct(policies.chainId) })
    .from(policies)
    .where(matchCountedPolicies(db, user));
  return getFirstRow(rows).chainCount;
}

async function countPdfs(db: Database, user: User): Promise<number> {
  const policyIds = db
    .select({ id: policies.id })
    .from(policies)
    .where(matchCountedPolicies(db, user));
  return db.$count(
    documents,
    and(inArray(documents.policyId, policyIds), eq(documents.mimeType, "application/pdf")),
  );
}

async function countQuestionsThisMonth(db: Database, user: User): Promise<number> {
  const [counter] = await db
    .select()
    .from(usageCounters)
    .where(
      and(eq(usageCounters.userId, user.id), eq(usageCounters.month, formatUtcMonth(new Date()))),
    );
  return counter?.questionsUsed ?? 0;
}

async function countEnabledReminders(db: Database, user: User): Promise<number> {
  const chainIds = db
    .select({ id: policyChains.id })
    .from(policyChains)
    .where(matchVisibleChains(user));
  return db.$count(
    reminders,
    and(
      eq(reminders.userId, user.id),
      eq(reminders.enabled, true),
      inArray(reminders.chainId, chainIds),
    ),
  );
}

export async function getQuota(db: Database, user: User, name: QuotaName): Promise<Quota> {
  const { limit, countUsed } = FREE_QUOTAS[name];
  return { used: await countUsed(db, user), limit: user.plan === "free" ? limit : null };
}

export async function getUsage(db: Database, user: User): Promise<Usage> {
  return {
    policies: await getQuota(db, user, "policies"),
    pdfs: await getQuota(db, user, "pdfs"),
    questions: await getQuota(db, user, "questions"),
    reminders: await getQuota(db, user, "reminders"),
  };
}

/**
 * Call this inside `runWithUserLock`, after the write that uses the quota. When the plan's limit is
 * exceeded it throws `limit_reached`, which rolls that write back.
 */
export async function assertWithinQuotas(
  transaction: Database,
  user: User,
  names: QuotaName[],
): Promise<void> {
  if (user.plan !== "free") return;
  for (const name of names) {
    const { limit, countUsed } = FREE_QUOTAS[name];
    if ((await countUsed(transaction, user)) > limit) {
      throw new ApiError("limit_reached", `the free plan's limit on ${name} is ${limit}`, {
        limit: name,
      });
    }
  }
}

/** Counts one answered question of a free user. Call it inside `runWithUserLock`. */
export async function consumeQuestionQuota(transaction: Database, user: User): Promise<void> {
  if (user.plan !== "free") return;
  await transaction
    .insert(usageCounters)
    .values({ userId: user.id, month: formatUtcMonth(new Date()), questionsUsed: 1 })
    .onConflictDoUpdate({
      target: [usageCounters.userId, usageCounters.month],
      set: { questionsUsed: sql`${usageCounters.questionsUsed} + 1` },
    });
  await assertWithinQuotas(transaction, user, ["questions"]);
}

export function assertHouseholdAllowed(user: User): void {
  if (user.plan === "free") {
    throw new ApiError("limit_reached", "the free plan has no household sharing", {
      limit: "household",
    });
  }
}
