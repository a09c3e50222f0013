import type { ReactElement } from "react";

import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { useAccount, useDeleteAccount } from "@/hooks/use-account";
import { useSignOut } from "@/hooks/use-session";
import { describeAccountDeletion } from "@/libs/account-deletion";
import { useServices } from "@/libs/services/services-context";

export function AccountActions(): ReactElement {
  const { confirmAction } = useServices();
  const { data: account } = useAccount();
  const signOut = useSignOut();
  const deletion = useDeleteAccount();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: "Sign out?",
      message:
        "Your policies stay in your account. Offline copies, reminders and unsent drafts are removed from this phone.",
      confirmLabel: "Sign out",
    });
    if (isConfirmed) signOut.mutate();
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: "Delete your account?",
      message: describeAccountDeletion(account),
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <ListGroup>
      <ListRow
        title="Sign out"
        titleColor="accent"
        hasChevron={false}
        onPress={confirmSignOut}
        isBusy={signOut.isPending}
      />
      <ListRow
        title="Delete account"
        titleColor="statusError"
        hasChevron={false}
        onPress={confirmDeletion}
        isBusy={deletion.isPending}
      />
    </ListGroup>
  );
}
