import type { ReactElement } from "react";

import { AlertSection } from "@/components/alerts/alert-section";
import { AlertsEmptyState, AlertsSkeleton } from "@/components/alerts/alerts-placeholders";
import { ReminderSection } from "@/components/alerts/reminder-section";
import { OfflineBanner } from "@/components/ui/offline-banner";
import { QueryFallback } from "@/components/ui/query-fallback";
import { StackScreen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/screen-content";
import { useAlerts } from "@/hooks/use-alerts";
import { usePolicies } from "@/hooks/use-policies";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { useReminders } from "@/hooks/use-reminders";
import { combineQueries } from "@/libs/query/combine-queries";

export default function AlertsScreen(): ReactElement {
  const queries = [useAlerts(), useReminders(), usePolicies()] as const;
  const [{ data: alerts }, { data: reminders }, { data: policies }] = queries;
  const combinedQuery = combineQueries(queries);
  const refresh = usePullToRefresh(combinedQuery.refetch);

  function renderContent(): ReactElement {
    if (!alerts || !reminders || !policies) {
      return (
        <QueryFallback
          query={combinedQuery}
          errorTitle="We couldn't load your alerts"
          skeleton={<AlertsSkeleton />}
        />
      );
    }
    if (policies.length === 0) return <AlertsEmptyState />;
    return (
      <>
        <OfflineBanner message="You're offline. Your reminders still work, but you can't change them." />
        <AlertSection alerts={alerts} />
        <ReminderSection policies={policies} reminders={reminders} />
      </>
    );
  }

  return (
    <StackScreen title="Alerts & reminders">
      <ScrollContent refresh={refresh}>{renderContent()}</ScrollContent>
    </StackScreen>
  );
}
