import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { useTheme } from "@/hooks/use-theme";
import { MIN_TARGET_SIZE_PT, RADII } from "@/libs/theme";

import { Icon } from "./icon";
import { Touchable } from "./touchable";

interface RemoveButtonProps {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function RemoveButton({
  label,
  onPress,
  isDisabled,
  style,
}: RemoveButtonProps): ReactElement {
  const { colors } = useTheme();
  const circleColors = { backgroundColor: colors.textMuted, borderColor: colors.cardBackground };
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <View style={[styles.circle, circleColors]}>
        <Icon name="close" size={14} color="cardBackground" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TARGET_SIZE_PT,
    height: MIN_TARGET_SIZE_PT,
    alignItems: "flex-end",
    justifyContent: "center",
  },
  circle: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: RADII.pill,
  },
});
