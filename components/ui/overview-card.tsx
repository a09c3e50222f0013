import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/hooks/use-theme";
import { ACCENT_SHADOW, RADII } from "@/libs/theme";

/** The blue card that leads a tab. Its text uses the `overviewText` and `overviewTextMuted` colours. */
export function OverviewCard({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.overviewBackground }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 12,
    paddingHorizontal: 20,
    paddingVertical: 18,
    borderRadius: RADII.overview,
    borderCurve: "continuous",
    boxShadow: ACCENT_SHADOW,
  },
});
