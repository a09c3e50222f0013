import type { ReactElement } from "react";

import { Button, type ButtonProps } from "@/components/ui/button";
import { useCreateInvite } from "@/hooks/use-household";
import { useIsOnline } from "@/hooks/use-is-online";

export function CreateInviteButton(props: Partial<ButtonProps>): ReactElement {
  const creation = useCreateInvite();
  const isOnline = useIsOnline();
  return (
    <Button
      label="Create an invite"
      icon="person-add"
      onPress={creation.mutate}
      isBusy={creation.isPending}
      isDisabled={!isOnline}
      {...props}
    />
  );
}
