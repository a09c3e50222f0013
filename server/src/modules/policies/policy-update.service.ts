import { eq } from "drizzle-orm";
import {
  SUMMARY_FIELD_NAMES,
  type PolicySummary,
  type SummaryFieldName,
} from "../../analysis/policy.types.ts";
import type { Database } from "../../db/database.ts";
import { policies, policyChains, type PolicyRow } from "../../db/schema/policies.ts";
import { ApiError } from "../../http/api-error.ts";
import { queueProcessing } from "../processing/processing-queue.ts";
import type { User } from "../users/users.service.ts";
import type { PolicyUpdate } from "./policies.schemas.ts";
import { findPolicyContent } from "./policies.service.ts";
import { getOwnedPolicy } from "./policy-access.ts";
import type { PolicyContent } from "./policy-content.schemas.ts";
import { setPreviousVersion } from "./policy-linking.ts";
import { runPolicyChange } from "./run-policy-change.ts";

function assertValidPeriod(policy: PolicyRow, corrections: Partial<PolicySummary>): void {
  if (!corrections.startDate && !corrections.endDate) return;
  const { startDate, endDate } = { ...policy, ...corrections };
  if (startDate && endDate && endDate <= startDate) {
    throw new ApiError("invalid_period", `endDate ${endDate} must be after startDate ${startDate}`);
  }
}

/**
 * A value equal to the extracted one is no correction and keeps its source, unless it was marked
 * "Please check", which saving it confirms.
 */
function listCorrectedFields(
  policy: PolicyRow,
  corrections: Partial<PolicySummary>,
  content: PolicyContent | undefined,
): SummaryFieldName[] {
  return SUMMARY_FIELD_NAMES.filter((field) => {
    if (policy.correctedFields.includes(field)) return true;
    if (corrections[field] === undefined) return false;
    const needsCheck = content?.fieldEvidence.some(
      (evidence) => evidence.field === field && evidence.needsCheck,
    );
    return corrections[field] !== policy[field] || needsCheck;
  });
}

async function setSharing(
  transaction: Database,
  { household }: User,
  chainId: string,
  isShared: boolean,
): Promise<void> {
  if (isShared && !household)
    throw new ApiError("invalid_request", "isShared requires a household");
  if (isShared && household?.isReadOnly)
    throw new ApiError("household_read_only", "the household's owner is on the free plan");
  await transaction
    .update(policyChains)
    .set({ householdId: isShared ? household?.id : null })
    .where(eq(policyChains.id, chainId));
}

export function updatePolicy(
  db: Database,
  userId: string,
  policyId: string,
  update: PolicyUpdate,
): Promise<void> {
  const { name, selectedTier, isShared, previousVersionId, ...corrections } = update;
  return runPolicyChange(db, userId, async (transaction, user) => {
    const { chain, policy } = await getOwnedPolicy(transaction, user, policyId);
    const content = await findPolicyContent(transaction, policyId);
    assertValidPeriod(policy, corrections);
    if (typeof selectedTier === "string" && !content?.tiers.includes(selectedTier)) {
      throw new ApiError("invalid_request", "selectedTier must be one of the policy's tiers");
    }

    await transaction
      .update(policies)
      .set({
        ...corrections,
        name,
        selectedTier,
        hasCustomName: policy.hasCustomName || name !== undefined,
        hasCustomTier: policy.hasCustomTier || selectedTier !== undefined,
        correctedFields: listCorrectedFields(policy, corrections, content),
      })
      .where(eq(policies.id, policyId));

    if (isShared !== undefined) await setSharing(transaction, user, chain.id, isShared);
    if (previousVersionId !== undefined)
      await setPreviousVersion(transaction, user, policyId, previousVersionId);
    // The type decides the items' categories, so a corrected type needs a new extraction.
    if (corrections.type && corrections.type !== policy.type && policy.status !== "failed") {
      await queueProcessing(transaction, policyId);
    }
  });
}
