import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { PolicyFallback } from "@/components/policy-detail/policy-fallback";
import { StackScreen } from "@/components/ui/screen";
import { PageSkeleton } from "@/components/viewer/page-view";
import { PageViewer } from "@/components/viewer/page-viewer";
import { usePolicy } from "@/hooks/use-policies";

export default function ViewerScreen(): ReactElement {
  const { policyId, documentId, page } = useLocalSearchParams<{
    policyId: string;
    documentId: string;
    page: string;
  }>();
  const result = usePolicy(policyId);

  if (result.policy)
    return <PageViewer policy={result.policy} initialPage={{ documentId, page: Number(page) }} />;
  return (
    <StackScreen>
      <PolicyFallback result={result} skeleton={<PageSkeleton />} />
    </StackScreen>
  );
}
