import type { PolicyOverview, Usage } from "@/api/generated";
import { findPolicyByVersion } from "@/libs/policies/policy-versions";

import type { Draft, PolicyTarget, UploadTarget } from "./draft";
import { listPdfs } from "./draft-files";

const DEFAULT_DRAFT_ID = "default";

/** The search parameters of `/add-policy`. */
export type AddPolicyParams = { renewalOf?: string; addTo?: string; replaceDocumentId?: string };

export interface AccountState {
  policies: PolicyOverview[];
  usage: Usage;
}

export type UploadLimit = "policies" | "pdfs";

/** Each way of opening the sheet has its own draft, so files never move to another policy unasked. */
export function getDraftId({ renewalOf, addTo, replaceDocumentId }: AddPolicyParams): string {
  if (addTo) return `${addTo}:${replaceDocumentId ?? "documents"}`;
  return renewalOf ? `${renewalOf}:renewal` : DEFAULT_DRAFT_ID;
}

/** A draft that was opened from a policy can't be opened again once that policy is gone. */
export function isDraftReachable(draftId: string, policyIds: string[]): boolean {
  return draftId === DEFAULT_DRAFT_ID || policyIds.some((policyId) => draftId.startsWith(policyId));
}

/** The user's own policies that have been read or are being read. These use the plan's quota. */
export function listRenewablePolicies(policies: PolicyOverview[]): PolicyOverview[] {
  return policies.filter(
    ({ isOwner, versions }) => isOwner && versions.some(({ status }) => status !== "failed"),
  );
}

/** A new policy can replace a failed first version, and a renewal its own policy's failed renewal. */
export function listReplaceablePolicies(
  policies: PolicyOverview[],
  { kind, previousVersionId }: PolicyTarget,
): PolicyOverview[] {
  return policies
    .filter(({ isOwner, status }) => isOwner && status === "failed")
    .filter(({ id, versions }) =>
      kind === "renewal" ? id === previousVersionId : versions.length === 1,
    );
}

/** The policy is chosen for the user only when there is no other. */
export function createRenewalTarget(policies: PolicyOverview[]): PolicyTarget {
  const candidates = listRenewablePolicies(policies);
  return {
    kind: "renewal",
    previousVersionId: candidates.length === 1 ? candidates[0].id : undefined,
  };
}

export function isPolicyQuotaUsed({ policies, usage }: AccountState): boolean {
  return listRenewablePolicies(policies).length >= (usage.policies.limit ?? Infinity);
}

export function countRemainingPdfs({ pdfs }: Usage): number {
  return Math.max((pdfs.limit ?? Infinity) - pdfs.used, 0);
}

export function getInitialTarget(
  { renewalOf, addTo, replaceDocumentId }: AddPolicyParams,
  accountState: AccountState,
): UploadTarget {
  if (addTo) return { kind: "documents", policyId: addTo, replaceDocumentId };
  if (renewalOf) return { kind: "renewal", previousVersionId: renewalOf };
  return isPolicyQuotaUsed(accountState)
    ? createRenewalTarget(accountState.policies)
    : { kind: "newPolicy" };
}

/** Updates a stored target, whose policies may since have been deleted, renewed or read again. */
export function resolveTarget(target: UploadTarget, policies: PolicyOverview[]): UploadTarget {
  if (target.kind === "documents") return target;
  const renewedPolicy = findPolicyByVersion(
    listRenewablePolicies(policies),
    target.previousVersionId,
  );
  const currentTarget = { kind: target.kind, previousVersionId: renewedPolicy?.id };
  const replacedPolicy = listReplaceablePolicies(policies, currentTarget).find(
    ({ id }) => id === target.replacePolicyId,
  );
  return { ...currentTarget, replacePolicyId: replacedPolicy?.id };
}

/** Predicts the server's `limit_reached`. After a downgrade, an exceeded quota blocks every upload. */
export function findExceededLimit(
  { target, files }: Pick<Draft, "target" | "files">,
  { policies, usage }: AccountState,
): UploadLimit | null {
  const policyCount =
    listRenewablePolicies(policies).length + (target.kind === "newPolicy" ? 1 : 0);
  if (policyCount > (usage.policies.limit ?? Infinity)) return "policies";
  return usage.pdfs.used + listPdfs(files).length > (usage.pdfs.limit ?? Infinity) ? "pdfs" : null;
}
