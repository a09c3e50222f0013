import { useEffect, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type DimensionValue } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { useTheme } from "@/hooks/use-theme";
import { RADII, SPACING } from "@/libs/theme";

import { Card } from "./card";

const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.5;

/** A pulsing stack of placeholders, announced once as `label`. */
export function Skeleton({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fade = withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS });
    opacity.set(withRepeat(fade, -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[styles.stack, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function SkeletonBlock({
  width = "100%",
  height = 12,
  radius = RADII.pill,
}: SkeletonBlockProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={{ width, height, borderRadius: radius, backgroundColor: colors.controlFill }} />
  );
}

/** The placeholder of a card with an icon, a title and a caption. */
export function SkeletonRowCard(): ReactElement {
  return (
    <Card style={styles.row}>
      <SkeletonBlock width={40} height={40} />
      <View style={styles.lines}>
        <SkeletonBlock width="45%" height={14} />
        <SkeletonBlock width="70%" height={10} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.cardGap },
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  lines: { flex: 1, gap: 8 },
});
