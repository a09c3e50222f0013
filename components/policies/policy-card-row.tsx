import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { useIsNarrow } from "@/hooks/use-is-narrow";
import type { PolicyState } from "@/libs/policies/policy-state";

import { PolicyBadge } from "./policy-badge";

interface PolicyCardRowProps {
  icon: ReactNode;
  title: string;
  caption: string;
  price?: ReactNode;
  state: PolicyState;
}

/** The price and the badge sit right of the title, or under it on a narrow screen. */
export function PolicyCardRow({
  icon,
  title,
  caption,
  price,
  state,
}: PolicyCardRowProps): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.row}>
      {icon}
      <View style={[styles.content, !isNarrow && styles.row]}>
        <View style={[styles.text, !isNarrow && styles.fill]}>
          <AppText variant="row" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {caption}
          </AppText>
        </View>
        <View style={isNarrow ? styles.statusRow : styles.statusColumn}>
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
