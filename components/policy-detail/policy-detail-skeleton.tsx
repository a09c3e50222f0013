import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/card";
import { Skeleton, SkeletonBlock, SkeletonRowCard } from "@/components/ui/skeleton";

export function PolicyDetailSkeleton(): ReactElement {
  return (
    <Skeleton label="Loading the policy">
      <View style={styles.heading}>
        <SkeletonBlock width={56} height={56} />
        <View style={styles.headingText}>
          <SkeletonBlock width="55%" height={22} />
          <SkeletonBlock width="40%" />
        </View>
      </View>
      <Card style={styles.summary}>
        <SkeletonBlock width="30%" />
        <SkeletonBlock width="70%" height={20} />
        <SkeletonBlock height={4} />
        <SkeletonBlock width="25%" />
      </Card>
      <SkeletonBlock height={36} />
      <SkeletonRowCard />
      <SkeletonRowCard />
      <SkeletonRowCard />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: 12 },
  headingText: { flex: 1, gap: 10 },
  summary: { gap: 12 },
});
