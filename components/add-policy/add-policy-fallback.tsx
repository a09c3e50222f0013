import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/card";
import { QueryFallback } from "@/components/ui/query-fallback";
import { SheetScreen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/screen-content";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { SPACING } from "@/libs/theme";

interface AddPolicyFallbackProps {
  title: string;
  query: UseQueryResult;
}

export function AddPolicyFallback({ title, query }: AddPolicyFallbackProps): ReactElement {
  return (
    <SheetScreen title={title}>
      <ScrollContent>
        <QueryFallback
          query={query}
          errorTitle="We couldn't load your account"
          skeleton={<FormSkeleton />}
        />
      </ScrollContent>
    </SheetScreen>
  );
}

function FormSkeleton(): ReactElement {
  const sourceCard = (
    <Card style={styles.card}>
      <SkeletonBlock width={40} height={40} />
      <SkeletonBlock width="70%" height={14} />
      <SkeletonBlock width="85%" height={10} />
    </Card>
  );
  return (
    <Skeleton label="Loading">
      <SkeletonBlock height={36} />
      <View style={styles.row}>
        {sourceCard}
        {sourceCard}
      </View>
      <Card>
        <SkeletonBlock width="60%" height={16} />
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.cardGap },
  card: { flex: 1, gap: 14 },
});
