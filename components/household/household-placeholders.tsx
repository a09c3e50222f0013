import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { Plan } from "@/api/generated";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { Skeleton, SkeletonBlock, SkeletonRowCard } from "@/components/ui/skeleton";
import { openPaywall } from "@/libs/navigation";
import { MIN_TARGET_SIZE_PT, RADII } from "@/libs/theme";

import { CreateInviteButton } from "./create-invite-button";

export function HouseholdEmptyState({ plan }: { plan: Plan }): ReactElement {
  const isFree = plan === "free";
  const message = isFree
    ? "With Premium, the people you live with can read your policies and ask about them. Joining is always free."
    : "People you invite can read your policies and ask about them. You can keep any policy private.";
  return (
    <EmptyState illustration="household" title="Share with your household" message={message}>
      {isFree ? (
        <Button label="Invite with Premium" onPress={() => openPaywall("household")} />
      ) : (
        <CreateInviteButton />
      )}
      <Button label="Join with a code" variant="tinted" onPress={() => router.navigate("/join")} />
    </EmptyState>
  );
}

export function HouseholdSkeleton(): ReactElement {
  return (
    <Skeleton label="Loading your household">
      <SkeletonRowCard />
      <SkeletonRowCard />
      <Card style={styles.inviteCard}>
        <SkeletonBlock width="60%" height={28} />
        <SkeletonBlock width="45%" height={10} />
        <SkeletonBlock height={MIN_TARGET_SIZE_PT} radius={RADII.inset} />
      </Card>
      <SkeletonRowCard />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  inviteCard: { alignItems: "center", gap: 14 },
});
