import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { Insight } from "@/api/generated";
import { Card } from "@/components/ui/card";
import { TextLink } from "@/components/ui/text-link";
import { getInsightPath } from "@/libs/insights/insights";

import { InsightActions } from "./insight-actions";
import { InsightHeading } from "./insight-heading";
import { InsightNotes } from "./insight-notes";
import { InsightSides } from "./insight-sides";
import { RenewalFigures } from "./renewal-figures";

function getLinkLabel({ kind, calculation }: Insight): string {
  if (kind === "renewal_change") return "See what changed";
  return calculation.length > 0 ? "See the quotes and the calculation" : "See the quotes";
}

export function InsightCard({ insight }: { insight: Insight }): ReactElement {
  const linkLabel = getLinkLabel(insight);
  return (
    <Card style={styles.card}>
      <InsightHeading insight={insight} titleVariant="heading" />
      {insight.kind === "renewal_change" ? (
        <RenewalFigures evidence={insight.evidence} />
      ) : (
        <InsightSides sides={insight.sides} />
      )}
      <InsightNotes notes={insight.notes} />
      <TextLink
        label={linkLabel}
        accessibilityLabel={`${linkLabel}: ${insight.title}`}
        hasChevron
        onPress={() => router.navigate(getInsightPath(insight))}
      />
      <InsightActions insight={insight} size="compact" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
});
