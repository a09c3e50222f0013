import { useQuery, useQueryClient, type QueryClient } from "@tanstack/react-query";
import { useEffect, useRef } from "react";

import type { PolicyVersion } from "@/api/generated";
import { getPolicyOptions, listInsightsOptions } from "@/api/generated/@tanstack/react-query.gen";
import { listVersions } from "@/libs/policies/policy-versions";

import { usePolicies } from "./use-policies";
import { useQuestionHistory } from "./use-questions";

/**
 * Caches what must be readable offline even if its screen was never opened, and evicts the
 * policies that were deleted or are no longer shared.
 */
export function useOfflinePrefetch(): void {
  const queryClient = useQueryClient();
  const { data: policies, dataUpdatedAt } = usePolicies();
  const seenIdsRef = useRef(new Set<string>());
  useQuery(listInsightsOptions());
  useQuestionHistory();

  useEffect(() => {
    if (!policies) return;
    const versions = listVersions(policies);
    const currentIds = new Set(versions.map(({ id }) => id));
    const removedIds = [...seenIdsRef.current].filter((id) => !currentIds.has(id));
    currentIds.forEach((id) => seenIdsRef.current.add(id));

    evictPolicies(queryClient, removedIds);
    void prefetchPolicies(queryClient, versions);
    // `dataUpdatedAt` repeats this after every refetch of the list, which retries failed prefetches.
  }, [policies, dataUpdatedAt, queryClient]);
}

/** Leaves the queries of an open screen, which learns from its own refetch that the policy is gone. */
function evictPolicies(queryClient: QueryClient, policyIds: string[]): void {
  queryClient.removeQueries({
    type: "inactive",
    predicate: ({ queryHash }) => policyIds.some((id) => queryHash.includes(id)),
  });
}

/** Fetches the missing and invalidated ones, one at a time so as not to delay the user's requests. */
async function prefetchPolicies(
  queryClient: QueryClient,
  versions: PolicyVersion[],
): Promise<void> {
  for (const { id } of versions.filter(({ status }) => status !== "processing")) {
    await queryClient.prefetchQuery({ ...getPolicyOptions({ path: { id } }), staleTime: Infinity });
  }
}
