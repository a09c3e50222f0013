import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import type { ReactElement } from "react";

import { AppProviders } from "@/components/app/app-providers";
import { syncNotifications } from "@/libs/alerts/notification-sync";
import { createAppRuntime } from "@/libs/app-runtime";
import { startCrashReports } from "@/libs/crash-reports";
import type { Services } from "@/libs/services/services";

/** Starts the app with the given services. It also runs, without rendering, for a background task. */
export function registerApp(services: Services): void {
  startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);
  void SplashScreen.preventAutoHideAsync();

  const runtime = createAppRuntime(services);
  services.backgroundTask.defineTask(() => syncNotifications(services.notifier));
  const routes = require.context("./app");

  function App(): ReactElement {
    return (
      <AppProviders runtime={runtime}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  }

  registerRootComponent(App);
}
