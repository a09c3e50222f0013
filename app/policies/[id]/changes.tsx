import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { PolicyFallback } from "@/components/policy-detail/policy-fallback";
import { ChangesSkeleton } from "@/components/renewal-changes/changes-placeholders";
import { RenewalComparison } from "@/components/renewal-changes/renewal-comparison";
import { StackScreen } from "@/components/ui/screen";
import { usePolicy } from "@/hooks/use-policies";

export default function ChangesScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const result = usePolicy(id);
  return (
    <StackScreen title="What changed">
      {result.policy ? (
        <RenewalComparison policy={result.policy} />
      ) : (
        <PolicyFallback result={result} skeleton={<ChangesSkeleton />} />
      )}
    </StackScreen>
  );
}
