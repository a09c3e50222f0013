import { router, type ErrorBoundaryProps } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { reportError } from "@/libs/crash-reports";

import { FullScreenMessage } from "./full-screen-message";

/**
 * Replaces the app after a rendering error. The boundary's `retry` would render the same screen
 * again, so the button remounts the root layout at its first route instead.
 */
export function CrashScreen({ error }: ErrorBoundaryProps): ReactElement {
  useEffect(() => {
    reportError(error);
    SplashScreen.hide();
  }, [error]);

  return (
    <FullScreenMessage
      illustration="error"
      title="Something went wrong"
      message="This screen couldn't be shown. Your policies are safe."
    >
      <Button label="Back to Coverlight" onPress={() => router.replace("/")} />
    </FullScreenMessage>
  );
}
