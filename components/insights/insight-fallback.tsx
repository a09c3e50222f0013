import { router } from "expo-router";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryFallback } from "@/components/ui/query-fallback";
import { ScrollContent } from "@/components/ui/screen-content";
import { Skeleton, SkeletonRowCard } from "@/components/ui/skeleton";
import type { InsightResult } from "@/hooks/use-insights";

import { InsightCardSkeleton } from "./insights-placeholders";

/** Replaces the side-by-side view while it loads, when that fails, and when its insight is gone. */
export function InsightFallback({ result }: { result: InsightResult }): ReactElement {
  return (
    <ScrollContent>
      {result.isGone ? (
        <EmptyState
          illustration="search"
          title="This no longer applies"
          message="One of its policies has changed, was deleted or is no longer shared with you."
        >
          <Button label="See your insights" onPress={() => router.dismissTo("/insights")} />
        </EmptyState>
      ) : (
        <QueryFallback
          query={result.query}
          errorTitle="We couldn't load this insight"
          skeleton={
            <Skeleton label="Loading the insight">
              <InsightCardSkeleton />
              <SkeletonRowCard />
              <SkeletonRowCard />
            </Skeleton>
          }
        />
      )}
    </ScrollContent>
  );
}
