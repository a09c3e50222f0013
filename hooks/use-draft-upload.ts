import { useMutation, useQueryClient, type QueryClient } from "@tanstack/react-query";
import { isCancel } from "axios";
import { useEffect, useRef, useState } from "react";

import type { Policy } from "@/api/generated";
import { listPoliciesOptions } from "@/api/generated/@tanstack/react-query.gen";
import type { Draft } from "@/libs/drafts/draft";
import type { DraftEditor } from "@/libs/drafts/draft-editor";
import { uploadDraft } from "@/libs/drafts/upload-draft";
import { playHaptic } from "@/libs/haptics";
import { useServices } from "@/libs/services/services-context";

import { storeChangedPolicy } from "./use-policies";

export interface DraftUpload {
  startUpload: () => void;
  cancelUpload: () => void;
  isUploading: boolean;
  isUploaded: boolean;
  /** The part of the request that has been sent, from 0 to 1. */
  sentFraction: number;
  /** Why the last upload failed. Null once the draft has been edited. */
  error: Error | null;
}

/** Puts the progress card on Policies before the sheet closes, without waiting for a refetch. */
function insertIntoPolicyList(queryClient: QueryClient, policy: Policy): void {
  const versionIds = policy.versions.map(({ id }) => id);
  queryClient.setQueryData(listPoliciesOptions().queryKey, (list) => {
    if (!list || versionIds[0] !== policy.id) return list;
    return { policies: [policy, ...list.policies.filter(({ id }) => !versionIds.includes(id))] };
  });
}

export function useDraftUpload(draft: Draft, editor: DraftEditor): DraftUpload {
  const queryClient = useQueryClient();
  const { draftFileStore: fileStore } = useServices();
  const [sentFraction, setSentFraction] = useState(0);
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  const { mutate, isPending, isSuccess, error, variables } = useMutation({
    mutationFn: (sentDraft: Draft) => {
      abortController.current = new AbortController();
      setSentFraction(0);
      const { signal } = abortController.current;
      return uploadDraft(sentDraft, { fileStore, signal, onProgress: setSentFraction });
    },
    onSuccess: (policy) => {
      playHaptic("success");
      insertIntoPolicyList(queryClient, policy);
      storeChangedPolicy(queryClient, policy);
      return editor.removeAllFiles();
    },
    onError: (uploadError) => {
      if (!isCancel(uploadError)) playHaptic("error");
      // The server may have accepted an upload whose response never arrived.
      void queryClient.invalidateQueries(listPoliciesOptions());
    },
    meta: { isErrorShownInline: true },
  });

  const isDraftUnchanged = variables?.idempotencyKey === draft.idempotencyKey;
  return {
    startUpload: () => mutate(draft),
    cancelUpload: () => abortController.current?.abort(),
    isUploading: isPending,
    isUploaded: isSuccess,
    sentFraction,
    error: isDraftUnchanged && !isCancel(error) ? error : null,
  };
}
