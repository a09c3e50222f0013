import { router } from "expo-router";
import { useEffect, type ReactElement } from "react";
import type Animated from "react-native-reanimated";
import { useAnimatedRef } from "react-native-reanimated";

import { Banner } from "@/components/ui/banner";
import { OfflineBanner } from "@/components/ui/offline-banner";
import { SheetScreen } from "@/components/ui/screen";
import { useDraftEditor, useDraftImport } from "@/hooks/use-draft";
import { useDraftClosePrompt } from "@/hooks/use-draft-close-prompt";
import { useDraftUpload } from "@/hooks/use-draft-upload";
import { useIsOnline } from "@/hooks/use-is-online";
import { MAX_PHOTO_COUNT, type Draft, type PolicyTarget } from "@/libs/drafts/draft";
import { listPhotos } from "@/libs/drafts/draft-files";
import { findFileRefusal } from "@/libs/drafts/file-refusal";
import { pickDocuments, pickLibraryPhotos } from "@/libs/drafts/pick-files";
import { getPlanNotice } from "@/libs/drafts/plan-notice";
import {
  findExceededLimit,
  isPolicyQuotaUsed,
  type AccountState,
} from "@/libs/drafts/upload-target";
import { isTransientError } from "@/libs/errors";
import { navigateBack, openPaywall } from "@/libs/navigation";

import { DraftContent } from "./draft-content";
import { DraftFooter } from "./draft-footer";
import { EmptyDraft } from "./empty-draft";
import { PageGrid } from "./page-grid";
import { PdfList } from "./pdf-list";
import { SourceButtons, type FileSource } from "./source-buttons";
import { TargetFields } from "./target-fields";
import { UploadTip } from "./upload-tip";

interface DraftFormProps {
  title: string;
  draftId: string;
  draft: Draft;
  accountState: AccountState;
}

export function DraftForm({ title, draftId, draft, accountState }: DraftFormProps): ReactElement {
  const { target, files } = draft;
  const isOnline = useIsOnline();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const editor = useDraftEditor(draftId);
  const { addFiles, isImporting, errorMessages, clearErrors } = useDraftImport(draftId);
  const upload = useDraftUpload(draft, editor);
  const { isUploading, isUploaded } = upload;
  useDraftClosePrompt(editor, { hasFiles: files.length > 0 && !isUploaded, isUploading });

  useEffect(() => {
    if (!isUploaded) return;
    if (target.kind === "documents") navigateBack();
    else router.dismissTo("/");
  }, [isUploaded, target.kind]);

  const isLocked = isUploading || isUploaded;
  const photos = listPhotos(files);
  const remainingPhotoCount = MAX_PHOTO_COUNT - photos.length;
  const planNotice = getPlanNotice(draft, accountState);
  const refusal = findFileRefusal(files, upload.error);

  function changeTarget(nextTarget: PolicyTarget): void {
    void editor.setTarget(nextTarget);
    if (nextTarget.kind === "newPolicy" && isPolicyQuotaUsed(accountState)) openPaywall("policies");
  }

  function openSource(source: FileSource): void {
    const limit = findExceededLimit({ target, files: [] }, accountState);
    clearErrors();
    if (limit) openPaywall(limit);
    else if (source === "camera") router.navigate({ pathname: "/camera", params: { draftId } });
    else if (source === "library") addFiles(() => pickLibraryPhotos(remainingPhotoCount));
    else addFiles(pickDocuments);
  }

  function submitDraft(): void {
    const limit = findExceededLimit(draft, accountState);
    clearErrors();
    // After a lost response, the quota may be used by this very draft. The server then repeats its reply.
    if (limit && !isTransientError(upload.error)) openPaywall(limit);
    else upload.startUpload();
  }

  return (
    <SheetScreen
      title={title}
      footer={
        <DraftFooter
          draft={draft}
          upload={upload}
          isImporting={isImporting}
          hasRefusedFile={refusal !== null}
          onSubmit={submitDraft}
        />
      }
    >
      <DraftContent scrollRef={scrollRef} isLocked={isLocked} isScrolledToEnd={refusal !== null}>
        <OfflineBanner message="You're offline. Connect to add documents." />
        <TargetFields target={target} policies={accountState.policies} onChange={changeTarget} />
        {planNotice && !isLocked && (
          <Banner
            tone={planNotice.isBlocking ? "warning" : "accent"}
            icon={planNotice.isBlocking ? "lock-closed" : undefined}
            message={planNotice.message}
            action={{ label: "See Premium", onPress: () => openPaywall(planNotice.limit) }}
          />
        )}
        <SourceButtons
          remainingPhotoCount={remainingPhotoCount}
          isDisabled={!isOnline || isImporting}
          onChoose={openSource}
        />
        {errorMessages.map((message) => (
          <Banner key={message} tone="error" message={message} />
        ))}
        <PageGrid draftId={draftId} photos={photos} refusal={refusal} scrollRef={scrollRef} />
        <PdfList files={files} refusal={refusal} onRemove={editor.removeFile} />
        {!planNotice && !upload.error && !isLocked && <UploadTip target={target} />}
        {files.length === 0 && !isLocked && <EmptyDraft isCompact={target.kind === "renewal"} />}
      </DraftContent>
    </SheetScreen>
  );
}
