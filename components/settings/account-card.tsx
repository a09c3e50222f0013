import type { UseQueryResult } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Account } from "@/api/generated";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconCircle } from "@/components/ui/icon-circle";
import { ListRow } from "@/components/ui/list-row";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { useEntitlement } from "@/hooks/use-subscription";
import { describePlanStatus } from "@/libs/subscriptions";
import { MIN_TARGET_SIZE_PT, RADII } from "@/libs/theme";

import { UsageMeters } from "./usage-meters";

export function AccountCard({ account }: { account: Account }): ReactElement {
  const { data: entitlement } = useEntitlement();
  return (
    <Card style={styles.card}>
      <ListRow
        title={account.email}
        isSingleLine
        subtitle={describePlanStatus(account, entitlement)}
        leading={<Avatar email={account.email} />}
      />
      <UsageMeters usage={account.usage} />
      {account.plan === "free" && (
        <Button
          label="See Premium"
          accessibilityLabel="See Premium plans"
          variant="tinted"
          size="compact"
          onPress={() => router.navigate("/paywall")}
          style={styles.premiumButton}
        />
      )}
    </Card>
  );
}

/** Replaces only the card, so that the other settings work without the account. */
export function AccountCardFallback({ query }: { query: UseQueryResult }): ReactElement | null {
  if (query.isPaused) return null;
  if (!query.isError) return <AccountCardSkeleton />;
  return (
    <Card style={styles.card}>
      <ListRow
        title="We couldn't load your account"
        subtitle="Check your connection and try again."
        leading={<IconCircle icon="alert" tone="error" />}
      />
      <Button
        label="Retry"
        icon="refresh"
        variant="tinted"
        size="compact"
        onPress={query.refetch}
        isBusy={query.isFetching}
      />
    </Card>
  );
}

function AccountCardSkeleton(): ReactElement {
  return (
    <Skeleton label="Loading your account">
      <Card style={styles.skeletonCard}>
        <View style={styles.skeletonRow}>
          <SkeletonBlock width={40} height={40} />
          <SkeletonLines />
        </View>
        <View style={styles.skeletonRow}>
          <SkeletonLines />
          <SkeletonLines />
          <SkeletonLines />
        </View>
        <SkeletonBlock height={MIN_TARGET_SIZE_PT} radius={RADII.inset} />
      </Card>
    </Skeleton>
  );
}

function SkeletonLines(): ReactElement {
  return (
    <View style={styles.skeletonLines}>
      <SkeletonBlock width="70%" height={14} />
      <SkeletonBlock width="40%" height={10} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The first row has its own vertical padding.
  card: { paddingTop: 4, gap: 2 },
  premiumButton: { marginTop: 12 },
  skeletonCard: { gap: 22 },
  skeletonRow: { flexDirection: "row", alignItems: "center", gap: 12 },
  skeletonLines: { flex: 1, gap: 8 },
});
