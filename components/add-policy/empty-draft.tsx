import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Illustration } from "@/components/ui/illustrations/illustration";
import { MAX_FILE_SIZE_BYTES, MAX_PDF_COUNT, MAX_PHOTO_COUNT } from "@/libs/drafts/draft";
import { formatFileSize } from "@/libs/format";

const MIN_ILLUSTRATED_HEIGHT_PT = 800;

/** States the upload limits. The illustration is left out where it would push them off the screen. */
export function EmptyDraft({ isCompact }: { isCompact: boolean }): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const hasIllustration = !isCompact && height / fontScale >= MIN_ILLUSTRATED_HEIGHT_PT;
  const maxFileSize = formatFileSize(MAX_FILE_SIZE_BYTES);
  return (
    <View style={styles.container}>
      {hasIllustration && <Illustration name="documents" />}
      <AppText variant="row" align="center" style={styles.title}>
        One policy, all its documents
      </AppText>
      <AppText variant="caption" color="textMuted" align="center">
        {`Up to ${MAX_PHOTO_COUNT} photos and ${MAX_PDF_COUNT} PDFs, ${maxFileSize} each.`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: "center", gap: 3, paddingTop: 6 },
  title: { marginTop: 8 },
});
