import { router } from "expo-router";
import type { ReactElement } from "react";

import { IconButton } from "@/components/ui/icon-button";
import { useAlerts } from "@/hooks/use-alerts";

export function AlertsButton(): ReactElement {
  const { data: alerts = [] } = useAlerts();
  const unreadCount = alerts.filter(({ isRead }) => !isRead).length;
  return (
    <IconButton
      icon="notifications-outline"
      label={unreadCount > 0 ? `Alerts, ${unreadCount} unread` : "Alerts"}
      hasDot={unreadCount > 0}
      onPress={() => router.navigate("/alerts")}
    />
  );
}
