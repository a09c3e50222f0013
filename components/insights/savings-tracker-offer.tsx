import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { OverviewCard } from "@/components/ui/overview-card";
import { TextLink } from "@/components/ui/text-link";
import { useIsNarrow } from "@/hooks/use-is-narrow";

import { SavingsChart } from "./savings-chart";

const ILLUSTRATION_AMOUNTS = [1, 2, 3, 5];

/** Takes the tracker's position on the free plan. */
export function SavingsTrackerOffer(): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <OverviewCard>
      <View style={styles.row}>
        <View style={styles.text}>
          <View style={styles.title}>
            <Icon name="lock-closed" size={16} color="overviewText" />
            <AppText role="heading" variant="heading" color="overviewText" style={styles.label}>
              Savings tracker
            </AppText>
          </View>
          <AppText variant="callout" color="overviewTextMuted">
            Add up the savings found in your policies, month by month.
          </AppText>
          <TextLink
            label="See Premium"
            accessibilityLabel="Get the savings tracker with Premium"
            color="overviewText"
            hasChevron
            onPress={() => router.navigate("/paywall")}
          />
        </View>
        {!isNarrow && (
          <View aria-hidden style={styles.illustration}>
            <SavingsChart amounts={ILLUSTRATION_AMOUNTS} />
          </View>
        )}
      </View>
    </OverviewCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end", gap: 12 },
  text: { flex: 1, gap: 6 },
  title: { flexDirection: "row", alignItems: "center", gap: 6 },
  label: { flexShrink: 1 },
  illustration: { width: 88 },
});
