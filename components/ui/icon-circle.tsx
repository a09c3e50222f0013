import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/hooks/use-theme";
import { RADII, TONES, type Tone } from "@/libs/theme";

import type { IconName } from "./icon";

/** Appended to a `#RRGGBB` colour to give its tint at 16% opacity. */
const TINT_ALPHA_HEX = "29";

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  /** A `#RRGGBB` colour that replaces the tone. */
  hue?: string;
  size?: number;
}

export function IconCircle({
  icon,
  tone = "accent",
  hue,
  size = 40,
}: IconCircleProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const backgroundColor = hue ? hue + TINT_ALPHA_HEX : colors[background];
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Ionicons name={icon} size={size / 2} color={hue ?? colors[foreground]} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: RADII.pill },
});
