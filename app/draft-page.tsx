import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { PagePreview } from "@/components/add-policy/page-preview";
import { useDraft, useDraftEditor } from "@/hooks/use-draft";
import { listPhotos } from "@/libs/drafts/draft-files";

export default function DraftPageRoute(): ReactElement | null {
  const { draftId, fileId } = useLocalSearchParams<{ draftId: string; fileId: string }>();
  const { data: draft, isPending } = useDraft(draftId);
  const editor = useDraftEditor(draftId);
  if (isPending) return null;

  const photos = listPhotos(draft?.files ?? []);
  const index = photos.findIndex(({ id }) => id === fileId);
  if (index < 0) return <Redirect href="/" />;
  return <PagePreview photos={photos} index={index} onMove={editor.movePhoto} />;
}
