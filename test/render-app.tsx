import { act, configure, screen, waitFor } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import * as SplashScreen from "expo-splash-screen";

import { AppProviders } from "@/components/app/app-providers";
import { createDeviceServices } from "@/device-services";
import { createAppRuntime } from "@/libs/app-runtime";
import type { Services } from "@/libs/services/services";

import { TOKENS } from "./fake-api/auth-handlers";
import { FAKE_API_URL } from "./fake-api/fake-api";

// In fake time. It outlasts one 3 s poll and one query retry.
configure({ asyncUtilTimeout: 5000 });

interface RenderAppOptions {
  url?: string;
  isSignedIn?: boolean;
  /** Replaces some of the device's services. */
  services?: Partial<Services>;
}

/** Starts the whole app at `url`, with the device's services, the fake API and fake timers. */
export async function renderApp({ url = "/", isSignedIn = true, services }: RenderAppOptions = {}) {
  const allServices = { ...createDeviceServices(FAKE_API_URL), ...services };
  if (isSignedIn) await allServices.tokenStorage.writeTokens(JSON.stringify(TOKENS));
  const runtime = createAppRuntime(allServices);

  jest.mocked(SplashScreen.hide).mockClear();
  renderRouter("./app", {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders runtime={runtime}>{children}</AppProviders>,
  });
  await waitFor(() => expect(SplashScreen.hide).toHaveBeenCalled());
  return runtime;
}

/** Closes the app and starts it again. Only what is in the device's storage survives. */
export async function restartApp(options: RenderAppOptions = {}) {
  await advanceTime(0);
  screen.unmount();
  return renderApp({ ...options, isSignedIn: false });
}

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
