import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeIn, FadeOut, LinearTransition } from "react-native-reanimated";

import type { Insight, InsightList, InsightState } from "@/api/generated";
import { Chip, ChipRow } from "@/components/ui/chip";
import { OfflineBanner } from "@/components/ui/offline-banner";
import { useContentPadding } from "@/components/ui/screen-content";
import { SectionFootnote } from "@/components/ui/section-label";
import type { PullToRefreshProps } from "@/hooks/use-pull-to-refresh";
import { NO_ADVICE_NOTICE } from "@/libs/notices";
import { SPACING } from "@/libs/theme";

import { InsightCard } from "./insight-card";
import { EmptyFilterCard, InsightsEmptyState } from "./insights-placeholders";
import { SavingsTrackerCard } from "./savings-tracker-card";
import { SavingsTrackerOffer } from "./savings-tracker-offer";

const FADE_OUT_DURATION_MS = 150;

const STATE_FILTERS: { state: InsightState; label: string }[] = [
  { state: "open", label: "Open" },
  { state: "acted", label: "Acted on" },
  { state: "dismissed", label: "Dismissed" },
];

interface InsightFeedProps extends InsightList {
  refresh: PullToRefreshProps;
}

/** Uses Reanimated's list, because FlashList recycles a removed card and so can't animate it away. */
export function InsightFeed({ insights, savingsTracker, refresh }: InsightFeedProps): ReactElement {
  const [selectedState, setSelectedState] = useState<InsightState>("open");
  const padding = useContentPadding();
  const visibleInsights = insights.filter(({ state }) => state === selectedState);
  const hasInsights = insights.length > 0;

  return (
    <Animated.FlatList
      data={visibleInsights}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <Animated.View
          entering={FadeIn}
          exiting={FadeOut.duration(FADE_OUT_DURATION_MS)}
          style={styles.item}
        >
          <InsightCard insight={item} />
        </Animated.View>
      )}
      itemLayoutAnimation={LinearTransition}
      skipEnteringExitingAnimations
      // Android's default detaches off-screen views, which a moving card must not be.
      removeClippedSubviews={false}
      ListHeaderComponent={
        <View style={styles.header}>
          {hasInsights && (
            <OfflineBanner message="You're offline. You can read your insights, but not change them." />
          )}
          {savingsTracker ? (
            <SavingsTrackerCard tracker={savingsTracker} />
          ) : (
            <SavingsTrackerOffer />
          )}
          {hasInsights && (
            <StateFilter insights={insights} value={selectedState} onChange={setSelectedState} />
          )}
        </View>
      }
      ListEmptyComponent={
        hasInsights ? <EmptyFilterCard state={selectedState} /> : <InsightsEmptyState />
      }
      ListFooterComponent={
        visibleInsights.length > 0 ? <SectionFootnote>{NO_ADVICE_NOTICE}</SectionFootnote> : null
      }
      contentContainerStyle={[styles.content, padding]}
      {...refresh}
    />
  );
}

interface StateFilterProps {
  insights: Insight[];
  value: InsightState;
  onChange: (state: InsightState) => void;
}

function StateFilter({ insights, value, onChange }: StateFilterProps): ReactElement {
  return (
    <ChipRow>
      {STATE_FILTERS.map(({ state, label }) => {
        const insightCount = insights.filter((insight) => insight.state === state).length;
        return (
          <Chip
            key={state}
            label={insightCount > 0 ? `${label} ${insightCount}` : label}
            isSelected={state === value}
            onPress={() => onChange(state)}
          />
        );
      })}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  header: { gap: SPACING.cardGap, paddingBottom: 6 },
  item: { paddingBottom: SPACING.cardGap },
});
