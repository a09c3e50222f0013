import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { PolicyOverview } from "@/api/generated";
import { OfflineBanner } from "@/components/ui/offline-banner";
import { useContentPadding } from "@/components/ui/screen-content";
import type { PullToRefreshProps } from "@/hooks/use-pull-to-refresh";
import { useToday } from "@/hooks/use-today";
import { sortEndedLast } from "@/libs/policies/policy-state";
import { SPACING } from "@/libs/theme";

import { ADD_BUTTON_CLEARANCE_PT, AddPolicyButton } from "./add-policy-button";
import { PolicyCard } from "./policy-card";
import { PremiumOverview } from "./premium-overview";

interface PolicyListProps {
  policies: PolicyOverview[];
  refresh: PullToRefreshProps;
}

export function PolicyList({ policies, refresh }: PolicyListProps): ReactElement {
  const today = useToday();
  const padding = useContentPadding(ADD_BUTTON_CLEARANCE_PT);
  return (
    <>
      <FlashList
        data={sortEndedLast(policies, today)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <PolicyCard policy={item} />
          </View>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <OfflineBanner message="You're offline. You can read your policies, but not add one." />
            <PremiumOverview policies={policies} />
          </View>
        }
        // A new policy is inserted first, and must push the others down to come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={padding}
        {...refresh}
      />
      <AddPolicyButton />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.cardGap, paddingBottom: 4 },
  item: { paddingTop: SPACING.cardGap },
});
