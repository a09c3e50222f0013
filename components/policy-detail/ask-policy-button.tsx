import { router } from "expo-router";
import type { ReactElement } from "react";

import { Button, type ButtonProps } from "@/components/ui/button";

export function AskPolicyButton({
  policyId,
  variant,
}: { policyId: string } & Pick<ButtonProps, "variant">): ReactElement {
  return (
    <Button
      label="Ask about this policy"
      icon="chatbubble-ellipses"
      variant={variant}
      onPress={() => router.dismissTo({ pathname: "/ask", params: { policyId } })}
    />
  );
}
