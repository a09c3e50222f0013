import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Insight, InsightKind } from "@/api/generated";
import { AppText } from "@/components/ui/app-text";
import { Badge, type BadgeProps } from "@/components/ui/badge";
import { describeSaving } from "@/libs/insights/insights";

const KIND_BADGES: Record<InsightKind, BadgeProps> = {
  overlap: { label: "Overlap", tone: "warning" },
  difference: { label: "Difference", tone: "accent" },
  saving: { label: "Saving", tone: "success" },
  renewal_change: { label: "Renewal", tone: "neutral" },
};

interface InsightHeadingProps {
  insight: Insight;
  titleVariant: "heading" | "section";
}

export function InsightHeading({ insight, titleVariant }: InsightHeadingProps): ReactElement {
  const saving = describeSaving(insight);
  return (
    <View style={styles.container}>
      <View style={styles.labels}>
        <Badge {...KIND_BADGES[insight.kind]} />
        {saving && (
          <AppText variant="row" color="statusSuccess">
            {saving}
          </AppText>
        )}
      </View>
      <AppText role="heading" variant={titleVariant}>
        {insight.title}
      </AppText>
      <AppText variant="callout" color="textMuted">
        {insight.body}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 4 },
  labels: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 6,
    marginBottom: 3,
  },
});
