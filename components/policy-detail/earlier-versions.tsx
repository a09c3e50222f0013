import { router } from "expo-router";
import type { ReactElement } from "react";

import type { Policy } from "@/api/generated";
import { PolicyBadge } from "@/components/policies/policy-badge";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { SectionLabel } from "@/components/ui/section-label";
import { useToday } from "@/hooks/use-today";
import { describeVersionPeriod } from "@/libs/policies/policy-labels";
import { getPolicyState } from "@/libs/policies/policy-state";

export function EarlierVersions({ policy }: { policy: Policy }): ReactElement | null {
  const today = useToday();
  const earlierVersions = policy.versions.slice(
    policy.versions.findIndex(({ id }) => id === policy.id) + 1,
  );
  if (earlierVersions.length === 0) return null;
  return (
    <>
      <SectionLabel>Earlier versions</SectionLabel>
      <ListGroup>
        {earlierVersions.map((version) => (
          <ListRow
            key={version.id}
            title={version.name}
            subtitle={describeVersionPeriod(version)}
            trailing={<PolicyBadge state={getPolicyState(version, today)} />}
            hasChevron
            onPress={() => router.push(`/policies/${version.id}`)}
          />
        ))}
      </ListGroup>
    </>
  );
}
