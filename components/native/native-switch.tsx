import { Host, Switch } from "@expo/ui";
import type { ReactElement } from "react";
import { Platform, View } from "react-native";

import { useTheme } from "@/hooks/use-theme";
import type { SwitchProps } from "@/libs/services/controls";

/** The `@expo/ui` switch takes only a visible label, so the wrapper carries its accessibility. */
export function NativeSwitch({
  accessibilityLabel,
  value,
  onValueChange,
  disabled = false,
}: SwitchProps): ReactElement {
  const { colors, isDark } = useTheme();
  const toggleValue = disabled ? undefined : (): void => onValueChange(!value);

  return (
    <View
      accessible
      accessibilityRole="switch"
      accessibilityLabel={accessibilityLabel}
      accessibilityState={{ checked: value, disabled }}
      accessibilityActions={[{ name: "activate" }]}
      onAccessibilityAction={toggleValue}
    >
      <Host
        matchContents
        ignoreSafeArea="all"
        colorScheme={isDark ? "dark" : "light"}
        seedColor={Platform.select({ android: colors.accent })}
      >
        <Switch value={value} onValueChange={onValueChange} disabled={disabled} />
      </Host>
    </View>
  );
}
