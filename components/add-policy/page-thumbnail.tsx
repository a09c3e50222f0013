import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { useTheme } from "@/hooks/use-theme";
import { RADII } from "@/libs/theme";

interface PageThumbnailProps {
  uri: string;
  pageNumber: number;
  isRefused?: boolean;
}

/** A drafted photo with its page number. It takes the width of its parent. */
export function PageThumbnail({
  uri,
  pageNumber,
  isRefused = false,
}: PageThumbnailProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.frame,
        { backgroundColor: colors.photoBackground, borderColor: colors.divider },
        isRefused && { borderWidth: 2, borderColor: colors.statusError },
      ]}
    >
      {/* The default disk cache would keep a copy of the page after the draft is erased. */}
      <Image source={{ uri }} cachePolicy="memory" style={styles.image} />
      <View style={[styles.badge, { backgroundColor: colors.cameraControl }]}>
        {isRefused && <Icon name="alert-circle" size={13} color="cameraText" />}
        <AppText variant="badge" color="cameraText" allowFontScaling={false}>
          {pageNumber}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 3 / 4,
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: 8,
    borderCurve: "continuous",
    pointerEvents: "none",
  },
  image: { flex: 1 },
  badge: {
    position: "absolute",
    left: 4,
    bottom: 4,
    minWidth: 21,
    height: 21,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    paddingHorizontal: 5,
    borderRadius: RADII.pill,
  },
});
