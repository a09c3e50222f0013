import { desc, eq, type SQL } from "drizzle-orm";
import { selectCurrentVersion } from "../../analysis/policy-rules.ts";
import type { IsoDate } from "../../analysis/policy.types.ts";
import { getFirstRow, type Database } from "../../db/database.ts";
import type { SelectQuery } from "../../db/prepared-query.ts";
import { policies, policyChains, type PolicyRow } from "../../db/schema/policies.ts";
import { users } from "../../db/schema/users.ts";

export interface PolicyChain {
  id: string;
  ownerId: string;
  ownerEmail: string;
  householdId: string | null;
  /** Newest first. */
  versions: [PolicyRow, ...PolicyRow[]];
}

export interface ChainedPolicy {
  chain: PolicyChain;
  policy: PolicyRow;
}

interface VersionRow {
  chain: typeof policyChains.$inferSelect;
  ownerEmail: string;
  policy: PolicyRow;
}

export function selectVersions(db: Database, condition: SQL | undefined): SelectQuery<VersionRow> {
  return db
    .select({ chain: policyChains, ownerEmail: users.email, policy: policies })
    .from(policyChains)
    .innerJoin(users, eq(users.id, policyChains.ownerId))
    .innerJoin(policies, eq(policies.chainId, policyChains.id))
    .where(condition)
    .orderBy(policyChains.id, desc(policies.versionNumber));
}

/** Returns the chains with the most recently added first. */
export function groupVersionsByChain(rows: VersionRow[]): PolicyChain[] {
  const chainsById = new Map<string, PolicyChain>();
  for (const { chain, ownerEmail, policy } of rows) {
    const knownChain = chainsById.get(chain.id);
    if (knownChain) knownChain.versions.push(policy);
    else chainsById.set(chain.id, { ...chain, ownerEmail, versions: [policy] });
  }
  return [...chainsById.values()].sort(
    (left, right) => right.versions[0].createdAt.getTime() - left.versions[0].createdAt.getTime(),
  );
}

/** Loads the chains that match `condition` with all their versions, in one query. */
export async function listChains(db: Database, condition: SQL | undefined): Promise<PolicyChain[]> {
  return groupVersionsByChain(await selectVersions(db, condition));
}

export async function createChain(
  db: Database,
  ownerId: string,
  householdId: string | null,
): Promise<string> {
  return getFirstRow(await db.insert(policyChains).values({ ownerId, householdId }).returning()).id;
}

export function isReady(policy: PolicyRow): boolean {
  return policy.status === "ready";
}

/** Returns the ready version in force on `today`, else the newest ready one. */
export function findCurrentVersion(chain: PolicyChain, today: IsoDate): PolicyRow | undefined {
  return selectCurrentVersion(chain.versions.filter(isReady).reverse(), today);
}

/** Returns the version whose end date is the chain's next renewal. */
export function getRenewingVersion(chain: PolicyChain): PolicyRow {
  return chain.versions.find(isReady) ?? chain.versions[0];
}

/** Newest first. */
export function listEarlierVersions({ chain, policy }: ChainedPolicy): PolicyRow[] {
  return chain.versions.filter((version) => version.versionNumber < policy.versionNumber);
}
