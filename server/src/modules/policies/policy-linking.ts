import { and, eq, gte, notInArray, sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { reminders } from "../../db/schema/alerts.ts";
import { policies, policyChains } from "../../db/schema/policies.ts";
import { ApiError } from "../../http/api-error.ts";
import { assertWithinQuotas } from "../limits/limits.service.ts";
import type { User } from "../users/users.service.ts";
import { getOwnedPolicy } from "./policy-access.ts";
import {
  createChain,
  listEarlierVersions,
  type ChainedPolicy,
  type PolicyChain,
} from "./policy-chains.ts";

/** Moves the policy and its later versions to a chain of their own. */
async function splitChain(transaction: Database, { chain, policy }: ChainedPolicy): Promise<void> {
  await transaction
    .update(policies)
    .set({ chainId: await createChain(transaction, chain.ownerId, chain.householdId) })
    .where(and(eq(policies.chainId, chain.id), gte(policies.versionNumber, policy.versionNumber)));
}

/** Appends the versions of `source` to `target`. The result is shared only if both were. */
async function mergeChains(
  transaction: Database,
  source: PolicyChain,
  target: PolicyChain,
): Promise<void> {
  await transaction
    .update(policies)
    .set({
      chainId: target.id,
      versionNumber: sql`${policies.versionNumber} + ${target.versions[0].versionNumber}`,
    })
    .where(eq(policies.chainId, source.id));
  const remindedUserIds = transaction
    .select({ id: reminders.userId })
    .from(reminders)
    .where(eq(reminders.chainId, target.id));
  await transaction
    .update(reminders)
    .set({ chainId: target.id })
    .where(and(eq(reminders.chainId, source.id), notInArray(reminders.userId, remindedUserIds)));
  if (source.householdId === null) {
    await transaction
      .update(policyChains)
      .set({ householdId: null })
      .where(eq(policyChains.id, target.id));
  }
  await transaction.delete(policyChains).where(eq(policyChains.id, source.id));
}

/** Links a policy as the renewal of another, or unlinks it when `previousVersionId` is null. */
export async function setPreviousVersion(
  transaction: Database,
  user: User,
  policyId: string,
  previousVersionId: string | null,
): Promise<void> {
  const chainedPolicy = await getOwnedPolicy(transaction, user, policyId);
  const linkedVersionId = listEarlierVersions(chainedPolicy)[0]?.id ?? null;
  if (previousVersionId === linkedVersionId) return;

  if (previousVersionId === null) {
    await splitChain(transaction, chainedPolicy);
    await assertWithinQuotas(transaction, user, ["policies"]);
    return;
  }
  const target = await getOwnedPolicy(transaction, user, previousVersionId);
  if (linkedVersionId !== null || target.chain.id === chainedPolicy.chain.id) {
    throw new ApiError(
      "invalid_request",
      `policy ${policyId} is already a renewal, or in the chain of previousVersionId`,
    );
  }
  await mergeChains(transaction, chainedPolicy.chain, target.chain);
}
