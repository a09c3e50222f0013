import { router } from "expo-router";
import type { ReactElement } from "react";

import { FullScreenMessage } from "@/components/app/full-screen-message";
import { Button } from "@/components/ui/button";
import { useSessionStatus } from "@/libs/session/session-context";

export default function NotFoundScreen(): ReactElement {
  const startPath = useSessionStatus() === "signedIn" ? "/" : "/welcome";

  return (
    <FullScreenMessage
      illustration="search"
      title="We can't open this link"
      message="It may be incomplete or out of date."
    >
      <Button label="Back to Coverlight" onPress={() => router.dismissTo(startPath)} />
    </FullScreenMessage>
  );
}
