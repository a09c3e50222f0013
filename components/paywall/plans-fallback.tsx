import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { OfflineBanner } from "@/components/ui/offline-banner";
import { Skeleton, SkeletonRowCard } from "@/components/ui/skeleton";
import type { QueryStatus } from "@/libs/query/combine-queries";

/** Replaces the plans while they load, and when they can't be loaded. */
export function PlansFallback({ query }: { query: QueryStatus }): ReactElement {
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
