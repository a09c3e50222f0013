import { createContext, use, useSyncExternalStore } from "react";

import type { SessionStatus, SessionStore } from "./session-store";

export const SessionStoreContext = createContext<SessionStore | null>(null);

export function useSessionStore(): SessionStore {
  const sessionStore = use(SessionStoreContext);
  if (!sessionStore) {
    throw new Error("useSessionStore was called outside AppProviders.");
  }
  return sessionStore;
}

export function useSessionStatus(): SessionStatus {
  const { subscribe, getStatus } = useSessionStore();
  return useSyncExternalStore(subscribe, getStatus);
}
