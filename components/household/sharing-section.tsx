import { router } from "expo-router";
import type { ReactElement } from "react";

import type { PolicyOverview } from "@/api/generated";
import { IconCircle } from "@/components/ui/icon-circle";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { PolicyTypeIcon } from "@/components/ui/policy-type-icon";
import { SectionFootnote, SectionLabel } from "@/components/ui/section-label";
import { useSetPolicySharing } from "@/hooks/use-household";
import { useIsOnline } from "@/hooks/use-is-online";
import { useServices } from "@/libs/services/services-context";

const ICON_SIZE_PT = 34;

interface SharingSectionProps {
  policies: PolicyOverview[];
  isReadOnly: boolean;
}

/** The policies that others share with the user, and a switch for each of the user's own. */
export function SharingSection({ policies, isReadOnly }: SharingSectionProps): ReactElement {
  const ownPolicies = policies.filter(({ isOwner }) => isOwner);
  const receivedPolicies = policies.filter(({ isOwner }) => !isOwner);
  const memberRights = isReadOnly
    ? "Members can read shared policies."
    : "Members can read shared policies and ask about them.";
  return (
    <>
      {receivedPolicies.length > 0 && <SectionLabel>Shared with you</SectionLabel>}
      <ListGroup>
        {receivedPolicies.map(({ id, name, type, subtype }) => (
          <ListRow
            key={id}
            title={name}
            leading={<PolicyTypeIcon type={type} subtype={subtype} size={ICON_SIZE_PT} />}
            onPress={() => router.navigate(`/policies/${id}`)}
          />
        ))}
      </ListGroup>

      <SectionLabel>Share your policies</SectionLabel>
      <ListGroup>
        {ownPolicies.map((policy) => (
          <SharingRow key={policy.id} policy={policy} />
        ))}
        {ownPolicies.length === 0 && (
          <ListRow
            title="Add a policy of your own"
            titleColor="accent"
            leading={<IconCircle icon="add" size={ICON_SIZE_PT} />}
            onPress={() => router.navigate("/add-policy")}
          />
        )}
      </ListGroup>
      <SectionFootnote>{`${memberRights} Only you can change or delete yours.`}</SectionFootnote>
    </>
  );
}

function SharingRow({ policy }: { policy: PolicyOverview }): ReactElement {
  const { Switch } = useServices();
  const isOnline = useIsOnline();
  const sharing = useSetPolicySharing(policy.id);
  return (
    <ListRow
      title={policy.name}
      leading={<PolicyTypeIcon type={policy.type} subtype={policy.subtype} size={ICON_SIZE_PT} />}
      trailing={
        <Switch
          accessibilityLabel={`Share ${policy.name}`}
          value={sharing.isPending ? sharing.variables : policy.householdId !== null}
          onValueChange={(isShared) => sharing.mutate(isShared)}
          disabled={!isOnline}
        />
      }
    />
  );
}
