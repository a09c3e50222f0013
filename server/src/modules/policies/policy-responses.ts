import { formatUtcDate } from "../../dates.ts";
import type { PolicyRow } from "../../db/schema/policies.ts";
import { removeSeparators } from "../../http/input.ts";
import type { PolicyOverview, PolicyVersion } from "./policies.schemas.ts";
import { findCurrentVersion, listEarlierVersions, type ChainedPolicy } from "./policy-chains.ts";
import type { PolicyContent } from "./policy-content.schemas.ts";

const VISIBLE_POLICY_NUMBER_LENGTH = 4;

const EMPTY_CONTENT: PolicyContent = {
  coverageItems: [],
  tiers: [],
  fieldEvidence: [],
  excessParts: [],
  claimInstructions: { phoneNumbers: [], deadlines: [] },
};

function serializeVersion(policy: PolicyRow, currentVersion: PolicyRow | undefined): PolicyVersion {
  return {
    id: policy.id,
    name: policy.name,
    status: policy.status,
    startDate: policy.startDate,
    endDate: policy.endDate,
    premiumAmount: policy.premiumAmount,
    premiumPeriod: policy.premiumPeriod,
    currency: policy.currency,
    isCurrent: policy.id === currentVersion?.id,
    createdAt: policy.createdAt.toISOString(),
  };
}

export function serializeOverview(
  { chain, policy }: ChainedPolicy,
  userId: string,
): PolicyOverview {
  const currentVersion = findCurrentVersion(chain, formatUtcDate(new Date()));
  const { processedPageCount, pageCount, queuedAt, failureReason, unreadablePages } = policy;
  return {
    ...serializeVersion(policy, currentVersion),
    ownerId: chain.ownerId,
    ownerEmail: chain.ownerEmail,
    isOwner: chain.ownerId === userId,
    householdId: chain.householdId,
    type: policy.type,
    subtype: policy.subtype,
    insurer: policy.insurer,
    policyNumberLast4:
      removeSeparators(policy.policyNumber ?? "").slice(-VISIBLE_POLICY_NUMBER_LENGTH) || null,
    excessAmount: policy.excessAmount,
    progress:
      policy.status === "processing"
        ? { processedPageCount, pageCount, startedAt: queuedAt.toISOString() }
        : null,
    failure: failureReason && { reason: failureReason, unreadablePages },
    previousVersionId: listEarlierVersions({ chain, policy })[0]?.id ?? null,
    versions: chain.versions.map((version) => serializeVersion(version, currentVersion)),
  };
}

/** Omits the evidence of corrected fields, since it supports the value that the user replaced. */
export function serializeContent(
  { correctedFields }: PolicyRow,
  content = EMPTY_CONTENT,
): PolicyContent {
  return {
    ...content,
    fieldEvidence: content.fieldEvidence.filter(({ field }) => !correctedFields.includes(field)),
    excessParts: correctedFields.includes("excessAmount") ? [] : content.excessParts,
  };
}
