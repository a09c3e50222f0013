import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import type { PropsWithChildren, ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import type { AppRuntime } from "@/libs/app-runtime";
import { ServicesContext } from "@/libs/services/services-context";
import { SessionStoreContext } from "@/libs/session/session-context";

export function AppProviders({
  runtime,
  children,
}: PropsWithChildren<{ runtime: AppRuntime }>): ReactElement {
  const { services, sessionStore, queryClient, persistOptions } = runtime;

  return (
    <ServicesContext value={services}>
      <SessionStoreContext value={sessionStore}>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          <GestureHandlerRootView>
            <KeyboardProvider>{children}</KeyboardProvider>
          </GestureHandlerRootView>
        </PersistQueryClientProvider>
      </SessionStoreContext>
    </ServicesContext>
  );
}
