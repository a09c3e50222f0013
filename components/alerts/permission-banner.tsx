import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import {
  useNotificationPermission,
  useRequestNotificationPermission,
} from "@/hooks/use-notification-permission";
import { useServices } from "@/libs/services/services-context";

/** Renders nothing while notifications are allowed. */
export function PermissionBanner({ hasReminders }: { hasReminders: boolean }): ReactElement | null {
  const { openSettings } = useServices();
  const permission = useNotificationPermission();
  const { mutate: requestPermission } = useRequestNotificationPermission();
  if (!permission || permission === "granted") return null;

  return (
    <Banner
      tone={hasReminders ? "warning" : "accent"}
      icon="notifications-off"
      message={
        hasReminders
          ? "Notifications are off. Your reminders are saved, but you'll only see them here."
          : "Notifications are off, so you'll only see alerts and reminders here."
      }
      action={
        permission === "blocked"
          ? { label: "Open settings", onPress: openSettings }
          : { label: "Turn on notifications", onPress: requestPermission }
      }
    />
  );
}
