import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { InsightSide } from "@/api/generated";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { SectionLabel } from "@/components/ui/section-label";
import { TextLink } from "@/components/ui/text-link";

import { PolicyLabel } from "./policy-label";

const INITIAL_TITLE_COUNT = 6;

export function UniqueCover({ sides }: { sides: InsightSide[] }): ReactElement | null {
  if (sides.every(({ uniqueCover }) => uniqueCover.length === 0)) return null;
  return (
    <>
      <SectionLabel>What only one covers</SectionLabel>
      <Card style={styles.columns}>
        {sides.map((side) => (
          <CoverColumn key={side.policyId} side={side} />
        ))}
      </Card>
    </>
  );
}

function CoverColumn({ side }: { side: InsightSide }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const { policyName, uniqueCover } = side;
  const titles = isExpanded ? uniqueCover : uniqueCover.slice(0, INITIAL_TITLE_COUNT);
  const hiddenCount = uniqueCover.length - titles.length;

  return (
    <View style={styles.column}>
      {/* One element, because a screen reader would otherwise read across both columns. */}
      <View accessible style={styles.list}>
        <PolicyLabel side={side} />
        {titles.map((title, index) => (
          <View key={index} style={styles.item}>
            <Icon name="checkmark" size={18} color="statusSuccess" />
            <AppText variant="callout" style={styles.title}>
              {title}
            </AppText>
          </View>
        ))}
        {titles.length === 0 && (
          <AppText variant="callout" color="textMuted">
            Nothing that we found
          </AppText>
        )}
      </View>
      {hiddenCount > 0 && (
        <TextLink
          label={`Show ${hiddenCount} more`}
          accessibilityLabel={`Show ${hiddenCount} more that only ${policyName} covers`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", gap: 12 },
  column: { flex: 1, gap: 10 },
  list: { gap: 8 },
  item: { flexDirection: "row", gap: 6 },
  title: { flex: 1 },
});
