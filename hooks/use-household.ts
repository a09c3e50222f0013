import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import {
  createInvite,
  joinHousehold,
  removeHouseholdMember,
  updatePolicy,
  type Household,
} from "@/api/generated";
import {
  getHouseholdOptions,
  listPoliciesOptions,
} from "@/api/generated/@tanstack/react-query.gen";
import { playHaptic } from "@/libs/haptics";

const INVITE_POLL_INTERVAL_MS = 10_000;

/** Null when the user is in no household. It polls while an invite is open, to show who joins. */
export function useHousehold(): UseQueryResult<Household | null> {
  return useQuery({
    ...getHouseholdOptions(),
    select: ({ household }) => household,
    staleTime: 0,
    refetchInterval: ({ state }) =>
      Boolean(state.data?.household?.invite) && INVITE_POLL_INTERVAL_MS,
  });
}

function storeHousehold(queryClient: QueryClient, household: Household | null): void {
  queryClient.setQueryData(getHouseholdOptions().queryKey, { household });
  void queryClient.invalidateQueries();
}

/** The first invite also creates the household and shares the owner's policies. */
export function useCreateInvite(): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => createInvite(),
    onSuccess: () => queryClient.invalidateQueries(),
  });
}

export function useJoinHousehold(): UseMutationResult<Household, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (code) => (await joinHousehold({ body: { code } })).data,
    onSuccess: (household) => {
      playHaptic("success");
      storeHousehold(queryClient, household);
    },
    onError: () => playHaptic("error"),
    meta: { isErrorShownInline: true },
  });
}

export function useRemoveMember(userId: string): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => removeHouseholdMember({ path: { id: userId } }),
    onSuccess: () => queryClient.invalidateQueries(),
  });
}

/** When the owner leaves, the household ends. */
export function useLeaveHousehold(ownUserId: string): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => removeHouseholdMember({ path: { id: ownUserId } }),
    onSuccess: () => {
      // This evicts the others' policies from the device even if the refetch fails.
      queryClient.setQueryData(
        listPoliciesOptions().queryKey,
        (list) => list && { ...list, policies: list.policies.filter(({ isOwner }) => isOwner) },
      );
      storeHousehold(queryClient, null);
    },
  });
}

/** Stays pending until the policy list shows the change. */
export function useSetPolicySharing(id: string): UseMutationResult<unknown, Error, boolean> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (isShared) => updatePolicy({ path: { id }, body: { isShared } }),
    scope: { id: `policySharing:${id}` },
    onSuccess: () => queryClient.invalidateQueries(),
  });
}
