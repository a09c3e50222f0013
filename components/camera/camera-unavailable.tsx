import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { StackScreen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/screen-content";
import { useDraftImport } from "@/hooks/use-draft";
import { pickDocuments } from "@/libs/drafts/pick-files";
import { navigateBack } from "@/libs/navigation";
import { useServices } from "@/libs/services/services-context";

const EXPLANATIONS = {
  denied: {
    title: "Camera access is off",
    message:
      "Coverlight needs the camera to photograph your policy. Allow it in Settings, or upload a file instead.",
  },
  mountError: {
    title: "The camera won't start",
    message: "Another app may be using it. Try again, or upload a file instead.",
  },
};

interface CameraUnavailableProps {
  reason: keyof typeof EXPLANATIONS;
  draftId: string;
  retakeFileId?: string;
  onRetry: () => void;
}

export function CameraUnavailable({
  reason,
  draftId,
  retakeFileId,
  onRetry,
}: CameraUnavailableProps): ReactElement {
  const { openSettings } = useServices();
  const { addFiles, isImporting, errorMessages } = useDraftImport(draftId, retakeFileId);
  return (
    <StackScreen title="Take photos">
      <ScrollContent>
        {errorMessages.map((message) => (
          <Banner key={message} tone="error" message={message} />
        ))}
        <EmptyState illustration="camera" {...EXPLANATIONS[reason]}>
          {reason === "denied" ? (
            <Button label="Open settings" onPress={openSettings} />
          ) : (
            <Button label="Try again" onPress={onRetry} />
          )}
          <Button
            label="Upload a PDF or photo"
            variant="tinted"
            isBusy={isImporting}
            onPress={() => addFiles(pickDocuments, navigateBack)}
          />
        </EmptyState>
      </ScrollContent>
    </StackScreen>
  );
}
