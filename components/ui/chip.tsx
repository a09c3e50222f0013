import type { ReactElement, ReactNode, Ref } from "react";
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from "react-native";

import { useTheme } from "@/hooks/use-theme";
import { playHaptic } from "@/libs/haptics";
import { MIN_TARGET_SIZE_PT, RADII, SPACING, type ColorToken } from "@/libs/theme";

import { AppText } from "./app-text";
import { Touchable } from "./touchable";

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Set for a filter chip. A chip without it is an action, such as a suggested question. */
  isSelected?: boolean;
  onLayout?: (event: LayoutChangeEvent) => void;
}

function getLabelColor(isSelected: boolean | undefined): ColorToken {
  if (isSelected === undefined) return "accent";
  return isSelected ? "textOnAccent" : "textMuted";
}

export function Chip({ label, onPress, isSelected, onLayout }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = isSelected ? colors.accent : colors.cardBackground;

  function handlePress(): void {
    playHaptic("selection");
    onPress();
  }

  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-label={label}
      aria-checked={isSelected}
      onPress={handlePress}
      onLayout={onLayout}
      style={styles.target}
    >
      <View style={[styles.pill, { backgroundColor }]}>
        <AppText variant="calloutStrong" color={getLabelColor(isSelected)} numberOfLines={1}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

interface ChipRowProps {
  children: ReactNode;
  ref?: Ref<ScrollView>;
}

/** One line of chips that scrolls to the screen's edges. Its parent must have the gutter padding. */
export function ChipRow({ children, ref }: ChipRowProps): ReactElement {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE_PT, justifyContent: "center" },
  pill: { paddingHorizontal: 14, paddingVertical: 7, borderRadius: RADII.pill },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.gutter },
  rowContent: { gap: 8, paddingHorizontal: SPACING.gutter },
});
