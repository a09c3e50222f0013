import { and, arrayOverlaps, eq, inArray, notExists } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { documents } from "../../db/schema/documents.ts";
import { insights } from "../../db/schema/insights.ts";
import { policies, policyChains, type PolicyRow } from "../../db/schema/policies.ts";
import { questions } from "../../db/schema/questions.ts";
import type { Dependencies } from "../../dependencies.ts";
import { getOwnedPolicy } from "./policy-access.ts";
import { runPolicyChange } from "./run-policy-change.ts";

/**
 * Deletes policies with every row that quotes them, and the chains that become empty. Returns the
 * ids of their documents, whose files the caller deletes after the commit.
 */
export async function deletePolicyRows(
  transaction: Database,
  policyRows: PolicyRow[],
): Promise<string[]> {
  if (policyRows.length === 0) return [];
  const policyIds = policyRows.map((policy) => policy.id);
  const chainIds = policyRows.map((policy) => policy.chainId);

  await transaction.delete(questions).where(arrayOverlaps(questions.policyIds, policyIds));
  await transaction.delete(insights).where(arrayOverlaps(insights.policyIds, policyIds));
  const deletedDocuments = await transaction
    .delete(documents)
    .where(inArray(documents.policyId, policyIds))
    .returning({ id: documents.id });
  await transaction.delete(policies).where(inArray(policies.id, policyIds));
  const remainingVersions = transaction
    .select({ id: policies.id })
    .from(policies)
    .where(eq(policies.chainId, policyChains.id));
  await transaction
    .delete(policyChains)
    .where(and(inArray(policyChains.id, chainIds), notExists(remainingVersions)));
  return deletedDocuments.map((document) => document.id);
}

export async function deletePolicy(
  { db, storage }: Dependencies,
  userId: string,
  policyId: string,
  versions: "one" | "all",
): Promise<void> {
  const documentIds = await runPolicyChange(db, userId, async (transaction, user) => {
    const { chain, policy } = await getOwnedPolicy(transaction, user, policyId);
    return deletePolicyRows(transaction, versions === "all" ? chain.versions : [policy]);
  });
  await storage.deleteDocuments(documentIds);
}
