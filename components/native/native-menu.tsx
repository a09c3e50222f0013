import { MenuView, type MenuAction as NativeMenuAction } from "@expo/ui/community/menu";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useTheme } from "@/hooks/use-theme";
import type { MenuAction, MenuProps } from "@/libs/services/controls";

export function NativeMenu({ accessibilityLabel, actions, children }: MenuProps): ReactElement {
  const { isDark } = useTheme();

  return (
    <MenuView
      colorScheme={isDark ? "dark" : "light"}
      actions={actions.map(toNativeAction)}
      onPressAction={({ nativeEvent }) =>
        actions.find((action) => action.id === nativeEvent.event)?.onPress()
      }
    >
      <View accessible accessibilityRole="button" accessibilityLabel={accessibilityLabel}>
        {children}
      </View>
    </MenuView>
  );
}

function toNativeAction(action: MenuAction): NativeMenuAction {
  return {
    id: action.id,
    title: action.title,
    image: action.systemImage,
    state: action.isSelected ? "on" : undefined,
    attributes: { destructive: action.isDestructive },
  };
}
