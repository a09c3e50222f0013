import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useEffect, useRef } from "react";
import { toast } from "sonner-native";

import { deleteAccount, exportAccount, type Account } from "@/api/generated";
import { getAccountOptions } from "@/api/generated/@tanstack/react-query.gen";
import { DOWNLOAD_OPTIONS, getResponseBytes } from "@/libs/download";
import { useServices } from "@/libs/services/services-context";
import { useSessionStore } from "@/libs/session/session-context";

export function useAccount(options?: { refetchOnMount: "always" }): UseQueryResult<Account> {
  return useQuery({ ...getAccountOptions(), refetchOnWindowFocus: "always", ...options });
}

/** The plan and the household decide what the user may see, so a change to either refetches everything. */
export function useRefetchOnAccessChange(): void {
  const queryClient = useQueryClient();
  const { data: account } = useAccount();
  const accessKey = account && JSON.stringify([account.plan, account.household]);
  const previousKeyRef = useRef(accessKey);

  useEffect(() => {
    const previousKey = previousKeyRef.current;
    previousKeyRef.current = accessKey;
    if (previousKey && accessKey && previousKey !== accessKey) void queryClient.invalidateQueries();
  }, [accessKey, queryClient]);
}

export function useExportAccount(): UseMutationResult<void, Error, void> {
  const { fileSharer } = useServices();
  return useMutation({
    mutationFn: async () =>
      fileSharer.shareFile({
        fileName: "coverlight-export.zip",
        mimeType: "application/zip",
        bytes: getResponseBytes(await exportAccount(DOWNLOAD_OPTIONS)),
      }),
  });
}

export function useDeleteAccount(): UseMutationResult<unknown, Error, void> {
  const { endSession } = useSessionStore();
  return useMutation({
    mutationFn: () => deleteAccount(),
    onSuccess: async () => {
      await endSession();
      toast.success("Your account has been deleted");
    },
  });
}
