import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg from "react-native-svg";

import { useTheme } from "@/hooks/use-theme";
import { FLOATING_SHADOW, RADII, type ColorToken } from "@/libs/theme";

import { Icon, type IconName } from "../icon";
import { PageDrawing } from "./page-drawing";

const WIDTH_PT = 200;
const HEIGHT_PT = 168;
const EMBLEM_SIZE_PT = 46;
/** In a shorter window the picture shrinks, to leave room for the action below it. */
const MIN_FULL_SIZE_WINDOW_HEIGHT_PT = 700;
const SMALL_SCALE = 0.6;

const PAGE_ARRANGEMENTS = {
  stack: {
    emblemX: 132,
    pages: [
      { x: 24, y: 18, rotationDegrees: -9 },
      { x: 62, y: 8, rotationDegrees: 5, highlightedLineIndexes: [3, 4] },
    ],
  },
  single: {
    emblemX: 124,
    pages: [{ x: 44, y: 10, rotationDegrees: -5, highlightedLineIndexes: [3, 4] }],
  },
  blank: { emblemX: 124, pages: [{ x: 44, y: 10, rotationDegrees: -5 }] },
  pair: {
    emblemX: 77,
    pages: [
      { x: 10, y: 20, scale: 0.84, rotationDegrees: -6, highlightedLineIndexes: [3, 4] },
      { x: 103, y: 20, scale: 0.84, rotationDegrees: 6, highlightedLineIndexes: [3, 4] },
    ],
  },
  fan: {
    emblemX: 77,
    pages: [
      { x: 14, y: 30, scale: 0.78, rotationDegrees: -13 },
      { x: 105, y: 30, scale: 0.78, rotationDegrees: 13 },
      { x: 51, y: 8, scale: 0.94, highlightedLineIndexes: [3] },
    ],
  },
};

interface Scene {
  arrangement: keyof typeof PAGE_ARRANGEMENTS;
  icon: IconName;
  color: ColorToken;
}

const SCENES = {
  documents: { arrangement: "stack", icon: "checkmark", color: "statusSuccess" },
  ask: { arrangement: "single", icon: "chatbubble-ellipses", color: "accent" },
  insights: { arrangement: "pair", icon: "git-compare", color: "accent" },
  alerts: { arrangement: "single", icon: "notifications", color: "statusWarning" },
  household: { arrangement: "fan", icon: "people", color: "statusSuccess" },
  camera: { arrangement: "blank", icon: "camera", color: "accent" },
  search: { arrangement: "blank", icon: "search", color: "accent" },
  offline: { arrangement: "blank", icon: "cloud-offline", color: "textMuted" },
  error: { arrangement: "blank", icon: "alert", color: "statusWarning" },
} satisfies Record<string, Scene>;

export type IllustrationName = keyof typeof SCENES;

export function Illustration({ name }: { name: IllustrationName }): ReactElement {
  const { colors } = useTheme();
  const { arrangement, icon, color } = SCENES[name];
  const { pages, emblemX } = PAGE_ARRANGEMENTS[arrangement];
  const isShortWindow = useWindowDimensions().height < MIN_FULL_SIZE_WINDOW_HEIGHT_PT;
  return (
    <View aria-hidden style={[styles.frame, isShortWindow && styles.small]}>
      <Svg width={WIDTH_PT} height={HEIGHT_PT}>
        {pages.map((page) => (
          <PageDrawing key={page.x} {...page} />
        ))}
      </Svg>
      <View style={[styles.emblem, { left: emblemX, backgroundColor: colors[color] }]}>
        <Icon name={icon} size={24} color="textOnAccent" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: WIDTH_PT, height: HEIGHT_PT, alignSelf: "center" },
  small: {
    transform: [{ scale: SMALL_SCALE }],
    marginVertical: (HEIGHT_PT * (SMALL_SCALE - 1)) / 2,
  },
  emblem: {
    position: "absolute",
    bottom: 4,
    width: EMBLEM_SIZE_PT,
    height: EMBLEM_SIZE_PT,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    boxShadow: FLOATING_SHADOW,
  },
});
