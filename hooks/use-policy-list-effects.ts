import { useQueryClient, type QueryClient } from "@tanstack/react-query";
import { useEffect, useRef } from "react";

import type { PolicyVersion } from "@/api/generated";
import { reportError } from "@/libs/crash-reports";
import { playHaptic } from "@/libs/haptics";
import { listVersions } from "@/libs/policies/policy-versions";
import { useServices } from "@/libs/services/services-context";

import { invalidateDependentQueries, usePolicies } from "./use-policies";

/** Brings the rest of the device up to date when a policy has been read, has failed or is gone. */
export function usePolicyListEffects(): void {
  const { pageStore, fileSharer } = useServices();
  const queryClient = useQueryClient();
  const { data: policies } = usePolicies();
  const previousVersionsRef = useRef<PolicyVersion[]>([]);

  useEffect(() => {
    if (!policies) return;
    const versions = listVersions(policies);
    const statusById = new Map(versions.map(({ id, status }) => [id, status]));
    const changedVersions = previousVersionsRef.current.filter(
      ({ id, status }) => statusById.get(id) !== status,
    );
    previousVersionsRef.current = versions;

    pageStore.retainPolicies([...statusById.keys()]).catch(reportError);
    const changedIds = changedVersions.map(({ id }) => id);
    const removedIds = changedIds.filter((id) => !statusById.has(id));
    if (removedIds.length > 0) {
      resetDerivedQueries(queryClient, removedIds);
      fileSharer.deleteSharedFiles();
    }
    if (changedIds.length > 0) invalidateDependentQueries(queryClient, changedIds);
    if (changedVersions.some(({ id }) => statusById.get(id) === "ready")) playHaptic("success");
  }, [policies, pageStore, fileSharer, queryClient]);
}

/**
 * Drops the answers, insights, alerts and reminders that refer to `policyIds`, which invalidation
 * would keep if their refetch failed. `useOfflinePrefetch` evicts the policies' own queries.
 */
function resetDerivedQueries(queryClient: QueryClient, policyIds: string[]): void {
  const includesPolicyId = (text: string): boolean => policyIds.some((id) => text.includes(id));
  void queryClient.resetQueries({
    predicate: ({ queryHash, state }) =>
      !includesPolicyId(queryHash) && includesPolicyId(JSON.stringify(state.data ?? null)),
  });
}
