import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Alert } from "@/api/generated";
import { Icon } from "@/components/ui/icon";
import { IconCircle } from "@/components/ui/icon-circle";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { SectionLabel } from "@/components/ui/section-label";
import { TextLink } from "@/components/ui/text-link";
import { useMarkAlertsRead } from "@/hooks/use-alerts";
import { useIsOnline } from "@/hooks/use-is-online";
import { useNow } from "@/hooks/use-now";
import { getAlertPath } from "@/libs/alerts/alerts";

import { AlertRow } from "./alert-row";

/** Few enough to keep the reminders below them in view. */
const INITIAL_ROW_COUNT = 3;
const ROW_COUNT_STEP = 20;

export function AlertSection({ alerts }: { alerts: Alert[] }): ReactElement {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const { mutate: markAlertsRead } = useMarkAlertsRead();
  const isOnline = useIsOnline();
  const now = useNow();
  const unreadIds = alerts.filter(({ isRead }) => !isRead).map(({ id }) => id);
  const hiddenUnreadCount = alerts.slice(rowCount).filter(({ isRead }) => !isRead).length;

  function openAlert(alert: Alert): void {
    if (!alert.isRead) markAlertsRead([alert.id]);
    router.navigate(getAlertPath(alert));
  }

  return (
    <>
      <View style={styles.header}>
        <SectionLabel>Alerts</SectionLabel>
        {isOnline && unreadIds.length > 0 && (
          <TextLink label="Mark all as read" onPress={() => markAlertsRead(unreadIds)} />
        )}
      </View>
      <ListGroup>
        {alerts.length === 0 && (
          <ListRow
            title="No alerts"
            subtitle="News about your policies will appear here."
            leading={<IconCircle icon="notifications" tone="neutral" />}
          />
        )}
        {alerts.slice(0, rowCount).map((alert) => (
          <AlertRow key={alert.id} alert={alert} now={now} onPress={() => openAlert(alert)} />
        ))}
        {alerts.length > rowCount && (
          <ListRow
            title="Show earlier"
            titleColor="accent"
            value={hiddenUnreadCount > 0 ? `${hiddenUnreadCount} unread` : undefined}
            trailing={<Icon name="chevron-down" size={17} color="iconMuted" />}
            onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
          />
        )}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    paddingRight: 4,
  },
});
