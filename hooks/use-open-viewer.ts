import { router } from "expo-router";
import { useSetAtom } from "jotai";

import type { Source } from "@/api/generated";
import { viewerSourceAtom } from "@/libs/viewer/viewer-source";

type ViewerTarget = Source | Pick<Source, "policyId" | "documentId" | "page">;

/** Returns the function that opens the page viewer at a quote, or at a page without one. */
export function useOpenViewer(): (target: ViewerTarget) => void {
  const setViewerSource = useSetAtom(viewerSourceAtom);
  return (target) => {
    const { policyId, documentId, page } = target;
    setViewerSource("quote" in target ? target : null);
    router.navigate({ pathname: "/viewer", params: { policyId, documentId, page } });
  };
}
