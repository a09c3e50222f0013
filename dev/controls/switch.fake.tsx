import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { useTheme } from "@/hooks/use-theme";
import type { SwitchProps } from "@/libs/services/controls";

import { SYSTEM_GREEN_COLOR } from "./system-style";

export function FakeSwitch({
  accessibilityLabel,
  value,
  onValueChange,
  disabled,
}: SwitchProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Pressable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={[
        styles.track,
        value ? styles.checkedTrack : { backgroundColor: colors.divider },
        disabled && styles.disabledTrack,
      ]}
    >
      <View style={styles.thumb} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  track: { width: 51, height: 31, padding: 2, borderRadius: 16 },
  checkedTrack: { alignItems: "flex-end", backgroundColor: SYSTEM_GREEN_COLOR },
  disabledTrack: { opacity: 0.5 },
  thumb: {
    width: 27,
    height: 27,
    borderRadius: 14,
    backgroundColor: "white",
    boxShadow: "0 2px 4px rgba(0, 0, 0, 0.15)",
  },
});
