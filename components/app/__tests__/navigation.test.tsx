import { readdirSync } from "node:fs";

import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { getDefaultStore } from "jotai";
import { Linking } from "react-native";

import { appearanceAtom } from "@/libs/appearance";
import { VALID_CODE, VALID_LINK_TOKEN } from "@/test/fake-api/auth-handlers";
import { fakePolicies } from "@/test/fake-api/policy-handlers";
import { advanceTime, renderApp, restartApp } from "@/test/render-app";

const INVITE_URL = "coverlight://join?code=K7QM4XRD";
const SIGN_IN_URL = `/sign-in?token=${VALID_LINK_TOKEN}`;

function listProtectedUrls() {
  const isPublicOrLayout = (file) => ["(auth)", "+", "_layout"].some((part) => file.includes(part));
  return readdirSync("app", { recursive: true })
    .filter((file) => file.endsWith(".tsx") && !isPublicOrLayout(file))
    .map((file) => `/${file.replace(".tsx", "").replace("/index", "").replace("[id]", "1")}`);
}

async function openInviteSignedOut() {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(INVITE_URL);
  await renderApp({ isSignedIn: false });
}

describe("signed out", () => {
  it.each(listProtectedUrls())("%s leads to Welcome", async (url) => {
    await renderApp({ url, isSignedIn: false });

    expect(await screen.findByLabelText("Email address")).toBeOnTheScreen();
  });
});

describe("an invite link opened while signed out", () => {
  it("opens after signing in with the code", async () => {
    await openInviteSignedOut();
    act(() => router.navigate("/enter-code?email=sam@example.com"));

    fireEvent.changeText(screen.getByLabelText("8-digit code"), VALID_CODE);

    await waitFor(() => expect(screen).toHavePathnameWithParams("/join?code=K7QM4XRD"));
  });

  it("opens after the sign-in link has restarted the app", async () => {
    await openInviteSignedOut();

    await restartApp({ url: SIGN_IN_URL });

    await waitFor(() => expect(screen).toHavePathnameWithParams("/join?code=K7QM4XRD"));
  });

  it("opens only once", async () => {
    await openInviteSignedOut();
    await restartApp({ url: SIGN_IN_URL });
    await waitFor(() => expect(screen).toHavePathname("/join"));

    await restartApp();
    await advanceTime(1000);

    expect(screen).toHavePathname("/");
  });
});

it("ignores a sign-in link while signed in", async () => {
  await renderApp({ url: SIGN_IN_URL });

  expect(await screen.findByRole("heading", { name: "Policies" })).toBeOnTheScreen();
});

it.each([
  [true, "/"],
  [false, "/welcome"],
])("leads from an unknown link, signed in: %s, to %s", async (isSignedIn, expectedPathname) => {
  await renderApp({ url: "/no-such-screen", isSignedIn });

  await userEvent.press(screen.getByRole("button", { name: "Back to Coverlight" }));

  expect(screen).toHavePathname(expectedPathname);
});

it("leads from a screen that crashed back to Policies", async () => {
  // React logs every error that a boundary catches.
  const consoleError = jest.spyOn(console, "error").mockImplementation();
  const { id } = fakePolicies.addPolicy();
  function CrashingMenu({ accessibilityLabel }) {
    if (accessibilityLabel !== "Policy actions") return null;
    throw new TypeError("Cannot read properties of undefined");
  }
  await renderApp({ url: `/policies/${id}`, services: { Menu: CrashingMenu } });

  await userEvent.press(await screen.findByRole("button", { name: "Back to Coverlight" }));

  expect(await screen.findByRole("heading", { name: "Policies" })).toBeOnTheScreen();
  consoleError.mockRestore();
});

it("applies the appearance preference to the system's views", async () => {
  const setColorScheme = jest.fn();
  await renderApp({ services: { setColorScheme } });

  await act(() => getDefaultStore().set(appearanceAtom, "dark"));

  expect(setColorScheme.mock.calls).toEqual([["unspecified"], ["dark"]]);
});
