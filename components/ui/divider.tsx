import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/hooks/use-theme";
import type { ColorToken } from "@/libs/theme";

export function Divider({ color = "divider" }: { color?: ColorToken }): ReactElement {
  const { colors } = useTheme();
  return <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: colors[color] }} />;
}
