import { LRUCache } from "lru-cache";
import { buildPolicyIndex, type PolicyIndex } from "../../analysis/answering/policy-index.ts";
import type { Database } from "../../db/database.ts";
import type { PolicyRow } from "../../db/schema/policies.ts";
import { loadExtractions } from "../policies/policy-extractions.ts";

/** Bounds the cache's memory. A 50-page booklet has about 1,000 clauses. */
const MAX_CACHED_CLAUSE_COUNT = 40_000;

/** Search indexes by `extractionId`. An extraction never changes, so an entry is never stale. */
export type PolicyIndexCache = LRUCache<string, PolicyIndex>;

export function createPolicyIndexCache(): PolicyIndexCache {
  return new LRUCache({ maxSize: MAX_CACHED_CLAUSE_COUNT });
}

/** Returns the search indexes by policy id, loading those that are not cached in one query. */
export async function loadPolicyIndexes(
  db: Database,
  cache: PolicyIndexCache,
  policyRows: PolicyRow[],
): Promise<Map<string, PolicyIndex>> {
  const indexes = new Map<string, PolicyIndex>();
  const missingPolicies: PolicyRow[] = [];
  for (const policy of policyRows) {
    const index = cache.get(policy.extractionId);
    if (index) indexes.set(policy.id, index);
    else missingPolicies.push(policy);
  }
  if (missingPolicies.length === 0) return indexes;

  const missingPolicyIds = missingPolicies.map((policy) => policy.id);
  const extractions = await loadExtractions(db, missingPolicyIds);
  for (const policy of missingPolicies) {
    const extraction = extractions.get(policy.id);
    if (!extraction) continue;
    const index = buildPolicyIndex(extraction);
    cache.set(policy.extractionId, index, { size: Math.max(extraction.clauses.length, 1) });
    indexes.set(policy.id, index);
  }
  return indexes;
}
