import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from "@tanstack/react-query";
import { useEffect } from "react";

import type { NotificationPermission } from "@/libs/services/notifier";
import { useServices } from "@/libs/services/services-context";

const PERMISSION_QUERY_KEY = ["notificationPermission"];

/** Read again on each return to the app, since the user may have changed it in the system's settings. */
export function useNotificationPermission(): NotificationPermission | undefined {
  const { notifier } = useServices();
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifier.getPermission(),
    networkMode: "always",
    refetchOnWindowFocus: "always",
    meta: { isMemoryOnly: true },
  }).data;
}

export function useRequestNotificationPermission(): UseMutationResult<
  NotificationPermission,
  Error,
  void
> {
  const { notifier } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => notifier.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(PERMISSION_QUERY_KEY, permission),
  });
}

/** Asks for the permission at the moment that a screen promises a notification. */
export function useNotificationPrompt(shouldPrompt: boolean): void {
  const { mutate: requestPermission } = useRequestNotificationPermission();
  useEffect(() => {
    if (shouldPrompt) requestPermission();
  }, [shouldPrompt, requestPermission]);
}
