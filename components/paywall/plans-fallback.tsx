import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { OfflineBanner } from "@/components/ui/offline-banner";
import { Skeleton, SkeletonRowCard } from "@/components/ui/skeleton";
import { getCodeMessage } from "@/libs/errors";
import { navigateBack } from "@/libs/navigation";
import type { QueryStatus } from "@/libs/query/combine-queries";

interface PlansFallbackProps {
  query: QueryStatus;
  isUnavailable: boolean;
}

/** Replaces the plans while they load, and when there are none to show. */
export function PlansFallback({ query, isUnavailable }: PlansFallbackProps): ReactElement {
  if (isUnavailable) {
    return (
      <>
        <Banner
          tone="neutral"
          message={`${getCodeMessage("purchases_unavailable")} Everything in your free plan still works.`}
        />
        <Button label="Carry on for free" variant="tinted" onPress={navigateBack} />
      </>
    );
  }
  if (query.isPaused) return <OfflineBanner message="You're offline. Connect to see the plans." />;
  if (query.isError) {
    return (
      <>
        <Banner
          tone="error"
          message="We couldn't load the plans. Check your connection and try again."
        />
        <Button label="Retry" icon="refresh" onPress={query.refetch} isBusy={query.isFetching} />
      </>
    );
  }
  return (
    <Skeleton label="Loading plans">
      <SkeletonRowCard />
      <SkeletonRowCard />
    </Skeleton>
  );
}
