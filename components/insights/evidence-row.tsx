import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { InsightEvidence, InsightSide } from "@/api/generated";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { QuoteCard } from "@/components/ui/quote-card";
import { Touchable } from "@/components/ui/touchable";
import { findFigureHighlights } from "@/libs/insights/figure-highlights";

interface EvidenceRowProps {
  evidence: InsightEvidence;
  sides: InsightSide[];
  isInitiallyExpanded: boolean;
}

/** One subject, with each policy's value in that policy's column. Pressing it shows the quotes. */
export function EvidenceRow({
  evidence,
  sides,
  isInitiallyExpanded,
}: EvidenceRowProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const entries = sides.flatMap(({ policyId, policyName }) =>
    evidence.entries
      .filter((entry) => entry.policyId === policyId)
      .map((entry) => ({ ...entry, policyName })),
  );
  const valueLabels = entries.map(({ policyName, value }) => `${policyName}: ${value}`);

  return (
    <View>
      <Touchable
        aria-label={[`Quotes on ${evidence.title}`, ...valueLabels].join(". ")}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.summary}
      >
        <View style={styles.titleRow}>
          <AppText variant="row" style={styles.column}>
            {evidence.title}
          </AppText>
          <AppText variant="captionStrong" color="accent">
            {entries.length > 1 ? "Quotes" : "Quote"}
          </AppText>
          <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={14} color="accent" />
        </View>
        <View style={styles.columns}>
          {entries.map(({ policyId, policyName, value }) => (
            <View key={policyId} style={styles.column}>
              {sides.length > 1 && (
                <AppText variant="caption" color="textMuted" numberOfLines={1}>
                  {policyName}
                </AppText>
              )}
              <AppText>{value}</AppText>
            </View>
          ))}
        </View>
      </Touchable>
      {isExpanded && (
        <View style={styles.quotes}>
          {entries.map(({ policyId, policyName, value, source }) => (
            <QuoteCard
              key={policyId}
              label={policyName}
              source={source}
              highlights={findFigureHighlights(source.quote, value)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 6, paddingVertical: 14 },
  titleRow: { flexDirection: "row", alignItems: "center", gap: 3 },
  columns: { flexDirection: "row", gap: 12 },
  column: { flex: 1 },
  quotes: { gap: 8, paddingBottom: 16 },
});
