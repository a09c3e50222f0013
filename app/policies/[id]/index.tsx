import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { PolicyDetail } from "@/components/policy-detail/policy-detail";
import { PolicyDetailSkeleton } from "@/components/policy-detail/policy-detail-skeleton";
import { PolicyFallback } from "@/components/policy-detail/policy-fallback";
import { StackScreen } from "@/components/ui/screen";
import { usePolicy } from "@/hooks/use-policies";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";

export default function PolicyDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const result = usePolicy(id);
  const refresh = usePullToRefresh(result.query.refetch);

  if (result.policy) return <PolicyDetail policy={result.policy} refresh={refresh} />;
  return (
    <StackScreen>
      <PolicyFallback result={result} skeleton={<PolicyDetailSkeleton />} />
    </StackScreen>
  );
}
