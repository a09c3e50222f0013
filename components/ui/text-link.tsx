import type { ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { MIN_TARGET_SIZE_PT, TEXT_VARIANTS, type ColorToken } from "@/libs/theme";

import { AppText } from "./app-text";
import { Icon } from "./icon";
import { Touchable } from "./touchable";

const TARGET_PADDING_PT = (MIN_TARGET_SIZE_PT - TEXT_VARIANTS.calloutStrong.lineHeight) / 2;

interface TextLinkProps {
  label: string;
  onPress: () => void;
  hasChevron?: boolean;
  color?: ColorToken;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** A small text action. It takes one line of layout, and its touch target extends beyond that. */
export function TextLink({
  label,
  onPress,
  hasChevron = false,
  color = "accent",
  accessibilityLabel = label,
  style,
}: TextLinkProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.link, style]}
    >
      <AppText variant="calloutStrong" color={color} style={styles.label}>
        {label}
      </AppText>
      {hasChevron && <Icon name="chevron-forward" size={13} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    minWidth: MIN_TARGET_SIZE_PT,
    paddingVertical: TARGET_PADDING_PT,
    marginVertical: -TARGET_PADDING_PT,
  },
  label: { flexShrink: 1 },
});
