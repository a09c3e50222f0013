import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { useTheme } from "@/hooks/use-theme";
import { MIN_TARGET_SIZE_PT, RADII, TONES, type ColorToken } from "@/libs/theme";

import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

type ButtonVariant = "primary" | "tinted" | "neutral" | "outline" | "plain";

interface ButtonColors {
  foreground: ColorToken;
  background?: ColorToken;
}

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { foreground: "textOnAccent", background: "accent" },
  tinted: TONES.accent,
  neutral: { foreground: "textPrimary", background: "controlFill" },
  outline: { foreground: "textPrimary" },
  plain: { foreground: "accent" },
};

function getButtonColors(variant: ButtonVariant, isDisabled: boolean): ButtonColors {
  if (!isDisabled) return VARIANT_COLORS[variant];
  return VARIANT_COLORS[variant].background ? TONES.neutral : { foreground: "textMuted" };
}

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: "regular" | "compact";
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = getButtonColors(variant, isDisabled);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        size === "compact" && styles.compact,
        background && { backgroundColor: colors[background] },
        variant === "outline" && { borderWidth: 1, borderColor: colors.divider },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} color={foreground} />}
      <AppText variant="row" color={foreground} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADII.control,
    borderCurve: "continuous",
  },
  compact: { minHeight: MIN_TARGET_SIZE_PT, paddingHorizontal: 10, borderRadius: RADII.inset },
  label: { flexShrink: 1 },
});
