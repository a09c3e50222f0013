import { CameraView } from "expo-camera";
import { StatusBar } from "expo-status-bar";
import { useRef, useState, type ReactElement } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useDraftImport } from "@/hooks/use-draft";
import { useTheme } from "@/hooks/use-theme";
import { MAX_PHOTO_COUNT, type DraftFile } from "@/libs/drafts/draft";
import type { SourceFile } from "@/libs/drafts/pick-files";
import { playHaptic } from "@/libs/haptics";
import { navigateBack } from "@/libs/navigation";

import { CameraHeader } from "./camera-header";
import { CameraHint } from "./camera-hint";
import { CaptureBar } from "./capture-bar";
import { Viewfinder } from "./viewfinder";

interface PageCameraProps {
  draftId: string;
  photos: DraftFile[];
  /** The camera takes one photo in place of this file, and closes. */
  retakeFileId?: string;
  /** False while the system asks for permission. */
  hasAccess: boolean;
  onMountError: () => void;
}

export function PageCamera({
  draftId,
  photos,
  retakeFileId,
  hasAccess,
  onMountError,
}: PageCameraProps): ReactElement {
  const { colors } = useTheme();
  const { top: paddingTop, bottom: paddingBottom } = useSafeAreaInsets();
  const camera = useRef<CameraView>(null);
  // On Android, a picture that is requested before `onCameraReady` never resolves.
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [replacedFileId, setReplacedFileId] = useState(retakeFileId);
  const { addFiles, isImporting, errorMessages } = useDraftImport(draftId, replacedFileId);

  const replacedIndex = photos.findIndex(({ id }) => id === replacedFileId);
  const isRetaking = replacedIndex >= 0;
  const pageNumber = (isRetaking ? replacedIndex : photos.length) + 1;
  const isFull = pageNumber > MAX_PHOTO_COUNT;
  const pageTitle = isRetaking ? `Retake page ${pageNumber}` : `Page ${pageNumber}`;

  async function takePicture(): Promise<SourceFile[]> {
    const picture = await camera.current?.takePictureAsync({ shutterSound: false });
    if (!picture) return [];
    const name = `Page ${pageNumber}`;
    return [{ uri: picture.uri, name, mimeType: "image/jpeg", needsCompression: true }];
  }

  function capturePage(): void {
    playHaptic("impact");
    addFiles(takePicture, () => {
      AccessibilityInfo.announceForAccessibility(`Page ${pageNumber} saved`);
      if (retakeFileId) navigateBack();
    });
  }

  return (
    <View
      style={[
        styles.screen,
        { backgroundColor: colors.cameraBackground, paddingTop, paddingBottom },
      ]}
    >
      <StatusBar style="light" />
      <CameraHeader
        title={isFull ? `${MAX_PHOTO_COUNT} pages` : pageTitle}
        isTorchOn={isTorchOn}
        onTorchChange={setIsTorchOn}
      />
      <Viewfinder>
        {hasAccess && (
          <CameraView
            ref={camera}
            enableTorch={isTorchOn}
            onCameraReady={() => setIsReady(true)}
            onMountError={onMountError}
            style={StyleSheet.absoluteFill}
          />
        )}
      </Viewfinder>
      <CameraHint isFull={isFull} errorMessage={errorMessages.at(0)} />
      <CaptureBar
        photos={retakeFileId ? [] : photos}
        isRetaking={isRetaking}
        isSaving={isImporting}
        canCapture={isReady && !isFull}
        onCapture={capturePage}
        onToggleRetake={() => setReplacedFileId(isRetaking ? undefined : photos.at(-1)?.id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
