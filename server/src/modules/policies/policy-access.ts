import {
  and,
  eq,
  inArray,
  or,
  sql,
  type Column,
  type Placeholder,
  type SQL,
  type SQLWrapper,
} from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { policies, policyChains } from "../../db/schema/policies.ts";
import { ApiError } from "../../http/api-error.ts";
import type { User } from "../users/users.service.ts";
import {
  groupVersionsByChain,
  selectVersions,
  type ChainedPolicy,
  type PolicyChain,
} from "./policy-chains.ts";

interface Viewer {
  id: string | Placeholder;
  household: { id: string | Placeholder } | null;
}

const PLACEHOLDER_VIEWER: Viewer = {
  id: sql.placeholder("userId"),
  household: { id: sql.placeholder("householdId") },
};

/**
 * The one visibility rule: a user sees their own chains and those shared with their household.
 * Questions, insights, alerts and reminders apply it when they are read, so unsharing hides them at once.
 */
export function matchVisibleChains({ id, household }: Viewer): SQL | undefined {
  const isOwned = eq(policyChains.ownerId, id);
  return household ? or(isOwned, eq(policyChains.householdId, household.id)) : isOwned;
}

const queryVisibleVersions = definePreparedQuery("visible_versions", (db) =>
  selectVersions(db, matchVisibleChains(PLACEHOLDER_VIEWER)),
);

const queryVisibleVersionsOfPolicy = definePreparedQuery("visible_versions_of_policy", (db) => {
  const chainIds = db
    .select({ id: policies.chainId })
    .from(policies)
    .where(eq(policies.id, sql.placeholder("policyId")));
  return selectVersions(
    db,
    and(inArray(policyChains.id, chainIds), matchVisibleChains(PLACEHOLDER_VIEWER)),
  );
});

function getViewerValues(user: User): { userId: string; householdId: string | null } {
  return { userId: user.id, householdId: user.household?.id ?? null };
}

export async function listVisibleChains(db: Database, user: User): Promise<PolicyChain[]> {
  return groupVersionsByChain(await queryVisibleVersions(db, getViewerValues(user)));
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
  const rows = await queryVisibleVersionsOfPolicy(db, { ...getViewerValues(user), policyId });
  const [chain] = groupVersionsByChain(rows);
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
