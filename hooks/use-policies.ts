import {
  hashKey,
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
  type ProcessingProgress,
} from "@/api/generated";
import { getPolicyOptions, listPoliciesOptions } from "@/api/generated/@tanstack/react-query.gen";
import { getErrorCode } from "@/libs/errors";
import { listVersions } from "@/libs/policies/policy-versions";

const POLL_INTERVAL_MS = 3000;
/** A text PDF is read in about a second, so the first polls follow each other more closely. */
const INITIAL_POLL_INTERVAL_MS = 500;
const INITIAL_POLL_DURATION_MS = 5000;

function getPollIntervalMs(policies: { progress: ProcessingProgress | null }[]): number {
  // `startedAt` is in the future when the device's clock is slow.
  const hasJustStarted = policies.some(
    ({ progress }) =>
      progress && Math.abs(Date.now() - Date.parse(progress.startedAt)) < INITIAL_POLL_DURATION_MS,
  );
  return hasJustStarted ? INITIAL_POLL_INTERVAL_MS : POLL_INTERVAL_MS;
}

/** The newest version of each policy. It polls while any version is being read. */
export function usePolicies(): UseQueryResult<PolicyOverview[]> {
  return useQuery({
    ...listPoliciesOptions(),
    select: ({ policies }) => policies,
    refetchInterval: ({ state }) => {
      const policies = state.data?.policies ?? [];
      const isProcessing = listVersions(policies).some(({ status }) => status === "processing");
      return isProcessing && getPollIntervalMs(policies);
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
      data?.status === "processing" &&
      getErrorCode(error) !== "not_found" &&
      getPollIntervalMs([data]),
  });
  const isGone = getErrorCode(query.error) === "not_found";
  return { policy: isGone ? undefined : query.data, isGone, query };
}

/**
 * Nearly every resource derives from policies, so a change to `policyIds` makes all stale, except
 * the details of other chains, which are large and would all be fetched again for offline use.
 */
export function invalidateDependentQueries(queryClient: QueryClient, policyIds: string[]): void {
  const policies = queryClient.getQueryData(listPoliciesOptions().queryKey)?.policies ?? [];
  const otherChains = policies.filter(
    ({ versions }) => !versions.some(({ id }) => policyIds.includes(id)),
  );
  const unaffectedHashes = listVersions(otherChains).map(({ id }) =>
    hashKey(getPolicyOptions({ path: { id } }).queryKey),
  );
  void queryClient.invalidateQueries({
    predicate: ({ queryHash }) => !unaffectedHashes.includes(queryHash),
  });
}

export function storeChangedPolicy(queryClient: QueryClient, policy: Policy): void {
  queryClient.setQueryData(getPolicyOptions({ path: { id: policy.id } }).queryKey, policy);
  const versionIds = policy.versions.map(({ id }) => id);
  invalidateDependentQueries(queryClient, versionIds);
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
