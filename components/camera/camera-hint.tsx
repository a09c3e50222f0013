import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { SPACING } from "@/libs/theme";

import { CAMERA_TEXT_PROPS } from "./camera-text";

interface CameraHintProps {
  isFull: boolean;
  errorMessage: string | undefined;
}

export function CameraHint({ isFull, errorMessage }: CameraHintProps): ReactElement {
  return (
    <View style={styles.hint}>
      {errorMessage ? (
        <Banner tone="error" message={errorMessage} />
      ) : (
        <AppText variant="callout" align="center" aria-live="polite" {...CAMERA_TEXT_PROPS}>
          {isFull ? "That's the most for one upload." : "Lay the page flat and fill the frame."}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.cardGap },
});
