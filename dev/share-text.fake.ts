import { setStringAsync } from "expo-clipboard";

import { confirmWithFakeDialog } from "./controls/dialog.fake";

/** Shows the text in a dialog, where a phone would open its share sheet. */
export async function shareTextInDialog(subject: string, message: string): Promise<void> {
  const shouldCopy = await confirmWithFakeDialog({ title: subject, message, confirmLabel: "Copy" });
  if (shouldCopy) await setStringAsync(message);
}
