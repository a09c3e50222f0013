import { StyleSheet } from "react-native";
import { toast } from "sonner-native";

import { MIN_TARGET_SIZE_PT, RADII } from "./theme";

const UNDO_TOAST_ID = "undo";
const UNDO_DURATION_MS = 6000;

/** Shows `message` and an Undo button on one line. It replaces the previous offer to undo. */
export function showUndoToast(message: string, onUndo: () => void): void {
  function handleUndo(): void {
    toast.dismiss(UNDO_TOAST_ID);
    onUndo();
  }

  toast.success(message, {
    id: UNDO_TOAST_ID,
    duration: UNDO_DURATION_MS,
    action: { label: "Undo", onClick: handleUndo },
    styles,
    actionButtonStyle: styles.undoButton,
  });
}

const styles = StyleSheet.create({
  toast: { paddingVertical: 4, paddingRight: 4 },
  textContainer: { flexDirection: "row", alignItems: "center", gap: 8 },
  title: { flex: 1 },
  buttons: { marginTop: 0 },
  undoButton: {
    minHeight: MIN_TARGET_SIZE_PT,
    justifyContent: "center",
    paddingHorizontal: 18,
    borderRadius: RADII.inset,
  },
});
