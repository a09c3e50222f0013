import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";

import { useTheme } from "@/hooks/use-theme";
import { TEXT_VARIANTS, type ColorToken, type TextVariant } from "@/libs/theme";

/** Text that is already large stops scaling here, so that a word still fits on a small phone. */
const MAX_SCALED_FONT_SIZE_PT = 44;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: "center" | "right";
}

export function AppText({
  variant = "body",
  color = "textPrimary",
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const variantStyle = TEXT_VARIANTS[variant];
  return (
    <Text
      maxFontSizeMultiplier={MAX_SCALED_FONT_SIZE_PT / variantStyle.fontSize}
      style={[variantStyle, { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
