import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useTheme } from "@/hooks/use-theme";
import { MIN_TARGET_SIZE_PT, RADII } from "@/libs/theme";

import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

interface IconButtonContentProps {
  icon: IconName;
  hasDot?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
}

/** The round button without its behaviour, for a native menu that handles the press itself. */
export function IconButtonContent({
  icon,
  hasDot = false,
  isBusy = false,
  isDisabled = false,
}: IconButtonContentProps): ReactElement {
  const { colors } = useTheme();
  const dotColors = { backgroundColor: colors.statusError, borderColor: colors.cardBackground };
  return (
    <View
      style={[
        styles.circle,
        { backgroundColor: colors.cardBackground },
        isDisabled && styles.dimmed,
      ]}
    >
      {isBusy ? <ActivityIndicator color={colors.textMuted} /> : <Icon name={icon} size={22} />}
      {hasDot && <View style={[styles.dot, dotColors]} />}
    </View>
  );
}

interface IconButtonProps extends IconButtonContentProps {
  label: string;
  onPress: () => void;
}

export function IconButton({ label, onPress, ...contentProps }: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      aria-busy={contentProps.isBusy}
      disabled={contentProps.isDisabled || contentProps.isBusy}
      onPress={() => onPress()}
    >
      <IconButtonContent {...contentProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: MIN_TARGET_SIZE_PT,
    height: MIN_TARGET_SIZE_PT,
    borderRadius: RADII.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  dimmed: { opacity: 0.4 },
  dot: {
    position: "absolute",
    top: 8,
    right: 9,
    width: 12,
    height: 12,
    borderWidth: 2,
    borderRadius: RADII.pill,
  },
});
