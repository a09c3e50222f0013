import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { delay, http, HttpResponse } from "msw";
import { AccessibilityInfo, Platform } from "react-native";

import { VALID_CODE, VALID_LINK_TOKEN } from "@/test/fake-api/auth-handlers";
import { fakeApi, recordRequests } from "@/test/fake-api/fake-api";
import { advanceTime, renderApp } from "@/test/render-app";
import { pressButton } from "@/test/user-actions";

const CODE_SCREEN_URL = "/enter-code?email=sam@example.com";

async function submitEmail(email: string) {
  fireEvent.changeText(screen.getByLabelText("Email address"), email);
  await pressButton("Email me a sign-in link");
}

function enterCode(code: string) {
  fireEvent.changeText(screen.getByLabelText("8-digit code"), code);
}

describe("Welcome", () => {
  it("sends the mail to the address without its spaces and capitals", async () => {
    const requests = recordRequests("post", "/auth/email/start");
    await renderApp({ isSignedIn: false });

    await submitEmail(" Sam@Example.com ");

    await screen.findByRole("heading", { name: "Check your email" });
    expect(requests).toEqual([{ email: "sam@example.com" }]);
  });

  it.each([
    ["", /Enter your email address/],
    ["sam@example", /Check the address/],
  ])("explains why %j is not an address", async (email, expectedMessage) => {
    await renderApp({ isSignedIn: false });

    await submitEmail(email);

    expect(await screen.findByRole("alert")).toHaveTextContent(expectedMessage);
  });

  it("announces a field's error on iOS, which has no live regions", async () => {
    await renderApp({ isSignedIn: false });

    await submitEmail("");

    await screen.findByRole("alert");
    expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual(
      Platform.select({ ios: [["Enter your email address."]], android: [] }),
    );
  });

  it("keeps the typed address when the server is unreachable", async () => {
    fakeApi.use(http.post("*/auth/email/start", () => HttpResponse.error()));
    await renderApp({ isSignedIn: false });

    await submitEmail("sam@example.com");

    expect(await screen.findByRole("alert")).toHaveTextContent(/can't reach Coverlight/);
    expect(screen.getByLabelText("Email address")).toHaveDisplayValue("sam@example.com");
  });

  it("times out after 10 seconds", async () => {
    fakeApi.use(http.post("*/auth/email/start", () => delay("infinite")));
    await renderApp({ isSignedIn: false });
    await submitEmail("sam@example.com");

    await advanceTime(10_100);

    expect(screen.getByRole("alert")).toHaveTextContent(/can't reach Coverlight/);
  });
});

describe("Google sign-in", () => {
  it("says that it is not set up when the build has no client id", async () => {
    await renderApp({ isSignedIn: false });

    await pressButton("Continue with Google");

    expect(await screen.findByRole("alert")).toHaveTextContent(/Google sign-in isn't set up/);
  });

  it("exchanges Google's ID token for a session", async () => {
    const requests = recordRequests("post", "/auth/google");
    await renderApp({
      isSignedIn: false,
      services: { requestGoogleIdToken: async () => "id-token" },
    });

    await pressButton("Continue with Google");

    await waitFor(() => expect(screen).toHavePathname("/"));
    expect(requests).toEqual([{ idToken: "id-token" }]);
  });

  it("shows no error when the user backs out", async () => {
    await renderApp({ isSignedIn: false, services: { requestGoogleIdToken: async () => null } });

    await pressButton("Continue with Google");
    await advanceTime(1000);

    expect(screen).toHavePathname("/welcome");
    expect(screen.queryByRole("alert")).toBeNull();
  });
});

describe("code entry", () => {
  it.each([VALID_CODE, "2468 1357", " 2468-1357\n"])(
    "signs in as soon as %j is entered",
    async (code) => {
      await renderApp({ url: CODE_SCREEN_URL, isSignedIn: false });

      enterCode(code);

      await waitFor(() => expect(screen).toHavePathname("/"));
    },
  );

  it("verifies an address with a plus sign unchanged", async () => {
    const requests = recordRequests("post", "/auth/email/verify");
    await renderApp({ isSignedIn: false });
    await submitEmail("sam+cover@example.com");
    await screen.findByLabelText("8-digit code");

    enterCode(VALID_CODE);

    await waitFor(() =>
      expect(requests).toEqual([{ email: "sam+cover@example.com", code: VALID_CODE }]),
    );
  });

  it("says that a refused code is invalid or expired", async () => {
    await renderApp({ url: CODE_SCREEN_URL, isSignedIn: false });

    enterCode("00000000");

    expect(await screen.findByRole("alert")).toHaveTextContent(/Code invalid or expired/);
  });

  it("offers no new code for 30 seconds", async () => {
    await renderApp({ url: CODE_SCREEN_URL, isSignedIn: false });

    await advanceTime(29_000);

    expect(screen.getByRole("button", { name: "Send a new code in 1 s" })).toBeDisabled();
  });

  it("sends a new code after the wait", async () => {
    const requests = recordRequests("post", "/auth/email/start");
    await renderApp({ url: CODE_SCREEN_URL, isSignedIn: false });
    await advanceTime(30_000);

    await pressButton("Send a new code");

    expect(await screen.findByText("We sent you a new code.")).toBeOnTheScreen();
    expect(requests).toEqual([{ email: "sam@example.com" }]);
  });
});

describe("sign-in link", () => {
  it("signs in with the link's token", async () => {
    await renderApp({ url: `/sign-in?token=${VALID_LINK_TOKEN}`, isSignedIn: false });

    await waitFor(() => expect(screen).toHavePathname("/"));
  });

  it("leads from an expired link to Welcome", async () => {
    await renderApp({ url: "/sign-in?token=expired", isSignedIn: false });

    await pressButton("Get a new link");

    expect(screen).toHavePathname("/welcome");
  });

  it("can be retried after a network error", async () => {
    fakeApi.use(http.post("*/auth/email/verify", () => HttpResponse.error(), { once: true }));
    await renderApp({ url: `/sign-in?token=${VALID_LINK_TOKEN}`, isSignedIn: false });

    await pressButton("Retry");

    await waitFor(() => expect(screen).toHavePathname("/"));
  });
});
