import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { PageThumbnail } from "@/components/add-policy/page-thumbnail";
import { AppText } from "@/components/ui/app-text";
import { Touchable } from "@/components/ui/touchable";
import { useTheme } from "@/hooks/use-theme";
import type { DraftFile } from "@/libs/drafts/draft";
import { formatCount } from "@/libs/format";
import { navigateBack } from "@/libs/navigation";
import { MIN_TARGET_SIZE_PT, RADII, SPACING } from "@/libs/theme";

import { CAMERA_TEXT_PROPS } from "./camera-text";

interface CaptureBarProps {
  /** With none, the bar has only the shutter. */
  photos: DraftFile[];
  isRetaking: boolean;
  isSaving: boolean;
  canCapture: boolean;
  onCapture: () => void;
  onToggleRetake: () => void;
}

export function CaptureBar({
  photos,
  isRetaking,
  isSaving,
  canCapture,
  onCapture,
  onToggleRetake,
}: CaptureBarProps): ReactElement {
  const { colors } = useTheme();
  const lastPhoto = photos.at(-1);
  return (
    <View style={styles.bar}>
      <View style={styles.leading}>
        {lastPhoto && (
          <Touchable
            aria-label={`${isRetaking ? "Keep" : "Retake"} last page`}
            disabled={isSaving}
            onPress={() => onToggleRetake()}
            style={styles.lastPage}
          >
            <View style={[styles.thumbnail, isRetaking && styles.dimmed]}>
              <PageThumbnail uri={lastPhoto.uri} pageNumber={photos.length} />
            </View>
            <AppText variant="captionStrong" {...CAMERA_TEXT_PROPS}>
              {isRetaking ? "Keep" : "Retake"}
            </AppText>
          </Touchable>
        )}
      </View>
      <Touchable
        aria-label="Take photo"
        aria-busy={isSaving}
        disabled={!canCapture || isSaving}
        onPress={() => onCapture()}
        style={[styles.shutter, { borderColor: colors.cameraText }, !canCapture && styles.dimmed]}
      >
        <View style={[styles.shutterFill, { backgroundColor: colors.cameraText }]}>
          {isSaving && <ActivityIndicator aria-hidden color={colors.cameraBackground} />}
        </View>
      </Touchable>
      <View style={styles.trailing}>
        {lastPhoto && (
          <Touchable
            aria-label={`Done, ${formatCount(photos.length, "page")}`}
            disabled={isSaving}
            onPress={navigateBack}
            style={[styles.done, { backgroundColor: colors.overviewBackground }]}
          >
            <AppText variant="row" {...CAMERA_TEXT_PROPS}>
              Done
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: 116,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACING.gutter,
  },
  leading: { flex: 1, alignItems: "flex-start" },
  trailing: { flex: 1, alignItems: "flex-end" },
  lastPage: { minWidth: 68, alignItems: "center", gap: 4 },
  thumbnail: { width: 50 },
  shutter: { width: 76, height: 76, padding: 3, borderWidth: 4, borderRadius: RADII.pill },
  shutterFill: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
  done: {
    minHeight: MIN_TARGET_SIZE_PT,
    justifyContent: "center",
    paddingHorizontal: 20,
    borderRadius: RADII.pill,
  },
  dimmed: { opacity: 0.4 },
});
