import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import type { Policy } from "@/api/generated";
import { Icon } from "@/components/ui/icon";
import { IconCircle } from "@/components/ui/icon-circle";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { SectionFootnote } from "@/components/ui/section-label";
import {
  listApplicableItems,
  selectKeyItems,
  type SectionKind,
} from "@/libs/policies/coverage-items";

import { CoverageItemRow } from "./coverage-item-row";
import { SectionSwitcher } from "./section-switcher";

const EMPTY_SECTION_TITLES: Record<SectionKind, string> = {
  covered: "We found no list of cover",
  excluded: "We found no exclusions",
  limit: "We found no limits",
};

export function KeyItems({ policy }: { policy: Policy }): ReactElement {
  const [kind, setKind] = useState<SectionKind>("covered");
  const items = listApplicableItems(policy);
  const sectionItems = items.filter((item) => item.kind === kind);
  const keyItems = selectKeyItems(sectionItems);

  return (
    <>
      <SectionSwitcher items={items} selectedKind={kind} onChange={setKind} />
      <ListGroup>
        {keyItems.map((item) => (
          <CoverageItemRow key={item.id} policy={policy} item={item} />
        ))}
        {sectionItems.length === 0 && (
          <ListRow
            title={EMPTY_SECTION_TITLES[kind]}
            subtitle="Another of your policy's documents may have this."
            leading={<IconCircle icon="search" tone="neutral" />}
          />
        )}
        {sectionItems.length > keyItems.length && (
          <ListRow
            title={`See and search all ${sectionItems.length}`}
            titleColor="accent"
            leading={<Icon name="search" color="accent" />}
            onPress={() => router.navigate(`/policies/${policy.id}/items?kind=${kind}`)}
          />
        )}
      </ListGroup>
      {!policy.documentKinds.includes("booklet") && sectionItems.length > 0 && (
        <SectionFootnote>
          The full policy booklet may have more exclusions and limits.
        </SectionFootnote>
      )}
    </>
  );
}
