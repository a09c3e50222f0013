import type { ReactElement } from "react";

import { HouseholdDetails } from "@/components/household/household-details";
import {
  HouseholdEmptyState,
  HouseholdSkeleton,
} from "@/components/household/household-placeholders";
import { OfflineBanner } from "@/components/ui/offline-banner";
import { QueryFallback } from "@/components/ui/query-fallback";
import { StackScreen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/screen-content";
import { useAccount } from "@/hooks/use-account";
import { useHousehold } from "@/hooks/use-household";
import { usePolicies } from "@/hooks/use-policies";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { combineQueries } from "@/libs/query/combine-queries";

export default function HouseholdScreen(): ReactElement {
  const queries = [
    useAccount({ refetchOnMount: "always" }),
    useHousehold(),
    usePolicies(),
  ] as const;
  const [{ data: account }, { data: household }, { data: policies }] = queries;
  const combinedQuery = combineQueries(queries);
  const refresh = usePullToRefresh(combinedQuery.refetch);

  function renderContent(): ReactElement {
    if (!account || !policies || household === undefined) {
      return (
        <QueryFallback
          query={combinedQuery}
          errorTitle="We couldn't load your household"
          skeleton={<HouseholdSkeleton />}
        />
      );
    }
    return (
      <>
        <OfflineBanner message="You're offline. Connect to make changes." />
        {household ? (
          <HouseholdDetails household={household} policies={policies} ownUserId={account.id} />
        ) : (
          <HouseholdEmptyState plan={account.plan} />
        )}
      </>
    );
  }

  return (
    <StackScreen title="Household">
      <ScrollContent refresh={refresh}>{renderContent()}</ScrollContent>
    </StackScreen>
  );
}
