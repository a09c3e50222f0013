import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { useTheme } from "@/hooks/use-theme";
import { MIN_TARGET_SIZE_PT, RADII } from "@/libs/theme";

interface RemoveButtonProps {
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function RemoveButton({ label, onPress, style }: RemoveButtonProps): ReactElement {
  const { colors } = useTheme();
  const faceColors = { backgroundColor: colors.textMuted, borderColor: colors.cardBackground };
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.target, style]}>
      <View style={[styles.face, faceColors]}>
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
  face: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: RADII.pill,
  },
});
