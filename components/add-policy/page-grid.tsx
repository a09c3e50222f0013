import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type Animated from "react-native-reanimated";
import type { AnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";

import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { SectionLabel } from "@/components/ui/section-label";
import { useDraftEditor } from "@/hooks/use-draft";
import type { DraftFile } from "@/libs/drafts/draft";
import type { FileRefusal } from "@/libs/drafts/file-refusal";
import { formatCount, joinCaption } from "@/libs/format";
import { playHaptic } from "@/libs/haptics";
import { SPACING } from "@/libs/theme";

import { PageTile, TILE_INSET_PT } from "./page-tile";

const COLUMN_COUNT = 3;

interface PageGridProps {
  draftId: string;
  photos: DraftFile[];
  refusal: FileRefusal | null;
  scrollRef: AnimatedRef<Animated.ScrollView>;
}

export function PageGrid({
  draftId,
  photos,
  refusal,
  scrollRef,
}: PageGridProps): ReactElement | null {
  const editor = useDraftEditor(draftId);
  if (photos.length === 0) return null;

  const canReorder = photos.length > 1;
  return (
    <>
      <SectionLabel>
        {joinCaption(formatCount(photos.length, "page"), canReorder && "Hold to reorder")}
      </SectionLabel>
      <Card style={styles.card}>
        <Sortable.Grid
          data={photos}
          columns={COLUMN_COUNT}
          customHandle
          sortEnabled={canReorder}
          scrollableRef={scrollRef}
          activeItemShadowOpacity={0}
          onDragStart={() => playHaptic("impact")}
          onOrderChange={() => playHaptic("selection")}
          onDragEnd={({ fromIndex, toIndex }) => {
            if (fromIndex !== toIndex) void editor.movePhoto(fromIndex, toIndex);
          }}
          renderItem={({ item, index }) => (
            <PageTile
              draftId={draftId}
              photo={item}
              index={index}
              photoCount={photos.length}
              isRefused={item.id === refusal?.fileId}
            />
          )}
        />
        {refusal && photos.some(({ id }) => id === refusal.fileId) && (
          <View style={styles.refusal}>
            <Banner tone="error" message={refusal.message} />
          </View>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.cardPadding - TILE_INSET_PT, paddingBottom: 0 },
  refusal: { paddingHorizontal: TILE_INSET_PT, paddingBottom: SPACING.cardPadding },
});
