import { router } from "expo-router";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryFallback } from "@/components/ui/query-fallback";
import { ScrollContent } from "@/components/ui/screen-content";
import { Skeleton, SkeletonRowCard } from "@/components/ui/skeleton";
import type { PolicyResult } from "@/hooks/use-policies";
import { getCodeMessage } from "@/libs/errors";

const ROWS_SKELETON = (
  <Skeleton label="Loading the policy">
    <SkeletonRowCard />
    <SkeletonRowCard />
    <SkeletonRowCard />
  </Skeleton>
);

interface PolicyFallbackProps {
  result: PolicyResult;
  skeleton?: ReactElement;
}

/** What a screen about one policy shows in its place: loading, an error, offline, or that it is gone. */
export function PolicyFallback({
  result,
  skeleton = ROWS_SKELETON,
}: PolicyFallbackProps): ReactElement {
  return (
    <ScrollContent>
      {result.isGone ? (
        <EmptyState
          illustration="search"
          title="This policy isn't here"
          message={getCodeMessage("not_found")}
        >
          <Button label="Back to your policies" onPress={() => router.dismissTo("/")} />
        </EmptyState>
      ) : (
        <QueryFallback
          query={result.query}
          errorTitle="We couldn't load this policy"
          skeleton={skeleton}
        />
      )}
    </ScrollContent>
  );
}
