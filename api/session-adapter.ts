import {
  isAxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from "axios";

import { SessionEndedError } from "@/libs/errors";
import type { Session, SessionStore } from "@/libs/session/session-store";

import { refreshSession } from "./generated";

/**
 * Wraps `sendRequest` so that every request outside `/auth/` carries the access token. A 401 leads
 * to one refresh and one retry. If the server refuses either, the session ends; any other failure
 * leaves it intact.
 */
export function createSessionAdapter(
  sendRequest: AxiosAdapter,
  sessionStore: SessionStore,
): AxiosAdapter {
  // The server revokes a session whose refresh token is used twice, so requests share a refresh.
  const pendingRefreshes = new WeakMap<Session, Promise<void>>();

  /** Keeps one account's late response away from the next account's cache. */
  async function assertSessionIsCurrent(session: Session): Promise<void> {
    if ((await sessionStore.getSession()) !== session) throw new SessionEndedError();
  }

  async function sendWithToken(
    config: InternalAxiosRequestConfig,
    session: Session,
  ): Promise<AxiosResponse> {
    config.headers.setAuthorization(`Bearer ${session.tokens.accessToken}`);
    return sendRequest(config).finally(() => assertSessionIsCurrent(session));
  }

  async function refreshTokens(session: Session): Promise<void> {
    const body = { refreshToken: session.tokens.refreshToken };
    const { data } = await refreshSession({ body }).finally(() => assertSessionIsCurrent(session));
    await sessionStore.rotateTokens(data);
  }

  function getOrStartRefresh(session: Session): Promise<void> {
    const refresh =
      pendingRefreshes.get(session) ??
      refreshTokens(session).finally(() => pendingRefreshes.delete(session));
    pendingRefreshes.set(session, refresh);
    return refresh;
  }

  async function sendWithRefresh(
    config: InternalAxiosRequestConfig,
    session: Session,
  ): Promise<AxiosResponse> {
    const sentTokens = session.tokens;
    try {
      return await sendWithToken(config, session);
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
    }
    // Another request may have finished a refresh while this one was in flight.
    if (session.tokens === sentTokens) await getOrStartRefresh(session);
    return sendWithToken(config, session);
  }

  return async (config) => {
    if (config.url?.includes("/auth/")) return sendRequest(config);

    const session = await sessionStore.getSession();
    if (!session) throw new SessionEndedError();
    try {
      return await sendWithRefresh(config, session);
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
      await sessionStore.expireSession();
      throw new SessionEndedError();
    }
  };
}

function isUnauthorized(error: unknown): boolean {
  return isAxiosError(error) && error.response?.status === 401;
}
