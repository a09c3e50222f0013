import type { Account, PolicyOverview } from "@/api/generated";
import { describeVersionPeriod, getDistinctName } from "@/libs/policies/policy-labels";

export interface QuestionScope {
  policyId: string;
  label: string;
  isOwner: boolean;
}

/** The current version of each policy, and `requestedPolicyId` when it is another ready version. */
export function listQuestionScopes(
  policies: PolicyOverview[],
  requestedPolicyId: string | undefined,
): QuestionScope[] {
  return policies.flatMap(({ versions, isOwner }) =>
    versions
      .filter(
        ({ id, status, isCurrent }) =>
          isCurrent || (id === requestedPolicyId && status === "ready"),
      )
      .map((version) => ({
        policyId: version.id,
        label: version.isCurrent
          ? getDistinctName(policies, version)
          : `${version.name}, ${describeVersionPeriod(version)}`,
        isOwner,
      })),
  );
}

export type QuestionAccess =
  | { kind: "unlimited" }
  | { kind: "readOnly" }
  | { kind: "limited"; remainingCount: number; limit: number };

export function isQuestionQuotaUsed(questionAccess: QuestionAccess | undefined): boolean {
  return questionAccess?.kind === "limited" && questionAccess.remainingCount === 0;
}

/** A question that includes a shared policy is paid for by the household, unless that is read-only. */
export function getQuestionAccess(
  account: Account,
  includedScopes: QuestionScope[],
): QuestionAccess {
  const sharedCount = includedScopes.filter(({ isOwner }) => !isOwner).length;
  const isReadOnly = account.household?.isReadOnly ?? false;
  if (isReadOnly && sharedCount > 0 && sharedCount === includedScopes.length)
    return { kind: "readOnly" };

  const { used, limit } = account.usage.questions;
  if (limit === null || (sharedCount > 0 && !isReadOnly)) return { kind: "unlimited" };
  return { kind: "limited", remainingCount: Math.max(0, limit - used), limit };
}
