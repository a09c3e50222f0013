import { useMutation, useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";

import { updateInsight, type Insight, type InsightList, type InsightState } from "@/api/generated";
import { listInsightsOptions } from "@/api/generated/@tanstack/react-query.gen";
import { playHaptic } from "@/libs/haptics";
import { showUndoToast } from "@/libs/undo-toast";

const MUTATION_KEY = ["changeInsightState"];

const CONFIRMATIONS: Record<InsightState, string> = {
  open: "Moved back to Open",
  acted: "Marked as acted",
  dismissed: "Insight dismissed",
};

interface StateChange {
  id: string;
  state: InsightState;
  previousState: InsightState;
  isUndo?: boolean;
}

export function useInsights(): UseQueryResult<InsightList> {
  return useQuery(listInsightsOptions());
}

export interface InsightResult {
  insight: Insight | undefined;
  /** The analysis no longer finds it, or one of its policies is gone. */
  isGone: boolean;
  query: UseQueryResult<InsightList>;
}

/** Always refetches the list, because an alert can name an insight that is newer than the cache. */
export function useInsight(id: string): InsightResult {
  const query = useQuery({ ...listInsightsOptions(), refetchOnMount: "always" });
  const insight = query.data?.insights.find((candidate) => candidate.id === id);
  return { insight, isGone: !insight && query.isSuccess && query.fetchStatus === "idle", query };
}

/** Returns the function that moves an insight to a state at once, and offers to undo that. */
export function useChangeInsightState(): (insight: Insight, state: InsightState) => void {
  const queryClient = useQueryClient();
  const { queryKey } = listInsightsOptions();

  function storeState(id: string, state: InsightState): void {
    const applyState = (insight: Insight): Insight =>
      insight.id === id ? { ...insight, state } : insight;
    queryClient.setQueryData(
      queryKey,
      (list) => list && { ...list, insights: list.insights.map(applyState) },
    );
  }

  const { mutate } = useMutation<unknown, Error, StateChange>({
    mutationKey: MUTATION_KEY,
    scope: { id: "insights" },
    mutationFn: ({ id, state }) => updateInsight({ path: { id }, body: { state } }),
    onMutate: async ({ id, state }) => {
      playHaptic(state === "acted" ? "success" : "impact");
      await queryClient.cancelQueries({ queryKey });
      storeState(id, state);
    },
    onSuccess: (_response, { id, state, previousState, isUndo }) => {
      if (isUndo) return;
      showUndoToast(CONFIRMATIONS[state], () =>
        mutate({ id, state: previousState, previousState: state, isUndo: true }),
      );
    },
    onError: (_error, { id, previousState }) => storeState(id, previousState),
    onSettled: () => {
      // The refetch brings the tracker's totals. Before the last change, it would bring cards back.
      const isLastChange = queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 1;
      if (isLastChange) void queryClient.invalidateQueries({ queryKey });
    },
  });

  return (insight, state) => mutate({ id: insight.id, state, previousState: insight.state });
}
