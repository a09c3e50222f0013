import type { ReactElement } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";

import { useTheme } from "@/hooks/use-theme";
import type { SegmentedControlProps } from "@/libs/services/controls";

import { SYSTEM_FILL_COLOR } from "./system-style";

export function FakeSegmentedControl({
  labels,
  selectedIndex,
  onChange,
  disabled,
}: SegmentedControlProps): ReactElement {
  const { colors, isDark } = useTheme();
  const selectedColor = isDark ? colors.divider : colors.cardBackground;

  return (
    <View role="radiogroup" style={[styles.track, disabled && styles.disabledTrack]}>
      {labels.map((label, index) => (
        <Pressable
          key={label}
          role="radio"
          aria-checked={index === selectedIndex}
          disabled={disabled}
          onPress={() => onChange(index)}
          style={[styles.segment, index === selectedIndex && { backgroundColor: selectedColor }]}
        >
          <Text numberOfLines={1} style={[styles.label, { color: colors.textPrimary }]}>
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 36,
    flexDirection: "row",
    padding: 2,
    borderRadius: 18,
    backgroundColor: SYSTEM_FILL_COLOR,
  },
  disabledTrack: { opacity: 0.5 },
  segment: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: 16 },
  label: { fontSize: 13, fontWeight: "600" },
});
