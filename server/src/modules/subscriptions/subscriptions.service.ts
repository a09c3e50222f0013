import { and, eq, lte, ne } from "drizzle-orm";
import { users, type UserRow } from "../../db/schema/users.ts";
import type { Dependencies } from "../../dependencies.ts";
import { ApiError } from "../../http/api-error.ts";
import { runWithUserLock } from "../users/users.service.ts";

/** Verifies the receipt of a purchase or a restore, and stores the plan that it grants. */
export async function applyReceipt(
  { db, receiptVerifier }: Dependencies,
  userId: string,
  receipt: string,
): Promise<void> {
  if (!receiptVerifier)
    throw new ApiError("purchases_unavailable", "this server has no receipt verifier");
  const entitlement = await receiptVerifier.verifyReceipt(receipt);
  if (!entitlement) throw new ApiError("receipt_invalid", "receipt is not genuine or has lapsed");

  const { subscriptionId, plan, expiresAt } = entitlement;
  await runWithUserLock(db, userId, async (transaction, user) => {
    if (
      await transaction.$count(
        users,
        and(eq(users.subscriptionId, subscriptionId), ne(users.id, userId)),
      )
    ) {
      throw new ApiError("receipt_in_use", "receipt belongs to another account");
    }
    if (plan === "trial" && user.trialUsed && user.subscriptionId !== subscriptionId) {
      throw new ApiError("trial_used", "the account has already had its trial");
    }
    await transaction
      .update(users)
      .set({ plan, planRenewsAt: expiresAt, trialUsed: true, subscriptionId, receipt })
      .where(eq(users.id, userId));
  });
}

/** At the end of a paid period or trial, moves the user to the next period, or to the free plan. */
export async function renewSubscriptionIfDue(
  { db, logger, receiptVerifier }: Dependencies,
  user: UserRow,
): Promise<void> {
  const { id, planRenewsAt, receipt } = user;
  if (planRenewsAt === null || planRenewsAt > new Date()) return;
  try {
    const entitlement = receipt ? await receiptVerifier?.verifyReceipt(receipt) : null;
    await db
      .update(users)
      .set({ plan: entitlement?.plan ?? "free", planRenewsAt: entitlement?.expiresAt ?? null })
      // A purchase made during the verification changes `planRenewsAt`, and must not be overwritten.
      .where(and(eq(users.id, id), eq(users.planRenewsAt, planRenewsAt)));
  } catch (error) {
    logger.error({ err: error, userId: id }, "subscription renewal failed and stays due");
  }
}

export async function renewDueSubscriptions(dependencies: Dependencies): Promise<void> {
  const dueUsers = await dependencies.db
    .select()
    .from(users)
    .where(lte(users.planRenewsAt, new Date()));
  for (const user of dueUsers) await renewSubscriptionIfDue(dependencies, user);
}
