import type { Policy } from "@/api/generated";
import { zPolicyVersion } from "@/api/generated/zod.gen";

import { createFakePolicy } from "./policy-data.fake";

const PROCESSING_DELAY_MS = 2000;

/** An in-memory stand-in for the server's policies. Screen tests reach it through the fake API. */
interface FakePolicyStore {
  /** Stores a policy as it is. It is ready unless `overrides` say otherwise. */
  addPolicy: (overrides?: Partial<Policy>) => Policy;
  /** Moves a policy to `processing`, and to `ready` after a delay. */
  processPolicy: (id: string) => Policy | undefined;
  updatePolicy: (id: string, changes: Partial<Policy>) => Policy | undefined;
  deletePolicy: (id: string) => void;
  findPolicy: (id: string) => Policy | undefined;
  /** Returns the newest version of each chain. */
  listPolicies: () => Policy[];
  clearPolicies: () => void;
}

export function createFakePolicyStore(): FakePolicyStore {
  const policiesById = new Map<string, Policy>();

  function findRenewal({ id }: Policy): Policy | undefined {
    return [...policiesById.values()].find(({ previousVersionId }) => previousVersionId === id);
  }

  function findNewestVersion(policy: Policy): Policy {
    const renewal = findRenewal(policy);
    return renewal ? findNewestVersion(renewal) : policy;
  }

  function listVersionsFrom(policy: Policy): Policy[] {
    const previousVersion = policiesById.get(policy.previousVersionId ?? "");
    return previousVersion ? [policy, ...listVersionsFrom(previousVersion)] : [policy];
  }

  function attachVersions(policy: Policy): Policy {
    const versions = listVersionsFrom(findNewestVersion(policy));
    return { ...policy, versions: zPolicyVersion.array().parse(versions) };
  }

  function findPolicy(id: string): Policy | undefined {
    const policy = policiesById.get(id);
    return policy && attachVersions(policy);
  }

  function updatePolicy(id: string, changes: Partial<Policy>): Policy | undefined {
    const policy = policiesById.get(id);
    if (policy) policiesById.set(id, { ...policy, ...changes });
    return findPolicy(id);
  }

  return {
    findPolicy,
    updatePolicy,
    addPolicy: (overrides) => {
      const policy = createFakePolicy(overrides);
      policiesById.set(policy.id, policy);
      return attachVersions(policy);
    },
    processPolicy: (id) => {
      setTimeout(() => updatePolicy(id, { status: "ready", progress: null }), PROCESSING_DELAY_MS);
      const progress = { processedPageCount: 0, pageCount: 3, startedAt: new Date().toISOString() };
      return updatePolicy(id, { status: "processing", progress, failure: null });
    },
    deletePolicy: (id) => policiesById.delete(id),
    listPolicies: () =>
      [...policiesById.values()].filter((policy) => !findRenewal(policy)).map(attachVersions),
    clearPolicies: () => policiesById.clear(),
  };
}
