import type { ReactElement } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { useTheme } from "@/hooks/use-theme";
import { MIN_TARGET_SIZE_PT, RADII, TEXT_VARIANTS } from "@/libs/theme";

import { Icon } from "./icon";
import { Touchable } from "./touchable";

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.field, { backgroundColor: colors.cardBackground }]}>
      <Icon name="search" size={18} color="textMuted" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        returnKeyType="search"
        style={[styles.input, { color: colors.textPrimary }]}
      />
      {value !== "" && (
        <Touchable
          aria-label="Clear search"
          onPress={() => onChangeText("")}
          style={styles.clearButton}
        >
          <Icon name="close-circle" size={19} color="iconMuted" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: "row", alignItems: "center", paddingLeft: 14, borderRadius: RADII.pill },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE_PT,
    paddingHorizontal: 8,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
  clearButton: {
    width: MIN_TARGET_SIZE_PT,
    height: MIN_TARGET_SIZE_PT,
    alignItems: "center",
    justifyContent: "center",
  },
});
