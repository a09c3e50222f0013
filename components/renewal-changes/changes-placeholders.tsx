import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { Policy } from "@/api/generated";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { ScrollContent } from "@/components/ui/screen-content";
import { Skeleton, SkeletonBlock, SkeletonRowCard } from "@/components/ui/skeleton";
import { describeVersionPeriod } from "@/libs/policies/policy-labels";
import { RADII } from "@/libs/theme";

import { ChangesHeading } from "./changes-heading";

interface ChangesEmptyStateProps {
  policy: Policy;
  title: string;
  message: string;
}

export function ChangesEmptyState({ policy, ...texts }: ChangesEmptyStateProps): ReactElement {
  return (
    <ScrollContent>
      <ChangesHeading policy={policy} caption={describeVersionPeriod(policy)} />
      <EmptyState illustration="insights" {...texts}>
        <Button label="See the policy" onPress={() => router.dismissTo(`/policies/${policy.id}`)} />
      </EmptyState>
    </ScrollContent>
  );
}

function ChangeCardSkeleton(): ReactElement {
  return (
    <Card style={styles.card}>
      <SkeletonBlock width="40%" height={16} />
      <SkeletonBlock width="75%" />
      <SkeletonBlock height={84} radius={RADII.inset} />
      <SkeletonBlock height={84} radius={RADII.inset} />
    </Card>
  );
}

export function ChangesSkeleton(): ReactElement {
  return (
    <Skeleton label="Loading what changed">
      <SkeletonRowCard />
      <ChangeCardSkeleton />
      <ChangeCardSkeleton />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
});
