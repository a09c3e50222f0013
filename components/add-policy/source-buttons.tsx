import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Icon, type IconName } from "@/components/ui/icon";
import { IconCircle } from "@/components/ui/icon-circle";
import { useIsNarrow } from "@/hooks/use-is-narrow";
import { MAX_FILE_SIZE_BYTES, MAX_PHOTO_COUNT } from "@/libs/drafts/draft";
import { formatFileSize, joinCaption } from "@/libs/format";
import { SPACING } from "@/libs/theme";

/** Above this text scale, a card's title no longer fits half the width. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

export type FileSource = "camera" | "documents" | "library";

interface SourceButtonsProps {
  remainingPhotoCount: number;
  isDisabled: boolean;
  onChoose: (source: FileSource) => void;
}

function describePhotoLimit(remainingCount: number): string {
  if (remainingCount === MAX_PHOTO_COUNT) return `Up to ${MAX_PHOTO_COUNT} pages`;
  return remainingCount === 0 ? `${MAX_PHOTO_COUNT} pages added` : `Up to ${remainingCount} more`;
}

export function SourceButtons({
  remainingPhotoCount,
  isDisabled,
  onChoose,
}: SourceButtonsProps): ReactElement {
  const hasColumns = useWindowDimensions().fontScale <= MAX_TWO_COLUMN_FONT_SCALE;
  const arePhotosDisabled = isDisabled || remainingPhotoCount === 0;
  const isNarrow = useIsNarrow();
  return (
    <>
      <View style={[styles.cards, hasColumns && styles.columns]}>
        <SourceCard
          icon="camera"
          title="Take photos"
          caption={describePhotoLimit(remainingPhotoCount)}
          isColumn={hasColumns}
          isDisabled={arePhotosDisabled}
          onPress={() => onChoose("camera")}
        />
        <SourceCard
          icon="document-text"
          title="Upload PDF"
          caption={joinCaption("Or JPEG, PNG", !isNarrow && formatFileSize(MAX_FILE_SIZE_BYTES))}
          isColumn={hasColumns}
          isDisabled={isDisabled}
          onPress={() => onChoose("documents")}
        />
      </View>
      <Card
        accessibilityLabel="Choose from your photos"
        isDisabled={arePhotosDisabled}
        onPress={() => onChoose("library")}
        style={styles.library}
      >
        <Icon name="images" color="accent" />
        <AppText variant="calloutStrong" style={styles.fill}>
          Choose from your photos
        </AppText>
        <Icon name="chevron-forward" size={17} color="iconMuted" />
      </Card>
    </>
  );
}

interface SourceCardProps {
  icon: IconName;
  title: string;
  caption: string;
  isColumn: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

function SourceCard({
  icon,
  title,
  caption,
  isColumn,
  ...cardProps
}: SourceCardProps): ReactElement {
  return (
    <Card
      {...cardProps}
      accessibilityLabel={`${title}, ${caption}`}
      style={isColumn && styles.fill}
    >
      <IconCircle icon={icon} />
      <AppText variant="row" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {caption}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.cardGap },
  columns: { flexDirection: "row" },
  fill: { flex: 1 },
  title: { marginTop: 11, marginBottom: 1 },
  library: { flexDirection: "row", alignItems: "center", gap: 10, paddingVertical: 13 },
});
