import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { Platform } from "react-native";

import { AppTheme } from "@/components/app/app-theme";
import { SignedInEffects } from "@/components/app/signed-in-effects";
import { useAppStartup } from "@/hooks/use-app-startup";
import { usePendingInvite } from "@/hooks/use-pending-invite";
import { useServices } from "@/libs/services/services-context";
import { useSessionStatus } from "@/libs/session/session-context";

export { CrashScreen as ErrorBoundary } from "@/components/app/crash-screen";

/** A screen opened by a link from a cold start gets the tabs underneath it. */
export const unstable_settings = { anchor: "(tabs)" };

export default function RootLayout(): ReactElement {
  const isReady = useAppStartup();
  usePendingInvite(isReady);
  return <AppTheme>{isReady && <RootStack />}</AppTheme>;
}

function RootStack(): ReactElement {
  const { sheetPresenter } = useServices();
  const isSignedIn = useSessionStatus() === "signedIn";

  const sheetOptions = {
    presentation: sheetPresenter.presentation,
    sheetAllowedDetents: [1],
    sheetGrabberVisible: true,
  };
  // Android can't stop a swipe from closing a sheet, which would lose typed text or stop an upload.
  const formOptions =
    Platform.OS === "android"
      ? ({ presentation: "modal", animation: "slide_from_bottom" } as const)
      : sheetOptions;

  return (
    <>
      <Stack screenOptions={{ headerShown: false }} screenLayout={sheetPresenter.screenLayout}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="policies/[id]/index" />
          <Stack.Screen name="policies/[id]/items" />
          <Stack.Screen name="policies/[id]/claim" />
          <Stack.Screen name="policies/[id]/excess" />
          <Stack.Screen name="policies/[id]/changes" />
          <Stack.Screen name="insights/[id]" />
          <Stack.Screen name="alerts" />
          <Stack.Screen name="viewer" />
          <Stack.Screen name="household" />
          <Stack.Screen name="join" />
          <Stack.Screen name="paywall" options={{ presentation: "modal" }} />
          <Stack.Screen name="(sheets)/add-policy" options={formOptions} />
          <Stack.Screen name="camera" options={{ presentation: "fullScreenModal" }} />
          <Stack.Screen name="draft-page" options={{ presentation: "modal" }} />
          <Stack.Screen name="(sheets)/edit-policy" options={formOptions} />
          <Stack.Screen name="(sheets)/rename-policy" options={formOptions} />
          <Stack.Screen name="(sheets)/link-renewal" options={formOptions} />
          <Stack.Screen
            name="(sheets)/definition"
            options={{ ...sheetOptions, sheetAllowedDetents: [0.5, 1] }}
          />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(auth)/welcome" />
          <Stack.Screen name="(auth)/enter-code" />
          <Stack.Screen name="(auth)/sign-in" />
        </Stack.Protected>
      </Stack>
      {isSignedIn && <SignedInEffects />}
    </>
  );
}
