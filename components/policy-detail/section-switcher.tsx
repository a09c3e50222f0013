import type { ReactElement } from "react";
import { Platform } from "react-native";

import type { CoverageItem } from "@/api/generated";
import { useIsNarrow } from "@/hooks/use-is-narrow";
import { playHaptic } from "@/libs/haptics";
import { SECTION_KINDS, type SectionKind } from "@/libs/policies/coverage-items";
import { useServices } from "@/libs/services/services-context";

export const SECTION_TITLES: Record<SectionKind, string> = {
  covered: "Covered",
  excluded: "Not covered",
  limit: "Limits",
};

interface SectionSwitcherProps {
  /** The items of every section, which the labels count. */
  items: CoverageItem[];
  selectedKind: SectionKind;
  onChange: (kind: SectionKind) => void;
}

export function SectionSwitcher({
  items,
  selectedKind,
  onChange,
}: SectionSwitcherProps): ReactElement {
  const { SegmentedControl } = useServices();
  // A Material segment reserves room for a check mark, which leaves none for a count.
  const hasCounts = !useIsNarrow() && Platform.OS !== "android";
  const labels = SECTION_KINDS.map((kind) => {
    const itemCount = items.filter((item) => item.kind === kind).length;
    return hasCounts ? `${SECTION_TITLES[kind]} ${itemCount}` : SECTION_TITLES[kind];
  });
  return (
    <SegmentedControl
      labels={labels}
      selectedIndex={SECTION_KINDS.indexOf(selectedKind)}
      onChange={(index) => {
        playHaptic("selection");
        onChange(SECTION_KINDS[index]);
      }}
    />
  );
}
