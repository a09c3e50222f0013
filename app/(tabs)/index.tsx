import type { ReactElement } from "react";

import { AlertsButton } from "@/components/policies/alerts-button";
import { PoliciesEmptyState, PoliciesSkeleton } from "@/components/policies/policies-placeholders";
import { PolicyList } from "@/components/policies/policy-list";
import { QueryFallback } from "@/components/ui/query-fallback";
import { TabScreen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/screen-content";
import { useAlerts } from "@/hooks/use-alerts";
import { usePolicies } from "@/hooks/use-policies";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";

export default function PoliciesScreen(): ReactElement {
  const query = usePolicies();
  const alertsQuery = useAlerts();
  const refresh = usePullToRefresh(() => Promise.all([query.refetch(), alertsQuery.refetch()]));
  const { data: policies } = query;

  return (
    <TabScreen title="Policies" accessory={<AlertsButton />}>
      {policies?.length ? (
        <PolicyList policies={policies} refresh={refresh} />
      ) : (
        <ScrollContent refresh={refresh}>
          {policies ? (
            <PoliciesEmptyState />
          ) : (
            <QueryFallback
              query={query}
              errorTitle="We couldn't load your policies"
              skeleton={<PoliciesSkeleton />}
            />
          )}
        </ScrollContent>
      )}
    </TabScreen>
  );
}
