import { act, renderHook, waitFor } from "@testing-library/react-native";
import { http, HttpResponse } from "msw";

import { setNetworkConnected } from "@/test/device";
import { TOKENS } from "@/test/fake-api/auth-handlers";
import { fakeApi, recordRequests } from "@/test/fake-api/fake-api";
import { createTestApp } from "@/test/render-app";

import { useSignOut } from "../use-session";

async function renderSignOut() {
  const { runtime, wrapper } = await createTestApp();
  const { result } = renderHook(useSignOut, { wrapper });
  return {
    sessionStore: runtime.sessionStore,
    signOut: () => act(() => result.current.mutateAsync()),
  };
}

beforeEach(() => jest.useFakeTimers());

it("revokes the refresh token on sign-out", async () => {
  const requests = recordRequests("post", "/auth/sign-out");
  const { signOut } = await renderSignOut();

  await signOut();

  await waitFor(() => expect(requests).toEqual([{ refreshToken: TOKENS.refreshToken }]));
});

it("signs out while offline", async () => {
  fakeApi.use(http.post("*/auth/sign-out", () => HttpResponse.error()));
  const { sessionStore, signOut } = await renderSignOut();
  setNetworkConnected(false);

  await signOut();

  expect(sessionStore.getStatus()).toBe("signedOut");
});
