import { Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/**
 * The height of a tab screen that the native tab bar covers. On iOS the bar floats over the screen
 * and is part of its safe area. On Android the screen ends above the bar.
 */
export function useTabBarInset(): number {
  const insets = useSafeAreaInsets();
  return Platform.OS === "android" ? 0 : insets.bottom;
}
