import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Policy } from "@/api/generated";
import { Icon } from "@/components/ui/icon";
import { usePageImage } from "@/hooks/use-documents";
import { useTheme } from "@/hooks/use-theme";
import type { PageReference } from "@/libs/policies/document-pages";

export const PAGE_ASPECT_RATIO = 3 / 4;

interface DocumentThumbnailProps {
  policy: Policy;
  page: PageReference;
  width: number;
}

export function DocumentThumbnail({ policy, page, width }: DocumentThumbnailProps): ReactElement {
  const { colors } = useTheme();
  const { data: uri } = usePageImage(policy, page, "thumbnail");
  const frameColors = { borderColor: colors.divider, backgroundColor: colors.screenBackground };
  return (
    <View aria-hidden style={[styles.frame, frameColors, { width }]}>
      {uri ? (
        // The page store holds the only copy on disk, so that signing out erases it.
        <Image
          source={{ uri }}
          cachePolicy="none"
          contentPosition="top left"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="document-text-outline" size={24} color="iconMuted" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: PAGE_ASPECT_RATIO,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: 8,
    overflow: "hidden",
  },
});
