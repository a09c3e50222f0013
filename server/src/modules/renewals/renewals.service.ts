import { hash, randomUUID } from "node:crypto";
import { and, eq } from "drizzle-orm";
import { compareRenewal } from "../../analysis/comparison/compare-renewal.ts";
import type { ChangeSide, PolicyVersion } from "../../analysis/comparison/comparison.types.ts";
import { SUMMARY_FIELD_NAMES } from "../../analysis/policy.types.ts";
import type { Database } from "../../db/database.ts";
import { renewalComparisons } from "../../db/schema/extractions.ts";
import type { PolicyRow } from "../../db/schema/policies.ts";
import { ApiError } from "../../http/api-error.ts";
import { loadSourceResolver } from "../documents/sources.ts";
import { getVisiblePolicy } from "../policies/policy-access.ts";
import { isReady, listEarlierVersions } from "../policies/policy-chains.ts";
import { loadExtractions } from "../policies/policy-extractions.ts";
import type { User } from "../users/users.service.ts";
import type { HighlightedSource, RenewalChanges } from "./renewals.schemas.ts";

function hashInputs(versions: PolicyRow[]): string {
  const inputs = versions.map((policy) => [
    policy.extractionId,
    policy.selectedTier,
    policy.correctedFields,
    SUMMARY_FIELD_NAMES.map((field) => policy[field]),
  ]);
  return hash("sha256", JSON.stringify(inputs));
}

async function loadVersion(db: Database, policy: PolicyRow): Promise<PolicyVersion> {
  const extraction = (await loadExtractions(db, [policy.id])).get(policy.id);
  if (!extraction) throw new Error(`policy ${policy.id} has no stored extraction`);
  return { ...policy, facts: extraction, items: extraction.items, clauses: extraction.clauses };
}

async function computeChanges(
  db: Database,
  previous: PolicyRow,
  current: PolicyRow,
): Promise<RenewalChanges> {
  const { summary, scopeNote, changes } = compareRenewal(
    await loadVersion(db, previous),
    await loadVersion(db, current),
  );
  const quotes = changes
    .flatMap((change) => [change.previous, change.current])
    .flatMap((side) => side?.quote ?? []);
  const { createSource } = await loadSourceResolver(db, quotes);

  function createHighlightedSource(side: ChangeSide | null): HighlightedSource | null {
    return side?.quote ? { ...createSource(side.quote), highlights: side.highlights } : null;
  }

  return {
    summary,
    scopeNote,
    changes: changes.map((change) => ({
      id: randomUUID(),
      change: change.change,
      field: change.field,
      difference: change.difference,
      oldValue: change.previous?.value ?? null,
      newValue: change.current?.value ?? null,
      oldQuote: change.previous?.quote?.text ?? null,
      newQuote: change.current?.quote?.text ?? null,
      oldSource: createHighlightedSource(change.previous),
      newSource: createHighlightedSource(change.current),
    })),
  };
}

/** Compares two ready versions. The result is stored until either is edited or read again. */
export async function compareVersions(
  db: Database,
  previous: PolicyRow,
  current: PolicyRow,
): Promise<RenewalChanges> {
  const inputHash = hashInputs([previous, current]);
  const [stored] = await db
    .select()
    .from(renewalComparisons)
    .where(
      and(eq(renewalComparisons.policyId, current.id), eq(renewalComparisons.inputHash, inputHash)),
    );
  if (stored) return stored.result;

  const comparison = {
    policyId: current.id,
    previousPolicyId: previous.id,
    inputHash,
    result: await computeChanges(db, previous, current),
  };
  await db
    .insert(renewalComparisons)
    .values(comparison)
    .onConflictDoUpdate({ target: renewalComparisons.policyId, set: comparison });
  return comparison.result;
}

export async function getRenewalChanges(
  db: Database,
  user: User,
  policyId: string,
): Promise<RenewalChanges> {
  const { chain, policy } = await getVisiblePolicy(db, user, policyId);
  const previous = listEarlierVersions({ chain, policy }).find(isReady);
  if (!isReady(policy))
    throw new ApiError("no_ready_policy", `policy ${policyId} has status ${policy.status}`);
  if (!previous)
    throw new ApiError("no_previous_version", `policy ${policyId} has no earlier ready version`);
  return compareVersions(db, previous, policy);
}
