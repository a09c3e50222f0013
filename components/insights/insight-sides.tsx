import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { InsightSide } from "@/api/generated";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { useIsNarrow } from "@/hooks/use-is-narrow";
import { joinCaption } from "@/libs/format";

import { PolicyLabel } from "./policy-label";

/** Scales with the text size, so that enlarged text stacks the panels. */
const MIN_PANEL_WIDTH_PT = 110;

/** One panel for each policy, which opens that policy. */
export function InsightSides({ sides }: { sides: InsightSide[] }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.row}>
      {sides.map((side) => (
        <Card
          key={side.policyId}
          isInset
          accessibilityLabel={`${joinCaption(side.headline, side.caption)}, in ${side.policyName}`}
          onPress={() => router.navigate(`/policies/${side.policyId}`)}
          style={[styles.panel, { flexBasis: MIN_PANEL_WIDTH_PT * fontScale }]}
        >
          <PolicyLabel side={side} />
          <View>
            <AppText variant={isNarrow ? "calloutStrong" : "row"}>{side.headline}</AppText>
            {side.caption && (
              <AppText variant="caption" color="textMuted">
                {side.caption}
              </AppText>
            )}
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  panel: { flexGrow: 1, flexShrink: 1, gap: 6 },
});
