import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { InsightEvidence } from "@/api/generated";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";

/** When one change has more characters than this, all have their values below their titles. */
const MAX_LINE_LENGTH = 26;

function fitsOneLine({ title, entries }: InsightEvidence): boolean {
  return [title, ...entries.map(({ value }) => value)].join("").length <= MAX_LINE_LENGTH;
}

/** The main changes of a renewal that have both an old and a new value. */
export function RenewalFigures({ evidence }: { evidence: InsightEvidence[] }): ReactElement | null {
  const changes = evidence.filter(({ entries }) => entries.length === 2);
  if (changes.length === 0) return null;
  const isTable = changes.every(fitsOneLine);
  return (
    <Card isInset style={styles.panel}>
      {changes.map(({ title, entries: [previous, current] }, index) => (
        <View
          key={index}
          accessible
          aria-label={`${title}: was ${previous.value}, now ${current.value}`}
          style={isTable && styles.row}
        >
          <AppText variant="callout" style={styles.title}>
            {title}
          </AppText>
          <View style={styles.values}>
            <AppText variant="callout" color="textMuted" style={styles.value}>
              {previous.value}
            </AppText>
            <Icon name="arrow-forward" size={13} color="iconMuted" />
            <AppText variant="calloutStrong" style={styles.value}>
              {current.value}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 8 },
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: 12 },
  title: { flexGrow: 1, flexShrink: 1 },
  values: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 6 },
  value: { flexShrink: 1 },
});
