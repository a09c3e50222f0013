import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { InsightActions } from "@/components/insights/insight-actions";
import { InsightDetail } from "@/components/insights/insight-detail";
import { InsightFallback } from "@/components/insights/insight-fallback";
import { StackScreen } from "@/components/ui/screen";
import { useInsight } from "@/hooks/use-insights";
import { getInsightPath } from "@/libs/insights/insights";
import { navigateBack } from "@/libs/navigation";

export default function InsightScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const result = useInsight(id);
  const { insight } = result;
  if (insight?.kind === "renewal_change") return <Redirect href={getInsightPath(insight)} />;

  return (
    <StackScreen
      title={insight?.kind === "saving" ? "Possible saving" : "Side by side"}
      footer={
        insight && <InsightActions insight={insight} size="regular" onStateChange={navigateBack} />
      }
    >
      {insight ? <InsightDetail insight={insight} /> : <InsightFallback result={result} />}
    </StackScreen>
  );
}
