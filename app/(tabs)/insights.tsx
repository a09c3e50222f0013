import type { ReactElement } from "react";

import { InsightFeed } from "@/components/insights/insight-feed";
import { InsightsSkeleton } from "@/components/insights/insights-placeholders";
import { QueryFallback } from "@/components/ui/query-fallback";
import { TabScreen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/screen-content";
import { useInsights } from "@/hooks/use-insights";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";

export default function InsightsScreen(): ReactElement {
  const query = useInsights();
  const refresh = usePullToRefresh(query.refetch);

  return (
    <TabScreen title="Insights">
      {query.data ? (
        <InsightFeed {...query.data} refresh={refresh} />
      ) : (
        <ScrollContent>
          <QueryFallback
            query={query}
            errorTitle="We couldn't load your insights"
            skeleton={<InsightsSkeleton />}
          />
        </ScrollContent>
      )}
    </TabScreen>
  );
}
