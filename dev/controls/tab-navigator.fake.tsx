import Ionicons from "@expo/vector-icons/Ionicons";
import { Tabs } from "expo-router/js-tabs";
import { useNavigationState } from "expo-router/react-navigation";
import type { PropsWithChildren, ReactElement } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "@/hooks/use-theme";
import type { TabDefinition, TabNavigatorProps } from "@/libs/services/controls";

import { FLOATING_SHADOW, getFloatingBackground } from "./system-style";

const BAR_HEIGHT_PT = 62;
const BAR_BOTTOM_OFFSET_PT = 21;

export function FakeTabNavigator({ tabs }: TabNavigatorProps): ReactElement {
  const theme = useTheme();

  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => <TabScene routeKey={route.key}>{children}</TabScene>}
      tabBar={({ state, navigation }) => (
        <View
          role="tablist"
          style={[styles.bar, { backgroundColor: getFloatingBackground(theme) }]}
        >
          {tabs.map((tab) => (
            <TabButton
              key={tab.routeName}
              tab={tab}
              isSelected={state.routes[state.index].name === tab.routeName}
              onPress={() => navigation.navigate(tab.routeName)}
            />
          ))}
        </View>
      )}
    >
      {tabs.map((tab) => (
        <Tabs.Screen key={tab.routeName} name={tab.routeName} />
      ))}
    </Tabs>
  );
}

/** As on iOS, the bottom inset includes the bar, and only the selected tab is visible. */
function TabScene({ routeKey, children }: PropsWithChildren<{ routeKey: string }>): ReactElement {
  const insets = useSafeAreaInsets();
  const isSelected = useNavigationState(({ routes, index }) => routes[index].key === routeKey);

  return (
    <SafeAreaInsetsContext value={{ ...insets, bottom: BAR_HEIGHT_PT + BAR_BOTTOM_OFFSET_PT }}>
      <View style={[styles.scene, !isSelected && styles.hiddenScene]}>{children}</View>
    </SafeAreaInsetsContext>
  );
}

interface TabButtonProps {
  tab: TabDefinition;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ tab, isSelected, onPress }: TabButtonProps): ReactElement {
  const { colors } = useTheme();
  const color = isSelected ? colors.accent : colors.textMuted;

  return (
    <Pressable
      role="tab"
      aria-label={tab.title}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isSelected && { backgroundColor: colors.accentTint }]}
    >
      <Ionicons name={tab.iconName} size={23} color={color} />
      <Text style={[styles.title, { color }]}>{tab.title}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  hiddenScene: { display: "none" },
  bar: {
    position: "absolute",
    left: 20,
    right: 20,
    bottom: BAR_BOTTOM_OFFSET_PT,
    height: BAR_HEIGHT_PT,
    flexDirection: "row",
    padding: 4,
    borderRadius: BAR_HEIGHT_PT / 2,
    boxShadow: FLOATING_SHADOW,
  },
  tab: { flex: 1, alignItems: "center", justifyContent: "center", gap: 1, borderRadius: 27 },
  title: { fontSize: 11, fontWeight: "600" },
});
