import { useRef, type ReactElement } from "react";
import { StyleSheet, View, type LayoutChangeEvent, type ScrollView } from "react-native";

import { Chip, ChipRow } from "@/components/ui/chip";
import type { QuestionScope } from "@/libs/ask/question-scopes";
import { SPACING } from "@/libs/theme";

/** The room left of the selected chip, which keeps its neighbour in view. */
const SELECTED_CHIP_OFFSET_PT = 130;

interface ScopeChipsProps {
  scopes: QuestionScope[];
  selectedPolicyId: string | undefined;
  onSelect: (policyId: string | undefined) => void;
}

export function ScopeChips({ scopes, selectedPolicyId, onSelect }: ScopeChipsProps): ReactElement {
  const rowRef = useRef<ScrollView>(null);

  function scrollToChip({ nativeEvent }: LayoutChangeEvent): void {
    rowRef.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - SELECTED_CHIP_OFFSET_PT) });
  }

  return (
    <View role="radiogroup" aria-label="Ask about" style={styles.container}>
      <ChipRow ref={rowRef}>
        {[{ policyId: undefined, label: "All policies" }, ...scopes].map(({ policyId, label }) => {
          const isSelected = policyId === selectedPolicyId;
          return (
            <Chip
              // A chip mounts again when it is selected, so that it reports its position.
              key={`${policyId}/${isSelected}`}
              label={label}
              isSelected={isSelected}
              onPress={() => onSelect(policyId)}
              onLayout={isSelected ? scrollToChip : undefined}
            />
          );
        })}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: -6, paddingHorizontal: SPACING.gutter, paddingBottom: 2 },
});
