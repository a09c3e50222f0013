import Ionicons from "@expo/vector-icons/Ionicons";
import { NativeTabs } from "expo-router/unstable-native-tabs";
import type { ReactElement } from "react";
import { Platform } from "react-native";

import { useTheme } from "@/hooks/use-theme";
import type { TabNavigatorProps } from "@/libs/services/controls";

export function NativeTabNavigator({ tabs }: TabNavigatorProps): ReactElement {
  const { colors } = useTheme();
  const isIos = Platform.OS === "ios";

  return (
    <NativeTabs
      tintColor={colors.accent}
      backgroundColor={isIos ? undefined : colors.cardBackground}
      indicatorColor={colors.accentTint}
      labelVisibilityMode="labeled"
      disableTransparentOnScrollEdge
    >
      {tabs.map(({ routeName, title, systemImage, iconName }) => (
        // Screens pad by their safe-area insets, so iOS must not inset their scroll views again.
        <NativeTabs.Trigger key={routeName} name={routeName} disableAutomaticContentInsets={isIos}>
          <NativeTabs.Trigger.Label>{title}</NativeTabs.Trigger.Label>
          <NativeTabs.Trigger.Icon
            sf={systemImage}
            src={<NativeTabs.Trigger.VectorIcon family={Ionicons} name={iconName} />}
          />
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
