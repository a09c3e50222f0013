import { openAuthSessionAsync } from "expo-web-browser";
import { http, HttpResponse } from "msw";
import { Platform } from "react-native";

import { redirectSystemPath } from "@/app/+native-intent";
import { fakeApi } from "@/test/fake-api/fake-api";

import { createGoogleSignIn } from "../google-sign-in";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));

const TOKEN_ENDPOINT = "https://oauth2.googleapis.com/token";

const requestGoogleIdToken = createGoogleSignIn({ ios: "ios-client", android: "android-client" });

/** Makes the browser return to the app with `query`, as Google's consent page would. */
function redirectWith(query: string) {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (authorizationUrl, redirectUri) => {
    const state = new URL(authorizationUrl).searchParams.get("state");
    return { type: "success", url: `${redirectUri}?state=${state}&${query}` };
  });
}

it("returns the ID token that Google gives for the authorization code", async () => {
  redirectWith("code=granted");
  fakeApi.use(http.post(TOKEN_ENDPOINT, () => HttpResponse.json({ id_token: "id-token" })));

  await expect(requestGoogleIdToken()).resolves.toBe("id-token");
});

it("exchanges the code with this platform's client id and a PKCE verifier", async () => {
  redirectWith("code=granted");
  let tokenRequest;
  fakeApi.use(
    http.post(TOKEN_ENDPOINT, async ({ request }) => {
      tokenRequest = Object.fromEntries(new URLSearchParams(await request.text()));
      return HttpResponse.json({ id_token: "id-token" });
    }),
  );

  await requestGoogleIdToken();

  expect(tokenRequest).toEqual({
    grant_type: "authorization_code",
    code: "granted",
    client_id: `${Platform.OS}-client`,
    redirect_uri: "app.coverlight.mobile:/oauthredirect",
    code_verifier: expect.stringMatching(/.{43}/),
  });
});

it("returns null when the user closes the browser", async () => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: "cancel" });

  await expect(requestGoogleIdToken()).resolves.toBeNull();
});

it("returns null when the user declines on Google's page", async () => {
  redirectWith("error=access_denied");

  await expect(requestGoogleIdToken()).resolves.toBeNull();
});

it("words Google's error for the user", async () => {
  redirectWith("error=server_error");

  await expect(requestGoogleIdToken()).rejects.toThrow("Google sign-in didn't work");
});

it.each([
  ["app.coverlight.mobile:/oauthredirect?code=granted", null],
  ["coverlight://join?code=K7QM4XRD", "coverlight://join?code=K7QM4XRD"],
])("gives the router %j as %j", (path, expectedPath) => {
  expect(redirectSystemPath({ path })).toBe(expectedPath);
});
