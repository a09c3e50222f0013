import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import type { PolicyState } from "@/libs/policies/policy-state";

import { PolicyBadge } from "./policy-badge";

/** Below this window width, divided by the text scale, the price and badge move under the title. */
const MIN_TWO_COLUMN_WIDTH_PT = 350;

interface PolicyCardRowProps {
  icon: ReactNode;
  title: string;
  captions: string[];
  price?: ReactNode;
  state: PolicyState;
}

export function PolicyCardRow({
  icon,
  title,
  captions,
  price,
  state,
}: PolicyCardRowProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_TWO_COLUMN_WIDTH_PT;
  return (
    <View style={styles.row}>
      {icon}
      <View style={[styles.content, !isStacked && styles.row]}>
        <View style={[styles.text, !isStacked && styles.fill]}>
          <AppText variant="row" numberOfLines={2}>
            {title}
          </AppText>
          {captions.map((caption) => (
            <AppText key={caption} variant="caption" color="textMuted">
              {caption}
            </AppText>
          ))}
        </View>
        <View style={isStacked ? styles.statusRow : styles.statusColumn}>
          {price}
          <PolicyBadge state={state} style={styles.badge} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", columnGap: 12 },
  content: { flex: 1, rowGap: 6 },
  text: { gap: 2 },
  fill: { flex: 1 },
  statusColumn: { alignItems: "flex-end", gap: 3 },
  statusRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 4,
  },
  badge: { alignSelf: "auto" },
});
