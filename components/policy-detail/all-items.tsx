import { FlashList } from "@shopify/flash-list";
import { useDeferredValue, useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { CoverageItem, Policy } from "@/api/generated";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ListCell } from "@/components/ui/list-group";
import { ScrollContent, useContentPadding } from "@/components/ui/screen-content";
import { SearchField } from "@/components/ui/search-field";
import { SectionLabel } from "@/components/ui/section-label";
import {
  groupByTopic,
  listApplicableItems,
  searchItems,
  SECTION_KINDS,
  type SectionKind,
} from "@/libs/policies/coverage-items";
import { SPACING } from "@/libs/theme";

import { AskPolicyButton } from "./ask-policy-button";
import { CoverageItemRow } from "./coverage-item-row";
import { SECTION_TITLES, SectionSwitcher } from "./section-switcher";

export function AllItems({
  policy,
  initialKind,
}: {
  policy: Policy;
  initialKind: SectionKind;
}): ReactElement {
  const [kind, setKind] = useState(initialKind);
  const [searchText, setSearchText] = useState("");
  const query = useDeferredValue(searchText.trim());
  const items = useMemo(() => searchItems(listApplicableItems(policy), query), [policy, query]);
  const sectionItems = items.filter((item) => item.kind === kind);
  const otherKinds = SECTION_KINDS.filter((otherKind) =>
    items.some((item) => item.kind === otherKind),
  );

  return (
    <>
      <View style={styles.controls}>
        <SearchField label="Search this policy" value={searchText} onChangeText={setSearchText} />
        <SectionSwitcher items={items} selectedKind={kind} onChange={setKind} />
      </View>
      {sectionItems.length > 0 ? (
        // The key returns the list to its top.
        <TopicList key={`${kind}/${query}`} policy={policy} items={sectionItems} />
      ) : (
        <ScrollContent>
          <EmptyState
            illustration="search"
            title={query ? "No match in this section" : "We found nothing for this section"}
            message={
              otherKinds.length > 0
                ? "There's something in another section."
                : "Your policy may use other words, so try asking a question."
            }
          >
            {otherKinds.map((otherKind) => (
              <Button
                key={otherKind}
                label={`Look under ${SECTION_TITLES[otherKind]}`}
                onPress={() => setKind(otherKind)}
              />
            ))}
            <AskPolicyButton policyId={policy.id} variant="tinted" />
          </EmptyState>
        </ScrollContent>
      )}
    </>
  );
}

function TopicList({ policy, items }: { policy: Policy; items: CoverageItem[] }): ReactElement {
  const padding = useContentPadding();
  const rows = groupByTopic(items).flatMap((group) =>
    group.map((item, index) => ({
      item,
      isFirst: index === 0,
      isLast: index === group.length - 1,
    })),
  );
  return (
    <FlashList
      data={rows}
      keyExtractor={({ item }) => item.id}
      renderItem={({ item: { item, isFirst, isLast } }) => (
        <>
          {isFirst && (
            <View style={styles.topic}>
              <SectionLabel>{item.topic}</SectionLabel>
            </View>
          )}
          <ListCell isFirst={isFirst} isLast={isLast}>
            <CoverageItemRow policy={policy} item={item} />
          </ListCell>
        </>
      )}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={padding}
    />
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.cardGap, paddingHorizontal: SPACING.gutter, paddingBottom: 6 },
  topic: { paddingTop: 6, paddingBottom: SPACING.cardGap },
});
