import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Alert, AlertKind } from "@/api/generated";
import { AppText } from "@/components/ui/app-text";
import type { IconName } from "@/components/ui/icon";
import { IconCircle } from "@/components/ui/icon-circle";
import { ListRow } from "@/components/ui/list-row";
import { useTheme } from "@/hooks/use-theme";
import { formatAlertAge } from "@/libs/alerts/alerts";
import { formatDate } from "@/libs/format";
import { RADII, type Tone } from "@/libs/theme";

const ALERT_ICONS: Record<AlertKind, { icon: IconName; tone: Tone }> = {
  policy_ready: { icon: "checkmark", tone: "success" },
  policy_failed: { icon: "alert-circle", tone: "error" },
  policy_ending: { icon: "hourglass", tone: "warning" },
  reminder: { icon: "calendar", tone: "warning" },
  overlap: { icon: "git-compare", tone: "accent" },
  renewal_change: { icon: "swap-horizontal", tone: "warning" },
};

interface AlertRowProps {
  alert: Alert;
  now: Date;
  onPress: () => void;
}

export function AlertRow({ alert, now, onPress }: AlertRowProps): ReactElement {
  const { colors } = useTheme();
  const { kind, title, body, isRead, createdAt } = alert;
  const description = [title, body, formatDate(createdAt, "dayMonthLong")].join(", ");
  return (
    <ListRow
      title={title}
      subtitle={body}
      accessibilityLabel={isRead ? description : `Unread: ${description}`}
      onPress={onPress}
      leading={<IconCircle {...ALERT_ICONS[kind]} />}
      trailing={
        <View style={styles.status}>
          <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
            {formatAlertAge(createdAt, now)}
          </AppText>
          {!isRead && <View style={[styles.unreadDot, { backgroundColor: colors.accent }]} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  status: { alignItems: "flex-end", gap: 6 },
  unreadDot: { width: 9, height: 9, borderRadius: RADII.pill },
});
