import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { BarChart } from "react-native-gifted-charts";

import { useTheme } from "@/hooks/use-theme";

const CHART_HEIGHT_PT = 48;
const BAR_GAP_PT = 8;
const BAR_RADIUS_PT = 6;
/** A month without savings keeps a sliver, so that the axis stays visible. */
const MIN_BAR_FRACTION = 0.07;

/** Decorative bars for the blue card, with the last one emphasised. The parent describes them. */
export function SavingsChart({ amounts }: { amounts: number[] }): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const maxAmount = Math.max(...amounts, 1);
  const bars = amounts.map((amount, index) => ({
    value: Math.max(amount / maxAmount, MIN_BAR_FRACTION),
    frontColor: index === amounts.length - 1 ? colors.overviewText : colors.overviewBar,
  }));

  return (
    <View
      testID="savings-chart"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.frame}
    >
      {width > 0 && (
        <BarChart
          data={bars}
          maxValue={1}
          width={width}
          height={CHART_HEIGHT_PT}
          barWidth={(width + BAR_GAP_PT) / bars.length - BAR_GAP_PT}
          barBorderRadius={BAR_RADIUS_PT}
          spacing={BAR_GAP_PT}
          initialSpacing={0}
          endSpacing={0}
          yAxisLabelWidth={0}
          yAxisThickness={0}
          yAxisExtraHeight={0}
          xAxisThickness={0}
          hideAxesAndRules
          disablePress
          disableScroll
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The library reserves room below the bars for labels, which the parent draws instead.
  frame: { height: CHART_HEIGHT_PT, pointerEvents: "none" },
});
