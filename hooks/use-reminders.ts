import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import type { Reminder } from "@/api/generated";
import { getAccountQueryKey } from "@/api/generated/@tanstack/react-query.gen";
import {
  fetchRemindersInDeviceZone,
  saveReminderInDeviceZone,
  type ReminderSettings,
} from "@/libs/alerts/reminder-requests";

import { useRequestNotificationPermission } from "./use-notification-permission";

const REMINDERS_OPTIONS = queryOptions({
  queryKey: ["reminders"],
  queryFn: fetchRemindersInDeviceZone,
  refetchOnWindowFocus: "always",
});

export function useReminders(): UseQueryResult<Reminder[]> {
  return useQuery(REMINDERS_OPTIONS);
}

/** The reminder is saved before the permission prompt, so a refusal doesn't lose it. */
export function useSaveReminder(): UseMutationResult<Reminder, Error, ReminderSettings> {
  const queryClient = useQueryClient();
  const { mutate: requestPermission } = useRequestNotificationPermission();
  const { queryKey } = REMINDERS_OPTIONS;

  return useMutation({
    mutationFn: saveReminderInDeviceZone,
    // In order, so that switching one reminder off frees the free plan's quota for the next.
    scope: { id: "reminders" },
    onSuccess: async (savedReminder) => {
      await queryClient.cancelQueries({ queryKey });
      const reminders = queryClient.getQueryData(queryKey) ?? [];
      const otherReminders = reminders.filter(({ id }) => id !== savedReminder.id);
      queryClient.setQueryData(queryKey, [...otherReminders, savedReminder]);
      void queryClient.invalidateQueries({ queryKey });
      void queryClient.invalidateQueries({ queryKey: getAccountQueryKey() });

      const wasEnabled = reminders.some(({ id, enabled }) => id === savedReminder.id && enabled);
      if (savedReminder.enabled && !wasEnabled) requestPermission();
    },
  });
}
