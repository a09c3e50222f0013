import { SegmentedControl } from "@expo/ui/community/segmented-control";
import type { ReactElement } from "react";

import { useTheme } from "@/hooks/use-theme";
import type { SegmentedControlProps } from "@/libs/services/controls";

export function NativeSegmentedControl({
  labels,
  selectedIndex,
  onChange,
  disabled = false,
}: SegmentedControlProps): ReactElement {
  const { colors, isDark } = useTheme();

  return (
    <SegmentedControl
      values={[...labels]}
      selectedIndex={selectedIndex}
      onChange={({ nativeEvent }) => onChange(nativeEvent.selectedSegmentIndex)}
      enabled={!disabled}
      appearance={isDark ? "dark" : "light"}
      tintColor={colors.accentTint}
    />
  );
}
