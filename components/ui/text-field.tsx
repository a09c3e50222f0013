import { useState, type ReactElement, type Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { useTheme } from "@/hooks/use-theme";
import { RADII, TEXT_VARIANTS, type ColorToken } from "@/libs/theme";

import { FormField, type FormFieldProps } from "./form-field";

export interface TextFieldProps extends TextInputProps, Omit<FormFieldProps, "children"> {
  /** The fill of the input. Use "screenBackground" on a card-coloured surface. */
  background?: ColorToken;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  background = "cardBackground",
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors[background];
  const inputColors = {
    color: colors.textPrimary,
    backgroundColor: colors[background],
    borderColor: error ? colors.statusError : validBorderColor,
  };
  return (
    <FormField label={label} error={error} hint={hint}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputColors, style]}
        {...inputProps}
      />
    </FormField>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderWidth: 1.5,
    borderRadius: RADII.control,
    borderCurve: "continuous",
    fontSize: TEXT_VARIANTS.body.fontSize,
    // The border shows focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
