import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { InsightState } from "@/api/generated";
import { AddPolicyAction } from "@/components/policies/policies-placeholders";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import type { IconName } from "@/components/ui/icon";
import { IconCircle } from "@/components/ui/icon-circle";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { usePolicies } from "@/hooks/use-policies";
import { findNewestReadyVersion } from "@/libs/policies/policy-versions";
import { RADII } from "@/libs/theme";

const MIN_COMPARABLE_POLICY_COUNT = 2;

const EMPTY_FILTERS: Record<InsightState, { icon: IconName; title: string; message: string }> = {
  open: {
    icon: "checkmark-done",
    title: "You're up to date",
    message: "We'll look again whenever a policy is added or changed.",
  },
  acted: {
    icon: "trending-up",
    title: "Nothing acted on yet",
    message: "Insights that you mark as acted are kept here.",
  },
  dismissed: {
    icon: "archive",
    title: "Nothing dismissed",
    message: "Insights that you dismiss are kept here, in case you change your mind.",
  },
};

/** An account with no insights either has too few policies to compare, or has had them compared. */
export function InsightsEmptyState(): ReactElement {
  const { data: policies = [] } = usePolicies();
  const readyPolicyCount = policies.filter(findNewestReadyVersion).length;

  if (readyPolicyCount < MIN_COMPARABLE_POLICY_COUNT) {
    return (
      <EmptyState
        illustration="insights"
        title="Nothing to compare yet"
        message="Add two or more policies to find overlaps."
      >
        <AddPolicyAction />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      illustration="search"
      title="No overlaps found"
      message={`We compared your ${readyPolicyCount} policies, and we'll look again whenever one is added or changed.`}
    >
      <Button
        label="Ask about your cover"
        icon="chatbubble-ellipses"
        onPress={() => router.navigate("/ask")}
      />
    </EmptyState>
  );
}

export function EmptyFilterCard({ state }: { state: InsightState }): ReactElement {
  const { icon, title, message } = EMPTY_FILTERS[state];
  return (
    <Card style={styles.emptyFilter}>
      <IconCircle icon={icon} size={56} />
      <AppText role="heading" variant="heading" align="center" style={styles.emptyFilterTitle}>
        {title}
      </AppText>
      <AppText variant="callout" color="textMuted" align="center">
        {message}
      </AppText>
    </Card>
  );
}

export function InsightCardSkeleton(): ReactElement {
  return (
    <Card style={styles.skeletonCard}>
      <SkeletonBlock width={70} height={20} />
      <SkeletonBlock width="75%" height={16} />
      <SkeletonBlock width="90%" height={10} />
      <View style={styles.skeletonPanels}>
        <SkeletonBlock width="48.5%" height={88} radius={RADII.inset} />
        <SkeletonBlock width="48.5%" height={88} radius={RADII.inset} />
      </View>
    </Card>
  );
}

export function InsightsSkeleton(): ReactElement {
  return (
    <Skeleton label="Loading your insights">
      <SkeletonBlock height={170} radius={RADII.overview} />
      <View style={styles.skeletonChips}>
        <SkeletonBlock width={72} height={33} />
        <SkeletonBlock width={86} height={33} />
        <SkeletonBlock width={94} height={33} />
      </View>
      <InsightCardSkeleton />
      <InsightCardSkeleton />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  emptyFilter: { alignItems: "center", gap: 4, paddingHorizontal: 28, paddingVertical: 32 },
  emptyFilterTitle: { marginTop: 8 },
  skeletonCard: { gap: 12 },
  skeletonPanels: { flexDirection: "row", justifyContent: "space-between" },
  skeletonChips: { flexDirection: "row", gap: 8, paddingVertical: 2 },
});
