import { router } from "expo-router";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { OfflineBanner } from "@/components/ui/offline-banner";
import { Skeleton, SkeletonBlock, SkeletonRowCard } from "@/components/ui/skeleton";
import { useIsOnline } from "@/hooks/use-is-online";
import { RADII } from "@/libs/theme";

/** The next action of an empty state, with the reason when it is disabled. */
export function AddPolicyAction(): ReactElement {
  const isOnline = useIsOnline();
  return (
    <>
      <Button
        label="Add a policy"
        icon="add"
        isDisabled={!isOnline}
        onPress={() => router.navigate("/add-policy")}
      />
      <OfflineBanner message="You're offline. Connect to add a policy." />
    </>
  );
}

export function PoliciesEmptyState(): ReactElement {
  return (
    <EmptyState
      illustration="documents"
      title="No policies yet"
      message="Photograph or upload a policy to see what it covers, what it doesn't and what you'd pay yourself."
    >
      <AddPolicyAction />
    </EmptyState>
  );
}

export function PoliciesSkeleton(): ReactElement {
  return (
    <Skeleton label="Loading your policies">
      <SkeletonBlock height={168} radius={RADII.overview} />
      <SkeletonRowCard />
      <SkeletonRowCard />
      <SkeletonRowCard />
    </Skeleton>
  );
}
