import { router } from "expo-router";
import type { ReactElement } from "react";

import type { Policy } from "@/api/generated";
import { Icon } from "@/components/ui/icon";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { MenuPicker } from "@/components/ui/menu-picker";
import { useUpdatePolicy } from "@/hooks/use-policies";
import { useRenewalChanges } from "@/hooks/use-renewal-changes";
import { formatCount } from "@/libs/format";

export function PolicyLinks({ policy }: { policy: Policy }): ReactElement {
  return (
    <ListGroup>
      {policy.previousVersionId && <ChangesRow policyId={policy.id} />}
      <ListRow
        title="How to claim"
        leading={<Icon name="call" color="accent" />}
        onPress={() => router.navigate(`/policies/${policy.id}/claim`)}
      />
      {policy.tiers.length > 0 && <TierRow policy={policy} />}
    </ListGroup>
  );
}

function describeChangeCount(changeCount: number | undefined): string {
  if (changeCount === undefined) return "What changed since last year";
  return `${changeCount === 0 ? "No changes" : formatCount(changeCount, "change")} since last year`;
}

function ChangesRow({ policyId }: { policyId: string }): ReactElement {
  const { data: comparison } = useRenewalChanges(policyId);
  return (
    <ListRow
      title={describeChangeCount(comparison?.changes.length)}
      leading={<Icon name="swap-horizontal" color="statusWarning" />}
      onPress={() => router.navigate(`/policies/${policyId}/changes`)}
    />
  );
}

function TierRow({ policy }: { policy: Policy }): ReactElement {
  const update = useUpdatePolicy(policy.id);
  const rowProps = { title: "Cover level", leading: <Icon name="layers" color="accent" /> };
  const allTiersLabel = "All levels";
  if (!policy.isOwner)
    return <ListRow {...rowProps} value={policy.selectedTier ?? allTiersLabel} />;

  const options = [...policy.tiers, null].map((tier) => ({
    value: tier,
    label: tier ?? allTiersLabel,
  }));
  return (
    <ListRow
      {...rowProps}
      trailing={
        <MenuPicker
          label={rowProps.title}
          options={options}
          value={policy.selectedTier}
          valueLabel={policy.selectedTier ?? "Choose yours"}
          onChange={(selectedTier) => update.mutate({ selectedTier })}
        />
      }
    />
  );
}
