import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { markAlertsRead, type Alert } from "@/api/generated";
import { listAlertsOptions } from "@/api/generated/@tanstack/react-query.gen";

export function useAlerts(): UseQueryResult<Alert[]> {
  return useQuery({
    ...listAlertsOptions(),
    select: ({ alerts }) => alerts,
    refetchOnWindowFocus: "always",
  });
}

/** Shows the alerts as read at once. After a failure, the next fetch shows them as unread again. */
export function useMarkAlertsRead(): UseMutationResult<unknown, Error, string[]> {
  const queryClient = useQueryClient();
  const { queryKey } = listAlertsOptions();
  return useMutation({
    mutationFn: (alertIds) => markAlertsRead({ body: { alertIds } }),
    onMutate: async (alertIds) => {
      await queryClient.cancelQueries({ queryKey });
      const markAlert = (alert: Alert): Alert =>
        alertIds.includes(alert.id) ? { ...alert, isRead: true } : alert;
      queryClient.setQueryData(queryKey, (data) => data && { alerts: data.alerts.map(markAlert) });
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey }),
    meta: { isErrorShownInline: true },
  });
}
