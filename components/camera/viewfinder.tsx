import { useState, type PropsWithChildren, type ReactElement } from "react";
import { StyleSheet, View, type LayoutChangeEvent } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useTheme } from "@/hooks/use-theme";

/** The sensor's ratio. iOS crops a photo to the preview's shape, so any other would lose pixels. */
const SENSOR_ASPECT_RATIO = 3 / 4;

const CORNER_GUIDES_PATH = [
  "M16 44V24a8 8 0 0 1 8-8h20",
  "M256 16h20a8 8 0 0 1 8 8v20",
  "M284 356v20a8 8 0 0 1-8 8h-20",
  "M44 384H24a8 8 0 0 1-8-8v-20",
].join("");

/** Gives the camera preview the largest 3:4 frame that fits, with a guide in each corner. */
export function Viewfinder({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  const [frameWidth, setFrameWidth] = useState(0);

  function fitFrame({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setFrameWidth(Math.min(layout.width, layout.height * SENSOR_ASPECT_RATIO));
  }

  return (
    <View onLayout={fitFrame} style={styles.area}>
      <View style={[styles.frame, { width: frameWidth, backgroundColor: colors.cameraControl }]}>
        {children}
        <Svg aria-hidden viewBox="0 0 300 400" style={StyleSheet.absoluteFill}>
          <Path
            d={CORNER_GUIDES_PATH}
            fill="none"
            stroke={colors.highlightStrong}
            strokeWidth={2.5}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: "center", justifyContent: "center" },
  frame: { aspectRatio: SENSOR_ASPECT_RATIO },
});
