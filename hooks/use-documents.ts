import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { fromByteArray } from "base64-js";

import {
  deleteDocument,
  getDocumentFile,
  getPageImage,
  type Policy,
  type PolicyDocument,
  type Source,
} from "@/api/generated";
import { getPolicyOptions } from "@/api/generated/@tanstack/react-query.gen";
import { reportError } from "@/libs/crash-reports";
import { DOWNLOAD_OPTIONS, getResponseBytes } from "@/libs/download";
import { getDisplayPageNumber, type PageReference } from "@/libs/policies/document-pages";
import { useServices } from "@/libs/services/services-context";
import { getSharedFileName } from "@/libs/viewer/shared-file-name";

import { storeChangedPolicy } from "./use-policies";

const PAGE_IMAGE_GC_TIME_MS = 60_000;

/** The image of a page as a data URI, from the device when it was viewed before. */
export function usePageImage(
  policy: Pick<Policy, "id" | "status">,
  { documentId, page }: PageReference,
  size: "full" | "thumbnail",
): UseQueryResult<string> {
  const { pageStore } = useServices();
  const imageName = `${documentId}-${page}-${size}.jpg`;
  // The server straightens a photo when it reads it, and highlight boxes fit only that image.
  const isFinal = policy.status === "ready";

  async function downloadImage(): Promise<Uint8Array> {
    const response = await getPageImage({
      ...DOWNLOAD_OPTIONS,
      path: { id: documentId, page },
      query: { size },
    });
    const bytes = getResponseBytes(response);
    // A full disk costs the offline copy, not the page on screen.
    if (isFinal) await pageStore.writeImage(policy.id, imageName, bytes).catch(reportError);
    return bytes;
  }

  return useQuery({
    queryKey: ["pageImage", policy.id, imageName, { isFinal }],
    queryFn: async () => {
      const bytes = (await pageStore.readImage(policy.id, imageName)) ?? (await downloadImage());
      return `data:image/jpeg;base64,${fromByteArray(bytes)}`;
    },
    networkMode: "offlineFirst",
    staleTime: "static",
    gcTime: PAGE_IMAGE_GC_TIME_MS,
    meta: { isMemoryOnly: true },
  });
}

/** The page number to show for `source`. It uses the policy's cached documents and fetches nothing. */
export function useDisplayPageNumber(source: Source): number {
  const { data: policy } = useQuery({
    ...getPolicyOptions({ path: { id: source.policyId } }),
    enabled: false,
  });
  return getDisplayPageNumber(policy?.documents ?? [], source);
}

export function useShareDocument(): UseMutationResult<void, Error, PolicyDocument> {
  const { fileSharer } = useServices();
  return useMutation({
    mutationFn: async (document) => {
      const response = await getDocumentFile({ ...DOWNLOAD_OPTIONS, path: { id: document.id } });
      await fileSharer.shareFile({
        fileName: getSharedFileName(document),
        mimeType: document.mimeType,
        bytes: getResponseBytes(response),
      });
    },
  });
}

export function useDeleteDocument(): UseMutationResult<Policy, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (id) => (await deleteDocument({ path: { id } })).data,
    onSuccess: (policy) => storeChangedPolicy(queryClient, policy),
  });
}
