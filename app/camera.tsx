import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";

import { CameraUnavailable } from "@/components/camera/camera-unavailable";
import { PageCamera } from "@/components/camera/page-camera";
import { useCameraAccess } from "@/hooks/use-camera-access";
import { useDraft } from "@/hooks/use-draft";
import { listPhotos } from "@/libs/drafts/draft-files";

export default function CameraRoute(): ReactElement {
  const { draftId, retakeFileId } = useLocalSearchParams<{
    draftId: string;
    retakeFileId?: string;
  }>();
  const { data: draft } = useDraft(draftId);
  const access = useCameraAccess();
  const [hasMountError, setHasMountError] = useState(false);

  if (access === "denied" || hasMountError) {
    return (
      <CameraUnavailable
        reason={access === "denied" ? "denied" : "mountError"}
        draftId={draftId}
        retakeFileId={retakeFileId}
        onRetry={() => setHasMountError(false)}
      />
    );
  }
  return (
    <PageCamera
      draftId={draftId}
      photos={listPhotos(draft?.files ?? [])}
      retakeFileId={retakeFileId}
      hasAccess={access === "granted"}
      onMountError={() => setHasMountError(true)}
    />
  );
}
