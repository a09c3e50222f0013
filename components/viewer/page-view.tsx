import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Box, Policy } from "@/api/generated";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { QueryFallback } from "@/components/ui/query-fallback";
import { ScrollContent } from "@/components/ui/screen-content";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { usePageImage } from "@/hooks/use-documents";
import { useTheme } from "@/hooks/use-theme";
import type { PolicyPage } from "@/libs/policies/document-pages";
import { useServices } from "@/libs/services/services-context";
import { FLOATING_SHADOW, RADII, SPACING } from "@/libs/theme";
import { getInitialZoom, toggleZoom } from "@/libs/viewer/highlights";
import { buildPageHtml } from "@/libs/viewer/page-html";

const SKELETON_LINE_PERCENTAGES = [100, 92, 61, 98, 88, 95, 54, 99, 90, 67, 96, 84];

interface PageViewProps {
  policy: Policy;
  page: PolicyPage;
  boxes: Box[];
}

export function PageView({ policy, page, boxes }: PageViewProps): ReactElement {
  const { WebView } = useServices();
  const backgroundColor = useTheme().colors.controlFill;
  const query = usePageImage(policy, page, "full");
  const [zoom, setZoom] = useState(() => getInitialZoom(boxes));

  if (!query.data) {
    return (
      <ScrollContent>
        <QueryFallback
          query={query}
          errorTitle="We couldn't load this page"
          skeleton={<PageSkeleton />}
        />
      </ScrollContent>
    );
  }

  return (
    <View style={[styles.frame, { backgroundColor }]}>
      <WebView
        accessibilityLabel={`Page ${page.displayNumber} of your document`}
        html={buildPageHtml({ imageDataUri: query.data, boxes, zoom })}
        style={styles.webView}
      />
      <View style={styles.zoomButton}>
        <IconButton
          icon={zoom > 1 ? "contract" : "expand"}
          label={zoom > 1 ? "Show the whole page" : "Zoom in"}
          onPress={() => setZoom(toggleZoom)}
        />
      </View>
    </View>
  );
}

export function PageSkeleton(): ReactElement {
  return (
    <Skeleton label="Loading the page">
      <Card style={styles.skeletonPage}>
        <SkeletonBlock width="45%" height={16} />
        {SKELETON_LINE_PERCENTAGES.map((percentage) => (
          <SkeletonBlock key={percentage} width={`${percentage}%`} height={8} />
        ))}
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    marginHorizontal: SPACING.gutter,
    borderRadius: RADII.inset,
    borderCurve: "continuous",
    overflow: "hidden",
  },
  webView: { backgroundColor: "transparent" },
  zoomButton: {
    position: "absolute",
    right: 10,
    bottom: 10,
    borderRadius: RADII.pill,
    boxShadow: FLOATING_SHADOW,
  },
  skeletonPage: { gap: 20, padding: 24 },
});
