import type { ReactElement } from "react";

import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import type { DraftUpload } from "@/hooks/use-draft-upload";
import { useIsOnline } from "@/hooks/use-is-online";
import type { Draft, UploadTarget } from "@/libs/drafts/draft";
import { getErrorMessage, getReachedLimit, isTransientError } from "@/libs/errors";

import { UploadProgress } from "./upload-progress";

const SUBMIT_LABELS: Record<UploadTarget["kind"], string> = {
  newPolicy: "Read my policy",
  renewal: "Read my renewal",
  documents: "Add to my policy",
};

interface DraftFooterProps {
  draft: Draft;
  upload: DraftUpload;
  isImporting: boolean;
  /** The upload's error is shown beside one of the files. */
  hasRefusedFile: boolean;
  onSubmit: () => void;
}

/** Returns what the user must do before a draft with files can be sent. */
function getRequiredStep({ target, files }: Draft, hasRefusedFile: boolean): string | null {
  if (hasRefusedFile) return "Remove the file we can't read to continue.";
  const isPolicyMissing = target.kind === "renewal" && !target.previousVersionId;
  return isPolicyMissing && files.length > 0 ? "Choose the policy that this renews." : null;
}

export function DraftFooter({
  draft,
  upload,
  isImporting,
  hasRefusedFile,
  onSubmit,
}: DraftFooterProps): ReactElement {
  const isOnline = useIsOnline();
  if (upload.isUploading || upload.isUploaded) {
    return <UploadProgress fraction={upload.sentFraction} onCancel={upload.cancelUpload} />;
  }

  const { error } = upload;
  const requiredStep = getRequiredStep(draft, hasRefusedFile);
  const label = isTransientError(error) ? "Try again" : SUBMIT_LABELS[draft.target.kind];
  return (
    <>
      {error && isOnline && !hasRefusedFile && !getReachedLimit(error) && (
        <Banner tone="error" message={getErrorMessage(error)} />
      )}
      {requiredStep !== null && (
        <AppText variant="caption" color="textMuted" align="center">
          {requiredStep}
        </AppText>
      )}
      <Button
        label={isImporting ? "Adding…" : label}
        isBusy={isImporting}
        isDisabled={!isOnline || draft.files.length === 0 || requiredStep !== null}
        onPress={onSubmit}
      />
    </>
  );
}
