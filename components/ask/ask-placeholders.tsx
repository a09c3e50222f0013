import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { PolicyOverview } from "@/api/generated";
import { AddPolicyAction } from "@/components/policies/policies-placeholders";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { RADII } from "@/libs/theme";

export function NoReadyPolicy({ policies }: { policies: PolicyOverview[] }): ReactElement {
  if (policies.length === 0) {
    return (
      <EmptyState
        illustration="ask"
        title="Nothing to ask about yet"
        message="Add a policy, then ask about it in your own words."
      >
        <AddPolicyAction />
      </EmptyState>
    );
  }

  const isReading = policies.some(({ status }) => status === "processing");
  return (
    <EmptyState
      illustration="ask"
      title={isReading ? "Nearly ready" : "Your policy needs attention"}
      message={
        isReading
          ? "You can ask as soon as we've read your policy."
          : "We couldn't read it, so there's nothing to ask about yet."
      }
    >
      <Button label="See your policies" variant="tinted" onPress={() => router.navigate("/")} />
    </EmptyState>
  );
}

export function AskSkeleton(): ReactElement {
  return (
    <Skeleton label="Loading your questions">
      <View style={styles.question}>
        <SkeletonBlock width="65%" height={42} radius={RADII.card} />
      </View>
      <Card style={styles.answer}>
        <SkeletonBlock width="35%" height={20} />
        <SkeletonBlock />
        <SkeletonBlock width="70%" />
        <SkeletonBlock height={96} radius={RADII.inset} />
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  question: { alignItems: "flex-end", marginTop: 6 },
  answer: { gap: 12 },
});
