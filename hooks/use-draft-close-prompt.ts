import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";

import type { DraftEditor } from "@/libs/drafts/draft-editor";
import { useServices } from "@/libs/services/services-context";

const KEEP_DRAFT_MESSAGE = "If you keep it, it will be here when you come back.";

/** Asks whether to keep or discard the draft when its sheet closes. Either answer closes it. */
export function useDraftClosePrompt(
  editor: DraftEditor,
  { hasFiles, isUploading }: { hasFiles: boolean; isUploading: boolean },
): void {
  const { confirmAction } = useServices();
  const navigation = useNavigation();

  usePreventRemove(hasFiles, async ({ data }) => {
    const isDiscarded = await confirmAction({
      title: "Discard what you've added?",
      message: isUploading ? `The upload will stop. ${KEEP_DRAFT_MESSAGE}` : KEEP_DRAFT_MESSAGE,
      confirmLabel: "Discard",
      cancelLabel: "Keep for later",
      isDestructive: true,
    });
    if (isDiscarded) void editor.removeAllFiles();
    // An upload that finished behind the dialog has closed the sheet already.
    if (navigation.isFocused()) navigation.dispatch(data.action);
  });
}
