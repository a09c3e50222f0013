import type { MenuAction as NativeMenuAction } from "@expo/ui/community/menu";
import type Ionicons from "@expo/vector-icons/Ionicons";
import type { Stack } from "expo-router";
import type { ComponentProps, ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

type SfSymbolName = Extract<NativeMenuAction["image"], string>;

export interface TabDefinition {
  routeName: string;
  title: string;
  /** The icon on iOS. */
  systemImage: SfSymbolName;
  /** The icon elsewhere. */
  iconName: keyof typeof Ionicons.glyphMap;
}

/** On iOS the bar covers the screens, and their bottom safe-area inset includes its height. */
export interface TabNavigatorProps {
  tabs: readonly TabDefinition[];
}

export interface MenuAction {
  id: string;
  title: string;
  /** Shown on iOS only. */
  systemImage?: SfSymbolName;
  isDestructive?: boolean;
  isSelected?: boolean;
  onPress: () => void;
}

export interface MenuProps {
  accessibilityLabel: string;
  actions: readonly MenuAction[];
  /** The trigger. It must have its own size, and must not handle presses. */
  children: ReactNode;
}

/** A compact field that shows `value`, and opens the calendar when pressed. */
export interface DatePickerProps {
  accessibilityLabel: string;
  value: Date;
  onChange: (date: Date) => void;
}

export interface SwitchProps {
  accessibilityLabel: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

export interface SegmentedControlProps {
  labels: readonly string[];
  selectedIndex: number;
  onChange: (index: number) => void;
  disabled?: boolean;
}

/** Shows a self-contained page. Its scripts run, but it can't navigate. */
export interface WebViewProps {
  accessibilityLabel: string;
  html: string;
  style?: StyleProp<ViewStyle>;
}

/** How the root stack presents the routes in `app/(sheets)/`. */
export interface SheetPresenter {
  presentation: "formSheet" | "transparentModal";
  /** Draws the sheet's frame where the platform doesn't. */
  screenLayout?: ComponentProps<typeof Stack>["screenLayout"];
}
