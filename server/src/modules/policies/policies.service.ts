import { eq, sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { extractions } from "../../db/schema/extractions.ts";
import { ApiError } from "../../http/api-error.ts";
import { assertWithinQuotas } from "../limits/limits.service.ts";
import { queueProcessing } from "../processing/processing-queue.ts";
import type { User } from "../users/users.service.ts";
import type { Policy, PolicyOverview } from "./policies.schemas.ts";
import { getOwnedPolicy, getVisiblePolicy, listVisibleChains } from "./policy-access.ts";
import type { PolicyContent } from "./policy-content.schemas.ts";
import { listPolicyDocuments } from "./policy-documents.ts";
import { serializeContent, serializeOverview } from "./policy-responses.ts";
import { runPolicyChange } from "./run-policy-change.ts";

const queryContent = definePreparedQuery("policy_content", (db) =>
  db
    .select({ content: extractions.content })
    .from(extractions)
    .where(eq(extractions.policyId, sql.placeholder("policyId"))),
);

/** Lists the newest version of each chain that the user can see. */
export async function listPolicies(db: Database, user: User): Promise<PolicyOverview[]> {
  const chains = await listVisibleChains(db, user);
  return chains.map((chain) => serializeOverview({ chain, policy: chain.versions[0] }, user.id));
}

export async function findPolicyContent(
  db: Database,
  policyId: string,
): Promise<PolicyContent | undefined> {
  const [row] = await queryContent(db, { policyId });
  return row?.content;
}

export async function getPolicy(db: Database, user: User, policyId: string): Promise<Policy> {
  const { chain, policy } = await getVisiblePolicy(db, user, policyId);
  return {
    ...serializeOverview({ chain, policy }, user.id),
    ...serializeContent(policy, await findPolicyContent(db, policyId)),
    documents: await listPolicyDocuments(db, user.id, policyId),
    documentKinds: policy.documentKinds,
    selectedTier: policy.selectedTier,
    correctedFields: policy.correctedFields,
  };
}

export function retryPolicy(
  db: Database,
  userId: string,
  policyId: string,
  skipUnreadablePages: boolean,
): Promise<void> {
  return runPolicyChange(db, userId, async (transaction, user) => {
    const { policy } = await getOwnedPolicy(transaction, user, policyId);
    if (policy.status !== "failed") {
      throw new ApiError("policy_not_failed", `policy ${policyId} has status ${policy.status}`);
    }
    await queueProcessing(transaction, policyId, { skipUnreadablePages });
    await assertWithinQuotas(transaction, user, ["policies", "pdfs"]);
  });
}
