import { and, eq, inArray, or, sql, type Column, type SQL, type SQLWrapper } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { policies, policyChains } from "../../db/schema/policies.ts";
import { ApiError } from "../../http/api-error.ts";
import type { User } from "../users/users.service.ts";
import { listChains, type ChainedPolicy } from "./policy-chains.ts";

/**
 * The one visibility rule: a user sees their own chains and those shared with their household.
 * Questions, insights, alerts and reminders apply it when they are read, so unsharing hides them at once.
 */
export function matchVisibleChains(user: User): SQL | undefined {
  const isOwned = eq(policyChains.ownerId, user.id);
  return user.household ? or(isOwned, eq(policyChains.householdId, user.household.id)) : isOwned;
}

export function selectVisiblePolicyIds(db: Database, user: User): SQLWrapper {
  return db
    .select({ id: policies.id })
    .from(policies)
    .innerJoin(policyChains, eq(policyChains.id, policies.chainId))
    .where(matchVisibleChains(user));
}

/** Matches a row when the user can see every policy in its array column `policyIds`. */
export function matchVisiblePolicyIds(db: Database, user: User, policyIds: Column): SQL {
  return sql`${policyIds} <@ array${selectVisiblePolicyIds(db, user)}`;
}

export async function getVisiblePolicy(
  db: Database,
  user: User,
  policyId: string,
): Promise<ChainedPolicy> {
  const chainIds = db
    .select({ id: policies.chainId })
    .from(policies)
    .where(eq(policies.id, policyId));
  const [chain] = await listChains(
    db,
    and(inArray(policyChains.id, chainIds), matchVisibleChains(user)),
  );
  const policy = chain?.versions.find((version) => version.id === policyId);
  if (!chain || !policy) throw new ApiError("not_found", `policy ${policyId} does not exist`);
  return { chain, policy };
}

export async function getOwnedPolicy(
  db: Database,
  user: User,
  policyId: string,
): Promise<ChainedPolicy> {
  const chainedPolicy = await getVisiblePolicy(db, user, policyId);
  if (chainedPolicy.chain.ownerId !== user.id) {
    throw new ApiError("forbidden", `only the owner can change policy ${policyId}`);
  }
  return chainedPolicy;
}
