import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useServices } from "@/libs/services/services-context";
import { MIN_TARGET_SIZE_PT } from "@/libs/theme";

import { AppText } from "./app-text";
import { Icon } from "./icon";

interface MenuPickerProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  valueLabel: string;
  onChange: (value: Value) => void;
}

/** The chosen value at the end of a `ListRow`, which opens the native menu of `options`. */
export function MenuPicker<Value>({
  label,
  options,
  value,
  valueLabel,
  onChange,
}: MenuPickerProps<Value>): ReactElement {
  const { Menu } = useServices();
  const actions = options.map((option) => ({
    id: option.label,
    title: option.label,
    isSelected: option.value === value,
    onPress: () => onChange(option.value),
  }));
  return (
    <Menu accessibilityLabel={`${label}: ${valueLabel}`} actions={actions}>
      <View style={styles.trigger}>
        <AppText color="accent" numberOfLines={1} style={styles.value}>
          {valueLabel}
        </AppText>
        <Icon name="chevron-expand" size={15} color="accent" />
      </View>
    </Menu>
  );
}

const styles = StyleSheet.create({
  trigger: { minHeight: MIN_TARGET_SIZE_PT, flexDirection: "row", alignItems: "center", gap: 3 },
  value: { maxWidth: 150 },
});
