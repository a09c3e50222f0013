import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { ChangeKind, Policy, RenewalChange, RenewalChanges } from "@/api/generated";
import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { Chip, ChipRow } from "@/components/ui/chip";
import { OfflineBanner } from "@/components/ui/offline-banner";
import { useContentPadding } from "@/components/ui/screen-content";
import { SectionFootnote } from "@/components/ui/section-label";
import type { PullToRefreshProps } from "@/hooks/use-pull-to-refresh";
import {
  CHANGE_KIND_LABELS,
  countChangesByKind,
  describeChangeCounts,
} from "@/libs/insights/renewal-changes";
import { NO_ADVICE_NOTICE } from "@/libs/notices";
import { SPACING } from "@/libs/theme";

import { ChangeCard } from "./change-card";
import { ChangesHeading } from "./changes-heading";

/** A longer list gets a filter, and opens with the quotes of its most important changes only. */
const MAX_SHORT_LIST_LENGTH = 6;
const INITIALLY_EXPANDED_COUNT = 2;

interface ChangeListProps {
  policy: Policy;
  comparison: RenewalChanges;
  refresh: PullToRefreshProps;
}

export function ChangeList({ policy, comparison, refresh }: ChangeListProps): ReactElement {
  const { summary, scopeNote, changes } = comparison;
  const [selectedKind, setSelectedKind] = useState<ChangeKind | null>(null);
  // The list recycles its cards, so they can't hold this state.
  const [isExpandedById, setIsExpandedById] = useState<Record<string, boolean>>({});
  const padding = useContentPadding();
  const isLongList = changes.length > MAX_SHORT_LIST_LENGTH;
  const visibleChanges =
    isLongList && selectedKind ? changes.filter(({ change }) => change === selectedKind) : changes;

  function renderChange(change: RenewalChange): ReactElement {
    if (!isLongList) return <ChangeCard change={change} isExpanded />;
    const isExpanded =
      isExpandedById[change.id] ?? changes.indexOf(change) < INITIALLY_EXPANDED_COUNT;
    return (
      <ChangeCard
        change={change}
        isExpanded={isExpanded}
        onToggle={() => setIsExpandedById({ ...isExpandedById, [change.id]: !isExpanded })}
      />
    );
  }

  return (
    <FlashList
      data={visibleChanges}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View style={styles.item}>{renderChange(item)}</View>}
      ListHeaderComponent={
        <View style={styles.header}>
          <OfflineBanner />
          <ChangesHeading policy={policy} caption={describeChangeCounts(changes)} />
          <AppText role="heading" variant="section" style={styles.summary}>
            {summary}
          </AppText>
          {scopeNote && <Banner tone="neutral" message={scopeNote} />}
          {isLongList && (
            <KindFilter changes={changes} value={selectedKind} onChange={setSelectedKind} />
          )}
        </View>
      }
      ListFooterComponent={<SectionFootnote>{NO_ADVICE_NOTICE}</SectionFootnote>}
      // A filter replaces the cards, and must not scroll to follow one that remains.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={padding}
      {...refresh}
    />
  );
}

interface KindFilterProps {
  changes: RenewalChange[];
  value: ChangeKind | null;
  onChange: (kind: ChangeKind | null) => void;
}

function KindFilter({ changes, value, onChange }: KindFilterProps): ReactElement {
  return (
    <View style={styles.filter}>
      <ChipRow>
        <Chip label="All" isSelected={value === null} onPress={() => onChange(null)} />
        {countChangesByKind(changes).map(({ kind, changeCount }) => (
          <Chip
            key={kind}
            label={`${CHANGE_KIND_LABELS[kind]} ${changeCount}`}
            isSelected={value === kind}
            onPress={() => onChange(kind)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.cardGap, paddingBottom: SPACING.cardGap },
  summary: { paddingVertical: 4 },
  filter: { marginVertical: -4 },
  item: { paddingBottom: SPACING.cardGap },
});
