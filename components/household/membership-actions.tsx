import { router } from "expo-router";
import type { ReactElement } from "react";

import type { Household, HouseholdRole } from "@/api/generated";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { useLeaveHousehold } from "@/hooks/use-household";
import { canAcceptInvite } from "@/libs/invites";
import type { Confirmation } from "@/libs/services/confirm-action";
import { useServices } from "@/libs/services/services-context";

const LEAVE_CONFIRMATIONS: Record<HouseholdRole, Confirmation> = {
  owner: {
    title: "End your household?",
    message:
      "All members are removed, invites stop working and nothing stays shared. Everyone keeps their own policies.",
    confirmLabel: "End household",
  },
  member: {
    title: "Leave this household?",
    message:
      "You lose the policies shared with you, and your answers, insights and reminders about them. You keep your own policies.",
    confirmLabel: "Leave household",
  },
};

interface MembershipActionsProps {
  household: Household;
  ownUserId: string;
}

export function MembershipActions({ household, ownUserId }: MembershipActionsProps): ReactElement {
  const { confirmAction } = useServices();
  const ownRemoval = useLeaveHousehold(ownUserId);
  const confirmation = LEAVE_CONFIRMATIONS[household.role];

  async function confirmOwnRemoval(): Promise<void> {
    if (await confirmAction({ ...confirmation, isDestructive: true })) ownRemoval.mutate();
  }

  return (
    <ListGroup>
      {canAcceptInvite(household) && (
        <ListRow title="Join another household" onPress={() => router.navigate("/join")} />
      )}
      <ListRow
        title={confirmation.confirmLabel}
        titleColor="statusError"
        hasChevron={false}
        onPress={confirmOwnRemoval}
        isBusy={ownRemoval.isPending}
      />
    </ListGroup>
  );
}
