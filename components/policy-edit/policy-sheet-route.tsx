import { useLocalSearchParams } from "expo-router";
import type { ComponentType, ReactElement } from "react";

import type { Policy } from "@/api/generated";
import { PolicyFallback } from "@/components/policy-detail/policy-fallback";
import { SheetScreen } from "@/components/ui/screen";
import { usePolicy } from "@/hooks/use-policies";

export interface PolicySheetProps {
  title: string;
  policy: Policy;
}

interface PolicySheetRouteProps {
  title: string;
  Sheet: ComponentType<PolicySheetProps>;
}

/** Loads the policy of the route's `policyId` parameter, since a form needs its values to mount. */
export function PolicySheetRoute({ title, Sheet }: PolicySheetRouteProps): ReactElement {
  const { policyId } = useLocalSearchParams<{ policyId: string }>();
  const result = usePolicy(policyId);

  if (result.policy) return <Sheet title={title} policy={result.policy} />;
  return (
    <SheetScreen title={title}>
      <PolicyFallback result={result} />
    </SheetScreen>
  );
}
