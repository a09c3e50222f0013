import { eq } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { signInChallenges } from "../../db/schema/auth.ts";
import { policyChains } from "../../db/schema/policies.ts";
import { users } from "../../db/schema/users.ts";
import type { Dependencies } from "../../dependencies.ts";
import { getUsage } from "../limits/limits.service.ts";
import { listChains } from "../policies/policy-chains.ts";
import { deletePolicyRows } from "../policies/policy-deletion.service.ts";
import { runPolicyChange } from "../policies/run-policy-change.ts";
import { getUser, type User } from "../users/users.service.ts";
import type { Account } from "./account.schemas.ts";

export async function getAccount(db: Database, userId: string): Promise<Account> {
  const user = await getUser(db, userId);
  return {
    id: user.id,
    email: user.email,
    createdAt: user.createdAt.toISOString(),
    plan: user.plan,
    planRenewsAt: user.planRenewsAt?.toISOString() ?? null,
    trialUsed: user.trialUsed,
    household: user.household,
    usage: await getUsage(db, user),
  };
}

/** Removes the user's rows and files at once. Deleting the user's row cascades to the other tables. */
export async function deleteAccount(
  { db, storage, rateLimiter }: Dependencies,
  { id, email }: User,
): Promise<void> {
  const documentIds = await runPolicyChange(db, id, async (transaction) => {
    const chains = await listChains(transaction, eq(policyChains.ownerId, id));
    const deletedDocumentIds = await deletePolicyRows(
      transaction,
      chains.flatMap((chain) => chain.versions),
    );
    await transaction.delete(signInChallenges).where(eq(signInChallenges.email, email));
    await transaction.delete(users).where(eq(users.id, id));
    return deletedDocumentIds;
  });
  await storage.deleteDocuments(documentIds);
  await rateLimiter.deleteCounters(id);
  await rateLimiter.deleteCounters(email);
}
