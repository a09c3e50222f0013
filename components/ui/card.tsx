import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { useTheme } from "@/hooks/use-theme";
import { RADII, SPACING } from "@/libs/theme";

import { Touchable } from "./touchable";

interface CardProps {
  children: ReactNode;
  /** A panel inside another card, in the colour of the screen. */
  isInset?: boolean;
  onPress?: () => void;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  isInset = false,
  onPress,
  isDisabled = false,
  accessibilityLabel,
  style,
}: CardProps): ReactElement {
  const { colors } = useTheme();
  const cardStyle = [
    isInset ? styles.inset : styles.card,
    { backgroundColor: isInset ? colors.screenBackground : colors.cardBackground },
    style,
  ];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[cardStyle, isDisabled && styles.disabled]}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.cardPadding, borderRadius: RADII.card, borderCurve: "continuous" },
  disabled: { opacity: 0.5 },
  inset: { padding: 12, borderRadius: RADII.inset, borderCurve: "continuous" },
});
