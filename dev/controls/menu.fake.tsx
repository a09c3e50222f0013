import Ionicons from "@expo/vector-icons/Ionicons";
import { useRef, useState, type ReactElement } from "react";
import {
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  Text,
  type LayoutRectangle,
  type View,
  type ViewStyle,
} from "react-native";

import { useTheme } from "@/hooks/use-theme";
import type { MenuAction, MenuProps } from "@/libs/services/controls";

import { FLOATING_SHADOW, getFloatingBackground, SYSTEM_FILL_COLOR } from "./system-style";

const MENU_WIDTH_PT = 250;
const MENU_GAP_PT = 8;

export function FakeMenu({ accessibilityLabel, actions, children }: MenuProps): ReactElement {
  const theme = useTheme();
  const triggerRef = useRef<View>(null);
  const [position, setPosition] = useState<ViewStyle | null>(null);

  function openMenu(): void {
    triggerRef.current?.measureInWindow((x, y, width, height) =>
      setPosition(getMenuPosition({ x, y, width, height })),
    );
  }

  function closeMenu(): void {
    setPosition(null);
  }

  return (
    <>
      <Pressable ref={triggerRef} role="button" aria-label={accessibilityLabel} onPress={openMenu}>
        {children}
      </Pressable>
      {position && (
        <Modal transparent onRequestClose={closeMenu}>
          <Pressable tabIndex={-1} onPress={closeMenu} style={StyleSheet.absoluteFill} />
          <ScrollView
            role="menu"
            style={[styles.menu, position, { backgroundColor: getFloatingBackground(theme) }]}
          >
            {actions.map((action) => (
              <MenuItem key={action.id} action={action} onClose={closeMenu} />
            ))}
          </ScrollView>
        </Modal>
      )}
    </>
  );
}

function MenuItem({ action, onClose }: { action: MenuAction; onClose: () => void }): ReactElement {
  const { colors } = useTheme();
  const color = action.isDestructive ? colors.statusError : colors.textPrimary;

  return (
    <Pressable
      role="menuitem"
      aria-label={action.title}
      onPress={() => {
        onClose();
        action.onPress();
      }}
      style={({ pressed }) => [styles.item, pressed && styles.pressedItem]}
    >
      <Text style={[styles.title, { color }]}>{action.title}</Text>
      {action.isSelected && <Ionicons name="checkmark" size={18} color={color} />}
    </Pressable>
  );
}

/** Opens towards the half of the window that has more room. */
function getMenuPosition(trigger: LayoutRectangle): ViewStyle {
  const triggerRight = Math.max(trigger.x + trigger.width, MENU_WIDTH_PT + MENU_GAP_PT);
  const right = window.innerWidth - triggerRight;
  return trigger.y < window.innerHeight / 2
    ? { right, top: trigger.y + trigger.height + MENU_GAP_PT }
    : { right, bottom: window.innerHeight - trigger.y + MENU_GAP_PT };
}

const styles = StyleSheet.create({
  menu: {
    position: "absolute",
    width: MENU_WIDTH_PT,
    maxHeight: "45%",
    padding: 8,
    borderRadius: 24,
    boxShadow: FLOATING_SHADOW,
  },
  item: {
    minHeight: 44,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: 12,
    borderRadius: 16,
  },
  pressedItem: { backgroundColor: SYSTEM_FILL_COLOR },
  title: { flex: 1, fontSize: 17 },
});
