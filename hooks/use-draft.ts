import {
  useIsMutating,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useEffect, useMemo } from "react";

import { reportError } from "@/libs/crash-reports";
import type { Draft, UploadTarget } from "@/libs/drafts/draft";
import { createDraftEditor, getDraftQueryKey, type DraftEditor } from "@/libs/drafts/draft-editor";
import { deleteUnreachableDrafts, readDraft } from "@/libs/drafts/draft-storage";
import { importFiles } from "@/libs/drafts/import-files";
import type { SourceFile } from "@/libs/drafts/pick-files";
import { playHaptic } from "@/libs/haptics";
import { listVersions } from "@/libs/policies/policy-versions";
import { useServices } from "@/libs/services/services-context";

import { usePolicies } from "./use-policies";

const SOURCE_ERROR_MESSAGE = "That didn't work, and nothing was added. Please try again.";

/** Opens the stored draft, or else an empty one for `initialTarget`. */
export function useDraft(
  draftId: string,
  initialTarget: UploadTarget = { kind: "newPolicy" },
): UseQueryResult<Draft> {
  const { draftFileStore } = useServices();
  // The first edit replaces the empty key, and a draft without files is never uploaded.
  const emptyDraft: Draft = { target: initialTarget, files: [], idempotencyKey: "" };
  return useQuery({
    queryKey: getDraftQueryKey(draftId),
    queryFn: async () => (await readDraft(draftFileStore, draftId)) ?? emptyDraft,
    networkMode: "always",
    // The cache is ahead of storage while the draft is open, so nothing may refetch it.
    staleTime: "static",
    gcTime: 0,
    meta: { isMemoryOnly: true },
  });
}

export function useDraftEditor(draftId: string): DraftEditor {
  const queryClient = useQueryClient();
  const { draftFileStore } = useServices();
  return useMemo(
    () => createDraftEditor(queryClient, draftFileStore, draftId),
    [queryClient, draftFileStore, draftId],
  );
}

/** Deletes a policy's drafts when the policy leaves the list. */
export function useDraftCleanup(): void {
  const { draftFileStore } = useServices();
  const { data: policies } = usePolicies();

  useEffect(() => {
    const policyIds = policies && listVersions(policies).map(({ id }) => id);
    if (policyIds) deleteUnreachableDrafts(draftFileStore, policyIds).catch(reportError);
  }, [policies, draftFileStore]);
}

type GetSources = () => Promise<SourceFile[]>;

interface DraftImport {
  /** `onAdded` runs if `getSources` gave files and the draft accepted them all. */
  addFiles: (getSources: GetSources, onAdded?: () => void) => void;
  /** Any screen is adding files to this draft. */
  isImporting: boolean;
  errorMessages: string[];
  clearErrors: () => void;
}

export function useDraftImport(draftId: string, replacedFileId?: string): DraftImport {
  const { draftFileStore: fileStore } = useServices();
  const editor = useDraftEditor(draftId);
  const mutationKey = getDraftQueryKey(draftId);

  const { mutate, reset, data, isError } = useMutation({
    mutationKey,
    mutationFn: async (getSources: GetSources) => {
      const sources = await getSources();
      const refusals = await importFiles(sources, { editor, fileStore, replacedFileId });
      if (refusals.length > 0) playHaptic("error");
      return { refusals, isComplete: sources.length > 0 && refusals.length === 0 };
    },
    meta: { isErrorShownInline: true },
  });

  return {
    addFiles: (getSources, onAdded) =>
      mutate(getSources, { onSuccess: ({ isComplete }) => isComplete && onAdded?.() }),
    isImporting: useIsMutating({ mutationKey }) > 0,
    errorMessages: isError ? [SOURCE_ERROR_MESSAGE] : (data?.refusals ?? []),
    clearErrors: reset,
  };
}
