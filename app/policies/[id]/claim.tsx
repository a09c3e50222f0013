import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ClaimInstructions } from "@/components/policy-detail/claim-instructions";
import { PolicyFallback } from "@/components/policy-detail/policy-fallback";
import { StackScreen } from "@/components/ui/screen";
import { usePolicy } from "@/hooks/use-policies";

export default function HowToClaimScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const result = usePolicy(id);
  return (
    <StackScreen title="How to claim" subtitle={result.policy?.name}>
      {result.policy ? (
        <ClaimInstructions policy={result.policy} />
      ) : (
        <PolicyFallback result={result} />
      )}
    </StackScreen>
  );
}
