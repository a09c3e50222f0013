import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { useIsOnline } from "@/hooks/use-is-online";
import { useTabBarInset } from "@/hooks/use-tab-bar-inset";
import { useTheme } from "@/hooks/use-theme";
import { playHaptic } from "@/libs/haptics";
import { ACCENT_SHADOW, RADII, SPACING } from "@/libs/theme";

const BUTTON_SIZE_PT = 56;
export const ADD_BUTTON_CLEARANCE_PT = BUTTON_SIZE_PT + SPACING.gutter;

function openAddPolicy(): void {
  playHaptic("impact");
  router.navigate("/add-policy");
}

export function AddPolicyButton(): ReactElement {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const bottom = useTabBarInset() + SPACING.gutter;
  const surface = isOnline
    ? { backgroundColor: colors.accent, boxShadow: ACCENT_SHADOW }
    : { backgroundColor: colors.controlFill };
  return (
    <Touchable
      aria-label="Add a policy"
      disabled={!isOnline}
      onPress={openAddPolicy}
      style={[styles.button, surface, { bottom }]}
    >
      <Icon name="add" size={30} color={isOnline ? "textOnAccent" : "iconMuted"} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    right: 20,
    width: BUTTON_SIZE_PT,
    height: BUTTON_SIZE_PT,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
});
