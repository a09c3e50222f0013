import type { ErrorBoundaryProps } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { reportError } from "@/libs/crash-reports";

import { FullScreenMessage } from "./full-screen-message";

/** Replaces the app after a rendering error. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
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
      <Button label="Back to Coverlight" onPress={retry} />
    </FullScreenMessage>
  );
}
