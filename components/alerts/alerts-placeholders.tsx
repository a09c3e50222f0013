import type { ReactElement } from "react";

import { AddPolicyAction } from "@/components/policies/policies-placeholders";
import { EmptyState } from "@/components/ui/empty-state";
import { SectionLabel } from "@/components/ui/section-label";
import { Skeleton, SkeletonRowCard } from "@/components/ui/skeleton";

export function AlertsEmptyState(): ReactElement {
  return (
    <EmptyState
      illustration="alerts"
      title="No alerts yet"
      message="Add a policy and we can remind you before it renews."
    >
      <AddPolicyAction />
    </EmptyState>
  );
}

export function AlertsSkeleton(): ReactElement {
  return (
    <Skeleton label="Loading your alerts and reminders">
      <SectionLabel>Alerts</SectionLabel>
      <SkeletonRowCard />
      <SkeletonRowCard />
      <SkeletonRowCard />
      <SectionLabel>Renewal reminders</SectionLabel>
      <SkeletonRowCard />
      <SkeletonRowCard />
    </Skeleton>
  );
}
