import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ExcessBreakdown } from "@/components/policy-detail/excess-breakdown";
import { PolicyFallback } from "@/components/policy-detail/policy-fallback";
import { StackScreen } from "@/components/ui/screen";
import { usePolicy } from "@/hooks/use-policies";

export default function ExcessScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const result = usePolicy(id);
  return (
    <StackScreen title="Your excess" subtitle={result.policy?.name}>
      {result.policy ? (
        <ExcessBreakdown policy={result.policy} />
      ) : (
        <PolicyFallback result={result} />
      )}
    </StackScreen>
  );
}
