import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Sortable from "react-native-sortables";

import { AppText } from "@/components/ui/app-text";
import { RemoveButton } from "@/components/ui/remove-button";
import { Touchable } from "@/components/ui/touchable";
import { useDraftEditor } from "@/hooks/use-draft";
import type { DraftFile } from "@/libs/drafts/draft";
import { useServices } from "@/libs/services/services-context";
import { MIN_TARGET_SIZE_PT } from "@/libs/theme";

import { PageThumbnail } from "./page-thumbnail";

/** The margin around the thumbnail, which keeps the remove button inside the tile's touch area. */
export const TILE_INSET_PT = 6;

interface PageTileProps {
  draftId: string;
  photo: DraftFile;
  index: number;
  photoCount: number;
  isRefused: boolean;
}

export function PageTile({
  draftId,
  photo,
  index,
  photoCount,
  isRefused,
}: PageTileProps): ReactElement {
  const { confirmAction } = useServices();
  const editor = useDraftEditor(draftId);
  const pageNumber = index + 1;

  function openPage(): void {
    router.navigate({ pathname: "/draft-page", params: { draftId, fileId: photo.id } });
  }

  function retakePage(): void {
    router.navigate({ pathname: "/camera", params: { draftId, retakeFileId: photo.id } });
  }

  async function removePage(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Remove page ${pageNumber}?`,
      message: "Its photo won't be uploaded.",
      confirmLabel: "Remove",
      isDestructive: true,
    });
    if (isConfirmed) await editor.removeFile(photo.id);
  }

  return (
    <View style={styles.tile}>
      <Sortable.Handle>
        <Sortable.Touchable
          accessible
          role="button"
          aria-label={`Page ${pageNumber} of ${photoCount}${isRefused ? ", can't be read" : ""}`}
          accessibilityHint="Opens the page, where you can move it"
          accessibilityActions={[{ name: "activate" }]}
          onAccessibilityAction={openPage}
          onTap={openPage}
        >
          <PageThumbnail uri={photo.uri} pageNumber={pageNumber} isRefused={isRefused} />
        </Sortable.Touchable>
      </Sortable.Handle>
      <Touchable
        aria-label={`Retake page ${pageNumber}`}
        onPress={retakePage}
        style={styles.retake}
      >
        <AppText variant="calloutStrong" color="accent" numberOfLines={1} adjustsFontSizeToFit>
          Retake
        </AppText>
      </Touchable>
      <RemoveButton
        label={`Remove page ${pageNumber}`}
        onPress={removePage}
        style={styles.remove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { paddingTop: TILE_INSET_PT, paddingHorizontal: TILE_INSET_PT },
  retake: { minHeight: MIN_TARGET_SIZE_PT, alignItems: "center", paddingTop: 9 },
  remove: { position: "absolute", top: 0, right: 0, justifyContent: "flex-start" },
});
