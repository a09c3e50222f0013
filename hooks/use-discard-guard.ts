import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";

import { useServices } from "@/libs/services/services-context";

/** Asks before Cancel, Back or a swipe closes a screen that has unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const { confirmAction } = useServices();
  const navigation = useNavigation();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const isConfirmed = await confirmAction({
      title: "Discard your changes?",
      message: "They haven't been saved.",
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
