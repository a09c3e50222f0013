import { delay, http, HttpResponse } from "msw";

import { SessionEndedError } from "@/libs/errors";
import { secureTokenStorage } from "@/libs/services/token-storage";
import { createSessionStore } from "@/libs/session/session-store";
import { createSessionResponse } from "@/test/fake-api/auth-handlers";
import { FAKE_API_URL, fakeApi, recordRequests } from "@/test/fake-api/fake-api";
import { createErrorResponse } from "@/test/fake-api/responses";

import { configureApiClient } from "../api-client";
import { listPolicies } from "../generated";

const EXPIRED_TOKENS = { accessToken: "expired", refreshToken: "first-refresh" };
const ROTATED_TOKENS = { accessToken: "valid", refreshToken: "second-refresh" };

const refuseRequest = () => createErrorResponse(401, "unauthorized");

/** Signs in with an access token that the fake API refuses until it has been refreshed. */
async function startExpiredSession() {
  fakeApi.use(
    http.get("*/policies", ({ request }) =>
      request.headers.get("Authorization") === "Bearer valid"
        ? HttpResponse.json({ policies: [] })
        : refuseRequest(),
    ),
    http.post("*/auth/refresh", () => createSessionResponse(ROTATED_TOKENS)),
  );
  const sessionStore = createSessionStore(secureTokenStorage, async () => undefined);
  await sessionStore.getSession();
  await sessionStore.startSession(EXPIRED_TOKENS);
  configureApiClient(FAKE_API_URL, sessionStore);
  return sessionStore;
}

it("repeats a refused request with a refreshed token", async () => {
  await startExpiredSession();

  const { data } = await listPolicies();

  expect(data).toEqual({ policies: [] });
});

it("stores the rotated tokens", async () => {
  await startExpiredSession();

  await listPolicies();

  expect(JSON.parse(await secureTokenStorage.readTokens())).toMatchObject(ROTATED_TOKENS);
});

it("shares one refresh between parallel 401s", async () => {
  await startExpiredSession();
  const refreshRequests = recordRequests("post", "/auth/refresh");

  await Promise.all([listPolicies(), listPolicies(), listPolicies()]);

  expect(refreshRequests).toEqual([{ refreshToken: "first-refresh" }]);
});

it("does not refresh again for a 401 that arrives after the refresh", async () => {
  await startExpiredSession();
  fakeApi.use(http.get("*/policies", () => delay(200).then(refuseRequest), { once: true }));
  const refreshRequests = recordRequests("post", "/auth/refresh");

  await Promise.all([listPolicies(), listPolicies()]);

  expect(refreshRequests).toHaveLength(1);
});

it.each([
  ["the refresh", http.post("*/auth/refresh", refuseRequest)],
  ["the refreshed token", http.get("*/policies", refuseRequest)],
])("signs out when the server refuses %s", async (_subject, handler) => {
  const sessionStore = await startExpiredSession();
  fakeApi.use(handler);

  await expect(listPolicies()).rejects.toThrow(SessionEndedError);

  expect(sessionStore.getStatus()).toBe("expired");
});

it.each([
  ["a network error", () => HttpResponse.error()],
  ["a server error", () => createErrorResponse(500, "internal_error")],
  ["a rate limit", () => createErrorResponse(429, "rate_limited")],
])("stays signed in when the refresh fails with %s", async (_cause, respond) => {
  const sessionStore = await startExpiredSession();
  fakeApi.use(http.post("*/auth/refresh", respond));

  await expect(listPolicies()).rejects.toMatchObject({ isAxiosError: true });

  expect(sessionStore.getStatus()).toBe("signedIn");
});

it("discards a response that arrives after another account has signed in", async () => {
  const sessionStore = await startExpiredSession();
  fakeApi.use(
    http.get("*/policies", async () => {
      await sessionStore.endSession();
      await sessionStore.startSession({ accessToken: "other", refreshToken: "other" });
      return HttpResponse.json({ policies: [] });
    }),
  );

  await expect(listPolicies()).rejects.toThrow(SessionEndedError);
});

it("rejects a response that does not match the API's schema", async () => {
  await startExpiredSession();
  fakeApi.use(http.get("*/policies", () => HttpResponse.json({ policies: [{ id: 1 }] })));

  await expect(listPolicies()).rejects.toMatchObject({ name: "ZodError" });
});
