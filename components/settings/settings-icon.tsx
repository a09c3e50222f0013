import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";

export function SettingsIcon({ name, hue }: { name: IconName; hue: string }): ReactElement {
  return (
    <View style={[styles.tile, { backgroundColor: hue }]}>
      <Icon name={name} size={18} color="iconOnHue" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 30,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 8,
    borderCurve: "continuous",
  },
});
