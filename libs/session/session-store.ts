import { z } from "zod";

import { reportError } from "@/libs/crash-reports";
import type { TokenStorage } from "@/libs/services/token-storage";

const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });

export type Tokens = z.infer<typeof tokensSchema>;

/** One sign-in. The object keeps its identity while its tokens rotate. */
export interface Session {
  tokens: Tokens;
}

/** "expired" is signed out too, but by the server and not by the user. */
export type SessionStatus = "restoring" | "signedIn" | "signedOut" | "expired";

export interface SessionStore {
  getStatus: () => SessionStatus;
  subscribe: (listener: () => void) => () => void;
  /** Resolves to the current session, once the stored one has been restored. */
  getSession: () => Promise<Session | null>;
  startSession: (tokens: Tokens) => Promise<void>;
  rotateTokens: (tokens: Tokens) => Promise<void>;
  /** Signs out on this device only, and erases the account's data from it. */
  endSession: () => Promise<void>;
  /** Like `endSession`, for a session that the server has refused. */
  expireSession: () => Promise<void>;
}

export function createSessionStore(
  tokenStorage: TokenStorage,
  eraseAccountData: () => Promise<void>,
): SessionStore {
  const listeners = new Set<() => void>();
  let status: SessionStatus = "restoring";
  let session: Session | null = null;

  function setSession(nextStatus: SessionStatus, tokens: Tokens | null): void {
    session = tokens && { tokens };
    status = nextStatus;
    listeners.forEach((listener) => listener());
  }

  async function deleteSession(nextStatus: "signedOut" | "expired"): Promise<void> {
    setSession(nextStatus, null);
    await tokenStorage.deleteTokens().finally(eraseAccountData);
  }

  const restoration = readStoredTokens(tokenStorage).then((tokens) =>
    setSession(tokens ? "signedIn" : "signedOut", tokens),
  );

  return {
    getStatus: () => status,

    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    getSession: async () => {
      await restoration;
      return session;
    },

    startSession: async (tokens) => {
      // The app may have been closed before the last sign-out finished erasing.
      await eraseAccountData();
      await tokenStorage.writeTokens(JSON.stringify(tokens));
      setSession("signedIn", tokens);
    },

    rotateTokens: async (tokens) => {
      if (session) {
        session.tokens = tokens;
        await tokenStorage.writeTokens(JSON.stringify(tokens));
      }
    },

    endSession: () => deleteSession("signedOut"),
    expireSession: () => deleteSession("expired"),
  };
}

/** An unreadable value counts as signed out, so the app never stays on the splash screen. */
async function readStoredTokens(tokenStorage: TokenStorage): Promise<Tokens | null> {
  try {
    const serializedTokens = await tokenStorage.readTokens();
    return serializedTokens ? tokensSchema.parse(JSON.parse(serializedTokens)) : null;
  } catch (error) {
    reportError(error);
    return null;
  }
}
