import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { useTheme } from "@/hooks/use-theme";
import { playHaptic } from "@/libs/haptics";
import { navigateBack } from "@/libs/navigation";
import { MIN_TARGET_SIZE_PT, RADII, SPACING } from "@/libs/theme";

import { CAMERA_TEXT_PROPS } from "./camera-text";

interface CameraHeaderProps {
  title: string;
  isTorchOn: boolean;
  onTorchChange: (isOn: boolean) => void;
}

export function CameraHeader({ title, isTorchOn, onTorchChange }: CameraHeaderProps): ReactElement {
  const { colors } = useTheme();

  function toggleTorch(): void {
    playHaptic("selection");
    onTorchChange(!isTorchOn);
  }

  return (
    <View style={styles.bar}>
      <Touchable
        aria-label="Close camera"
        onPress={navigateBack}
        style={[styles.button, { backgroundColor: colors.cameraControl }]}
      >
        <Icon name="close" size={22} color="cameraText" />
      </Touchable>
      <AppText role="heading" variant="heading" {...CAMERA_TEXT_PROPS}>
        {title}
      </AppText>
      <Touchable
        role="switch"
        aria-label="Torch"
        aria-checked={isTorchOn}
        onPress={toggleTorch}
        style={[
          styles.button,
          { backgroundColor: isTorchOn ? colors.highlightStrong : colors.cameraControl },
        ]}
      >
        <Icon
          name={isTorchOn ? "flash" : "flash-off"}
          color={isTorchOn ? "cameraBackground" : "cameraText"}
        />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: SPACING.gutter,
  },
  button: {
    width: MIN_TARGET_SIZE_PT,
    height: MIN_TARGET_SIZE_PT,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
});
