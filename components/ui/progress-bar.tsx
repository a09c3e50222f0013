import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { useTheme } from "@/hooks/use-theme";
import { RADII, type ColorToken } from "@/libs/theme";

interface ProgressBarProps {
  /** Clamped to the range 0 to 1. */
  fraction: number;
  label: string;
  color?: ColorToken;
}

export function ProgressBar({ fraction, label, color = "accent" }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percentage = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  const fillStyle = useAnimatedStyle(() => ({ width: withTiming(`${percentage}%` as const) }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, { backgroundColor: colors.controlFill }]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: RADII.pill, overflow: "hidden" },
  fill: { height: "100%", borderRadius: RADII.pill },
});
