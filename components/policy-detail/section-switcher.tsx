import type { ReactElement } from "react";

import type { CoverageItem } from "@/api/generated";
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
  const labels = SECTION_KINDS.map(
    (kind) => `${SECTION_TITLES[kind]} ${items.filter((item) => item.kind === kind).length}`,
  );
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
