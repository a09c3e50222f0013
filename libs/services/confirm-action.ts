import { Alert } from "react-native";

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Resolves to true when the user confirms, and to false when they cancel or dismiss the dialog. */
export type ConfirmAction = (confirmation: Confirmation) => Promise<boolean>;

export function confirmWithAlert({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive = false,
}: Confirmation): Promise<boolean> {
  return new Promise((resolve) => {
    const cancel = (): void => resolve(false);
    const confirm = (): void => resolve(true);
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: "cancel", onPress: cancel },
        { text: confirmLabel, style: isDestructive ? "destructive" : "default", onPress: confirm },
      ],
      // Android's back button closes the dialog without pressing either button.
      { cancelable: true, onDismiss: cancel },
    );
  });
}
