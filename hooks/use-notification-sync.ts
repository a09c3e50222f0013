import { router } from "expo-router";
import { useEffect } from "react";

import { markAlertsSeen, scheduleReminders } from "@/libs/alerts/notification-sync";
import { reportError } from "@/libs/crash-reports";
import { useServices } from "@/libs/services/services-context";

import { useAlerts, useMarkAlertsRead } from "./use-alerts";
import { useIsForeground } from "./use-is-foreground";
import { useNotificationPermission } from "./use-notification-permission";
import { useReminders } from "./use-reminders";

/**
 * Keeps the device's notifications equal to the server's reminders, which are fetched on sign-in,
 * on return to the app and after any change to a policy. A pressed notification opens its screen.
 */
export function useNotificationSync(): void {
  const { notifier, backgroundTask } = useServices();
  const { data: reminders } = useReminders();
  const { data: alerts } = useAlerts();
  const { mutate: markAlertsRead } = useMarkAlertsRead();
  const permission = useNotificationPermission();
  const isForeground = useIsForeground();

  useEffect(() => {
    backgroundTask.registerTask().catch(reportError);
  }, [backgroundTask]);

  useEffect(() => {
    // `permission` repeats this when the user turns notifications on.
    if (reminders && permission) scheduleReminders(notifier, reminders).catch(reportError);
  }, [notifier, reminders, permission]);

  useEffect(() => {
    // Queries also run when the system wakes the app, and those alerts still need a notification.
    if (alerts && isForeground) markAlertsSeen(alerts).catch(reportError);
  }, [alerts, isForeground]);

  useEffect(
    () =>
      notifier.subscribeToPresses(({ path, alertId }) => {
        if (alertId) markAlertsRead([alertId]);
        router.navigate(path);
      }),
    [notifier, markAlertsRead],
  );
}
