import { Image } from "expo-image";
import { useState, type ReactElement } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { StackScreen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/screen-content";
import { SectionFootnote } from "@/components/ui/section-label";
import { useTheme } from "@/hooks/use-theme";
import type { DraftFile } from "@/libs/drafts/draft";
import { playHaptic } from "@/libs/haptics";
import { RADII, SPACING } from "@/libs/theme";

interface PagePreviewProps {
  photos: DraftFile[];
  index: number;
  onMove: (fromIndex: number, toIndex: number) => void;
}

/** Shows one drafted page at full width, and reorders it without a drag. */
export function PagePreview({ photos, index, onMove }: PagePreviewProps): ReactElement {
  const { colors } = useTheme();
  const [aspectRatio, setAspectRatio] = useState(3 / 4);

  function movePage(toIndex: number): void {
    playHaptic("selection");
    onMove(index, toIndex);
    AccessibilityInfo.announceForAccessibility(`Now page ${toIndex + 1}`);
  }

  return (
    <StackScreen
      isModal
      title={`Page ${index + 1} of ${photos.length}`}
      footer={
        photos.length > 1 && (
          <View style={styles.actions}>
            <Button
              label="Move earlier"
              variant="tinted"
              isDisabled={index === 0}
              onPress={() => movePage(index - 1)}
              style={styles.action}
            />
            <Button
              label="Move later"
              variant="tinted"
              isDisabled={index === photos.length - 1}
              onPress={() => movePage(index + 1)}
              style={styles.action}
            />
          </View>
        )
      }
    >
      <ScrollContent>
        <Image
          source={{ uri: photos[index].uri }}
          accessibilityLabel={`Photo of page ${index + 1}`}
          cachePolicy="memory"
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          style={[styles.image, { aspectRatio, backgroundColor: colors.photoBackground }]}
        />
        <SectionFootnote>
          Check that the whole page is there, and the print is sharp.
        </SectionFootnote>
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  image: { width: "100%", borderRadius: RADII.inset },
  actions: { flexDirection: "row", gap: SPACING.cardGap },
  action: { flex: 1 },
});
