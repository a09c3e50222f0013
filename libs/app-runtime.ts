import type { QueryClient } from "@tanstack/react-query";

import { configureApiClient } from "@/api/api-client";

import { connectQueriesToDeviceState } from "./query/device-state";
import { createPersistOptions, type PersistOptions } from "./query/query-persister";
import { createQueryClient } from "./query/query-client";
import type { Services } from "./services/services";
import { eraseAccountData } from "./session/account-data";
import { createSessionStore, type SessionStore } from "./session/session-store";

/** The objects that live as long as the JavaScript process. */
export interface AppRuntime {
  services: Services;
  sessionStore: SessionStore;
  queryClient: QueryClient;
  persistOptions: PersistOptions;
}

export function createAppRuntime(services: Services): AppRuntime {
  const queryClient = createQueryClient();
  const persistOptions = createPersistOptions();
  const sessionStore = createSessionStore(services.tokenStorage, () =>
    eraseAccountData({ services, queryClient, persister: persistOptions.persister }),
  );
  configureApiClient(services.apiUrl, sessionStore);
  connectQueriesToDeviceState();

  return { services, sessionStore, queryClient, persistOptions };
}
