import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { AllItems } from "@/components/policy-detail/all-items";
import { PolicyFallback } from "@/components/policy-detail/policy-fallback";
import { StackScreen } from "@/components/ui/screen";
import { usePolicy } from "@/hooks/use-policies";
import { SECTION_KINDS } from "@/libs/policies/coverage-items";

export default function AllItemsScreen(): ReactElement {
  const params = useLocalSearchParams<{ id: string; kind?: string }>();
  const result = usePolicy(params.id);
  const initialKind = SECTION_KINDS.find((kind) => kind === params.kind) ?? "covered";
  return (
    <StackScreen title="Everything we found" subtitle={result.policy?.name}>
      {result.policy ? (
        <AllItems policy={result.policy} initialKind={initialKind} />
      ) : (
        <PolicyFallback result={result} />
      )}
    </StackScreen>
  );
}
