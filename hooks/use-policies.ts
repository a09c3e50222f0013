import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import {
  deletePolicy,
  retryPolicy,
  updatePolicy,
  type Policy,
  type PolicyOverview,
  type PolicyUpdate,
} from "@/api/generated";
import { getPolicyOptions, listPoliciesOptions } from "@/api/generated/@tanstack/react-query.gen";
import { getErrorCode } from "@/libs/errors";
import { listVersions } from "@/libs/policies/policy-versions";

const POLL_INTERVAL_MS = 3000;

/** The newest version of each policy. It polls while any version is being read. */
export function usePolicies(): UseQueryResult<PolicyOverview[]> {
  return useQuery({
    ...listPoliciesOptions(),
    select: ({ policies }) => policies,
    refetchInterval: ({ state }) => {
      const versions = listVersions(state.data?.policies ?? []);
      return versions.some(({ status }) => status === "processing") && POLL_INTERVAL_MS;
    },
  });
}

export interface PolicyResult {
  /** Undefined while loading, and when the policy is gone, although its last data is still cached. */
  policy: Policy | undefined;
  /** The policy was deleted, or is no longer shared with the user. */
  isGone: boolean;
  query: UseQueryResult<Policy>;
}

export function usePolicy(id: string): PolicyResult {
  const query = useQuery({
    ...getPolicyOptions({ path: { id } }),
    refetchInterval: ({ state: { data, error } }) =>
      data?.status === "processing" && getErrorCode(error) !== "not_found" && POLL_INTERVAL_MS,
  });
  const isGone = getErrorCode(query.error) === "not_found";
  return { policy: isGone ? undefined : query.data, isGone, query };
}

/** Caches a changed policy. Nearly every other resource derives from policies, so all become stale. */
export function storeChangedPolicy(queryClient: QueryClient, policy: Policy): void {
  queryClient.setQueryData(getPolicyOptions({ path: { id: policy.id } }).queryKey, policy);
  void queryClient.invalidateQueries();
}

export function useUpdatePolicy(
  id: string,
  meta?: { isErrorShownInline: boolean },
): UseMutationResult<Policy, Error, PolicyUpdate> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body) => (await updatePolicy({ path: { id }, body })).data,
    onSuccess: (policy) => storeChangedPolicy(queryClient, policy),
    meta,
  });
}

export function useRetryPolicy(
  id: string,
): UseMutationResult<Policy, Error, { skipUnreadablePages: boolean }> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body) => (await retryPolicy({ path: { id }, body })).data,
    onSuccess: (policy) => storeChangedPolicy(queryClient, policy),
  });
}

export function useDeletePolicy(id: string): UseMutationResult<unknown, Error, "one" | "all"> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (versions) => deletePolicy({ path: { id }, query: { versions } }),
    // `usePolicyListEffects` refreshes the other resources when the new list arrives.
    onSuccess: () => queryClient.invalidateQueries({ queryKey: listPoliciesOptions().queryKey }),
  });
}
