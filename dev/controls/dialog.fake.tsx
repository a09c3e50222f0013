import type { ReactElement } from "react";
import { Modal, Pressable, StyleSheet, Text, View } from "react-native";

import { useTheme } from "@/hooks/use-theme";
import type { Confirmation } from "@/libs/services/confirm-action";

import {
  BACKDROP_COLOR,
  FLOATING_SHADOW,
  getFloatingBackground,
  SYSTEM_FILL_COLOR,
} from "./system-style";

/** Like the system's alert, the dialog is outside the app's component tree. */
export async function confirmWithFakeDialog(confirmation: Confirmation): Promise<boolean> {
  // Phones load this module too, and must not start a second renderer.
  const { createRoot } = await import("react-dom/client");
  const root = createRoot(document.createElement("div"));
  return new Promise<boolean>((resolve) => {
    root.render(<FakeDialog {...confirmation} onAnswer={resolve} />);
  }).finally(() => root.unmount());
}

interface FakeDialogProps extends Confirmation {
  onAnswer: (isConfirmed: boolean) => void;
}

function FakeDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive,
  onAnswer,
}: FakeDialogProps): ReactElement {
  const theme = useTheme();
  const { colors } = theme;
  const confirmColor = isDestructive ? colors.statusError : colors.accent;

  return (
    <Modal transparent onRequestClose={() => onAnswer(false)}>
      <View style={styles.backdrop}>
        <View
          role="alertdialog"
          aria-label={title}
          style={[styles.dialog, { backgroundColor: getFloatingBackground(theme) }]}
        >
          <Text style={[styles.title, { color: colors.textPrimary }]}>{title}</Text>
          <Text style={[styles.message, { color: colors.textMuted }]}>{message}</Text>
          <View style={styles.buttons}>
            <Pressable role="button" onPress={() => onAnswer(false)} style={styles.button}>
              <Text style={[styles.buttonLabel, { color: colors.textPrimary }]}>{cancelLabel}</Text>
            </Pressable>
            <Pressable role="button" onPress={() => onAnswer(true)} style={styles.button}>
              <Text style={[styles.buttonLabel, { color: confirmColor }]}>{confirmLabel}</Text>
            </Pressable>
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: BACKDROP_COLOR,
  },
  dialog: { width: 296, gap: 8, padding: 16, borderRadius: 32, boxShadow: FLOATING_SHADOW },
  title: { marginTop: 6, marginHorizontal: 8, fontSize: 17, fontWeight: "600" },
  message: { marginHorizontal: 8, fontSize: 15, lineHeight: 20 },
  buttons: { flexDirection: "row", flexWrap: "wrap-reverse", gap: 8, marginTop: 12 },
  button: {
    flexGrow: 1,
    minWidth: 128,
    minHeight: 48,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 12,
    borderRadius: 24,
    backgroundColor: SYSTEM_FILL_COLOR,
  },
  buttonLabel: { fontSize: 17, fontWeight: "600" },
});
